/** A row on its way: where it started, how far it has come and where it would land. */
export type Drag = { from: number; to: number; offset: number; height: number };

/** A row passes a neighbour once it has covered half of it. Rows may differ in height. */
export function dragBy(heights: readonly number[], from: number, offset: number): Drag {
  'worklet';
  const step = offset < 0 ? -1 : 1;
  let to = from;
  let left = Math.abs(offset);
  while (left > (heights[to + step] ?? Infinity) / 2) {
    to += step;
    left -= heights[to] ?? 0;
  }
  return { from, to, offset, height: heights[from] ?? 0 };
}

/** How far another row steps aside for the dragged one. */
export function stepAside({ from, to, height }: Drag, index: number): number {
  'worklet';
  if (from < index && index <= to) return -height;
  return to <= index && index < from ? height : 0;
}
