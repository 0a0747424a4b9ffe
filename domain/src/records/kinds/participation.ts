import { z } from 'zod';
import { dayField, idField, wholeField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const MOST_IN_A_DAY = 99;

/** One student's pluses and minuses on one day. */
const participationFields = z.object({
  studentId: idField,
  date: dayField,
  plus: wholeField(0, MOST_IN_A_DAY).default(0),
  minus: wholeField(0, MOST_IN_A_DAY).default(0),
});
export type Participation = z.output<typeof participationFields>;

export const participationKind: KindDefinition<typeof participationFields, Participation> = {
  fields: participationFields,
  cellKey: ['studentId', 'date'],
  references: [{ field: 'studentId', kind: 'students' }],
  limit: 500_000,
  shelf: () => 'scores',
  settle: (draft) => (draft.plus + draft.minus > 0 ? draft : null),
};
