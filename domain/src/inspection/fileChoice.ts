import { z } from 'zod';
import { schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import { distinct } from '../lists';
import { compareCourses, distinctCourses } from '../outcomes/courses';
import type { HeldSource } from '../papers/form';
import { byClassName, classesOfYear } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import { idField, schoolYearField, type Course } from '../validation/fields';
import { coursesOfYear } from './holdings';
import { FILE_PARTS, type FilePart } from './targets';

const MOST_CLASSES_NAMED = 500;

export const USUAL_FILE_PARTS: FilePart[] = [
  'annualPlan',
  'groupReport',
  'students',
  'homework',
  'performance',
  'project',
  'examAnalysis',
  'classBoard',
  'parentsMeeting',
  'timetable',
];
/** Never in a file unless she asks. */
export const PRIVATE_FILE_PARTS: FilePart[] = ['parents', 'interviews', 'health'];

export const fileChoiceSchema = z.object({
  academicYear: schoolYearField.optional(),
  /** All of the year's classes unless given. */
  classIds: z.array(idField).max(MOST_CLASSES_NAMED).optional(),
  parts: z.array(z.enum(FILE_PARTS)).max(FILE_PARTS.length).default(USUAL_FILE_PARTS),
});
export type FileChoice = z.output<typeof fileChoiceSchema>;

type ClassChoice = Pick<FileChoice, 'academicYear' | 'classIds'>;
export type FileScope = {
  year: SchoolYear;
  classes: SchoolClass[];
  courses: Course[];
};

export function scopeOfFile(source: HeldSource, choice: ClassChoice): FileScope {
  const { records, today } = source;
  const picked =
    choice.classIds && distinct(choice.classIds).map((id) => records.need('classes', id));
  const year = choice.academicYear ?? picked?.[0]?.academicYear ?? schoolYearOf(today);
  return {
    year,
    classes: picked?.sort(byClassName) ?? classesOfYear(records, year),
    courses: picked ? distinctCourses(picked).sort(compareCourses) : coursesOfYear(source, year),
  };
}
