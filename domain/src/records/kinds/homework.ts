import { z } from 'zod';
import { idField, mondayField, nameField, wholeField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

export const LAST_POSITION = 100_000;

export const homeworkItemFields = z.object({
  id: idField,
  classId: idField,
  weekStart: mondayField,
  title: nameField(200),
  /** Orders the columns of a week. */
  position: wholeField(0, LAST_POSITION).default(0),
});
export type HomeworkItem = Stamped<z.output<typeof homeworkItemFields>>;

export const homeworkItemKind: KindDefinition<typeof homeworkItemFields, HomeworkItem> = {
  fields: homeworkItemFields,
  references: [{ field: 'classId', kind: 'classes' }],
  fixed: ['weekStart'],
  limit: 50_000,
};

/** In the order that a tap cycles through. */
export const MARK_STATUSES = ['notChecked', 'done', 'partial', 'missing'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

const markFields = z.object({
  homeworkId: idField,
  studentId: idField,
  status: z.enum(MARK_STATUSES),
});
export type HomeworkMark = z.output<typeof markFields>;

export const markKind: KindDefinition<typeof markFields, HomeworkMark> = {
  fields: markFields,
  cellKey: ['homeworkId', 'studentId'],
  references: [
    { field: 'homeworkId', kind: 'homework-items' },
    { field: 'studentId', kind: 'students' },
  ],
  limit: 1_000_000,
  shelf: (mark, records) => records.need('homework-items', mark.homeworkId).weekStart.slice(2, 7),
};
