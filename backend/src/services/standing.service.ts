import type { Profile } from '@divit/domain/account/profile';
import { memberName, refuseIfSelf, type Member } from '@divit/domain/forum/member';
import type { Language } from '@divit/domain/i18n/language';
import { withBlocked, type Correspondent } from '@divit/domain/messages/reach';
import { compareText } from '@divit/domain/text/text';
import { missingRecord } from '@divit/domain/validation/refusal';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { announceChange } from '../realtime/rooms';
import { profileOf, withAccountLocked, type Account } from './accounts.service';

async function membersWhere(db: Database, condition: SQL, language: Language): Promise<Member[]> {
  const rows = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(condition);
  return rows
    .map(({ id, displayName }) => ({ id, name: memberName(displayName, language) }))
    .sort((a, b) => compareText(a.name, b.name));
}

export const blockedMembers = (db: Database, { blocked }: Account, language: Language) =>
  membersWhere(db, inArray(users.id, blocked), language);

export const suspendedMembers = (db: Database, language: Language) =>
  membersWhere(db, eq(users.suspended, true), language);

async function changeBlocked(
  backend: Backend,
  ownId: string,
  change: (own: Correspondent) => string[],
): Promise<Profile> {
  const account = await withAccountLocked(backend.db, ownId, async (tx, own) => {
    const blocked = change(own);
    await tx.update(users).set({ blocked }).where(eq(users.id, ownId));
    return { ...own, blocked };
  });
  announceChange(backend, ownId);
  return profileOf(account);
}

export async function blockMember(backend: Backend, ownId: string, userId: string) {
  if ((await backend.db.$count(users, eq(users.id, userId))) === 0) throw missingRecord();
  return changeBlocked(backend, ownId, (own) => withBlocked(own, userId));
}

export function unblockMember(backend: Backend, ownId: string, userId: string) {
  return changeBlocked(backend, ownId, ({ blocked }) => blocked.filter((id) => id !== userId));
}

export async function setSuspension(
  backend: Backend,
  adminId: string,
  userId: string,
  suspended: boolean,
): Promise<null> {
  if (suspended) refuseIfSelf(adminId, userId);
  const { rowCount } = await backend.db
    .update(users)
    .set({ suspended })
    .where(eq(users.id, userId));
  if (!rowCount) throw missingRecord();
  announceChange(backend, userId);
  return null;
}
