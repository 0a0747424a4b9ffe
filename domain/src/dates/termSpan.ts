import type { OfficialEntry } from '../content/officialCalendar';
import type { DaySpan } from './days';
import { termHalves } from './schoolWeeks';
import type { SchoolYear } from './schoolYear';

const ALL_TIME: DaySpan = { from: '2000-01-01', to: '2099-12-31' };

/**
 * The days that count towards a class's term, or towards its year when no term is named.
 * The outer ends are open, so that a week which starts in August is still counted.
 */
export function termSpan(
  calendar: readonly OfficialEntry[],
  year: SchoolYear,
  term?: 1 | 2,
): DaySpan {
  if (!term) return ALL_TIME;
  const half = termHalves(calendar, year)[term];
  return term === 1 ? { ...ALL_TIME, to: half.to } : { ...ALL_TIME, from: half.from };
}
