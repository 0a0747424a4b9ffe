import { mondayOf, weekdayOf, type Day } from '../dates/days';
import type { RecordReader } from '../records/recordSet';
import { postsOf } from './dutyWeek';

/** The locations where a teacher is on duty that day, however her name was capitalised. */
export function dutiesOn(records: RecordReader, teacherName: string, day: Day): string[] {
  const weekStart = mondayOf(day);
  const entries = records
    .all('duty-lists')
    .filter((list) => list.weekStart === weekStart)
    .flatMap((list) => list.entries);
  return postsOf(entries, teacherName, weekdayOf(day));
}
