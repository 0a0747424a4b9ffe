import { describe, expect, test } from 'vitest';
import { create, update } from '../../../../../test/support/edits';
import { paperSource } from '../../../../../test/support/paperSource';
import { htmlText, paperPages, paperTexts } from '../../../../../test/support/paperText';
import { paperOf } from '../../../../../test/support/samplePapers';
import { assessedClass, FORTY_SIXTY, scoredClass } from '../../../../../test/support/scoring';
import { countFrom } from '../../../lists';
import { orderPaper } from '../../catalogue';
import { renderHtml } from '../../html/renderHtml';
import { PAGE_FRAMES } from '../../layout/metrics';
import { ratingOf, ratingRanges } from './ratings';

const NAMES = ['Ali Kurgu', 'Ece Taslak', 'Can Örnek', 'Nil Model'];

function build(formName, work, { edits = [], params = {}, ...source } = {}) {
  const order = orderPaper(formName, { ...work, ...params });
  return order.form.build(
    paperSource({ ...source, edits: [...work.edits, ...edits] }),
    order.params,
  );
}
const textOf = (...order) => htmlText(renderHtml(build(...order)));
const tablesOf = ({ blocks }) => blocks.filter(({ type }) => type === 'table');
const rowsOf = (sheet) =>
  tablesOf(sheet)[0].rows.map((row) => row.map((cell) => cell.text ?? cell));

describe('the class sheet', () => {
  test.each([
    [7, 'performance', '2. DÖNEM 1. DERS ETKİNLİKLERİNE KATILIM DEĞERLENDİRME ÖLÇEĞİ'],
    [9, 'performance', '2. DÖNEM 1. PERFORMANS ÇALIŞMASI DEĞERLENDİRME ÖLÇEĞİ'],
    [7, 'project', '2. DÖNEM 1. PROJE DEĞERLENDİRME ÖLÇEĞİ'],
  ])('of a grade %i %s is titled %s', (grade, kind, title) => {
    const work = assessedClass(NAMES, { kind, schoolClass: { grade, name: `${grade}/A` } });
    expect(textOf('scoreSheet', work)).toContain(`${grade}/A SINIFI MATEMATİK DERSİ ${title}`);
  });

  test('is numbered among those of its own kind and term', () => {
    const work = assessedClass(NAMES);
    const other = (kind, date) =>
      create('assessments', {
        classId: work.classId,
        kind,
        date,
        title: 'Öteki',
        criteriaSnapshot: FORTY_SIXTY,
      });
    const edits = [
      other('performance', '2025-11-03'),
      other('performance', '2026-02-16'),
      other('project', '2026-02-17'),
      other('performance', '2026-04-06'),
    ];
    expect(textOf('scoreSheet', work, { edits })).toContain('2. DÖNEM 2. DERS');
  });

  test('prints 80, 0, blank and G, with an average of 40', () => {
    const work = assessedClass(NAMES);
    const edits = [
      work.score(0, { a: 30, b: 50 }),
      work.score(1, { a: 0, b: 0 }),
      work.score(2, { a: 9 }),
      work.score(2, { a: null }),
      work.score(3, { a: 9 }, 'absent'),
    ];
    const [sheet] = build('scoreSheet', work, { edits }).sheets;
    expect(rowsOf(sheet).map((row) => row.slice(-3).join())).toEqual([
      '30,50,80',
      '0,0,0',
      ',,',
      ',,G',
    ]);
    expect(sheet.blocks[0].text).toContain('Sınıf Ortalaması: 40 · G: Girmedi');

    const [blank] = build('scoreSheet', work, { edits, params: { blank: true } }).sheets;
    expect(rowsOf(blank)[0]).toEqual(['1', '11', 'Ali Kurgu', '', '', '']);
  });

  test('printed in September still has last year’s names and year', () => {
    const text = textOf(
      'scoreSheet',
      assessedClass(NAMES, { schoolClass: { academicYear: '2025-2026' } }),
      { today: '2026-09-01' },
    );
    for (const wanted of [...NAMES, '2025-2026 EĞİTİM']) expect(text).toContain(wanted);
  });

  test('prints a name and a topic as typed in all three formats', async () => {
    const work = assessedClass(['<b>Ö&Ç</b>', 'Ece Taslak'], { kind: 'project' });
    const participants = [{ studentId: work.studentIds[0], topic: 'a<b' }];
    const paper = build('scoreSheet', work, {
      edits: [update('assessments', { id: work.assessmentId, participants })],
    });
    for (const text of Object.values(await paperTexts(paper))) {
      expect(text).toContain('<b>Ö&Ç</b> a<b');
      expect(text).not.toContain('Ece Taslak');
    }
  });

  test.each([
    [20, 28, 'tr', 842, 9],
    [35, 28, 'tr', 595, 9],
    [35, 60, 'tr', 595, 9],
    [35, 60, 'en', 595, 9],
    [40, 28, 'tr', 595, 8.5],
  ])(
    'fits %i students on 10 criteria of %i letters (%s) on one page, %i wide, in %d pt or more',
    async (students, labelLength, language, width, size) => {
      const work = scoredClass({ students, criteria: 10, labelLength });
      const pages = await paperPages(build('scoreSheet', work, { language }));
      expect(pages).toMatchObject([{ width }]);
      const name = pages[0].items.find(({ str }) => str === work.names[0]);
      expect(name.height).toBeGreaterThanOrEqual(size);
    },
  );

  test('keeps 20 long criteria, their maxima and the total readable on each page of 60 students', async () => {
    const work = scoredClass({ students: 60, criteria: 20, labelLength: 60 });
    const paper = build('scoreSheet', work);
    const pages = await paperPages(paper);
    const { side, width } = PAGE_FRAMES.landscape;
    const headings = `${work.criteria.map(({ label }) => label).join(' ')} TOPLAM PUAN`;
    expect(pages.length).toBeGreaterThan(1);
    for (const { text, items } of pages) {
      expect(text).toContain(`ADI SOYADI ${headings} Puan Değeri ${'5 '.repeat(20)}100`);
      const unreadable = items.filter(
        ({ str, transform: [across, up, , , x], width: length }) =>
          str.trim() &&
          (Math.hypot(across, up) < 7 || x < side || x + (across > 1 ? length : 0) > width - side),
      );
      expect(unreadable).toEqual([]);
    }
    const whole = pages.map(({ text }) => text).join(' | ');
    const timesWhole = rowsOf(paper.sheets[0]).map(
      (row) => whole.split(` ${row.join(' ')} `).length - 1,
    );
    expect(timesWhole).toEqual(work.names.map(() => 1));
  });

  test('goes on in further tables for 50 criteria, and explains labels too long for a column', () => {
    const work = scoredClass({ students: 1, criteria: 50, labelLength: 200 });
    const [sheet] = build('scoreSheet', work).sheets;
    expect(tablesOf(sheet).map(({ columns }) => columns.at(-2).heading)).toEqual([
      'Ö17',
      'Ö34',
      'Ö50',
    ]);
    expect(sheet.blocks.at(-2).text).toContain(`Ö50: ${work.criteria[49].label}`);
  });
});

test('each student has a form of her own, which names nobody else', async () => {
  const work = assessedClass(NAMES);
  const edits = [work.score(1, { a: 35, b: 50 })];
  const pages = await paperPages(build('scoreForms', work, { edits }));
  expect(pages.map(({ text }) => NAMES.filter((name) => text.includes(name)).join())).toEqual(
    NAMES,
  );

  const { sheets } = build('scoreForms', work, {
    edits,
    params: { studentId: work.studentIds[1] },
  });
  expect(sheets.flatMap(rowsOf).map(String)).toEqual([
    'Düzen,40,35',
    'Doğruluk,60,50',
    'Toplam,100,85',
  ]);
});

describe('the student form rated 1 to 4', () => {
  const work = assessedClass(NAMES.slice(0, 3));
  const edits = [work.score(0, { a: 36, b: 31 }), work.score(1, { a: 40 }, 'absent')];

  test('ticks the rating that her points fall in, and totals her stored score', () => {
    const { sheets } = build('scoreForms', work, { edits, params: { rated: true } });
    const [scored, absent, unscored] = sheets.map((sheet) => htmlText(renderHtml(paperOf(sheet))));
    expect(scored).toContain(
      'Ölçüt 1 Geliştirilmeli 2 Orta 3 İyi 4 Çok iyi Puan Değeri Puan ' +
        'Düzen ( ) 0–14 ( ) 15–24 ( ) 25–34 (X) 35–40 40 36 ' +
        'Doğruluk ( ) 0–22 (X) 23–37 ( ) 38–52 ( ) 53–60 60 31 Toplam 100 67',
    );
    expect(absent).toContain('Toplam 100 G (Girmedi)');
    expect(absent + unscored).not.toContain('(X)');
  });

  test('has a range for every possible score of every criterion', () => {
    for (const maxScore of countFrom(1, 100)) {
      const ranges = ratingRanges(maxScore).map((range) => range.split('–').map(parseFloat));
      const astray = countFrom(0, maxScore).filter((points) => {
        const [from, to = from] = ranges[ratingOf(points, maxScore) - 1];
        return !(from <= points && points <= to);
      });
      expect(astray).toEqual([]);
    }
  });
});

describe('the exam analysis', () => {
  const criteria = [
    { id: 'a', label: '1', maxScore: 40, outcome: 'Oran kurar.' },
    { id: 'b', label: '2', maxScore: 60, outcome: 'Açı ölçer.' },
  ];
  const work = assessedClass(NAMES.slice(0, 3), { kind: 'exam', criteria });
  const edits = [
    work.score(0, { a: 40, b: 25 }),
    work.score(1, { a: 20, b: 10 }),
    work.score(2, {}, 'absent'),
  ];

  test('gives the figures, the rule, what to teach again and the measures, and is signed', () => {
    const text = textOf('examAnalysis', work, { edits });
    for (const wanted of [
      'SINAV ANALİZ VE DEĞERLENDİRME ÇİZELGESİ',
      'DÖNEM 2 SINAV NO 1 Sınav Tarihi 04.03.2026',
      'Can Örnek GİRMEDİ',
      'en az yarısını alanların oranıdır',
      'Sınıf Ortalaması 47,5',
      'Başarı Yüzdesi Açı ölçer. 2 %0 1. Bu kazanımlar',
      'UYGUNDUR',
    ])
      expect(text).toContain(wanted);
  });

  test('says from which mark it counts a pass, and why that is 70 in Turkish', () => {
    const turkish = assessedClass(NAMES, {
      kind: 'exam',
      criteria,
      schoolClass: { subject: 'Türkçe' },
    });
    expect(textOf('examAnalysis', turkish)).toMatch(/70 ve üzeri puan alanların.*madde 21/);
    expect(textOf('examAnalysis', work)).toContain(
      '50 ve üzeri puan alanların oranıdır. Not Dağılımı',
    );
  });

  test('comes blank with its key and names, and no figure', () => {
    const text = textOf('examAnalysis', work, { edits, params: { blank: true } });
    expect(text).toContain('1 Oran kurar. 40 2 Açı ölçer. 60');
    expect(text).toContain('Sınıf Ortalaması Ortanca');
    expect(text).not.toContain('GİRMEDİ');
  });

  test('is refused for a performance task, and for an exam of another class', () => {
    const task = assessedClass(NAMES);
    expect(() => build('examAnalysis', task)).toThrow('not_found');
    expect(() =>
      build('examAnalysis', work, { edits: task.edits, params: { classId: task.classId } }),
    ).toThrow('not_found');
  });
});
