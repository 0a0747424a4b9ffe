import { groupInto } from '../lists';

// A comma also turns up in sentences and decimals, so it has to win by a margin.
const SEPARATOR_WEIGHTS = { '\t': 1, ';': 1, '|': 1, ',': 0.9 };
const SAMPLE_LENGTH = 64_000;
const EXCEL_SEPARATOR_LINE = /^sep=(.)(?=\n)/;

/** How well a separator cuts the lines: into several filled cells, and the same number each time. */
function fitOf(lines: readonly string[], separator: string): number {
  const rows = lines
    .map((line) => line.split(separator))
    .filter((cells) => cells.filter((cell) => cell.trim()).length > 1);
  const ofOneWidth = [...groupInto(rows, (cells) => cells.length).values()];
  return rows.length + Math.max(0, ...ofOneWidth.map((group) => group.length));
}

function separatorOf(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '_')
    .split('\n');
  return Object.entries(SEPARATOR_WEIGHTS)
    .map(([separator, weight]) => ({ separator, fit: weight * fitOf(lines, separator) }))
    .reduce((best, next) => (next.fit > best.fit ? next : best)).separator;
}

type Cell = { value: string; /** Where its separator or line break stands. */ end: number };

function plainCell(text: string, start: number, separator: string): Cell {
  let end = start;
  while (end < text.length && text[end] !== separator && text[end] !== '\n') end++;
  return { value: text.slice(start, end), end };
}

/** None when the quote is never closed or text follows it: it is then part of what was typed. */
function quotedCell(text: string, start: number, separator: string): Cell | undefined {
  let open = start;
  while (text[open] === ' ') open++;
  if (text[open] !== '"') return undefined;

  let close = text.indexOf('"', open + 1);
  while (close !== -1 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
  if (close === -1) return undefined;

  const { value: trailing, end } = plainCell(text, close + 1, separator);
  if (trailing.trim()) return undefined;
  return { value: text.slice(open + 1, close).replaceAll('""', '"'), end };
}

/**
 * Cuts pasted cells or a CSV file's text into rows of trimmed cells, at tabs, semicolons, bars or
 * commas. An empty line stays as `['']`, so that rows keep the numbers that a spreadsheet shows.
 */
export function splitTable(pasted: string): string[][] {
  const whole = pasted.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const separator = EXCEL_SEPARATOR_LINE.exec(whole)?.[1] ?? separatorOf(whole);
  const text = whole.replace(EXCEL_SEPARATOR_LINE, '');

  const rows: string[][] = [];
  let row: string[] = [];
  for (let start = 0; start < text.length || row.length > 0;) {
    const { value, end } = quotedCell(text, start, separator) ?? plainCell(text, start, separator);
    row.push(value.trim());
    start = end + 1;
    if (text[end] === separator) continue;
    rows.push(row);
    row = [];
  }
  return rows;
}
