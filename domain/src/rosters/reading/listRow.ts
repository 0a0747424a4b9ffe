import { cleanLine } from '../../text/text';

/** A row of a list, under the number that a spreadsheet or an editor shows for it. */
export type ListRow = { row: number; cells: string[] };

export type Guardian = 'parent' | 'mother' | 'father';
export type Contact = { who: Guardian; name: string; phone: string };

/** What a row says about one student, as it is written and before any of it is checked. */
export type Entry = {
  source: ListRow;
  /** Null when the row has numbers, but none that can be taken for the school number. */
  number: string | null;
  fullName: string;
  className: string;
  relation: string;
  contacts: Contact[];
};

/** Far more than any name needs. It bounds the work that one cell can cause. */
export const LONGEST_CELL = 400;

// Eleven digits that do not start with 0, as a phone's would: plain, grouped or partly starred.
const NATIONAL_ID = /(?<![\d+*])[1-9](?:[\d*]{10}|\d\d([ .-])\d{3}\1\d{3}\1\d\d)(?![\d*])/g;
/** Stands in a cell that held only a national ID, which is thus neither empty nor of any use. */
const DROPPED = '*0*';

function cleanCell(written: string): string {
  if (written === '') return '';
  // Exports wrap a value as ="012", and teachers type '012, to keep its zeros from Excel.
  const cell = cleanLine(written.slice(0, LONGEST_CELL)).replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  const kept = cell.replace(NATIONAL_ID, '');
  return kept === cell ? cell : cleanLine(kept.replace('()', '')) || DROPPED;
}

/** The rows that hold anything. National IDs go here, before any other step can see them. */
export function listRows(table: readonly string[][]): ListRow[] {
  return table
    .map((cells, index) => ({ row: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

export const filledCells = ({ cells }: ListRow): string[] => cells.filter(Boolean);
