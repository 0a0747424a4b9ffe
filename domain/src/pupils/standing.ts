import { assignmentsIn } from '../homework/assignments';
import { homeworkOfEach } from '../homework/tally';
import { participationTotals } from '../participation/totals';
import { cellKey } from '../records/catalogue';
import type { Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { byWeek, oldestFirst } from './byDate';

/** How each of a class's students is doing, to show her family. None holds anything of another. */
export function standingsOf(records: RecordReader, classId: string, pupils: readonly Pupil[]) {
  const assignments = assignmentsIn(records, classId).sort(byWeek);
  const assessments = oldestFirst(records.under('assessments', classId));
  return homeworkOfEach(records, assignments, pupils).map(({ pupil, tally, missed }) => ({
    pupil,
    homework: tally,
    missed,
    results: assessments
      .filter(
        ({ participants }) => participants?.some(({ studentId }) => studentId === pupil.id) ?? true,
      )
      .map(({ id, title, date }) => ({
        id,
        title,
        date,
        score: records.get('scores', cellKey(id, pupil.id)),
      })),
    participation: participationTotals(records, pupil.id),
    interviews: oldestFirst(records.under('interviews', pupil.id)),
  }));
}

export const standingOf = (records: RecordReader, pupil: Pupil) =>
  standingsOf(records, pupil.classId, [pupil])[0];

export type PupilStanding = ReturnType<typeof standingsOf>[number];
