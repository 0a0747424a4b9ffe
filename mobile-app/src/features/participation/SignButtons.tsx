import type { Day } from '@divit/domain/dates/days';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { MOST_IN_A_DAY } from '@divit/domain/records/kinds/participation';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { pupilLabel } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { RADIUS, themedStyles } from '../../theme/theme';
import { participationStrings } from './strings';
import { usePlusMinus, type Sign } from './usePlusMinus';

type Props = { pupil: Pupil; today: Day };

function SignButton({ pupil, today, sign }: Props & { sign: Sign }) {
  const styles = useStyles();
  const t = useStrings(participationStrings);
  const { toast } = useOverlays();
  const { counts, add } = usePlusMinus(pupil.id, today);
  const given = counts[sign];
  const tone = sign === 'plus' ? 'success' : 'danger';
  const toned = useToneStyle(tone);

  async function give() {
    if (!(await add(sign, 1))) return;
    const text = t(`${sign}Given`, { name: pupilLabel(pupil) });
    toast({ text, tone: 'info', onUndo: () => void add(sign, -1) });
  }

  return (
    <Tappable
      label={t(`${sign}Button`, { name: pupilLabel(pupil), given })}
      disabled={given >= MOST_IN_A_DAY}
      onPress={give}
      style={[styles.button, given > 0 && toned]}
    >
      <Glyph name={sign} ink={tone} size={given > 0 ? 15 : 20} />
      {given > 0 && (
        <Words type="cardTitle" ink={tone} maxFontSizeMultiplier={1.3}>
          {given}
        </Words>
      )}
    </Tappable>
  );
}

/** Nothing in a class of another year, whose totals would never count today. */
export function SignButtons(props: Props) {
  const year = useRecords((records) => records.get('classes', props.pupil.classId)?.academicYear);
  if (year !== schoolYearOf(props.today)) return null;
  return (
    <Row gap={6}>
      <SignButton {...props} sign="minus" />
      <SignButton {...props} sign="plus" />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
