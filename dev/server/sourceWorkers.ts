import type { WorkerLaunch } from '@divit/backend/workers/taskPool';

/** Starts the server's worker threads from their TypeScript source. */
export const launchSourceWorker: WorkerLaunch = (name) => ({
  filename: new URL(`../../backend/src/workers/${name}.worker.ts`, import.meta.url).href,
  execArgv: ['--import', new URL('readTypeScript.mjs', import.meta.url).href],
});
