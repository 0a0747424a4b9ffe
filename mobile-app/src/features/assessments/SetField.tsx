import { withTypedMaxima } from '@divit/domain/scoring/criteria';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { CriteriaTable } from '../criteria/CriteriaTable';
import { newSetLink } from '../criteria/links';
import { criteriaStrings } from '../criteria/strings';
import { useUsableSets } from '../criteria/useUsableSets';
import { assessmentStrings } from './strings';
import type { DraftFormProps } from './types';

/** Chooses a set and shows its criteria, which are the ones that the assessment will keep. */
export function SetField({ form: { control, setValue } }: DraftFormProps) {
  const t = useStrings(assessmentStrings);
  const newSet = useStrings(criteriaStrings)('newSet');
  const [kind, setId] = useWatch({ control, name: ['kind', 'criteriaSetId'] });
  const {
    field: { value: criteria, ref: focusRef },
    fieldState: { error },
  } = useController({ control, name: 'criteria' });
  const { newId } = useServices();
  const [writtenId, setWrittenId] = useState<string>();
  const sets = useUsableSets().filter(
    (set) => set.kind === kind || [setId, writtenId].includes(set.id),
  );

  function choose(id: string) {
    const chosen = sets.find((set) => set.id === id)?.criteria ?? [];
    setValue('criteriaSetId', id, { shouldDirty: true });
    setValue('criteria', withTypedMaxima(chosen), { shouldValidate: true });
  }

  function writeSet() {
    const id = newId();
    setWrittenId(id);
    router.push(newSetLink({ id, kind }));
  }

  // The set that she left this form to write is the one that she wants.
  const savedId = sets.find(({ id }) => id === writtenId)?.id;
  const chooseWritten = useEffectEvent(choose);
  useEffect(() => {
    if (savedId) chooseWritten(savedId);
  }, [savedId]);

  return (
    <>
      <SelectField
        label={t('set')}
        choices={sets.map(({ id, name, own }) => ({
          value: id,
          label: name,
          hint: t(own ? 'ownSet' : 'defaultSet'),
        }))}
        value={setId}
        focusRef={focusRef}
        error={error && t('chooseSet')}
        onChange={choose}
      />
      {criteria.length > 0 && <CriteriaTable criteria={criteria} />}
      <Button look="quiet" icon="plus" label={newSet} onPress={writeSet} />
    </>
  );
}
