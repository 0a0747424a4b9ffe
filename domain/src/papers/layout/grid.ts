import { cleanText } from '../../text/text';
import type { Align } from '../paper';
import type { Lettering } from './letterWidths';
import { CELL_PADDING, leadingOf, wholePixels } from './metrics';
import { wrapText } from './wrapText';

export type CellStyle = Lettering & {
  align?: Align;
  /** Has padding. Only a table's cells do. */
  padded?: boolean;
  framed?: boolean;
  shaded?: boolean;
  rotated?: boolean;
  /** Wholly in Arabic or Hebrew letters, so its numbers and punctuation go from the right too. */
  rightToLeft?: boolean;
  span?: number;
  /** A heading beside grouped ones covers two rows: it `starts` in one and `continues` in the next. */
  merge?: 'starts' | 'continues';
  /** Draws a bar over this share of its width. */
  bar?: number;
  /** Dots run on from the text to the cell's end. */
  leader?: boolean;
  /** The text is the page number of the sheet with this index. */
  pageOfSheet?: number;
};

export type GridCell = { style: CellStyle; width: number; lines: string[] };

export type GridRow = {
  cells: GridCell[];
  height: number;
  /** The height that it keeps however little its cells hold. */
  minHeight: number;
  air: number;
  /** Text starts at the top instead of being centred in the row's height. */
  fromTop: boolean;
  keepWithNext: boolean;
};

/** What every block comes down to: measured rows of cells, under heading rows that repeat. */
export type Grid = {
  kind: 'letterhead' | 'title' | 'heading' | 'text' | 'bullets' | 'numbers' | 'box' | 'table';
  widths: number[];
  head: GridRow[];
  rows: GridRow[];
  gapAbove: number;
};

/** Rows with more lines than this read better from the top. */
const CENTRED_LINES = 16;
const PLAIN_TEXT = /^[\n -~À-ž]*$/;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_LETTER = /[A-Za-zÀ-ÖØ-öø-ʯ\u0370-\u058f]/;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT_LETTER.test(text);
export const insetOf = ({ padded }: CellStyle): number => (padded ? CELL_PADDING : 0);
export const textOfCell = ({ lines }: GridCell): string => lines.join('').trimEnd();

export const printable = (text: string): string =>
  PLAIN_TEXT.test(text) ? text : cleanText(text).replace(/\t/g, ' ');

export function gridCell(text: string, width: number, style: CellStyle): GridCell {
  const lines = wrapText(printable(text), width - 2 * insetOf(style), style);
  const rightToLeft = hasRightToLeft(text) && !LEFT_TO_RIGHT_LETTER.test(text);
  return { style: rightToLeft ? { ...style, rightToLeft } : style, width, lines };
}

export const linesIn = (cells: readonly GridCell[]): number =>
  cells.reduce((most, { lines }) => Math.max(most, lines.length), 0);

export const textHeight = ({ lines, style }: GridCell): number =>
  lines.length * leadingOf(style.size);

export type RowOptions = Partial<Omit<GridRow, 'cells' | 'height'>>;

export function gridRow(cells: GridCell[], options: RowOptions = {}): GridRow {
  const { air = 0, minHeight = 0, keepWithNext = false } = options;
  const tallest = cells.reduce(
    (most, cell) =>
      cell.style.rotated || cell.style.merge ? most : Math.max(most, textHeight(cell)),
    0,
  );
  const height = Math.max(wholePixels(minHeight), tallest + air);
  const fromTop = options.fromTop ?? linesIn(cells) > CENTRED_LINES;
  return { cells, height, minHeight, air, fromTop, keepWithNext };
}

/** The height of a heading that `starts` in the first row and `continues` in the second. */
export const mergedHeight = ([upper, lower]: readonly GridRow[]): number =>
  (upper?.height ?? 0) + (lower?.height ?? 0);

export function headlessGrid(kind: Grid['kind'], rows: GridRow[], gapAbove: number): Grid {
  return { kind, widths: rows[0]?.cells.map(({ width }) => width) ?? [], head: [], rows, gapAbove };
}

export function inRowsOf<Item>(length: number, items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );
}
