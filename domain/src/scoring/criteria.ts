import {
  bilingualCriterionSchema,
  defaultCriteriaSetSchema,
  type DefaultCriteriaSet,
} from '../content/defaultCriteria';
import { countFrom, sumOf } from '../lists';
import {
  criteriaField,
  criteriaSetFields,
  criterionSchema,
  FULL_SCORE,
} from '../records/kinds/criteriaSets';
import type { RecordReader } from '../records/recordSet';
import { compareText } from '../text/text';
import { typedNumber } from '../validation/fields';

/** One of her own sets, or a default one in her language. */
export type UsableSet = DefaultCriteriaSet & { own: boolean };

/** Extends a criterion's schema for a form, where its maximum is text. */
export const typedMaximum = { maxScore: typedNumber(criterionSchema.shape.maxScore) };

export const typedCriteriaSetSchema = criteriaSetFields.extend({
  criteria: criteriaField(criterionSchema.extend(typedMaximum)),
});

export const typedDefaultSetSchema = defaultCriteriaSetSchema.extend({
  criteria: criteriaField(bilingualCriterionSchema.extend(typedMaximum)),
});

export function withTypedMaxima<Item extends { maxScore: number }>(criteria: readonly Item[]) {
  return criteria.map(({ maxScore, ...rest }) => ({ ...rest, maxScore: String(maxScore) }));
}

/** The sum while she is still typing, in which what is not yet a number counts for nothing. */
export function typedSum(criteria: readonly { maxScore: string }[]): number {
  return sumOf(criteria.map(({ maxScore }) => Math.max(0, parseInt(maxScore, 10) || 0)));
}

/** 100 in whole points. What is left over goes to the last ones, which tend to be the hardest. */
export function evenSplit(count: number): number[] {
  const [each, leftOver] = [Math.floor(FULL_SCORE / count), FULL_SCORE % count];
  return countFrom(1, count).map((place) => (place > count - leftOver ? each + 1 : each));
}

export function byKindAndName(a: DefaultCriteriaSet, b: DefaultCriteriaSet): number {
  return compareText(a.kind, b.kind) || compareText(a.name, b.name);
}

/** Her own sets, then the default ones. */
export function usableSets(
  records: RecordReader,
  defaults: readonly DefaultCriteriaSet[],
): UsableSet[] {
  const marked = (sets: readonly DefaultCriteriaSet[], own: boolean) =>
    sets.map((set) => ({ ...set, own })).sort(byKindAndName);
  return [...marked(records.all('criteria-sets'), true), ...marked(defaults, false)];
}

export function usesOfSet(records: RecordReader, setId: string): number {
  return records.all('assessments').filter(({ criteriaSetId }) => criteriaSetId === setId).length;
}
