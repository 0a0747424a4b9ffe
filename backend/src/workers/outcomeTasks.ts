import type { Language } from '@divit/domain/i18n/language';
import { readOutcomeSets, readOwnOutcomes } from '@divit/domain/outcomes/reading/readOutcomes';
import type { Course } from '@divit/domain/validation/fields';
import { readTables, type TableFile } from '../files/readTables';

type FileTask = { file: TableFile; language: Language };
export type OwnFileTask = FileTask & { course: Course };

// Plan workbooks merge a unit's or a week's cell down over its outcomes.
const tablesOf = (file: TableFile) => readTables(file, { fillMerged: true });

export const outcomeTasks = {
  readOutcomeFile: async ({ file, language }: FileTask) =>
    readOutcomeSets(await tablesOf(file), language),
  readOwnOutcomeFile: async ({ file, course, language }: OwnFileTask) =>
    readOwnOutcomes(await tablesOf(file), course, language),
};
