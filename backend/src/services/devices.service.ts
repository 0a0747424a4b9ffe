import type { SignedInDevice } from '@divit/domain/account/ownership';
import { desc, eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { sessions } from '../db/schema/accounts';
import { endSessions, type Caller } from './sessions.service';

/** The caller's own device comes first. */
export async function devicesOf(
  db: Database,
  { account, sessionId }: Caller,
): Promise<SignedInDevice[]> {
  const open = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, account.id))
    .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.lastUsedAt));
  return open.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    current: id === sessionId,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

export async function signOutOtherDevices(
  backend: Backend,
  caller: Caller,
): Promise<SignedInDevice[]> {
  const others = (await devicesOf(backend.db, caller)).filter(({ current }) => !current);
  await endSessions(
    backend,
    others.map(({ id }) => id),
  );
  return others;
}
