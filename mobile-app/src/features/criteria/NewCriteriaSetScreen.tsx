import { CRITERIA_KINDS } from '@divit/domain/records/kinds/criteriaSets';
import { withTypedMaxima } from '@divit/domain/scoring/criteria';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';
import { OwnSetForm } from './OwnSetForm';
import { criteriaStrings } from './strings';
import { useUsableSets } from './useUsableSets';

export function NewCriteriaSetScreen() {
  const t = useStrings(criteriaStrings);
  const { id, copyOf, kind } = useLocalSearchParams<{
    id?: string;
    copyOf?: string;
    kind?: string;
  }>();
  const { newId } = useServices();
  const { save } = useDesk();
  const original = useUsableSets().find(({ id }) => id === copyOf);

  const blankCriterion = () => ({ id: newId(), label: '', maxScore: '' });
  const [initial] = useState(() => ({
    id: id ?? newId(),
    kind: original?.kind ?? CRITERIA_KINDS.find((known) => known === kind) ?? 'performance',
    name: original ? t('copyName', { name: original.name }) : '',
    criteria: original ? withTypedMaxima(original.criteria) : [blankCriterion(), blankCriterion()],
  }));

  return (
    <OwnSetForm
      title={t('newTitle')}
      initial={initial}
      onSave={(data) => save({ kind: 'criteria-sets', op: 'create', data })}
    />
  );
}
