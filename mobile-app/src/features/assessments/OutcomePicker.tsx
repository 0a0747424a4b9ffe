import { outcomeLine } from '@divit/domain/exams/examKey';
import type { Course } from '@divit/domain/validation/fields';
import { Dialog } from '../../components/Dialog';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { Awaiting } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { useCourseOutcomes } from '../plans/useCourseOutcomes';
import { assessmentStrings } from './strings';

type Props = {
  course: Course;
  label: string;
  /** What the exam's questions name so far. These come first. */
  named: readonly string[];
  value: string | undefined;
  onChange: (outcome: string) => void;
  onClose: () => void;
};

export function OutcomePicker({ course, named, ...dialog }: Props) {
  const t = useStrings(assessmentStrings);
  const { outcomes, ...read } = useCourseOutcomes(course);
  const hints = new Map([
    ...named.map((line) => [line, t('inThisExam')] as const),
    ...(outcomes ?? []).map((outcome) => [outcomeLine(outcome), outcome.unit] as const),
  ]);

  if (hints.size > 0) {
    const choices = [...hints].map(([line, hint]) => ({ value: line, label: line, hint }));
    return <ChoiceDialog {...dialog} choices={choices} />;
  }
  return (
    <Dialog title={dialog.label} onClose={dialog.onClose}>
      {(outcomes || read.error) && <Notice text={t('noOutcomes')} />}
      {!outcomes && <Awaiting read={read} />}
    </Dialog>
  );
}
