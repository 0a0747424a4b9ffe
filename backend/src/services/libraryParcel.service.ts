import { placeholderValues, type PlaceholderValues } from '@divit/domain/content/placeholders';
import { fileNamer } from '@divit/domain/text/fileNames';
import { labelsIn } from '@divit/domain/library/libraryFile';
import { pickFiles } from '@divit/domain/library/selection';
import type { HeldSource } from '@divit/domain/papers/form';
import type { Paper } from '@divit/domain/papers/paper';
import { missingRecord } from '@divit/domain/validation/refusal';
import { inArray, lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import { starterFormsById } from '../content/library/index';
import type { Database } from '../db/database';
import { selectShelved } from '../db/libraryRows';
import { libraryFiles } from '../db/schema/library';
import { mediaTypeOf } from '../files/mediaTypes';

/** Far longer than a queued request keeps trying. */
const KEEP_REMOVED_MS = 30 * 24 * 60 * 60 * 1000;

type PackedFile = {
  id: string;
  filename: string;
  contentType: string;
  /** A starter form, already filled in. An upload's bytes stay in the library until it is sent. */
  paper?: Paper;
};

/** All that a request for library files fixes when it is accepted. Plain JSON. */
type LibraryParcel = { titles: string[]; values: PlaceholderValues; files: PackedFile[] };
export type LibraryAttachment = { filename: string; content: Buffer; contentType: string };

/** Reads only the profile and the templates of `source`, so no class needs to be loaded. */
export async function packLibraryFiles(
  db: Database,
  source: HeldSource,
  fileIds: readonly string[],
): Promise<LibraryParcel> {
  const { language } = source;
  const picked = pickFiles(await selectShelved(db, fileIds), fileIds).map((file) => ({
    ...file,
    ...labelsIn(file, language),
  }));
  const nameOf = fileNamer();
  return {
    titles: picked.map(({ title }) => title),
    values: placeholderValues(source),
    files: picked.map(({ id, title, extension }) => {
      const sheets = starterFormsById.get(id)?.sheets(source);
      return {
        id,
        filename: nameOf(title, extension),
        contentType: mediaTypeOf(extension),
        paper: sheets && { name: title, language, sheets },
      };
    }),
  };
}

export async function attachLibraryFiles(
  { db, workers }: Backend,
  { files, values }: LibraryParcel,
): Promise<LibraryAttachment[]> {
  const uploadIds = files.filter(({ paper }) => !paper).map(({ id }) => id);
  const uploads = await db.select().from(libraryFiles).where(inArray(libraryFiles.id, uploadIds));

  async function contentOf({ id, paper }: PackedFile): Promise<Buffer> {
    if (paper) return Buffer.from(await workers.paper.run('renderDocx', paper));
    const upload = uploads.find((row) => row.id === id);
    if (!upload?.content) throw missingRecord();
    if (!upload.personalised) return upload.content;
    return Buffer.from(await workers.file.run('fillDocx', { bytes: upload.content, values }));
  }

  return Promise.all(
    files.map(async (file) => ({
      filename: file.filename,
      contentType: file.contentType,
      content: await contentOf(file),
    })),
  );
}

export async function purgeRemovedFiles({ db, clock }: Backend): Promise<void> {
  const longAgo = new Date(clock().getTime() - KEEP_REMOVED_MS);
  await db.delete(libraryFiles).where(lt(libraryFiles.removedAt, longAgo));
}
