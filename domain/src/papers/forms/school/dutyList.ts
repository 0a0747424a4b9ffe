import { z } from 'zod';
import { showMonth, spanOfMonth, yearMonthField } from '../../../calendar/months';
import type { OfficialEntry } from '../../../content/officialCalendar';
import { showDay } from '../../../dates/dayNames';
import { mondayOf, shiftDay, spanHolds, type DaySpan } from '../../../dates/days';
import { isSchoolDay } from '../../../dates/schoolWeeks';
import { schoolYearOf } from '../../../dates/schoolYear';
import { dutyDays, monthsOfDutyWeek, spanOfDutyWeek, type DutyDay } from '../../../duty/dutyWeek';
import type { DutyList } from '../../../records/kinds/dutyLists';
import { capitals } from '../../../text/text';
import { idField } from '../../../validation/fields';
import { defineForm } from '../../form';
import { principalApproval, sheetHead, signedName } from '../../parts';
import { dutyPaperStrings as strings } from './dutyStrings';
import { dutyTables } from './dutyTables';

/** The summer's days in June and September are left out, unless she made a list for them. */
function daysPrinted(
  calendar: readonly OfficialEntry[],
  span: DaySpan,
  lists: DutyList[],
): DutyDay[] {
  const days: DutyDay[] = [];
  for (let monday = mondayOf(span.from); monday <= span.to; monday = shiftDay(monday, 7)) {
    const isListed = lists.some(({ weekStart }) => weekStart === monday);
    const week = dutyDays(calendar, { weekStart: monday });
    days.push(...week.filter((day) => isListed || day.holiday || isSchoolDay(calendar, day.date)));
  }
  return days.filter(({ date }) => spanHolds(span, date));
}

export const dutyList = defineForm({
  /** One list with the same week's other shift or, given a `month`, all the lists of that month. */
  params: z.object({
    dutyListId: idField,
    month: yearMonthField.optional(),
    blank: z.boolean().default(false),
  }),
  build(source, { dutyListId, month, blank }) {
    const { records, content, language } = source;
    const t = strings.in(language);
    const named = records.need('duty-lists', dutyListId);
    const others = records
      .all('duty-lists')
      .filter((list) =>
        month
          ? monthsOfDutyWeek(list).includes(month)
          : list.weekStart === named.weekStart && list.shift !== named.shift,
      );
    const span = month ? spanOfMonth(month) : spanOfDutyWeek(named);
    const period = month
      ? showMonth(month, language)
      : `${showDay(span.from)} – ${showDay(span.to)}`;
    const lists = [named, ...others];
    const days = daysPrinted(content.calendar, span, lists);
    const title = t('title', { period: capitals(period, language) });

    return {
      name: t('name', { period }),
      language,
      sheets: [
        {
          orientation: 'portrait',
          ...sheetHead(source, schoolYearOf(span.to), title),
          blocks: [
            ...dutyTables({ lists, days, blank, language }),
            { type: 'heading', text: t('tasksHeading') },
            { type: 'list', numbered: true, items: t('tasks').split('\n') },
          ],
          signatures: {
            signers: [
              { name: signedName(named.vicePrincipal, language), role: t('vicePrincipal') },
            ],
            approval: principalApproval(source),
          },
        },
      ],
    };
  },
});
