import type { OfficialEntry } from '../content/officialCalendar';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { foldText } from '../text/text';
import { taughtIn, wordingsOf, type PlanWeek, type Schedule } from './schedule';
import { entriesWithin } from './weekWords';

const strings = defineStrings('weekAssessments', {
  en: { unitReview: 'End-of-unit assessment' },
  tr: { unitReview: 'Ünite/tema sonu değerlendirmesi' },
});

// Plans list these in the unit column, but they have no outcomes to assess.
const NOT_A_UNIT = /^(okul temelli planlama|school.based planning|sosyal etkinlik)/;

/** How each week is assessed: as its outcomes say, at the end of a unit, and by official exams. */
export function assessmentsByWeek(
  { weeks }: Schedule,
  calendar: readonly OfficialEntry[],
  language: Language,
): (week: PlanWeek) => string[] {
  const lastWeekOfUnit = new Map(
    weeks.flatMap((week) => wordingsOf(taughtIn(week), 'unit').map((unit) => [unit, week])),
  );
  const closingWeeks = new Set(
    [...lastWeekOfUnit]
      .filter(([unit]) => !NOT_A_UNIT.test(foldText(unit)))
      .map(([, week]) => week),
  );

  return (week) => [
    ...wordingsOf(week.starting, 'assessment'),
    ...(closingWeeks.has(week) ? [strings.in(language)('unitReview')] : []),
    ...(week.dates ? entriesWithin(calendar, 'exam', week.dates) : []).map(({ title }) => title),
  ];
}
