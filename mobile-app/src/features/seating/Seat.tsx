import type { Pupil } from '@divit/domain/records/kinds/students';
import { pupilLabel } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import type { Ink } from '../../theme/ink';
import { themedStyles } from '../../theme/theme';
import { seatingStrings } from './strings';

type Props = {
  row: number;
  place: number;
  pupil: Pupil | undefined;
  held: boolean;
  onPress: () => void;
};

function SeatLine({ text, ink }: { text: string | number; ink: Ink }) {
  return (
    <Words type="caption" ink={ink} center numberOfLines={1} style={useStyles().line}>
      {text}
    </Words>
  );
}

export function Seat({ row, place, pupil, held, onPress }: Props) {
  const styles = useStyles();
  const t = useStrings(seatingStrings);
  const [firstName = '', ...otherNames] = pupil?.fullName.split(' ') ?? [];
  const unlessHeld = (ink: Ink) => (held ? 'onAction' : ink);
  return (
    <Tappable
      label={t('seat', { row, place, who: pupil ? pupilLabel(pupil) : t('emptySeat') })}
      onPress={onPress}
      style={[styles.seat, pupil ? styles.taken : styles.empty, held && styles.held]}
    >
      {pupil ? (
        <>
          <SeatLine text={pupil.number} ink={unlessHeld('info')} />
          <SeatLine text={firstName} ink={unlessHeld('text')} />
          <SeatLine text={otherNames.at(-1) ?? ''} ink={unlessHeld('muted')} />
        </>
      ) : (
        <SeatLine text={t('emptySeat')} ink="muted" />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  seat: { flex: 1, minHeight: 56, justifyContent: 'center', borderWidth: 1, borderRadius: 8 },
  taken: { borderColor: palette.info.border, backgroundColor: palette.info.fill },
  empty: { borderStyle: 'dashed', borderColor: palette.inputBorder },
  held: { borderColor: palette.action, backgroundColor: palette.action },
  line: { letterSpacing: -0.3 },
}));
