import { expect, test } from 'vitest';
import { gridWidths } from './gridWidths';

test.each([320, 360, 390, 820, 1120])(
  'at width %i the grid fills the screen, with a whole column that fits a thumb',
  (screen) => {
    for (const textScale of [1, 1.4])
      for (let assignments = 1; assignments <= 30; assignments++) {
        const { names, column, whole } = gridWidths(screen, assignments, textScale);
        expect(column).toBeGreaterThanOrEqual(64);
        expect(names + column).toBeLessThanOrEqual(screen);
        expect(whole).toBeGreaterThanOrEqual(screen);
      }
  },
);

test('three assignments fit the smallest phone without scrolling sideways', () => {
  expect(gridWidths(320, 3, 1).whole).toBe(320);
});

test('with large text a usual phone still shows two whole assignments', () => {
  const { names, column } = gridWidths(390, 5, 1.4);
  expect(names + 2 * column).toBeLessThan(390);
});
