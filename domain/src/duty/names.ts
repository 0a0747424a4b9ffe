import type { Profile } from '../account/profile';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { groupInto } from '../lists';
import { locationsOf, type DutyList, type DutyShift } from '../records/kinds/dutyLists';
import { compareText, foldText } from '../text/text';

const strings = defineStrings('dutyNames', {
  en: {
    allDay: 'All day',
    morning: 'Morning',
    afternoon: 'Afternoon',
    usualLocations: 'Yard,Ground floor,First floor,Second floor,Third floor,Canteen,Entrance',
  },
  tr: {
    allDay: 'Tam gün',
    morning: 'Sabah',
    afternoon: 'Öğlen',
    usualLocations: 'Bahçe,Zemin kat,1. kat,2. kat,3. kat,Kantin,Giriş',
  },
});

export const shiftName = (shift: DutyShift, language: Language): string =>
  strings.in(language)(shift);

export const isSameName = (a: string, b: string): boolean => foldText(a) === foldText(b);

/** Each name once, as it was first spelled. */
export function distinctNames(names: readonly string[]): string[] {
  return [...groupInto(names.filter(Boolean), foldText).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

/** Herself first, then her colleagues and everyone in her lists. */
export function knownTeachers(lists: readonly DutyList[], profile: Profile): string[] {
  const listed = lists.flatMap(({ entries }) => entries.map(({ teacher }) => teacher));
  const others = distinctNames([...profile.colleagues, ...listed]).sort(compareText);
  return distinctNames([profile.displayName, ...others]);
}

export function knownAdministrators(lists: readonly DutyList[], profile: Profile): string[] {
  const listed = lists.flatMap(({ administrators, vicePrincipal }) => [
    vicePrincipal,
    ...administrators.map(({ name }) => name),
  ]);
  return distinctNames([...distinctNames(listed).sort(compareText), profile.principalName]);
}

/** Those in her lists, then those that most schools have. */
export function knownLocations(lists: readonly DutyList[], language: Language): string[] {
  const usual = strings.in(language)('usualLocations').split(',');
  return distinctNames([...lists.flatMap(locationsOf), ...usual]);
}
