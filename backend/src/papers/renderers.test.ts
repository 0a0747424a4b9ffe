import { countFrom } from '@divit/domain/lists';
import { expect, test } from 'vitest';
import { docxXml, paperPages, paperTexts } from '../../../test/support/paperText';
import {
  classSheet,
  everyBlock,
  paperOf,
  pupilName,
  sheetOf,
} from '../../../test/support/samplePapers';
import { renderDocx } from './docx/renderDocx';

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

test('Arabic words keep their order in the PDF', async () => {
  const [page] = await paperPages(paperOf(sheetOf([{ type: 'text', text: 'درس جديد مفيد' }])));
  expect(page.text).toContain('درس جديد مفيد');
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
