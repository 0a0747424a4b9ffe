import { sumOf } from '../../lists';
import { gridRow, linesIn, type Grid, type GridRow } from './grid';
import { leadingOf } from './metrics';

/** The fewest lines that a divided row leaves on either page. */
const LEAST_LINES = 2;

type Entry = {
  grid: Grid;
  row: GridRow;
  /** The height of what must come after it on the same page. */
  followedBy: number;
};

const headHeight = ({ head }: Grid) => sumOf(head.map(({ height }) => height));
const leadingIn = ({ cells }: GridRow) => leadingOf(cells[0]?.style.size ?? 0);
const hasLinesToDivide = ({ cells }: GridRow) => linesIn(cells) >= 2 * LEAST_LINES;

/** Running text may always go on overleaf, a table's row only when no page could hold it. */
function mayDivide({ grid, row, followedBy }: Entry, pageHeight: number): boolean {
  const overlong = headHeight(grid) + row.height + followedBy > pageHeight;
  return hasLinesToDivide(row) && (grid.kind !== 'table' || overlong);
}

function entriesOf(grids: readonly Grid[], pageHeight: number): Entry[] {
  const entries = grids.flatMap((grid) => grid.rows.map((row) => ({ grid, row, followedBy: 0 })));
  entries.reduceRight<Entry | undefined>((next, entry) => {
    if (next && entry.row.keepWithNext) {
      const opening = next.grid === entry.grid ? 0 : next.grid.gapAbove + headHeight(next.grid);
      const least = mayDivide(next, pageHeight)
        ? LEAST_LINES * leadingIn(next.row) + next.row.air
        : next.row.height + next.followedBy;
      // What cannot share a page with anything is not waited for.
      entry.followedBy = opening + least < pageHeight * 0.9 ? opening + least : 0;
    }
    return entry;
  }, undefined);
  return entries;
}

function linesOf(row: GridRow, start: number, end?: number): GridRow {
  const cells = row.cells.map((cell) => ({ ...cell, lines: cell.lines.slice(start, end) }));
  return gridRow(cells, { air: row.air, fromTop: true });
}

/** Deals a sheet's rows out over pages. Each page has its own copy of a grid that runs on. */
export function breakPages(grids: readonly Grid[], pageHeight: number): Grid[][] {
  let page: Grid[] = [];
  const pages = [page];
  let used = 0;
  let open: Grid | undefined;
  /** The page holds more than titles and headings, so it may end here. */
  let mayEnd = false;

  const gapAbove = (grid: Grid) => (page.length > 0 || pages.length === 1 ? grid.gapAbove : 0);
  const opening = (grid: Grid) => (grid === open ? 0 : gapAbove(grid) + headHeight(grid));

  function place(grid: Grid, row: GridRow) {
    used += opening(grid) + row.height;
    if (grid !== open) page.push({ ...grid, gapAbove: gapAbove(grid), rows: [] });
    page.at(-1)?.rows.push(row);
    open = grid;
    mayEnd ||= !row.keepWithNext;
  }

  /** Puts what it can of a row on the page, and gives back what is left for the next. */
  function placePart(entry: Entry): GridRow | undefined {
    const { grid, row, followedBy } = entry;
    const room = pageHeight - used - opening(grid);
    if (row.height + followedBy > room) {
      const fitting = Math.floor((room - row.air) / leadingIn(row));
      const cut = Math.min(fitting, linesIn(row.cells) - LEAST_LINES);
      if (cut >= LEAST_LINES && (!mayEnd || mayDivide(entry, pageHeight))) {
        place(grid, linesOf(row, 0, cut));
        return linesOf(row, cut);
      }
      if (mayEnd || (row.height > room && page.length > 0)) return row;
    }
    place(grid, row);
    return undefined;
  }

  for (const entry of entriesOf(grids, pageHeight)) {
    for (let row = placePart(entry); row; row = placePart({ ...entry, row })) {
      [page, used, open, mayEnd] = [[], 0, undefined, false];
      pages.push(page);
    }
  }
  return pages;
}
