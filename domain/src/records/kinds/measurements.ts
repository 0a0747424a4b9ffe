import { z } from 'zod';
import { defineStrings } from '../../i18n/strings';
import { dayField, idField } from '../../validation/fields';
import { badField } from '../../validation/refusal';
import type { KindDefinition, Stamped } from '../definition';

const strings = defineStrings('measurementRules', {
  en: { future: 'A measurement cannot be dated in the future.' },
  tr: { future: 'Ölçüm tarihi ileri bir gün olamaz.' },
});

export const measurementFields = z.object({
  id: idField,
  studentId: idField,
  date: dayField,
  heightCm: z.number().min(50).max(220),
  weightKg: z.number().min(10).max(200),
});
export type Measurement = Stamped<z.output<typeof measurementFields>>;

export const measurementKind: KindDefinition<typeof measurementFields, Measurement> = {
  fields: measurementFields,
  references: [{ field: 'studentId', kind: 'students' }],
  limit: 100_000,
  settle(draft, { today }) {
    if (draft.date > today) throw badField('date', strings.phrase('future'));
    return draft;
  },
};
