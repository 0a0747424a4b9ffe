import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { sumOf } from '../lists';
import { cellKey } from '../records/catalogue';
import type { Assessment } from '../records/kinds/assessments';
import { SCORE_MARKS, type Score, type ScoreMark } from '../records/kinds/scores';
import { rosterOf, type Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { showNumber } from '../text/numbers';

/** The letters of e-Okul, which papers in both languages must match. */
const MARK_LETTERS: Record<ScoreMark, string> = { absent: 'G', cheated: 'K' };

const strings = defineStrings('scoreMarks', {
  en: { absent: 'Absent', cheated: 'Cheated' },
  tr: { absent: 'Girmedi', cheated: 'Kopya' },
});

export type PupilResult = { pupil: Pupil; score: Score | undefined; topic: string };

/** The students whom an assessment covers, by school number. */
function assessedPupils(records: RecordReader, assessment: Assessment): Pupil[] {
  const roster = rosterOf(records, assessment.classId);
  if (!assessment.participants) return roster;
  const chosen = new Set(assessment.participants.map(({ studentId }) => studentId));
  return roster.filter(({ id }) => chosen.has(id));
}

export function resultsOf(records: RecordReader, assessment: Assessment): PupilResult[] {
  const topics = new Map(assessment.participants?.map((one) => [one.studentId, one.topic]));
  return assessedPupils(records, assessment).map((pupil) => ({
    pupil,
    score: records.get('scores', cellKey(assessment.id, pupil.id)),
    topic: topics.get(pupil.id) ?? '',
  }));
}

/** Leaves out the unscored, the absent and those who cheated. */
export function totalsOf(results: readonly PupilResult[]): number[] {
  return results.flatMap(({ score }) => score?.total ?? []);
}

export function meanOf(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumOf(values) / values.length;
}

type ScoringProgress = { done: number; of: number; average: number | null };

export function progressOf(results: readonly PupilResult[]): ScoringProgress {
  const totals = totalsOf(results);
  const marked = results.filter(({ score }) => score?.mark).length;
  return { done: totals.length + marked, of: results.length, average: meanOf(totals) };
}

/** Points stay stored under a mark, so that lifting it brings them back, but they do not show. */
export function pointsOf(score: Score | undefined, criterionId: string): number | undefined {
  return score?.mark ? undefined : score?.values[criterionId];
}

/** The total, G or K, or nothing for a student who is not scored. */
export function showScore(score: Score | undefined, language: Language): string {
  if (score?.mark) return MARK_LETTERS[score.mark];
  return typeof score?.total === 'number' ? showNumber(score.total, language) : '';
}

export function scoreMarkName(mark: ScoreMark, language: Language): string {
  return strings.in(language)(mark);
}

/** G: Girmedi, K: Kopya */
export function scoreMarkLegend(language: Language): string {
  const explain = (mark: ScoreMark) => `${MARK_LETTERS[mark]}: ${scoreMarkName(mark, language)}`;
  return SCORE_MARKS.map(explain).join(', ');
}
