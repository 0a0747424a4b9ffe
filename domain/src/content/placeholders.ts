import { showDay } from '../dates/dayNames';
import { schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import type { Phrase } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { distinct } from '../lists';
import type { PaperOwner } from '../papers/form';
import { gradeName, orDots } from '../papers/parts';

export const PLACEHOLDER_NAMES = [
  'schoolName',
  'principalName',
  'teacherName',
  'academicYear',
  'province',
  'district',
  'subject',
  'grade',
  'className',
  'today',
] as const;
export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];
export type PlaceholderValues = Record<PlaceholderName, string>;

/** What a paper is about, where that is known. */
export type PaperTopic = {
  subject?: string;
  grade?: number;
  className?: string;
  year?: SchoolYear;
};

export const PLACEHOLDER = /\{\{([^{}]{0,60})\}\}/g;
const NAMES_REPORTED = 5;

const strings = defineStrings('placeholders', {
  en: { unknown: 'Unknown placeholder: {{unknown}}. You can use: {{known}}.' },
  tr: { unknown: 'Bilinmeyen yer tutucu: {{unknown}}. Kullanabilecekleriniz: {{known}}.' },
});

export const braced = (name: string): string => `{{${name}}}`;
const knownName = (typed: string) => PLACEHOLDER_NAMES.find((name) => name === typed.trim());

export function placeholderValues(
  { profile, language, today }: PaperOwner,
  { subject, grade, className = '', year = schoolYearOf(today) }: PaperTopic = {},
): PlaceholderValues {
  const [taught = '', ...alsoTaught] = distinct(profile.subjects.map((course) => course.subject));
  return {
    schoolName: profile.schoolName,
    principalName: profile.principalName,
    teacherName: profile.displayName,
    academicYear: year,
    province: profile.province,
    district: profile.district,
    subject: subject ?? (alsoTaught.length === 0 ? taught : ''),
    grade: grade === undefined ? '' : gradeName(grade, language),
    className,
    today: showDay(today),
  };
}

/** A value that Divit does not know becomes a dotted line. */
export function fillPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(PLACEHOLDER, (whole, typed: string) => {
    const name = knownName(typed);
    return name ? orDots(values[name]) : whole;
  });
}

/** Names the placeholders in a text that could never be filled, if it has any. */
export function placeholderFault(text: string): Phrase | undefined {
  const typed = distinct(Array.from(text.matchAll(PLACEHOLDER), ([, name = '']) => name));
  const unknown = typed.filter((name) => !knownName(name));
  if (unknown.length === 0) return undefined;
  return strings.phrase('unknown', {
    unknown: unknown.slice(0, NAMES_REPORTED).map(braced).join(', '),
    known: PLACEHOLDER_NAMES.join(', '),
  });
}
