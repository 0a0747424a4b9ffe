import { byDateAndTitle, touches } from '@divit/domain/calendar/entries';
import { OFFICIAL_ENTRY_KINDS, type OfficialEntry } from '@divit/domain/content/officialCalendar';
import { schoolYearOf, schoolYearSpan } from '@divit/domain/dates/schoolYear';
import { localize } from '@divit/domain/i18n/language';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Pills } from '../../../components/Choices';
import { Row } from '../../../components/Layout';
import { LongList } from '../../../components/LongList';
import { Awaiting, EmptyCard } from '../../../components/States';
import { useToday } from '../../../hooks/useToday';
import { commonStrings } from '../../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../../lib/i18n/useStrings';
import { useServices } from '../../../providers/session';
import { SharedContentScreen } from '../../admin/SharedContentScreen';
import { adminStrings } from '../../admin/strings';
import { useContentAdmin } from '../../admin/useContentAdmin';
import { EntryCard } from '../EntryCard';
import { useTypeChoices } from '../entrySigns';
import { calendarStrings } from '../strings';
import { YearPills } from '../YearPills';
import { OfficialEntryDialog } from './OfficialEntryDialog';
import { officialCalendarStrings } from './strings';
import { YearFigures } from './YearFigures';
import { YearSetupDialog } from './YearSetupDialog';

export function OfficialCalendarScreen() {
  const [t, words] = [useStrings(officialCalendarStrings), useStrings(calendarStrings)];
  const today = useToday();
  const { newId } = useServices();
  const { read } = useContentAdmin('calendar');
  const [year, setYear] = useState(schoolYearOf(today));
  const [kind, setKind] = useState<OfficialEntry['kind'] | null>(null);
  const [openedId, setOpenedId] = useState('');
  const [settingUp, setSettingUp] = useState(false);

  const calendar = localize(read.data ?? [], useLanguage()).sort(byDateAndTitle);
  const ofYear = calendar.filter((entry) => touches(schoolYearSpan(year), entry));
  const kinds = [
    { value: null, label: useStrings(commonStrings)('all') },
    ...useTypeChoices(OFFICIAL_ENTRY_KINDS),
  ];
  const stored = read.data?.find(({ id }) => id === openedId);
  const blank = {
    id: openedId,
    title: { tr: '', en: '' },
    kind: kind ?? 'holiday',
    date: year === schoolYearOf(today) ? today : schoolYearSpan(year).from,
    endDate: null,
    halfDay: false,
  };
  const add = { label: words('add'), onPress: () => setOpenedId(newId()) };

  const header = (
    <>
      <YearPills
        years={calendar.map(({ date }) => schoolYearOf(date))}
        value={year}
        onChange={setYear}
      />
      <YearFigures entries={ofYear} year={year} />
      <Pills scroll label={words('kind')} choices={kinds} value={kind} onChange={setKind} />
    </>
  );
  const footer = (
    <Row wrap>
      <Button grow look="secondary" label={t('setUp')} onPress={() => setSettingUp(true)} />
      <Button grow icon="plus" {...add} />
    </Row>
  );

  return (
    <SharedContentScreen
      scroll={false}
      title={useStrings(adminStrings)('calendar')}
      subtitle={t('subtitle')}
      footer={read.data && footer}
    >
      {read.data ? (
        <LongList
          items={ofYear.filter((entry) => !kind || entry.kind === kind)}
          keyOf={({ id }) => id}
          header={header}
          row={(entry) => <EntryCard entry={entry} onEdit={() => setOpenedId(entry.id)} />}
          empty={<EmptyCard icon="calendar" title={t('empty')} action={add} />}
        />
      ) : (
        <Awaiting read={read} />
      )}
      {!!openedId && (
        <OfficialEntryDialog
          entry={stored ?? blank}
          isNew={!stored}
          onClose={() => setOpenedId('')}
        />
      )}
      {settingUp && (
        <YearSetupDialog
          calendar={calendar}
          onAdded={setYear}
          onClose={() => setSettingUp(false)}
        />
      )}
    </SharedContentScreen>
  );
}
