import { z } from 'zod';
import { dayField, idField, lineField, nameField } from '../../validation/fields';
import { badField, missingRecord } from '../../validation/refusal';
import { validationStrings } from '../../validation/strings';
import type { KindDefinition, Stamped } from '../definition';
import {
  CRITERIA_KINDS,
  criteriaField,
  newCriterionSchema,
  withCriterionIds,
  type Criterion,
} from './criteriaSets';

export const ASSESSMENT_KINDS = [...CRITERIA_KINDS, 'exam'] as const;
export type AssessmentKind = (typeof ASSESSMENT_KINDS)[number];

/** In an exam each criterion is a question, and names the outcome that it tests. */
export type ScoredCriterion = Criterion & { outcome?: string };

export const assessmentFields = z.object({
  id: idField,
  classId: idField,
  criteriaSetId: idField.nullable().default(null),
  kind: z.enum(ASSESSMENT_KINDS).optional(),
  criteriaSnapshot: criteriaField(
    newCriterionSchema.extend({ outcome: lineField(1000).optional() }),
  ).optional(),
  title: nameField(200),
  date: dayField,
  /** The chosen students of a project, or null for the whole class. */
  participants: z
    .array(z.object({ studentId: idField, topic: lineField(200).default('') }))
    .max(1000)
    .nullable()
    .default(null),
});
export type Assessment = Stamped<
  Omit<z.output<typeof assessmentFields>, 'kind' | 'criteriaSnapshot'> & {
    kind: AssessmentKind;
    criteriaSnapshot: ScoredCriterion[];
  }
>;

export const assessmentKind: KindDefinition<typeof assessmentFields, Assessment> = {
  fields: assessmentFields,
  references: [
    { field: 'classId', kind: 'classes' },
    { field: 'criteriaSetId', kind: 'criteria-sets', borrowed: true },
  ],
  fixed: ['kind', 'criteriaSnapshot'],
  limit: 10_000,
  settle(draft, { records, content, previous, newId }) {
    const setId = draft.criteriaSetId;
    const set =
      records.get('criteria-sets', setId ?? '') ??
      content['criteria-sets'].find(({ id }) => id === setId);
    const criteria = draft.criteriaSnapshot ?? set?.criteria;
    if (!criteria) {
      throw setId
        ? missingRecord()
        : badField('criteriaSetId', validationStrings.phrase('required'));
    }
    return {
      ...draft,
      // A set deleted while this phone was offline must not cost the teacher her scores.
      criteriaSetId: set || previous ? setId : null,
      kind: draft.kind ?? set?.kind ?? 'performance',
      criteriaSnapshot: withCriterionIds(criteria, newId),
    };
  },
};
