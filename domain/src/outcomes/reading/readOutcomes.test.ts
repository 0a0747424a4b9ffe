import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countFrom } from '../../lists';
import { splitTable } from '../../tables/splitTable';
import { readOutcomeSets, readOwnOutcomes } from './readOutcomes';

const HEADINGS = 'subject;grade;week;text';
const COURSE = { subject: 'Satranç', grade: 5 };

const table = (lines, name = '') => ({ name, rows: splitTable(lines.join('\n')) });
const read = (...lines) => readOutcomeSets([table(lines)], 'en');
const paste = (...lines) => readOwnOutcomes(lines.join('\n'), COURSE, 'en');

describe('an administrator’s file', () => {
  test('may have a title, Turkish headings in any order, empty rows and a total', () => {
    const { sets, problems } = read(
      'Kazanımlar',
      '',
      'ÖĞRENME ÇIKTILARI;Hafta (1-40);SINIF;Süreç Bileşenleri;Ünite/Tema;DERS SAATİ;Ders;Konu;Kaynak',
      '"Toplar; çıkarır.";2;7;"a) Dener.\nb) Sınar.";Sayılar;20 saat;Matematik;İşlemler;kitap',
      ';;;;;;;;',
      'Çarpar.;;7;;Sayılar;;MATEMATİK.;;',
      ';;;;Toplam;20;;;',
    );
    expect(problems).toEqual([]);
    expect(sets).toMatchObject([
      {
        subject: 'Matematik',
        grade: 7,
        outcomes: [
          {
            text: 'Toplar; çıkarır.',
            week: 2,
            hours: 20,
            topic: 'İşlemler',
            processComponents: 'a) Dener.\nb) Sınar.',
          },
          { text: 'Çarpar.', unit: 'Sayılar', week: null, hours: null },
        ],
      },
    ]);
  });

  test.each([
    [
      3,
      null,
      ['3', '03', '3.', '3,0', '3. HAFTA', 'Week 3', '3rd week', '3-3', '3. Hafta (22-26 Eylül)'],
    ],
    [3, 5, ['3-5', '3 – 5', '3.-5. haftalar', 'weeks 3 to 5', '3 ile 5', '3, 4 ve 5', '3-4-5']],
    [3, 5, ['2026-05-03', '2026-03-05', '03.05.2026', '3/5/26', '3.May', '5-Mar']],
    [1, 3, ['2026-03-01', '1.Mar', '3-Jan']],
    [12, 14, ['2014-12-01', 'Ara.14', '14-Dec']],
    [null, null, ['', '-', 'n/a']],
  ])('gives weeks %s to %s for %j', (week, weekEnd, spellings) => {
    const { sets, problems } = read(
      HEADINGS,
      ...spellings.map((cell) => `Müzik;5;${cell};Söyler.`),
    );
    expect(problems).toEqual([]);
    expect(sets[0].outcomes).toMatchObject(spellings.map(() => ({ week, weekEnd })));
  });

  test.each([
    [7, ['7', '7.', '7.0', '7. SINIF', 'Grade 7', 'Year 7', '7th']],
    [0, ['0', 'Hazırlık', 'Okul Öncesi', 'Anasınıfı']],
  ])('gives grade %s for %j', (grade, spellings) => {
    const { sets } = read(HEADINGS, ...spellings.map((cell) => `Müzik;${cell};1;Söyler.`));
    expect(sets.map((set) => [set.grade, set.outcomes.length])).toEqual([
      [grade, spellings.length],
    ]);
  });

  test.each(['0', '41', '-3', '5-3', '3.5', '3,7', '38-45', 'Eylül', 'soon'])(
    'is refused whole for the week “%s”',
    (week) => {
      expect(read(HEADINGS, 'Müzik;5;1;Söyler.', `Müzik;5;${week};Çalar.`)).toEqual({
        sets: [],
        problems: [expect.stringContaining(`Row 3: The week “${week}” cannot be used.`)],
      });
    },
  );

  test('has each bad row named by the number that a spreadsheet shows', () => {
    const { problems } = read(
      'Plan',
      HEADINGS,
      'Müzik;13;1;a',
      '',
      ';5;1;b',
      'Müzik;5;1;',
      'Müzik;5;1;c;d',
    );
    expect(problems).toEqual([
      'Row 3: The grade “13” cannot be used. Write a grade from 0 to 12.',
      'Row 5: The subject is empty.',
      'Row 6: The outcome text is empty.',
      expect.stringMatching(/^Row 7: It has more cells than there are headings/),
    ]);
  });

  test.each([
    [['Müzik;5;1;Söyler.'], /No heading row/],
    [['subject;week;text', 'Müzik;1;Söyler.'], /no “grade” column/],
    [[`${HEADINGS};Week`, 'Müzik;5;1;Söyler.;2'], /Two columns are headed “Week”/],
    [[HEADINGS], /No outcomes/],
    [[HEADINGS, ...countFrom(10, 25).map((day) => `Müzik;5;${day}.09.2026;a`)], /holds dates/],
    [[HEADINGS, ...countFrom(1, 2001).map(() => 'Müzik;5;;a')], /at most 2000/],
  ])('is refused with its cause, case %#', (lines, cause) => {
    expect(read(...lines)).toEqual({ sets: [], problems: [expect.stringMatching(cause)] });
  });

  test('is read from every sheet that has headings, and a bad row names its sheet', () => {
    const sheets = [table(['Read me'], 'Notes'), table([HEADINGS, 'Müzik;5;1;a'], 'Five')];
    const withSixth = (row) => readOutcomeSets([...sheets, table([HEADINGS, row], 'Six')], 'en');
    expect(withSixth('Müzik;6;1;b').sets.map(({ grade }) => grade)).toEqual([5, 6]);
    expect(withSixth('Müzik;6;1;').problems).toEqual([
      expect.stringMatching(/^Sheet “Six”, row 2/),
    ]);
  });

  test('gives either outcomes or a problem, whatever its cells hold', () => {
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d ./-]{0,10}$/));
    fc.assert(
      fc.property(
        fc.array(fc.tuple(cell, fc.constant('5'), cell, cell), { maxLength: 2 }),
        (body) => {
          const { sets, problems } = readOutcomeSets(
            [{ name: '', rows: [HEADINGS.split(';'), ...body] }],
            'tr',
          );
          expect(sets.length > 0).toBe(problems.length === 0);
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('a teacher’s paste', () => {
  test('may be plain lines, with their commas and numbering', () => {
    const { outcomes } = paste(
      'Kazanımlar',
      '1. Taşları tanır, dizer.',
      '',
      '• Rok yapar; açıklar.',
      '3 hamlede mat eder.',
    );
    expect(outcomes.map(({ text }) => text)).toEqual([
      'Taşları tanır, dizer.',
      'Rok yapar; açıklar.',
      '3 hamlede mat eder.',
    ]);
  });

  test('may name units, weeks, codes and process components', () => {
    const { outcomes } = paste(
      '1. ÜNİTE: Açılış',
      '2-3. hafta: ST.5.1.1. Merkezi tutar.',
      'a) Piyon sürer.',
      '4. Hafta',
      'Rok yapar.',
    );
    expect(outcomes).toMatchObject([
      {
        unit: '1. ÜNİTE: Açılış',
        week: 2,
        weekEnd: 3,
        code: 'ST.5.1.1.',
        text: 'Merkezi tutar.',
        processComponents: 'a) Piyon sürer.',
      },
      { unit: '1. ÜNİTE: Açılış', week: 4, code: '', text: 'Rok yapar.' },
    ]);
  });

  test('needs no subject or grade column, but cells need their headings', () => {
    expect(paste('Hafta\tKazanım', '2\tRok yapar.').outcomes).toMatchObject([
      { week: 2, text: 'Rok yapar.' },
    ]);
    expect(paste('Açılış\t2\tRok yapar.').problems).toEqual([
      expect.stringMatching(/No heading row/),
    ]);
  });

  test('of a whole school’s list gives only her course', () => {
    const others = [HEADINGS, 'Müzik;5;1;Söyler.', 'Satranç;6;1;Mat eder.'];
    expect(paste(...others, 'SATRANÇ;5;1;Dizer.').outcomes).toMatchObject([{ text: 'Dizer.' }]);
    expect(paste(...others)).toMatchObject({ outcomes: [], problemCount: 1 });
  });
});
