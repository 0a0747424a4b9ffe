import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classSheet, paperOf, proseOf, sheetOf } from '../../../../test/support/samplePapers';
import { countFrom, sumOf } from '../../lists';
import { insetOf } from './grid';
import { layOutPaper } from './layOutPaper';
import { textWidth } from './letterWidths';
import { PAGE_FRAMES } from './metrics';

const pagesOf = (sheet) => layOutPaper(paperOf(sheet)).sheets[0].pages;
const rowsOn = (page) => page.flatMap(({ head, rows }) => [...head, ...rows]);
const textOn = (page) =>
  rowsOn(page)
    .flatMap(({ cells }) => cells.flatMap(({ lines }) => lines))
    .join('');
const bodyLetters = (grids) =>
  [
    ...grids
      .flatMap(({ rows }) => rows.flatMap(({ cells }) => cells.flatMap(({ lines }) => lines)))
      .join(''),
  ]
    .sort()
    .join('');
const tableOf = (...texts) => ({
  type: 'table',
  columns: [{ heading: 'KONU' }],
  rows: texts.map((text) => [text]),
});

const anyText = fc.oneof(
  { weight: 6, arbitrary: fc.nat(120).map(proseOf) },
  fc.nat(6000).map(proseOf),
  fc.nat(200).map((length) => 'W'.repeat(length)),
  fc.nat(70).map((count) => 'a\n'.repeat(count)),
);
const anyColumn = fc.record(
  {
    heading: fc.nat(200).map(proseOf),
    group: fc.constantFrom('A', 'B'),
    width: fc.integer({ min: 20, max: 200 }),
    rotated: fc.boolean(),
  },
  { requiredKeys: [] },
);
const anyBlock = fc.oneof(
  fc.record({
    type: fc.constant('table'),
    dense: fc.boolean(),
    columns: fc.array(anyColumn, { minLength: 1, maxLength: 6 }),
    rows: fc.array(fc.oneof(fc.array(anyText, { maxLength: 6 }), fc.record({ band: anyText }))),
  }),
  fc.record({ type: fc.constantFrom('text', 'heading'), text: anyText }),
  fc.record({ type: fc.constant('list'), items: fc.array(anyText) }),
  fc.record({
    type: fc.constant('box'),
    label: fc.constant('Not'),
    text: anyText,
    minLines: fc.nat(90),
  }),
  fc.record({ type: fc.constant('space'), height: fc.nat(900) }),
);

test('whatever a sheet holds, every letter lands on a page and inside its margins', () => {
  const holds = (blocks, orientation) => {
    const { innerWidth, innerHeight } = PAGE_FRAMES[orientation];
    const [{ grids, pages }] = layOutPaper(paperOf(sheetOf(blocks, { orientation }))).sheets;
    expect(bodyLetters(pages.flat()) === bodyLetters(grids)).toBe(true);
    for (const page of pages) {
      const height =
        sumOf(page.map(({ gapAbove }) => gapAbove)) + sumOf(rowsOn(page).map((row) => row.height));
      expect(height).toBeGreaterThan(0);
      expect(height).toBeLessThanOrEqual(innerHeight);
    }
    for (const { cells } of rowsOn(grids)) {
      expect(sumOf(cells.map(({ width }) => width))).toBeCloseTo(innerWidth);
      const spills = ({ lines, style, width }) =>
        !style.rotated &&
        lines.some((line) => textWidth(line.trimEnd(), style) > width - insetOf(style));
      expect(cells.filter(spills)).toEqual([]);
    }
  };
  fc.assert(
    fc.property(
      fc.array(anyBlock, { maxLength: 5 }),
      fc.constantFrom('portrait', 'landscape'),
      holds,
    ),
    { seed: 7, numRuns: 100 },
  );
});

test('signatures never stand alone on a page, whatever the size of the class', () => {
  for (const students of countFrom(1, 100)) {
    const lastPage = textOn(pagesOf(classSheet(students, 4)).at(-1));
    expect(lastPage).toMatch(/ADI SOYADI.*Çağrı.*UYGUNDUR.*Okul Müdürü/);
  }
});

test('signatures take the last lines of a long note along', () => {
  for (const length of countFrom(30, 130)) {
    const note = {
      type: 'box',
      label: 'Notlar',
      text: `${proseOf(length * 100)} SON`,
      minLines: 4,
    };
    expect(textOn(pagesOf(sheetOf([note])).at(-1))).toMatch(/SON.*UYGUNDUR/);
  }
});

test('a row moves whole to the next page unless no page could hold it', () => {
  const piecesOf = (length) =>
    pagesOf(sheetOf([tableOf(proseOf(4000), '§ '.repeat(length), 'a', 'b')])).filter((page) =>
      textOn(page).includes('§'),
    );
  expect(piecesOf(3000)).toHaveLength(1);
  expect(piecesOf(9000).length).toBeGreaterThan(1);
});

test('a title or a heading is never the last thing on a page', () => {
  expect(textOn(pagesOf(sheetOf([tableOf(proseOf(6400), proseOf(6400))]))[0])).toContain('Öğrenci');
  for (const lines of countFrom(40, 60)) {
    const blocks = [
      { type: 'text', text: 'a\n'.repeat(lines) },
      { type: 'heading', text: 'KARARLAR' },
      { type: 'list', items: [proseOf(5000)] },
    ];
    expect(pagesOf(sheetOf(blocks))[0].at(-1).kind).not.toBe('heading');
  }
});

test('a table gives up its spacing and then some of its type to stay on one page, but never goes under 7.5 pt', () => {
  const fitOf = (students) => {
    const pages = pagesOf(classSheet(students, 10));
    return [pages.length, pages[0].find(({ head }) => head.length > 0).rows[0].cells[0].style.size];
  };
  expect([15, 30, 34, 40].map(fitOf)).toEqual([
    [1, 8],
    [1, 8],
    [1, 7.5],
    [2, 8],
  ]);
});

test('a column too narrow for its heading’s word borrows room', () => {
  const table = { type: 'table', columns: [{ heading: 'DEĞERLENDİRME', width: 30 }, {}], rows: [] };
  const [{ head }] = pagesOf(sheetOf([table], { letterhead: [], title: [] }))[0];
  expect(head[0].cells[0].lines).toEqual(['DEĞERLENDİRME']);
});
