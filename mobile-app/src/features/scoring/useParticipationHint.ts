import type { DaySpan } from '@divit/domain/dates/days';
import { participationTotals } from '@divit/domain/participation/totals';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { scoringStrings } from './strings';

/** A student's pluses and minuses, for the teacher to weigh. They never become a score. */
export function useParticipationHint(studentId: string, term: DaySpan | null): string {
  const t = useStrings(scoringStrings);
  const totals = useRecords((records) => term && participationTotals(records, studentId, term));
  return totals && totals.plus + totals.minus > 0 ? t('participation', totals) : '';
}
