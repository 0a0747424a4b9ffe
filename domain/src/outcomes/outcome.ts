import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { searchFor } from '../text/text';
import {
  because,
  courseSchema,
  idField,
  lineField,
  proseField,
  wholeField,
} from '../validation/fields';

const strings = defineStrings('outcomeRules', {
  en: { weekOrder: 'The last week needs a first week, and cannot come before it.' },
  tr: { weekOrder: 'Son hafta, ilk hafta olmadan yazılamaz ve ondan önce olamaz.' },
});

export const LAST_PLAN_WEEK = 40;
export const OUTCOMES_PER_COURSE = 2000;
export const planWeekField = wholeField(1, LAST_PLAN_WEEK);
export const unitHoursField = wholeField(1, 1000);

/** An outcome as a file gives it, within one subject and grade. */
export const outcomeFieldsSchema = z.object({
  unit: lineField(400).default(''),
  topic: proseField(2000).default(''),
  week: planWeekField.nullable().default(null),
  /** The last week of an outcome that spans several. */
  weekEnd: planWeekField.nullable().default(null),
  /** The lesson hours of the whole unit. */
  hours: unitHoursField.nullable().default(null),
  code: lineField(100).default(''),
  text: proseField(10_000).min(1),
  processComponents: proseField(10_000).default(''),
  assessment: proseField(2000).default(''),
  /** The three cross-curricular components of the Maarif model. */
  socialEmotional: proseField(2000).default(''),
  values: proseField(2000).default(''),
  literacy: proseField(2000).default(''),
});
export type OutcomeFields = z.output<typeof outcomeFieldsSchema>;

export type OutcomeWeeks = Pick<OutcomeFields, 'week' | 'weekEnd'>;
export type WordedField = Exclude<keyof OutcomeFields, keyof OutcomeWeeks | 'hours'>;
export const CROSS_CURRICULAR_FIELDS = ['socialEmotional', 'values', 'literacy'] as const;

export const weeksInOrder = z.refine<OutcomeWeeks>(
  ({ week, weekEnd }) => weekEnd === null || (week !== null && week <= weekEnd),
  because(strings.phrase('weekOrder'), 'weekEnd'),
);

export const outcomeSchema = outcomeFieldsSchema.extend({ id: idField, ...courseSchema.shape });
export type Outcome = z.output<typeof outcomeSchema>;

/** The code and the text, as they are written in a plan or the class register. */
export function outcomeLine({ code, text }: Pick<OutcomeFields, 'code' | 'text'>): string {
  if (!code) return text;
  const carriesCode = text.startsWith(code) && /^\.?\s/.test(text.slice(code.length));
  return carriesCode ? text : `${code} ${text}`;
}

export function outcomeSearch(query: string): (outcome: OutcomeFields) => boolean {
  const matches = searchFor(query);
  return ({ code, text, unit, topic, processComponents }) =>
    matches([code, text, unit, topic, processComponents].join(' '));
}
