import { Refusal } from '../validation/refusal';
import { forumRuleStrings as strings } from './strings';

const POSTS_PER_HOUR = 10;
const MINUTE_MS = 60_000;

/** Posts made after this moment count against the allowance. */
export const allowanceStart = (now: Date): Date => new Date(now.getTime() - 60 * MINUTE_MS);

export function refuseIfAllowanceSpent(postedAt: readonly Date[], now: Date): void {
  const start = allowanceStart(now).getTime();
  const waits = postedAt.map((time) => time.getTime() - start).filter((wait) => wait > 0);
  if (waits.length < POSTS_PER_HOUR) return;
  const count = Math.ceil(Math.min(...waits) / MINUTE_MS);
  const reason = strings.phrase('hourlyLimit', { limit: POSTS_PER_HOUR, count });
  throw new Refusal(429, 'rate_limited', reason);
}
