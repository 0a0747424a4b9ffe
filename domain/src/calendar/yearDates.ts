import { z } from 'zod';
import { spanHolds } from '../dates/days';
import { schoolYearOf, schoolYearSpan, type SchoolYear } from '../dates/schoolYear';
import { defineStrings } from '../i18n/strings';
import { because, dayField } from '../validation/fields';

const strings = defineStrings('yearDates', {
  en: {
    outOfOrder: 'This date must come after the one before it.',
    otherYear: 'This date is not in the {{year}} academic year.',
    outsideTerm: 'A mid-term break must start inside its term.',
  },
  tr: {
    outOfOrder: 'Bu tarih bir önceki tarihten sonra olmalı.',
    otherYear: 'Bu tarih {{year}} eğitim-öğretim yılının dışında.',
    outsideTerm: 'Ara tatil kendi döneminin içinde başlamalı.',
  },
});

export const TERM_DATES = [
  'firstTermStart',
  'firstTermEnd',
  'secondTermStart',
  'secondTermEnd',
] as const;
export const HOLIDAY_DATES = ['firstBreak', 'secondBreak', 'ramadan', 'sacrifice'] as const;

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
