import { describe, expect, test } from 'vitest';
import { paperSource } from '../../../test/support/paperSource';
import { assessedClass } from '../../../test/support/scoring';
import { resultsOf } from '../scoring/results';
import { analyseExam } from './analysis';
import { bandName, measuresFor } from './wording';

/** A script is a list of points by question, a mark, or null for a student not scored. */
function findingsOf(criteria, scripts, course = { subject: 'Matematik', grade: 7 }) {
  const exam = assessedClass(
    scripts.map((_, at) => `Öğrenci ${at}`),
    { kind: 'exam', criteria },
  );
  const scores = scripts.flatMap((script, at) => {
    if (!Array.isArray(script))
      return script ? exam.score(at, { [criteria[0].id]: 1 }, script) : [];
    return exam.score(at, Object.fromEntries(script.map((points, q) => [criteria[q].id, points])));
  });
  const { records } = paperSource({ edits: [...exam.edits, ...scores] });
  return analyseExam(
    criteria,
    resultsOf(records, records.need('assessments', exam.assessmentId)),
    course,
  );
}

const ONE_QUESTION = [{ id: 'q', label: '1', maxScore: 100 }];

describe('an exam worked out on paper', () => {
  const findings = findingsOf(
    [
      { id: 'q1', label: '1', maxScore: 20, outcome: 'Kesirler' },
      { id: 'q2', label: '2', maxScore: 25, outcome: 'Oran' },
      { id: 'q3', label: '3', maxScore: 15, outcome: 'Kesirler' },
      { id: 'q4', label: '4', maxScore: 40, outcome: 'Açılar' },
    ],
    [
      [20, 25, 15, 30], // 90
      [10, 13, 7, 40], //  70
      [9, 12, 15, 14], //  50
      [15, 0, 8, 19], //   42
      [0, 0, 0, 0], //      0
      'absent',
      'cheated',
      null,
    ],
  );

  test('only the five who sat it count', () => {
    expect(findings).toMatchObject({ sitters: 5, absent: 1, cheated: 1, unscored: 1 });
    expect(findings).toMatchObject({ mean: 252 / 5, median: 50, highest: 90, lowest: 0 });
    expect(findings.passPercent).toBe(60);
    expect(findings.bands.map(({ count }) => count)).toEqual([1, 1, 0, 1, 2]);
  });

  test('a question counts as reached from half of its points: 10, 12.5, 7.5 and 20', () => {
    expect(findings.byQuestion.map(({ percent }) => percent)).toEqual([60, 40, 60, 40]);
  });

  test('an outcome adds up its questions: 35, 17, 24, 23 and 0 against 17.5', () => {
    expect(findings.byOutcome[0]).toMatchObject({ outcome: 'Kesirler', reached: 3, percent: 60 });
  });

  test('the outcomes under 50% are taught again', () => {
    expect(findings.reteach.map(({ outcome }) => outcome)).toEqual(['Oran', 'Açılar']);
    expect(measuresFor('', findings, 'en')[0]).toContain('taught again');
  });

  test('her own measures replace the suggested ones', () => {
    expect(measuresFor('Etüt yapılacak.\n\n Akran desteği ', findings, 'tr')).toEqual([
      'Etüt yapılacak.',
      'Akran desteği',
    ]);
  });
});

test('the edges of each grade band fall on the right side', () => {
  const totals = [100, 85, 84, 70, 69, 60, 59, 50, 49, 0];
  const { bands, median } = findingsOf(
    ONE_QUESTION,
    totals.map((total) => [total]),
  );
  expect(bands.map(({ count }) => count)).toEqual([2, 2, 2, 2, 2]);
  expect(median).toBe(64.5);
});

test.each([
  [9, 'Türk Dili ve Edebiyatı', 50, 'Pekiyi İyi Orta Geçer Geçmez'],
  [0, 'İngilizce', 50, 'Pekiyi İyi Orta Geçer Geçmez'],
  [8, 'Matematik', 50, 'Başarılı Başarılı Başarılı Başarılı Başarısız'],
  [5, 'TÜRKÇE', 70, 'Başarılı Başarılı Başarısız Başarısız Başarısız'],
  [4, 'Türkçe', 50, '85–100 70–84 60–69 50–59 0–49'],
])('grade %i %s is passed from %i, and its bands read %s', (grade, subject, mark, words) => {
  const findings = findingsOf(ONE_QUESTION, [[mark], [mark - 1]], { subject, grade });
  expect(findings.passPercent).toBe(50);
  expect(findings.bands.map((band) => bandName(band, 'tr').split(' ')[0]).join(' ')).toBe(words);
  expect(measuresFor('', findings, 'tr').join()).toContain(`${mark} puanın altında`);
});

test('exactly 50% is not taught again, and a weak question with no outcome still is', () => {
  expect(findingsOf(ONE_QUESTION, [[50], [49]]).reteach).toEqual([]);
  expect(findingsOf(ONE_QUESTION, [[49]]).reteach).toMatchObject([{ questions: ONE_QUESTION }]);
});

test('an exam that nobody has sat has no figures, not zeros', () => {
  const findings = findingsOf(ONE_QUESTION, [null, 'absent']);
  expect(findings).toMatchObject({ mean: null, median: null, passPercent: null, reteach: [] });
  expect(measuresFor('', findings, 'tr')).toEqual([]);
});

test('a half-marked paper is pointed out', () => {
  const halves = ['1', '2'].map((label) => ({ id: `q${label}`, label, maxScore: 50 }));
  expect(findingsOf(halves, [[50], [50, 0]]).incomplete).toBe(1);
});
