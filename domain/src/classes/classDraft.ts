import type { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { classFields } from '../records/kinds/classes';
import type { RecordReader } from '../records/recordSet';
import { foldText } from '../text/text';
import { badField } from '../validation/refusal';
import { classNameKey } from './className';

const strings = defineStrings('classRules', {
  en: { taken: 'You already have this class for this subject.' },
  tr: { taken: 'Bu ders için bu sınıfınız zaten var.' },
});

export const classDraftSchema = classFields.omit({ id: true }).required();
/** A class as she describes it, before it has an id. */
export type ClassDraft = z.output<typeof classDraftSchema>;

/** One group of students, whom she may teach in several subjects. */
export const isSameGroup = (a: Pick<ClassDraft, 'name' | 'academicYear'>, b: ClassDraft): boolean =>
  a.academicYear === b.academicYear && classNameKey(a.name) === classNameKey(b.name);

export const isSameClass = (a: ClassDraft, b: ClassDraft): boolean =>
  isSameGroup(a, b) && foldText(a.subject) === foldText(b.subject);

/** For forms only. Twins that came from two phones both stay, and either can still be edited. */
export function checkClassIsNew(
  records: RecordReader,
  draft: ClassDraft,
  before?: ClassDraft,
): void {
  if (before && isSameClass(before, draft)) return;
  if (records.all('classes').some((held) => isSameClass(held, draft))) {
    throw badField('name', strings.phrase('taken'));
  }
}
