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
type Participation = z.output<typeof participationFields>;

/** A plus given on each of two phones makes two. */
const addChange = (seen: number, wanted: number, stored: number): number =>
  Math.min(MOST_IN_A_DAY, Math.max(0, stored + wanted - seen));

export const participationKind: KindDefinition<typeof participationFields, Participation> = {
  fields: participationFields,
  cellKey: ['studentId', 'date'],
  references: [{ field: 'studentId', kind: 'students' }],
  limit: 500_000,
  shelf: () => 'scores',
  merge: { plus: addChange, minus: addChange },
  empty: { plus: 0, minus: 0 },
  settle: (draft) => (draft.plus + draft.minus > 0 ? draft : null),
};
