import { foldText } from '../text/text';
import type { Course } from '../validation/fields';

const LAST_PRIMARY_GRADE = 4;
const LAST_MIDDLE_GRADE = 8;

// Subjects that have their own teachers, and so their own group, in a primary school too.
const SPECIALIST_SUBJECT =
  /ingilizce|english|almanca|arapca|yabanci dil|din kulturu|religio|rehberlik|ozel egitim/;

/** Grade 0 is of no one stage: it is both pre-school and a high school's prep year. */
export function stageOf(grade: number): 'primary' | 'middle' | 'high' | null {
  if (grade === 0) return null;
  if (grade <= LAST_PRIMARY_GRADE) return 'primary';
  return grade <= LAST_MIDDLE_GRADE ? 'middle' : 'high';
}

/** Pre-school too, whose papers follow those of primary schools. */
export const isPrimaryGrade = (grade: number): boolean => grade <= LAST_PRIMARY_GRADE;

/** One teacher takes a primary class for nearly every subject. */
export const isClassTeachersCourse = ({ subject, grade }: Course): boolean =>
  isPrimaryGrade(grade) && !SPECIALIST_SUBJECT.test(foldText(subject));
