import { entryTypeNames } from '@divit/domain/calendar/entryTypes';
import { OFFICIAL_ENTRY_KINDS, officialEntrySchema } from '@divit/domain/content/officialCalendar';
import type { ContentItem } from '@divit/domain/content/sharedContent';
import { Pills } from '../../../components/Choices';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Field } from '../../../components/fields/Field';
import { Bound } from '../../../components/forms/Bound';
import { BoundDay } from '../../../components/forms/BoundDay';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { commonStrings } from '../../../lib/i18n/commonStrings';
import { useStrings } from '../../../lib/i18n/useStrings';
import { BilingualText } from '../../admin/BilingualText';
import { RemoveContentButton } from '../../admin/RemoveContentButton';
import { useContentAdmin } from '../../admin/useContentAdmin';
import { useTypeChoices } from '../entrySigns';
import { calendarStrings } from '../strings';

type Props = { entry: ContentItem<'calendar'>; isNew: boolean; onClose: () => void };

export function OfficialEntryDialog({ entry, isNew, onClose }: Props) {
  const [t, common] = [useStrings(calendarStrings), useStrings(commonStrings)];
  const halfDay = useStrings(entryTypeNames)('halfDay');
  const { add, amend } = useContentAdmin('calendar');
  const kinds = useTypeChoices(OFFICIAL_ENTRY_KINDS);
  const form = useSchemaForm(officialEntrySchema, entry);
  const { control, watch } = form;

  return (
    <FormDialog
      title={t(isNew ? 'add' : 'edit')}
      form={form}
      onSave={isNew ? add : amend}
      onClose={onClose}
    >
      <BilingualText control={control} name="title" label={t('entryTitle')} />
      <Field label={t('kind')}>
        <Bound control={control} name="kind">
          {(field) => <Pills {...field} label={t('kind')} choices={kinds} />}
        </Bound>
      </Field>
      {watch('kind') === 'holiday' && (
        <Bound control={control} name="halfDay">
          {({ value = false, onChange }) => (
            <CheckRow label={halfDay} value={value} onChange={onChange} />
          )}
        </Bound>
      )}
      <BoundDay control={control} name="date" label={common('date')} />
      <BoundDay
        optional
        control={control}
        name="endDate"
        label={t('endDate')}
        opensAt={watch('date')}
      />
      {!isNew && (
        <RemoveContentButton kind="calendar" id={entry.id} name={entry.title} onRemoved={onClose} />
      )}
    </FormDialog>
  );
}
