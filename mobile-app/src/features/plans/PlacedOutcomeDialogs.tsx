import type { OutcomeFields } from '@divit/domain/outcomes/outcome';
import { swapOutcome, type PlacedOutcome } from '@divit/domain/plans/placing';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { OutcomeDialog } from './OutcomeDialog';
import type { ShownPlan } from './PlanFrame';
import { planStrings } from './strings';
import { usePlanEdits } from './usePlanEdits';
import { weekChoice } from './weekChoice';

type Props = ShownPlan & { outcome: PlacedOutcome; onClose: () => void };

export function MoveOutcomeDialog({ course, schedule, outcome, onClose }: Props) {
  const t = useStrings(planStrings);
  const language = useLanguage();
  const { move } = usePlanEdits(course);
  const choices = schedule.weeks.map((week) => {
    const choice = weekChoice(week, language);
    const notes = [choice.hint, week.number === outcome.usualWeek && t('usualWeek')];
    return { ...choice, hint: notes.filter(Boolean).join(' · ') };
  });
  return (
    <ChoiceDialog
      label={t('move')}
      choices={choices}
      value={outcome.first}
      onChange={(week) => week !== outcome.first && move(outcome, week)}
      onClose={onClose}
    />
  );
}

export function OwnOutcomeDialog({ course, outcome, onClose }: Props) {
  const [t, common] = [useStrings(planStrings), useStrings(commonStrings)];
  const { changeOwn } = usePlanEdits(course);
  const { key, first, last, usualWeek } = outcome;
  // The form shows where she moved it, and saving makes those weeks the outcome's own.
  const movedWeeks = first !== usualWeek && { week: first, weekEnd: last > first ? last : null };
  const replaceBy = (outcomes: OutcomeFields[], text: string) =>
    changeOwn((own) => swapOutcome(own, key, outcomes), text, [key]);
  return (
    <OutcomeDialog
      outcome={{ ...outcome, ...movedWeeks }}
      onSave={(fields) => replaceBy([fields], common('saved'))}
      onDelete={() => replaceBy([], t('outcomeDeleted')).then(onClose)}
      onClose={onClose}
    />
  );
}
