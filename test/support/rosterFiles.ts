import { renderPdf } from '@divit/backend/papers/pdf/renderPdf';
import { seededRandom } from '@divit/dev/sample/random';
import { countFrom } from '@divit/domain/lists';
import { utils, write } from '@e965/xlsx';

const SECTIONS = [...'AIİBCÇDEFGĞHJKLMNOÖPQRSŞTUÜVWXYZ'];

/** Made-up classes, in the shape that a preview gives them. They start 7/A, 7/I, 7/İ. */
export function madeUpSchool(classes, size, seed = 1) {
  const random = seededRandom(seed);
  return countFrom(0, classes - 1).map((at) => ({
    name: `${((6 + Math.floor(at / SECTIONS.length)) % 12) + 1}/${SECTIONS[at % SECTIONS.length]}`,
    students: countFrom(1, size).map((seat) => ({
      number: seat * 40 + random.between(0, 39),
      fullName: random.fullName(),
    })),
    problems: [],
  }));
}

const HEADINGS = ['S.No', 'Öğrenci No', '', 'Adı', '', 'Soyadı', 'Cinsiyeti'];
const letterhead = (name) => [
  'T.C.',
  'Merkez / 75. Yıl Ortaokulu Müdürlüğü',
  `${name.replace('/', '. Sınıf / ')} Şubesi Sınıf Listesi`,
];
const totals = (students) => `Toplam Öğrenci Sayısı : ${students.length}`;
const studentRows = (students) =>
  students.map(({ number, fullName }, at) => {
    const [first, last] = fullName.split(' ');
    return [at + 1, number, '', first, '', last, at % 2 ? 'Kız' : 'Erkek'];
  });

/** `sheets` maps each sheet's name to its rows. */
export function workbookFile(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return write(book, { bookType, type: 'buffer', bookSST: true, compression: true });
}

const pdfFile = (sheets) =>
  renderPdf({
    name: 'Liste',
    language: 'tr',
    sheets: sheets.map((sheet) => ({
      orientation: 'portrait',
      letterhead: [],
      title: [],
      ...sheet,
    })),
  });

/** The school's report, laid out as e-Okul does it: as xls, xlsx, html, csv or pdf. */
export async function schoolReport(school, format) {
  if (format === 'pdf') {
    return pdfFile(
      school.map(({ name, students }) => ({
        letterhead: letterhead(name),
        blocks: [
          {
            type: 'table',
            columns: HEADINGS.map((heading) => ({ heading, weight: heading ? 4 : 1 })),
            rows: studentRows(students).map((row) => row.map(String)),
          },
          { type: 'text', text: totals(students) },
        ],
      })),
    );
  }
  const rows = school.flatMap(({ name, students }) => [
    [letterhead(name).join('\n')],
    ['Sınıf Öğretmeni: Deniz Örnek', '', '', 'Sınıf Başkanı:'],
    HEADINGS,
    ...studentRows(students),
    [totals(students)],
    [],
  ]);
  return workbookFile({ Sayfa1: rows }, format);
}
