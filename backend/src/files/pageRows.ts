import { groupInto } from '@divit/domain/lists';

/** A run of text on a page. `baseline` grows downwards, and `size` is the type's height. */
export type TextRun = { text: string; left: number; right: number; baseline: number; size: number };

type Span = Pick<TextRun, 'left' | 'right'>;
type PageCell = Span & { runs: TextRun[] };
type Line = { top: number; bottom: number; size: number; runs: TextRun[] };

// All in multiples of the type's height.
const SAME_LINE = 0.75;
const WRAPPED_LINE = 1.5;
const WORD_GAP = 0.15;
const CELL_GAP = 0.6;

function linesOf(runs: readonly TextRun[]): Line[] {
  const lines: Line[] = [];
  for (const run of runs.toSorted((a, b) => a.baseline - b.baseline)) {
    const line = lines.at(-1);
    if (line && run.baseline - line.bottom <= SAME_LINE * run.size) {
      line.runs.push(run);
      line.bottom = run.baseline;
    } else {
      lines.push({ top: run.baseline, bottom: run.baseline, size: run.size, runs: [run] });
    }
  }
  return lines;
}

const isNumeral = ({ text }: TextRun) => /^\d+$/.test(text);

/** A table's row has a number in it. A line with none, closer to one than rows are, is its overflow. */
function withWrapsJoined(lines: readonly Line[]): TextRun[][] {
  const numbered = lines.map((line) => line.runs.some(isNumeral));
  const gapAbove = (index: number) =>
    (lines[index]?.top ?? Infinity) - (lines[index - 1]?.bottom ?? -Infinity);
  const rowGap = lines.reduce(
    (least, _, index) =>
      numbered[index] && numbered[index - 1] ? Math.min(least, gapAbove(index)) : least,
    Infinity,
  );

  const rows = groupInto(lines.entries(), ([index, { size }]) => {
    const [above, below] = [gapAbove(index), gapAbove(index + 1)];
    const nearest = above <= below ? index - 1 : index + 1;
    const isClose = Math.min(above, below) < Math.min(rowGap - 0.5, WRAPPED_LINE * size);
    return !numbered[index] && numbered[nearest] && isClose && rowGap < Infinity ? nearest : index;
  });
  return [...rows.values()].map((row) => row.flatMap(([, line]) => line.runs));
}

function cellsOf(runs: readonly TextRun[]): PageCell[] {
  const cells: PageCell[] = [];
  for (const run of runs.toSorted((a, b) => a.left - b.left)) {
    const cell = cells.at(-1);
    // A right-aligned number all but touches the name in the next column.
    const nameAfterNumber = cell?.runs[0] && isNumeral(cell.runs[0]) && /^\p{L}/u.test(run.text);
    if (cell && run.left - cell.right < (nameAfterNumber ? WORD_GAP : CELL_GAP) * run.size) {
      cell.runs.push(run);
      cell.right = Math.max(cell.right, run.right);
    } else {
      cells.push({ left: run.left, right: run.right, runs: [run] });
    }
  }
  return cells;
}

function textOf(cell: PageCell): string {
  const lineText = ({ runs }: Line) =>
    runs
      .sort((a, b) => a.left - b.left)
      .map(({ text, left, size }, index) =>
        left - (runs[index - 1]?.right ?? left) > WORD_GAP * size ? ` ${text}` : text,
      )
      .join('');
  return linesOf(cell.runs).map(lineText).join(' ');
}

/** Negative where they overlap. */
const gapBetween = (a: Span, b: Span) => Math.max(a.left, b.left) - Math.min(a.right, b.right);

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
    row.push(...Array<string>(skipped).fill(''), textOf(cell));
  });
  return row;
}

/** Rebuilds the rows and columns of the tables that pages show. */
export function rowsOfPages(pages: readonly TextRun[][]): string[][] {
  let columns: Span[] = [];
  return pages.flatMap((runs) => {
    const rows = withWrapsJoined(linesOf(runs)).map(cellsOf);
    const own = columnsOf(rows);
    // A table that goes on with no headings keeps its columns, even one that is empty on this page.
    const goesOn =
      own.length < columns.length &&
      own.every((span) => columns.some((column) => gapBetween(span, column) < 0));
    if (!goesOn) columns = own;
    return rows.map((cells) => placed(cells, columns));
  });
}
