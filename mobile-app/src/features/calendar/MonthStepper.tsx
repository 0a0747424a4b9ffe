import {
  monthAfter,
  showMonth,
  spanOfMonth,
  yearMonthOf,
  type YearMonth,
} from '@divit/domain/calendar/months';
import type { Day } from '@divit/domain/dates/days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, GlyphButton } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { calendarStrings } from './strings';

type Props = { month: YearMonth; onMonth: (month: YearMonth) => void; onDay: (day: Day) => void };

export function MonthStepper({ month, onMonth, onDay }: Props) {
  const t = useStrings(calendarStrings);
  const { DayPicker } = useServices();
  const thisMonth = yearMonthOf(useToday());
  const name = showMonth(month, useLanguage());
  const [picking, setPicking] = useState(false);

  function jumpTo(day: Day) {
    setPicking(false);
    onDay(day);
  }

  return (
    <Row gap={0}>
      <Tappable
        label={`${t('chooseDay')}: ${name}`}
        onPress={() => setPicking(true)}
        style={styles.name}
      >
        <Words type="cardTitle">{name}</Words>
        <Glyph name="chevron-down" size={15} />
      </Tappable>
      {month !== thisMonth && (
        <Button look="quiet" label={t('today')} onPress={() => onMonth(thisMonth)} />
      )}
      <GlyphButton
        icon="chevron-left"
        label={t('previousMonth')}
        onPress={() => onMonth(monthAfter(month, -1))}
      />
      <GlyphButton
        icon="chevron-right"
        label={t('nextMonth')}
        onPress={() => onMonth(monthAfter(month, 1))}
      />
      {picking && (
        <DayPicker
          title={t('chooseDay')}
          value={spanOfMonth(month).from}
          onPick={jumpTo}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 10 },
});
