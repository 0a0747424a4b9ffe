import { showSpan, weekdayName } from '@divit/domain/dates/dayNames';
import { spanOfDutyWeek } from '@divit/domain/duty/dutyWeek';
import { shiftName } from '@divit/domain/duty/names';
import type { DutyPost } from '@divit/domain/duty/posts';
import type { Language } from '@divit/domain/i18n/language';
import type { DutyList } from '@divit/domain/records/kinds/dutyLists';
import { dutyStrings } from './strings';

/** 2–6 Mart 2026, with the shift where there is one. */
export function dutyWeekName(list: Pick<DutyList, 'weekStart' | 'shift'>, language: Language) {
  const span = spanOfDutyWeek(list);
  const week = `${showSpan(span, language)} ${span.to.slice(0, 4)}`;
  return list.shift === 'allDay' ? week : `${week} (${shiftName(list.shift, language)})`;
}

export function postName({ weekday, location }: DutyPost, language: Language): string {
  const t = dutyStrings.in(language);
  const day = weekdayName(weekday, language);
  return t('post', { day, location: location ?? t('administrator') });
}
