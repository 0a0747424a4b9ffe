import { groupInto } from '../lists';
import { outcomeSearch } from '../outcomes/outcome';
import type { PlacedOutcome } from './placing';
import { taughtIn, type PlanBreak, type PlanWeek, type Schedule } from './schedule';

export type PlanView = 'weeks' | 'units';

/** One row of the list in which she browses a plan. */
export type PlanLine = { key: string } & (
  | { type: 'week'; week: PlanWeek }
  | { type: 'break'; rest: PlanBreak }
  | { type: 'unit'; unit: string; count: number; hours: number | null }
  | { type: 'outcome'; outcome: PlacedOutcome }
);

const outcomeLines = (outcomes: readonly PlacedOutcome[]) =>
  outcomes.map((outcome): PlanLine => ({ type: 'outcome', key: outcome.key, outcome }));

function linesByWeek({ weeks, breaks }: Schedule, query: string): PlanLine[] {
  const [matches, searching] = [outcomeSearch(query), query.trim() !== ''];
  return weeks.flatMap((week): PlanLine[] => {
    const head: PlanLine = { type: 'week', key: `week ${week.number}`, week };
    const found = outcomeLines(week.starting.filter(matches));
    if (searching) return found.length > 0 ? [head, ...found] : [];
    const rests = breaks
      .filter(({ afterWeek }) => afterWeek === week.number)
      .map((rest): PlanLine => ({ type: 'break', key: rest.from, rest }));
    return [head, ...found, ...rests];
  });
}

function linesByUnit({ outcomes }: Schedule, query: string): PlanLine[] {
  const matches = outcomeSearch(query);
  return [...groupInto(outcomes, ({ unit }) => unit)].flatMap(([unit, members]): PlanLine[] => {
    const found = outcomeLines(members.filter(matches));
    if (found.length === 0) return [];
    const hours = members.find((member) => member.hours)?.hours ?? null;
    return [{ type: 'unit', key: `unit ${unit}`, unit, count: members.length, hours }, ...found];
  });
}

export function planLines(schedule: Schedule, view: PlanView, query: string): PlanLine[] {
  return view === 'weeks' ? linesByWeek(schedule, query) : linesByUnit(schedule, query);
}

/** Where a week is in the list: at its heading, or else at the first outcome taught in it. */
export function lineOfWeek(lines: readonly PlanLine[], week: PlanWeek): number {
  const heading = lines.findIndex((line) => line.type === 'week' && line.week === week);
  const taught = new Set(taughtIn(week).map(({ key }) => key));
  return heading >= 0 ? heading : lines.findIndex(({ key }) => taught.has(key));
}
