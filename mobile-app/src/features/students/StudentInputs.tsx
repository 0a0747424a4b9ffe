import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { BoundText } from '../../components/forms/Bound';
import { useStrings } from '../../lib/i18n/useStrings';
import { ParentInputs } from '../parents/ParentInputs';
import { studentStrings } from './strings';
import type { useStudentForm } from './useStudentForm';

type Props = {
  form: ReturnType<typeof useStudentForm>;
  /** Starts at the number, with all else but the name folded away. */
  quick?: boolean;
  onSubmit: () => void;
};

export function StudentInputs({ form, quick, onSubmit }: Props) {
  const t = useStrings(studentStrings);
  const [folded, setFolded] = useState(quick);
  const { control } = form;
  return (
    <FormProvider {...form}>
      <BoundText
        control={control}
        name="number"
        label={t('number')}
        autoFocus={quick}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('fullName')}
      />
      <BoundText
        control={control}
        name="fullName"
        label={t('fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={quick ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {folded ? (
        <Button
          look="quiet"
          icon="chevron-down"
          label={t('details')}
          onPress={() => setFolded(false)}
        />
      ) : (
        <>
          <ParentInputs onSubmit={onSubmit} />
          <BoundText
            control={control}
            name="notes"
            label={t('notes')}
            hint={t('notesHint')}
            lines={2}
          />
        </>
      )}
    </FormProvider>
  );
}
