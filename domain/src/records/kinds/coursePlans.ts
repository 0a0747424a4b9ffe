import { z } from 'zod';
import { outcomeFieldsSchema } from '../../outcomes/outcome';
import { courseSchema, proseField, wholeField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

/** A teacher's own way of teaching one subject and grade. */
export const coursePlanFields = courseSchema.extend({
  weeklyHours: wholeField(1, 40).nullable().default(null),
  methods: proseField(2000).default(''),
  materials: proseField(2000).default(''),
});
export type CoursePlan = z.output<typeof coursePlanFields>;

export const coursePlanKind: KindDefinition<typeof coursePlanFields, CoursePlan> = {
  fields: coursePlanFields,
  cellKey: ['grade', 'subject'],
  limit: 500,
};

export const ownOutcomesFields = courseSchema.extend({
  outcomes: z.array(outcomeFieldsSchema).min(1).max(2000),
});
export type OwnOutcomes = z.output<typeof ownOutcomesFields>;

export const ownOutcomesKind: KindDefinition<typeof ownOutcomesFields, OwnOutcomes> = {
  fields: ownOutcomesFields,
  cellKey: ['grade', 'subject'],
  limit: 60,
  shelf: () => 'outcomes',
};
