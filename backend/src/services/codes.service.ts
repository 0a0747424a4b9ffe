import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import {
  accessRefusals,
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_TRIES,
  type CodeProof,
} from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Transaction } from '../db/database';
import { isBrokenReference } from '../db/faults';
import { challenges, type CodePurpose } from '../db/schema/accounts';
import { mailCode } from '../mail/codeMail';
import type { Rate } from './rates.service';

const WINDOW_SECONDS = 15 * 60;
const CODES_PER_ADDRESS: Rate = { name: 'codes-by-address', times: 5, seconds: WINDOW_SECONDS };
// A whole staff room signs in from behind one school router.
const CODES_PER_NETWORK: Rate = { name: 'codes-by-network', times: 600, seconds: WINDOW_SECONDS };

/** A code is good only for its purpose, and for the account that asked for it. */
type CodeScope = { purpose: CodePurpose; userId?: string };
type CodeOrder = CodeScope & { email: string; language: Language; ip: string };

function digest({ secret }: Backend, text: string): string {
  return createHmac('sha256', secret).update(`code:${text}`).digest('hex');
}

/** Mails a code and gives the id of its challenge. */
export async function issueCode(
  backend: Backend,
  { ip, language, ...order }: CodeOrder,
): Promise<string> {
  await backend.rates.spend(CODES_PER_NETWORK, ip);
  await backend.rates.spend(CODES_PER_ADDRESS, order.email);

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await backend.db
    .insert(challenges)
    .values({
      ...order,
      id,
      codeDigest: digest(backend, id + code),
      expiresAt: new Date(backend.clock().getTime() + CODE_MINUTES * 60_000),
    })
    .catch((error: unknown) => {
      throw isBrokenReference(error) ? accessRefusals.accountDeleted() : error;
    });
  await mailCode(backend, { to: order.email, purpose: order.purpose, code, language });
  return id;
}

/**
 * Checks a code, then spends it and runs `use` with the proved address in one transaction.
 * If `use` refuses, the code stays good.
 */
export async function redeemCode<Result>(
  backend: Backend,
  { challengeId, code, purpose, userId }: CodeProof & CodeScope,
  use: (tx: Transaction, email: string) => Promise<Result>,
): Promise<Result> {
  const isThisOne = eq(challenges.id, challengeId);
  const addTries = (tries: number) =>
    backend.db.update(challenges).set({ tries: sql`${challenges.tries} + ${tries}` });

  // The try is committed before it is compared, so guesses made at once all count.
  const [challenge] = await addTries(1)
    .where(
      and(
        isThisOne,
        eq(challenges.purpose, purpose),
        userId ? eq(challenges.userId, userId) : isNull(challenges.userId),
        lt(challenges.tries, CODE_TRIES),
        gt(challenges.expiresAt, backend.clock()),
      ),
    )
    .returning();
  if (!challenge) throw accessRefusals.spentCode();

  const offered = Buffer.from(digest(backend, challengeId + code));
  if (!timingSafeEqual(offered, Buffer.from(challenge.codeDigest)))
    throw accessRefusals.wrongCode();
  await addTries(-1).where(isThisOne);

  return inTransaction(backend.db, async (tx) => {
    const spent = await tx.delete(challenges).where(isThisOne).returning();
    if (spent.length === 0) throw accessRefusals.spentCode();
    return use(tx, challenge.email);
  });
}
