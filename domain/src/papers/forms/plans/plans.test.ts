import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { makeOutcomes, TEST_COURSE } from '../../../../../test/support/outcomes';
import { paperSource } from '../../../../../test/support/paperSource';
import { paperTexts } from '../../../../../test/support/paperText';
import { scheduleYear } from '../../../plans/schedule';
import { annualPlan } from './annualPlan';
import { lessonPlan } from './lessonPlan';

const outcomes = makeOutcomes(36);
const put = (kind, data) => ({ kind, op: 'put', data: { ...TEST_COURSE, ...data } });
const build = (form, source = {}, params = {}) =>
  form.build(paperSource({ outcomes, ...source }), { ...TEST_COURSE, ...params });
const blockOf = (sheet, type) => sheet.blocks.find((block) => block.type === type);
const factsOf = (sheet) => blockOf(sheet, 'facts').facts.map(({ value }) => value);

function planTable(source, params) {
  const { columns, rows } = blockOf(build(annualPlan, source, params).sheets[0], 'table');
  const headings = columns.map(({ heading }) => heading);
  const named = (cells) => Object.fromEntries(cells.map((cell, at) => [headings[at], cell]));
  return {
    headings,
    weeks: rows.filter(Array.isArray).map(named),
    bands: rows.flatMap(({ band }) => band ?? []),
  };
}

describe('the annual plan', () => {
  test('names school, principal, year and teacher at the top and again where the zümre signs', () => {
    const [sheet] = build(annualPlan, {
      profile: { colleagues: ['Can Örnek', 'IŞIL KURGU'] },
    }).sheets;
    expect(sheet.title).toEqual([
      '2025-2026 EĞİTİM-ÖĞRETİM YILI',
      '7. SINIF MATEMATİK DERSİ ÜNİTELENDİRİLMİŞ YILLIK PLANI',
    ]);
    expect(factsOf(sheet)).toEqual(
      expect.arrayContaining(['Bilim Ortaokulu', 'İlker Şablon', '2025-2026', 'Işıl Kurgu']),
    );
    expect(sheet.blocks.at(-1).text).toMatch(/Matematik.*öğretim programı/);
    expect(sheet.signatures).toMatchObject({
      caption: 'Bilim Ortaokulu · 2025-2026 Eğitim-Öğretim Yılı',
      signers: [{ name: 'Işıl KURGU' }, { name: 'Can ÖRNEK', role: 'Matematik Öğretmeni' }],
      approval: { name: 'İlker ŞABLON', verdict: 'UYGUNDUR' },
    });
  });

  test('has real dates, holiday bands, and each commemoration in a week with lessons', () => {
    const { weeks, bands } = planTable();
    expect(weeks[9].HAFTA).toBe('10. Hafta\n17.11.2025\n21.11.2025');
    expect(bands).toContain('YARIYIL TATİLİ (19.01.2026 – 30.01.2026)');
    const weeksOf = (name) =>
      weeks.flatMap((week, at) => (week['BELİRLİ GÜN VE HAFTALAR'].includes(name) ? at + 1 : []));
    expect(['29 Ekim tatil', 'Atatürk Haftası', 'Öğretmenler Günü'].map(weeksOf)).toEqual([
      [8],
      [9],
      [11],
    ]);
  });

  test('takes outcomes of weeks 38 to 40 into its last row', () => {
    const last = planTable({ outcomes: [{ ...outcomes[0], week: 40 }] }).weeks.at(-1);
    expect(last.HAFTA).toMatch(/^37–40\. Hafta/);
    expect(last['ÖĞRENME ÇIKTILARI']).toContain(outcomes[0].text);
  });

  test('leaves out empty columns, and has week numbers only in a year with no calendar', () => {
    const { headings, weeks, bands } = planTable({}, { academicYear: '2040-2041' });
    expect(headings).toEqual([
      'HAFTA',
      'ÜNİTE/TEMA',
      'ÖĞRENME ÇIKTILARI',
      'ÖLÇME VE DEĞERLENDİRME',
    ]);
    expect([weeks[0].HAFTA, bands]).toEqual(['1. Hafta', []]);
  });

  test('uses the headings of its curriculum', () => {
    const headingsWith = (fields) =>
      planTable({ outcomes: [{ ...outcomes[0], ...fields }] }).headings;
    expect(headingsWith({ text: 'Kesirleri sıralar.' })).toContain('KAZANIMLAR');
    expect(headingsWith({ processComponents: 'a) Dener.', values: 'Sabır' })).toEqual(
      expect.arrayContaining(['ÖĞRENME ÇIKTILARI', 'SÜREÇ BİLEŞENLERİ', 'DEĞERLER']),
    );
  });

  test('totals the hours that she asks for, else her setting, else her timetable’s', () => {
    const classId = randomUUID();
    const timetable = [
      { kind: 'classes', op: 'create', data: { ...TEST_COURSE, id: classId, name: '7/A' } },
      ...[1, 2].map((day) =>
        put('lessons', { academicYear: '2025-2026', day, period: 1, classId }),
      ),
    ];
    const withSetting = [...timetable, put('course-plans', { weeklyHours: 4 })];
    const facts = (edits, params) => factsOf(build(annualPlan, { edits }, params).sheets[0]);
    expect(facts(timetable)).toContain('2 (37 haftada toplam 74 saat)');
    expect(facts(withSetting)).toContain('4 (37 haftada toplam 148 saat)');
    expect(facts(withSetting, { weeklyHours: 5 })).toContain('5 (37 haftada toplam 185 saat)');
    expect(planTable({ edits: timetable }).weeks.map(({ SAAT }) => SAAT)).toEqual(
      Array(37).fill('2'),
    );
  });

  test('holds every outcome and sign of a week taller than a page, in all three formats', async () => {
    const crowded = makeOutcomes(70).map((one) => ({ ...one, week: 1, text: '∀x ∈ ℝ için π' }));
    for (const text of Object.values(await paperTexts(build(annualPlan, { outcomes: crowded })))) {
      const unspaced = text.replaceAll(' ', '');
      expect(crowded.filter(({ code }) => !unspaced.includes(`${code}∀x∈ℝiçinπ`))).toEqual([]);
    }
  });

  test('is refused for a course with no outcomes, until she brings her own', () => {
    expect(() => build(annualPlan, { outcomes: [] })).toThrow('no_outcomes');
    const edits = [put('own-outcomes', { outcomes: [{ text: 'Rok yapabilme' }] })];
    expect(annualPlan.courses(paperSource({ edits }), TEST_COURSE)).toEqual([]);
    expect(planTable({ edits }).weeks[0]['ÖĞRENME ÇIKTILARI']).toBe('Rok yapabilme');
  });
});

describe('a lesson plan', () => {
  const rowsOf = (sheet) =>
    Object.fromEntries(blockOf(sheet, 'table').rows.map(([{ text }, value]) => [text, value]));

  test('agrees with the annual plan in every week of both terms, after a move too', () => {
    const { key } = scheduleYear(outcomes, [], '2025-2026').outcomes[0];
    const source = { edits: [put('course-plans', { moves: { [key]: 30 } })] };
    const terms = [1, 2].map((term) => build(lessonPlan, source, { term }).sheets);
    const codes = (text) => text.match(/K\.[\d.]+/g);
    const planned = planTable(source).weeks.map((week) => codes(week['ÖĞRENME ÇIKTILARI']));

    expect(terms.map((sheets) => sheets.length)).toEqual([18, 19]);
    expect(terms.flat().map((sheet) => codes(rowsOf(sheet)['Öğrenme Çıktıları']))).toEqual(planned);
    expect(planned[29]).toContain(outcomes[0].code);
  });

  test('is this week’s unless she names one, with her methods and activities that fit the outcome', () => {
    const [sheet] = build(lessonPlan, {
      outcomes: [{ ...outcomes[0], week: 23, topic: 'Gölge', text: 'Gölge boyunu deneyle bulur.' }],
      edits: [put('course-plans', { methods: 'İstasyon', materials: 'El feneri' })],
    }).sheets;
    expect(factsOf(sheet)).toContain('23. Hafta / 02.03.2026 – 06.03.2026');
    expect(rowsOf(sheet)).toMatchObject({
      'Araç-Gereç ve Kaynaklar': 'El feneri',
      'Öğrenme-Öğretme Uygulamaları': expect.stringMatching(
        /İstasyon[^]*“Gölge” konusu ile ilgili tahmin/,
      ),
    });
  });

  test.each([{ week: 39 }, { week: 3, term: 1 }])('is refused for %j', (params) => {
    expect(() => build(lessonPlan, {}, params)).toThrow('invalid');
  });
});

test.each([
  [7, true],
  [4, false],
])('the calendar’s exam week is in the plans of grade %i: %s', (grade, planned) => {
  const course = { ...TEST_COURSE, grade };
  const source = paperSource({ outcomes: makeOutcomes(36, course) });
  const exams = { kind: 'exam', title: 'Ortak yazılılar', date: '2025-11-03', endDate: null };
  source.content = { ...source.content, calendar: [...source.content.calendar, exams] };
  for (const form of [annualPlan, lessonPlan]) {
    const paper = form.build(source, { ...course, week: 9 });
    expect(JSON.stringify(paper).includes(exams.title)).toBe(planned);
  }
});

test('İlköğretim Haftası is in a middle school’s plan and not in a high school’s', () => {
  const plans = [8, 9].map((grade) =>
    build(annualPlan, { outcomes: makeOutcomes(36, { ...TEST_COURSE, grade }) }, { grade }),
  );
  expect(plans.map((plan) => JSON.stringify(plan).includes('İlköğretim Haftası'))).toEqual([
    true,
    false,
  ]);
});
