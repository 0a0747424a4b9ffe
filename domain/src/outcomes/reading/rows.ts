import type { z } from 'zod';
import type { Language } from '../../i18n/language';
import { distinct } from '../../lists';
import { cleanLine } from '../../text/text';
import { courseSchema, LAST_GRADE } from '../../validation/fields';
import { issuePhrase } from '../../validation/issues';
import { LAST_PLAN_WEEK, outcomeFieldsSchema, weeksInOrder } from '../outcome';
import type { OutcomeColumn } from './headings';
import { gradeIn, hoursIn, weeksIn } from './spellings';
import { readingStrings as strings } from './strings';

const LONGEST_QUOTE = 40;

const rowSchema = outcomeFieldsSchema.extend(courseSchema.shape).check(weeksInOrder);

export type OutcomeCells = Partial<Record<OutcomeColumn, string>>;

/** An outcome's cells as they were written, or why a row cannot even be taken apart. */
export type WrittenRow = { row: number; sheet?: string } & (
  { cells: OutcomeCells } | { fault: string }
);

function faultOf(issue: z.core.$ZodIssue, cells: OutcomeCells, language: Language): string {
  const t = strings.in(language);
  const field = issue.path[0] as OutcomeColumn;
  const name = field === 'weekEnd' && !cells.weekEnd?.trim() ? 'week' : field;
  const written = cleanLine(cells[name] ?? '');
  if (written === '') return t('emptyCell', { column: t(name) });

  const advice: OutcomeCells = {
    week: t('weekAdvice', { last: LAST_PLAN_WEEK }),
    grade: t('gradeAdvice', { last: LAST_GRADE }),
  };
  return t('badCell', {
    column: t(name),
    value:
      written.length > LONGEST_QUOTE ? `${cleanLine(written.slice(0, LONGEST_QUOTE))}…` : written,
    advice: advice[name] ?? issuePhrase(issue)(language),
  });
}

/** The outcome in a row, or a sentence that names the row and all that is wrong with it. */
export function checkRow(written: WrittenRow, language: Language) {
  const { row, sheet = '' } = written;
  const problem = (faults: string[]) => {
    const place = strings.in(language)(sheet ? 'rowOfSheet' : 'row', { row, sheet });
    return { problem: `${place}: ${distinct(faults).join(' ')}`, outcome: undefined };
  };
  if ('fault' in written) return problem([written.fault]);

  const { cells } = written;
  const { week, weekEnd } = weeksIn(cells.week ?? '');
  const { data: outcome, error } = rowSchema.safeParse(
    {
      ...cells,
      // A stray full stop would otherwise make a second course.
      subject: cells.subject?.replace(/[.,;:]$/, ''),
      grade: gradeIn(cells.grade ?? ''),
      hours: hoursIn(cells.hours ?? ''),
      week,
      weekEnd: weeksIn(cells.weekEnd ?? '').week ?? weekEnd,
    },
    { reportInput: true },
  );
  return error
    ? problem(error.issues.map((issue) => faultOf(issue, cells, language)))
    : { outcome, problem: undefined };
}
