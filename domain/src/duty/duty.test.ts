import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dutiesIn, dutyListOf } from '../../../test/support/duties';
import { paperSource } from '../../../test/support/paperSource';
import { dutyListFields } from '../records/kinds/dutyLists';
import { dutiesOn } from './dutiesOn';
import { clashesIn, dutiesKept } from './dutyWeek';
import { knownTeachers } from './names';
import { blankDutyList, checkSlotIsFree, nextWeekOf } from './nextWeek';
import { withLocationAt, withLocationRenamed, withName, withoutLocation } from './posts';

const {
  content: { calendar },
  profile,
} = paperSource();
const locations = ['Bahçe', 'Kantin', 'Giriş'];
const listOf = (duties, fields) => dutyListFields.parse(dutyListOf(duties, fields).data);

test('her duty is found however her name was typed', () => {
  const { records } = paperSource({
    edits: [
      dutyListOf([
        [3, 'Bahçe', 'IŞIL KURGU'],
        [4, 'Kantin', 'Işıl Kurgu'],
      ]),
    ],
  });
  expect(dutiesOn(records, 'Işıl Kurgu', '2026-03-04')).toEqual(['Bahçe']);
  expect(dutiesOn(records, 'Işıl Kurgu', '2026-03-11')).toEqual([]);
});

test('next week moves everyone on by one location, and an empty one stays empty', () => {
  const list = listOf(
    [
      [1, 'Bahçe', 'Ali'],
      [1, 'Bahçe', 'Ece'],
      [1, 'Giriş', 'Can'],
    ],
    { locations },
  );
  const next = nextWeekOf(calendar, list);
  expect(next).toMatchObject({ weekStart: '2026-03-09', locations });
  expect(dutiesIn(next)).toEqual([
    [1, 'Giriş', 'Ali'],
    [1, 'Giriş', 'Ece'],
    [1, 'Bahçe', 'Can'],
  ]);
});

test('a teacher who notes only her own duty goes round every location', () => {
  expect(dutiesIn(nextWeekOf(calendar, listOf([[2, 'Bahçe', 'Ali']], { locations })))).toEqual([
    [2, 'Kantin', 'Ali'],
  ]);
});

test('rotation loses no one, and in time brings everyone back', () => {
  const duty = fc.tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom(...locations),
    fc.constantFrom('Ali', 'Ece', 'Can'),
  );
  fc.assert(
    fc.property(fc.array(duty), (duties) => {
      let list = listOf(duties, { locations });
      for (let week = 0; week < 6; week++) list = nextWeekOf(calendar, list);
      expect(dutiesIn(list).sort()).toEqual([...duties].sort());
    }),
    { seed: 3, numRuns: 40 },
  );
});

test.each([
  ['a mid-term break', '2026-03-09', '2026-03-23'],
  ['the mid-year holiday', '2026-01-12', '2026-02-02'],
  ['the summer', '2026-06-22', '2026-09-14'],
  ['nothing when the school opens for a day and a half', '2026-05-18', '2026-05-25'],
  ['nothing in a year that the calendar lacks', '2030-01-07', '2030-01-14'],
])('next week skips %s', (_, weekStart, next) => {
  expect(nextWeekOf(calendar, listOf([], { weekStart })).weekStart).toBe(next);
});

test('a holiday has no duty, but its teachers are back the week after', () => {
  const list = listOf([[4, 'Bahçe', 'Ali']], { weekStart: '2026-04-20' });
  expect(dutiesKept(calendar, list)).toEqual([]);
  expect(dutiesKept(calendar, nextWeekOf(calendar, list))).toHaveLength(1);
});

test('a teacher in two places on one day is pointed out, but not on two days', () => {
  const { entries } = listOf([
    [1, 'Bahçe', 'İpek Işık'],
    [1, 'Kantin', 'İPEK IŞIK'],
    [2, 'Giriş', 'İpek Işık'],
  ]);
  expect(clashesIn(entries)).toEqual([
    { weekday: 1, teacher: 'İpek Işık', locations: ['Bahçe', 'Kantin'] },
  ]);
});

test('she is suggested first, then colleagues and earlier names in Turkish order, each once', () => {
  const lists = [
    listOf([
      [1, 'Bahçe', 'İpek'],
      [2, 'Bahçe', 'ÇAĞLA'],
      [3, 'Bahçe', 'ışıl kurgu'],
    ]),
  ];
  expect(
    knownTeachers(lists, { ...profile, colleagues: ['Zeynep', 'Çağla', 'Irmak', 'Can'] }),
  ).toEqual(['Işıl Kurgu', 'Can', 'Çağla', 'Irmak', 'İpek', 'Zeynep']);
});

test('a name is added, replaced and removed, and its location stays when it is empty', () => {
  const [list, post] = [listOf([[1, 'Bahçe', 'Ali']]), { weekday: 1, location: 'Bahçe' }];
  expect(dutiesIn(withName(list, post, '', 'Ece'))).toEqual([
    [1, 'Bahçe', 'Ali'],
    [1, 'Bahçe', 'Ece'],
  ]);
  expect(dutiesIn(withName(list, post, '', 'ALİ'))).toEqual([[1, 'Bahçe', 'Ali']]);
  expect(dutiesIn(withName(list, post, 'Ali', 'Ece'))).toEqual([[1, 'Bahçe', 'Ece']]);
  expect(withName(list, post, 'Ali', '')).toEqual({ locations: ['Bahçe'], entries: [] });
});

test('a location is renamed with its teachers, moved and removed, but never merged by accident', () => {
  const list = listOf([[1, 'Bahçe', 'Ali']], { locations });
  expect(dutiesIn(withLocationRenamed(list, 'Bahçe', 'Ön bahçe'))).toEqual([
    [1, 'Ön bahçe', 'Ali'],
  ]);
  expect(withLocationAt(list, 'Bahçe', 1).locations).toEqual(['Kantin', 'Bahçe', 'Giriş']);
  expect(withoutLocation(list, 'Bahçe')).toEqual({ locations: ['Kantin', 'Giriş'], entries: [] });
  expect(() => withLocationRenamed(list, 'Bahçe', 'KANTİN')).toThrow('location_taken');
});

test('a new list takes the first free week and her latest locations and signer', () => {
  const lists = [listOf([], { locations, vicePrincipal: 'Nermin Timsal' })];
  const draft = blankDutyList(calendar, lists, { today: '2026-03-04', language: 'tr' });
  expect(draft).toMatchObject({
    weekStart: '2026-03-09',
    locations,
    vicePrincipal: 'Nermin Timsal',
  });
  expect(() => checkSlotIsFree(lists, listOf([]))).toThrow('invalid');
  expect(() => checkSlotIsFree(lists, listOf([], { shift: 'morning' }))).not.toThrow();
});
