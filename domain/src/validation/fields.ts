import { z } from 'zod';
import { weekdayOf, type Day } from '../dates/days';
import { shiftSchoolYear } from '../dates/schoolYear';
import type { Phrase } from '../i18n/language';
import { cleanLine, cleanText } from '../text/text';
import { validationStrings as strings } from './strings';

/** Options for `.refine`, so that the broken rule is told in the reader's language. */
export const because = (phrase: Phrase, ...path: (string | number)[]) => ({
  params: { phrase },
  path,
});

/** One line of text that may be empty. */
export const lineField = (max: number) => z.string().overwrite(cleanLine).max(max);
/** One line of text that must be filled in. */
export const nameField = (max: number) => lineField(max).min(1);
/** Text that keeps its line breaks. */
export const proseField = (max: number) => z.string().overwrite(cleanText).trim().max(max);
export const wholeField = (min: number, max: number) => z.number().int().min(min).max(max);

/** One language is enough. The other stays blank, so that it follows later edits of the first. */
export function bilingualField(field: z.ZodString) {
  const orBlank = z.string().overwrite(cleanText).trim().pipe(z.literal('').or(field));
  return z
    .object({ tr: orBlank, en: orBlank })
    .refine(
      ({ tr, en }) => tr || en || !field.minLength,
      because(strings.phrase('oneLanguage'), 'tr'),
    );
}

export const idField = z.guid().toLowerCase();
export const emailField = z.string().trim().toLowerCase().max(254).check(z.email());

export const dayField = z.iso
  .date()
  .refine((day) => day.startsWith('20'), because(strings.phrase('date')));
export const mondayField = dayField.refine(
  (day) => weekdayOf(day) === 1,
  because(strings.phrase('monday')),
);

export const endsAfterStart = z.refine<{ date: Day; endDate: Day | null }>(
  ({ date, endDate }) => endDate === null || date <= endDate,
  because(strings.phrase('endBeforeStart'), 'endDate'),
);

export const schoolYearField = z
  .string()
  .refine(
    (year) => /^20\d\d-/.test(year) && year === shiftSchoolYear(year, 0),
    because(strings.phrase('schoolYear')),
  );

/** Grade 0 is pre-school or the preparatory year. */
export const LAST_GRADE = 12;
export const gradeField = wholeField(0, LAST_GRADE);
export const subjectField = nameField(100);

/** A subject as taught in one grade. */
export const courseSchema = z.object({ subject: subjectField, grade: gradeField });
export type Course = z.output<typeof courseSchema>;

/** A number as it is typed into a form, with a comma or a point, checked by a field's own rule. */
export function typedNumber<Rule extends z.ZodType<number, number>>(rule: Rule) {
  return z
    .string()
    .trim()
    .min(1)
    .transform((typed) => (/^-?\d+([.,]\d*)?$/.test(typed) ? Number(typed.replace(',', '.')) : NaN))
    .pipe(rule);
}
