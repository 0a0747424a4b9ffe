import { showDayAndMonth, weekdayName } from '@divit/domain/dates/dayNames';
import { weekdayOf, type Day } from '@divit/domain/dates/days';
import { teachingWeekOf } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { classesOfYear } from '@divit/domain/records/classesOfYear';
import { closureOn, comingLessons } from '@divit/domain/timetable/teachingDay';
import { lessonsOfWeek } from '@divit/domain/timetable/week';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GlyphButton } from '../../components/Button';
import { SummaryBand } from '../../components/Figures';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { DayNote, DayNotes } from './DayNotes';
import { timetableStrings, todayStrings } from './strings';
import { VisitRow } from './VisitRow';

const openTimetable = () => router.push('/timetable');

function TodayBand({ today }: { today: Day }) {
  const t = useStrings(todayStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { calendar } = useSharedContent();
  const number = useMemo(() => teachingWeekOf(calendar, today), [calendar, today]);
  const { hasTimetable, closure, coming } = useRecords((records) => ({
    hasTimetable: lessonsOfWeek(records, schoolYearOf(today)).length > 0,
    closure: closureOn(records, calendar, today),
    coming: comingLessons(records, calendar, today),
  }));
  const show = (day: Day) =>
    t('day', {
      weekday: weekdayName(weekdayOf(day), language),
      date: showDayAndMonth(day, language),
    });
  const teachesToday = coming?.day === today;

  return (
    <SummaryBand>
      <Row style={styles.head}>
        <Column gap={0} grow>
          <Words type="cardTitle" ink="onNavy" role="heading" aria-level={2}>
            {t('title')}
          </Words>
          <Words type="small" ink="onNavyMuted">
            {number ? `${show(today)} · ${common('weekNumber', { number })}` : show(today)}
          </Words>
        </Column>
        <GlyphButton
          look="onNavy"
          icon="clock"
          label={timetableStrings.in(language)('title')}
          onPress={openTimetable}
        />
      </Row>
      <DayNotes day={today} schoolIsOpen={!closure} />
      {!hasTimetable && <Notice icon="edit-3" text={t('invitation')} onPress={openTimetable} />}
      {hasTimetable && !teachesToday && <DayNote icon="coffee" text={t(closure ?? 'freeDay')} />}
      {coming && !teachesToday && (
        <DayNote
          icon="arrow-right"
          text={t('next', {
            day: show(coming.day),
            classes: coming.visits.map(({ schoolClass }) => schoolClass.name).join(', '),
          })}
        />
      )}
      {teachesToday && (
        <Column gap={4} style={styles.visits}>
          {coming.visits.map((visit) => (
            <VisitRow key={visit.schoolClass.id} {...visit} day={today} />
          ))}
        </Column>
      )}
    </SummaryBand>
  );
}

/** Her day at a glance. Nothing until she has a class this year. */
export function TodayCard() {
  const today = useToday();
  const hasClasses = useRecords(
    (records) => classesOfYear(records, schoolYearOf(today)).length > 0,
  );
  return hasClasses ? <TodayBand today={today} /> : null;
}

const styles = StyleSheet.create({
  head: { marginTop: -4, marginRight: -6 },
  visits: { marginHorizontal: -6, marginBottom: -6 },
});
