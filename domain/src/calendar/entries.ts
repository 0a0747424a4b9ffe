import type { OfficialEntry } from '../content/officialCalendar';
import { compareDays, type DaySpan } from '../dates/days';
import type { PersonalEntry } from '../records/kinds/calendarEntries';
import { compareText } from '../text/text';

export type EntryKind = OfficialEntry['kind'] | PersonalEntry['kind'];

/** An official entry or one of her own, as a calendar shows them side by side. */
export type ShownEntry = Omit<OfficialEntry, 'kind'> & { kind: EntryKind; own: boolean };

type Dated = Pick<OfficialEntry, 'date' | 'endDate' | 'title'>;

export const touches = ({ from, to }: DaySpan, { date, endDate }: Dated): boolean =>
  date <= to && (endDate ?? date) >= from;

export const byDateAndTitle = (a: Dated, b: Dated): number =>
  compareDays(a.date, b.date) || compareText(a.title, b.title);

/** Every entry with a day in the span. A national day, both holiday and commemoration, comes once. */
export function entriesWithin(
  official: readonly OfficialEntry[],
  personal: readonly PersonalEntry[],
  span: DaySpan,
): ShownEntry[] {
  const near = official.filter((entry) => touches(span, entry));
  const occasionOf = ({ date, title }: OfficialEntry) => `${date} ${title}`;
  const holidays = new Set(near.filter(({ kind }) => kind === 'holiday').map(occasionOf));
  return [
    ...near
      .filter((entry) => entry.kind !== 'commemoration' || !holidays.has(occasionOf(entry)))
      .map((entry) => ({ ...entry, own: false })),
    ...personal
      .filter((entry) => touches(span, entry))
      .map(({ createdAt, ...entry }) => ({ ...entry, halfDay: false, own: true })),
  ].sort(byDateAndTitle);
}
