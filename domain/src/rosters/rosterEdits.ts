import { classDraftSchema, type ClassDraft } from '../classes/classDraft';
import type { Pupil } from '../records/kinds/students';
import type { Edit } from '../sync/protocol';
import { parseOrRefuse } from '../validation/refusal';
import { outcomeOf, type RosterComparison } from './compareRoster';
import type { Placement } from './importPlan';
import type { ListedStudent } from './rosterPreview';

export const studentUpdate = (id: string, changes: Partial<Pupil>): Edit => ({
  kind: 'students',
  op: 'update',
  data: { ...changes, id },
});

export const enrolment = (student: ListedStudent, classId: string, id: string): Edit => ({
  kind: 'students',
  op: 'create',
  data: { ...student, classId, id },
});

export function newClassEdits(
  data: ClassDraft & { id: string },
  students: readonly ListedStudent[],
  newId: () => string,
): Edit[] {
  const enrolments = students.map((student) => enrolment(student, data.id, newId()));
  return [{ kind: 'classes', op: 'create', data }, ...enrolments];
}

/** Brings a class in line with a list. Of the missing students, only the `leavers` become inactive. */
export function mergeEdits(
  classId: string,
  { matches, missing }: RosterComparison,
  leavers: ReadonlySet<string>,
  newId: () => string,
): Edit[] {
  return [
    ...matches
      .filter((match) => outcomeOf(match) !== 'unchanged')
      .map(({ listed, pupil, changes }) =>
        pupil ? studentUpdate(pupil.id, changes) : enrolment(listed, classId, newId()),
      ),
    ...missing
      .filter(({ id }) => leavers.has(id))
      .map(({ id }) => studentUpdate(id, { active: false })),
  ];
}

/** Updates the class that a list was placed in, or makes it if it is new. */
export function placementEdits(
  placement: Placement,
  leavers: ReadonlySet<string>,
  newId: () => string,
) {
  const { target, list } = placement;
  if (target.id)
    return { classId: target.id, edits: mergeEdits(target.id, placement, leavers, newId) };
  const made = { ...parseOrRefuse(classDraftSchema, target), id: newId() };
  return { classId: made.id, edits: newClassEdits(made, list.students, newId) };
}
