import { z } from 'zod';
import { defineStrings } from '../../i18n/strings';
import { dayField, idField, lineField, nameField, proseField } from '../../validation/fields';
import { badField, missingRecord } from '../../validation/refusal';
import { validationStrings } from '../../validation/strings';
import type { KindDefinition, Stamped } from '../definition';
import { byItem } from '../merge';
import { sameValue } from '../sameValue';
import {
  CRITERIA_KINDS,
  criteriaField,
  mergeCriteria,
  newCriterionSchema,
  withCriterionIds,
  type Criterion,
} from './criteriaSets';

export const ASSESSMENT_KINDS = [...CRITERIA_KINDS, 'exam'] as const;
export type AssessmentKind = (typeof ASSESSMENT_KINDS)[number];

/** In an exam each criterion is a question, and names the outcome that it tests. */
export type ScoredCriterion = Criterion & { outcome?: string };

export const LONGEST_OUTCOME = 1000;
export const LONGEST_MEASURES = 3000;

export const measuresField = proseField(LONGEST_MEASURES);
export const questionSchema = newCriterionSchema.extend({
  outcome: lineField(LONGEST_OUTCOME).optional(),
});
export const participantSchema = z.object({
  studentId: idField,
  topic: lineField(200).default(''),
});

const mergeParticipants = byItem<z.output<typeof participantSchema>>(({ studentId }) => studentId);

const strings = defineStrings('assessmentRules', {
  en: {
    keyFixed: 'An exam keeps its questions and points. Only labels and outcomes can be corrected.',
  },
  tr: {
    keyFixed:
      'Sınavın soruları ve puanları değişmez. Yalnızca soru adları ve kazanımlar düzeltilebilir.',
  },
});

export const assessmentFields = z.object({
  id: idField,
  classId: idField,
  criteriaSetId: idField.nullable().default(null),
  kind: z.enum(ASSESSMENT_KINDS).optional(),
  criteriaSnapshot: criteriaField(questionSchema).optional(),
  title: nameField(200),
  date: dayField,
  /** The chosen students of a project, or null for the whole class. */
  participants: z.array(participantSchema).max(1000).nullable().default(null),
  /** What she will do about an exam's results, one measure to a line. */
  measures: measuresField.default(''),
});
export type Assessment = Stamped<
  Omit<z.output<typeof assessmentFields>, 'kind' | 'criteriaSnapshot'> & {
    kind: AssessmentKind;
    criteriaSnapshot: ScoredCriterion[];
  }
>;

/** Scores hang on each criterion's id and maximum, so an exam's wording alone is safe to correct. */
function checkCorrection({ kind, criteriaSnapshot }: Assessment, corrected: ScoredCriterion[]) {
  if (sameValue(criteriaSnapshot, corrected)) return;
  if (kind !== 'exam') throw badField('criteriaSnapshot', validationStrings.phrase('fixed'));
  const frameOf = (key: ScoredCriterion[]) => key.map(({ id, maxScore }) => [id, maxScore]);
  if (!sameValue(frameOf(criteriaSnapshot), frameOf(corrected))) {
    throw badField('criteriaSnapshot', strings.phrase('keyFixed'));
  }
}

export const assessmentKind: KindDefinition<typeof assessmentFields, Assessment> = {
  fields: assessmentFields,
  references: [
    { field: 'classId', kind: 'classes' },
    { field: 'criteriaSetId', kind: 'criteria-sets', borrowed: true },
  ],
  fixed: ['kind'],
  limit: 10_000,
  merge: {
    criteriaSnapshot: (seen = [], wanted, stored = []) =>
      wanted && mergeCriteria(seen, wanted, stored),
    participants: (seen, wanted, stored) =>
      wanted && stored ? mergeParticipants(seen ?? [], wanted, stored) : wanted,
  },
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
    const criteriaSnapshot = withCriterionIds(criteria, newId);
    if (previous) checkCorrection(previous, criteriaSnapshot);
    return {
      ...draft,
      // A set deleted while this phone was offline must not cost the teacher her scores.
      criteriaSetId: set || previous ? setId : null,
      kind: draft.kind ?? set?.kind ?? 'performance',
      criteriaSnapshot,
    };
  },
};
