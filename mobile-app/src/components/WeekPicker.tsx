import { showSpan } from '@divit/domain/dates/dayNames';
import { mondayOf, shiftDay, type Day } from '@divit/domain/dates/days';
import { teachingWeekOf } from '@divit/domain/dates/schoolWeeks';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedContent } from '../hooks/useRecords';
import { useFittingScale } from '../hooks/useTextRoom';
import { useToday } from '../hooks/useToday';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../lib/i18n/useStrings';
import { useServices } from '../providers/session';
import { GlyphButton } from './Button';
import { Card } from './Card';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** Steps through Monday weeks, or jumps to the week of any day. */
export function WeekPicker({ monday, onChange }: { monday: Day; onChange: (monday: Day) => void }) {
  const t = useStrings(commonStrings);
  const { DayPicker } = useServices();
  const { calendar } = useSharedContent();
  const [picking, setPicking] = useState(false);

  const number = useMemo(() => teachingWeekOf(calendar, monday), [calendar, monday]);
  const span = showSpan({ from: monday, to: shiftDay(monday, 6) }, useLanguage(), 'short');
  const notes = [
    monday === mondayOf(useToday()) && t('thisWeek'),
    number && t('weekNumber', { number }),
  ];
  const note = notes.filter(Boolean).join(' · ') || monday.slice(0, 4);
  const fitted = { center: true, maxFontSizeMultiplier: useFittingScale() };

  return (
    <Card style={styles.picker}>
      <GlyphButton
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => onChange(shiftDay(monday, -7))}
      />
      <Tappable
        accessibilityHint={t('chooseWeek')}
        onPress={() => setPicking(true)}
        style={styles.week}
      >
        <Words type="strong" {...fitted}>
          {span}
        </Words>
        <Words type="caption" ink="muted" {...fitted}>
          {note}
        </Words>
      </Tappable>
      <GlyphButton
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => onChange(shiftDay(monday, 7))}
      />
      {picking && (
        <DayPicker
          title={t('chooseWeek')}
          value={monday}
          onDismiss={() => setPicking(false)}
          onPick={(day) => {
            setPicking(false);
            onChange(mondayOf(day));
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: 0, padding: 0 },
  week: { flex: 1, justifyContent: 'center' },
});
