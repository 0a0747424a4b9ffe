import { randomUUID } from 'node:crypto';
import { blankProfile, type Profile, type ProfilePatch } from '@divit/domain/account/profile';
import { accessRefusals } from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import { eq, sql } from 'drizzle-orm';
import type pg from 'pg';
import { inTransaction, type Database, type Transaction } from '../db/database';
import { perConnection } from '../db/perConnection';
import { users } from '../db/schema/accounts';
import { takingTurns } from '../workers/turns';

export type Account = typeof users.$inferSelect;

export function profileOf({ checkpoint, tally, createdAt, ...account }: Account): Profile {
  return { ...account, createdAt: createdAt.toISOString(), deletionRequestedAt: null };
}

function stillThere([account]: Account[]): Account {
  if (!account) throw accessRefusals.accountDeleted();
  return account;
}

export async function readAccount(db: Database, id: string): Promise<Account> {
  return stillThere(await db.select().from(users).where(eq(users.id, id)));
}

const lockingOn = perConnection((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock account'),
);

/** Makes one teacher's writes take turns. Count against a limit only after this, in a new statement. */
export async function lockAccount(tx: Transaction, id: string): Promise<Account> {
  return stillThere(await lockingOn(tx).execute({ id }));
}

// A call that waits for the lock holds a connection, so one account's flood could take them all.
const inAccountsTurn = takingTurns(2);

/** A transaction that begins with `lockAccount`. */
export function withAccountLocked<Result>(
  db: Database<pg.Pool>,
  id: string,
  work: (tx: Transaction, locked: Account) => Promise<Result>,
): Promise<Result> {
  return inAccountsTurn(
    () => inTransaction(db, async (tx) => work(tx, await lockAccount(tx, id))),
    id,
  );
}

/** Inside a transaction the account is locked too, so it cannot be deleted before the commit. */
export async function accountByEmail(db: Database, email: string): Promise<Account | undefined> {
  const [account] = await db
    .select()
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  return account;
}

/** Gives the account that the address already has, if another sign-in made it first. */
export async function openAccount(db: Database, email: string, language: Language, now: Date) {
  const profile = blankProfile({ id: randomUUID(), email, language, createdAt: now.toISOString() });
  return stillThere(
    await db
      .insert(users)
      .values({ ...profile, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

type AccountPatch = ProfilePatch & Partial<Pick<Account, 'docEmail' | 'isAdmin' | 'suspended'>>;

export async function amendAccount(
  db: Database,
  id: string,
  patch: AccountPatch,
): Promise<Account> {
  if (Object.keys(patch).length === 0) return readAccount(db, id);
  return stillThere(await db.update(users).set(patch).where(eq(users.id, id)).returning());
}
