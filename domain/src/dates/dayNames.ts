import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { Day, DaySpan } from './days';

const strings = defineStrings('dayNames', {
  en: {
    months: 'January February March April May June July August September October November December',
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    weekdays: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    shortWeekdays: 'Mon Tue Wed Thu Fri Sat Sun',
  },
  tr: {
    months: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık',
    shortMonths: 'Oca Şub Mar Nis May Haz Tem Ağu Eyl Eki Kas Ara',
    weekdays: 'Pazartesi Salı Çarşamba Perşembe Cuma Cumartesi Pazar',
    shortWeekdays: 'Pzt Sal Çar Per Cum Cmt Paz',
  },
});

type Length = 'long' | 'short';

/** `month` runs from 1 to 12. */
export function monthName(month: number, language: Language, length: Length = 'long'): string {
  const names = strings.in(language)(length === 'long' ? 'months' : 'shortMonths');
  return names.split(' ')[month - 1] ?? '';
}

/** `weekday` runs from 1 for Monday to 7. */
export function weekdayName(weekday: number, language: Language, length: Length = 'long'): string {
  const names = strings.in(language)(length === 'long' ? 'weekdays' : 'shortWeekdays');
  return names.split(' ')[weekday - 1] ?? '';
}

export const monthOf = (day: Day): number => Number(day.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** 14.09.2026, in both languages. */
export function showDay(day: Day): string {
  return day.split('-').reverse().join('.');
}

/** 14 Eylül */
export function showDayAndMonth(day: Day, language: Language, length: Length = 'long'): string {
  return `${dayOfMonth(day)} ${monthName(monthOf(day), language, length)}`;
}

/** 14–18 Eylül, or 28 Eylül – 2 Ekim. */
export function showSpan({ from, to }: DaySpan, language: Language, length: Length = 'long') {
  const end = showDayAndMonth(to, language, length);
  if (from === to) return end;
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${dayOfMonth(from)}–${end}`
    : `${showDayAndMonth(from, language, length)} – ${end}`;
}
