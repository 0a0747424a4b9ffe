import type { DaySpan } from '../dates/days';
import type { MarkStatus } from '../records/kinds/homework';
import { bySchoolNumber, rosterOf, type Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { assignmentsIn } from './assignments';
import { markOf } from './marks';

export type MarkTally = Record<MarkStatus, number>;
export type HomeworkStanding = { pupil: Pupil; tally: MarkTally };

type WithIds = readonly { id: string }[];

const MOST_SINGLED_OUT = 5;

/** In the order that totals are shown. */
export const CHECKED_STATUSES = ['done', 'partial', 'missing'] as const;
export const TALLY_ORDER = [...CHECKED_STATUSES, 'notChecked'] as const;

/** Counts each status over students × items. */
export function countMarks(records: RecordReader, items: WithIds, pupils: WithIds): MarkTally {
  const tally = { notChecked: 0, done: 0, partial: 0, missing: 0 };
  for (const item of items) for (const pupil of pupils) tally[markOf(records, item.id, pupil.id)]++;
  return tally;
}

export function homeworkTally(
  records: RecordReader,
  classId: string,
  studentId: string,
  span?: DaySpan,
): MarkTally {
  return countMarks(records, assignmentsIn(records, classId, span), [{ id: studentId }]);
}

/** Each student's totals, by school number, and the class's. */
export function classHomework(records: RecordReader, classId: string, span?: DaySpan) {
  const [items, roster] = [assignmentsIn(records, classId, span), rosterOf(records, classId)];
  return {
    assignments: items.length,
    total: countMarks(records, items, roster),
    standings: roster.map((pupil) => ({ pupil, tally: countMarks(records, items, [pupil]) })),
  };
}

export const checkedCount = ({ done, partial, missing }: MarkTally) => done + partial + missing;

/** How much of the checked homework was done, a partial one counting half. Null with none checked. */
export function completionPercent(tally: MarkTally): number | null {
  const checked = checkedCount(tally);
  return checked === 0 ? null : (100 * (tally.done + tally.partial / 2)) / checked;
}

function byMostMissed(a: HomeworkStanding, b: HomeworkStanding): number {
  return (
    b.tally.missing - a.tally.missing ||
    b.tally.partial - a.tally.partial ||
    bySchoolNumber(a.pupil, b.pupil)
  );
}

/** The few who have missed most, the worst first. */
export function missedMost(standings: readonly HomeworkStanding[]): HomeworkStanding[] {
  return standings
    .filter(({ tally }) => tally.missing > 0)
    .sort(byMostMissed)
    .slice(0, MOST_SINGLED_OUT);
}
