import { seatedCount, seatNumbers } from '@divit/domain/seating/room';
import { View } from 'react-native';
import { GlyphButton } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useGutter } from '../../theme/theme';
import { seatingStrings } from './strings';
import type { Seating } from './useSeating';

function NextStep({ room, held, next, choose, unseatHeld }: Seating) {
  const t = useStrings(seatingStrings);
  if (held)
    return (
      <PupilLine pupil={held} hint={t('moveHint')}>
        <GlyphButton look="secondary" icon="user-x" label={t('unseat')} onPress={unseatHeld} />
      </PupilLine>
    );
  if (!next)
    return (
      <Words type="small" ink="muted" center>
        {t('allSeated')}
      </Words>
    );

  const heading = t('unseated', { count: room.unseated.length });
  const isFull = seatedCount(room) === seatNumbers(room.desks).length;
  return (
    <>
      <Words type="strong">{heading}</Words>
      <Words type="small" ink={isFull ? 'warning' : 'muted'}>
        {t(isFull ? 'roomFull' : 'placeHint')}
      </Words>
      <Pills
        scroll
        label={heading}
        choices={room.unseated.map((pupil) => ({ value: pupil.id, label: pupilLabel(pupil) }))}
        value={next.id}
        onChange={choose}
      />
    </>
  );
}

/** Stays below the room, and says what the next tap on a seat will do. */
export function SeatingTray(seating: Seating) {
  const gutter = useGutter();
  const edges = {
    marginHorizontal: -gutter,
    paddingHorizontal: gutter,
    paddingBottom: useSafeAreaInsets().bottom + 8,
  };
  return (
    <View style={[useStyles().tray, edges]}>
      <NextStep {...seating} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tray: {
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
