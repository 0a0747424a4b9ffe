import type { Day } from '@divit/domain/dates/days';
import type { Starters } from '../starters';

type Entry = Omit<Starters<'calendar'>[string], 'date' | 'endDate'>;

const term = (tr: string, en: string): Entry => ({ kind: 'term', title: { tr, en } });
const holiday = (tr: string, en: string): Entry => ({ kind: 'holiday', title: { tr, en } });
const halfDay = (tr: string, en: string): Entry => ({ ...holiday(tr, en), halfDay: true });

const ENTRIES = {
  firstTerm: term('1. Dönem', 'First term'),
  secondTerm: term('2. Dönem', 'Second term'),
  firstBreak: holiday('1. Dönem Ara Tatili', 'First mid-term break'),
  midYear: holiday('Yarıyıl Tatili', 'Mid-year holiday'),
  secondBreak: holiday('2. Dönem Ara Tatili', 'Second mid-term break'),
  ramadanEve: halfDay('Ramazan Bayramı Arifesi', 'Eve of the Ramadan Feast'),
  ramadan: holiday('Ramazan Bayramı', 'Ramadan Feast'),
  sacrificeEve: halfDay('Kurban Bayramı Arifesi', 'Eve of the Feast of the Sacrifice'),
  sacrifice: holiday('Kurban Bayramı', 'Feast of the Sacrifice'),
  republicEve: halfDay('Cumhuriyet Bayramı Arifesi', 'Eve of Republic Day'),
  republic: holiday('Cumhuriyet Bayramı', 'Republic Day'),
  newYear: holiday('Yılbaşı', 'New Year’s Day'),
  children: holiday('Ulusal Egemenlik ve Çocuk Bayramı', 'National Sovereignty and Children’s Day'),
  labour: holiday('Emek ve Dayanışma Günü', 'Labour and Solidarity Day'),
  youth: holiday(
    'Atatürk’ü Anma ve Gençlik ve Spor Bayramı',
    'Atatürk Remembrance, Youth and Sports Day',
  ),
};

type Dates = Partial<Record<keyof typeof ENTRIES, [from: Day, to?: Day]>>;

const everyYear = (first: number): Dates => ({
  republicEve: [`${first}-10-28`],
  republic: [`${first}-10-29`],
  newYear: [`${first + 1}-01-01`],
  children: [`${first + 1}-04-23`],
  labour: [`${first + 1}-05-01`],
  youth: [`${first + 1}-05-19`],
});

const BY_FIRST_YEAR: Record<number, Dates> = {
  2025: {
    firstTerm: ['2025-09-08', '2026-01-16'],
    firstBreak: ['2025-11-10', '2025-11-14'],
    midYear: ['2026-01-19', '2026-01-30'],
    secondTerm: ['2026-02-02', '2026-06-26'],
    secondBreak: ['2026-03-16', '2026-03-20'],
    ramadanEve: ['2026-03-19'],
    ramadan: ['2026-03-20', '2026-03-22'],
    sacrificeEve: ['2026-05-26'],
    sacrifice: ['2026-05-27', '2026-05-30'],
  },
  2026: {
    firstTerm: ['2026-09-14', '2027-01-22'],
    firstBreak: ['2026-11-16', '2026-11-20'],
    midYear: ['2027-01-25', '2027-02-05'],
    secondTerm: ['2027-02-08', '2027-06-25'],
    secondBreak: ['2027-03-08', '2027-03-12'],
    ramadanEve: ['2027-03-08'],
    ramadan: ['2027-03-09', '2027-03-11'],
    sacrificeEve: ['2027-05-15'],
    sacrifice: ['2027-05-16', '2027-05-19'],
  },
};

export const termsAndHolidays: Starters<'calendar'> = Object.fromEntries(
  Object.entries(BY_FIRST_YEAR).flatMap(([first, dates]) =>
    Object.entries({ ...dates, ...everyYear(Number(first)) }).map(([name, [date, endDate]]) => [
      `${first}/${name}`,
      { ...ENTRIES[name as keyof typeof ENTRIES], date, endDate },
    ]),
  ),
);
