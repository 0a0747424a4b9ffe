import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useQuickSave } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { messageStrings } from './strings';

/** Turns private messages on and off. The whole row is the switch, so that it fits a thumb. */
export function MessagesSwitch() {
  const t = useStrings(messageStrings);
  const styles = useStyles();
  const save = useQuickSave();
  const { acceptsMessages } = useOwnProfile();
  return (
    <Card>
      <Tappable
        role="switch"
        aria-checked={acceptsMessages}
        label={t('accepts')}
        accessibilityHint={t('acceptsHint')}
        onPress={() =>
          save({ kind: 'me', op: 'update', data: { acceptsMessages: !acceptsMessages } })
        }
      >
        <Row gap={12}>
          <Column gap={0} grow>
            <Words type="strong">{t('accepts')}</Words>
            <Words type="small" ink="muted">
              {t('acceptsHint')}
            </Words>
          </Column>
          <View style={[styles.track, acceptsMessages && styles.on]}>
            <View style={styles.thumb} />
          </View>
        </Row>
      </Tappable>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.inputBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: palette.card },
}));
