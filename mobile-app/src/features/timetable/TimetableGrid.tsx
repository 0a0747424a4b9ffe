import { weekdayName } from '@divit/domain/dates/dayNames';
import { weekdayOf } from '@divit/domain/dates/days';
import { countFrom } from '@divit/domain/lists';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { classAt, TIMETABLE_DAYS, type TaughtLesson } from '@divit/domain/timetable/week';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { timetableStrings } from './strings';

// Five days must fit side by side.
const FITTED = { center: true, maxFontSizeMultiplier: 1.3 };

type Props = {
  lessons: readonly TaughtLesson[];
  periods: number;
  chosen: SchoolClass;
  /** A cell has room for little more than a name, so only when names do not tell classes apart. */
  showsSubjects: boolean;
  onTap: (day: number, period: number) => unknown;
};

function LessonCell({
  day,
  period,
  lessons,
  chosen,
  showsSubjects,
  onTap,
}: Props & { day: number; period: number }) {
  const styles = useStyles();
  const t = useStrings(timetableStrings);
  const taught = classAt(lessons, day, period);
  const isChosen = taught?.id === chosen.id;
  const ink = isChosen ? 'onAction' : 'onActionTint';
  const name = taught ? `${taught.name} ${taught.subject}` : t('free');
  return (
    <Tappable
      label={t('cell', { day: weekdayName(day, useLanguage()), period, name })}
      onPress={() => onTap(day, period)}
      style={[styles.cell, taught && styles.taken, isChosen && styles.chosen]}
    >
      {taught && (
        <Words {...FITTED} type="label" ink={ink} numberOfLines={2}>
          {taught.name}
        </Words>
      )}
      {taught && showsSubjects && (
        <Words {...FITTED} type="caption" ink={ink} numberOfLines={1}>
          {taught.subject}
        </Words>
      )}
    </Tappable>
  );
}

export function TimetableGrid(props: Props) {
  const styles = useStyles();
  const language = useLanguage();
  const weekdayNow = weekdayOf(useToday());
  return (
    <Column gap={4}>
      <Row gap={4}>
        <View style={styles.period} />
        {TIMETABLE_DAYS.map((day) => (
          <Words
            key={day}
            {...FITTED}
            grow
            type="label"
            ink={day === weekdayNow ? 'action' : 'muted'}
          >
            {weekdayName(day, language, 'short')}
          </Words>
        ))}
      </Row>
      {countFrom(1, props.periods).map((period) => (
        <Row key={period} gap={4} style={styles.line}>
          <Words {...FITTED} type="label" ink="muted" style={styles.period}>
            {period}
          </Words>
          {TIMETABLE_DAYS.map((day) => (
            <LessonCell key={day} {...props} day={day} period={period} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { alignItems: 'stretch' },
  period: { width: 22, alignSelf: 'center' },
  cell: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  taken: { borderColor: palette.info.border, backgroundColor: palette.actionTint },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
}));
