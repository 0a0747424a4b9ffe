import { mondayOf, weekdayOf, type Day } from '../dates/days';
import { distinct } from '../lists';
import type { RecordReader } from '../records/recordSet';
import { foldText } from '../text/text';

/** The locations where a teacher is on duty that day, however her name was capitalised. */
export function dutiesOn(records: RecordReader, teacherName: string, day: Day): string[] {
  const [weekStart, weekday, name] = [mondayOf(day), weekdayOf(day), foldText(teacherName)];
  return distinct(
    records
      .all('duty-lists')
      .filter((list) => list.weekStart === weekStart)
      .flatMap((list) => list.entries)
      .filter((entry) => entry.day === weekday && foldText(entry.teacher) === name)
      .map((entry) => entry.location),
  );
}
