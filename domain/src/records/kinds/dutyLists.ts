import { z } from 'zod';
import { idField, mondayField, nameField, wholeField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

export const dutyListFields = z.object({
  id: idField,
  weekStart: mondayField,
  entries: z
    .array(z.object({ day: wholeField(1, 5), location: nameField(100), teacher: nameField(100) }))
    .max(500)
    .default([]),
});
export type DutyList = Stamped<z.output<typeof dutyListFields>>;

export const dutyListKind: KindDefinition<typeof dutyListFields, DutyList> = {
  fields: dutyListFields,
  limit: 1000,
  shelf: () => 'duty',
};
