import { z } from 'zod';
import { defineStrings } from '../../i18n/strings';
import { distinct, sumOf } from '../../lists';
import { because, idField, nameField, wholeField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';
import { byItem } from '../merge';

export const FULL_SCORE = 100;
/** Each is worth at least a point. */
export const MOST_CRITERIA = FULL_SCORE;
export const CRITERIA_KINDS = ['performance', 'project'] as const;

const strings = defineStrings('criteriaRules', {
  en: {
    sum: 'The maximum scores must add up to 100.',
    repeatedId: 'Each criterion needs an id of its own.',
  },
  tr: {
    sum: 'Ölçütlerin puan değerleri toplamı 100 olmalı.',
    repeatedId: 'Her ölçütün kimliği farklı olmalı.',
  },
});

/** Criterion ids key a score's values, so none may name what every object has. */
export const criterionIdField = z
  .string()
  .regex(/^[\w-]{1,40}$/)
  .refine((id) => !(id in Object.prototype));

export const criterionSchema = z.object({
  id: criterionIdField,
  label: nameField(200),
  maxScore: wholeField(1, FULL_SCORE),
});
export type Criterion = z.output<typeof criterionSchema>;

export const newCriterionSchema = criterionSchema.partial({ id: true });

type Weighted = { id?: string; maxScore: number };

const addsUp = (criteria: Weighted[]): boolean =>
  sumOf(criteria.map(({ maxScore }) => maxScore)) === FULL_SCORE;

/** Criterion by criterion, unless the two phones' points together no longer make 100. */
export function mergeCriteria<Item extends Weighted>(seen: Item[], wanted: Item[], stored: Item[]) {
  const merged = byItem<Item>((item) => item.id ?? item)(seen, wanted, stored);
  return addsUp(merged) ? merged : wanted;
}

export function criteriaField<Item extends z.ZodType<Weighted>>(item: Item) {
  return z
    .array(item)
    .min(1)
    .max(MOST_CRITERIA)
    .refine(addsUp, because(strings.phrase('sum')))
    .refine(
      (criteria) => distinct(criteria.map(({ id }, at) => id ?? at)).length === criteria.length,
      because(strings.phrase('repeatedId')),
    );
}

export function withCriterionIds<Item extends { id?: string }>(items: Item[], newId: () => string) {
  return items.map((item) => ({ ...item, id: item.id ?? newId() }));
}

export const criteriaSetFields = z.object({
  id: idField,
  kind: z.enum(CRITERIA_KINDS),
  name: nameField(120),
  criteria: criteriaField(newCriterionSchema),
});
export type CriteriaSet = Stamped<
  Omit<z.output<typeof criteriaSetFields>, 'criteria'> & { criteria: Criterion[] }
>;

export const criteriaSetKind: KindDefinition<typeof criteriaSetFields, CriteriaSet> = {
  fields: criteriaSetFields,
  limit: 500,
  merge: { criteria: mergeCriteria },
  settle: (draft, { newId }) => ({ ...draft, criteria: withCriterionIds(draft.criteria, newId) }),
};
