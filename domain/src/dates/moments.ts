import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { showDay, showDayAndMonth } from './dayNames';
import { dayOf, shiftDay, type Day } from './days';

const strings = defineStrings('moments', {
  en: { today: 'Today', yesterday: 'Yesterday' },
  tr: { today: 'Bugün', yesterday: 'Dün' },
});

export const dayOfMoment = (moment: string): Day => dayOf(new Date(moment));

/** 09:05, on this device's wall clock. */
export function showClockTime(moment: string): string {
  const time = new Date(moment);
  return [time.getHours(), time.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Bugün, Dün, 2 Mart, or 14.09.2025 in another year. */
export function showRecentDay(day: Day, today: Day, language: Language): string {
  if (day === today) return strings.in(language)('today');
  if (day === shiftDay(today, -1)) return strings.in(language)('yesterday');
  return day.slice(0, 4) === today.slice(0, 4) ? showDayAndMonth(day, language) : showDay(day);
}

/** Dün 09:05 */
export function showMoment(moment: string, today: Day, language: Language): string {
  return `${showRecentDay(dayOfMoment(moment), today, language)} ${showClockTime(moment)}`;
}

/** The time for today, and only the day before that. */
export function showMomentBriefly(moment: string, today: Day, language: Language): string {
  const day = dayOfMoment(moment);
  return day === today ? showClockTime(moment) : showRecentDay(day, today, language);
}
