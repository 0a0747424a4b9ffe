import { hash } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { erasures } from '../db/schema/accounts';

/** All that is kept of a deleted account. Its id was random, so this leads back to nobody. */
export const erasureOf = (userId: string): string => hash('sha256', `erased:${userId}`);

export async function noteErasure(db: Database, digest: string): Promise<void> {
  await db.insert(erasures).values({ digest }).onConflictDoNothing();
}

/** Those of the accounts whose owners have deleted them. */
export async function erasedAmong(db: Database, userIds: readonly string[]): Promise<string[]> {
  const noted = await db
    .select()
    .from(erasures)
    .where(inArray(erasures.digest, userIds.map(erasureOf)));
  const digests = new Set(noted.map(({ digest }) => digest));
  return userIds.filter((id) => digests.has(erasureOf(id)));
}
