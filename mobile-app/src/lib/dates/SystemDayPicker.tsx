import { dayOf, type Day } from '@divit/domain/dates/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { commonStrings } from '../i18n/commonStrings';
import { useLanguage, useStrings } from '../i18n/useStrings';
import type { DayPickerProps } from './dayPicker';

const MONDAY = 1;
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

export function SystemDayPicker({ title, value, latest, onPick, onDismiss }: DayPickerProps) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [day, setDay] = useState(value);
  const shown = { value: noonOf(day), maximumDate: latest ? noonOf(latest) : undefined };

  // Android opens a dialog of its own. iOS gives only the calendar, so it goes inside ours.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...shown}
        firstDayOfWeek={MONDAY}
        onValueChange={(_, date) => onPick(dayOf(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onPick(day)} />}
    >
      <DateTimePicker
        {...shown}
        display="inline"
        locale={language}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </Dialog>
  );
}
