import type { Day } from '@divit/domain/dates/days';
import { measurementFields, type Measurement } from '@divit/domain/records/kinds/measurements';
import { changedFields } from '@divit/domain/records/sameValue';
import { showNumber } from '@divit/domain/text/numbers';
import { typedNumber } from '@divit/domain/validation/fields';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLanguage } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';

const { date, heightCm, weightKg } = measurementFields.shape;
export const typedMeasurementSchema = z.object({
  date,
  heightCm: typedNumber(heightCm),
  weightKg: typedNumber(weightKg),
});

/** Edits `existing`, or adds a measurement for the student on `day`. */
export function useMeasurementForm(studentId: string, day: Day, existing: Measurement | undefined) {
  const language = useLanguage();
  const desk = useDesk();
  const { newId } = useServices();
  const typed = (value?: number) => (value ? showNumber(value, language) : '');
  const start = {
    date: existing?.date ?? day,
    heightCm: typed(existing?.heightCm),
    weightKg: typed(existing?.weightKg),
  };
  const form = useSchemaForm(typedMeasurementSchema, start);

  const save = (values: z.output<typeof typedMeasurementSchema>) =>
    desk.save(
      existing
        ? {
            kind: 'measurements',
            op: 'update',
            data: { id: existing.id, ...changedFields(existing, values) },
          }
        : { kind: 'measurements', op: 'create', data: { id: newId(), studentId, ...values } },
    );
  return { form, save, start };
}

export type MeasurementForm = ReturnType<typeof useMeasurementForm>['form'];
