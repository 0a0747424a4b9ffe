import { RECORD_KINDS } from '@divit/domain/records/catalogue';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { recordTables } from '../../db/recordTables';
import { buckets } from '../../db/schema/sync';
import { freshTag } from '../../db/tags';

/** The tag of each bucket of records that an account has. */
export async function readBucketTags(
  db: Database,
  ownerId: string,
): Promise<Record<string, string>> {
  const { rows } = await db.$client.query<[string, string]>({
    name: 'select bucket tags',
    text: 'select name, tag from buckets where owner_id = $1',
    values: [ownerId],
    rowMode: 'array',
  });
  return Object.fromEntries(rows);
}

const holdsNothing = RECORD_KINDS.map((kind) =>
  notExists(
    sql`(select from ${recordTables[kind]} held where held.owner_id = ${buckets.ownerId} and held.bucket = ${buckets.name})`,
  ),
);

/** Gives a new tag to the named buckets, and to all under `roots`, of which the emptied are dropped. */
export async function retagBuckets(
  tx: Transaction,
  ownerId: string,
  { names, roots }: { names: ReadonlySet<string>; roots: ReadonlySet<string> },
): Promise<void> {
  const tag = freshTag();
  if (names.size > 0) {
    await tx.$client.query({
      name: 'retag buckets',
      text: `insert into buckets (owner_id, name, tag) select $1, unnest($2::text[]), $3
        on conflict (owner_id, name) do update set tag = excluded.tag`,
      values: [ownerId, [...names], tag],
    });
  }
  if (roots.size > 0) {
    const root = sql`split_part(${buckets.name}, '/', 1)`;
    const underRoots = and(eq(buckets.ownerId, ownerId), inArray(root, [...roots]));
    await tx.delete(buckets).where(and(underRoots, ...holdsNothing));
    await tx.update(buckets).set({ tag }).where(underRoots);
  }
}
