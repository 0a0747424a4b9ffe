import { z } from 'zod';

export const MAX_ROSTER_FILE_MB = 5;
export const MAX_ROSTER_FILE_BYTES = MAX_ROSTER_FILE_MB * 1024 * 1024;
export const MAX_PASTED_LENGTH = 200_000;
export const MAX_LISTED = { students: 20_000, classes: 1000 };
export const MAX_PROBLEMS_PER_CLASS = 100;

/** Parent details that the list does not give are left out. */
export const listedStudentSchema = z.object({
  number: z.int(),
  fullName: z.string(),
  parentName: z.string().optional(),
  parentRelation: z.string().optional(),
  parentPhone: z.string().optional(),
});
export type ListedStudent = z.output<typeof listedStudentSchema>;

const rowProblemSchema = z.object({
  row: z.int(),
  code: z.string(),
  message: z.string(),
  /** The row's words with none of its digits, so that a national ID is never echoed. */
  text: z.string(),
});
export type RosterProblem = z.output<typeof rowProblemSchema>;

const listedClassSchema = z.object({
  name: z.string().nullable(),
  students: z.array(listedStudentSchema),
  problems: z.array(rowProblemSchema),
});
export type ListedClass = z.output<typeof listedClassSchema>;

export const rosterPreviewSchema = z.object({ classes: z.array(listedClassSchema) });
export type RosterPreview = z.output<typeof rosterPreviewSchema>;
