import type { z } from 'zod';
import { classFields } from '../records/kinds/classes';
import { foldText } from '../text/text';
import { classNameKey } from './className';

export const classDraftSchema = classFields.omit({ id: true }).required();
/** A class as she describes it, before it has an id. */
export type ClassDraft = z.output<typeof classDraftSchema>;

/** One group of students, whom she may teach in several subjects. */
export const isSameGroup = (a: Pick<ClassDraft, 'name' | 'academicYear'>, b: ClassDraft): boolean =>
  a.academicYear === b.academicYear && classNameKey(a.name) === classNameKey(b.name);

export const isSameClass = (a: ClassDraft, b: ClassDraft): boolean =>
  isSameGroup(a, b) && foldText(a.subject) === foldText(b.subject);
