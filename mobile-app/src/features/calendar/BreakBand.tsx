import { nextBreak, type BreakCountdown } from '@divit/domain/calendar/nextBreak';
import { showDayAndMonth } from '@divit/domain/dates/dayNames';
import type { Language } from '@divit/domain/i18n/language';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryBand } from '../../components/Figures';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { BRAND } from '../../theme/palette';
import { RADIUS } from '../../theme/theme';
import { calendarStrings } from './strings';

function detailOf(countdown: BreakCountdown, language: Language): string {
  const t = calendarStrings.in(language);
  if (countdown.state === 'open-ended') return t('nextYearUnknown');
  const day = showDayAndMonth(countdown.day, language);
  return countdown.state === 'ahead'
    ? t('startsOn', { day, count: countdown.schoolDays })
    : t('opensOn', { day });
}

export function BreakBand() {
  const t = useStrings(calendarStrings);
  const language = useLanguage();
  const today = useToday();
  const { calendar } = useSharedContent();
  const countdown = useMemo(() => nextBreak(calendar, today), [calendar, today]);
  if (!countdown) return null;

  return (
    <SummaryBand>
      <Row gap={12} accessible>
        <Column gap={0} grow>
          <Words type="caption" ink="gold">
            {t(countdown.state === 'ahead' ? 'nextBreak' : 'onBreak')}
          </Words>
          <Words type="cardTitle" ink="onNavy">
            {countdown.title ?? t('summer')}
          </Words>
          <Words type="small" ink="onNavyMuted">
            {detailOf(countdown, language)}
          </Words>
        </Column>
        {countdown.state === 'open-ended' ? (
          <Glyph name="sun" ink="gold" size={32} />
        ) : (
          <View style={styles.count}>
            <Words type="title" ink="onNavy">
              {countdown.days}
            </Words>
            <Words type="caption" ink="onNavyMuted">
              {t('daysLeft', { count: countdown.days })}
            </Words>
          </View>
        )}
      </Row>
    </SummaryBand>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: BRAND.tile,
  },
});
