import {
  suggestedYearDates,
  yearDatesSchema,
  yearOfDates,
  type YearDates,
} from '@divit/domain/calendar/yearDates';
import type { OfficialEntry } from '@divit/domain/content/officialCalendar';
import { schoolYearOf, type SchoolYear } from '@divit/domain/dates/schoolYear';
import { BoundDay } from '../../../components/forms/BoundDay';
import { FormDialog } from '../../../components/forms/FormDialog';
import { Notice } from '../../../components/Notice';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { useStrings } from '../../../lib/i18n/useStrings';
import { useOverlays } from '../../../providers/overlays';
import { useDesk } from '../../../providers/session';
import { officialCalendarStrings } from './strings';

const FIELDS = [
  { name: 'firstTermStart' },
  { name: 'firstBreak', optional: true },
  { name: 'firstTermEnd' },
  { name: 'secondTermStart' },
  { name: 'secondBreak', optional: true },
  { name: 'secondTermEnd' },
  { name: 'ramadan', optional: true },
  { name: 'sacrifice', optional: true },
] as const;

type Props = {
  calendar: readonly OfficialEntry[];
  onAdded: (year: SchoolYear) => void;
  onClose: () => void;
};

export function YearSetupDialog({ calendar, onAdded, onClose }: Props) {
  const t = useStrings(officialCalendarStrings);
  const { server, reads, courier } = useDesk();
  const { toast } = useOverlays();
  const form = useSchemaForm(yearDatesSchema, suggestedYearDates(calendar, useToday()));

  async function addYear(dates: YearDates) {
    const added = await server.send<unknown[]>('POST', '/admin/calendar-years', dates);
    await Promise.all([reads.refetchQueries({ queryKey: ['/admin/calendar'] }), courier.syncNow()]);
    toast({ text: t('setUpDone', { count: added.length }) });
    onAdded(yearOfDates(dates));
  }

  return (
    <FormDialog
      title={t('setUpTitle', { year: schoolYearOf(form.watch('secondTermEnd')) })}
      form={form}
      saveLabel={t('setUpAction')}
      onSave={addYear}
      onClose={onClose}
    >
      <Notice text={t('setUpHint')} />
      {FIELDS.map((field) => (
        <BoundDay
          {...field}
          key={field.name}
          control={form.control}
          label={t(field.name)}
          opensAt={form.watch('secondTermStart')}
        />
      ))}
    </FormDialog>
  );
}
