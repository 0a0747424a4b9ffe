import { entriesWithin, touches } from '@divit/domain/calendar/entries';
import { isOfficialTerm, showsIn } from '@divit/domain/calendar/entriesOn';
import { icsFile } from '@divit/domain/calendar/icsFile';
import { monthPage } from '@divit/domain/calendar/monthPage';
import { spanOfMonth, yearMonthOf, type YearMonth } from '@divit/domain/calendar/months';
import { showDayAndMonth } from '@divit/domain/dates/dayNames';
import { spanHolds, type Day } from '@divit/domain/dates/days';
import { officialTerms } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf, schoolYearSpan } from '@divit/domain/dates/schoolYear';
import { useMemo, useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { BreakBand } from './BreakBand';
import { EntryCard } from './EntryCard';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { PersonalEntryDialog, type OpenedEntry } from './PersonalEntryDialog';
import { calendarStrings } from './strings';

/** With no day chosen the list holds the whole month. */
type Place = { month: YearMonth; day: Day | null };

export function CalendarScreen() {
  const t = useStrings(calendarStrings);
  const language = useLanguage();
  const today = useToday();
  const { shareFile, clock, newId } = useServices();
  const { calendar } = useSharedContent();
  const personal = useRecords((records) => records.all('calendar-entries'));
  const [{ month, day }, setPlace] = useState<Place>({ month: yearMonthOf(today), day: null });
  const [opened, setOpened] = useState<OpenedEntry>();

  const page = useMemo(() => monthPage(calendar, personal, month), [calendar, personal, month]);
  const span = day ? { from: day, to: day } : spanOfMonth(month);
  const listed = page.entries.filter((entry) => showsIn(span, entry));
  const term = page.entries.find((entry) => isOfficialTerm(entry) && touches(span, entry));
  const year = schoolYearOf(span.from);

  const turnTo = (wanted: YearMonth) => setPlace({ month: wanted, day: null });
  const choose = (wanted: Day) => setPlace({ month: yearMonthOf(wanted), day: wanted });
  const share = useAction(() => {
    const entries = entriesWithin(calendar, personal, schoolYearSpan(year));
    return shareFile(icsFile(entries, { year, language, now: clock() }));
  });

  function add() {
    const date = spanHolds(span, today) ? today : span.from;
    setOpened({ id: newId(), title: '', kind: 'personal', date, endDate: null });
  }
  const edit = (id: string) => setOpened(personal.find((entry) => entry.id === id));

  const header = (
    <>
      <BreakBand />
      <MonthGrid
        head={<MonthStepper month={month} onMonth={turnTo} onDay={choose} />}
        weeks={page.weeks}
        chosen={day}
        onChoose={(tapped) => (tapped === day ? turnTo(month) : choose(tapped))}
      />
      {officialTerms(calendar, year).length === 0 && <Notice text={t('yearUnknown', { year })} />}
      <Row spread wrap>
        <SectionHead
          title={day ? showDayAndMonth(day, language) : t('ofMonth')}
          hint={term?.title}
        />
        {listed.length > 0 && <Button icon="plus" label={t('add')} onPress={add} />}
      </Row>
    </>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle', { year })}
      actions={<GlyphButton icon="share-2" label={t('share')} onPress={share.run} />}
    >
      <LongList
        items={listed}
        keyOf={({ id, own }) => `${own}/${id}`}
        header={header}
        row={(entry) => (
          <EntryCard entry={entry} onEdit={entry.own ? () => edit(entry.id) : undefined} />
        )}
        empty={
          <EmptyCard
            icon="calendar"
            title={t(day ? 'emptyDay' : 'emptyMonth')}
            message={t('emptyMessage')}
            action={{ label: t('add'), onPress: add }}
          />
        }
        ListFooterComponent={
          day ? <Button look="quiet" label={t('wholeMonth')} onPress={() => turnTo(month)} /> : null
        }
      />
      {opened && (
        <PersonalEntryDialog entry={opened} onSaved={choose} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
