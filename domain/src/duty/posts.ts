import { defineStrings } from '../i18n/strings';
import { locationsOf, type DutyList } from '../records/kinds/dutyLists';
import { Refusal } from '../validation/refusal';
import { distinctNames, isSameName } from './names';

const strings = defineStrings('dutyPosts', {
  en: { taken: 'This list already has a location of that name.' },
  tr: { taken: 'Bu çizelgede bu adda bir nöbet yeri zaten var.' },
});

/** One cell of a list. With no location it is that day's administrator. */
export type DutyPost = { weekday: number; location: string | null };
export type DutyPatch = Partial<Pick<DutyList, 'locations' | 'entries' | 'administrators'>>;

export function namesAt(list: DutyList, { weekday, location }: DutyPost): string[] {
  if (location === null) {
    return list.administrators.filter(({ day }) => day === weekday).map(({ name }) => name);
  }
  return list.entries
    .filter((entry) => entry.day === weekday && entry.location === location)
    .map(({ teacher }) => teacher);
}

/** Puts `name` in the place of `replaced`. An empty `replaced` adds, and an empty `name` removes. */
export function withName(
  list: DutyList,
  post: DutyPost,
  replaced: string,
  name: string,
): DutyPatch {
  const { weekday: day, location } = post;
  const names = distinctNames(
    [...namesAt(list, post), ''].map((held) => (held === replaced ? name : held)),
  );
  if (location === null) {
    const otherDays = list.administrators.filter((entry) => entry.day !== day);
    return { administrators: [...otherDays, ...names.map((one) => ({ day, name: one }))] };
  }
  const elsewhere = list.entries.filter((one) => one.day !== day || one.location !== location);
  return {
    locations: locationsOf(list),
    entries: [...elsewhere, ...names.map((teacher) => ({ day, location, teacher }))],
  };
}

function checkFree(locations: readonly string[], name: string): void {
  if (locations.some((location) => isSameName(location, name))) {
    throw new Refusal(409, 'location_taken', strings.phrase('taken'));
  }
}

export function withLocation(list: DutyList, name: string): DutyPatch {
  checkFree(locationsOf(list), name);
  return { locations: [...locationsOf(list), name] };
}

export function withoutLocation(list: DutyList, name: string) {
  return {
    locations: locationsOf(list).filter((location) => location !== name),
    entries: list.entries.filter(({ location }) => location !== name),
  } satisfies DutyPatch;
}

export function withLocationRenamed(list: DutyList, from: string, to: string): DutyPatch {
  checkFree(withoutLocation(list, from).locations, to);
  const renamed = (location: string) => (location === from ? to : location);
  return {
    locations: locationsOf(list).map(renamed),
    entries: list.entries.map((entry) => ({ ...entry, location: renamed(entry.location) })),
  };
}

export function withLocationAt(list: DutyList, name: string, index: number): DutyPatch {
  const { locations } = withoutLocation(list, name);
  return { locations: [...locations.slice(0, index), name, ...locations.slice(index)] };
}
