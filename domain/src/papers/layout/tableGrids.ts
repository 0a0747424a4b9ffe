import { countFrom, sumOf } from '../../lists';
import type { Bar, Fact, PaperCell, PaperRow, TableBlock } from '../paper';
import { columnWidths } from './columnWidths';
import { gridCell, gridRow, headlessGrid, inRowsOf, type Grid, type GridCell } from './grid';
import { textWidth, type Lettering } from './letterWidths';
import { CELL_PADDING, type Scale } from './metrics';
import { tableHead } from './tableHead';

const LABEL_SHARE = 0.45;
const TALLEST_EMPTY_ROW = 300;
const LEAST_FACT_AIR = 2.25;

function widthToHold(texts: readonly string[], lettering: Lettering): number {
  const widest = texts.reduce((most, text) => Math.max(most, textWidth(text, lettering)), 0);
  return widest + 4 * CELL_PADDING;
}

/** A short row is filled with empty cells, and a span stops at the last column. */
function bodyCells(
  row: readonly PaperCell[],
  widths: readonly number[],
  aligns: TableBlock['columns'],
  size: number,
): GridCell[] {
  const cells: GridCell[] = [];
  for (let column = 0; column < widths.length;) {
    const given = row[cells.length] ?? '';
    const cell = typeof given === 'string' ? { text: given } : given;
    const span = Math.max(1, Math.min(cell.span ?? 1, widths.length - column));
    cells.push(
      gridCell(cell.text, sumOf(widths.slice(column, column + span)), {
        size,
        span,
        bold: cell.bold,
        align: cell.align ?? aligns[column]?.align,
        padded: true,
        framed: !cell.open,
        shaded: cell.shaded,
      }),
    );
    column += span;
  }
  return cells;
}

export function tableGrid(table: TableBlock, width: number, scale: Scale): Grid {
  const { columns, underHeadings, minRowHeight = 0 } = table;
  const minHeight = Math.min(minRowHeight, TALLEST_EMPTY_ROW);
  const { air, table: size } = scale;
  const widths = columnWidths(table, width, size);

  function bodyRow(row: PaperRow, at: number) {
    if (Array.isArray(row)) {
      return gridRow(bodyCells(row, widths, columns, size), { air, minHeight });
    }
    const band: PaperCell = {
      text: row.band,
      span: columns.length,
      bold: true,
      shaded: true,
      align: 'center',
    };
    const keepWithNext = Array.isArray(table.rows[at + 1]);
    return gridRow(bodyCells([band], widths, columns, size), { air, keepWithNext });
  }

  const head = tableHead(columns, widths, scale);
  if (underHeadings) head.push(gridRow(bodyCells(underHeadings, widths, columns, size), { air }));
  // A table with no rows still shows its headings, over one empty row.
  const rows = (table.rows.length === 0 && head.length > 0 ? [[]] : table.rows).map(bodyRow);
  return { kind: 'table', widths, head, rows, gapAbove: scale.gap };
}

export function factsGrid(
  facts: readonly Fact[],
  perRow: number,
  width: number,
  scale: Scale,
): Grid {
  const rows = inRowsOf(perRow, facts);
  const columns = countFrom(0, Math.min(perRow, facts.length) - 1).flatMap((at) => {
    const labels = rows.map((row) => row[at]?.label ?? '');
    const wanted = widthToHold(labels, { size: scale.table, bold: true });
    return [{ width: Math.min(wanted, (width / perRow) * LABEL_SHARE) }, {}];
  });
  const cells = rows.map((row) =>
    row.flatMap(({ label, value }, at) => [
      { text: label, bold: true, shaded: true },
      { text: value, span: at === row.length - 1 ? columns.length : 1 },
    ]),
  );
  const air = Math.max(scale.air, LEAST_FACT_AIR);
  return tableGrid({ type: 'table', columns, rows: cells }, width, { ...scale, air });
}

export function barsGrid(
  bars: readonly Bar[],
  width: number,
  { table: size, air, gap }: Scale,
): Grid {
  const labelWidth = Math.min(
    widthToHold(
      bars.map(({ label }) => label),
      { size },
    ),
    width * LABEL_SHARE,
  );
  const valueStyle = { size, bold: true, padded: true, align: 'right' } as const;
  const valueWidth = Math.min(
    widthToHold(
      bars.map(({ value }) => value),
      valueStyle,
    ),
    width / 4,
  );

  const rows = bars.map(({ label, share, value }) => {
    const bar = Math.max(0, Math.min(1, share || 0));
    const cells = [
      gridCell(label, labelWidth, { size, padded: true }),
      gridCell('', width - labelWidth - valueWidth, { size, bar }),
      gridCell(value, valueWidth, valueStyle),
    ];
    return gridRow(cells, { air: Math.min(air, CELL_PADDING) });
  });
  return headlessGrid('table', rows, gap);
}
