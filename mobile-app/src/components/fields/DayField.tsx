import { showDay } from '@divit/domain/dates/dayNames';
import type { Day } from '@divit/domain/dates/days';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { GlyphButton } from '../Button';
import { OpenerField, type FieldProps } from './Field';

export type DayFieldProps = FieldProps & {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  latest?: Day;
  /** Where the picker opens while there is no value. Today, unless given. */
  opensAt?: Day;
};

export function DayField({ value, onChange, onClear, latest, opensAt, ...field }: DayFieldProps) {
  const t = useStrings(commonStrings);
  const { DayPicker } = useServices();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <OpenerField
        {...field}
        shown={value ? showDay(value) : ''}
        placeholder={t('choose')}
        icon="calendar"
        onPress={() => setOpen(true)}
        beside={
          onClear &&
          !!value && (
            <GlyphButton
              icon="x"
              label={t('clearNamed', { name: field.label })}
              onPress={onClear}
            />
          )
        }
      />
      {open && (
        <DayPicker
          title={field.label}
          value={value ?? opensAt ?? today}
          latest={latest}
          onDismiss={() => setOpen(false)}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
