import { isSchoolDay } from '@divit/domain/dates/schoolWeeks';
import { expect, test } from 'vitest';
import { paperSource } from '../../test/support/paperSource';
import { sampleEdits } from './index';

test.each([
  ['the first day of a year', '2026-09-01'],
  ['a Sunday', '2026-10-04'],
  ['the mid-year holiday', '2026-01-21'],
  ['the first day of the second term', '2026-02-02'],
  ['a day in summer', '2026-07-15'],
  ['the last day of a year', '2026-08-31'],
  ['a leap day with no official calendar', '2032-02-29'],
])('the sample teacher’s records can all be saved on %s', (_, today) => {
  const { records } = paperSource({ edits: sampleEdits(today), today });
  const kinds = ['marks', 'scores', 'lessons', 'interviews', 'duty-lists', 'meeting-drafts'];
  expect(kinds.filter((kind) => records.count(kind) === 0)).toEqual([]);
});

test.each([
  ['a Saturday', '2027-01-09'],
  ['a day in summer', '2027-07-14'],
])('on %s her class work is dated on days when school was open', (_, today) => {
  const { records, content } = paperSource({ edits: sampleEdits(today), today });
  const dates = ['assessments', 'participation', 'measurements', 'interviews'].flatMap((kind) =>
    records.all(kind).map(({ date }) => date),
  );
  expect(dates.length).toBeGreaterThan(500);
  expect(dates.filter((date) => !isSchoolDay(content.calendar, date))).toEqual([]);
});
