import { randomUUID } from 'node:crypto';
import type { FileLabels, ShelvedFile } from '@divit/domain/library/libraryFile';
import { checkShelfRoom, describeUpload, type UploadFields } from '@divit/domain/library/upload';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import { missingRecord } from '@divit/domain/validation/refusal';
import { and, eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Upload } from '../controllers/controller';
import { inTransaction, type Transaction } from '../db/database';
import { markLibraryChanged, onShelf, selectShelved, shelvedColumns } from '../db/libraryRows';
import { libraryFiles } from '../db/schema/library';

async function editLibrary(backend: Backend, edit: (tx: Transaction) => Promise<ShelvedFile[]>) {
  const file = await inTransaction(backend.db, async (tx) => {
    await markLibraryChanged(tx);
    const [edited] = await edit(tx);
    if (!edited) throw missingRecord();
    return edited;
  });
  backend.sockets.emit(CONTENT_CHANGED);
  return file;
}

/** The same id again adds nothing, and answers with the file that it first brought. */
export async function addLibraryFile(backend: Backend, upload: Upload, given: UploadFields) {
  const { id = randomUUID() } = given;
  const described = describeUpload(upload, given);
  const personalised =
    described.extension === 'docx' &&
    (await backend.workers.file.run('docxHasPlaceholders', upload.bytes));

  return editLibrary(backend, async (tx) => {
    checkShelfRoom(await tx.$count(libraryFiles, onShelf));
    await tx
      .insert(libraryFiles)
      .values({ ...described, id, personalised, content: upload.bytes })
      .onConflictDoNothing();
    return selectShelved(tx, [id]);
  });
}

export function amendLibraryFile(
  backend: Backend,
  id: string,
  patch: Partial<FileLabels & { removedAt: Date }>,
) {
  return editLibrary(backend, (tx) =>
    tx
      .update(libraryFiles)
      // With the id among them, an empty patch still makes a statement.
      .set({ ...patch, id })
      .where(and(onShelf, eq(libraryFiles.id, id)))
      .returning(shelvedColumns),
  );
}

export const removeLibraryFile = (backend: Backend, id: string) =>
  amendLibraryFile(backend, id, { removedAt: backend.clock() });
