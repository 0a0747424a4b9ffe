import { targetKey, type RecordEdit } from '@divit/domain/records/applyEdit';
import { definitionOf, parentOf, type RecordKind } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import { ACCOUNT_BUCKET, classBucket, rootOfBucket } from '@divit/domain/sync/buckets';
import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { selectAllRows, selectBuckets, selectRowsLike } from '../db/recordRows';
import { announceChange } from '../realtime/rooms';
import { withAccountLocked, type Account } from './accounts.service';
import { readContent } from './content.service';
import { logBatch } from './sync/batchLog';
import { runEdits } from './sync/editRun';
import { readBucketTags } from './sync/manifest';

type RecordFilter = Partial<Record<string, string>>;

const ORDER_FIELDS = ['number', 'weekStart', 'position', 'date', 'createdAt'];

/** In place, since the row is freshly read and a list can be very long. */
const published = (ownerId: string, row: AnyRow): AnyRow =>
  Object.assign(row, { ownerId, bucket: undefined });

/** Sorts by whichever of the usual fields the rows have. */
function inUsualOrder(rows: AnyRow[]): AnyRow[] {
  const fields = ORDER_FIELDS.filter((name) => name in (rows[0] ?? {}));
  if (fields.length === 0) return rows;
  return rows.sort((a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return (a[field] as string | number) < (b[field] as string | number) ? -1 : 1;
  });
}

/** Default criteria sets are listed with a teacher's own, and have no owner. */
async function sharedRows(db: Database, account: Account, kind: RecordKind): Promise<AnyRow[]> {
  if (kind !== 'criteria-sets') return [];
  return (await readContent(db))[account.language][kind].map((set) => ({ ...set, ownerId: null }));
}

export async function readRecord(db: Database, account: Account, kind: RecordKind, id: string) {
  const [own] = await selectRowsLike(db, account.id, kind, ['id'], [{ id }]);
  if (own) return published(account.id, own);
  const shared = (await sharedRows(db, account, kind)).find((row) => row.id === id);
  if (!shared) throw missingRecord();
  return shared;
}

/** Walks down from the nearest ancestor that the filter names, so that no other class is read. */
async function rowsUnder(
  db: Database,
  account: Account,
  kind: RecordKind,
  filter: RecordFilter,
): Promise<AnyRow[]> {
  const parent = parentOf(kind);
  const parentId = parent && filter[parent.field];
  if (parentId) {
    await readRecord(db, account, parent.kind, parentId);
    return selectRowsLike(db, account.id, kind, [parent.field], [filter]);
  }
  if (!parent || !filter.classId) return selectAllRows(db, account.id, kind);

  const parentIds = new Set(
    (await rowsUnder(db, account, parent.kind, filter)).map(({ id }) => id),
  );
  // Two classes can share a bucket.
  const rows = await selectAllRows(db, account.id, kind, classBucket(filter.classId));
  return rows.filter((row) => parentIds.has(row[parent.field]));
}

export async function listRecords(
  db: Database,
  account: Account,
  kind: RecordKind,
  filter: RecordFilter,
) {
  const narrowing = (definitionOf(kind).references ?? []).filter(({ field }) => filter[field]);
  const own = inUsualOrder(await rowsUnder(db, account, kind, filter))
    .filter((row) => narrowing.every(({ field }) => row[field] === filter[field]))
    .map((row) => published(account.id, row));
  return [...(await sharedRows(db, account, kind)), ...own];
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
  return published(ownerId, row);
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
