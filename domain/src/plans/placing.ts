import { groupInto, sumOf } from '../lists';
import type { OutcomeFields } from '../outcomes/outcome';

/** The week to which she moved an outcome, under the outcome's `key`. */
export type Moves = Readonly<Record<string, number>>;
export const OUTCOME_KEY = /^[a-z0-9]{1,7}\.\d{1,4}$/;

export type WeekRange = { first: number; last: number };
export type PlacedOutcome = OutcomeFields &
  WeekRange & {
    key: string;
    /** Where it would start had she not moved it. */
    usualWeek: number;
  };

// Keeps a share that is a whole number of weeks from rounding down to the week before.
const ROUNDING_SLACK = 1e-9;

function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** Names an outcome by its code, or else its text, so that her moves outlive any re-import. */
function outcomeKeys(): (outcome: OutcomeFields) => string {
  const seen = new Map<string, number>();
  return ({ code, text }) => {
    const name = fingerprint(code || text);
    const occurrence = (seen.get(name) ?? 0) + 1;
    seen.set(name, occurrence);
    return `${name}.${occurrence}`;
  };
}

/** The outcomes with the one that has `key` replaced by others, or by none. */
export function swapOutcome(
  outcomes: readonly OutcomeFields[],
  key: string,
  replacement: readonly OutcomeFields[],
): OutcomeFields[] {
  const keyOf = outcomeKeys();
  return outcomes.flatMap((outcome) => (keyOf(outcome) === key ? replacement : outcome));
}

/** A unit's hours are shared by its outcomes. Where a unit gives none, they weigh the average. */
function weightsOf(outcomes: readonly OutcomeFields[]): number[] {
  const shares = new Map<string, number>();
  for (const [unit, members] of groupInto(outcomes, (outcome) => outcome.unit)) {
    const hours = members.find((member) => member.hours)?.hours;
    if (hours) shares.set(unit, hours / members.length);
  }
  const given = outcomes.flatMap(({ unit }) => shares.get(unit) ?? []);
  const average = given.length > 0 ? sumOf(given) / given.length : 1;
  return outcomes.map(({ unit }) => shares.get(unit) ?? average);
}

/** The week in which each outcome would start if none named its own. */
function evenStarts(outcomes: readonly OutcomeFields[], weekCount: number): number[] {
  const weights = weightsOf(outcomes);
  const total = sumOf(weights);
  let before = 0;
  return weights.map((weight) => {
    const start = Math.floor((before / total) * weekCount + ROUNDING_SLACK) + 1;
    before += weight;
    return start;
  });
}

/** Gives every outcome its weeks: where she moved it, else its own, else its share of the year. */
export function placeOutcomes(
  outcomes: readonly OutcomeFields[],
  weekCount: number,
  moves: Moves = {},
): PlacedOutcome[] {
  const starts = evenStarts(outcomes, weekCount);
  const startAt = (index: number) => starts[index] ?? weekCount + 1;
  const keyOf = outcomeKeys();

  return outcomes.map((outcome, index) => {
    const key = keyOf(outcome);
    const usualWeek = outcome.week ?? startAt(index);
    const usualEnd = outcome.weekEnd ?? outcome.week ?? startAt(index + 1) - 1;
    const first = moves[key] ?? usualWeek;
    const end = first === usualWeek ? usualEnd : Math.min(usualEnd + first - usualWeek, weekCount);
    return { ...outcome, key, usualWeek, first, last: Math.max(first, end) };
  });
}
