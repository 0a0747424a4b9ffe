import type { Language } from '@divit/domain/i18n/language';
import { readOutcomeSets, readOwnOutcomes } from '@divit/domain/outcomes/reading/readOutcomes';
import type { Course } from '@divit/domain/validation/fields';
import { readTables } from '../files/readTables';

type FileTask = { file: { name: string; bytes: Uint8Array }; language: Language };
export type OwnFileTask = FileTask & { course: Course };

export const outcomeTasks = {
  readOutcomeFile: async ({ file, language }: FileTask) =>
    readOutcomeSets(await readTables(file), language),
  readOwnOutcomeFile: async ({ file, course, language }: OwnFileTask) =>
    readOwnOutcomes(await readTables(file), course, language),
};
