import type { OfficialEntry } from '../content/officialCalendar';
import { showSpan } from '../dates/dayNames';
import { compareDays, shiftDay, type DaySpan } from '../dates/days';
import { spanOfEntry } from '../dates/schoolWeeks';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { distinct } from '../lists';
import { wordingsOf, type PlanBreak, type PlanWeek } from './schedule';

const strings = defineStrings('planWeeks', {
  en: {
    week: 'Week {{first}}',
    weeks: 'Weeks {{first}}–{{last}}',
    holiday: 'Holiday',
    dayOff: '{{title}} (no school: {{dates}})',
    halfDay: '{{title}} (half day: {{dates}})',
    opening: 'Introduction to the course and a check of prior learning.',
    codesGoOn: 'Work on {{codes}} continues.',
    weeksGoOn: 'Work begun in weeks {{weeks}} continues.',
    weeksGoOn_one: 'Work begun in week {{weeks}} continues.',
  },
  tr: {
    week: '{{first}}. Hafta',
    weeks: '{{first}}–{{last}}. Hafta',
    holiday: 'Tatil',
    dayOff: '{{title}} ({{dates}} tatil)',
    halfDay: '{{title}} ({{dates}} yarım gün)',
    opening: 'Dersin tanıtılması ve ön bilgilerin yoklanması.',
    codesGoOn: '{{codes}} ile ilgili çalışmalara devam edilir.',
    weeksGoOn: '{{weeks}}. haftada başlayan çalışmalara devam edilir.',
  },
});

const CODES_NAMED = 6;

/** 3. Hafta, or 37–40. Hafta. */
export function planWeekName(first: number, last: number, language: Language): string {
  return strings.in(language)(last > first ? 'weeks' : 'week', { first, last });
}

export function breakName({ titles }: PlanBreak, language: Language): string {
  return titles.join(' – ') || strings.in(language)('holiday');
}

/** What a week says besides the outcomes that start in it, so that no week is empty. */
export function continuationNote({ starting, continuing }: PlanWeek, language: Language): string {
  const t = strings.in(language);
  if (continuing.length === 0) return starting.length === 0 ? t('opening') : '';
  if (continuing.length <= CODES_NAMED && continuing.every(({ code }) => code)) {
    return t('codesGoOn', { codes: wordingsOf(continuing, 'code').join(', ') });
  }
  const weeks = distinct(continuing.map(({ first }) => first));
  return t('weeksGoOn', { weeks: weeks.join(', '), count: weeks.length });
}

/** The calendar's entries of one kind that touch some days, in date order. */
export function entriesWithin(
  calendar: readonly OfficialEntry[],
  kind: OfficialEntry['kind'],
  { from, to }: DaySpan,
): OfficialEntry[] {
  return calendar
    .filter((entry) => entry.kind === kind && entry.date <= to && spanOfEntry(entry).to >= from)
    .sort((a, b) => compareDays(a.date, b.date));
}

/**
 * Each week's commemorative days and days off. A commemoration is kept in the first week whose
 * school days it touches, and one that falls on a weekend or in a break in the week before it.
 */
export function occasionsByWeek(
  weeks: readonly PlanWeek[],
  calendar: readonly OfficialEntry[],
  language: Language,
): (week: PlanWeek) => string[] {
  const spans = weeks.flatMap(({ dates }) => dates ?? []);
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return () => [];

  const year = { from: first.from, to: shiftDay(last.to, 2) };
  const commemorations = entriesWithin(calendar, 'commemoration', year).map((entry) => {
    const begun = spans.filter(({ from }) => from <= spanOfEntry(entry).to);
    return { title: entry.title, keptIn: begun.find(({ to }) => entry.date <= to) ?? begun.at(-1) };
  });

  return ({ dates }) => {
    const holidays = dates ? entriesWithin(calendar, 'holiday', dates) : [];
    const daysOff = holidays.map((entry) =>
      strings.in(language)(entry.halfDay ? 'halfDay' : 'dayOff', {
        title: entry.title,
        dates: showSpan(spanOfEntry(entry), language),
      }),
    );
    const kept = commemorations
      .filter(({ keptIn, title }) => keptIn === dates && !holidays.some((h) => h.title === title))
      .map(({ title }) => title);
    return [...daysOff, ...distinct(kept)];
  };
}
