import { classWith, create, put, remove } from '@divit/test/support/edits';
import { paperSource } from '@divit/test/support/paperSource';
import { expect, test } from 'vitest';
import { closureOn, comingLessons, periodRuns } from './teachingDay';
import { weeklyHoursOf } from './weeklyHours';

const MATHS = { subject: 'MATEMATİK', grade: 7 };

function timetable() {
  const [a, b] = [classWith([]), classWith([], { name: '7/B' })];
  const lessons = [
    [b, 3, 3],
    [a, 3, 5],
    [a, 3, 1],
    [a, 3, 2],
    [b, 2, 1],
  ].map(([{ classId }, day, period]) =>
    put('lessons', { academicYear: '2025-2026', day, period, classId }),
  );
  return { ...paperSource({ edits: [...a.edits, ...b.edits, ...lessons] }), classId: a.classId };
}

test("a course's weekly hours are one class's, not the sum of its classes", () => {
  const { records, apply, classId } = timetable();
  expect(weeklyHoursOf(records, MATHS, '2025-2026')).toBe(3);
  apply(remove('classes', { id: classId }));
  expect(weeklyHoursOf(records, MATHS, '2025-2026')).toBe(2);
});

test('another grade or year has no hours', () => {
  const { records } = timetable();
  expect(weeklyHoursOf(records, { ...MATHS, grade: 8 }, '2025-2026')).toBeNull();
  expect(weeklyHoursOf(records, MATHS, '2026-2027')).toBeNull();
});

test("today's classes come once each, in the order that she meets them", () => {
  const { records, content } = timetable();
  const { visits } = comingLessons(records, content.calendar, '2026-03-04');
  expect(
    visits.map(({ schoolClass, periods }) => [schoolClass.name, ...periodRuns(periods)]),
  ).toEqual([
    ['7/A', '1–2', '5'],
    ['7/B', '3'],
  ]);
});

test.each([
  ['a free Thursday', '2026-03-05', null, '2026-03-10'],
  ['a Sunday', '2026-03-08', 'weekend', '2026-03-10'],
  ['the half day before Republic Day', '2025-10-28', null, '2025-10-28'],
  ['Republic Day', '2025-10-29', 'holiday', '2025-11-04'],
  ['the mid-year holiday', '2026-01-20', 'holiday', '2026-02-03'],
  ['a summer day', '2026-07-15', 'holiday', undefined],
])(
  'on %s Today knows whether school is shut and when she next teaches',
  (_, day, closure, next) => {
    const { records, content } = timetable();
    expect(closureOn(records, content.calendar, day)).toBe(closure);
    expect(comingLessons(records, content.calendar, day)?.day).toBe(next);
  },
);

test('with no official calendar her lessons still show, except on a snow day of her own', () => {
  const { records, apply } = timetable();
  expect(comingLessons(records, [], '2026-03-03').day).toBe('2026-03-03');
  apply(create('calendar-entries', { title: 'Kar tatili', kind: 'holiday', date: '2026-03-03' }));
  expect(comingLessons(records, [], '2026-03-03').day).toBe('2026-03-04');
});
