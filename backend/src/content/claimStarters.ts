import type { Transaction } from '../db/database';
import { installedStarters } from '../db/schema/content';

/** Gives the items that this database has never had, and notes that it has now. */
export async function claimStarters<Item extends { id: string }>(
  tx: Transaction,
  items: readonly Item[],
) {
  if (items.length === 0) return [];
  const claimed = await tx
    .insert(installedStarters)
    .values(items.map(({ id }) => ({ id })))
    .onConflictDoNothing()
    .returning();
  const ids = new Set(claimed.map(({ id }) => id));
  return items.filter(({ id }) => ids.has(id));
}
