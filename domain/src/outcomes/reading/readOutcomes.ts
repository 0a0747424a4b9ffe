import { z } from 'zod';
import type { Language } from '../../i18n/language';
import { splitTable } from '../../tables/splitTable';
import type { Course } from '../../validation/fields';
import { courseKey, findCourse } from '../courses';
import { outcomeFieldsSchema, OUTCOMES_PER_COURSE } from '../outcome';
import type { OutcomeSet } from '../revision';
import { headedRows } from './headedRows';
import { plainRows } from './plainLines';
import { listedProblems, problemListSchema } from './problems';
import { checkRow, type OutcomeCells, type WrittenRow } from './rows';
import { readingStrings as strings } from './strings';

type Table = { name: string; rows: string[][] };

/** All or nothing: with any problem there are no sets. */
export type OutcomeReading = { sets: OutcomeSet[]; problems: string[] };

export const ownReadingSchema = problemListSchema.extend({
  outcomes: z.array(outcomeFieldsSchema),
});
export type OwnReading = z.output<typeof ownReadingSchema>;

/** A workbook's sheets that have no headings, such as its notes, are passed over. */
function rowsOfTables(tables: readonly Table[], language: Language, given?: OutcomeCells) {
  const headed = tables.flatMap(({ name, rows }) => {
    const sheet = tables.length > 1 ? name : '';
    const found = headedRows(rows, language, given);
    return found ? [found.map((row) => ({ ...row, sheet }))] : [];
  });
  return headed.length > 0 ? headed.flat() : undefined;
}

function gatherSets(rows: readonly WrittenRow[] | undefined, language: Language): OutcomeReading {
  const t = strings.in(language);
  if (!rows?.length) return { sets: [], problems: [t(rows ? 'noOutcomes' : 'noHeadings')] };

  const sets = new Map<string, OutcomeSet>();
  const problems: string[] = [];
  for (const row of rows) {
    const { outcome, problem } = checkRow(row, language);
    if (!outcome) {
      problems.push(problem);
      continue;
    }
    const { subject, grade, ...fields } = outcome;
    const key = courseKey(outcome);
    if (!sets.has(key)) sets.set(key, { subject, grade, outcomes: [] });
    sets.get(key)?.outcomes.push(fields);
  }
  for (const { outcomes, ...course } of sets.values()) {
    const [count, limit] = [outcomes.length, OUTCOMES_PER_COURSE];
    if (count > limit) problems.push(t('tooMany', { ...course, count, limit }));
  }
  return { sets: problems.length > 0 ? [] : [...sets.values()], problems };
}

/** Reads an administrator's file, whose rows each name their subject and grade. */
export function readOutcomeSets(tables: readonly Table[], language: Language): OutcomeReading {
  return gatherSets(rowsOfTables(tables, language), language);
}

/** Reads what a teacher pasted or picked for one course: a table with headings, or plain lines. */
export function readOwnOutcomes(
  input: string | readonly Table[],
  { subject, grade }: Course,
  language: Language,
): OwnReading {
  const given = { subject, grade: String(grade) };
  const tables = typeof input === 'string' ? [{ name: '', rows: splitTable(input) }] : input;
  const lines = () =>
    typeof input === 'string'
      ? input.split(/\r\n?|\n/)
      : input.flatMap(({ rows }) => rows.map((cells) => cells.join('\t')));
  const rows = rowsOfTables(tables, language, given) ?? plainRows(lines(), language, given);

  const { sets, problems } = gatherSets(rows, language);
  const hers = sets.length === 1 ? sets[0] : findCourse(sets, { subject, grade });
  if (sets.length > 0 && !hers) problems.push(strings.in(language)('otherCourses', given));
  return { outcomes: hers?.outcomes ?? [], ...listedProblems(problems) };
}
