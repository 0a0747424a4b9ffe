import {
  MAX_BODY_BYTES,
  MAX_CHANGES_PER_SYNC,
  syncRequestSchema,
  type Change,
} from '@divit/domain/sync/protocol';
import { Refusal } from '@divit/domain/validation/refusal';
import { z } from 'zod';
import type { Locker } from '../storage/locker';
import { ledgerStrings } from './strings';

const FOLDER = 'outbox/';
const RECEIPT = 'receipt';
// The rest of a request's body is left to the bucket tags.
const CHANGE_BYTES = MAX_BODY_BYTES - 256 * 1024;
// Small enough to get through on a weak signal before the call times out.
const BATCH_BYTES = 256 * 1024;

const slipSchema = syncRequestSchema
  .pick({ launchId: true, changes: true })
  .extend({ order: z.number(), at: z.iso.datetime(), bytes: z.number() });

/** What one action added to the outbox. Each has a key of its own, so adding never rewrites the rest. */
export type Slip = z.output<typeof slipSchema>;

export const slipName = ({ order }: Slip): string => FOLDER + order;

const receiptSchema = z.object({ launchId: z.string(), orders: z.array(z.number()) });

/** Stored with a snapshot, so that a slip which it already holds is not counted twice after a kill. */
export const receiptFor = (batch: readonly Slip[]) =>
  [RECEIPT, { launchId: batch[0]?.launchId, orders: batch.map(({ order }) => order) }] as const;

export async function readOutbox(locker: Locker) {
  const slips: Slip[] = [];
  const damaged: string[] = [];
  const finished: string[] = [];
  let lastOrder = 0;
  const { data: receipt } = receiptSchema.safeParse(await locker.read(RECEIPT));
  for (const [name, stored] of await locker.readFolder(FOLDER)) {
    const { data: slip } = slipSchema.safeParse(stored);
    if (!slip) damaged.push(FOLDER + name);
    else if (slip.launchId === receipt?.launchId && receipt.orders.includes(slip.order))
      finished.push(FOLDER + name);
    else slips.push(slip);
    lastOrder = Math.max(lastOrder, Number(name) || 0);
  }
  return { slips: slips.sort((a, b) => a.order - b.order), damaged, finished, lastOrder };
}

/** Cuts changes into runs that each fit one sync. */
export function intoRuns(changes: readonly Change[]): Pick<Slip, 'changes' | 'bytes'>[] {
  const encoder = new TextEncoder();
  const runs: Pick<Slip, 'changes' | 'bytes'>[] = [];
  for (const change of changes) {
    const bytes = encoder.encode(JSON.stringify(change)).length;
    if (bytes > CHANGE_BYTES) throw new Refusal(413, 'too_large', ledgerStrings.phrase('tooLarge'));
    const run = runs.at(-1);
    if (run && run.bytes + bytes <= BATCH_BYTES) {
      run.changes.push(change);
      run.bytes += bytes;
    } else {
      runs.push({ changes: [change], bytes });
    }
  }
  return runs;
}

/** The oldest slips that can travel together. */
export function nextBatch(slips: readonly Slip[]): Slip[] {
  let [bytes, changes] = [0, 0];
  const end = slips.findIndex((slip, at) => {
    bytes += slip.bytes;
    changes += slip.changes.length;
    const fits = bytes <= BATCH_BYTES && changes <= MAX_CHANGES_PER_SYNC;
    return at > 0 && (!fits || slip.launchId !== slips[0]?.launchId);
  });
  return slips.slice(0, end === -1 ? undefined : end);
}
