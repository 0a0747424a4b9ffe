import type { Day } from '../dates/days';
import { firstYearOf, schoolYearOf, shiftSchoolYear, type SchoolYear } from '../dates/schoolYear';
import { distinct } from '../lists';
import { byClassName } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import type { RecordReader } from '../records/recordSet';
import { compareText } from '../text/text';

/** The year that she is setting up: from June the coming one, and otherwise this one. */
export function yearToPrepare(today: Day): SchoolYear {
  const coming = shiftSchoolYear(schoolYearOf(today), 1);
  return today >= `${firstYearOf(coming)}-06-01` ? coming : schoolYearOf(today);
}

/** The years that a class can be added to. */
export const openYears = (today: Day): SchoolYear[] =>
  distinct([schoolYearOf(today), yearToPrepare(today)]);

/** The latest year first, and within a year by name. */
export function classesInOrder(records: RecordReader): SchoolClass[] {
  return [...records.all('classes')].sort(
    (a, b) => compareText(b.academicYear, a.academicYear) || byClassName(a, b),
  );
}

/** The archive is only a matter of dates: on 1 September no record changes. */
export function classesByAge(records: RecordReader, today: Day) {
  const [classes, year] = [classesInOrder(records), schoolYearOf(today)];
  return {
    archived: classes.filter(({ academicYear }) => academicYear < year),
    current: classes.filter(({ academicYear }) => academicYear === year),
    coming: classes.filter(({ academicYear }) => academicYear > year),
  };
}
