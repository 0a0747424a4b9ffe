import type { ShelvedFile } from '@divit/domain/library/libraryFile';
import { and, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Database, Transaction } from './database';
import { libraryFiles, libraryRevision } from './schema/library';
import { freshTag } from './tags';

const { content, removedAt, ...described } = getTableColumns(libraryFiles);

/** Everything about a file but its bytes. */
export const shelvedColumns = described;
export const onShelf = isNull(libraryFiles.removedAt);

/** The files that teachers can choose from: all of them, or those among `ids`. */
export function selectShelved(db: Database, ids?: readonly string[]): Promise<ShelvedFile[]> {
  return db
    .select(shelvedColumns)
    .from(libraryFiles)
    .where(and(onShelf, ids && inArray(libraryFiles.id, ids)));
}

/** Also makes edits of the library take turns, since all of them write this one row. */
export async function markLibraryChanged(tx: Transaction): Promise<void> {
  const set = { tag: freshTag() };
  await tx
    .insert(libraryRevision)
    .values(set)
    .onConflictDoUpdate({ target: libraryRevision.only, set });
}
