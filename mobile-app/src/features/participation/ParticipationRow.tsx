import type { Day } from '@divit/domain/dates/days';
import { participationTotals, showPlusMinus } from '@divit/domain/participation/totals';
import type { Pupil } from '@divit/domain/records/kinds/students';
import type { ClassTerm } from '../../components/ClassTermPills';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { PupilCard } from '../students/PupilCard';
import { SignButtons } from './SignButtons';
import { participationStrings } from './strings';

type Props = { pupil: Pupil; today: Day; chosen: ClassTerm; onCorrect: () => void };

export function ParticipationRow({ pupil, today, chosen, onCorrect }: Props) {
  const t = useStrings(participationStrings);
  const inTerm = useRecords((records) =>
    showPlusMinus(participationTotals(records, pupil.id, chosen.span)),
  );

  return (
    <PupilCard
      pupil={pupil}
      hint={t('correct')}
      onPress={onCorrect}
      beside={<SignButtons pupil={pupil} today={today} />}
    >
      <Words type="small" ink="muted">
        {inTerm}
      </Words>
    </PupilCard>
  );
}
