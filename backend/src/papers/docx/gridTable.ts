import { sumOf } from '@divit/domain/lists';
import type { Grid, GridCell, GridRow } from '@divit/domain/papers/layout/grid';
import { CELL_PADDING, RULE_WIDTH, SHADE } from '@divit/domain/papers/layout/metrics';
import { Table, TableCell, TableRow, type IBorderOptions, type Paragraph } from 'docx';
import { cellParagraph, twips } from './paragraphs';

const RULED: IBorderOptions = { style: 'single', size: RULE_WIDTH * 8, color: '000000' };
const UNRULED: IBorderOptions = { style: 'nil' };

const allRound = (line: IBorderOptions) => ({ top: line, bottom: line, left: line, right: line });

function closingRow(widths: readonly number[], children: (Paragraph | Table)[]): TableRow {
  const cell = new TableCell({
    children,
    columnSpan: widths.length,
    width: { size: twips(sumOf(widths)), type: 'dxa' },
    margins: { left: 0, right: 0 },
    borders: { left: UNRULED, right: UNRULED, bottom: UNRULED },
  });
  return new TableRow({ cantSplit: true, children: [cell] });
}

/** `whole` holds the rows that the layout kept on one page. Word may divide only the others. */
export function gridTable(
  { kind, widths, head, rows }: Grid,
  whole: ReadonlySet<GridRow>,
  closing: (Paragraph | Table)[] = [],
): Table {
  const ruledThroughout = rows.every(({ cells }) => cells.every(({ style }) => style.framed));
  const line = ruledThroughout ? RULED : UNRULED;
  const padding = Math.max(0, (rows[0]?.air ?? 0) - RULE_WIDTH);

  function tableCell(cell: GridCell, { fromTop, keepWithNext }: GridRow): TableCell {
    const { span = 1, merge, shaded, framed, rotated } = cell.style;
    return new TableCell({
      width: { size: twips(cell.width), type: 'dxa' },
      children: [cellParagraph(cell, keepWithNext ? { keepNext: true } : {})],
      ...(!fromTop && { verticalAlign: 'center' }),
      ...(span > 1 && { columnSpan: span }),
      ...(merge && { verticalMerge: merge === 'starts' ? 'restart' : 'continue' }),
      ...(shaded && { shading: { type: 'clear', fill: SHADE } }),
      ...(framed && !ruledThroughout && { borders: allRound(RULED) }),
      ...(rotated && { textDirection: 'btLr', margins: { left: 0, right: 0 } }),
    });
  }

  const tableRow = (row: GridRow, heads: boolean) =>
    new TableRow({
      children: row.cells.map((cell) => tableCell(cell, row)),
      ...(row.minHeight > padding && {
        height: { value: twips(row.minHeight - padding), rule: 'atLeast' },
      }),
      cantSplit: heads || (kind === 'table' && whole.has(row)),
      ...(heads && { tableHeader: true }),
    });

  // Rounded down, or the rows of a full page would add up to more than it holds.
  const [beside, above] = [twips(CELL_PADDING - RULE_WIDTH), Math.floor(twips(padding) / 2)];
  return new Table({
    layout: 'fixed',
    alignment: 'center',
    width: { size: twips(sumOf(widths)), type: 'dxa' },
    columnWidths: widths.map(twips),
    margins: { left: beside, right: beside, top: above, bottom: above },
    borders: { ...allRound(line), insideHorizontal: line, insideVertical: line },
    rows: [
      ...head.map((row) => tableRow(row, true)),
      ...rows.map((row) => tableRow(row, false)),
      ...(closing.length > 0 ? [closingRow(widths, closing)] : []),
    ],
  });
}
