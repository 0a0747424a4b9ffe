import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paperSource } from '../../../test/support/paperSource';
import { outcomeFieldsSchema } from '../outcomes/outcome';
import { planLines } from './browsing';
import { coursePlanOf, plannableYears, planSettingsEdit } from './ownPlan';
import { comingWeek, planWeekOn, scheduleYear } from './schedule';
import { continuationNote } from './weekWords';

const { calendar } = paperSource().content;
const outcome = (fields, at) => outcomeFieldsSchema.parse({ text: `Outcome ${at}`, ...fields });
const schedule = (given, { year = '2025-2026', moves } = {}) =>
  scheduleYear(given.map(outcome), calendar, year, moves);
const ranges = ({ outcomes }) => outcomes.map(({ first, last }) => `${first}-${last}`);

test('holiday weeks take no number, and two in a row are one break', () => {
  const { weeks, breaks } = schedule([{}]);
  expect(weeks).toHaveLength(37);
  expect(breaks.map(({ afterWeek, from, to }) => [afterWeek, from, to])).toEqual([
    [9, '2025-11-10', '2025-11-14'],
    [18, '2026-01-19', '2026-01-30'],
    [24, '2026-03-16', '2026-03-20'],
    [33, '2026-05-25', '2026-05-29'],
  ]);
});

test('outcomes with no week share the year by their units’ hours', () => {
  const given = [{ unit: 'A', hours: 20 }, { unit: 'A' }, { unit: 'B', hours: 54 }];
  expect(ranges(schedule(given))).toEqual(['1-5', '6-10', '11-37']);
});

test('a week with no outcome of its own continues the one before', () => {
  const { weeks } = schedule([{ week: 2, code: 'A.1' }, { week: 4, weekEnd: 5 }, { week: 5 }]);
  expect(weeks.slice(0, 5).map((week) => continuationNote(week, 'en'))).toEqual([
    'Introduction to the course and a check of prior learning.',
    '',
    'Work on A.1 continues.',
    '',
    'Work begun in week 4 continues.',
  ]);
});

test('a moved outcome keeps its length, and stays moved when it is reworded and others come before it', () => {
  const moves = { [schedule([{ code: 'A.2' }]).outcomes[0].key]: 20 };
  const reimported = [
    { code: 'A.1', week: 1 },
    { code: 'A.2', text: 'Reworded', week: 3, weekEnd: 4 },
  ];
  expect(ranges(schedule(reimported, { moves }))).toEqual(['1-1', '20-21']);
});

test('of two outcomes with one code only the one she moved moves', () => {
  const twice = [
    { code: 'T.1', week: 1 },
    { code: 'T.1', week: 9 },
  ];
  const moves = { [schedule(twice).outcomes[1].key]: 12 };
  expect(ranges(schedule(twice, { moves }))).toEqual(['1-1', '12-12']);
});

test('moves made one at a time add up, whatever the letter case of the subject', () => {
  const { records, apply } = paperSource();
  const set = (subject, settings) =>
    apply(planSettingsEdit(records, { subject, grade: 7 }, settings));
  set('Matematik', { weeklyHours: 5, moves: { 'a.1': 3, 'b.1': 4 } });
  set('MATEMATİK', { moves: { 'b.1': null, 'c.1': 9 } });
  const { weeklyHours, moves } = coursePlanOf(records, { subject: 'matematik', grade: 7 });
  expect([weeklyHours, moves]).toEqual([5, { 'a.1': 3, 'c.1': 9 }]);
});

test('Sunday is still this week, a holiday is no week, and the next lesson plan looks ahead', () => {
  const year = schedule([{}]);
  const days = ['2025-09-14', '2025-11-12', '2026-08-01'];
  expect(days.map((day) => planWeekOn(year, day)?.number)).toEqual([1, undefined, undefined]);
  expect(days.map((day) => comingWeek(year, day).number)).toEqual([2, 10, 37]);
});

test('the coming year is offered from June to August only', () => {
  expect(['2026-05-31', '2026-06-01', '2026-08-31', '2026-09-01'].map(plannableYears)).toEqual([
    ['2025-2026'],
    ['2025-2026', '2026-2027'],
    ['2025-2026', '2026-2027'],
    ['2026-2027'],
  ]);
});

test('a search for isik finds IŞIK under its week or its unit', () => {
  const year = schedule([{ unit: 'Ses' }, { unit: 'Optik', text: 'IŞIK kaynağı' }]);
  const found = { outcome: { text: 'IŞIK kaynağı' } };
  expect(planLines(year, 'weeks', 'isik')).toMatchObject([{ week: { number: 19 } }, found]);
  expect(planLines(year, 'units', 'isik')).toMatchObject([{ unit: 'Optik' }, found]);
});

test('every outcome starts in exactly one week, and no week is empty', () => {
  const week = fc.option(fc.integer({ min: 1, max: 40 }));
  const fields = fc
    .tuple(week, week, fc.constantFrom('', 'A', 'B'), fc.option(fc.integer({ min: 1, max: 1000 })))
    .map(([first, last, unit, hours]) => ({
      unit,
      hours,
      week: first,
      weekEnd: first && last > first ? last : null,
    }));
  const years = fc.constantFrom('2025-2026', '2040-2041');

  fc.assert(
    fc.property(
      fc.array(fields, { minLength: 1, size: 'medium' }),
      years,
      week,
      (given, year, moved) => {
        const moves = { [schedule(given).outcomes[0].key]: moved };
        const { weeks, outcomes } = schedule(given, { year, moves });
        const started = weeks.flatMap(({ starting }) => starting.map(({ text }) => text));
        expect(started.sort()).toEqual(given.map((_, at) => `Outcome ${at}`).sort());
        expect(new Set(outcomes.map(({ key }) => key)).size).toBe(given.length);
        expect(weeks.every((one) => one.starting.length > 0 || continuationNote(one, 'tr'))).toBe(
          true,
        );
      },
    ),
    { seed: 37, numRuns: 60 },
  );
});
