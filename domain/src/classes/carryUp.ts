import type { Day } from '../dates/days';
import { shiftSchoolYear, type SchoolYear } from '../dates/schoolYear';
import { classesOfYear } from '../records/classesOfYear';
import type { SchoolClass } from '../records/kinds/classes';
import { rosterOf } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { newClassEdits } from '../rosters/rosterEdits';
import type { Edit } from '../sync/protocol';
import { LAST_GRADE } from '../validation/fields';
import { isSameClass, type ClassDraft } from './classDraft';
import { nameInGrade } from './className';
import { yearToPrepare } from './classYears';

const FIRST_HIGH_SCHOOL_GRADE = 9;
const LAST_GRADES_OF_A_SCHOOL = [4, 8];
const PREPARATORY = /^(haz|prep)/i;

/** Subjects that go on under another name, by the grade in which they end. */
const SUCCEEDED_BY = new Map([
  ['3 Hayat Bilgisi', 'Sosyal Bilgiler'],
  ['7 Sosyal Bilgiler', 'T.C. İnkılap Tarihi ve Atatürkçülük'],
]);

export type Carry = {
  from: SchoolClass;
  to: ClassDraft;
  students: number;
  /** `leaving` students usually go on to another school, and `done` ones are there already. */
  state: 'ready' | 'leaving' | 'done';
};

function aGradeUp({ name, grade, subject }: SchoolClass, academicYear: SchoolYear): ClassDraft {
  const next = grade === 0 && PREPARATORY.test(name) ? FIRST_HIGH_SCHOOL_GRADE : grade + 1;
  return {
    name: nameInGrade(name, grade, next),
    grade: next,
    subject: SUCCEEDED_BY.get(`${grade} ${subject}`) ?? subject,
    academicYear,
  };
}

/** What each class of the year before `year` would become in it, unless she has `described` it otherwise. */
export function carriesInto(
  records: RecordReader,
  year: SchoolYear,
  described: Readonly<Record<string, ClassDraft>> = {},
): Carry[] {
  const classes = classesOfYear(records, year);
  return classesOfYear(records, shiftSchoolYear(year, -1))
    .filter(({ grade }) => grade < LAST_GRADE)
    .map((from) => {
      const to = described[from.id] ?? aGradeUp(from, year);
      const waiting = LAST_GRADES_OF_A_SCHOOL.includes(from.grade) ? 'leaving' : 'ready';
      const state = classes.some((other) => isSameClass(other, to)) ? 'done' : waiting;
      return { from, to, state, students: rosterOf(records, from.id).length };
    });
}

/** A class to show as an example, for as long as the year that she is preparing has none of its own. */
export function carryToOffer(records: RecordReader, today: Day): Carry | undefined {
  const year = yearToPrepare(today);
  if (classesOfYear(records, year).length > 0) return undefined;
  return carriesInto(records, year).find(({ state }) => state === 'ready');
}

/** Copies the students with their parents and notes. Their marks stay with last year's class. */
export function carryEdits(
  records: RecordReader,
  { from, to }: Carry,
  newId: () => string,
): Edit[] {
  const students = rosterOf(records, from.id).map(({ createdAt, ...student }) => student);
  return newClassEdits({ ...to, id: newId() }, students, newId);
}
