import { groupInto } from '../lists';
import { bySchoolNumber, type Pupil } from '../records/kinds/students';
import { changedFields } from '../records/sameValue';
import { foldText } from '../text/text';
import { dialledPhone } from '../validation/phone';
import type { ListedStudent } from './rosterPreview';
import { PARENT_FIELDS, type ParentDraft } from './studentDraft';

/** A student of the list, beside the one in the class who has her number. */
export type Match = {
  listed: ListedStudent;
  pupil?: Pupil;
  changes: Partial<Pupil>;
  /** The list names another parent or phone than the class has. */
  parentDiffers: boolean;
};

export type RosterComparison = { matches: Match[]; missing: Pupil[] };

const disagree = (held: string, listed = '') =>
  held !== '' && listed !== '' && foldText(held) !== foldText(listed);

function matchOf(listed: ListedStudent, pupil: Pupil, replaceParents: boolean): Match {
  const isOtherParent = disagree(pupil.parentName, listed.parentName);
  const parentDiffers =
    isOtherParent || disagree(dialledPhone(pupil.parentPhone), listed.parentPhone);

  // Details are never mixed, or a father's phone would end up under a mother's name.
  function detail(field: keyof ParentDraft): string {
    if (!parentDiffers) return pupil[field] || (listed[field] ?? '');
    if (!replaceParents) return pupil[field];
    return listed[field] || (isOtherParent ? '' : pupil[field]);
  }
  const parent = Object.fromEntries(PARENT_FIELDS.map((field) => [field, detail(field)]));
  const changes = changedFields(pupil, { ...parent, fullName: listed.fullName, active: true });
  return { listed, pupil, changes, parentDiffers };
}

/** Matches a list to a class by school number. Parent details that she has stay, unless she says otherwise. */
export function compareRoster(
  pupils: readonly Pupil[],
  list: readonly ListedStudent[],
  replaceParents = false,
): RosterComparison {
  const byNumber = groupInto(pupils, ({ number }) => number);
  const matches = list.map((listed): Match => {
    const holders = byNumber.get(listed.number) ?? [];
    const namesakes = holders.filter(({ fullName }) => !disagree(fullName, listed.fullName));
    const likeliest = namesakes.length > 0 ? namesakes : holders;
    const pupil = likeliest.find(({ active }) => active) ?? likeliest[0];
    return pupil
      ? matchOf(listed, pupil, replaceParents)
      : { listed, changes: {}, parentDiffers: false };
  });

  const matched = new Set(matches.map(({ pupil }) => pupil));
  const missing = pupils.filter((pupil) => pupil.active && !matched.has(pupil));
  return { matches, missing: missing.sort(bySchoolNumber) };
}

const OUTCOMES = ['added', 'returning', 'updated', 'unchanged'] as const;

export function outcomeOf({ pupil, changes }: Match): (typeof OUTCOMES)[number] {
  if (!pupil) return 'added';
  if (changes.active) return 'returning';
  return Object.keys(changes).length > 0 ? 'updated' : 'unchanged';
}

export function outcomeCounts(matches: readonly Match[]) {
  const groups = groupInto(matches, outcomeOf);
  return OUTCOMES.map((outcome) => ({ outcome, count: groups.get(outcome)?.length ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}
