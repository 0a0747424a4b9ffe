import type { Language } from '@divit/domain/i18n/language';
import type { RosterPreview } from '@divit/domain/rosters/rosterPreview';
import type { Backend } from '../backend';
import type { TableFile } from '../files/readTables';
import type { Rate } from './rates.service';

const ROSTER_PREVIEWS: Rate = { name: 'roster-previews', times: 120, seconds: 600 };

/** Reads a class list and keeps nothing of it: the phone makes the classes, through its outbox. */
export async function previewRosterFile(
  { rates, workers }: Backend,
  userId: string,
  file: TableFile,
  language: Language,
): Promise<RosterPreview> {
  await rates.spend(ROSTER_PREVIEWS, userId);
  return workers.file.run('readRosterFile', { file, language });
}
