import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { runnerPulses } from '../db/schema/requests';

// The queue itself frees a killed runner's jobs only after four hours. So a runner with jobs in
// hand keeps saying so, and any runner frees those of one that has gone silent. The times are the
// database's, like the queue's own, so that no two machines' clocks are compared.

export const PULSE_MS = 15_000;
const SILENT_SINCE = sql`now() - interval '60 seconds'`;

export async function recordPulse(db: Database, runnerId: string): Promise<void> {
  await db
    .insert(runnerPulses)
    .values({ runnerId })
    .onConflictDoUpdate({ target: runnerPulses.runnerId, set: { seenAt: sql`now()` } });
}

export async function freeAbandonedJobs(db: Database): Promise<void> {
  await db.delete(runnerPulses).where(lt(runnerPulses.seenAt, SILENT_SINCE));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${SILENT_SINCE} and locked_by not in (select runner_id from ${runnerPulses})
    having count(*) > 0`);
}
