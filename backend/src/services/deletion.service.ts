import type { DeletionChoice } from '@divit/domain/account/ownership';
import { accessRefusals, type CodeProof } from '@divit/domain/account/signIn';
import { eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Transaction } from '../db/database';
import { prepareForCascades } from '../db/recordRows';
import { challenges, users } from '../db/schema/accounts';
import { accountRoom } from '../realtime/rooms';
import { accountByEmail, lockAccount } from './accounts.service';
import { redeemCode } from './codes.service';
import { announceDeparture, forgetMember } from './membership.service';
import { forgetRequests } from './requestUpkeep.service';

type Erased = { userId: string; partnerIds: string[] };

async function erase(
  tx: Transaction,
  userId: string,
  { eraseForumText }: DeletionChoice,
): Promise<Erased> {
  const { email } = await lockAccount(tx, userId);
  const partnerIds = await forgetMember(tx, userId, { eraseText: eraseForumText });
  await forgetRequests(tx, userId);
  await tx.delete(challenges).where(eq(challenges.email, email));
  await prepareForCascades(tx);
  // Her records and sessions go with this row, by their foreign keys.
  await tx.delete(users).where(eq(users.id, userId));
  return { userId, partnerIds };
}

/** A phone that is turned away asks why, hears that the account is gone, and wipes itself. */
function tellPhones(backend: Backend, { userId, partnerIds }: Erased): void {
  announceDeparture(backend, partnerIds);
  backend.sockets.in(accountRoom(userId)).disconnectSockets(true);
}

export async function eraseOwnAccount(backend: Backend, userId: string, choice: DeletionChoice) {
  tellPhones(backend, await inTransaction(backend.db, (tx) => erase(tx, userId, choice)));
}

/** For someone who no longer has the app. */
export async function eraseAccountByCode(backend: Backend, order: CodeProof & DeletionChoice) {
  const erased = await redeemCode(backend, { ...order, purpose: 'deletion' }, async (tx, email) => {
    const account = await accountByEmail(tx, email);
    if (!account) throw accessRefusals.accountMissing();
    return erase(tx, account.id, order);
  });
  tellPhones(backend, erased);
}
