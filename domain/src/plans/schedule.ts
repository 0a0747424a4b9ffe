import type { OfficialEntry } from '../content/officialCalendar';
import { mondayOf, type Day, type DaySpan } from '../dates/days';
import { schoolWeeks, termHalves, type SchoolWeek } from '../dates/schoolWeeks';
import type { SchoolYear } from '../dates/schoolYear';
import { countFrom, distinct, groupInto } from '../lists';
import type { OutcomeFields, WordedField } from '../outcomes/outcome';
import { placeOutcomes, type Moves, type PlacedOutcome } from './placing';

/** The 180 school days that a year has at least. */
const WEEKS_WITHOUT_CALENDAR = 36;

export type PlanWeek = {
  number: number;
  /** Above `number` only in the last week, when outcomes of later weeks have joined it. */
  through: number;
  term: 1 | 2;
  /** Null when the calendar does not have the year. */
  dates: DaySpan | null;
  starting: PlacedOutcome[];
  continuing: PlacedOutcome[];
};

/** One or more holiday weeks in a row. */
export type PlanBreak = DaySpan & { afterWeek: number; titles: string[] };

export type Schedule = { outcomes: PlacedOutcome[]; weeks: PlanWeek[]; breaks: PlanBreak[] };

export function taughtIn({ continuing, starting }: PlanWeek): PlacedOutcome[] {
  return [...continuing, ...starting];
}

/** What some outcomes say in one field, each wording once. */
export function wordingsOf(outcomes: readonly OutcomeFields[], field: WordedField): string[] {
  return distinct(outcomes.map((outcome) => outcome[field])).filter(Boolean);
}

function breaksOf(weeks: readonly SchoolWeek[]): PlanBreak[] {
  const breaks = new Map<number, PlanBreak>();
  let afterWeek = 0;
  for (const { number, from, to, holidays } of weeks) {
    afterWeek = number ?? afterWeek;
    if (number !== null) continue;
    const begun = breaks.get(afterWeek) ?? { from, titles: [] };
    const named = holidays.filter(({ halfDay }) => !halfDay).map(({ title }) => title);
    const titles = distinct([...begun.titles, ...named]);
    breaks.set(afterWeek, { afterWeek, from: begun.from, to, titles });
  }
  return [...breaks.values()];
}

/** Lays a course's outcomes over the teaching weeks of a year. Each one starts in exactly one week. */
export function scheduleYear(
  given: readonly OutcomeFields[],
  calendar: readonly OfficialEntry[],
  year: SchoolYear,
  moves: Moves = {},
): Schedule {
  const allWeeks = schoolWeeks(calendar, year);
  const teaching = allWeeks.filter(({ number }) => number !== null);
  const namedWeeks = given.map(({ week, weekEnd }) => weekEnd ?? week ?? 0);
  const weekCount = teaching.length || Math.max(WEEKS_WITHOUT_CALENDAR, ...namedWeeks);

  const outcomes = placeOutcomes(given, weekCount, moves);
  const inOrder = [...outcomes].sort((a, b) => a.first - b.first);
  const startingIn = groupInto(inOrder, ({ first }) => Math.min(first, weekCount));
  const finalWeek = Math.max(weekCount, ...outcomes.map(({ last }) => last));
  const secondTerm = termHalves(calendar, year)[2];

  let lastTaught: PlacedOutcome[] = [];
  const weeks = countFrom(1, weekCount).map((number) => {
    const starting = startingIn.get(number) ?? [];
    const spanning = inOrder.filter(({ first, last }) => first < number && number <= last);
    const days = teaching[number - 1];
    const inSecondTerm = days ? days.to >= secondTerm.from : number > weekCount / 2;
    const week: PlanWeek = {
      number,
      through: number === weekCount ? finalWeek : number,
      term: inSecondTerm ? 2 : 1,
      dates: days ? { from: days.from, to: days.to } : null,
      starting,
      continuing: starting.length + spanning.length > 0 ? spanning : lastTaught,
    };
    lastTaught = taughtIn(week);
    return week;
  });
  return { outcomes, weeks, breaks: breaksOf(allWeeks) };
}

/** The teaching week that a day is in, weekend included. None during a holiday. */
export function planWeekOn({ weeks }: Schedule, day: Day): PlanWeek | undefined {
  const monday = mondayOf(day);
  return weeks.find(({ dates }) => dates?.from === monday);
}

/** The week to prepare for: today's, from Saturday on the next one, and after the year the last. */
export function comingWeek({ weeks }: Schedule, today: Day): PlanWeek | undefined {
  return weeks.find(({ dates }) => !dates || today <= dates.to) ?? weeks.at(-1);
}

/** The week whose row holds a week number, which may lie past the last teaching week. */
export function weekNumbered({ weeks }: Schedule, wanted: number): PlanWeek | undefined {
  return weeks.find(({ number, through }) => number <= wanted && wanted <= through);
}
