import { expect, test } from 'vitest';
import { countFrom } from '../lists';
import { questionSchema } from '../records/kinds/assessments';
import { typedSum } from '../scoring/criteria';
import { outcomeLine, resizeKey } from './examKey';

const pointsOf = (key) => key.map(({ maxScore }) => maxScore);

test('any number of questions shares 100 in whole points that differ by at most one', () => {
  for (const count of countFrom(1, 100)) {
    const key = resizeKey([], count);
    expect(typedSum(key)).toBe(100);
    expect(Math.max(...pointsOf(key)) - Math.min(...pointsOf(key))).toBeLessThanOrEqual(1);
  }
  expect(pointsOf(resizeKey(resizeKey([], 4), 3))).toEqual(['33', '33', '34']);
});

test('adding a question leaves the points and outcomes that she typed', () => {
  const [first, second] = resizeKey([], 2);
  const key = resizeKey([{ ...first, maxScore: '30', outcome: 'Oran' }, second], 3);
  expect(pointsOf(key)).toEqual(['30', '50', '']);
  expect(key[0].outcome).toBe('Oran');
});

test('even the longest outcome of a plan can be picked for a question', () => {
  const outcome = outcomeLine({ code: 'M.7.1', text: 'uzun\nsatır '.repeat(900) });
  expect(questionSchema.parse({ label: '1', maxScore: 5, outcome }).outcome).toMatch(
    /^M\.7\.1 uzun satır/,
  );
});
