import type { Language } from '@divit/domain/i18n/language';
import { Refusal, type Problem } from '@divit/domain/validation/refusal';

export type Tasks = Record<string, (input: never) => unknown>;
export type TaskCall = { task: string; input: unknown };

/** A Refusal cannot cross between threads, so it travels described in both languages. */
export type TaskResult =
  { output: unknown } | { status: number; problem: Record<Language, Problem> };

/** Makes a worker file's default export. */
export function serveTasks(tasks: Tasks) {
  return async ({ task, input }: TaskCall): Promise<TaskResult> => {
    try {
      return { output: await tasks[task]?.(input as never) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        status: error.status,
        problem: { tr: error.describe('tr'), en: error.describe('en') },
      };
    }
  };
}
