import { randomUUID } from 'node:crypto';
import {
  accessRefusals,
  type Admission,
  type SignInAttempt,
  type TokenClaims,
} from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { perConnection } from '../db/perConnection';
import { sessions, users } from '../db/schema/accounts';
import { sessionRoom } from '../realtime/rooms';
import { accountByEmail, openAccount, type Account } from './accounts.service';
import { redeemCode } from './codes.service';
import { erasedAmong } from './erasures.service';

const DAY_SECONDS = 24 * 60 * 60;
const LAST_USE_PRECISION_MS = 60 * 60 * 1000;
/** Longer than the summer holiday, so only a phone that was put away is signed out. */
export const SESSION_IDLE_DAYS = 180;
/** A sign-in past this ends the session that has lain unused the longest. */
export const SESSIONS_PER_ACCOUNT = 30;

export type Caller = { account: Account; sessionId: string };

const nowInSeconds = ({ clock }: Backend) => Math.floor(clock().getTime() / 1000);

function mintToken(backend: Backend, { account, sessionId }: Caller): string {
  const iat = nowInSeconds(backend);
  const exp = iat + SESSION_IDLE_DAYS * DAY_SECONDS;
  const claims: TokenClaims = {
    sub: account.id,
    sid: sessionId,
    isAdmin: account.isAdmin,
    iat,
    exp,
  };
  return jwt.sign(claims, backend.secret, { algorithm: 'HS256' });
}

function readClaims({ secret }: Backend, token: string): TokenClaims {
  try {
    // Expiry is checked later: a deleted account's phone must hear so, however old its token.
    return jwt.verify(token, secret, {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    }) as TokenClaims;
  } catch {
    throw accessRefusals.signedOut();
  }
}

const lookupOn = perConnection((db) =>
  db
    .select({ account: users, lastUsedAt: sessions.lastUsedAt })
    .from(users)
    .leftJoin(sessions, and(eq(sessions.userId, users.id), eq(sessions.id, sql.placeholder('sid'))))
    .where(eq(users.id, sql.placeholder('sub')))
    .prepare('select caller'),
);

/** Reads the token's session and account afresh. A token over a day old is given a successor. */
export async function identify(
  backend: Backend,
  token: string,
): Promise<Caller & { renewedToken?: string }> {
  const { db, clock } = backend;
  const claims = readClaims(backend, token);
  const [found] = await lookupOn(db).execute(claims);
  if (!found) {
    const [erased] = await erasedAmong(db, [claims.sub]);
    throw erased ? accessRefusals.accountDeleted() : accessRefusals.accountLost();
  }
  if (!found.lastUsedAt || claims.exp <= nowInSeconds(backend)) throw accessRefusals.signedOut();

  if (clock().getTime() - found.lastUsedAt.getTime() > LAST_USE_PRECISION_MS) {
    await db.update(sessions).set({ lastUsedAt: clock() }).where(eq(sessions.id, claims.sid));
  }
  const caller = { account: found.account, sessionId: claims.sid };
  const isStale = nowInSeconds(backend) - claims.iat > DAY_SECONDS;
  return isStale ? { ...caller, renewedToken: mintToken(backend, caller) } : caller;
}

export async function startSession(
  backend: Backend,
  db: Database,
  account: Account,
  deviceName: string,
): Promise<string> {
  const [id, now] = [randomUUID(), backend.clock()];
  await db
    .insert(sessions)
    .values({ id, userId: account.id, deviceName, createdAt: now, lastUsedAt: now });
  return mintToken(backend, { account, sessionId: id });
}

export async function signInByCode(
  backend: Backend,
  attempt: SignInAttempt,
  language: Language,
): Promise<Admission> {
  const { userId, ...admission } = await redeemCode(
    backend,
    { ...attempt, purpose: 'signIn' },
    async (tx, email) => {
      const account = attempt.createAccount
        ? await openAccount(tx, email, language, backend.clock())
        : await accountByEmail(tx, email);
      if (!account) throw accessRefusals.accountMissing();
      return {
        userId: account.id,
        email,
        token: await startSession(backend, tx, account, attempt.deviceName),
      };
    },
  );
  const surplus = await backend.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.lastUsedAt))
    .offset(SESSIONS_PER_ACCOUNT);
  await endSessions(
    backend,
    surplus.map(({ id }) => id),
  );
  return admission;
}

export async function endSessions({ db, sockets }: Backend, sessionIds: string[]): Promise<void> {
  // An empty list of rooms would mean every socket.
  if (sessionIds.length === 0) return;
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
  sockets.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
}
