import type { DaySpan } from '../dates/days';
import type { HomeworkItem, MarkStatus } from '../records/kinds/homework';
import { bySchoolNumber, rosterOf, type Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { assignmentsIn } from './assignments';
import { markOf } from './marks';

export type MarkTally = Record<MarkStatus, number>;
export type HomeworkStanding = { pupil: Pupil; tally: MarkTally };

type WithIds = readonly { id: string }[];

const MOST_SINGLED_OUT = 5;
const NO_MARKS: MarkTally = { notChecked: 0, done: 0, partial: 0, missing: 0 };

/** In the order that totals are shown. */
export const CHECKED_STATUSES = ['done', 'partial', 'missing'] as const;
export const TALLY_ORDER = [...CHECKED_STATUSES, 'notChecked'] as const;

/** Counts each status over students × items. */
export function countMarks(records: RecordReader, items: WithIds, pupils: WithIds): MarkTally {
  const tally = { ...NO_MARKS };
  for (const item of items) for (const pupil of pupils) tally[markOf(records, item.id, pupil.id)]++;
  return tally;
}

/**
 * Each student's totals and missed assignments. One pass over the marks that exist costs far less
 * than looking up every cell by its key.
 */
export function homeworkOfEach(
  records: RecordReader,
  items: readonly HomeworkItem[],
  pupils: readonly Pupil[],
) {
  const standings = pupils.map((pupil) => ({
    pupil,
    tally: { ...NO_MARKS, notChecked: items.length },
    missed: [] as HomeworkItem[],
  }));
  const byId = new Map(standings.map((standing) => [standing.pupil.id, standing]));
  for (const item of items) {
    for (const { studentId, status } of records.under('marks', item.id)) {
      const standing = byId.get(studentId);
      if (!standing) continue;
      standing.tally.notChecked--;
      standing.tally[status]++;
      if (status === 'missing') standing.missed.push(item);
    }
  }
  return standings;
}

/** Each student's totals, by school number, and the class's. */
export function classHomework(records: RecordReader, classId: string, span?: DaySpan) {
  const items = assignmentsIn(records, classId, span);
  const standings = homeworkOfEach(records, items, rosterOf(records, classId));
  const total = { ...NO_MARKS };
  for (const { tally } of standings)
    for (const status of TALLY_ORDER) total[status] += tally[status];
  return { assignments: items.length, total, standings };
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
