import { z } from 'zod';
import type { OfficialEntry } from '../content/officialCalendar';
import { mondayOf, shiftDay, spanHolds, type Day } from '../dates/days';
import { officialTerms } from '../dates/schoolWeeks';
import {
  schoolYearOf,
  schoolYearSpan,
  shiftSchoolYear,
  type SchoolYear,
} from '../dates/schoolYear';
import { defineStrings } from '../i18n/strings';
import { because, dayField } from '../validation/fields';
import { Refusal } from '../validation/refusal';

const strings = defineStrings('yearDates', {
  en: {
    outOfOrder: 'This date must come after the one before it.',
    otherYear: 'This date is not in the {{year}} academic year.',
    outsideTerm: 'A mid-term break must start inside its term.',
    yearExists: 'The calendar already has the terms of {{year}}. Edit those entries instead.',
  },
  tr: {
    outOfOrder: 'Bu tarih bir önceki tarihten sonra olmalı.',
    otherYear: 'Bu tarih {{year}} eğitim-öğretim yılının dışında.',
    outsideTerm: 'Ara tatil kendi döneminin içinde başlamalı.',
    yearExists: '{{year}} yılının dönemleri takvimde zaten var. O kayıtları düzenleyebilirsiniz.',
  },
});

const TERM_DATES = ['firstTermStart', 'firstTermEnd', 'secondTermStart', 'secondTermEnd'] as const;
const HOLIDAY_DATES = ['firstBreak', 'secondBreak', 'ramadan', 'sacrifice'] as const;

const optionalDay = dayField.nullable().default(null);

/** What the ministry announces for a year. A break or a feast is given by its first day. */
export const yearDatesSchema = z
  .object({
    firstTermStart: dayField,
    firstTermEnd: dayField,
    secondTermStart: dayField,
    secondTermEnd: dayField,
    firstBreak: optionalDay,
    secondBreak: optionalDay,
    ramadan: optionalDay,
    sacrifice: optionalDay,
  })
  .superRefine((dates, context) => {
    if (context.issues.length > 0) return;
    const year = schoolYearOf(dates.secondTermEnd);
    const fault = (field: string, reason: 'outOfOrder' | 'otherYear' | 'outsideTerm') =>
      context.addIssue({ code: 'custom', ...because(strings.phrase(reason, { year }), field) });

    TERM_DATES.forEach((field, index) => {
      const before = TERM_DATES[index - 1];
      if (before && dates[field] <= dates[before]) fault(field, 'outOfOrder');
    });
    for (const field of [...TERM_DATES, ...HOLIDAY_DATES]) {
      const day = dates[field];
      if (day && !spanHolds(schoolYearSpan(year), day)) fault(field, 'otherYear');
    }
    for (const term of ['first', 'second'] as const) {
      const day = dates[`${term}Break`];
      const span = { from: dates[`${term}TermStart`], to: dates[`${term}TermEnd`] };
      if (day && !spanHolds(span, day)) fault(`${term}Break`, 'outsideTerm');
    }
  });
export type YearDates = z.output<typeof yearDatesSchema>;

export const yearOfDates = (dates: YearDates): SchoolYear => schoolYearOf(dates.secondTermEnd);

export function checkYearIsNew(calendar: readonly OfficialEntry[], dates: YearDates): void {
  const year = yearOfDates(dates);
  if (officialTerms(calendar, year).length > 0) {
    throw new Refusal(409, 'year_exists', strings.phrase('yearExists', { year }));
  }
}

/**
 * The usual shape of the first year that the calendar lacks, for an administrator to correct.
 * The feasts follow the moon and are not guessed.
 */
export function suggestedYearDates(calendar: readonly OfficialEntry[], today: Day): YearDates {
  let year = schoolYearOf(today);
  while (officialTerms(calendar, year).length > 0) year = shiftSchoolYear(year, 1);

  const secondMondayOfSeptember = mondayOf(shiftDay(schoolYearSpan(year).from, 13));
  const monday = (week: number) => shiftDay(secondMondayOfSeptember, (week - 1) * 7);
  const friday = (week: number) => shiftDay(monday(week), 4);
  return {
    firstTermStart: monday(1),
    firstBreak: monday(10),
    firstTermEnd: friday(19),
    secondTermStart: monday(22),
    secondBreak: monday(28),
    secondTermEnd: friday(41),
    ramadan: null,
    sacrifice: null,
  };
}
