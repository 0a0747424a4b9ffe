import { schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import type { Language } from '../i18n/language';
import { groupInto } from '../lists';
import type { HeldSource } from '../papers/form';
import { isPrimaryGrade } from '../papers/parts';
import { classesOfYear } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import type { MeetingKind } from '../records/kinds/meetingDrafts';
import { foldText } from '../text/text';
import type { Course } from '../validation/fields';
import { meetingNames } from './meetingNames';

/** Those who meet: the teachers of a subject or of a primary grade, or the people around a class. */
export type Circle = {
  /** Matematik, or 1. Sınıflar. Empty when she has named no subject. */
  subject: string;
  grade: number | undefined;
  primary: boolean;
  schoolClass?: SchoolClass;
};

export type MeetingChoice = MeetingKind &
  Partial<Course> & { classId?: string; academicYear?: SchoolYear };

// Subjects that have their own teachers, and so their own group, in a primary school too.
const SPECIALIST_SUBJECT =
  /ingilizce|english|almanca|arapca|yabanci dil|din kulturu|religio|rehberlik|ozel egitim/;

function circleOfCourse({ subject, grade }: Course, language: Language): Circle {
  const primary = isPrimaryGrade(grade);
  if (!primary || SPECIALIST_SUBJECT.test(foldText(subject))) return { subject, grade, primary };
  const name = meetingNames.in(language)(grade === 0 ? 'preSchool' : 'gradeGroup', { grade });
  return { subject: name, grade, primary };
}

const classesThisYear = ({ records, today }: HeldSource) =>
  classesOfYear(records, schoolYearOf(today));

/** This year's classes, once each though she may teach one of them several subjects. */
export function meetingClassesOf(source: HeldSource): SchoolClass[] {
  const byName = groupInto(classesThisYear(source), ({ name }) => name);
  return [...byName.values()].flatMap((classes) => classes.slice(0, 1));
}

const coursesOf = (source: HeldSource): Course[] => [
  ...source.profile.subjects,
  ...classesThisYear(source),
];

const highest = (courses: Course[]) => [...courses].sort((a, b) => b.grade - a.grade).slice(0, 1);

/** The subject groups that she belongs to, each with the course that stands for it. */
export function subjectGroupsOf(source: HeldSource): { name: string; course: Course }[] {
  const byName = groupInto(
    coursesOf(source),
    (course) => circleOfCourse(course, source.language).subject,
  );
  return [...byName].flatMap(([name, courses]) =>
    highest(courses).map(({ subject, grade }) => ({ name, course: { subject, grade } })),
  );
}

/** Whose meeting of one type it could be, each with what tells the form so. */
export function circleChoices(
  source: HeldSource,
  meetingType: MeetingKind['meetingType'],
): { name: string; params: Omit<MeetingChoice, keyof MeetingKind> }[] {
  return meetingType === 'subjectGroup'
    ? subjectGroupsOf(source).map(({ name, course }) => ({ name, params: course }))
    : meetingClassesOf(source).map(({ name, id }) => ({ name, params: { classId: id } }));
}

function subjectCircle(source: HeldSource, { subject, grade }: Partial<Course>): Circle {
  const courses = coursesOf(source);
  const chosen = subject ?? courses[0]?.subject ?? '';
  const [taught] = highest(courses.filter((course) => course.subject === chosen));
  const level = grade ?? taught?.grade;
  return level === undefined
    ? { subject: chosen, grade: undefined, primary: false }
    : circleOfCourse({ subject: chosen, grade: level }, source.language);
}

/** What is not chosen falls to her first subject, and to her class if she has only one. */
export function circleOf(source: HeldSource, choice: MeetingChoice): Circle {
  if (choice.meetingType === 'subjectGroup') return subjectCircle(source, choice);

  const [first, ...others] = meetingClassesOf(source);
  const only = others.length === 0 ? first : undefined;
  const schoolClass = choice.classId ? source.records.need('classes', choice.classId) : only;
  if (!schoolClass) return subjectCircle(source, choice);
  const { subject, grade } = schoolClass;
  return { subject, grade, primary: isPrimaryGrade(grade), schoolClass };
}
