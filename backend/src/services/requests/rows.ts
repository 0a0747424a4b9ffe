import type { Language, Phrase } from '@divit/domain/i18n/language';
import type { DocRequest } from '@divit/domain/requests/request';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { docRequests } from '../../db/schema/requests';
import { timeOrder } from '../../db/timeOrder';

const { deliveryId, day, letter, contents, ...shownColumns } = getTableColumns(docRequests);

export type RequestRow = Pick<typeof docRequests.$inferSelect, keyof typeof shownColumns>;

export const NEWEST_REQUESTS = timeOrder(docRequests.createdAt, docRequests.id, 'newest');

export function selectRequests(db: Database, ownerId: string, only?: SQL) {
  return db
    .select(shownColumns)
    .from(docRequests)
    .where(and(eq(docRequests.ownerId, ownerId), only))
    .orderBy(...NEWEST_REQUESTS.by);
}

/** Of the same document sent again and again, only each month's last. */
export function selectLatestSent(db: Database, ownerId: string) {
  const { type, params, title, status } = docRequests;
  const sameness = [sql`to_char(${day}, 'YYYY-MM')`, type, title, params];
  return db
    .selectDistinctOn(sameness, shownColumns)
    .from(docRequests)
    .where(and(eq(docRequests.ownerId, ownerId), eq(status, 'sent')))
    .orderBy(...sameness, ...NEWEST_REQUESTS.by);
}

export function asDocRequest(
  { ownerId, error, createdAt, ...row }: RequestRow,
  language: Language,
): DocRequest {
  return {
    ...row,
    userId: ownerId,
    error: error?.[language] ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export const stillQueued = (which: SQL) => and(which, eq(docRequests.status, 'queued'));

/** Ends requests as sent, or as failed for a reason, and lets go of what they held. */
export async function finishRequests(db: Database, which: SQL, failure?: Phrase): Promise<void> {
  const error = failure && { tr: failure('tr'), en: failure('en') };
  await db
    .update(docRequests)
    .set({ status: failure ? 'failed' : 'sent', error, letter: null, contents: null })
    .where(stillQueued(which));
}
