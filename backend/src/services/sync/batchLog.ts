import type { Verdict } from '@divit/domain/sync/protocol';
import { and, eq } from 'drizzle-orm';
import type { Backend } from '../../backend';
import type { Database, Transaction } from '../../db/database';
import { batches } from '../../db/schema/sync';
import { freshTag } from '../../db/tags';
import type { Account } from '../accounts.service';

/** Longer than a session can lie unused, so a phone that comes back still finds its verdicts. */
export const BATCH_RETENTION_DAYS = 200;

const DAY_MS = 24 * 60 * 60 * 1000;
const RADIX = 36;

/** The verdicts already given to a launch's changes, from `firstSeq` on. */
export async function earlierVerdicts(
  db: Database,
  ownerId: string,
  launchId: string,
  firstSeq: number,
) {
  const { rows } = await db.$client.query<Pick<typeof batches.$inferSelect, 'seqs' | 'refusals'>>({
    name: 'select verdicts',
    text: 'select seqs, refusals from batches where launch_id = $1 and last_seq >= $2 and owner_id = $3',
    values: [launchId, firstSeq, ownerId],
  });
  return new Map<number, Verdict>(
    rows.flatMap(({ seqs, refusals }) =>
      seqs.map((seq) => [seq, { seq, ok: !refusals[seq], error: refusals[seq] }] as const),
    ),
  );
}

/** Stores a batch's verdicts with its writes, and gives the account's new checkpoint. */
export async function logBatch(
  { clock }: Backend,
  tx: Transaction,
  { id: ownerId, tally }: Account,
  launchId?: string,
  verdicts: Verdict[] = [],
): Promise<string> {
  const now = clock();
  const checkpoint = `${now.getTime().toString(RADIX)}.${freshTag()}`;
  const seqs = verdicts.map(({ seq }) => seq);
  const refusals = Object.fromEntries(
    verdicts.filter(({ ok }) => !ok).map(({ seq, error }) => [seq, error]),
  );
  await tx.$client.query({
    name: 'log batch',
    text: `with advanced as (update users set checkpoint = $2, tally = $8 where id = $1)
      insert into batches (owner_id, checkpoint, launch_id, seqs, last_seq, refusals, created_at)
      values ($1, $2, $3, $4, $5, $6, $7)`,
    values: [ownerId, checkpoint, launchId, seqs, Math.max(0, ...seqs), refusals, now, tally],
  });
  return checkpoint;
}

/** Whether a phone has seen a state that this database never reached, as after a restore. */
export async function isBehind({ clock }: Backend, db: Database, account: Account, seen: string) {
  if (seen === account.checkpoint) return false;
  const timeOf = (checkpoint: string | null) => parseInt(checkpoint ?? '0', RADIX);
  // A day early, since the clock of the process that clears batches may be ahead of this one's.
  const mayBeCleared = clock().getTime() - timeOf(seen) > (BATCH_RETENTION_DAYS - 1) * DAY_MS;
  if (mayBeCleared) {
    const isOfLostAccount = timeOf(seen) < account.createdAt.getTime();
    return isOfLostAccount || timeOf(seen) > timeOf(account.checkpoint);
  }
  const logged = await db.$count(
    batches,
    and(eq(batches.ownerId, account.id), eq(batches.checkpoint, seen)),
  );
  return logged === 0;
}
