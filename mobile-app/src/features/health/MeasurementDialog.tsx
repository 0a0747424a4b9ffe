import type { Measurement } from '@divit/domain/records/kinds/measurements';
import { DayField } from '../../components/fields/DayField';
import { Bound } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { SizeFields } from './SizeFields';
import { healthStrings } from './strings';
import { useMeasurementForm } from './useMeasurementForm';

type Props = { studentId: string; existing?: Measurement; onClose: () => void };

export function MeasurementDialog({ studentId, existing, onClose }: Props) {
  const [t, common, today] = [useStrings(healthStrings), useStrings(commonStrings), useToday()];
  const { form, save } = useMeasurementForm(studentId, today, existing);
  return (
    <FormDialog title={t(existing ? 'edit' : 'add')} form={form} onSave={save} onClose={onClose}>
      {(submit) => (
        <>
          <SizeFields form={form} onDone={submit} />
          <Bound control={form.control} name="date">
            {(field) => <DayField {...field} label={common('date')} latest={today} />}
          </Bound>
        </>
      )}
    </FormDialog>
  );
}
