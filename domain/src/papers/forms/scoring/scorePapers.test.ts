import { describe, expect, test } from 'vitest';
import { create, update } from '../../../../../test/support/edits';
import { paperSource } from '../../../../../test/support/paperSource';
import { htmlText, paperPages, paperTexts } from '../../../../../test/support/paperText';
import { assessedClass, FORTY_SIXTY, scoredClass } from '../../../../../test/support/scoring';
import { orderPaper } from '../../catalogue';
import { renderHtml } from '../../html/renderHtml';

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
      '40,60,100',
      '30,50,80',
      '0,0,0',
      ',,',
      ',,G',
    ]);
    expect(sheet.blocks[0].text).toContain('Sınıf Ortalaması: 40 · G: Girmedi');

    const [blank] = build('scoreSheet', work, { edits, params: { blank: true } }).sheets;
    expect(rowsOf(blank)[1]).toEqual(['1', '11', 'Ali Kurgu', '', '', '']);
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

  test.each(['tr', 'en'])(
    'fits 35 students on 10 criteria on one A4 page (%s)',
    async (language) => {
      const work = scoredClass({ students: 35, criteria: 10, labelLength: 60 });
      expect(await paperPages(build('scoreSheet', work, { language }))).toMatchObject([
        { width: 842, height: 595 },
      ]);
    },
  );

  test('keeps 20 long criteria and the total inside the margins, over each page of 60 students', async () => {
    const work = scoredClass({ students: 60, criteria: 20, labelLength: 60 });
    const pages = await paperPages(build('scoreSheet', work));
    for (const { text, items, width } of pages) {
      expect(text).toContain(`${work.criteria[19].label} TOPLAM PUAN`);
      const total = items.find(({ str }) => str === 'TOPLAM');
      expect(total.transform[4] + total.width).toBeLessThan(width - 25);
    }
    const whole = pages.map(({ text }) => text).join(' ');
    work.names.forEach((name, at) => expect(whole.split(`${11 + at} ${name}`)).toHaveLength(2));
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
