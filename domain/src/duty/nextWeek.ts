import type { OfficialEntry } from '../content/officialCalendar';
import { mondayOf, shiftDay, type Day } from '../dates/days';
import { schoolDayFrom } from '../dates/schoolWeeks';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { groupInto } from '../lists';
import { locationsOf, type Duty, type DutyList } from '../records/kinds/dutyLists';
import { badField } from '../validation/refusal';
import { latestWeekFirst } from './dutyWeek';
import { knownLocations } from './names';

const strings = defineStrings('dutyWeeks', {
  en: { taken: 'This week already has a list. Choose another week or shift.' },
  tr: { taken: 'Bu haftanın çizelgesi zaten var. Başka bir hafta ya da devre seçin.' },
});

const LOCATIONS_OF_A_FIRST_LIST = 3;

export type DutyDraft = Omit<DutyList, 'id' | 'createdAt'>;
type Slot = Pick<DutyList, 'weekStart' | 'shift'>;

const schoolWeekFrom = (calendar: readonly OfficialEntry[], day: Day): Day =>
  mondayOf(schoolDayFrom(calendar, day) ?? day);

/**
 * Everyone moves on to the next location that is staffed that day, so one that stood empty stays
 * empty. Someone alone, as when she notes only her own duty, goes round them all.
 */
function rotated(list: DutyDraft): Duty[] {
  const all = locationsOf(list);
  return [...groupInto(list.entries, ({ day }) => day).values()].flatMap((ofDay) => {
    const staffed = new Set(ofDay.map(({ location }) => location));
    const round = staffed.size > 1 ? all.filter((location) => staffed.has(location)) : all;
    return ofDay.map((duty) => ({
      ...duty,
      location: round[(round.indexOf(duty.location) + 1) % round.length] ?? duty.location,
    }));
  });
}

/** The list for the next week in which the school opens. */
export function nextWeekOf(calendar: readonly OfficialEntry[], list: DutyDraft): DutyDraft {
  const { shift, administrators, vicePrincipal } = list;
  return {
    shift,
    administrators,
    vicePrincipal,
    weekStart: schoolWeekFrom(calendar, shiftDay(list.weekStart, 7)),
    locations: locationsOf(list),
    entries: rotated(list),
  };
}

export function listInSlot(lists: readonly DutyList[], { weekStart, shift }: Slot) {
  return lists.find((list) => list.weekStart === weekStart && list.shift === shift);
}

/** Only the app asks this. Two phones that each made the week offline keep both lists. */
export function checkSlotIsFree(lists: readonly DutyList[], draft: Slot & { id: string }): void {
  const others = lists.filter(({ id }) => id !== draft.id);
  if (listInSlot(others, draft)) throw badField('weekStart', strings.phrase('taken'));
}

/** An empty list for the first school week that has none, laid out like her latest. */
export function blankDutyList(
  calendar: readonly OfficialEntry[],
  lists: readonly DutyList[],
  { today, language }: { today: Day; language: Language },
): DutyDraft {
  const [latest] = latestWeekFirst(lists);
  const shift = latest?.shift ?? 'allDay';
  let weekStart = schoolWeekFrom(calendar, today);
  while (listInSlot(lists, { weekStart, shift })) {
    weekStart = schoolWeekFrom(calendar, shiftDay(weekStart, 7));
  }
  return {
    weekStart,
    shift,
    locations: latest
      ? locationsOf(latest)
      : knownLocations([], language).slice(0, LOCATIONS_OF_A_FIRST_LIST),
    entries: [],
    administrators: [],
    vicePrincipal: latest?.vicePrincipal ?? '',
  };
}
