import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { CRITERIA_KINDS, criteriaField, criterionSchema } from '../records/kinds/criteriaSets';
import { bilingualField, idField, nameField } from '../validation/fields';

export const bilingualCriterionSchema = criterionSchema.extend({
  label: bilingualField(criterionSchema.shape.label),
});

export const defaultCriteriaSetSchema = z.object({
  id: idField,
  kind: z.enum(CRITERIA_KINDS),
  name: bilingualField(nameField(120)),
  criteria: criteriaField(bilingualCriterionSchema),
});
export type DefaultCriteriaSet = Localized<z.output<typeof defaultCriteriaSetSchema>>;
