import type { Language } from '@divit/domain/i18n/language';
import {
  libraryFileIn,
  type LibraryFile,
  type LibraryFilter,
  type ShelvedFile,
} from '@divit/domain/library/libraryFile';
import { byFileTitle, searchOver, type FileSearch } from '@divit/domain/library/search';
import type { Page } from '@divit/domain/paging';
import { RecordSet } from '@divit/domain/records/recordSet';
import { missingRecord } from '@divit/domain/validation/refusal';
import { z } from 'zod';
import type { Backend } from '../backend';
import type { Download } from '../controllers/controller';
import { selectShelved } from '../db/libraryRows';
import { pageFrom, readCursor } from '../db/pages';
import { libraryRevision } from '../db/schema/library';
import { profileOf, type Account } from './accounts.service';
import { readContent } from './content.service';
import { attachLibraryFiles, packLibraryFiles } from './libraryParcel.service';
import type { Rate } from './rates.service';

const DOWNLOAD_RATE: Rate = { name: 'libraryDownload', times: 100, seconds: 60 * 60 };
const titleCursorSchema = z.object({ title: z.string(), id: z.guid() });

type Shelves = { byId: Map<string, ShelvedFile>; search: Record<Language, FileSearch> };
type ListQuery = LibraryFilter & { cursor?: string };

// The list is searched in memory, by the rule that phones use offline and in Turkish order whatever
// the database's locale. Tags are random, so one that matches proves it current in any process.
const cached = new WeakMap<Backend, { tag: string | undefined; shelves: Promise<Shelves> }>();

async function loadShelves({ db, settings }: Backend): Promise<Shelves> {
  const files = await selectShelved(db);
  const origin = settings.PUBLIC_URL.replace(/\/$/, '');
  const searchIn = (language: Language) =>
    searchOver(files.map((file) => libraryFileIn(file, language, origin)));
  return {
    byId: new Map(files.map((file) => [file.id, file])),
    search: { tr: searchIn('tr'), en: searchIn('en') },
  };
}

async function currentShelves(backend: Backend): Promise<Shelves> {
  const [revision] = await backend.db.select().from(libraryRevision);
  const held = cached.get(backend);
  if (held && held.tag === revision?.tag) return held.shelves;

  const shelves = loadShelves(backend);
  cached.set(backend, { tag: revision?.tag, shelves });
  shelves.catch(() => cached.delete(backend));
  return shelves;
}

function pageOfFiles(search: FileSearch, query: ListQuery): Page<LibraryFile> {
  const after = readCursor(titleCursorSchema, query.cursor);
  const found = search(query).filter((file) => !after || byFileTitle(file, after) > 0);
  return pageFrom(
    found,
    ({ title, id }) => ({ title, id }),
    (file) => file,
  );
}

export async function listLibraryFiles(backend: Backend, language: Language, query: ListQuery) {
  return pageOfFiles((await currentShelves(backend)).search[language], query);
}

/** The same list as an administrator edits it, in both languages. */
export async function listShelvedFiles(
  backend: Backend,
  language: Language,
  query: ListQuery,
): Promise<Page<ShelvedFile>> {
  const { byId, search } = await currentShelves(backend);
  const { data, nextCursor } = pageOfFiles(search[language], query);
  return { data: data.flatMap(({ id }) => byId.get(id) ?? []), nextCursor };
}

/** The file as it would arrive in her mail. */
export async function downloadLibraryFile(
  backend: Backend,
  account: Account,
  fileId: string,
): Promise<Download> {
  const { db, rates, today } = backend;
  await rates.spend(DOWNLOAD_RATE, account.id);
  const profile = profileOf(account);
  const { language } = profile;
  const content = (await readContent(db))[language];
  const source = { profile, language, content, today: today(), records: new RecordSet() };

  const [file] = await attachLibraryFiles(backend, await packLibraryFiles(db, source, [fileId]));
  if (!file) throw missingRecord();
  return { name: file.filename, bytes: file.content };
}
