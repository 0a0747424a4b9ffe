import { groupInto } from '@divit/domain/lists';
import type { Letter } from './letters';

export type Span = Pick<Letter, 'left' | 'right'>;
/** A cell's text, from its first line's baseline down to its last one's. */
export type PageCell = Letter & { lastBaseline: number };

// All in multiples of the type's height.
const WIDEST_KERNING = 0.15;
const WIDEST_SPACE = 0.6;
const DEEPEST_OVERLAP = 0.3;
const WIDEST_LEADING = 1.6;

/** Negative where they overlap. */
export const gapBetween = (a: Span, b: Span): number =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** Where a page draws its spaces, any gap that is not one is the edge of a cell. */
function runsOf(letters: readonly Letter[]): Letter[] {
  const drawsSpaces = letters.some(({ text }) => text === ' ');
  const runs: Letter[] = [];
  letters.forEach((letter, index) => {
    const run = runs.at(-1);
    const isLevel = run && Math.abs(letter.baseline - run.baseline) < letter.size / 2;
    const gap = isLevel ? (letter.left - run.right) / letter.size : Infinity;
    const atSpace = !drawsSpaces || letter.text === ' ' || letters[index - 1]?.text === ' ';
    if (run && gap > -DEEPEST_OVERLAP && gap < (atSpace ? WIDEST_SPACE : WIDEST_KERNING)) {
      run.text += gap < WIDEST_KERNING ? letter.text : ` ${letter.text}`;
      run.right = letter.right;
    } else if (letter.text.trim()) {
      runs.push({ ...letter });
    }
  });
  return runs;
}

const hasDigit = ({ text }: Letter) => /\d/.test(text);

/** A table is drawn cell by cell, so the lines of a name that wraps come one straight after another. */
export function cellsOf(letters: readonly Letter[]): PageCell[] {
  const runs = runsOf(letters);
  const lineOf = ({ baseline }: Letter) => Math.round(baseline);
  const lines = groupInto(runs, lineOf);
  const numberedLines = new Set(runs.filter(hasDigit).map(lineOf));

  function wraps(cell: PageCell, run: Letter, before?: PageCell): boolean {
    const drop = (run.baseline - cell.lastBaseline) / run.size;
    const isBelow = drop > 0.5 && drop < WIDEST_LEADING && gapBetween(cell, run) < 0;
    const isInRow =
      lines.get(lineOf(cell))?.length !== 1 || (!!before && before.right <= cell.left);
    const isNextRow = numberedLines.has(lineOf(cell)) && numberedLines.has(lineOf(run));
    return isBelow && isInRow && !isNextRow && !hasDigit(cell) && !hasDigit(run);
  }

  const cells: PageCell[] = [];
  for (const run of runs) {
    const cell = cells.at(-1);
    if (cell && wraps(cell, run, cells.at(-2))) {
      cell.text += ` ${run.text}`;
      cell.lastBaseline = run.baseline;
    } else {
      cells.push({ ...run, lastBaseline: run.baseline });
    }
  }
  return cells;
}
