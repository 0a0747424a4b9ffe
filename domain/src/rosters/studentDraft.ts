import type { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { rosterOf, studentFields } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { typedNumber } from '../validation/fields';
import { badField } from '../validation/refusal';

const strings = defineStrings('studentRules', {
  en: { numberTaken: '{{name}} already has this number.' },
  tr: { numberTaken: 'Bu numara {{name}} adlı öğrencide var.' },
});

/** A student as she is typed into a form. */
export const studentDraftSchema = studentFields
  .omit({ id: true, classId: true, active: true })
  .extend({ number: typedNumber(studentFields.shape.number) });

export const parentDraftSchema = studentFields.pick({
  parentName: true,
  parentRelation: true,
  parentPhone: true,
});
export type ParentDraft = z.input<typeof parentDraftSchema>;
export const PARENT_FIELDS = parentDraftSchema.keyof().options;

/** Parts what she changed into what can be saved and what cannot, so that half a phone costs no name. */
export function sortParentChanges(opened: ParentDraft, typed: ParentDraft) {
  const valid: ParentDraft = {};
  const invalid: string[] = [];
  for (const field of PARENT_FIELDS) {
    const text = typed[field];
    if (text === undefined || text === opened[field]) continue;
    if (parentDraftSchema.shape[field].safeParse(text).success) valid[field] = text;
    else invalid.push(text);
  }
  return { valid, invalid };
}

/** For forms only. The server keeps both students, since two phones cannot know of each other. */
export function checkNumberIsFree(records: RecordReader, classId: string, number: number): void {
  const holder = rosterOf(records, classId).find((pupil) => pupil.number === number);
  if (holder) throw badField('number', strings.phrase('numberTaken', { name: holder.fullName }));
}
