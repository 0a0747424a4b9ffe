import { typedCriteriaSetSchema, usesOfSet } from '@divit/domain/scoring/criteria';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import { BoundText } from '../../components/forms/Bound';
import { FormScreen } from '../../components/forms/FormScreen';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { CriteriaEditor } from './CriteriaEditor';
import { RunningSum } from './RunningSum';
import { SetKindField } from './SetKindField';
import { criteriaStrings } from './strings';

type Props = {
  title: string;
  initial: z.input<typeof typedCriteriaSetSchema>;
  onSave: (set: z.output<typeof typedCriteriaSetSchema>) => Promise<void>;
};

export function OwnSetForm({ title, initial, onSave }: Props) {
  const t = useStrings(criteriaStrings);
  const form = useSchemaForm(typedCriteriaSetSchema, initial);
  const uses = useRecords((records) => usesOfSet(records, initial.id));
  return (
    <FormProvider {...form}>
      <FormScreen title={title} form={form} onSave={onSave} footer={<RunningSum />}>
        {uses > 0 && <Notice text={t('inUse', { count: uses })} />}
        <BoundText control={form.control} name="name" label={t('name')} />
        <SetKindField />
        <CriteriaEditor
          blankLabel=""
          labelField={(name, label) => (
            <BoundText bare control={form.control} name={name} label={label} placeholder={label} />
          )}
        />
      </FormScreen>
    </FormProvider>
  );
}
