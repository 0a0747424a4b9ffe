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
  const { changeOwn, set } = usePlanEdits(course);
  const { key, first, usualWeek } = outcome;
  return (
    <OutcomeDialog
      outcome={outcome}
      onSave={async (fields) => {
        await changeOwn((own) => swapOutcome(own, key, [fields]), common('saved'));
        // A week typed here is her latest word, so an earlier move gives way.
        if (fields.week !== outcome.week && first !== usualWeek)
          await set({ moves: { [key]: null } });
      }}
      onDelete={() =>
        changeOwn((own) => swapOutcome(own, key, []), t('outcomeDeleted')).then(onClose)
      }
      onClose={onClose}
    />
  );
}
