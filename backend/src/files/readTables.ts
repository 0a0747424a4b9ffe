import { isUtf8 } from 'node:buffer';
import { splitTable } from '@divit/domain/tables/splitTable';
import type { NamedTable } from '@divit/domain/tables/table';
import { Refusal } from '@divit/domain/validation/refusal';
import { badFile } from './fileRefusal';
import { pdfRows } from './pdf/pdfRows';
import { checkExtent } from './tableLimits';
import { withinUnpackedCap, workbookTables, type TableOptions } from './workbookTables';

/** An upload's Buffer arrives in a worker as plain bytes. */
export type TableFile = { name: string; bytes: Uint8Array };

const OPENINGS = { pdf: '%PDF-', zip: 'PK\x03\x04', oldExcel: '\xd0\xcf\x11\xe0' };
const MAY_HOLD_TEXT = /\.(csv|tsv|txt|xls|html?)$|^[^.]*$/i;
const MARKUP = /^\s*<(!doctype|\?xml|html|head|meta|style|body|div|table)\b/i;

function textTables(name: string, bytes: Buffer, options: TableOptions): NamedTable[] {
  // UTF-16 with only Latin letters passes for UTF-8 but for its zero bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw badFile(MAY_HOLD_TEXT.test(name) ? 'not_utf8' : 'unreadable_file');
  }
  const text = bytes.toString();
  if (MARKUP.test(text)) return workbookTables(text.trim(), options);
  const rows = splitTable(text);
  checkExtent({ rows: rows.length, columns: 0, cells: 0 });
  return [{ name: '', rows }];
}

// Goes by the first bytes, since a file that has been through a chat app may have any name.
async function tablesIn(name: string, bytes: Buffer, options: TableOptions): Promise<NamedTable[]> {
  const opening = bytes.toString('latin1', 0, 16).trimStart();
  if (opening.startsWith(OPENINGS.pdf)) return [{ name: '', rows: await pdfRows(bytes) }];
  if (opening.startsWith(OPENINGS.zip)) return workbookTables(withinUnpackedCap(bytes), options);
  if (opening.startsWith(OPENINGS.oldExcel)) return workbookTables(bytes, options);
  return textTables(name, bytes, options);
}

/**
 * The tables in an .xls, .xlsx, .csv, .txt or PDF file, as rows of trimmed text that may differ in
 * length. It is heavy, so it is for the file worker only.
 */
export async function readTables(
  { name, bytes }: TableFile,
  options: TableOptions = {},
): Promise<NamedTable[]> {
  const tables = await tablesIn(name, Buffer.from(bytes), options).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    // SheetJS and PDF.js tell a locked file from a broken one only in their messages.
    throw badFile(/password|encrypt/i.test(String(error)) ? 'locked_file' : 'unreadable_file');
  });
  if (!tables.some(({ rows }) => rows.some((row) => row.some(Boolean)))) {
    throw badFile('empty_file');
  }
  return tables;
}
