import { withTypedMaxima } from '@divit/domain/scoring/criteria';
import { router } from 'expo-router';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { useStrings } from '../../lib/i18n/useStrings';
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
  const [kind, setId, criteria] = useWatch({
    control,
    name: ['kind', 'criteriaSetId', 'criteria'],
  });
  const { errors } = useFormState({ control });
  const sets = useUsableSets().filter((set) => set.kind === kind || set.id === setId);

  function choose(id: string) {
    const chosen = sets.find((set) => set.id === id)?.criteria ?? [];
    setValue('criteriaSetId', id, { shouldDirty: true });
    setValue('criteria', withTypedMaxima(chosen), { shouldValidate: true });
  }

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
        error={errors.criteria && t('chooseSet')}
        onChange={choose}
      />
      {criteria.length > 0 && <CriteriaTable criteria={criteria} />}
      <Button
        look="quiet"
        icon="plus"
        label={newSet}
        onPress={() => router.push(newSetLink({ kind }))}
      />
    </>
  );
}
