import { spanHolds, type Day, type DaySpan } from '../dates/days';
import { sumOf } from '../lists';
import { cellKey } from '../records/catalogue';
import type { RecordReader } from '../records/recordSet';

export type PlusMinus = { plus: number; minus: number };

export function addUp(counts: readonly PlusMinus[]): PlusMinus {
  return {
    plus: sumOf(counts.map(({ plus }) => plus)),
    minus: sumOf(counts.map(({ minus }) => minus)),
  };
}

export function participationTotals(
  records: RecordReader,
  studentId: string,
  span?: DaySpan,
): PlusMinus {
  const days = records.under('participation', studentId);
  return addUp(days.filter(({ date }) => !span || spanHolds(span, date)));
}

export function participationOn(records: RecordReader, studentId: string, day: Day): PlusMinus {
  const { plus = 0, minus = 0 } = records.get('participation', cellKey(studentId, day)) ?? {};
  return { plus, minus };
}

/** +5 / −1 */
export const showPlusMinus = ({ plus, minus }: PlusMinus): string => `+${plus} / −${minus}`;
