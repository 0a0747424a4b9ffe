import { shiftDay } from '@divit/domain/dates/days';
import type { Language } from '@divit/domain/i18n/language';
import { eq, lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database, Transaction } from '../db/database';
import { docRequests } from '../db/schema/requests';
import { cancelDeliveries } from '../jobs/deliveryQueue';
import { failureOf } from '../jobs/failures';
import { asDocRequest, finishRequests, selectRequests } from './requests/rows';

/** This academic year and the one before it. */
const HISTORY_DAYS = 731;
/** Far longer than a job keeps trying, so a request this old has lost its job. */
const LONGEST_QUEUED_DAYS = 7;

/** Takes an account's waiting mail out of the queue. Its rows go with the account. */
export async function forgetRequests(tx: Transaction, userId: string): Promise<void> {
  await cancelDeliveries(tx, eq(docRequests.ownerId, userId));
}

export async function allRequestsOf(db: Database, userId: string, language: Language = 'tr') {
  return (await selectRequests(db, userId)).map((row) => asDocRequest(row, language));
}

export async function clearOldRequests({ db, today }: Backend): Promise<void> {
  const olderThan = (days: number) => lt(docRequests.day, shiftDay(today(), -days));
  await cancelDeliveries(db, olderThan(LONGEST_QUEUED_DAYS));
  await finishRequests(db, olderThan(LONGEST_QUEUED_DAYS), failureOf('gaveUp'));
  await db.delete(docRequests).where(olderThan(HISTORY_DAYS));
}
