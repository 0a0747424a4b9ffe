import { dayOf, type Day } from '@divit/domain/dates/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { commonStrings } from '../i18n/commonStrings';
import { useLanguage, useStrings } from '../i18n/useStrings';
import type { DayPickerProps } from './dayPicker';

const MONDAY = 1;
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

const datesOf = (day: Day, latest?: Day) => ({
  value: noonOf(day),
  maximumDate: latest ? noonOf(latest) : undefined,
});

function AndroidDayPicker({ value, latest, onPick, onDismiss }: DayPickerProps) {
  const told = useRef({ onPick, onDismiss });
  useEffect(() => {
    told.current = { onPick, onDismiss };
  });
  // Given a new handler, the open dialog jumps back to `value` and forgets the day she had tapped.
  const pick = useCallback((_: unknown, date: Date) => told.current.onPick(dayOf(date)), []);
  const dismiss = useCallback(() => told.current.onDismiss(), []);
  return (
    <DateTimePicker
      {...datesOf(value, latest)}
      firstDayOfWeek={MONDAY}
      onValueChange={pick}
      onDismiss={dismiss}
    />
  );
}

function IosDayPicker({ title, value, latest, onPick, onDismiss }: DayPickerProps) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [day, setDay] = useState(value);
  return (
    <Dialog
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onPick(day)} />}
    >
      <DateTimePicker
        {...datesOf(day, latest)}
        display="inline"
        locale={language}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </Dialog>
  );
}

/** Android opens a dialog of its own. iOS gives only the calendar, so it goes inside ours. */
export const SystemDayPicker = Platform.OS === 'android' ? AndroidDayPicker : IosDayPicker;
