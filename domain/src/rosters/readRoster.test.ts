import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { studentFields } from '../records/kinds/students';
import { Refusal } from '../validation/refusal';
import { readPastedRoster } from './readRoster';

const read = (text) => readPastedRoster(text, 'tr').classes;
const ALI = { number: 12, fullName: 'Ali Kurgu' };
const BOTH = [ALI, { number: 345, fullName: 'Işıl Su Şablon' }];

describe('the same two students are read, with nothing to report,', () => {
  test.each([
    [
      'from number;name lines after a byte-order mark',
      '\ufeff12;Ali Kurgu\r\n\r\n345;Işıl Su Şablon\r\n',
    ],
    ['under headings with semicolons', 'No;Adı Soyadı\n12;Ali Kurgu\n345;Işıl Su Şablon'],
    ['under headings with commas', 'No,Adı Soyadı\n12,Ali Kurgu\n345,Işıl Su Şablon'],
    ['under headings with tabs', 'No\tAdı Soyadı\n12\tAli Kurgu\n345\tIşıl Su Şablon'],
    ['under English headings', 'Last name,First name,Student ID\nKurgu,Ali,12\nŞablon,Işıl Su,345'],
    ['under the API’s field names', 'fullName,number\nAli Kurgu,12\nIşıl Su Şablon,345'],
    ['where No counts the rows', 'No;Ad Soyad;Numara\n1;Ali Kurgu;12\n2;Işıl Su Şablon;345'],
    ['under an unknown heading', 'Sıra;Kayıt;İsim\n1;12;Ali Kurgu\n2;345;Işıl Su Şablon'],
    [
      'under headings that lost their first tab',
      'No\tAdı\tSoyadı\n\t12\tAli\tKurgu\n\t345\tIşıl Su\tŞablon',
    ],
    ['beside merged headings', 'No;Adı;;;Soyadı\n12;Ali;;Kurgu;\n345;Işıl Su;;Şablon;'],
    ['side by side', 'Sıra;No;Adı;Sıra;No;Adı\n1;12;Ali Kurgu;2;345;Işıl Su Şablon'],
    [
      'under title rows',
      'Rapor;2026\nMatematik grubu\n\nNo;Adı\n12;Ali Kurgu\n345;Işıl Su Şablon\nToplam;2',
    ],
    [
      'under a school named after a number',
      '75. Yıl Ortaokulu\n2025-2026\n12 Ali Kurgu\n345 Işıl Su Şablon',
    ],
    [
      'above a template’s unused rows',
      'Sıra;No;Adı\n1;12;Ali Kurgu\n2;345;Işıl Su Şablon\n3;;\n4;;',
    ],
    ['between a chat’s fences', '```csv\n12;Ali Kurgu\n345;Işıl Su Şablon\n```'],
    ['with spaces', '12 Ali  Kurgu\n 345\u00a0Işıl Su Şablon '],
    ['with full stops', '12. Ali Kurgu\n345.Işıl Su Şablon'],
    ['with dashes', '12 - Ali Kurgu\n345-Işıl Su Şablon'],
    ['with bullets and brackets', '• 12) Ali Kurgu\n- 345: Işıl Su Şablon (sınıf başkanı)'],
    ['with bars', '| No | Ad |\n|---|---|\n| 12 | Ali Kurgu |\n| 345 | Işıl Su Şablon |'],
    ['with a different separator on each line', '12;Ali Kurgu\n345,Işıl Su Şablon'],
    ['on one line', '12 Ali Kurgu, 345 Işıl Su Şablon'],
    ['name first', 'Ali Kurgu 12\nIşıl Su Şablon (345)'],
    ['after a counter', '1 12 Ali Kurgu\n2 345 Işıl Su Şablon'],
    ['after a counter that starts mid-list', '8\t12\tAli\tKurgu\n9\t345\tIşıl Su\tŞablon'],
    ['between a counter and the number', '1;Ali Kurgu;12\n2;Işıl Su Şablon;345'],
    ['before their marks', '12;Ali Kurgu;80;iyi\n345;Işıl Su Şablon;95;orta'],
    ['with gender and boarding', '12;Ali;Kurgu;Erkek;Yatılı\n345;Işıl Su;Şablon;Kız;'],
    [
      'from a PDF’s text',
      'S.No Öğrenci No Adı Soyadı Cinsiyeti\n1 12 Ali Kurgu Erkek Yatılı\n2 345 Işıl Su Şablon Kız',
    ],
    [
      'from a marks page',
      '12\tAli Kurgu\t\n80\t\t77,50\tÖğrenci Not Bilgisi\n345\tIşıl Su Şablon\t\nG\t\t\tÖğrenci Not Bilgisi',
    ],
    ['from a cell to a line', '1\n12\nAli\nKurgu\n2\n345\nIşıl Su\nŞablon'],
    ['with numbers as a spreadsheet writes them', '="012";Ali Kurgu\n345,00;Işıl Su Şablon'],
    ['with decomposed letters', '12;Ali Kurgu\n345;Işıl Su Şablon'.normalize('NFD')],
    ['among national IDs', '99999999901 Ali Kurgu 12\n999 999 999 02 Işıl Su Şablon 345'],
  ])('%s', (_, text) => {
    expect(read(text)).toEqual([{ name: null, students: BOTH, problems: [] }]);
  });
});

test.each([
  'Ali Erkek',
  'Veli Baba',
  'M. Ali Kurgu',
  'Eylül Toplam',
  'Ayşe-Nur O’Kurgu',
  '<b>Ö&Ç</b>',
])('the name %s is kept as it is written', (fullName) => {
  for (const text of [`7 ${fullName}`, `7;${fullName}`, `Adı;No\n${fullName};7`]) {
    expect(read(text)[0].students).toEqual([{ number: 7, fullName }]);
  }
});

test('two students of one name are told apart by number', () => {
  expect(read('12;Ali Kurgu\n31;Ali Kurgu')[0].students).toEqual([ALI, { ...ALI, number: 31 }]);
});

test('each row that cannot be read is listed under its own row number', () => {
  const lines = [
    '12;Ali Kurgu',
    '',
    ';Can Taslak',
    '14;',
    '0;Ece Taslak',
    '12;Efe Taslak',
    '12;ALİ KURGU',
    `15;${'u'.repeat(121)}`,
    '16;Iþýl Þablon',
  ];
  for (const heading of ['', 'No;Adı']) {
    const [{ students, problems }] = read([heading, ...lines].join('\n'));
    expect(students).toEqual([ALI]);
    expect(problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
      '4 no_number',
      '5 no_name',
      '6 bad_number',
      '7 number_taken',
      '8 repeated',
      '9 long_name',
      '10 garbled',
    ]);
  }
});

test('a row counter or a mark is never taken for a missing school number', () => {
  expect(read('S.No;Adı Soyadı;Puan\n1;Ali Kurgu;80')[0].students).toEqual([]);
  expect(read('S.No;Okul No;Adı Soyadı\n1;;Ali Kurgu')[0].students).toEqual([]);
  expect(read('1 12 Ali Kurgu\n2 Can Taslak\n3 345 Işıl Su Şablon')[0]).toMatchObject({
    students: BOTH,
    problems: [{ row: 2, code: 'unclear_number', text: 'Can Taslak' }],
  });
  expect(read('1;Ali Kurgu;80\n2;Can Taslak;45')[0].problems).toMatchObject([
    { code: 'maybe_counter' },
  ]);
});

test('a parent’s name is never taken for a missing student’s', () => {
  expect(read('12;Ali Kurgu;Deniz Örnek\n13;;Deniz Örnek')[0].problems).toMatchObject([
    { row: 2, code: 'no_name' },
  ]);
  for (const text of [
    'Okul No;Adı;Veli Adı\n12;;Deniz Örnek',
    'Okul No;Veli Adı\n12;Deniz Örnek',
  ]) {
    expect(read(text)).toMatchObject([{ students: [], problems: [{ row: 2, code: 'no_name' }] }]);
  }
});

test('a national ID is never echoed, wherever it stands', () => {
  const classes = read(
    'Okul No;Adı Soyadı;Veli;Telefon;Not\n99999999901;Can Taslak\n12;Ali Kurgu (99999999902);99999999903;99999999904\n;Ece Taslak;;;9999-9999-905',
  );
  expect(classes[0].students).toEqual([ALI]);
  expect(classes[0].problems.map(({ code }) => code)).toEqual([
    'bad_number',
    'bad_phone',
    'no_number',
  ]);
  expect(JSON.stringify(classes)).not.toContain('999');
});

describe('a parent', () => {
  const parentPhone = '05000000001';

  test.each([
    '05000000001',
    '+90 (500) 000 00 01',
    '5000000001',
    '905000000001',
    '5000000001,00',
    '0500 000 00 01 / 0500 000 00 02',
    '05000000001 (iş)',
  ])('whose phone is written %s gets all 11 digits', (phone) => {
    for (const heading of ['', 'No;Öğrenci;Veli Adı Soyadı;Veli Cep Tel.\n']) {
      expect(read(`${heading}12;Ali Kurgu;Deniz Kurgu;${phone}`)[0].students).toEqual([
        { ...ALI, parentName: 'Deniz Kurgu', parentPhone },
      ]);
    }
  });

  test('is the guardian, or else the one who has a phone', () => {
    const rows = [
      'No;Adı;Velisi;Anne;;Baba;',
      ';;;Adı;Telefonu;Adı;Telefonu',
      '1;Ali;;Ayşe;05000000001;Hakan;05000000002',
      '2;Can;;Ayşe;yok;Hakan;05000000002',
      '3;Ece;BABA;Ayşe;05000000001;Hakan;05000000002',
    ];
    const father = { parentName: 'Hakan', parentRelation: 'Babası', parentPhone: '05000000002' };
    expect(read(rows.join('\n'))[0].students).toMatchObject([
      { parentName: 'Ayşe', parentRelation: 'Annesi', parentPhone },
      father,
      father,
    ]);
  });

  test('has the phone under a bare “Telefon”, but not the student’s own', () => {
    const under = (heading) => read(`No;Adı;${heading}\n12;Ali Kurgu;${parentPhone}`)[0].students;
    expect(under('Telefon')).toEqual([{ ...ALI, parentPhone }]);
    expect(under('Öğrenci Telefonu')).toEqual([ALI]);
    expect(read('12 Ali Kurgu 0500 000 00 01')[0].students).toEqual([{ ...ALI, parentPhone }]);
  });
});

test.each([
  [
    'a class column',
    'Sınıfı;No;Adı\n7-A;1;Ali\n7b;2;Can\n7/A;3;Ece',
    { '7/A': [1, 3], '7/B': [2] },
  ],
  [
    'merged grade and section columns',
    'Sınıf;Şube;No;Adı\n7;A;1;Ali\n;;2;Can\n;B;3;Ece',
    { '7/A': [1, 2], '7/B': [3] },
  ],
  ['a class on each line', '7/A 1 Ali Kurgu\n7/B 2 Can Kurgu', { '7/A': [1], '7/B': [2] }],
  ['titles that differ by a dot', '10/I\n1;Ali\n10-i sınıfı\n1;Can', { '10/I': [1], '10/İ': [1] }],
  [
    'a title on every page',
    '7/A Matematik\n1;Ali\nSayfa 1\n7/A Matematik\n2;Can',
    { '7/A': [1, 2] },
  ],
  [
    'programmes',
    'AMP - 9. Sınıf / A Şubesi\n1;Ali\nATP - 9. Sınıf / A Şubesi\n2;Can\nATP - 9. Sınıf / B Şubesi\n3;Ece',
    { 'AMP 9/A': [1], 'ATP 9/A': [2], '9/B': [3] },
  ],
  [
    'titles with no plain grade',
    'AL - Hazırlık Sınıfı / B Şubesi\n1;Ali\nAna Sınıfı / A Şubesi\n2;Can\n5. Sınıf-Özel / A Şubesi\n3;Ece',
    { 'Hazırlık/B': [1], 'Ana Sınıfı/A': [2], '5. Sınıf-Özel/A': [3] },
  ],
])('classes are told apart by %s', (_, text, expected) => {
  const numbers = read(text).map(({ name, students }) => [
    name,
    students.map(({ number }) => number),
  ]);
  expect(numbers).toEqual(Object.entries(expected));
});

test('a list whose counter starts over is another class, even with no title', () => {
  expect(read('Sıra;No;Adı\n1;12;Ali\nSıra;No;Adı\n2;13;Can\nSıra;No;Adı\n1;14;Ece')).toMatchObject(
    [{ students: [{ number: 12 }, { number: 13 }] }, { students: [{ number: 14 }] }],
  );
});

test('a list that falls short of its own total says so', () => {
  const [{ problems }] = read('12;Ali Kurgu\nKız Öğrenci Sayısı : 1 Toplam Öğrenci Sayısı : 2');
  expect(problems).toMatchObject([{ row: 2, code: 'short_of_total' }]);
});

test('odd text gives students that can be saved, or a refusal, and never a national ID', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...';;,\t\n\n "-./(',
      'No;Adı;Veli;Tel\n',
      '\n7/A\n',
      '12',
      '7',
      'Ali Kurgu',
      'Anne',
      'Kız',
      'Toplam',
      '05000000001',
      ' 99999999901 ',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const saved = studentFields.omit({ id: true, classId: true });
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 120, size: 'max' }), (pieces) => {
      try {
        const classes = read(pieces.join(''));
        for (const student of classes.flatMap(({ students }) => students)) {
          expect(saved.parse(student)).toMatchObject(student);
        }
        expect(JSON.stringify(classes)).not.toContain('9999999');
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  '"',
  '1',
  '1 ',
  '( ',
  '-',
  'a1',
  ';',
  '\n',
  '5\n',
  'No;Adı;',
  'Adı;Veli\n',
  '1 Ali Can;',
])('a long run of %j does not hide the student before it', (unit) => {
  const [{ students, problems }] = read(`12;Ali Kurgu\n${unit.repeat(10_000)}`);
  expect(students[0]).toEqual(ALI);
  expect(problems.length).toBeLessThanOrEqual(101);
});
