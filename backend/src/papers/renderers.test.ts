import { countFrom } from '@divit/domain/lists';
import { renderHtml } from '@divit/domain/papers/html/renderHtml';
import { gridCell } from '@divit/domain/papers/layout/grid';
import PDFDocument from 'pdfkit';
import { expect, test, vi } from 'vitest';
import { docxXml, paperPages, paperTexts } from '../../../test/support/paperText';
import {
  classSheet,
  everyBlock,
  paperOf,
  pupilName,
  sheetOf,
} from '../../../test/support/samplePapers';
import { renderDocx } from './docx/renderDocx';
import { PDF_FONTS } from './pdf/fonts';
import { penFor } from './pdf/pen';

const timesIn = (text, part) => text.split(part).length - 1;

test.each(['<b>Ö&Ç</b>', 'ℝ ∀ ∈ π ± − ≤ â ✓', 'Kâmil Işık Çağrı', '"a" &amp; {{b}} $&'])(
  '%s prints as typed in every block of all three formats',
  async (typed) => {
    const texts = await paperTexts(paperOf(sheetOf(everyBlock(typed))));
    expect(Object.values(texts).map((text) => timesIn(text, typed))).toEqual([7, 7, 7]);
  },
);

test('characters that XML forbids are left out, so that Word still opens the file', async () => {
  const texts = await paperTexts(
    paperOf(sheetOf([{ type: 'text', text: 'Ali\0\x07\ud83d\tKurgu' }])),
  );
  for (const text of Object.values(texts)) expect(text).toContain('Ali Kurgu');
});

const lineOf = (text) =>
  paperOf(sheetOf([{ type: 'text', text }], { letterhead: [], title: [], signatures: undefined }));

/** The glyphs that the PDF's pen draws for a line, from the left. */
function glyphsOf(text) {
  const pdf = new PDFDocument({ font: '' });
  const drawn = vi.spyOn(pdf, 'text');
  const { lines, style } = gridCell(text, 500, { size: 10 });
  penFor(pdf).write(lines[0], style, 0, 0, 500);
  return drawn.mock.calls
    .toSorted(([, a], [, b]) => a - b)
    .flatMap(([run, , , { features }]) => PDF_FONTS.regular.layout(run, features).glyphs)
    .map(({ id }) => id);
}

// Nur and Ali as they stand on paper, in Unicode's own characters for each letter's joined form.
const [NUR, ALI] = ['\u0631\ufeee\ufee7', '\ufef2\ufee0\ufecb'];

test.each([
  ['two words', 'نور علي', `${ALI} ${NUR}`],
  ['a name in a Turkish line', 'Veli: نور (علي) geldi', `Veli: (${ALI}) ${NUR} geldi`],
  ['a number and a full stop', 'نور 12 علي.', `.${ALI} 12 ${NUR}`],
  ['Arabic digits', 'نور \u0661\u0662', `\u0661\u0662 ${NUR}`],
])('the PDF joins Arabic letters and sets them from the right: %s', (_, typed, seen) => {
  const wanted = [...seen].map(
    (letter) => PDF_FONTS.regular.glyphForCodePoint(letter.charCodeAt(0)).id,
  );
  expect(glyphsOf(typed)).toEqual(wanted);
});

test('Word and the browser are told what runs from the right', async () => {
  const xml = docxXml(await renderDocx(lineOf('Veli: نور علي geldi')));
  expect([...xml.matchAll(/<w:rtl\/>.*?<w:t\b[^>]*>([^<]*)/g)].map(([, text]) => text)).toEqual([
    'نور علي',
  ]);
  expect(
    ['نور علي.', 'نور geldi.'].map((text) => renderHtml(lineOf(text)).includes(' rtl"')),
  ).toEqual([true, false]);
});

test('a letter that the PDF cannot draw is pointed out on its own page, and no other is', async () => {
  const pages = await paperPages(
    paperOf(
      ...['Wang 王 📚', 'Kâmil Işık Çağrı + ± − نور Иван'].flatMap((text) => lineOf(text).sheets),
    ),
  );
  expect(pages[0].text).toMatch(/^Wang □ □ Sayfa 1\/2 · □ .*uygulamadan yazdırın/);
  expect(pages[1].text).toMatch(/^Kâmil Işık Çağrı [^□]* Sayfa 2\/2$/);
});

test('60 students each appear once, under headings that repeat on numbered pages', async () => {
  const pages = await paperPages(paperOf(classSheet(60, 10)));
  const whole = pages.map(({ text }) => text).join(' ');
  expect(pages.length).toBeGreaterThan(1);
  for (const number of countFrom(1, 60)) expect(timesIn(whole, pupilName(number))).toBe(1);
  pages.forEach(({ text }, at) =>
    expect(text).toMatch(new RegExp(`ADI SOYADI.*Sayfa ${at + 1}/${pages.length}$`)),
  );
});

test('Word is told to repeat the headings of 60 students and to cut no row in half', async () => {
  const rows = docxXml(await renderDocx(paperOf(classSheet(60, 10)))).split('<w:tr>');
  const whole = rows.filter((row) => row.includes('<w:cantSplit/>'));
  expect(whole.flatMap((row) => row.match(/Kâmil[^<]+/g) ?? [])).toEqual(
    countFrom(1, 60).map(pupilName),
  );
  expect(rows.find((row) => row.includes('ADI SOYADI'))).toContain('<w:tblHeader/>');
});

test('the contents give the page on which each sheet starts, in its own orientation', async () => {
  const pages = await paperPages({
    ...paperOf(
      sheetOf([{ type: 'contents' }]),
      { ...classSheet(50, 4), contentsEntry: 'Scores' },
      sheetOf([{ type: 'text', text: 'Agenda' }], { contentsEntry: 'Minutes' }),
    ),
    language: 'en',
  });
  expect(pages.map(({ width }) => width)).toEqual([595, 842, 842, 595]);
  expect(pages[0].text).toContain('Scores 2 Minutes 4');
  expect(pages[3].text).toMatch(/Agenda.*Page 4\/4/);
});

test('a Word table carries absolute widths on the table, its columns and every cell', async () => {
  const xml = docxXml(await renderDocx(paperOf(sheetOf(everyBlock('Ali')), classSheet(3, 4))));
  expect(xml.match(/<w:tblW [^>]*w:type="dxa"/g)).toHaveLength(timesIn(xml, '<w:tbl>'));
  expect(xml.match(/<w:tblLayout w:type="fixed"/g)).toHaveLength(timesIn(xml, '<w:tbl>'));
  expect(xml.match(/<w:tcW [^>]*w:type="dxa"/g)).toHaveLength(timesIn(xml, '<w:tc>'));
  expect(xml.match(/<w:gridCol w:w="\d{3,}"/g)).toHaveLength(timesIn(xml, '<w:gridCol'));
  expect(timesIn(xml, '<w:tblHeader/>')).toBe(3);
  expect(xml).toMatch(/w:w="11900" w:h="16840".*w:w="16840" w:h="11900" w:orient="landscape"/);
});

test('a letter stays searchable in a PDF after an earlier one used it only under an accent', async () => {
  const textOf = async (text) =>
    (await paperPages(paperOf(sheetOf([{ type: 'text', text }]))))[0].text;
  await textOf('Ŵ ŵ Ĵ ё');
  expect(await textOf('W w J е')).toContain('W w J е');
});
