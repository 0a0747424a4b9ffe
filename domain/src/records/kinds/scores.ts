import { z } from 'zod';
import type { Phrase } from '../../i18n/language';
import { defineStrings } from '../../i18n/strings';
import { sumOf } from '../../lists';
import { idField } from '../../validation/fields';
import { badField } from '../../validation/refusal';
import type { KindDefinition } from '../definition';
import { criterionIdField, type Criterion } from './criteriaSets';

const strings = defineStrings('scoreRules', {
  en: {
    range: 'Enter a whole number from 0 to {{max}}.',
    unknownCriterion: 'This assessment has no such criterion.',
  },
  tr: {
    range: '0 ile {{max}} arasında bir tam sayı girin.',
    unknownCriterion: 'Bu değerlendirmede böyle bir ölçüt yok.',
  },
});

export const SCORE_MARKS = ['absent', 'cheated'] as const;
export type ScoreMark = (typeof SCORE_MARKS)[number];

const scoreFields = z.object({
  assessmentId: idField,
  studentId: idField,
  /** Merged per criterion; null clears one. */
  values: z.record(criterionIdField, z.number().nullable()).default({}),
  mark: z.enum(SCORE_MARKS).nullable().default(null),
});
export type Score = Omit<z.output<typeof scoreFields>, 'values'> & {
  values: Record<string, number>;
  /** Null while nothing is scored, or a mark stands in place of the score. */
  total: number | null;
};

/** Why a criterion cannot take this value, if it cannot. */
export function scoreFault(value: number, { maxScore }: Criterion): Phrase | null {
  const fits = Number.isInteger(value) && value >= 0 && value <= maxScore;
  return fits ? null : strings.phrase('range', { max: maxScore });
}

export const scoreKind: KindDefinition<typeof scoreFields, Score> = {
  fields: scoreFields,
  cellKey: ['assessmentId', 'studentId'],
  references: [
    { field: 'assessmentId', kind: 'assessments' },
    { field: 'studentId', kind: 'students' },
  ],
  limit: 200_000,
  shelf: () => 'scores',
  settle(draft, { records, previous }) {
    const { criteriaSnapshot } = records.need('assessments', draft.assessmentId);
    const values: Score['values'] = {};
    for (const [id, value] of Object.entries({ ...previous?.values, ...draft.values })) {
      const criterion = criteriaSnapshot.find((candidate) => candidate.id === id);
      if (!criterion) throw badField(`values.${id}`, strings.phrase('unknownCriterion'));
      if (value === null) continue;
      const fault = scoreFault(value, criterion);
      if (fault) throw badField(`values.${id}`, fault);
      values[id] = value;
    }
    const points = Object.values(values);
    return { ...draft, values, total: draft.mark || points.length === 0 ? null : sumOf(points) };
  },
};
