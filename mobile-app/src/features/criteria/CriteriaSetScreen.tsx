import { changedFields } from '@divit/domain/records/sameValue';
import { withTypedMaxima, type UsableSet } from '@divit/domain/scoring/criteria';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { CriteriaTable } from './CriteriaTable';
import { useKindChoice } from './kinds';
import { newSetLink } from './links';
import { OwnSetForm } from './OwnSetForm';
import { criteriaStrings } from './strings';
import { useUsableSets } from './useUsableSets';

function OwnSet({ set }: { set: UsableSet }) {
  const t = useStrings(criteriaStrings);
  const { save } = useDesk();
  const [opened] = useState(set);
  return (
    <OwnSetForm
      title={t('editTitle')}
      initial={{ ...opened, criteria: withTypedMaxima(opened.criteria) }}
      onSave={(values) =>
        save({
          kind: 'criteria-sets',
          op: 'update',
          data: { ...changedFields(opened, values), id: set.id, seen: opened },
        })
      }
    />
  );
}

function DefaultSet({ set }: { set: UsableSet }) {
  const t = useStrings(criteriaStrings);
  const copy = () => router.replace(newSetLink({ copyOf: set.id }));
  return (
    <Screen
      title={set.name}
      subtitle={useKindChoice()(set.kind).label}
      footer={<Button icon="copy" label={t('copy')} onPress={copy} />}
    >
      <Notice icon="lock" text={t('readOnly')} />
      <CriteriaTable criteria={set.criteria} />
    </Screen>
  );
}

export function CriteriaSetScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const set = useUsableSets().find((candidate) => candidate.id === id);
  if (!set) return <GoneScreen />;
  return set.own ? <OwnSet set={set} /> : <DefaultSet set={set} />;
}
