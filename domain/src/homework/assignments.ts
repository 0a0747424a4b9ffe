import { mondayOf, spanHolds, type Day, type DaySpan } from '../dates/days';
import { schoolYearSpan } from '../dates/schoolYear';
import { courseKey } from '../outcomes/courses';
import { classesOfYear } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import { LAST_POSITION, type HomeworkItem } from '../records/kinds/homework';
import type { RecordReader } from '../records/recordSet';
import { compareText } from '../text/text';

function inColumnOrder(a: HomeworkItem, b: HomeworkItem): number {
  return (
    a.position - b.position ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.title, b.title) ||
    compareText(a.id, b.id)
  );
}

/** A class's assignments of the weeks that start within the span, or all of them. */
export function assignmentsIn(
  records: RecordReader,
  classId: string,
  span?: DaySpan,
): HomeworkItem[] {
  return records
    .under('homework-items', classId)
    .filter(({ weekStart }) => !span || spanHolds(span, weekStart));
}

/** The columns of a week's grid. */
export function assignmentsOfWeek(records: RecordReader, classId: string, monday: Day) {
  return assignmentsIn(records, classId, { from: monday, to: monday }).sort(inColumnOrder);
}

/** The position that puts a new assignment after the week's others. */
export function nextPosition(records: RecordReader, classId: string, monday: Day): number {
  const last = assignmentsOfWeek(records, classId, monday).at(-1);
  return last ? Math.min(last.position + 1, LAST_POSITION) : 0;
}

/** This week. A class of another year opens where its homework ended, or where its year starts. */
export function openingWeek(records: RecordReader, schoolClass: SchoolClass, today: Day): Day {
  const year = schoolYearSpan(schoolClass.academicYear);
  if (spanHolds(year, today)) return mondayOf(today);
  const weeks = assignmentsIn(records, schoolClass.id).map(({ weekStart }) => weekStart);
  return weeks.sort().at(-1) ?? mondayOf(year.from);
}

/** Her other classes of the same subject, grade and year, which usually get the same homework. */
export function parallelClasses(records: RecordReader, schoolClass: SchoolClass): SchoolClass[] {
  return classesOfYear(records, schoolClass.academicYear).filter(
    (other) => other.id !== schoolClass.id && courseKey(other) === courseKey(schoolClass),
  );
}
