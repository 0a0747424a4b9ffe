import type { Pupil } from '../records/kinds/students';
import { MOST_PICKS_REMEMBERED } from '../records/kinds/seatingPlans';

/** Gives a number from 0 up to 1. */
export type Chance = () => number;

export function inRandomOrder<Item>(items: readonly Item[], chance: Chance): Item[] {
  return items
    .map((item) => ({ item, lot: chance() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);
}

export function awaitingTurn(roster: readonly Pupil[], picked: readonly string[]): Pupil[] {
  const hadTurn = new Set(picked);
  return roster.filter(({ id }) => !hadTurn.has(id));
}

/**
 * The round with one more pick at its end. Once all have had a turn a new round starts,
 * and not with the student who ended the last.
 */
export function pickNext(roster: readonly Pupil[], picked: readonly string[], chance: Chance) {
  const drawFrom = (pupils: readonly Pupil[]) =>
    inRandomOrder(pupils, chance)
      .slice(0, 1)
      .map(({ id }) => id);

  const waiting = awaitingTurn(roster, picked);
  if (waiting.length > 0) return [...picked, ...drawFrom(waiting)].slice(-MOST_PICKS_REMEMBERED);
  return drawFrom(roster.length > 1 ? awaitingTurn(roster, picked.slice(-1)) : roster);
}
