import type { ContentItem } from '@divit/domain/content/sharedContent';
import { typedDefaultSetSchema, withTypedMaxima } from '@divit/domain/scoring/criteria';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { GoneScreen } from '../../components/GoneScreen';
import { Screen } from '../../components/Screen';
import { Awaiting } from '../../components/States';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { BilingualText } from '../admin/BilingualText';
import { adminStrings } from '../admin/strings';
import { useContentAdmin } from '../admin/useContentAdmin';
import { CriteriaEditor } from './CriteriaEditor';
import { RunningSum } from './RunningSum';
import { SetKindField } from './SetKindField';
import { criteriaStrings } from './strings';

type BilingualSet = ContentItem<'criteria-sets'>;

const NO_TEXT = { tr: '', en: '' };

function AdminSetForm({
  set,
  onSave,
}: {
  set?: BilingualSet;
  onSave: (set: BilingualSet) => Promise<void>;
}) {
  const t = useStrings(criteriaStrings);
  const subtitle = useStrings(adminStrings)('subtitle');
  const { newId } = useServices();
  const [initial] = useState(() =>
    set
      ? { ...set, criteria: withTypedMaxima(set.criteria) }
      : {
          id: newId(),
          kind: 'performance' as const,
          name: NO_TEXT,
          criteria: [{ id: newId(), label: NO_TEXT, maxScore: '' }],
        },
  );
  const form = useSchemaForm(typedDefaultSetSchema, initial);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(set ? 'editTitle' : 'newTitle')}
        subtitle={subtitle}
        form={form}
        onSave={onSave}
        footer={<RunningSum />}
      >
        <BilingualText control={form.control} name="name" label={t('name')} />
        <SetKindField />
        <CriteriaEditor
          blankLabel={NO_TEXT}
          labelField={(name, label) => (
            <BilingualText control={form.control} name={name} label={label} />
          )}
        />
      </FormScreen>
    </FormProvider>
  );
}

/** Edits the default set that `id` names, or adds one. */
export function AdminSetScreen() {
  const t = useStrings(criteriaStrings);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { read, add, amend } = useContentAdmin('criteria-sets');
  if (!id) return <AdminSetForm onSave={add} />;
  if (!read.data) {
    return (
      <Screen title={t('editTitle')}>
        <Awaiting read={read} />
      </Screen>
    );
  }
  const set = read.data.find((candidate) => candidate.id === id);
  return set ? <AdminSetForm set={set} onSave={amend} /> : <GoneScreen />;
}
