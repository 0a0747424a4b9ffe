import { expect, test } from 'vitest';
import { update } from '../../../test/support/edits';
import { paperSource } from '../../../test/support/paperSource';
import { assessedClass, FORTY_SIXTY } from '../../../test/support/scoring';
import { afterTyping, backTo, firstOpenSpot, fullMarks, spotAfter } from './entry';
import { progressOf, resultsOf, showScore } from './results';

function scoring() {
  const work = assessedClass(['Ali Kurgu', 'Ece Taslak', 'Can Örnek']);
  const { records, apply } = paperSource({ edits: work.edits });
  const results = () => resultsOf(records, records.need('assessments', work.assessmentId));
  const store = (at, { values, mark }) => apply(work.score(at, values, mark));
  /** Types into the first student's first criterion, key by key. */
  function type(keys) {
    const before = results()[0].score;
    for (let length = 1; length <= keys.length; length++)
      store(0, afterTyping(keys.slice(0, length), FORTY_SIXTY[0], before));
    return results()[0].score;
  }
  return { ...work, apply, results, store, type };
}

test.each(['45', '41', '3.5', '3,5', '-1', '1e1', '3 ', '400'])(
  'typing %j on a maximum of 40 stores nothing, not even its first digit',
  (keys) => {
    expect(scoring().type(keys)).toMatchObject({ total: null });
  },
);

test('a refused score gives way to the one that stood there, or to the mark', () => {
  const { type, store } = scoring();
  expect(type('40').total).toBe(40);
  expect(type('45').total).toBe(40);
  store(0, { values: {}, mark: 'absent' });
  expect(type('45').mark).toBe('absent');
  expect(type('12')).toMatchObject({ mark: null, total: 12 });
});

test('80, 0 and a cleared score show as 80, 0 and blank, and average 40', () => {
  const { store, results } = scoring();
  store(0, { values: { a: 30, b: 50 } });
  store(1, { values: { a: 0, b: 0 } });
  store(2, fullMarks(FORTY_SIXTY));
  expect(results()[2].score.total).toBe(100);
  store(2, backTo(undefined, FORTY_SIXTY));
  expect(results().map(({ score }) => showScore(score, 'tr'))).toEqual(['80', '0', '']);
  expect(progressOf(results())).toEqual({ done: 2, of: 3, average: 40 });
});

test('absent and cheated count as done, and stay out of the average', () => {
  const { store, results } = scoring();
  store(0, { values: { a: 30, b: 50 } });
  store(1, { values: {}, mark: 'absent' });
  store(2, { values: { a: 40 }, mark: 'cheated' });
  expect(results().map(({ score }) => showScore(score, 'en'))).toEqual(['80', 'G', 'K']);
  expect(progressOf(results())).toEqual({ done: 3, of: 3, average: 80 });
  expect(firstOpenSpot(results(), FORTY_SIXTY)).toBeNull();
});

test('scoring goes on at the first blank, and Next runs from there to the end of the class', () => {
  const { store, results, studentIds } = scoring();
  store(0, fullMarks(FORTY_SIXTY));
  store(1, { values: { a: 0 } });
  const visited = [];
  for (
    let spot = firstOpenSpot(results(), FORTY_SIXTY);
    spot;
    spot = spotAfter(spot, results(), FORTY_SIXTY)
  ) {
    visited.push(`${studentIds.indexOf(spot.studentId)}.${spot.at}`);
  }
  expect(visited).toEqual(['1.1', '2.0', '2.1']);
});

test('only chosen students who are still in the class are scored, each with her topic', () => {
  const { apply, results, studentIds, assessmentId } = scoring();
  const participants = [2, 1].map((at) => ({ studentId: studentIds[at], topic: `Konu ${at}` }));
  apply(update('assessments', { id: assessmentId, participants }));
  expect(results().map(({ topic }) => topic)).toEqual(['Konu 1', 'Konu 2']);
  apply(update('students', { id: studentIds[1], active: false }));
  expect(results()).toMatchObject([{ pupil: { fullName: 'Can Örnek' } }]);
});
