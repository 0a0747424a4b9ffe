import type { PageDay } from '@divit/domain/calendar/monthPage';
import { dayOfMonth, showDayAndMonth } from '@divit/domain/dates/dayNames';
import { View } from 'react-native';
import { useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { ENTRY_SIGNS } from './entrySigns';
import { calendarStrings } from './strings';

const SIGNS_THAT_FIT = 3;
/** Seven days must fit side by side whatever the text size. */
export const GRID_TEXT_SCALE = 1.3;

type Props = PageDay & { isToday: boolean; weekend: boolean; chosen: boolean; onPress: () => void };

export function DayCell({ day, signs, titles, isToday, weekend, chosen, onPress }: Props) {
  const styles = useStyles();
  const t = useStrings(calendarStrings);
  const dayOff = signs.find((sign) => sign === 'holiday' || sign === 'halfDay');
  const tone = dayOff && ENTRY_SIGNS[dayOff].tone;
  const spoken = [showDayAndMonth(day, useLanguage()), ...(isToday ? [t('today')] : []), ...titles];

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={spoken.join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.face, useToneStyle(tone), isToday && styles.today, chosen && styles.chosen]}
      >
        <Words
          type={weekend && !isToday ? 'body' : 'strong'}
          ink={chosen ? 'onAction' : (tone ?? (weekend ? 'muted' : 'text'))}
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
        >
          {dayOfMonth(day)}
        </Words>
        <Row gap={1} style={styles.signs}>
          {signs.slice(0, SIGNS_THAT_FIT).map((sign) => (
            <Glyph
              key={sign}
              name={ENTRY_SIGNS[sign].icon}
              ink={chosen ? 'onAction' : ENTRY_SIGNS[sign].tone}
              size={11}
            />
          ))}
        </Row>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { padding: 2 },
  face: {
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: 'transparent',
  },
  today: { paddingVertical: 1, borderWidth: 2, borderColor: palette.action },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
  signs: { height: 13 },
}));
