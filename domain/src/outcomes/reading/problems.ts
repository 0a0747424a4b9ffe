import { z } from 'zod';

const PROBLEMS_LISTED = 100;

/** A file's problems as a screen shows them: the first ones, and how many there are in all. */
export const problemListSchema = z.object({ problems: z.array(z.string()), problemCount: z.int() });
export type ProblemList = z.output<typeof problemListSchema>;

export function listedProblems(problems: readonly string[]): ProblemList {
  return { problems: problems.slice(0, PROBLEMS_LISTED), problemCount: problems.length };
}
