import { expect, test } from 'vitest';
import { dragBy, stepAside } from './dragging';

const HEIGHTS = [50, 100, 50, 50];

test('a dragged criterion passes a neighbour at half its height, and stops at the ends', () => {
  const landings = [-500, 49, 51, 124, 126, 5000].map((offset) => dragBy(HEIGHTS, 0, offset).to);
  expect(landings).toEqual([0, 0, 1, 1, 2, 3]);
});

test('only the criteria that it has passed make room for it', () => {
  const shifts = (drag) => HEIGHTS.map((_, index) => stepAside(drag, index));
  expect(shifts(dragBy(HEIGHTS, 1, 30))).toEqual([0, 0, -100, 0]);
  expect(shifts(dragBy(HEIGHTS, 3, -110))).toEqual([0, 50, 50, 0]);
});
