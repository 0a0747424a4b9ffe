import { sumOf } from '../../lists';
import type { PaperColumn } from '../paper';
import {
  gridCell,
  gridRow,
  printable,
  textHeight,
  type CellStyle,
  type GridCell,
  type GridRow,
} from './grid';
import { CELL_PADDING, leadingOf, PIXEL, type Scale } from './metrics';
import { widestWord, wrapText } from './wrapText';

const LENGTH_STEP = 6;
/** Past this length a rotated heading takes smaller type instead of a taller row. */
const LONG_ROTATED = 130;
const SMALLEST_ROTATED = 7;
const LEAST_AIR = 3;

const headingStyle = (size: number): CellStyle => ({
  size,
  bold: true,
  align: 'center',
  padded: true,
  framed: true,
  shaded: true,
});

/** The shortest run in which a rotated heading's lines fit side by side in its column. */
function rotatedRun(text: string, width: number, size: number): { size: number; length: number } {
  const lettering = { size, bold: true };
  const lineCount = Math.max(1, Math.floor((width - PIXEL) / leadingOf(size)));
  let length = Math.ceil(Math.min(widestWord(text, lettering), LONG_ROTATED));
  while (wrapText(text, length, lettering).length > lineCount) length += LENGTH_STEP;
  return length > LONG_ROTATED && size > SMALLEST_ROTATED
    ? rotatedRun(text, width, size - 0.5)
    : { size, length };
}

/** A line break stays in a rotated heading only where its column has lines to spare. */
function rotatedText(heading: string, width: number, size: number): string {
  const parts = printable(heading).split('\n');
  return parts.join(width >= (parts.length + 2) * leadingOf(size) ? '\n' : ' ');
}

function headingCells(columns: readonly PaperColumn[], widths: readonly number[], size: number) {
  const headings = columns.map(({ heading = '', rotated }, at) => {
    const width = widths[at] ?? 0;
    const text = rotated ? rotatedText(heading, width, size) : heading;
    return { text, width, run: rotated ? rotatedRun(text, width, size) : undefined };
  });
  const length = Math.max(0, ...headings.map(({ run }) => run?.length ?? 0));

  return headings.map(({ text, width, run }) => {
    if (!run) {
      const cell = gridCell(text, width, headingStyle(size));
      return { cell, height: textHeight(cell) };
    }
    const style: CellStyle = { ...headingStyle(run.size), align: 'left', rotated: true };
    const cell: GridCell = { style, width, lines: wrapText(text, length, style) };
    return { cell, height: length + 2 * CELL_PADDING };
  });
}

export function tableHead(
  columns: readonly PaperColumn[],
  widths: readonly number[],
  scale: Scale,
): GridRow[] {
  if (!columns.some(({ heading, group }) => heading || group)) return [];
  const air = Math.max(scale.air, LEAST_AIR);
  const headings = headingCells(columns, widths, scale.table);
  const rowOf = (cells: GridCell[], heights: number[]) =>
    gridRow(cells, { air, fromTop: false, minHeight: Math.max(0, ...heights) + air });
  const groupAt = (at: number) => columns[at]?.group;

  if (!columns.some(({ group }) => group)) {
    return [
      rowOf(
        headings.map(({ cell }) => cell),
        headings.map(({ height }) => height),
      ),
    ];
  }

  const groups = headings.flatMap(({ cell }, at): GridCell[] => {
    const group = groupAt(at);
    if (!group) return [{ ...cell, style: { ...cell.style, merge: 'starts' } }];
    if (group === groupAt(at - 1)) return [];
    let span = 1;
    while (groupAt(at + span) === group) span++;
    const width = sumOf(widths.slice(at, at + span));
    return [gridCell(group, width, { ...headingStyle(scale.table), span })];
  });
  const upper = rowOf(groups, []);
  const lower = rowOf(
    headings.map(({ cell }, at) =>
      groupAt(at) ? cell : gridCell('', cell.width, { ...cell.style, merge: 'continues' }),
    ),
    headings.map(({ height }, at) => (groupAt(at) ? height : height - upper.height)),
  );
  return [upper, lower];
}
