import { distinctNames, shiftName } from '@divit/domain/duty/names';
import { blankDutyList, checkSlotIsFree } from '@divit/domain/duty/nextWeek';
import { DUTY_SHIFTS, dutyListFields, type DutyList } from '@divit/domain/records/kinds/dutyLists';
import { changedFields } from '@divit/domain/records/sameValue';
import { useState } from 'react';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { TagList } from '../../components/fields/TagList';
import { Bound, BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { WeekPicker } from '../../components/WeekPicker';
import { usePaperLanguage, useSharedContent } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';
import { LocationPicker } from './pickers';
import { dutyStrings } from './strings';
import { useDutyLists } from './useDutyLists';

const kind = 'duty-lists';

type Props = { existing?: DutyList; onAdded?: (id: string) => void; onClose: () => void };

export function DutyListDialog({ existing, onAdded, onClose }: Props) {
  const t = useStrings(dutyStrings);
  const [language, today, lists] = [usePaperLanguage(), useToday(), useDutyLists()];
  const { calendar } = useSharedContent();
  const { save } = useDesk();
  const { newId } = useServices();
  const [opened] = useState<Omit<DutyList, 'createdAt'>>(
    () => existing ?? { id: newId(), ...blankDutyList(calendar, lists, { today, language }) },
  );
  const [picking, setPicking] = useState(false);
  const form = useSchemaForm(dutyListFields, opened);
  const { control } = form;
  const shifts = DUTY_SHIFTS.map((value) => ({ value, label: shiftName(value, language) }));

  async function store(data: typeof opened) {
    const { id } = data;
    checkSlotIsFree(lists, data);
    if (existing) return save({ kind, op: 'update', data: { ...changedFields(opened, data), id } });
    await save({ kind, op: 'create', data });
    onAdded?.(id);
  }

  function addLocation(name: string) {
    const locations = distinctNames([...(form.getValues('locations') ?? []), name]);
    form.setValue('locations', locations, { shouldDirty: true });
  }

  return (
    <FormDialog
      title={t(existing ? 'details' : 'add')}
      form={form}
      onSave={store}
      onClose={onClose}
    >
      <Bound control={control} name="weekStart">
        {({ value, onChange, error }) => (
          <Field label={t('week')} error={error}>
            <WeekPicker monday={value} onChange={onChange} />
          </Field>
        )}
      </Bound>
      <Field label={t('shift')}>
        <Bound control={control} name="shift">
          {(field) => <Pills {...field} label={t('shift')} choices={shifts} />}
        </Bound>
      </Field>
      {!existing && (
        <Bound control={control} name="locations">
          {({ value = [], ...field }) => (
            <TagList
              {...field}
              value={value}
              label={t('locations')}
              nameOf={String}
              addLabel={t('addLocation')}
              onAdd={() => setPicking(true)}
            />
          )}
        </Bound>
      )}
      <BoundText
        control={control}
        name="vicePrincipal"
        label={t('vicePrincipal')}
        hint={t('vicePrincipalHint')}
        autoCapitalize="words"
      />
      {picking && (
        <LocationPicker
          taken={form.getValues('locations') ?? []}
          onPick={addLocation}
          onClose={() => setPicking(false)}
        />
      )}
    </FormDialog>
  );
}
