import type { Backend } from '../backend';

export type JobRunner = { stop: () => Promise<void> };

export async function startJobs(_backend: Backend): Promise<JobRunner> {
  return { stop: async () => undefined };
}
