import { sumOf } from '../../lists';
import { escapeHtml } from '../../text/escapeHtml';
import {
  mergedHeight,
  textOfCell,
  type CellStyle,
  type Grid,
  type GridCell,
  type GridRow,
} from '../layout/grid';
import { CELL_PADDING, leadingOf, PIXEL } from '../layout/metrics';

const PROSE_TAGS: Partial<Record<Grid['kind'], string>> = {
  letterhead: 'p',
  title: 'h1',
  heading: 'h2',
  text: 'p',
};

const points = (length: number) => `${Math.round(length * 100) / 100}pt`;
const typeOf = (size: number) => `font-size:${size}pt;line-height:${leadingOf(size)}pt`;

function classesOf({
  bold,
  align = 'left',
  padded,
  framed,
  shaded,
  rightToLeft,
}: CellStyle): string {
  return `class="${align}${bold ? ' b' : ''}${padded ? ' p' : ''}${framed ? ' f' : ''}${shaded ? ' s' : ''}${rightToLeft ? ' rtl' : ''}"`;
}

function contentOf(cell: GridCell, height: number): string {
  const { bar, rotated, leader } = cell.style;
  const text = escapeHtml(textOfCell(cell));
  if (bar !== undefined)
    return `<div class="bar"><div style="width:${points(bar * cell.width)}"></div></div>`;
  if (rotated)
    return `<div class="turn"><div style="width:${points(height - 2 * CELL_PADDING)}">${text}</div></div>`;
  return leader ? `<div class="leader">${text}</div>` : text;
}

function tableHtml({ kind, widths, head, rows }: Grid, size: number, style: string): string {
  function cellHtml(tag: string, cell: GridCell, { height }: GridRow): string {
    const { span = 1, merge, size: ownSize } = cell.style;
    if (merge === 'continues') return '';
    const attributes =
      classesOf(cell.style) +
      (span > 1 ? ` colspan="${span}"` : '') +
      (merge ? ' rowspan="2"' : '') +
      (ownSize === size ? '' : ` style="${typeOf(ownSize)}"`);
    return `<${tag} ${attributes}>${contentOf(cell, merge ? mergedHeight(head) : height)}</${tag}>`;
  }

  const rowsHtml = (tag: string, some: readonly GridRow[]) =>
    some
      .map((row) => {
        const height = `height:${points(row.height)}`;
        const air = points(Math.max(0, row.air - PIXEL) / 2);
        const attributes = row.fromTop
          ? `class="top" style="${height};--air:${air}"`
          : `style="${height}"`;
        return `<tr ${attributes}>${row.cells.map((cell) => cellHtml(tag, cell, row)).join('')}</tr>\n`;
      })
      .join('');

  const total = sumOf(widths);
  const columns = widths
    .map((width) => `<col style="width:${((100 * width) / total).toFixed(3)}%">`)
    .join('');
  const headHtml = head.length > 0 ? `<thead>${rowsHtml('th', head)}</thead>` : '';
  return `<table class="${kind}" ${style}><colgroup>${columns}</colgroup>${headHtml}<tbody>${rowsHtml('td', rows)}</tbody></table>`;
}

export function gridHtml(grid: Grid): string {
  const size = grid.rows[0]?.cells[0]?.style.size ?? 0;
  const style = `style="margin-top:${points(grid.gapAbove)};${typeOf(size)}"`;
  const tag = PROSE_TAGS[grid.kind];
  if (!tag) return tableHtml(grid, size, style);

  const lines = grid.rows.flatMap(({ cells, height }) =>
    cells.map((cell) => `<${tag} ${classesOf(cell.style)}>${contentOf(cell, height)}</${tag}>\n`),
  );
  const around = grid.kind === 'letterhead' ? 'header' : 'div';
  return `<${around} ${style}>${lines.join('')}</${around}>`;
}
