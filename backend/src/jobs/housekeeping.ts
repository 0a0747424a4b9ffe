import { lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import { challenges, rateLimits, sessions } from '../db/schema/accounts';
import { batches } from '../db/schema/sync';
import { purgeRemovedFiles } from '../services/libraryParcel.service';
import { clearOldRequests } from '../services/requestUpkeep.service';
import { SESSION_IDLE_DAYS } from '../services/sessions.service';
import { BATCH_RETENTION_DAYS } from '../services/sync/batchLog';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Clears what has outlived its use. */
export async function clearOldRows(backend: Backend): Promise<void> {
  const { db, clock } = backend;
  const daysAgo = (days: number) => new Date(clock().getTime() - days * DAY_MS);
  await db.delete(challenges).where(lt(challenges.expiresAt, clock()));
  await db.delete(sessions).where(lt(sessions.lastUsedAt, daysAgo(SESSION_IDLE_DAYS)));
  await db.delete(batches).where(lt(batches.createdAt, daysAgo(BATCH_RETENTION_DAYS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, clock().getTime()));
  await clearOldRequests(backend);
  await purgeRemovedFiles(backend);
}
