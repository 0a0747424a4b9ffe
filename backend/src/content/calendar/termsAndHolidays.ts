import type { YearDates } from '@divit/domain/calendar/yearDates';
import { mondayOf, shiftDay, weekdayOf, type Day, type DaySpan } from '@divit/domain/dates/days';
import { FRIDAY } from '@divit/domain/dates/schoolWeeks';
import type { Bilingual } from '@divit/domain/i18n/language';
import { MONDAY, on, type DateRule, type YearlyEntry } from './dateRules';

const term = (title: Bilingual, when: DateRule): YearlyEntry => ({ kind: 'term', title, when });
const holiday = (title: Bilingual, when: DateRule): YearlyEntry => ({
  kind: 'holiday',
  title,
  when,
});
const halfDay = (title: Bilingual, when: DateRule) => ({ ...holiday(title, when), halfDay: true });

const around = (day: Day | null, first: number, last = first): DaySpan | null =>
  day ? { from: shiftDay(day, first), to: shiftDay(day, last) } : null;

/** Monday to Friday. A break that is given from its Saturday means the week after. */
const breakFrom = (day: Day | null) => around(day && mondayOf(shiftDay(day, 2)), 0, 4);

/** The weekdays between the terms. */
function betweenTerms({ firstTermEnd, secondTermStart }: YearDates): DaySpan | null {
  const from = shiftDay(firstTermEnd, weekdayOf(firstTermEnd) === FRIDAY ? 3 : 1);
  const to = shiftDay(secondTermStart, weekdayOf(secondTermStart) === MONDAY ? -3 : -1);
  return from <= to ? { from, to } : null;
}

/** These close the school and are also marked in lessons. */
export const NATIONAL_DAYS = {
  republic: holiday({ tr: 'Cumhuriyet Bayramı', en: 'Republic Day' }, on(10, 29)),
  children: holiday(
    { tr: 'Ulusal Egemenlik ve Çocuk Bayramı', en: 'National Sovereignty and Children’s Day' },
    on(4, 23),
  ),
  youth: holiday(
    {
      tr: 'Atatürk’ü Anma ve Gençlik ve Spor Bayramı',
      en: 'Atatürk Remembrance, Youth and Sports Day',
    },
    on(5, 19),
  ),
};

export const termsAndHolidays: Record<string, YearlyEntry> = {
  firstTerm: term({ tr: '1. Dönem', en: 'First term' }, (dates) => ({
    from: dates.firstTermStart,
    to: dates.firstTermEnd,
  })),
  secondTerm: term({ tr: '2. Dönem', en: 'Second term' }, (dates) => ({
    from: dates.secondTermStart,
    to: dates.secondTermEnd,
  })),
  firstBreak: holiday({ tr: '1. Dönem Ara Tatili', en: 'First mid-term break' }, (dates) =>
    breakFrom(dates.firstBreak),
  ),
  midYear: holiday({ tr: 'Yarıyıl Tatili', en: 'Mid-year holiday' }, betweenTerms),
  secondBreak: holiday({ tr: '2. Dönem Ara Tatili', en: 'Second mid-term break' }, (dates) =>
    breakFrom(dates.secondBreak),
  ),
  ramadanEve: halfDay({ tr: 'Ramazan Bayramı Arifesi', en: 'Eve of the Ramadan Feast' }, (dates) =>
    around(dates.ramadan, -1),
  ),
  ramadan: holiday({ tr: 'Ramazan Bayramı', en: 'Ramadan Feast' }, (dates) =>
    around(dates.ramadan, 0, 2),
  ),
  sacrificeEve: halfDay(
    { tr: 'Kurban Bayramı Arifesi', en: 'Eve of the Feast of the Sacrifice' },
    (dates) => around(dates.sacrifice, -1),
  ),
  sacrifice: holiday({ tr: 'Kurban Bayramı', en: 'Feast of the Sacrifice' }, (dates) =>
    around(dates.sacrifice, 0, 3),
  ),
  republicEve: halfDay({ tr: 'Cumhuriyet Bayramı Arifesi', en: 'Eve of Republic Day' }, on(10, 28)),
  newYear: holiday({ tr: 'Yılbaşı', en: 'New Year’s Day' }, on(1, 1)),
  labour: holiday({ tr: 'Emek ve Dayanışma Günü', en: 'Labour and Solidarity Day' }, on(5, 1)),
  ...NATIONAL_DAYS,
};
