import { capitals } from '@divit/domain/text/text';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Words } from '../../components/Words';
import { RADIUS, themedStyles } from '../../theme/theme';

function initialsOf(name: string): string {
  const [first = '', ...rest] = capitals(name)
    .split(' ')
    .map(([letter]) => letter);
  return first + (rest.at(-1) ?? '');
}

/** A teacher's initials in a disc. A former member, who has no id, has none. */
export function Avatar({ id, name }: { id: string | null; name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, !id && styles.former]}>
      {id ? (
        <Words type="label" ink="onActionTint" maxFontSizeMultiplier={1}>
          {initialsOf(name)}
        </Words>
      ) : (
        <Glyph name="user" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.actionTint,
  },
  former: { backgroundColor: palette.neutral.fill },
}));
