import { expect, test } from 'vitest';
import { dutyListOf } from '../../../../../test/support/duties';
import { paperSource } from '../../../../../test/support/paperSource';
import { paperPages, paperTexts } from '../../../../../test/support/paperText';
import { countFrom } from '../../../lists';
import { dutyList } from './dutyList';

const printed = (edits, params = {}) =>
  dutyList.build(
    paperSource({ edits }),
    dutyList.params.parse({ dutyListId: edits[0].data.id, ...params }),
  );
const tablesOf = ({ sheets }) => sheets[0].blocks.filter(({ type }) => type === 'table');

test('a week prints every location, the administrator and both signers, with names as typed', async () => {
  const list = dutyListOf([[1, 'Bahçe', '<b>Ö&Ç</b>']], {
    locations: ['Giriş', 'Bahçe'],
    administrators: [{ day: 1, name: 'Tarık Eskiz' }],
    vicePrincipal: 'Nermin Timsal',
  });
  const paper = printed([list]);
  const [{ columns, rows }] = tablesOf(paper);
  expect(columns.map(({ heading }) => heading)).toEqual([
    'TARİH',
    'GÜN',
    'GİRİŞ',
    'BAHÇE',
    'NÖBETÇİ İDARECİ',
  ]);
  expect(rows[0]).toEqual(['02.03.2026', 'Pazartesi', '', '<b>Ö&Ç</b>', 'Tarık Eskiz']);
  for (const text of Object.values(await paperTexts(paper))) {
    for (const part of [
      '<b>Ö&Ç</b>',
      'NÖBETÇİ ÖĞRETMENİN GÖREVLERİ',
      'Nermin TİMSAL',
      'İlker ŞABLON',
    ])
      expect(text).toContain(part);
  }
  expect(tablesOf(printed([list], { blank: true }))[0].rows[0]).toEqual([
    '02.03.2026',
    'Pazartesi',
    '',
    '',
    '',
  ]);
});

test('a month joins its weeks on one page, with no duty on a holiday', async () => {
  const weeks = ['2026-03-30', '2026-04-20', '2026-05-04'].map((weekStart, at) =>
    dutyListOf(
      countFrom(1, 5).map((day) => [day, 'Bahçe', `Hafta${at}Gün${day}`]),
      { weekStart },
    ),
  );
  const [{ text }, ...furtherPages] = await paperPages(printed(weeks, { month: '2026-04' }));
  expect(furtherPages).toEqual([]);
  expect(text).toContain('(NİSAN 2026)');
  expect(text).toContain('23.04.2026 Perşembe Ulusal Egemenlik ve Çocuk Bayramı');
  expect(text.match(/Hafta\dGün\d/g).join(' ')).toBe(
    'Hafta0Gün3 Hafta0Gün4 Hafta0Gün5 Hafta1Gün1 Hafta1Gün2 Hafta1Gün3 Hafta1Gün5',
  );
});

test('September starts with the first school day and carries its own year', () => {
  const paper = printed([dutyListOf([], { weekStart: '2026-09-14' })], { month: '2026-09' });
  expect(tablesOf(paper)[0].rows[0][0]).toBe('14.09.2026');
  expect(paper.sheets[0].title[0]).toContain('2026-2027');
});

test('a double-shift school gets a row for each shift', () => {
  const lists = [
    dutyListOf([[1, 'Bahçe', 'Ece']], { shift: 'afternoon' }),
    dutyListOf([[1, 'Bahçe', 'Ali']], { shift: 'morning' }),
  ];
  const monday = tablesOf(printed(lists))[0].rows.slice(0, 2);
  expect(monday.map((row) => row.slice(2, 4))).toEqual([
    ['SABAH', 'Ali'],
    ['ÖĞLEN', 'Ece'],
  ]);
});

test('twenty locations go into several tables, and each teacher is printed once', async () => {
  const paper = printed([dutyListOf(countFrom(10, 29).map((n) => [1, `Yer ${n}`, `Kişi${n}`]))]);
  expect(tablesOf(paper)).toHaveLength(3);
  expect((await paperTexts(paper)).pdf.match(/Kişi\d+/g)).toEqual(
    countFrom(10, 29).map((n) => `Kişi${n}`),
  );
});
