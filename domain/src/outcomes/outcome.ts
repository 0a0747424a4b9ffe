import { z } from 'zod';
import { courseSchema, idField, lineField, proseField, wholeField } from '../validation/fields';

export const LAST_PLAN_WEEK = 40;
export const planWeekField = wholeField(1, LAST_PLAN_WEEK);

/** An outcome as a file gives it, within one subject and grade. */
export const outcomeFieldsSchema = z.object({
  unit: lineField(400).default(''),
  topic: proseField(2000).default(''),
  week: planWeekField.nullable().default(null),
  /** The last week of an outcome that spans several. */
  weekEnd: planWeekField.nullable().default(null),
  /** The lesson hours of the whole unit. */
  hours: wholeField(1, 1000).nullable().default(null),
  code: lineField(100).default(''),
  text: proseField(10_000).min(1),
  processComponents: proseField(10_000).default(''),
});
export type OutcomeFields = z.output<typeof outcomeFieldsSchema>;

export const outcomeSchema = outcomeFieldsSchema.extend({ id: idField, ...courseSchema.shape });
export type Outcome = z.output<typeof outcomeSchema>;
