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

/** The same students under her other subjects. */
export function namesakesOf(records: RecordReader, { id, name, academicYear }: SchoolClass) {
  return classesOfYear(records, academicYear).filter(
    (other) => other.name === name && other.id !== id,
  );
}
