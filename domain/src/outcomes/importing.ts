import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { Refusal } from '../validation/refusal';
import { listedProblems, problemListSchema } from './reading/problems';
import type { OutcomeReading } from './reading/readOutcomes';
import { courseChangeSchema, type OutcomeSet } from './revision';

const strings = defineStrings('outcomeImporting', {
  en: {
    refused: 'Nothing was imported, because the file has {{count}} problems.',
    refused_one: 'Nothing was imported, because the file has a problem.',
  },
  tr: { refused: 'Dosyada {{count}} sorun bulunduğu için hiçbir şey yüklenmedi.' },
});

export const OUTCOME_FILE_BYTES = 10 * 1024 * 1024;

export const importPreviewSchema = problemListSchema.extend({
  courses: z.array(courseChangeSchema),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const nothingImported = (count: number) => strings.phrase('refused', { count });

/** A file's sets, unless any of its rows is bad. */
export function setsOrRefuse({ sets, problems }: OutcomeReading): OutcomeSet[] {
  if (problems.length === 0) return sets;
  throw new Refusal(400, 'bad_rows', (language) =>
    [nothingImported(problems.length)(language), ...listedProblems(problems).problems].join('\n'),
  );
}
