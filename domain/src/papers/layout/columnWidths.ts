import { sumOf } from '../../lists';
import type { PaperCell, PaperColumn, TableBlock } from '../paper';
import { CELL_PADDING, leadingOf } from './metrics';
import { widestWord } from './wrapText';

const LEAST_PER_WEIGHT = 30;
/** The share of a table that fixed columns keep even when the others are short of room. */
const FIXED_SHARE = 0.6;
/** No column is widened further than this for the sake of one word. */
const LONGEST_WHOLE_WORD = 96;
const ROUNDING_ROOM = 0.1;

function askedWidths(columns: readonly PaperColumn[], total: number): number[] {
  const fixed = sumOf(columns.map(({ width = 0 }) => width));
  const weights = sumOf(columns.map(({ width, weight = 1 }) => (width ? 0 : weight)));
  const allowed = Math.max(total - weights * LEAST_PER_WEIGHT, total * FIXED_SHARE);
  const forFixed = weights === 0 ? total : Math.min(fixed, allowed);
  return columns.map(({ width, weight = 1 }) =>
    width ? (width * forFixed) / fixed : (weight * (total - forFixed)) / weights,
  );
}

/** What each column needs so that none of its words is cut. */
function neededWidths({ columns, rows }: TableBlock, size: number): number[] {
  const [plain, bold] = [{ size }, { size, bold: true }];
  const widest = columns.map(({ heading = '', rotated }) =>
    rotated ? leadingOf(size) : widestWord(heading, bold),
  );

  function allowFor(cell: PaperCell, at: number) {
    const text = typeof cell === 'string' ? cell : cell.text;
    const soFar = widest[at] ?? 0;
    // No letter is much wider than an em, so most cells need no measuring.
    if (soFar >= Math.min(text.length * size, LONGEST_WHOLE_WORD)) return;
    widest[at] = Math.max(
      soFar,
      widestWord(text, typeof cell !== 'string' && cell.bold ? bold : plain),
    );
  }
  for (const row of rows)
    if (Array.isArray(row) && row.length === columns.length) row.forEach(allowFor);

  return widest.map(
    (width) => Math.min(width, LONGEST_WHOLE_WORD) + 2 * CELL_PADDING + ROUNDING_ROOM,
  );
}

/** The widths that a form asks for, with room moved from columns that can spare it to any too narrow. */
export function columnWidths(table: TableBlock, total: number, size: number): number[] {
  const needed = neededWidths(table, size);
  const columns = askedWidths(table.columns, total).map((width, at) => {
    const over = width - (needed[at] ?? 0);
    const fixed = table.columns[at]?.width !== undefined;
    return { width, fixed, lack: Math.max(0, -over), spare: Math.max(0, over) };
  });
  const lacking = sumOf(columns.map(({ lack }) => lack));
  const spareIn = (some: typeof columns) => sumOf(some.map(({ spare }) => spare));
  const flexible = columns.filter(({ fixed }) => !fixed);
  const givers = spareIn(flexible) >= lacking ? flexible : columns;
  const offered = spareIn(givers);
  const moved = Math.min(lacking, offered);

  return columns.map((column) => {
    if (moved === 0) return column.width;
    const given = givers.includes(column) ? column.spare / offered : 0;
    return column.width + moved * (column.lack / lacking - given);
  });
}
