import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../../../test/support/defaults';
import { paperSource } from '../../../test/support/paperSource';
import { schoolYearSpan } from '../dates/schoolYear';
import { entriesWithin } from './entries';
import { icsFile } from './icsFile';

const year = '2025-2026';
const fileOf = (official, personal) =>
  icsFile(entriesWithin(official, personal, schoolYearSpan(year)), {
    year,
    language: 'tr',
    now: new Date(TEST_NOW),
  }).contents;
const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((one) => new ICAL.Event(one));
const own = (title, date = '2025-12-31') => ({
  id: date,
  title,
  kind: 'personal',
  date,
  endDate: null,
});

test('another calendar reads the year with the right dates', () => {
  const text = fileOf(paperSource().content.calendar, [
    own('Notlar'),
    own('Gelecek yıl', '2026-09-01'),
  ]);
  const events = eventsIn(text);
  const dates = Object.fromEntries(
    events.map((one) => [one.summary, `${one.startDate} ${one.endDate}`]),
  );

  expect(dates).toMatchObject({
    '1. Dönem başlıyor': '2025-09-08 2025-09-09',
    '2. Dönem bitiyor': '2026-06-26 2026-06-27',
    'Yarıyıl Tatili': '2026-01-19 2026-01-31',
    'Kurban Bayramı Arifesi (yarım gün)': '2026-05-26 2026-05-27',
    Notlar: '2025-12-31 2026-01-01',
  });
  expect(dates).not.toHaveProperty('Gelecek yıl');
  expect(Object.keys(dates)).toHaveLength(events.length);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(events.length);
  expect(text).toContain('\r\nDTSTAMP:20260304T070000Z\r\n');
});

test('any title comes back as typed, in lines of at most 75 bytes', () => {
  const unit = fc.constantFrom(
    'a',
    'n',
    'ğ',
    'İ',
    '’',
    '🎉',
    ',',
    ';',
    '\\',
    ':',
    '"',
    '\nEND:VEVENT',
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }), (title) => {
      const text = Buffer.from(fileOf([], [own(title)])).toString();
      expect(eventsIn(text).map(({ summary }) => summary)).toEqual([title]);
      expect(
        Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))),
      ).toBeLessThanOrEqual(75);
    }),
    { seed: 5, numRuns: 100 },
  );
});
