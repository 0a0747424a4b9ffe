import { defineStrings } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import type { TaskCall, TaskResult, Tasks } from './serveTasks';
import { takingTurns } from './turns';

const strings = defineStrings('tasks', {
  en: { tooHeavy: 'This is too large to process. Split it into smaller parts and try again.' },
  tr: { tooHeavy: 'Bu içerik işlenemeyecek kadar büyük. Parçalara bölüp yeniden deneyin.' },
});

export type WorkerName = 'paper' | 'file';

/** How a worker thread is started. It depends on the entry point, so that hands it in. */
export type WorkerLaunch = (name: WorkerName) => { filename: string; execArgv?: string[] };

export type PoolLimits = { threads: number; memoryMb: number; timeoutMs: number };

export type TaskPool<Offered extends Tasks> = {
  run<Task extends keyof Offered & string>(
    task: Task,
    input: Parameters<Offered[Task]>[0],
  ): Promise<Awaited<ReturnType<Offered[Task]>>>;
  close(): Promise<void>;
};

function isOverLimit(error: unknown): boolean {
  const { name, code } = error as NodeJS.ErrnoException;
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Runs heavy work off the API's event loop, with caps on its time and memory. */
export function openTaskPool<Offered extends Tasks>(
  launch: ReturnType<WorkerLaunch>,
  { threads, memoryMb, timeoutMs }: PoolLimits,
  log: Logger,
): TaskPool<Offered> {
  const pool = new Piscina<TaskCall, TaskResult>({
    ...launch,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: Infinity,
    // A thread that waits in Atomics never collects its garbage, so one large export would stay resident.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: memoryMb },
  });
  // Unheard, a thread that fails between tasks would end the whole process.
  pool.on('error', (error) => log.error({ error }, 'a worker thread failed'));

  // A task's time starts with its turn, or a small file would be blamed for the queue before it.
  const inTurn = takingTurns(threads);

  return {
    async run(task, input) {
      const result = await inTurn(() =>
        pool.run({ task, input }, { signal: AbortSignal.timeout(timeoutMs) }),
      ).catch((error: unknown) => {
        throw isOverLimit(error)
          ? new Refusal(413, 'too_heavy', strings.phrase('tooHeavy'))
          : error;
      });
      if ('output' in result) return result.output as never;
      const { status, problem } = result;
      throw new Refusal(status, problem.tr.code, (language) => problem[language].message);
    },
    close: () => pool.destroy(),
  };
}
