import type { Language } from '@divit/domain/i18n/language';
import { readRoster } from '@divit/domain/rosters/readRoster';
import { readTables, type TableFile } from './readTables';

export async function readRosterFile({ file, language }: { file: TableFile; language: Language }) {
  return readRoster(await readTables(file), language);
}
