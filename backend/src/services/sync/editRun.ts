import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { groupInto } from '@divit/domain/lists';
import { applyEdit, type RecordEdit } from '@divit/domain/records/applyEdit';
import { dependantsOf, RECORD_KINDS } from '@divit/domain/records/catalogue';
import type { RecordSet, RowWrite } from '@divit/domain/records/recordSet';
import { bucketOf, classBucket, rootOfBucket } from '@divit/domain/sync/buckets';
import { Refusal } from '@divit/domain/validation/refusal';
import type { Backend } from '../../backend';
import type { Transaction } from '../../db/database';
import { deleteRows, prepareForCascades, upsertRows, type StoredRow } from '../../db/recordRows';
import type { Account } from '../accounts.service';
import { readContent } from '../content.service';
import { retagBuckets } from './manifest';
import { loadWorkingSet } from './workingSet';

const LONGEST_TURN_MS = 10;

/** Writes the net effect of many edits with at most two statements for each kind. */
async function storeWrites(
  tx: Transaction,
  ownerId: string,
  records: RecordSet,
  writes: RowWrite[],
) {
  const touched = { names: new Set<string>(), roots: new Set<string>() };
  const writesByKind = groupInto(writes, (write) => write.kind);

  for (const kind of RECORD_KINDS) {
    const removed: StoredRow[] = [];
    const kept: StoredRow[] = [];
    for (const [key, history] of groupInto(writesByKind.get(kind) ?? [], (write) => write.key)) {
      const stored = history[0]?.before as StoredRow | undefined;
      const row = records.get(kind, key);
      if (row) kept.push({ ...row, bucket: bucketOf(records, kind, row) });
      if (!stored) continue;
      touched.names.add(stored.bucket);
      // Also when it was made again afterwards: what hung under it must still go.
      if (history.some(({ after }) => !after)) removed.push(stored);
    }

    for (const { bucket } of kept) touched.names.add(bucket);
    if (removed.length > 0 && dependantsOf(kind).some(({ cascades }) => cascades)) {
      await prepareForCascades(tx);
      // The database cascades into buckets that were never loaded.
      for (const { id, bucket } of removed) {
        touched.roots.add(kind === 'classes' ? classBucket(String(id)) : rootOfBucket(bucket));
      }
    }
    await deleteRows(tx, ownerId, kind, removed);
    await upsertRows(tx, ownerId, kind, kept);
  }
  await retagBuckets(tx, ownerId, touched);
}

/**
 * Judges edits in order by the domain's rules, in memory, then stores what passed.
 * It needs the account's lock, and gives the account with a new tally for `logBatch` to store.
 */
export async function runEdits(
  backend: Backend,
  tx: Transaction,
  account: Account,
  edits: readonly RecordEdit[],
) {
  const { records, unloaded } = await loadWorkingSet(tx, account, edits);
  const content = (await readContent(tx))[account.language];
  const context = {
    today: backend.today(),
    now: backend.clock(),
    newId: randomUUID,
    content,
    unloaded,
  };

  const results: (RowWrite[] | Refusal)[] = [];
  let turnBegan = performance.now();
  for (const edit of edits) {
    // Thousands of small edits to one long list would keep every other teacher waiting for minutes.
    if (performance.now() - turnBegan > LONGEST_TURN_MS) {
      await setImmediate();
      turnBegan = performance.now();
    }
    try {
      results.push(applyEdit(records, edit, context));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.push(error);
    }
  }
  const writes = results.flatMap((result) => (result instanceof Refusal ? [] : result));
  await storeWrites(tx, account.id, records, writes);

  const tally = { ...account.tally };
  for (const kind of RECORD_KINDS) {
    if (unloaded[kind] !== undefined) tally[kind] = unloaded[kind] + records.count(kind);
  }
  return { records, results, account: { ...account, tally } };
}
