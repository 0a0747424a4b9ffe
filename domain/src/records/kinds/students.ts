import { z } from 'zod';
import { compareText } from '../../text/text';
import { idField, lineField, nameField, proseField, wholeField } from '../../validation/fields';
import { phoneField } from '../../validation/phone';
import type { KindDefinition, Stamped } from '../definition';
import type { RecordReader } from '../recordSet';

export const studentFields = z.object({
  id: idField,
  classId: idField,
  number: wholeField(1, 99_999_999),
  fullName: nameField(120),
  parentName: lineField(120).default(''),
  parentRelation: lineField(40).default(''),
  parentPhone: phoneField.default(''),
  notes: proseField(5000).default(''),
  /** False once the student has left: the records stay, but lists and papers leave her out. */
  active: z.boolean().default(true),
});
export type Pupil = Stamped<z.output<typeof studentFields>>;

export const studentKind: KindDefinition<typeof studentFields, Pupil> = {
  fields: studentFields,
  references: [{ field: 'classId', kind: 'classes' }],
  limit: 20_000,
};

export function bySchoolNumber(a: Pupil, b: Pupil): number {
  return a.number - b.number || compareText(a.fullName, b.fullName) || compareText(a.id, b.id);
}

/** The students who are in the class now, by school number. */
export function rosterOf(records: RecordReader, classId: string): Pupil[] {
  return records
    .under('students', classId)
    .filter((pupil) => pupil.active)
    .sort(bySchoolNumber);
}
