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
