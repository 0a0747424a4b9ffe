import { entriesOn } from '@divit/domain/calendar/entriesOn';
import type { Day } from '@divit/domain/dates/days';
import { dutiesOn } from '@divit/domain/duty/dutiesOn';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useOwnProfile, useRecords, useSharedContent } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { todayStrings } from './strings';

export function DayNote({ icon, text }: { icon: GlyphName; text: string }) {
  return (
    <Row>
      <Glyph name={icon} ink="gold" size={15} />
      <Words type="small" ink="onNavy" grow>
        {text}
      </Words>
    </Row>
  );
}

/** Her duty and the calendar's entries for a day. */
export function DayNotes({ day, schoolIsOpen }: { day: Day; schoolIsOpen: boolean }) {
  const t = useStrings(todayStrings);
  const { displayName } = useOwnProfile();
  const { calendar } = useSharedContent();
  const places = useRecords((records) => dutiesOn(records, displayName, day));
  const entries = useRecords((records) =>
    entriesOn(calendar, records.all('calendar-entries'), day),
  );
  return (
    <>
      {schoolIsOpen && places.length > 0 && (
        <DayNote icon="shield" text={t('duty', { place: places.join(', ') })} />
      )}
      {entries.length > 0 && (
        <DayNote icon="calendar" text={entries.map(({ title }) => title).join(' · ')} />
      )}
    </>
  );
}
