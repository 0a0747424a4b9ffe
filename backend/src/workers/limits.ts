import type { PoolLimits, WorkerName } from './taskPool';

export const WORKER_LIMITS: Record<WorkerName, PoolLimits> = {
  paper: { threads: 1, memoryMb: 320, timeoutMs: 90_000 },
  file: { threads: 1, memoryMb: 320, timeoutMs: 30_000 },
};
