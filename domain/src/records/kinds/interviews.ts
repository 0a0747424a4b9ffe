import { z } from 'zod';
import { dayField, idField, lineField, nameField, proseField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

export const INTERVIEW_MODES = ['inPerson', 'phone', 'online'] as const;

export const interviewFields = z.object({
  id: idField,
  studentId: idField,
  date: dayField,
  parentName: lineField(120).default(''),
  parentRelation: lineField(40).default(''),
  mode: z.enum(INTERVIEW_MODES).default('inPerson'),
  topic: nameField(300),
  notes: proseField(10_000).default(''),
  actions: proseField(5000).default(''),
  followUpDate: dayField.nullable().default(null),
});
export type Interview = Stamped<z.output<typeof interviewFields>>;

export const interviewKind: KindDefinition<typeof interviewFields, Interview> = {
  fields: interviewFields,
  references: [{ field: 'studentId', kind: 'students' }],
  limit: 10_000,
};
