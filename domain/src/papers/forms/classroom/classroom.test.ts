import { seededRandom } from '@divit/dev/sample/random';
import { TEST_MONDAY } from '@divit/test/support/defaults';
import { put } from '@divit/test/support/edits';
import { homeworkClass, manyNames } from '@divit/test/support/homeworkClass';
import { paperSource } from '@divit/test/support/paperSource';
import { paperPages, paperTexts } from '@divit/test/support/paperText';
import { describe, expect, test } from 'vitest';
import { countFrom } from '../../../lists';
import { shuffleSeats } from '../../../seating/moves';
import { roomOf } from '../../../seating/room';
import { orderPaper } from '../../catalogue';
import { layOutPaper } from '../../layout/layOutPaper';

function classOf(names, titles = []) {
  const made = homeworkClass(names, titles);
  const source = paperSource(made);
  function print(name, more = {}, sourceChanges = {}) {
    const { form, params } = orderPaper(name, {
      classId: made.classId,
      weekStart: TEST_MONDAY,
      ...more,
    });
    return form.build({ ...source, ...sourceChanges }, params);
  }
  return { ...made, ...source, print };
}

function withEveryStatus() {
  const made = classOf(['Kâmil Işık Çağrı'], ['Bir', 'İki', 'Üç', 'Dört']);
  ['done', 'partial', 'missing'].forEach((status, column) =>
    made.apply(made.mark(column, 0, status)),
  );
  return made;
}

const firstRow = (paper) => paper.sheets[0].blocks[0].rows[0].map((cell) => cell.text ?? cell);
const timesIn = (text) => (part) => text.split(part).length - 1;

describe('the homework checklist', () => {
  test('draws every letter and mark, with her school, class, week and name', async () => {
    const paper = withEveryStatus().print('checklist');
    expect(firstRow(paper).slice(3)).toEqual(['+', '±', '−', '', '1', '1', '1']);
    for (const text of Object.values(await paperTexts(paper))) {
      expect(text).toContain('Kâmil Işık Çağrı + ± − 1 1 1');
      expect(text).toContain(
        '7/A SINIFI MATEMATİK DERSİ ÖDEV KONTROL ÇİZELGESİ (02.03.2026 – 08.03.2026)',
      );
      expect(text).toMatch(/BİLİM ORTAOKULU MÜDÜRLÜĞÜ.*\(±\) Kısmen.*Işıl KURGU/);
    }
  });

  test('keeps the names and titles when blank, and has columns to fill in for an empty week', () => {
    const { print } = withEveryStatus();
    const roster = ['1', '11', 'Kâmil Işık Çağrı'];
    expect(firstRow(print('checklist', { blank: true }))).toEqual([
      ...roster,
      ...Array(4 + 3).fill(''),
    ]);
    expect(firstRow(print('checklist', { weekStart: '2026-03-09' }))).toEqual([
      ...roster,
      ...Array(5 + 3).fill(''),
    ]);
  });

  test('lists each of 60 students once, under headings on every page', async () => {
    const names = manyNames(60);
    const pages = await paperPages(classOf(names, ['Sayfa on iki']).print('checklist'));
    expect(names.map(timesIn(pages.map(({ text }) => text).join(' ')))).toEqual(names.map(() => 1));
    for (const { text } of pages) expect(text).toContain('ADI SOYADI Sayfa on iki');
  });

  test.each([
    [40, 10],
    [48, 4],
  ])(
    'keeps full-size type for %i students and %i assignments, and students above the signature',
    (size, count) => {
      const titles = countFrom(1, count).map((n) => `Değerlendirme ${n}`);
      const { pages } = layOutPaper(classOf(manyNames(size), titles).print('checklist')).sheets[0];
      for (const page of pages) {
        const name = page.find(({ kind }) => kind === 'table').rows[0].cells[2];
        expect([name.lines.length, name.style.size]).toEqual([1, 9]);
        expect(JSON.stringify(name.lines)).toContain('Kurgu');
      }
    },
  );

  test('writes out all of 23 long titles', async () => {
    const titles = countFrom(101, 123).map((n) => `${n} ${'kesirlerle işlemler '.repeat(9)}son`);
    const { html } = await paperTexts(classOf(['Ali Kurgu'], titles).print('checklist'));
    expect(titles.map(timesIn(html))).toEqual(titles.map(() => 1));
  });

  test("carries the class's own year when printed in the next", () => {
    const paper = withEveryStatus().print('checklist', {}, { today: '2026-09-01' });
    expect(paper.sheets[0].title[0]).toBe('2025-2026 EĞİTİM-ÖĞRETİM YILI');
  });

  test('is refused for a week that does not start on Monday, or a class that is gone', () => {
    const { print, studentIds } = withEveryStatus();
    expect(() => print('checklist', { weekStart: '2026-03-03' })).toThrow('invalid');
    expect(() => print('checklist', { classId: studentIds[0] })).toThrow('not_found');
  });
});

test('the homework summary counts the term asked for, and gives no rate where nothing was checked', () => {
  const { print } = withEveryStatus();
  expect(firstRow(print('homeworkSummary', { term: 2 })).slice(3)).toEqual([
    '1',
    '1',
    '1',
    '1',
    '%50',
  ]);
  expect(firstRow(print('homeworkSummary', { term: 1 })).slice(3)).toEqual([
    '0',
    '0',
    '0',
    '0',
    '',
  ]);
});

describe('the seating plan', () => {
  test.each([
    [60, {}],
    [100, {}],
    [60, { blocks: 1, rows: 10 }],
  ])('has all %i students on one page, seated or not, with desks %o', async (size, desks) => {
    const names = manyNames(size).map((name) => name.replace(' ', ' Nur Karaosman'));
    const { print, apply, records, classId } = classOf(names);
    apply(put('seating-plans', { classId, ...desks }));
    const { seats } = shuffleSeats(roomOf(records, classId), seededRandom(1).next);
    apply(put('seating-plans', { classId, seats }));

    const pages = await paperPages(print('seatingPlan'));
    expect(pages).toMatchObject([{ width: 595, height: 842 }]);
    const firstNames = names.map((name) => name.split(' ')[0]);
    expect(firstNames.map(timesIn(pages[0].text))).toEqual(names.map(() => 1));
  });

  test.each([
    ['left', ['KAPI', 'PENCERE']],
    ['right', ['PENCERE', 'KAPI']],
  ])('is not mirrored with the door on the %s', async (doorSide, walls) => {
    const { print, apply, classId, studentIds } = classOf(['Soldaki', 'Sağdaki']);
    const seats = [studentIds[0], null, null, null, null, studentIds[1]];
    apply(put('seating-plans', { classId, doorSide, seats }));
    const [{ items, width }] = await paperPages(print('seatingPlan'));
    const isOnLeft = (text) => items.find(({ str }) => str === text).transform[4] < width / 2;
    expect([...walls, 'Soldaki', 'Sağdaki'].map(isOnLeft)).toEqual([true, false, true, false]);
  });
});

test('the timetable reaches her latest lesson, totals her hours and goes for approval', async () => {
  const { print, apply, classId } = classOf([]);
  for (const period of [1, 2, 11])
    apply(put('lessons', { academicYear: '2025-2026', day: 2, period, classId }));
  const pages = await paperPages(print('timetable'));
  expect(pages).toMatchObject([{ width: 842, height: 595 }]);
  expect(pages[0].text).toMatch(/11\. DERS SAAT PAZARTESİ SALI (7\/A Matematik ){3}3 ÇARŞAMBA/);
  expect(pages[0].text).toMatch(/Toplam Ders Saati 3 .*UYGUNDUR/);
});
