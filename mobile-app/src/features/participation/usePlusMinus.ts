import type { Day } from '@divit/domain/dates/days';
import { participationOn, type PlusMinus } from '@divit/domain/participation/totals';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useDesk } from '../../providers/session';

export type Sign = keyof PlusMinus;

/** One student's count on one day. `add` starts from the records, so that fast taps all count. */
export function usePlusMinus(studentId: string, date: Day) {
  const { ledger } = useDesk();
  const save = useQuickSave();
  const counts = useRecords((records) => participationOn(records, studentId, date));

  function add(sign: Sign, change: number) {
    const count = Math.max(0, participationOn(ledger.records, studentId, date)[sign] + change);
    return save({ kind: 'participation', op: 'put', data: { studentId, date, [sign]: count } });
  }
  return { counts, add };
}
