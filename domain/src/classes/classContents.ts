import { mondayOf, type Day } from '../dates/days';
import { sumOf } from '../lists';
import type { RecordKind } from '../records/catalogue';
import type { RecordReader } from '../records/recordSet';
import { fateOfMinutes } from './classRemoval';

/** The figures on a class's card. With no day given, homework is counted over its whole year. */
export function classFigures(records: RecordReader, classId: string, weekOf?: Day) {
  const monday = weekOf && mondayOf(weekOf);
  return {
    students: records.under('students', classId).filter(({ active }) => active).length,
    homework: records
      .under('homework-items', classId)
      .filter(({ weekStart }) => !monday || weekStart === monday).length,
    assessments: records.under('assessments', classId).length,
  };
}

/** How many records of each kind would be deleted with a class. Kinds with none are left out. */
export function classContents(records: RecordReader, classId: string) {
  const students = records.under('students', classId);
  const homework = records.under('homework-items', classId);
  const assessments = records.under('assessments', classId);
  const countUnder = (kind: RecordKind, parents: readonly { id: string }[]) =>
    sumOf(parents.map(({ id }) => records.under(kind, id).length));

  const counts = [
    ['students', students.length],
    ['homework-items', homework.length],
    ['marks', countUnder('marks', homework)],
    ['assessments', assessments.length],
    ['scores', countUnder('scores', assessments)],
    ['participation', countUnder('participation', students)],
    ['measurements', countUnder('measurements', students)],
    ['interviews', countUnder('interviews', students)],
    ['meeting-drafts', fateOfMinutes(records, classId).deleted],
    ['seating-plans', records.under('seating-plans', classId).length],
    ['lessons', records.under('lessons', classId).length],
  ] as const;
  return counts.map(([kind, count]) => ({ kind, count })).filter(({ count }) => count > 0);
}
