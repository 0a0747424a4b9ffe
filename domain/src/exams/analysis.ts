import { groupInto, sumOf } from '../lists';
import type { ScoredCriterion } from '../records/kinds/assessments';
import type { Score } from '../records/kinds/scores';
import { meanOf, totalsOf, type PupilResult } from '../scoring/results';
import type { Course } from '../validation/fields';
import { gradingOf, type GradeBand } from './gradeBands';

const RETEACH_BELOW_PERCENT = 50;

export type BandCount = GradeBand & { count: number; percent: number | null };

/** One question, or all the questions of one outcome. */
export type Success = {
  outcome: string;
  questions: ScoredCriterion[];
  /** How many sitters earned at least half of the points. */
  reached: number;
  /** Null until someone is scored. */
  percent: number | null;
  weak: boolean;
};

export type ExamFindings = {
  sitters: number;
  absent: number;
  cheated: number;
  unscored: number;
  /** Sitters with a question left blank. */
  incomplete: number;
  mean: number | null;
  median: number | null;
  highest: number | null;
  lowest: number | null;
  passMark: number;
  passPercent: number | null;
  bands: BandCount[];
  byQuestion: Success[];
  byOutcome: Success[];
  /** Weakest first. A weak question that names no outcome stands for itself. */
  reteach: Success[];
};

const percentOf = (part: number, whole: number) => (whole === 0 ? null : (100 * part) / whole);

function medianOf(ascending: readonly number[]): number | null {
  const middle = (ascending.length - 1) / 2;
  return meanOf(ascending.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

function successOn(questions: ScoredCriterion[], scripts: readonly Score[]): Success {
  const points = sumOf(questions.map(({ maxScore }) => maxScore));
  const earned = ({ values }: Score) => sumOf(questions.map(({ id }) => values[id] ?? 0));
  const reached = scripts.filter((script) => 2 * earned(script) >= points).length;
  const percent = percentOf(reached, scripts.length);
  const weak = percent !== null && percent < RETEACH_BELOW_PERCENT;
  return { outcome: questions[0]?.outcome ?? '', questions, reached, percent, weak };
}

/** A sitter is a student with a total: the absent, the unscored and cheats are in no figure. */
export function analyseExam(
  questions: readonly ScoredCriterion[],
  results: readonly PupilResult[],
  course: Course,
): ExamFindings {
  const { passMark, bands } = gradingOf(course);
  const scripts = results.flatMap(({ score }) => (score && score.total !== null ? score : []));
  const totals = totalsOf(results).sort((a, b) => a - b);
  const sitters = totals.length;
  const absent = results.filter(({ score }) => score?.mark === 'absent').length;
  const cheated = results.filter(({ score }) => score?.mark === 'cheated').length;

  const byQuestion = questions.map((question) => successOn([question], scripts));
  const withOutcome = questions.filter(({ outcome }) => outcome);
  const groups = [...groupInto(withOutcome, ({ outcome }) => outcome).values()];
  const byOutcome = groups.map((group) => successOn(group, scripts));

  return {
    sitters,
    absent,
    cheated,
    unscored: results.length - sitters - absent - cheated,
    incomplete: scripts.filter(({ values }) => questions.some(({ id }) => !(id in values))).length,
    mean: meanOf(totals),
    median: medianOf(totals),
    highest: totals.at(-1) ?? null,
    lowest: totals[0] ?? null,
    passMark,
    passPercent: percentOf(totals.filter((total) => total >= passMark).length, sitters),
    bands: bands.map((band) => {
      const count = totals.filter((total) => band.from <= total && total <= band.to).length;
      return { ...band, count, percent: percentOf(count, sitters) };
    }),
    byQuestion,
    byOutcome,
    reteach: [...byOutcome, ...byQuestion.filter(({ outcome }) => !outcome)]
      .filter(({ weak }) => weak)
      .sort((a, b) => a.reached - b.reached),
  };
}
