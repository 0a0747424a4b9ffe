import { deletionSchema, type DeletionChoice } from '@divit/domain/account/ownership';
import { accessRefusals, type CodeProof } from '@divit/domain/account/signIn';
import { eq } from 'drizzle-orm';
import type pg from 'pg';
import { z } from 'zod';
import type { Backend } from '../backend';
import { inTransaction, type Database, type Transaction } from '../db/database';
import { prepareForCascades } from '../db/recordRows';
import { challenges, users } from '../db/schema/accounts';
import { accountRoom } from '../realtime/rooms';
import { accountByEmail, lockAccount } from './accounts.service';
import { redeemCode } from './codes.service';
import { erasureOf, noteErasure } from './erasures.service';
import { announceDeparture, forgetMember, type Departure } from './membership.service';
import { forgetRequests } from './requestUpkeep.service';

/** What the log says of a deletion. The log outlives a restore, which brings the account back. */
export const loggedDeletionSchema = deletionSchema.extend({ erasure: z.hash('sha256') });
export type LoggedDeletion = z.output<typeof loggedDeletionSchema>;

type Erased = DeletionChoice & { userId: string; departure: Departure };

async function erase(
  tx: Transaction,
  userId: string,
  { eraseForumText }: DeletionChoice,
): Promise<Erased> {
  const { email } = await lockAccount(tx, userId);
  const departure = await forgetMember(tx, userId, { eraseText: eraseForumText });
  await forgetRequests(tx, userId);
  await tx.delete(challenges).where(eq(challenges.email, email));
  await prepareForCascades(tx);
  // Her records and sessions go with this row, by their foreign keys.
  await tx.delete(users).where(eq(users.id, userId));
  await noteErasure(tx, erasureOf(userId));
  return { userId, departure, eraseForumText };
}

function makeKnown(backend: Backend, { userId, departure, eraseForumText }: Erased): void {
  const deletion: LoggedDeletion = { erasure: erasureOf(userId), eraseForumText };
  // Whatever LOG_LEVEL says, since a restore depends on this line.
  backend.log.child({}, { level: 'warn' }).warn(deletion, 'account deleted');
  announceDeparture(backend, departure);
  // A phone that is turned away asks why, hears that the account is gone, and wipes itself.
  backend.sockets.in(accountRoom(userId)).disconnectSockets(true);
}

export async function eraseOwnAccount(backend: Backend, userId: string, choice: DeletionChoice) {
  makeKnown(backend, await inTransaction(backend.db, (tx) => erase(tx, userId, choice)));
}

/** For someone who no longer has the app. */
export async function eraseAccountByCode(backend: Backend, order: CodeProof & DeletionChoice) {
  const erased = await redeemCode(backend, { ...order, purpose: 'deletion' }, async (tx, email) => {
    const account = await accountByEmail(tx, email);
    if (!account) throw accessRefusals.accountMissing();
    return erase(tx, account.id, order);
  });
  makeKnown(backend, erased);
}

/** Carries out logged deletions on a restored database. Gives how many of the accounts were back. */
export async function eraseAgain(db: Database<pg.Pool>, deletions: readonly LoggedDeletion[]) {
  const accounts = await db.select({ id: users.id }).from(users);
  const remaining = new Map(accounts.map(({ id }) => [erasureOf(id), id]));
  for (const deletion of deletions) {
    const userId = remaining.get(deletion.erasure);
    remaining.delete(deletion.erasure);
    if (userId) await inTransaction(db, (tx) => erase(tx, userId, deletion));
    // It may have been made after the backup, and her phones must still hear that it was deleted.
    else await noteErasure(db, deletion.erasure);
  }
  return accounts.length - remaining.size;
}
