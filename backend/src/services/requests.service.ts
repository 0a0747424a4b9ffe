import { randomUUID } from 'node:crypto';
import type { Day } from '@divit/domain/dates/days';
import type { Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import {
  allowanceAfter,
  checkCanRequest,
  checkDailyLimit,
  REQUESTS_PER_DAY,
  type NewRequest,
} from '@divit/domain/requests/request';
import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import { and, eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database, Transaction } from '../db/database';
import { PAGE_PROBE, pageFrom } from '../db/pages';
import { docRequests } from '../db/schema/requests';
import { queueDelivery } from '../jobs/deliveryQueue';
import { takingTurns } from '../workers/turns';
import { profileOf, withAccountLocked, type Account } from './accounts.service';
import { packRequest } from './requests/pack';
import { asDocRequest, NEWEST_REQUESTS, selectRequests, type RequestRow } from './requests/rows';

const strings = defineStrings('requestIntake', {
  en: { tooMany: 'Too many documents were asked for at once. Send this one again.' },
  tr: { tooMany: 'Aynı anda çok fazla belge istendi. Bunu yeniden gönderin.' },
});

/** A request that cannot be built uses none of the daily limit, though it costs as much to try. */
export const REQUESTS_PER_SYNC = 2 * REQUESTS_PER_DAY;
export const tooManyAtOnce = () => new Refusal(429, 'rate_limited', strings.phrase('tooMany'));

const inTurn = takingTurns(1);

/**
 * A burst of requests must leave database connections and the event loop to everyone else.
 * A teacher's file waits for a thread, so it has a line of its own.
 */
export function inRequestsTurn<Result>(requests: readonly unknown[], work: () => Promise<Result>) {
  const slow = requests.some((request) => (request as NewRequest | null)?.type === 'teacherFile');
  return inTurn(work, slow ? 'slow' : 'quick');
}

const countOn = (db: Database, ownerId: string, day: Day) =>
  db.$count(docRequests, and(eq(docRequests.ownerId, ownerId), eq(docRequests.day, day)));

async function findRequest(db: Database, ownerId: string, id: string) {
  const [row] = await selectRequests(db, ownerId, eq(docRequests.id, id));
  return row;
}

/** Stores a request together with its job. The account's lock is what makes the limit hold. */
export async function acceptRequest(
  backend: Backend,
  tx: Transaction,
  locked: Account,
  request: NewRequest,
): Promise<RequestRow> {
  const earlier = request.id && (await findRequest(tx, locked.id, request.id));
  if (earlier) return earlier;

  const day = backend.today();
  checkCanRequest(profileOf(locked));
  checkDailyLimit(await countOn(tx, locked.id, day));

  const {
    type,
    params,
    contents,
    letter: { title, ...letter },
  } = await packRequest(backend, tx, locked, request);
  const row: RequestRow = {
    id: request.id ?? randomUUID(),
    ownerId: locked.id,
    type,
    params,
    title,
    toEmail: locked.docEmail,
    status: 'queued',
    error: null,
    createdAt: backend.clock(),
  };
  const deliveryId = randomUUID();
  await tx.insert(docRequests).values({ ...row, deliveryId, day, letter, contents });
  await queueDelivery(tx, deliveryId);
  return row;
}

export async function placeRequest(
  backend: Backend,
  ownerId: string,
  request: NewRequest,
  language: Language,
) {
  const row = await inRequestsTurn([request], () =>
    withAccountLocked(backend.db, ownerId, (tx, locked) =>
      acceptRequest(backend, tx, locked, request),
    ),
  );
  return asDocRequest(row, language);
}

export async function readRequest(db: Database, ownerId: string, id: string, language: Language) {
  const row = await findRequest(db, ownerId, id);
  if (!row) throw missingRecord();
  return asDocRequest(row, language);
}

export async function pageOfRequests(
  db: Database,
  ownerId: string,
  cursor: string | undefined,
  language: Language,
) {
  return pageFrom(
    await selectRequests(db, ownerId, NEWEST_REQUESTS.after(cursor)).limit(PAGE_PROBE),
    ({ createdAt, id }) => [createdAt, id],
    (row) => asDocRequest(row, language),
  );
}

export async function allowanceOf({ db, today }: Backend, ownerId: string) {
  return allowanceAfter(await countOn(db, ownerId, today()));
}
