import type { SchoolYear } from '../dates/schoolYear';
import { courseKey } from '../outcomes/courses';
import type { RecordReader } from '../records/recordSet';
import type { Course } from '../validation/fields';
import { hoursByClass, lessonsOfWeek } from './week';

/**
 * The lessons a week that one class has of a course, or null when the timetable has none.
 * Where parallel classes differ, one is only partly filled in, so the fullest counts.
 */
export function weeklyHoursOf(
  records: RecordReader,
  course: Course,
  academicYear: SchoolYear,
): number | null {
  const counts = hoursByClass(lessonsOfWeek(records, academicYear))
    .filter(({ schoolClass }) => courseKey(schoolClass) === courseKey(course))
    .map(({ hours }) => hours);
  return counts.length > 0 ? Math.max(...counts) : null;
}
