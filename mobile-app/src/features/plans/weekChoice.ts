import { showSpan } from '@divit/domain/dates/dayNames';
import type { Language } from '@divit/domain/i18n/language';
import type { PlanWeek } from '@divit/domain/plans/schedule';
import { planWeekName } from '@divit/domain/plans/weekWords';

/** A week's name and dates, also as an entry of a list to choose from. */
export function weekChoice({ number, through, dates }: PlanWeek, language: Language) {
  return {
    value: number,
    label: planWeekName(number, through, language),
    hint: dates ? showSpan(dates, language) : '',
  };
}
