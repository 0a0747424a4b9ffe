import { showDay } from '../dates/dayNames';
import type { Day } from '../dates/days';
import type { SchoolYear } from '../dates/schoolYear';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { distinct } from '../lists';
import type { SchoolClass } from '../records/kinds/classes';
import type { Pupil } from '../records/kinds/students';
import { capitals, foldText } from '../text/text';
import type { Course } from '../validation/fields';
import type { PaperOwner } from './form';
import type { Approver, PaperColumn, Sheet, Signer } from './paper';
import { isClassTeachersCourse, isPrimaryGrade, stageOf } from './schoolStage';

/** Stands for what Divit does not know, to be filled in with a pen. */
export const DOTTED_LINE = '..............................';
export const DOTTED_DATE = '..... / ..... / ..........';

// An elective's name, such as Arapça (Seçmeli), says more than its teacher's branch.
const ELECTIVE = /^seçmel[iİ] | \((seçmel[iİ]|elective)\)$/i;

const strings = defineStrings('paperParts', {
  en: {
    republic: 'REPUBLIC OF TÜRKİYE',
    districtOffice: '{{place}} DISTRICT GOVERNORSHIP',
    provinceOffice: '{{place}} GOVERNORSHIP',
    schoolOffice: '{{school}}',
    year: '{{year}} ACADEMIC YEAR',
    ofClass: 'CLASS {{name}}',
    ofSubject: '{{subject}}',
    grade: 'Grade {{grade}}',
    gradeZero: 'Pre-school / Prep',
    teacher: 'Teacher',
    subjectTeacher: '{{subject}} Teacher',
    primaryTeacher: 'Class Teacher',
    formTeacher: 'Form Teacher',
    principal: 'Principal',
    approved: 'APPROVED',
    rowNumber: 'NO.',
    schoolNumber: 'SCHOOL NO.',
    fullName: 'FULL NAME',
  },
  tr: {
    republic: 'T.C.',
    districtOffice: '{{place}} KAYMAKAMLIĞI',
    provinceOffice: '{{place}} VALİLİĞİ',
    schoolOffice: '{{school}} MÜDÜRLÜĞÜ',
    year: '{{year}} EĞİTİM-ÖĞRETİM YILI',
    ofClass: '{{name}} SINIFI',
    ofSubject: '{{subject}} DERSİ',
    grade: '{{grade}}. Sınıf',
    gradeZero: 'Okul Öncesi / Hazırlık',
    teacher: 'Ders Öğretmeni',
    subjectTeacher: '{{subject}} Öğretmeni',
    primaryTeacher: 'Sınıf Öğretmeni',
    formTeacher: 'Sınıf Rehber Öğretmeni',
    principal: 'Okul Müdürü',
    approved: 'UYGUNDUR',
    rowNumber: 'S.NO',
    schoolNumber: 'OKUL NO',
    fullName: 'ADI SOYADI',
  },
});

export const orDots = (text: string): string => text || DOTTED_LINE;
export const dateOrDots = (day: Day | null | undefined): string =>
  day ? showDay(day) : DOTTED_DATE;

/** (X) Telefon, which no line's end divides. */
export const tickBox = (ticked: boolean, label: string): string =>
  `(${ticked ? 'X' : '\u00a0\u00a0'})\u00a0${label}`;

/** Teachers often type the word that a paper adds itself, such as Müdürlüğü or Dersi. */
function withoutLastWord(text: string, foldedWord: string): string {
  const words = text.split(' ');
  const repeats = words.length > 1 && foldText(words.at(-1) ?? '') === foldedWord;
  return repeats ? words.slice(0, -1).join(' ') : text;
}

export function letterheadOf({ profile, language }: PaperOwner): string[] {
  const t = strings.in(language);
  const district = withoutLastWord(profile.district, 'kaymakamligi');
  const province = withoutLastWord(profile.province, 'valiligi');
  const school = withoutLastWord(profile.schoolName, 'mudurlugu');
  const central = district === '' || foldText(district).split(' ').includes('merkez');
  return [
    t('republic'),
    central
      ? t('provinceOffice', { place: orDots(capitals(province)) })
      : t('districtOffice', { place: capitals(district) }),
    t('schoolOffice', { school: orDots(capitals(school, language)) }),
  ];
}

/** The letterhead, then the academic year and the given title lines, already in capitals. */
export function sheetHead(
  owner: PaperOwner,
  year: SchoolYear,
  ...title: string[]
): Pick<Sheet, 'letterhead' | 'title'> {
  return {
    letterhead: letterheadOf(owner),
    title: [strings.in(owner.language)('year', { year }), ...title],
  };
}

/** 7. Sınıf */
export function gradeName(grade: number, language: Language): string {
  return strings.in(language)(grade === 0 ? 'gradeZero' : 'grade', { grade });
}

/** 7/A SINIFI */
export function classTitle({ name }: Pick<SchoolClass, 'name'>, language: Language): string {
  return strings.in(language)('ofClass', { name: capitals(withoutLastWord(name, 'sinifi')) });
}

/** MATEMATİK DERSİ */
export function subjectTitle(subject: string, language: Language): string {
  const name = capitals(withoutLastWord(subject, 'dersi'), language);
  return strings.in(language)('ofSubject', { subject: orDots(name) });
}

/** 7/A SINIFI MATEMATİK DERSİ */
export function lessonTitle(schoolClass: SchoolClass, language: Language): string {
  return `${classTitle(schoolClass, language)} ${subjectTitle(schoolClass.subject, language)}`;
}

/** A signer's name. Turkish papers put the surname in capitals. */
export function signedName(name: string, language: Language): string {
  if (language !== 'tr') return orDots(name);
  return orDots(name.replace(/ [\p{L}'’-]+$/u, (surname) => capitals(surname)));
}

function roleIn(course: Course, language: Language): string {
  const t = strings.in(language);
  if (stageOf(course.grade) === 'primary' && isClassTeachersCourse(course))
    return t('primaryTeacher');
  const subject = withoutLastWord(course.subject, 'dersi').replace(ELECTIVE, '');
  return subject ? t('subjectTeacher', { subject }) : t('teacher');
}

/** The teacher herself, under the title that the given courses share, if they share one. */
export function teacherSigner({ profile, language }: PaperOwner, ...courses: Course[]): Signer {
  const [role, another] = distinct(courses.map((course) => roleIn(course, language)));
  return {
    name: signedName(profile.displayName, language),
    role: role && !another ? role : strings.in(language)('teacher'),
  };
}

/** The teacher as the one in charge of a class. */
export function formTeacherSigner(owner: PaperOwner, grade: number): Signer {
  const role = strings.in(owner.language)(isPrimaryGrade(grade) ? 'primaryTeacher' : 'formTeacher');
  return { ...teacherSigner(owner), role };
}

/** The principal dates the approval on signing. */
export function principalApproval({ profile, language }: PaperOwner): Approver {
  const t = strings.in(language);
  return {
    verdict: t('approved'),
    date: DOTTED_DATE,
    name: signedName(profile.principalName, language),
    role: t('principal'),
  };
}

/** The three columns that start every class table. */
export function rosterColumns(language: Language, nameWeight = 3): PaperColumn[] {
  const t = strings.in(language);
  return [
    { heading: t('rowNumber'), width: 32, align: 'center' },
    { heading: t('schoolNumber'), width: 48, align: 'center' },
    { heading: t('fullName'), weight: nameWeight },
  ];
}

/** The cells under `rosterColumns`. A student's name prints as it was typed. */
export function rosterCells(pupil: Pupil, index: number): string[] {
  return [String(index + 1), String(pupil.number), pupil.fullName];
}
