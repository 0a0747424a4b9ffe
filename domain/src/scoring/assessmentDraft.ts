import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import {
  assessmentFields,
  participantSchema,
  questionSchema,
  type Assessment,
  type AssessmentKind,
} from '../records/kinds/assessments';
import { criteriaField } from '../records/kinds/criteriaSets';
import type { RecordReader } from '../records/recordSet';
import { because } from '../validation/fields';
import { typedMaximum, withTypedMaxima } from './criteria';
import { byDateHeld } from './naming';

const strings = defineStrings('assessmentDraft', {
  en: { nobodyChosen: 'Choose at least one student.' },
  tr: { nobodyChosen: 'En az bir öğrenci seçin.' },
});

/** An assessment as its form holds it. Parsing gives the record's own fields. */
export const assessmentDraftSchema = assessmentFields
  .pick({ id: true, classId: true, criteriaSetId: true, kind: true, title: true, date: true })
  .required({ kind: true })
  .extend({
    criteria: criteriaField(questionSchema.required({ id: true }).extend(typedMaximum)),
    wholeClass: z.boolean(),
    chosen: z.array(participantSchema),
  })
  .refine(
    ({ wholeClass, chosen }) => wholeClass || chosen.length > 0,
    because(strings.phrase('nobodyChosen'), 'wholeClass'),
  )
  .transform(({ criteria, wholeClass, chosen, ...fields }) => ({
    ...fields,
    criteriaSnapshot: criteria,
    participants: wholeClass ? null : chosen,
  }));

export type AssessmentDraft = z.input<typeof assessmentDraftSchema>;
export type DraftedAssessment = z.output<typeof assessmentDraftSchema>;

export function draftOfAssessment(
  assessment: Omit<Assessment, 'createdAt' | 'measures'>,
): AssessmentDraft {
  const { criteriaSnapshot, participants, ...fields } = assessment;
  // A form has a text for every outcome, even one that an exam made through the API left out.
  const blanks = fields.kind === 'exam' ? { outcome: '' } : {};
  return {
    ...fields,
    criteria: withTypedMaxima(criteriaSnapshot).map((criterion) => ({ ...blanks, ...criterion })),
    wholeClass: participants === null,
    chosen: participants ?? [],
  };
}

/** The set of her latest assessment of a kind, which she will most likely want again. */
export function lastUsedSetId(records: RecordReader, kind: AssessmentKind): string | null {
  const ofKind = records.all('assessments').filter((one) => one.kind === kind);
  return ofKind.sort(byDateHeld).at(-1)?.criteriaSetId ?? null;
}
