import type { SchoolYear } from '../dates/schoolYear';
import { countFrom, groupInto } from '../lists';
import { byClassName } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import { LAST_SCHOOL_DAY } from '../records/kinds/lessons';
import type { RecordReader } from '../records/recordSet';

export const TIMETABLE_DAYS = countFrom(1, LAST_SCHOOL_DAY);
const USUAL_PERIODS = 8;

export type TaughtLesson = { day: number; period: number; schoolClass: SchoolClass };

/** A year's timetable, from Monday's first lesson to Friday's last. */
export function lessonsOfWeek(records: RecordReader, year: SchoolYear): TaughtLesson[] {
  return records
    .all('lessons')
    .flatMap(({ academicYear, day, period, classId }) => {
      const schoolClass = records.get('classes', classId);
      return schoolClass && academicYear === year ? [{ day, period, schoolClass }] : [];
    })
    .sort((a, b) => a.day - b.day || a.period - b.period);
}

export function classAt(lessons: readonly TaughtLesson[], day: number, period: number) {
  return lessons.find((lesson) => lesson.day === day && lesson.period === period)?.schoolClass;
}

/** How many lessons a day must have room for. */
export function periodsNeeded(lessons: readonly TaughtLesson[]): number {
  return Math.max(USUAL_PERIODS, ...lessons.map(({ period }) => period));
}

export function hoursByClass(lessons: readonly TaughtLesson[]) {
  return [...groupInto(lessons, ({ schoolClass }) => schoolClass)]
    .map(([schoolClass, taught]) => ({ schoolClass, hours: taught.length }))
    .sort((a, b) => byClassName(a.schoolClass, b.schoolClass));
}
