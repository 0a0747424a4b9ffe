import { entryTypeNames } from '@divit/domain/calendar/entryTypes';
import { SIGN_ORDER, type PageWeek } from '@divit/domain/calendar/monthPage';
import { weekdayName } from '@divit/domain/dates/dayNames';
import type { Day } from '@divit/domain/dates/days';
import { FRIDAY } from '@divit/domain/dates/schoolWeeks';
import { countFrom } from '@divit/domain/lists';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { TOUCH, useGutter } from '../../theme/theme';
import { DayCell, GRID_TEXT_SCALE } from './DayCell';
import { ENTRY_SIGNS } from './entrySigns';
import { calendarStrings } from './strings';

const WEEK_COLUMN = 26;
const FRAMED_WIDTH = 7 * TOUCH + WEEK_COLUMN + 6;

/** On a narrow phone the card reaches into the gutters, so that each day still fits a thumb. */
function useReach() {
  const gutter = useGutter();
  const margin = Math.min(gutter, (useWindowDimensions().width - FRAMED_WIDTH) / 2);
  return [{ marginHorizontal: Math.max(0, margin) - gutter }, margin < 0 && styles.edgeToEdge];
}

function Caption({ children }: { children: ReactNode }) {
  return (
    <Words type="caption" ink="muted" center maxFontSizeMultiplier={GRID_TEXT_SCALE}>
      {children}
    </Words>
  );
}

function WeekMark({ text, label }: { text: ReactNode; label?: string }) {
  return (
    <View
      style={styles.week}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <View style={styles.weekText}>
        <Words type="caption" ink="action" center numberOfLines={1} maxFontSizeMultiplier={1}>
          {text}
        </Words>
      </View>
    </View>
  );
}

function Legend({ weeks }: { weeks: readonly PageWeek[] }) {
  const [t, nameOf] = [useStrings(calendarStrings), useStrings(entryTypeNames)];
  const shown = weeks.flatMap(({ days }) => days.flatMap((day) => day?.signs ?? []));
  return (
    <Row wrap style={styles.legend}>
      {SIGN_ORDER.filter((sign) => shown.includes(sign)).map((sign) => (
        <Row key={sign} gap={4}>
          <Glyph name={ENTRY_SIGNS[sign].icon} ink={ENTRY_SIGNS[sign].tone} size={12} />
          <Caption>{sign === 'personal' ? t('mine') : nameOf(sign)}</Caption>
        </Row>
      ))}
    </Row>
  );
}

type Props = {
  head: ReactNode;
  weeks: readonly PageWeek[];
  chosen: Day | null;
  onChoose: (day: Day) => void;
};

export function MonthGrid({ head, weeks, chosen, onChoose }: Props) {
  const [t, common] = [useStrings(calendarStrings), useStrings(commonStrings)];
  const language = useLanguage();
  const today = useToday();
  return (
    <Card style={[styles.card, useReach()]}>
      {head}
      <Row gap={0} aria-hidden style={styles.weekdays}>
        <WeekMark text={t('weekColumn')} />
        {countFrom(1, 7).map((weekday) => (
          <View key={weekday} style={styles.day}>
            <Caption>{weekdayName(weekday, language, 'short')}</Caption>
          </View>
        ))}
      </Row>
      <View role="radiogroup" aria-label={common('date')}>
        {weeks.map(({ monday, number, days }) => (
          <Row key={monday} gap={0}>
            <WeekMark text={number} label={number ? common('weekNumber', { number }) : undefined} />
            {days.map((cell, column) => (
              <View key={column} style={styles.day}>
                {cell && (
                  <DayCell
                    {...cell}
                    isToday={cell.day === today}
                    weekend={column >= FRIDAY}
                    chosen={cell.day === chosen}
                    onPress={() => onChoose(cell.day)}
                  />
                )}
              </View>
            ))}
          </Row>
        ))}
      </View>
      <Legend weeks={weeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, paddingHorizontal: 2 },
  edgeToEdge: { paddingHorizontal: 0, borderLeftWidth: 0, borderRightWidth: 0, borderRadius: 0 },
  weekdays: { paddingBottom: 2 },
  week: { width: WEEK_COLUMN, minWidth: 0, flexShrink: 1 },
  // Wider than a squeezed column, it reaches over the edge of Monday's cell.
  weekText: { minWidth: 16 },
  day: { flex: 1, minWidth: TOUCH },
  legend: { justifyContent: 'center', columnGap: 12, rowGap: 2, padding: 8 },
});
