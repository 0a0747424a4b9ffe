import type { Day } from '@divit/domain/dates/days';
import { distinct } from '@divit/domain/lists';
import {
  calendarEntryFields,
  type PersonalEntry,
} from '@divit/domain/records/kinds/calendarEntries';
import { changedFields } from '@divit/domain/records/sameValue';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { Bound, BoundText } from '../../components/forms/Bound';
import { BoundDay } from '../../components/forms/BoundDay';
import { FormDialog } from '../../components/forms/FormDialog';
import { useQuickSave } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { useTypeChoices } from './entrySigns';
import { calendarStrings } from './strings';

const kind = 'calendar-entries';
const USUAL_KINDS = ['personal', 'exam', 'meeting'] as const;

/** One that is stored already has its `createdAt`. */
export type OpenedEntry = Omit<PersonalEntry, 'createdAt'> & { createdAt?: string };

type Props = { entry: OpenedEntry; onSaved: (day: Day) => void; onClose: () => void };

export function PersonalEntryDialog({ entry: { createdAt, ...entry }, onSaved, onClose }: Props) {
  const [t, common] = [useStrings(calendarStrings), useStrings(commonStrings)];
  const { save } = useDesk();
  const quickSave = useQuickSave();
  const { toast } = useOverlays();
  const kinds = useTypeChoices(distinct([...USUAL_KINDS, entry.kind]));
  const form = useSchemaForm(calendarEntryFields, entry);
  const { control } = form;
  const { id, title } = entry;

  async function store(data: typeof entry) {
    if (createdAt) await save({ kind, op: 'update', data: { ...changedFields(entry, data), id } });
    else await save({ kind, op: 'create', data });
    onSaved(data.date);
  }

  async function remove() {
    if (!(await quickSave({ kind, op: 'delete', data: { id } }))) return;
    onClose();
    const onUndo = () => void quickSave({ kind, op: 'create', data: entry });
    toast({ text: t('deleted', { title }), onUndo });
  }

  return (
    <FormDialog title={t(createdAt ? 'edit' : 'add')} form={form} onSave={store} onClose={onClose}>
      <BoundText control={control} name="title" label={t('entryTitle')} autoFocus={!createdAt} />
      <Field label={t('kind')}>
        <Bound control={control} name="kind">
          {(field) => <Pills {...field} label={t('kind')} choices={kinds} />}
        </Bound>
      </Field>
      <BoundDay control={control} name="date" label={common('date')} />
      <BoundDay
        optional
        control={control}
        name="endDate"
        label={t('endDate')}
        hint={t('endDateHint')}
        opensAt={form.watch('date')}
      />
      {!!createdAt && (
        <Button look="danger" icon="trash-2" label={common('delete')} onPress={remove} />
      )}
    </FormDialog>
  );
}
