import type { OfficialEntry } from '../content/officialCalendar';
import { spanHolds, type Day, type DaySpan } from '../dates/days';
import { spanOfEntry } from '../dates/schoolWeeks';
import type { PersonalEntry } from '../records/kinds/calendarEntries';
import { entriesWithin, touches, type ShownEntry } from './entries';

export const isOfficialTerm = ({ kind, own }: ShownEntry): boolean => kind === 'term' && !own;

/** An entry shows on each of its days, but a term is news only on its first and last. */
export function showsIn(span: DaySpan, entry: ShownEntry): boolean {
  const { from, to } = spanOfEntry(entry);
  return isOfficialTerm(entry)
    ? spanHolds(span, from) || spanHolds(span, to)
    : touches(span, entry);
}

export function entriesOn(
  official: readonly OfficialEntry[],
  personal: readonly PersonalEntry[],
  day: Day,
): ShownEntry[] {
  const span = { from: day, to: day };
  return entriesWithin(official, personal, span).filter((entry) => showsIn(span, entry));
}
