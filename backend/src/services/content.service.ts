import {
  CONTENT_KINDS,
  contentSchemas,
  type BilingualContent,
  type ContentKind,
  type SharedContent,
} from '@divit/domain/content/sharedContent';
import { localize, type Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import { missingRecord, parseOrRefuse, Refusal } from '@divit/domain/validation/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Database, type Transaction } from '../db/database';
import { contentItems, contentRevision } from '../db/schema/content';
import { freshTag } from '../db/tags';

const strings = defineStrings('contentRoom', {
  en: {
    full: 'Shared content can take up at most {{limit}} KB. Delete or shorten old items first.',
  },
  tr: {
    full: 'Ortak içerik en fazla {{limit}} KB olabilir. Önce eski kayıtları silin ya da kısaltın.',
  },
});

/** Every phone stores all of it as one value, and Android allows a value about 2 MB. */
const MOST_CONTENT_KB = 1500;

type Edition = Record<Language, SharedContent> & { tag: string; bilingual: BilingualContent };

// Tags are random, so one that matches proves the cached edition current, whichever process edited.
let cached: Edition | undefined;

export async function readContent(db: Database): Promise<Edition> {
  const { rows } = await db.$client.query<{ tag: string }>({
    name: 'select content tag',
    text: 'select tag from content_revision',
  });
  const tag = rows[0]?.tag ?? '';
  if (cached?.tag === tag) return cached;

  const stored = await db.select().from(contentItems).orderBy(contentItems.arrival);
  const itemsOf = (kind: ContentKind) =>
    stored.filter((row) => row.kind === kind).map(({ item }) => item);
  const bilingual = Object.fromEntries(
    CONTENT_KINDS.map((kind) => [kind, itemsOf(kind)]),
  ) as BilingualContent;
  return (cached = {
    tag,
    bilingual,
    tr: localize(bilingual, 'tr'),
    en: localize(bilingual, 'en'),
  });
}

/** Also makes edits of shared content take turns, since all of them write this one row. */
export async function markContentChanged(tx: Transaction): Promise<void> {
  const tag = freshTag();
  await tx
    .insert(contentRevision)
    .values({ tag })
    .onConflictDoUpdate({ target: contentRevision.only, set: { tag } });
}

/** Call it after adding to shared content, before the commit. */
export async function checkContentFits(tx: Transaction): Promise<void> {
  const bytes = sql<number>`sum(octet_length(${contentItems.item}::text))::int`;
  const [held] = await tx.select({ bytes }).from(contentItems);
  if (held && held.bytes > MOST_CONTENT_KB * 1000) {
    throw new Refusal(429, 'content_full', strings.phrase('full', { limit: MOST_CONTENT_KB }));
  }
}

const isItem = (kind: ContentKind, id: string) =>
  and(eq(contentItems.kind, kind), eq(contentItems.id, id));

async function editContent(
  backend: Backend,
  edit: (tx: Transaction) => Promise<{ item: unknown }[]>,
) {
  const item = await inTransaction(backend.db, async (tx) => {
    await markContentChanged(tx);
    const [row] = await edit(tx);
    if (!row) throw missingRecord();
    return row.item;
  });
  backend.sockets.emit(CONTENT_CHANGED);
  return item;
}

export function addContentItem(backend: Backend, kind: ContentKind, input: object) {
  const item = parseOrRefuse(contentSchemas[kind], input);
  return editContent(backend, async (tx) => {
    await tx.insert(contentItems).values({ kind, id: item.id, item }).onConflictDoNothing();
    await checkContentFits(tx);
    return tx.select().from(contentItems).where(isItem(kind, item.id));
  });
}

export function amendContentItem(backend: Backend, kind: ContentKind, id: string, patch: object) {
  return editContent(backend, async (tx) => {
    const [stored] = await tx.select().from(contentItems).where(isItem(kind, id));
    if (!stored) return [];
    const item = parseOrRefuse(contentSchemas[kind], { ...(stored.item as object), ...patch, id });
    await tx.update(contentItems).set({ item }).where(isItem(kind, id));
    await checkContentFits(tx);
    return [{ item }];
  });
}

export function removeContentItem(backend: Backend, kind: ContentKind, id: string) {
  return editContent(backend, (tx) => tx.delete(contentItems).where(isItem(kind, id)).returning());
}
