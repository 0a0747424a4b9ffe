import { setTimeout as pause } from 'node:timers/promises';
import { distinct } from '@divit/domain/lists';
import { Logger, run, type Job, type Runner, type Task } from 'graphile-worker';
import type { Backend } from '../backend';
import { deliverRequest } from './deliverRequest';
import { DELIVERY_TASK } from './deliveryQueue';
import { clearOldRows } from './housekeeping';
import { freeAbandonedJobs, PULSE_MS, recordPulse } from './pulse';

/** Enough that the paper thread has work while other jobs wait for the mail server. */
const JOBS_AT_ONCE = 4;
const HOURLY_HOUSEKEEPING = '17 * * * * housekeeping ?max=1&jobKey=housekeeping';

type JobRunner = { stop: () => Promise<void> };

function openQueue(backend: Backend, inHand: Set<Job>): Promise<Runner> {
  const asTask =
    (work: (job: Job) => Promise<void>): Task =>
    async (_, { job }) => {
      inHand.add(job);
      try {
        await work(job);
      } catch (error) {
        backend.log.warn({ error, task: job.task_identifier }, 'a job did not finish');
        // The queue stores an error's message, and the real one may hold an address.
        throw new Error('See the server log', { cause: error });
      } finally {
        inHand.delete(job);
      }
    };

  return run({
    pgPool: backend.db.$client,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Unbatched, the queue closes a job without awaiting it, and a cut connection ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: HOURLY_HOUSEKEEPING,
    logger: new Logger(() => (level, _, meta) => {
      if (level === 'error' && !meta?.failure)
        backend.log.warn({ error: meta?.error }, 'job queue fault');
    }),
    taskList: {
      [DELIVERY_TASK]: asTask(({ payload, attempts }) =>
        deliverRequest(backend, (payload as { deliveryId: string }).deliveryId, attempts),
      ),
      housekeeping: asTask(() => clearOldRows(backend)),
    },
  });
}

export async function startJobs(backend: Backend): Promise<JobRunner> {
  const inHand = new Set<Job>();
  const stopping = new AbortController();
  const note = (error: unknown) => backend.log.warn({ error }, 'job queue fault');
  let queue: Runner | undefined;

  async function tend() {
    for (const runnerId of distinct([...inHand].flatMap((job) => job.locked_by ?? []))) {
      await recordPulse(backend.db, runnerId);
    }
    await freeAbandonedJobs(backend.db);
    if (queue) return;
    // The queue shuts itself down when a cut connection keeps it from settling a job.
    queue = await openQueue(backend, inHand);
    void queue.promise.catch(note).finally(() => (queue = undefined));
  }

  async function keepTending() {
    while (await pause(PULSE_MS, true, { signal: stopping.signal }).catch(() => false))
      await tend().catch(note);
  }

  await tend();
  const tending = keepTending();

  return {
    async stop() {
      stopping.abort();
      await tending;
      await queue?.stop().catch(note);
    },
  };
}
