import { monthName, monthOf, showDay } from '../../../dates/dayNames';
import type { StringKey } from '../../../i18n/strings';
import { distinct } from '../../../lists';
import { outcomeLine, type WordedField } from '../../../outcomes/outcome';
import { followsOlderCurriculum } from '../../../plans/curriculum';
import { taughtIn, wordingsOf, type PlanWeek } from '../../../plans/schedule';
import { assessmentsByWeek } from '../../../plans/weekAssessments';
import {
  breakName,
  continuationNote,
  occasionsByWeek,
  planWeekName,
} from '../../../plans/weekWords';
import { capitals } from '../../../text/text';
import type { PaperOwner } from '../../form';
import type { PaperColumn, PaperRow, TableBlock } from '../../paper';
import { annualPlanStrings as strings } from './annualStrings';
import type { CourseYear } from './planSource';

type PlanColumn = {
  name: StringKey<typeof strings>;
  shape: PaperColumn;
  lines: (week: PlanWeek) => string[];
};

/** Several entries in a cell get bullets, or their wrapped lines would run together. */
function cellOf(lines: readonly string[], { align }: PaperColumn): string {
  const entries = lines.filter(Boolean);
  const isList = entries.length > 1 && align !== 'center';
  return entries.map((entry) => (isList ? `• ${entry}` : entry)).join('\n');
}

function columnsOf({ language }: PaperOwner, plan: CourseYear): PlanColumn[] {
  const centred = (width: number): PaperColumn => ({ width, align: 'center' });
  const whereItStarts = (name: WordedField & PlanColumn['name'], shape: PaperColumn) => ({
    name,
    shape,
    lines: ({ starting }: PlanWeek) => wordingsOf(starting, name),
  });
  const months = ({ dates }: PlanWeek) =>
    distinct(dates ? [monthOf(dates.from), monthOf(dates.to)] : []).map((month) =>
      capitals(monthName(month, language), language),
    );
  const weekAndDates = ({ number, through, dates }: PlanWeek) => [
    planWeekName(number, through, language),
    ...(dates ? [showDay(dates.from), showDay(dates.to)] : []),
  ];

  return [
    { name: 'month', shape: centred(42), lines: months },
    { name: 'week', shape: centred(56), lines: weekAndDates },
    { name: 'hours', shape: centred(30), lines: () => [String(plan.weeklyHours ?? '')] },
    { name: 'unit', shape: { weight: 3.5 }, lines: (week) => wordingsOf(taughtIn(week), 'unit') },
    { name: 'topic', shape: { weight: 3.5 }, lines: (week) => wordingsOf(taughtIn(week), 'topic') },
    {
      name: followsOlderCurriculum(plan.outcomes) ? 'attainments' : 'outcomes',
      shape: { weight: 9 },
      lines: (week) => [continuationNote(week, language), ...week.starting.map(outcomeLine)],
    },
    whereItStarts('processComponents', { weight: 7 }),
    whereItStarts('socialEmotional', { weight: 2.5, rotated: true }),
    whereItStarts('values', { weight: 2.5, rotated: true }),
    whereItStarts('literacy', { weight: 2.5, rotated: true }),
    {
      name: 'assessment',
      shape: { width: 82 },
      lines: assessmentsByWeek(plan, plan.calendar, language),
    },
    {
      name: 'occasions',
      shape: { width: 96 },
      lines: occasionsByWeek(plan.weeks, plan.calendar, language),
    },
  ];
}

/** A row for each teaching week and a band for each holiday. A column with nothing in it is left out. */
export function annualTable(source: PaperOwner, plan: CourseYear): TableBlock {
  const { language } = source;
  const { weeks, breaks } = plan;
  const t = strings.in(language);
  const columns = columnsOf(source, plan)
    .map(({ lines, ...column }) => ({
      ...column,
      cells: weeks.map((week) => cellOf(lines(week), column.shape)),
    }))
    .filter(({ cells }) => cells.some(Boolean));

  const bandsAfter = (number: number): PaperRow[] =>
    breaks
      .filter(({ afterWeek }) => afterWeek === number)
      .map((rest) => ({
        band: `${capitals(breakName(rest, language), language)} (${showDay(rest.from)} – ${showDay(rest.to)})`,
      }));
  const rows = weeks.flatMap(({ number }, at): PaperRow[] => [
    columns.map(({ cells }) => cells[at] ?? ''),
    ...bandsAfter(number),
  ]);

  return {
    type: 'table',
    dense: true,
    columns: columns.map(({ name, shape }) => ({ ...shape, heading: t(name) })),
    rows: [...bandsAfter(0), ...rows],
  };
}
