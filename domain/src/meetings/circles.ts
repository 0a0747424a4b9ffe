import type { SchoolYear } from '../dates/schoolYear';
import type { Language } from '../i18n/language';
import { groupInto } from '../lists';
import type { HeldSource } from '../papers/form';
import { isClassTeachersCourse, isPrimaryGrade } from '../papers/schoolStage';
import { classesOfYear, namesakesOf } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import type { MeetingKind } from './kinds';
import { idField, type Course } from '../validation/fields';
import { meetingNames } from './meetingNames';

/** Those who meet: the teachers of a subject or of a primary grade, or the people around a class. */
export type Circle = {
  /** Matematik, or 1. Sınıflar. Empty when she has named no subject. */
  subject: string;
  grade: number | undefined;
  primary: boolean;
  schoolClass?: SchoolClass;
  /** What its drafts are filed under. A class has an id for each subject that she teaches it. */
  keys: [string, ...string[]];
};

export type MeetingChoice = MeetingKind &
  Partial<Course> & { classId?: string; academicYear?: SchoolYear };

const gradeGroupName = (grade: number, language: Language) =>
  meetingNames.in(language)(grade === 0 ? 'preSchool' : 'gradeGroup', { grade });

function circleOfCourse({ subject, grade }: Course, language: Language): Circle {
  const primary = isPrimaryGrade(grade);
  if (!isClassTeachersCourse({ subject, grade }))
    return { subject, grade, primary, keys: [subject] };
  return { subject: gradeGroupName(grade, language), grade, primary, keys: [String(grade)] };
}

/** Puts a draft's `circle` into words. */
export function circleName({ records, language }: HeldSource, key: string): string {
  if (/^\d$/.test(key)) return gradeGroupName(Number(key), language);
  if (!idField.safeParse(key).success) return key;
  return records.get('classes', key)?.name ?? '';
}

/** A year's classes, once each though she may teach one of them several subjects. */
function meetingClassesOf({ records }: HeldSource, year: SchoolYear): SchoolClass[] {
  const byName = groupInto(classesOfYear(records, year), ({ name }) => name);
  return [...byName.values()].flatMap((classes) => classes.slice(0, 1));
}

const coursesOf = ({ profile, records }: HeldSource, year: SchoolYear): Course[] => [
  ...profile.subjects,
  ...classesOfYear(records, year),
];

const highest = (courses: Course[]) => [...courses].sort((a, b) => b.grade - a.grade).slice(0, 1);

/** Whose meeting of one type it could be, each with what tells the form so. */
export function circleChoices(
  source: HeldSource,
  meetingType: MeetingKind['meetingType'],
  year: SchoolYear,
): { name: string; params: Omit<MeetingChoice, keyof MeetingKind> }[] {
  if (meetingType !== 'subjectGroup') {
    return meetingClassesOf(source, year).map(({ name, id }) => ({
      name,
      params: { classId: id },
    }));
  }
  const byName = groupInto(
    coursesOf(source, year),
    (course) => circleOfCourse(course, source.language).subject,
  );
  return [...byName].flatMap(([name, courses]) =>
    highest(courses).map(({ subject, grade }) => ({ name, params: { subject, grade } })),
  );
}

function subjectCircle(
  source: HeldSource,
  { subject, grade }: Partial<Course>,
  year: SchoolYear,
): Circle {
  const courses = coursesOf(source, year);
  const chosen = subject ?? courses[0]?.subject ?? '';
  const [taught] = highest(courses.filter((course) => course.subject === chosen));
  const level = grade ?? taught?.grade;
  return level === undefined
    ? { subject: chosen, grade: undefined, primary: false, keys: [chosen] }
    : circleOfCourse({ subject: chosen, grade: level }, source.language);
}

function classCircle({ records }: HeldSource, schoolClass: SchoolClass): Circle {
  const { id, subject, grade } = schoolClass;
  const keys: Circle['keys'] = [id, ...namesakesOf(records, schoolClass).map((other) => other.id)];
  return { subject, grade, primary: isPrimaryGrade(grade), schoolClass, keys };
}

/** What is not chosen falls to her first subject, and to her class if she has only one. */
export function circleOf(source: HeldSource, choice: MeetingChoice, year: SchoolYear): Circle {
  if (choice.meetingType === 'subjectGroup') return subjectCircle(source, choice, year);

  const [first, ...others] = meetingClassesOf(source, year);
  const only = others.length === 0 ? first : undefined;
  const schoolClass = choice.classId ? source.records.need('classes', choice.classId) : only;
  return schoolClass
    ? classCircle(source, schoolClass)
    : { ...subjectCircle(source, choice, year), keys: [''] };
}
