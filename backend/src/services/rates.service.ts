import { createHmac, type KeyObject } from 'node:crypto';
import { defineStrings } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

const strings = defineStrings('rates', {
  en: {
    tooOften: 'That was too many attempts. Try again in {{count}} minutes.',
    tooOften_one: 'That was too many attempts. Try again in a minute.',
  },
  tr: { tooOften: 'Çok fazla deneme yapıldı. {{count}} dakika sonra yeniden deneyin.' },
});

export type Rate = {
  name: string;
  times: number;
  seconds: number;
  /** Counts in each process's memory. For flood guards on paths too busy to afford a write. */
  perProcess?: true;
};

export type RateLimits = {
  /** Counts one use, or refuses with 429. Call it outside any transaction. */
  spend: (rate: Rate, key: string) => Promise<void>;
};

export function openRateLimits(pool: pg.Pool, secret: KeyObject): RateLimits {
  const limiters = new Map<Rate, RateLimiterMemory | RateLimiterPostgres>();

  function limiterFor({ name, times, seconds, perProcess }: Rate) {
    const options = { keyPrefix: name, points: times, duration: seconds };
    if (perProcess) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async spend(rate, key) {
      const limiter = limiters.get(rate) ?? limiterFor(rate);
      limiters.set(rate, limiter);
      // A stored counter outlives a deleted account, so it must not name one.
      const counter = rate.perProcess
        ? key
        : createHmac('sha256', secret).update(`rate:${key}`).digest('hex');
      await limiter.consume(counter).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const count = Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
        throw new Refusal(429, 'rate_limited', strings.phrase('tooOften', { count }));
      });
    },
  };
}
