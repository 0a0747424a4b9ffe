import type { NamedTable } from '@divit/domain/tables/table';
import { read, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { oversizedFile } from './fileRefusal';
import { checkExtent, MAX_UNPACKED_MB } from './tableLimits';
import { unzipWhole } from './unzipWhole';

export type TableOptions = { fillMerged?: boolean };

const VALUES_ONLY = {
  raw: true,
  cellDates: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/**
 * SheetJS inflates whatever a workbook holds. fflate stops at each part's declared size, so the
 * parts are unpacked here within a cap, and handed on with no compression.
 */
export function withinUnpackedCap(zipped: Uint8Array): Uint8Array {
  let megabytes = 0;
  const parts = unzipWhole(zipped, ({ size, originalSize }) => {
    megabytes += Math.max(size, originalSize) / 2 ** 20;
    if (megabytes <= MAX_UNPACKED_MB) return true;
    throw oversizedFile('unpacks_too_large', { limit: MAX_UNPACKED_MB });
  });
  return zipSync(parts, { level: 0 });
}

function cellText({ t: type, v: value }: CellObject): string {
  if (value instanceof Date) return (value.toJSON() ?? '').slice(0, 10);
  return type === 'e' ? '' : String(value ?? '').trim();
}

function setCell(row: string[], column: number, text: string): void {
  while (row.length < column) row.push('');
  row[column] = text;
}

/** Walks the filled cells and not the sheet's range, which can claim billions of empty ones. */
function rowsOf(sheet: WorkSheet, used: { rows: number; cells: number }): string[][] {
  const rows: string[][] = [];
  for (const address of Object.keys(sheet)) {
    const text = address.startsWith('!') ? '' : cellText(sheet[address] as CellObject);
    if (text === '') continue;
    const { r: rowIndex, c: column } = utils.decode_cell(address);
    const row = rows[rowIndex] ?? [];
    used.rows += Math.max(0, rowIndex + 1 - rows.length);
    used.cells += Math.max(0, column + 1 - row.length);
    checkExtent({ ...used, columns: column + 1 });

    while (rows.length < rowIndex) rows.push([]);
    setCell(row, column, text);
    rows[rowIndex] = row;
  }
  return rows;
}

/** Copies a cell that is merged downwards into the rows that it covers, where they hold anything. */
function withMergedFilled(rows: string[][], sheet: WorkSheet): string[][] {
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = rows[first.r]?.[first.c];
    if (!text) continue;
    for (const row of rows.slice(first.r + 1, last.r + 1).filter(({ length }) => length > 0)) {
      setCell(row, first.c, text);
    }
  }
  return rows;
}

/** The visible sheets of a workbook, or the tables of a web page that was saved as one. */
export function workbookTables(
  content: Uint8Array | string,
  { fillMerged }: TableOptions,
): NamedTable[] {
  const book =
    typeof content === 'string'
      ? read(content, { ...VALUES_ONLY, type: 'string' })
      : read(Buffer.from(content), { ...VALUES_ONLY, type: 'buffer' });
  const used = { rows: 0, cells: 0 };
  return book.SheetNames.flatMap((name, index) => {
    const sheet = book.Sheets[name];
    if (!sheet || book.Workbook?.Sheets?.[index]?.Hidden) return [];
    const rows = rowsOf(sheet, used);
    return [{ name, rows: fillMerged ? withMergedFilled(rows, sheet) : rows }];
  });
}
