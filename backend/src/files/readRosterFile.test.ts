import { buffer } from 'node:stream/consumers';
import { rosterForms } from '@divit/domain/papers/forms/rosters/index';
import { CFB } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { classWith, create } from '../../../test/support/edits';
import { paperSource } from '../../../test/support/paperSource';
import { madeUpSchool, schoolReport, workbookFile } from '../../../test/support/rosterFiles';
import { renderPdf } from '../papers/pdf/renderPdf';
import { readRosterFile } from './readRosterFile';
import { readTables } from './readTables';

const read = async (name, contents) =>
  (await readRosterFile({ file: { name, bytes: Buffer.from(await contents) }, language: 'en' }))
    .classes;
const refusalOf = (name, contents) => read(name, contents).catch((error) => error.describe('en'));

test.each(['xls', 'xlsx', 'ods', 'html', 'csv', 'pdf'])(
  'a whole school in %s gives every class, even under the name liste.XLS',
  async (format) => {
    // Seventy students run on to a second page.
    const school = madeUpSchool(3, 70);
    expect(await read('liste.XLS', schoolReport(school, format))).toEqual(school);
  },
);

test('a sheet per class takes its name from the tab, and numerals give whole phones', async () => {
  const file = workbookFile({
    '7-A': [
      ['No', 'Adı Soyadı', 'Telefon'],
      [12, 'Ali Kurgu', 5_000_000_001],
    ],
    Notlar: [['Dağıtılan kitap', 64]],
    '7b': [[], [null, 31, 'Can Taslak', 905_000_000_002]],
  });
  expect(await read('sınıflarım.xlsx', file)).toMatchObject([
    { name: '7/A', students: [{ number: 12, parentPhone: '05000000001' }] },
    { name: '7/B', students: [{ number: 31, parentPhone: '05000000002' }] },
  ]);
});

test.each(['tr', 'en'])(
  'a colleague’s phone list in %s reads back, with long names and gaps',
  async (language) => {
    const { classId, edits } = classWith([]);
    const students = madeUpSchool(1, 70)[0].students.map((student, at) => ({
      ...student,
      ...(at % 5 === 0 && { fullName: `Muhammed Abdurrahman Selahattin ${student.fullName}` }),
      ...(at % 3 > 0 && { parentName: 'Deniz Örnek' }),
      ...(at % 4 > 0 && { parentPhone: '05000000001' }),
    }));
    edits.push(...students.map((student) => create('students', { ...student, classId })));
    const paper = rosterForms.parentPhones.build(paperSource({ edits, language }), { classId });
    expect(await read('veliler.pdf', renderPdf(paper))).toEqual([
      { name: '7/A', students, problems: [] },
    ]);
  },
);

test.each([
  '\ufeff12;Ali Kurgu',
  ...[';', ',', '\t'].map((sign) => `No${sign}Adı Soyadı\n12${sign}Ali Kurgu`),
])('a file that holds %j gives student 12 alone', async (text) => {
  expect(await read('liste.csv', text)).toEqual([
    { name: null, students: [{ number: 12, fullName: 'Ali Kurgu' }], problems: [] },
  ]);
});

test.each([
  ['Windows-1254', Buffer.from('7;I\xfe\xfdl \xdeablon', 'latin1')],
  ['UTF-16', Buffer.from('\ufeff7;Işıl Şablon', 'utf16le')],
  ['UTF-16 with no mark', Buffer.from('7;Işıl Şablon', 'utf16le')],
])('a list saved as %s is refused, with its encoding as the cause', async (_, bytes) => {
  expect((await refusalOf('liste.csv', bytes)).message).toMatch(/encoding.*Save it as UTF-8/);
});

function drawn(draw, options = {}) {
  const pdf = new PDFDocument(options);
  draw(pdf.fontSize(10));
  pdf.end();
  return buffer(pdf);
}

test('cells that all but touch in a printed spreadsheet stay apart', async () => {
  const rows = [
    ['Okul No', 'Student', 'Parent'],
    ['12', 'Ali Can Kurgu', 'Deniz Kurgu'],
  ];
  const file = drawn((pdf) =>
    rows.forEach(([number, name, parent], at) => {
      const y = 100 + at * 13;
      pdf.text(number, 98 - pdf.widthOfString(number), y).text(name, 100, y);
      pdf.text(parent, 102 + pdf.widthOfString(rows[1][1]), y);
    }),
  );
  expect((await read('liste.pdf', file))[0].students).toEqual([
    { number: 12, fullName: 'Ali Can Kurgu', parentName: 'Deniz Kurgu' },
  ]);
});

test('a PDF of plain lines reads like pasted text', async () => {
  const file = drawn((pdf) => pdf.text('Student list\n12 Ali Kurgu\n31 Can Taslak'));
  expect(await read('liste.pdf', file)).toMatchObject([
    { students: [{ number: 12 }, { number: 31 }], problems: [] },
  ]);
});

test.each([
  ['in its drawing', '/Pattern cs /Missing scn'],
  ['in its text', ')'],
])('a PDF page with a fault %s is refused, not read up to the fault', async (_, fault) => {
  const file = drawn((pdf) => pdf.text('12 Ali Kurgu').addContent(fault).text('31 Can Taslak'));
  expect(await refusalOf('liste.pdf', file)).toMatchObject({ code: 'unreadable_file' });
});

test('a PDF page with one damaged byte is refused, not read as other names', async () => {
  const file = Buffer.from(await schoolReport(madeUpSchool(1, 3), 'pdf'));
  file[file.indexOf('endstream') - 40] ^= 1;
  expect(await refusalOf('liste.pdf', file)).toMatchObject({ code: 'unreadable_file' });
});

test('a workbook with one damaged byte is refused, not read as other names', async () => {
  const parts = unzipSync(workbookFile({ '7-A': [[12, 'Ali Kurgu']] }));
  const file = Buffer.from(zipSync(parts, { level: 0 }));
  file[file.indexOf('Kurgu')] ^= 1;
  expect(await refusalOf('liste.xlsx', file)).toMatchObject({ code: 'unreadable_file' });
});

const pictureOnly = (options) => drawn((pdf) => pdf.rect(0, 0, 90, 90).fill(), options);

function lockedWorkbook() {
  const container = CFB.utils.cfb_new();
  for (const part of ['EncryptionInfo', 'EncryptedPackage'])
    CFB.utils.cfb_add(container, part, Buffer.alloc(64));
  return CFB.write(container, { type: 'buffer' });
}

const withSheet = (xml) =>
  zipSync(
    { ...unzipSync(workbookFile({ Sayfa1: [] })), 'xl/worksheets/sheet1.xml': xml },
    { level: 1 },
  );
const cellAt = (address) =>
  strToU8(`<worksheet><dimension ref="A1:XFD1048576"/><sheetData><row r="${address.replace(/\D+/, '')}">
    <c r="${address}" t="str"><v>12 Ali Kurgu</v></c></row></sheetData></worksheet>`);

test.each([
  ['a scanned PDF', 'scanned_pdf', 'liste.pdf', () => pictureOnly()],
  ['a locked PDF', 'locked_file', 'liste.pdf', () => pictureOnly({ userPassword: 'gizli' })],
  ['a locked workbook', 'locked_file', 'liste.xlsx', lockedWorkbook],
  ['a photo', 'unreadable_file', 'liste.jpg', () => [0xff, 0xd8, 0xff, 0xe0, 0]],
  [
    'a Word file',
    'unreadable_file',
    'liste.docx',
    () => zipSync({ 'word/document.xml': strToU8('<a/>') }),
  ],
  [
    'half a download',
    'unreadable_file',
    'liste.xlsx',
    () => workbookFile({ A: [[1]] }).subarray(0, 900),
  ],
  ['an empty file', 'empty_file', 'liste.txt', () => ''],
  [
    'a workbook that unpacks to 49 MB',
    'unpacks_too_large',
    'liste.xlsx',
    () => withSheet(new Uint8Array(49 * 2 ** 20)),
  ],
  [
    'a cell in the farthest corner',
    'sheet_too_large',
    'liste.xlsx',
    () => withSheet(cellAt('XFD1048576')),
  ],
])('%s is refused as %s', async (_, code, name, make) => {
  expect(await refusalOf(name, make())).toMatchObject({ code });
});

test('a cell that is merged downwards fills its rows only when asked', async () => {
  const html = '<table><tr><td rowspan="2">Ünite</td><td>a</td></tr><tr><td>b</td></tr></table>';
  const lastRow = async (options) =>
    (await readTables({ name: 'plan.xls', bytes: Buffer.from(html) }, options))[0].rows[1];
  expect(await lastRow()).toEqual(['', 'b']);
  expect(await lastRow({ fillMerged: true })).toEqual(['Ünite', 'b']);
});

test('a sheet that only claims to be huge is read', async () => {
  expect((await read('liste.xlsx', withSheet(cellAt('A1'))))[0].students).toHaveLength(1);
});

test.each(['xls', 'xlsx', 'pdf'])(
  'a damaged %s is read or refused, and never crashes',
  async (format) => {
    const whole = await schoolReport(madeUpSchool(1, 3), format);
    const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const bytes = Buffer.from(whole);
        for (const [at, byte] of changes) bytes[at] = byte;
        const status = await read(`liste.${format}`, bytes).then(
          () => 200,
          (error) => error.status,
        );
        expect([200, 400, 413]).toContain(status);
      }),
      { seed: 11, numRuns: 25 },
    );
  },
);
