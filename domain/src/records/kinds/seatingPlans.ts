import { z } from 'zod';
import { idField, wholeField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const seatingPlanFields = z.object({
  classId: idField,
  blocks: wholeField(1, 5).default(3),
  rows: wholeField(1, 10).default(6),
  seats: z.array(idField.nullable()).max(100).default([]),
});
export type SeatingPlan = z.output<typeof seatingPlanFields>;

export const seatingPlanKind: KindDefinition<typeof seatingPlanFields, SeatingPlan> = {
  fields: seatingPlanFields,
  cellKey: ['classId'],
  references: [{ field: 'classId', kind: 'classes' }],
};
