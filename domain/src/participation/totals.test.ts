import { TEST_TODAY } from '@divit/test/support/defaults';
import { classWith, put } from '@divit/test/support/edits';
import { paperSource } from '@divit/test/support/paperSource';
import { expect, test } from 'vitest';
import { participationOn, participationTotals } from './totals';

function lesson() {
  const { edits, studentIds } = classWith(['Ali']);
  const { records, apply } = paperSource({ edits });
  const [studentId] = studentIds;
  const give = (date, counts) => apply(put('participation', { studentId, date, ...counts }));
  return { records, studentId, give };
}

test("a minus keeps the day's pluses, and a term adds up only its own days", () => {
  const { records, studentId, give } = lesson();
  give('2025-10-01', { plus: 3 });
  give(TEST_TODAY, { plus: 2 });
  give(TEST_TODAY, { minus: 1 });
  expect(participationOn(records, studentId, TEST_TODAY)).toEqual({ plus: 2, minus: 1 });
  expect(participationTotals(records, studentId)).toEqual({ plus: 5, minus: 1 });
  const firstTerm = { from: '2025-09-01', to: '2026-02-01' };
  expect(participationTotals(records, studentId, firstTerm)).toEqual({ plus: 3, minus: 0 });
});

test('a day corrected back to nothing leaves no record', () => {
  const { records, give } = lesson();
  give(TEST_TODAY, { plus: 1 });
  give(TEST_TODAY, { plus: 0 });
  expect(records.all('participation')).toEqual([]);
});

test.each([-1, 100, 1.5])('%s pluses in a day are refused', (plus) => {
  expect(() => lesson().give(TEST_TODAY, { plus })).toThrow('invalid');
});
