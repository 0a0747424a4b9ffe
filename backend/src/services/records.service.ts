import { targetKey, type RecordEdit } from '@divit/domain/records/applyEdit';
import { definitionOf, type RecordKind } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import { listFiltersOf, ownerStamp } from '@divit/domain/records/publishing';
import { ACCOUNT_BUCKET, classBucket, rootOfBucket } from '@divit/domain/sync/buckets';
import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import type pg from 'pg';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { streamRowsAsJson, type RecordFilter } from '../db/recordLists';
import { selectBuckets, selectRowsLike } from '../db/recordRows';
import { gzippedList } from '../exports/gzippedList';
import { announceChange } from '../realtime/rooms';
import { withAccountLocked, type Account } from './accounts.service';
import { readContent } from './content.service';
import { inReadersTurn } from './readersTurn';
import { logBatch } from './sync/batchLog';
import { runEdits } from './sync/editRun';
import { readBucketTags } from './sync/manifest';

function published(kind: RecordKind, ownerId: string, { bucket, ...row }: AnyRow): AnyRow {
  return { ...row, ...ownerStamp(kind, ownerId) };
}

/** Default criteria sets are listed with a teacher's own, and have no owner. */
async function sharedRows(db: Database, account: Account, kind: RecordKind): Promise<AnyRow[]> {
  if (kind !== 'criteria-sets') return [];
  return (await readContent(db))[account.language][kind].map((set) => ({ ...set, ownerId: null }));
}

export async function readRecord(db: Database, account: Account, kind: RecordKind, id: string) {
  const [own] = await selectRowsLike(db, account.id, kind, ['id'], [{ id }]);
  if (own) return published(kind, account.id, own);
  const shared = (await sharedRows(db, account, kind)).find((row) => row.id === id);
  if (!shared) throw missingRecord();
  return shared;
}

/** The root of the buckets that hold all that a filter asks for. What it names must be hers. */
async function rootOfList(db: Database, ownerId: string, kind: RecordKind, filter: RecordFilter) {
  const { references = [], besideClasses } = definitionOf(kind);
  let root = '';
  for (const field of listFiltersOf(kind)) {
    const [id, reference] = [filter[field], references.find((named) => named.field === field)];
    if (!id || reference?.borrowed) continue;
    const target = reference?.kind ?? 'classes';
    const [above] = await selectRowsLike(db, ownerId, target, ['id'], [{ id }]);
    if (!above) throw missingRecord();
    root = target === 'classes' ? classBucket(id) : rootOfBucket(above.bucket);
  }
  return besideClasses || references.length === 0 ? ACCOUNT_BUCKET : root;
}

/** The whole answer, gzipped. PostgreSQL writes the JSON, so no row becomes an object here. */
export async function listRecords(
  db: Database<pg.Pool>,
  account: Account,
  kind: RecordKind,
  filter: RecordFilter,
): Promise<Buffer> {
  const root = await rootOfList(db, account.id, kind, filter);
  const list = () =>
    gzippedList(async (add) => {
      for (const row of await sharedRows(db, account, kind)) add(JSON.stringify(row));
      await streamRowsAsJson(db, { ownerId: account.id, kind, root, filter }, add);
    });
  return inReadersTurn(list, account.id);
}

/** A REST write is a batch of one change. It answers with the record, a deleted one too. */
export async function writeRecord(
  backend: Backend,
  ownerId: string,
  edit: RecordEdit,
): Promise<AnyRow> {
  const row = await withAccountLocked(backend.db, ownerId, async (tx, locked) => {
    const { records, results, account } = await runEdits(backend, tx, locked, [edit]);
    const [writes = []] = results;
    if (writes instanceof Refusal) throw writes;
    if (writes.length > 0) await logBatch(backend, tx, account);
    if (edit.op === 'delete') return writes[0]?.before;
    return records.get(edit.kind, targetKey(edit)) ?? { ...writes[0]?.before, ...edit.data };
  });
  if (!row) throw missingRecord();
  announceChange(backend, ownerId);
  return published(edit.kind, ownerId, row);
}

/** The account's own buckets and those of the given classes. Packed, they cross to a thread cheaply. */
export async function bucketsOf(
  db: Database,
  ownerId: string,
  classIds: readonly string[] | 'all',
) {
  const roots = classIds === 'all' ? null : new Set([ACCOUNT_BUCKET, ...classIds.map(classBucket)]);
  const names = Object.keys(await readBucketTags(db, ownerId));
  const wanted = names.filter((name) => roots?.has(rootOfBucket(name)) ?? true);
  return selectBuckets(db, ownerId, wanted);
}
