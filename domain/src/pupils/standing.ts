import { assignmentsIn } from '../homework/assignments';
import { markOf } from '../homework/marks';
import { countMarks } from '../homework/tally';
import { participationTotals } from '../participation/totals';
import { cellKey } from '../records/catalogue';
import type { Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { byWeek, oldestFirst } from './byDate';

/** How one student is doing, to show her family. It holds nothing of any other student. */
export function standingOf(records: RecordReader, pupil: Pupil) {
  const assignments = assignmentsIn(records, pupil.classId);
  const assessments = oldestFirst(records.under('assessments', pupil.classId)).filter(
    ({ participants }) => participants?.some(({ studentId }) => studentId === pupil.id) ?? true,
  );
  return {
    homework: countMarks(records, assignments, [pupil]),
    missed: assignments
      .filter(({ id }) => markOf(records, id, pupil.id) === 'missing')
      .sort(byWeek),
    results: assessments.map(({ id, title, date }) => ({
      id,
      title,
      date,
      score: records.get('scores', cellKey(id, pupil.id)),
    })),
    participation: participationTotals(records, pupil.id),
    interviews: oldestFirst(records.under('interviews', pupil.id)),
  };
}

export type PupilStanding = ReturnType<typeof standingOf>;
