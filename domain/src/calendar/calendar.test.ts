import { expect, test } from 'vitest';
import { create } from '../../../test/support/edits';
import { paperSource } from '../../../test/support/paperSource';
import { entriesOn } from './entriesOn';
import { monthPage } from './monthPage';
import { nextBreak } from './nextBreak';

const trip = create('calendar-entries', {
  title: 'Gezi',
  date: '2026-03-30',
  endDate: '2026-04-02',
});
const { content, records } = paperSource({ edits: [trip] });
const [official, personal] = [content.calendar, records.all('calendar-entries')];

const titlesOn = (day) => entriesOn(official, personal, day).map(({ title }) => title);
const daysOf = (month) =>
  monthPage(official, personal, month).weeks.flatMap(({ days }) => days.filter(Boolean));
const signsOn = (wanted) => daysOf(wanted.slice(0, 7)).find(({ day }) => day === wanted).signs;

test('an entry over several days shows on each of them, in both months', () => {
  const marked = [...daysOf('2026-03'), ...daysOf('2026-04')].filter(({ signs }) =>
    signs.includes('personal'),
  );
  expect(marked.map(({ day }) => day)).toEqual([
    '2026-03-30',
    '2026-03-31',
    '2026-04-01',
    '2026-04-02',
  ]);
});

test('each row of a month has its teaching week, and the break has none', () => {
  const { weeks } = monthPage(official, personal, '2026-03');
  expect(weeks.map(({ number }) => number)).toEqual([22, 23, 24, null, 25, 26]);
  expect(weeks[0].days.map((cell) => cell?.day ?? null)).toEqual([
    ...Array(6).fill(null),
    '2026-03-01',
  ]);
});

test('a leap February beyond the official calendar still has all its days', () => {
  expect(daysOf('2028-02')).toHaveLength(29);
});

test('a national day is listed once, and a term only on its first and last day', () => {
  expect(titlesOn('2026-04-23')).toEqual(['Ulusal Egemenlik ve Çocuk Bayramı']);
  expect(['2026-02-02', '2026-02-03', '2026-06-26'].map(titlesOn)).toEqual([
    ['2. Dönem'],
    [],
    ['2. Dönem'],
  ]);
});

test('a feast’s eve is a half day, unless the school is already closed', () => {
  expect(signsOn('2026-05-26')).toEqual(['halfDay']);
  expect(signsOn('2026-03-19')).toEqual(['holiday']);
});

test.each([
  [
    'in term',
    '2026-03-04',
    { title: '2. Dönem Ara Tatili', state: 'ahead', days: 12, schoolDays: 8 },
  ],
  [
    'past a single day off',
    '2025-10-27',
    { title: '1. Dönem Ara Tatili', days: 14, schoolDays: 9 },
  ],
  [
    'during a break',
    '2026-01-28',
    { title: 'Yarıyıl Tatili', state: 'under way', day: '2026-02-02', days: 5 },
  ],
  ['after the last break', '2026-06-22', { title: null, state: 'ahead', days: 5, schoolDays: 5 }],
  ['in summer', '2026-08-31', { title: null, state: 'under way', day: '2026-09-14', days: 14 }],
  ['before the first bell', '2026-09-13', { title: null, state: 'under way', days: 1 }],
  ['in the last known summer', '2027-07-15', { title: null, state: 'open-ended' }],
])('the countdown to a break is right %s', (_, today, expected) => {
  expect(nextBreak(official, today)).toMatchObject(expected);
});

test('there is no countdown in a year that the calendar lacks', () => {
  expect(nextBreak(official, '2027-10-01')).toBeNull();
});
