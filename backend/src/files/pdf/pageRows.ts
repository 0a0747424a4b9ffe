import { gapBetween, type PageCell, type Span } from './pageCells';

/** How far apart the baselines of one row may be, in multiples of the type's height. */
const SAME_ROW = 0.75;

/** Cells that stand level with one another, from the left. */
function rowsOf(cells: readonly PageCell[]): PageCell[][] {
  const rows: PageCell[][] = [];
  let bottom = -Infinity;
  for (const cell of cells.toSorted((a, b) => a.baseline - b.baseline)) {
    if (cell.baseline - bottom > cell.size * SAME_ROW) rows.push([]);
    rows.at(-1)?.push(cell);
    bottom = Math.max(bottom, cell.lastBaseline);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** Where each column lies, going by the rows that fill the most of them. */
function columnsOf(rows: readonly PageCell[][]): Span[] {
  return rows.reduce<Span[]>((columns, cells) => {
    if (cells.length !== columns.length) return cells.length > columns.length ? cells : columns;
    return columns.map(({ left, right }, index) => ({
      left: Math.min(left, cells[index]?.left ?? left),
      right: Math.max(right, cells[index]?.right ?? right),
    }));
  }, []);
}

/** A PDF leaves empty cells out, so each filled one goes to the nearest column that keeps their order. */
function placed(cells: readonly PageCell[], columns: readonly Span[]): string[] {
  const row: string[] = [];
  cells.forEach((cell, index) => {
    const distances = columns
      .slice(row.length, columns.length - cells.length + index + 1)
      .map((column) => gapBetween(column, cell));
    const skipped = distances.indexOf(Math.min(...distances));
    row.push(...Array<string>(skipped).fill(''), cell.text.normalize('NFKC'));
  });
  return row;
}

/** Rebuilds the rows and columns of the tables that pages show. */
export function rowsOfPages(pages: readonly PageCell[][]): string[][] {
  let columns: Span[] = [];
  return pages.flatMap((page) => {
    const rows = rowsOf(page);
    const own = columnsOf(rows);
    // A table that goes on with no headings keeps its columns, even one that is empty on this page.
    const goesOn =
      own.length < columns.length &&
      own.every((span) => columns.some((column) => gapBetween(span, column) < 0));
    if (!goesOn) columns = own;
    return rows.map((cells) => placed(cells, columns));
  });
}
