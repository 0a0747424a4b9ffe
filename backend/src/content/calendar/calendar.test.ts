import { suggestedYearDates, yearDatesSchema } from '@divit/domain/calendar/yearDates';
import { schoolWeeks, teachingWeekOf } from '@divit/domain/dates/schoolWeeks';
import { localize } from '@divit/domain/i18n/language';
import { countFrom } from '@divit/domain/lists';
import { expect, test } from 'vitest';
import { starterContent } from '../starterContent';
import { entriesOfYear, storableYear } from './entriesOfYear';
import { starterCalendar } from './index';

const { calendar } = localize(starterContent(), 'tr');

test.each(['2025-2026', '2026-2027'])('%s has 37 teaching weeks and 30 days and weeks', (year) => {
  expect(schoolWeeks(calendar, year).flatMap(({ number }) => number ?? [])).toEqual(
    countFrom(1, 37),
  );
  const marked = Object.entries(starterCalendar).filter(
    ([key, { kind }]) => key.startsWith(year.slice(0, 4)) && kind === 'commemoration',
  );
  expect(marked).toHaveLength(30);
});

test('a week with one and a half school days has no number, and one with two has', () => {
  expect(teachingWeekOf(calendar, '2026-05-25')).toBeNull();
  expect(teachingWeekOf(calendar, '2027-05-17')).toBe(32);
});

test.each([
  ['2025/midYear', '2026-01-19', '2026-01-30'],
  ['2026/midYear', '2027-01-25', '2027-02-05'],
  ['2026/firstBreak', '2026-11-16', '2026-11-20'],
  ['2025/ramadanEve', '2026-03-19', null],
  ['2026/ramadan', '2027-03-09', '2027-03-11'],
  ['2025/sacrifice', '2026-05-27', '2026-05-30'],
  ['2026/primaryEducation', '2026-09-14', '2026-09-20'],
  ['2026/democracy', '2026-09-21', '2026-09-27'],
  ['2025/redCrescent', '2025-10-29', '2025-11-04'],
  ['2026/humanRights', '2026-12-07', '2026-12-13'],
  ['2026/tax', '2027-02-22', '2027-02-28'],
  ['2025/libraries', '2026-03-30', '2026-04-05'],
  ['2025/mothers', '2026-05-10', null],
  ['2026/mothers', '2027-05-09', null],
])('%s falls on %s', (key, date, endDate) => {
  expect(starterCalendar[key]).toMatchObject({ date, endDate });
});

test('the dates suggested for any later year make a whole year as they stand', () => {
  for (const first of countFrom(2027, 2040)) {
    const dates = yearDatesSchema.parse(suggestedYearDates(calendar, `${first}-10-01`));
    const weeks = schoolWeeks(localize(storableYear(dates), 'tr'), `${first}-${first + 1}`);
    expect(weeks.at(-1).number).toBe(37);
  }
});

test('a break given from its Saturday is the week after, and a year may have no break', () => {
  const usual = suggestedYearDates(calendar, '2026-03-04');
  const entries = entriesOfYear({ ...usual, firstBreak: '2027-11-13', secondBreak: null });
  expect(entries['2027/firstBreak']).toMatchObject({ date: '2027-11-15', endDate: '2027-11-19' });
  expect(entries['2027/secondBreak']).toBeUndefined();
});
