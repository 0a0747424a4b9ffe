import type { OfficialEntry } from '../content/officialCalendar';
import { spanHolds, type Day } from '../dates/days';
import { spanOfEntry } from '../dates/schoolWeeks';
import type { PersonalEntry } from '../records/kinds/calendarEntries';
import { entriesWithin, type ShownEntry } from './entries';

/** An entry shows on each of its days, but a term is news only on its first and last. */
export function showsOn(entry: ShownEntry, day: Day): boolean {
  const span = spanOfEntry(entry);
  const isOfficialTerm = entry.kind === 'term' && !entry.own;
  return isOfficialTerm ? day === span.from || day === span.to : spanHolds(span, day);
}

export function entriesOn(
  official: readonly OfficialEntry[],
  personal: readonly PersonalEntry[],
  day: Day,
): ShownEntry[] {
  return entriesWithin(official, personal, { from: day, to: day }).filter((entry) =>
    showsOn(entry, day),
  );
}
