import { TEST_MONDAY } from '@divit/test/support/defaults';
import { classWith, create, put, remove, update } from '@divit/test/support/edits';
import { homeworkClass } from '@divit/test/support/homeworkClass';
import { paperSource } from '@divit/test/support/paperSource';
import { expect, test } from 'vitest';
import { termSpan } from '../dates/termSpan';
import { assignmentsOfWeek, nextPosition, openingWeek, parallelClasses } from './assignments';
import { restDone, restUndone, statusAfterTap } from './marks';
import { classHomework, completionPercent, missedMost } from './tally';

function week() {
  const made = homeworkClass(['Ali', 'Beren', 'Can', 'Duru'], ['Sayfa 12', 'Okuma']);
  return { ...made, ...paperSource(made) };
}

test('a tap cycles Not checked, Done, Partial, Missing and back', () => {
  expect(['notChecked', 'done', 'partial', 'missing'].map(statusAfterTap)).toEqual([
    'done',
    'partial',
    'missing',
    'notChecked',
  ]);
});

test('totals count students × items, and leave out a student who has left', () => {
  const { records, apply, mark, classId, studentIds } = week();
  [mark(0, 0, 'done'), mark(1, 1, 'partial'), mark(0, 3, 'missing')].forEach(apply);
  expect(classHomework(records, classId).total).toEqual({
    done: 1,
    partial: 1,
    missing: 1,
    notChecked: 5,
  });
  apply(update('students', { id: studentIds[3], active: false }));
  expect(classHomework(records, classId).total).toEqual({
    done: 1,
    partial: 1,
    missing: 0,
    notChecked: 4,
  });
});

test('marking the rest done spares the exceptions, and Undo spares what changed since', () => {
  const { records, apply, mark, itemIds, studentIds } = week();
  apply(mark(0, 0, 'missing'));
  const given = restDone(records, records.need('homework-items', itemIds[0]));
  expect(given).toEqual([1, 2, 3].map((row) => mark(0, row, 'done').data));

  given.forEach((data) => apply(put('marks', data)));
  [mark(0, 1, 'partial'), remove('students', { id: studentIds[2] })].forEach(apply);
  expect(restUndone(records, given)).toEqual([mark(0, 3, 'notChecked').data]);
});

test.each(['2025-12-31', '2026-01-04'])('on %s homework opens on Monday 2025-12-29', (today) => {
  const { records, classId } = week();
  expect(openingWeek(records, records.need('classes', classId), today)).toBe('2025-12-29');
});

test("last year's class opens on its last week with homework", () => {
  const { records, classId } = week();
  expect(openingWeek(records, records.need('classes', classId), '2026-10-01')).toBe(TEST_MONDAY);
});

test('a new assignment comes last, also after an earlier one is deleted', () => {
  const { records, apply, classId, itemIds } = week();
  apply(remove('homework-items', { id: itemIds[0] }));
  const position = nextPosition(records, classId, TEST_MONDAY);
  apply(create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Afiş', position }));
  expect(assignmentsOfWeek(records, classId, TEST_MONDAY).map(({ title }) => title)).toEqual([
    'Okuma',
    'Afiş',
  ]);
});

test('every week counts in exactly one term, even one that starts in August', () => {
  const { records, content, apply, classId } = week();
  for (const weekStart of ['2025-08-25', '2026-01-26', '2026-02-02'])
    apply(create('homework-items', { classId, weekStart, title: 'Tekrar' }));
  const counted = (term) =>
    classHomework(records, classId, termSpan(content.calendar, '2025-2026', term)).standings[0]
      .tally.notChecked;
  expect([1, 2, undefined].map(counted)).toEqual([2, 3, 5]);
});

test('those who missed most come first, and unchecked homework counts against nobody', () => {
  const { records, apply, mark, classId } = week();
  [mark(0, 0, 'missing'), mark(0, 2, 'missing'), mark(1, 2, 'partial'), mark(0, 1, 'done')].forEach(
    apply,
  );
  const { standings } = classHomework(records, classId);
  expect(missedMost(standings).map(({ pupil }) => pupil.fullName)).toEqual(['Can', 'Ali']);
  expect(standings.map(({ tally }) => completionPercent(tally))).toEqual([0, 100, 25, null]);
});

test("the same homework is offered only to this year's classes of that subject and grade", () => {
  const { records, apply, classId } = week();
  [{ name: '7/B' }, { grade: 8 }, { subject: 'Müzik' }, { academicYear: '2024-2025' }]
    .flatMap((fields) => classWith([], fields).edits)
    .forEach(apply);
  expect(parallelClasses(records, records.need('classes', classId))).toMatchObject([
    { name: '7/B' },
  ]);
});
