import type { OutcomeFields } from '../outcomes/outcome';
import { LONGEST_OUTCOME } from '../records/kinds/assessments';
import type { AssessmentDraft } from '../scoring/assessmentDraft';
import { evenSplit } from '../scoring/criteria';
import { cleanLine } from '../text/text';

export const USUAL_QUESTION_COUNT = 10;

type TypedKey = AssessmentDraft['criteria'];

export function withEvenPoints(key: TypedKey): TypedKey {
  const points = evenSplit(key.length);
  return key.map((question, at) => ({ ...question, maxScore: String(points[at]) }));
}

/** Adds or drops a new exam's last questions. Points are split anew unless she has set her own. */
export function resizeKey(key: TypedKey, count: number): TypedKey {
  const wasEven = withEvenPoints(key).every(({ maxScore }, at) => maxScore === key[at]?.maxScore);
  const resized = Array.from({ length: count }, (_, at) => ({
    ...(key[at] ?? { label: String(at + 1), maxScore: '', outcome: '' }),
    id: `q${at + 1}`,
  }));
  return wasEven ? withEvenPoints(resized) : resized;
}

/** An outcome of the plan as a question names it. */
export function outcomeLine({ code, text }: Pick<OutcomeFields, 'code' | 'text'>): string {
  return cleanLine(`${code} ${text}`.slice(0, LONGEST_OUTCOME));
}
