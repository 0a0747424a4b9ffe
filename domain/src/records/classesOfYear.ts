import type { SchoolYear } from '../dates/schoolYear';
import { compareText } from '../text/text';
import type { SchoolClass } from './kinds/classes';
import type { RecordReader } from './recordSet';

export const byClassName = (a: SchoolClass, b: SchoolClass): number =>
  compareText(a.name, b.name) || compareText(a.subject, b.subject);

export function classesOfYear(records: RecordReader, year: SchoolYear): SchoolClass[] {
  return records
    .all('classes')
    .filter(({ academicYear }) => academicYear === year)
    .sort(byClassName);
}
