import type { Profile } from '@divit/domain/account/profile';
import { fileNamer } from '@divit/domain/library/fileNames';
import { RECORD_KINDS } from '@divit/domain/records/catalogue';
import { RecordSet } from '@divit/domain/records/recordSet';
import type { RowsByKind } from '@divit/domain/sync/buckets';
import { utils, writeXLSX } from '@e965/xlsx';
import { strToU8, zipSync, type Zippable } from 'fflate';
import { classSheets } from './classSheets';

const COLUMN_WIDTHS = [11, 28, ...Array<number>(30).fill(16)].map((wch) => ({ wch }));

export type AccountContents = { exportedAt: string; profile: Profile; records: RowsByKind };

function workbookOf(sheets: ReturnType<typeof classSheets>): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of sheets) {
    // A string becomes a text cell, never a formula, whatever it begins with.
    utils.book_append_sheet(
      book,
      { ...utils.aoa_to_sheet(rows, { dense: true }), '!cols': COLUMN_WIDTHS },
      name,
    );
  }
  return writeXLSX(book, { type: 'buffer', bookSST: true });
}

/** One ZIP: everything as JSON, and a workbook for each class. */
export function zipAccount(contents: AccountContents): Uint8Array {
  const records = new RecordSet();
  for (const kind of RECORD_KINDS) records.load(kind, contents.records[kind] ?? []);

  const files: Zippable = { 'divit.json': strToU8(JSON.stringify(contents)) };
  const nameFile = fileNamer();
  for (const { id, academicYear, name, subject } of records.all('classes')) {
    files[nameFile(`${academicYear} ${name} ${subject}`, 'xlsx')] = workbookOf(
      classSheets(records, id, contents.profile.language),
    );
  }
  return zipSync(files, { level: 1 });
}
