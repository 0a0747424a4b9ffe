import type { Sheet } from '../paper';

export type Orientation = Sheet['orientation'];

/** One CSS pixel in points. Heights are whole pixels, because WebKit rounds a table's rows. */
export const PIXEL = 0.75;
export const CELL_PADDING = 3;
export const RULE_WIDTH = 0.5;
export const SHADE = '#e8e8e8';
export const BAR_INK = '#555555';
export const FOOTER_SIZE = 7.5;
/** From the bottom margin down to the footer's line. */
export const FOOTER_DROP = 4;

function a4(width: number, height: number, side: number, top: number, bottom: number) {
  const inner = { innerWidth: width - 2 * side, innerHeight: height - top - bottom };
  return { width, height, side, top, bottom, ...inner };
}

export const PAGE_FRAMES = {
  portrait: a4(595, 842, 42, 36, 42),
  landscape: a4(842, 595, 30, 24, 31),
} satisfies Record<Orientation, unknown>;
export type PageFrame = (typeof PAGE_FRAMES)[Orientation];

/** Type sizes and spacing. `air` is what a row has above and below its lines together. */
export type Scale = {
  title: number;
  text: number;
  table: number;
  air: number;
  gap: number;
  signingRoom: number;
};

const REGULAR: Scale = { title: 11, text: 10, table: 9, air: 6, gap: 9, signingRoom: 30 };
const CLOSE: Scale = { title: 10, text: 9, table: 9, air: 3, gap: 6.75, signingRoom: 24 };
const CLOSER: Scale = { ...CLOSE, title: 9, air: 1.5, gap: 4.5, signingRoom: 21 };
const CLOSEST: Scale = { ...CLOSER, table: 8.5 };
const COMPACT: Scale = { ...CLOSE, table: 8, air: 3.75 };
const SNUG: Scale = { ...CLOSER, table: 8, air: 2.25, signingRoom: 18 };
const TIGHT: Scale = { title: 8, text: 8, table: 8, air: 0.75, gap: 3, signingRoom: 15 };
const TIGHTEST: Scale = { ...TIGHT, text: 7.5, table: 7.5, signingRoom: 12 };

/**
 * A sheet takes the first of these, unless a later one brings it down to a single page.
 * Spacing gives way before type does.
 */
export function scalesFor({ blocks }: Sheet): [Scale, ...Scale[]] {
  const dense = blocks.some((block) => block.type === 'table' && block.dense);
  return dense ? [COMPACT, SNUG, TIGHT, TIGHTEST] : [REGULAR, CLOSE, CLOSER, CLOSEST, SNUG];
}

export const wholePixels = (length: number): number => Math.round(length / PIXEL) * PIXEL;

/** Running text is set more openly than the small type of tables. */
export const leadingOf = (size: number): number => wholePixels(size * (size < 9 ? 1.2 : 1.28));
