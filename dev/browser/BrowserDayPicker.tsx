import { dayField } from '@divit/domain/validation/fields';
import { Button } from '@divit/mobile-app/src/components/Button';
import { Dialog } from '@divit/mobile-app/src/components/Dialog';
import type { DayPickerProps } from '@divit/mobile-app/src/lib/dates/dayPicker';
import { commonStrings } from '@divit/mobile-app/src/lib/i18n/commonStrings';
import { useStrings } from '@divit/mobile-app/src/lib/i18n/useStrings';
import { RADIUS, usePalette } from '@divit/mobile-app/src/theme/theme';
import { TYPE_SCALE } from '@divit/mobile-app/src/theme/typeScale';
import { useState } from 'react';

export function BrowserDayPicker({ title, value, latest, onPick, onDismiss }: DayPickerProps) {
  const t = useStrings(commonStrings);
  const palette = usePalette();
  const [day, setDay] = useState(value);
  const style = {
    padding: 12,
    border: `1px solid ${palette.inputBorder}`,
    borderRadius: RADIUS.control,
    font: `${TYPE_SCALE.input.fontSize}px ${TYPE_SCALE.input.fontFamily}`,
    color: palette.text,
    background: palette.card,
    colorScheme: 'light dark',
  };
  return (
    <Dialog
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('done')}
          disabled={!dayField.safeParse(day).success}
          onPress={() => onPick(day)}
        />
      }
    >
      <input
        type="date"
        aria-label={title}
        value={day}
        max={latest}
        onChange={(event) => setDay(event.target.value)}
        style={style}
      />
    </Dialog>
  );
}
