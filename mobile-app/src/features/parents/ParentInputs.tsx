import type { ParentDraft } from '@divit/domain/rosters/studentDraft';
import { useFormContext } from 'react-hook-form';
import { BoundText } from '../../components/forms/Bound';
import { useStrings } from '../../lib/i18n/useStrings';
import { parentStrings } from './strings';

/** The parent's part of whichever form is provided above it. */
export function ParentInputs({ onSubmit }: { onSubmit: () => void }) {
  const t = useStrings(parentStrings);
  const { control, setFocus } = useFormContext<ParentDraft>();
  const leadingTo = (next: keyof ParentDraft) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    }) as const;
  return (
    <>
      <BoundText
        {...leadingTo('parentPhone')}
        control={control}
        name="parentName"
        label={t('name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundText
        {...leadingTo('parentRelation')}
        control={control}
        name="parentPhone"
        label={t('phone')}
        placeholder="05xx xxx xx xx"
        inputMode="tel"
      />
      <BoundText
        control={control}
        name="parentRelation"
        label={t('relation')}
        placeholder={t('relationExample')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
