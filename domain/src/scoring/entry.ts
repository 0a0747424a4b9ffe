import type { Phrase } from '../i18n/language';
import type { Criterion } from '../records/kinds/criteriaSets';
import { scoreFault, type Score, type ScoreMark } from '../records/kinds/scores';
import type { PupilResult } from './results';

/** A change to one student's score. Its values merge, and null clears one. */
export type ScorePatch = { values: Record<string, number | null>; mark: ScoreMark | null };

/** One student, and the position of one criterion. */
export type ScoreSpot = { studentId: string; at: number };

function valuesFor(criteria: readonly Criterion[], value: (one: Criterion) => number | null) {
  return Object.fromEntries(criteria.map((criterion) => [criterion.id, value(criterion)]));
}

export function fullMarks(criteria: readonly Criterion[]): ScorePatch {
  return { values: valuesFor(criteria, ({ maxScore }) => maxScore), mark: null };
}

/** Puts these criteria back as they were in `score`. With no score, that clears them. */
export function backTo(score: Score | undefined, criteria: readonly Criterion[]): ScorePatch {
  const values = valuesFor(criteria, ({ id }) => score?.values[id] ?? null);
  return { values, mark: score?.mark ?? null };
}

export function typingFault(typed: string, criterion: Criterion): Phrase | null {
  return scoreFault(/^\d*$/.test(typed) ? Number(typed) : NaN, criterion);
}

/**
 * What to store after a keystroke. Each key is stored as it is typed, so a fault must also take
 * back the digits before it: the 4 of a refused 45 gives way to what stood there `before`.
 */
export function afterTyping(
  typed: string,
  criterion: Criterion,
  before: Score | undefined,
): ScorePatch {
  if (typingFault(typed, criterion)) return backTo(before, [criterion]);
  if (typed === '') return backTo(before?.mark ? before : undefined, [criterion]);
  return { values: { [criterion.id]: Number(typed) }, mark: null };
}

/** Where a student's scoring goes on: her first blank criterion, or else the first. */
export function openingSpot(
  { pupil, score }: Pick<PupilResult, 'pupil' | 'score'>,
  criteria: readonly Criterion[],
): ScoreSpot {
  const blank = criteria.findIndex(({ id }) => score?.values[id] === undefined);
  return { studentId: pupil.id, at: Math.max(0, blank) };
}

/** The first blank of the class, passing over students who have a mark. */
export function firstOpenSpot(
  results: readonly PupilResult[],
  criteria: readonly Criterion[],
): ScoreSpot | null {
  const pointsGiven = ({ score }: PupilResult) => Object.keys(score?.values ?? {}).length;
  const open = results.find(
    (result) => !result.score?.mark && pointsGiven(result) < criteria.length,
  );
  return open ? openingSpot(open, criteria) : null;
}

/** For marking one question down the whole class. Null at the last student. */
export function sameCriterionOfNext(
  { studentId, at }: ScoreSpot,
  results: readonly PupilResult[],
): ScoreSpot | null {
  const next = results[results.findIndex(({ pupil }) => pupil.id === studentId) + 1];
  return next ? { studentId: next.pupil.id, at } : null;
}

/** Through the criteria and on to the next student. Null after the last of the class. */
export function spotAfter(
  spot: ScoreSpot,
  results: readonly PupilResult[],
  criteria: readonly Criterion[],
): ScoreSpot | null {
  const at = spot.at + 1;
  return at < criteria.length ? { ...spot, at } : sameCriterionOfNext({ ...spot, at: 0 }, results);
}
