import { groupInto } from '../lists';
import { bySchoolNumber, type Pupil } from '../records/kinds/students';
import { compareText, searchFor } from '../text/text';
import { spacedPhone } from '../validation/phone';

const ORDERS = {
  number: bySchoolNumber,
  name: (a: Pupil, b: Pupil) => compareText(a.fullName, b.fullName) || bySchoolNumber(a, b),
};
export type RosterOrder = keyof typeof ORDERS;

/** The students whose number, name or parent matches the query. */
export function findPupils(pupils: readonly Pupil[], query: string, order: RosterOrder): Pupil[] {
  const matches = searchFor(query);
  return pupils
    .filter(({ number, fullName, parentName }) => matches(`${number} ${fullName} ${parentName}`))
    .sort(ORDERS[order]);
}

/** The numbers that two active students have, as when each was added on a different phone. */
export function sharedNumbers(pupils: readonly Pupil[]): number[] {
  const active = pupils.filter((pupil) => pupil.active);
  return [...groupInto(active, ({ number }) => number)]
    .filter(([, holders]) => holders.length > 1)
    .map(([number]) => number);
}

/** "Ayşe Kurgu (Annesi)", or whichever part of it is known. */
export function parentLabel({ parentName = '', parentRelation = '' }: Partial<Pupil>): string {
  return parentName && parentRelation
    ? `${parentName} (${parentRelation})`
    : parentName || parentRelation;
}

/** A parent's name and phone. The phone never breaks across two lines. */
export function contactLine({ parentName, parentPhone = '' }: Partial<Pupil>): string {
  return [parentName, spacedPhone(parentPhone).replaceAll(' ', '\u00a0')]
    .filter(Boolean)
    .join(', ');
}
