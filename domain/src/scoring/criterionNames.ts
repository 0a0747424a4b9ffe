import { questionName } from '../exams/wording';
import type { Language } from '../i18n/language';
import type { AssessmentKind } from '../records/kinds/assessments';
import type { Criterion } from '../records/kinds/criteriaSets';

/** As in 12b. */
export const LONGEST_QUESTION_NUMBER = 3;

export function criterionName(
  kind: AssessmentKind,
  criterion: Criterion,
  language: Language,
): string {
  return kind === 'exam' ? questionName(criterion, language) : criterion.label;
}

/** What heads a narrow cell: a question's own number, or else the criterion's place. */
export function criterionCaption(
  kind: AssessmentKind,
  { label }: Criterion,
  index: number,
): string {
  return kind === 'exam' && label.length <= LONGEST_QUESTION_NUMBER ? label : String(index + 1);
}
