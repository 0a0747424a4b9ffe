import { z } from 'zod';
import { groupInto } from '../lists';
import { sameValue } from '../records/sameValue';
import { courseSchema, type Course } from '../validation/fields';
import { outcomeLine, type Outcome, type OutcomeFields } from './outcome';

const EXAMPLES_OF_A_KIND = 3;
export const CHANGE_KINDS = ['added', 'changed', 'removed'] as const;

/** One course's outcomes as a file gives them. */
export type OutcomeSet = Course & { outcomes: OutcomeFields[] };

export const courseChangeSchema = courseSchema.extend({
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  unchanged: z.int(),
  reordered: z.boolean(),
  examples: z.array(z.object({ kind: z.enum(CHANGE_KINDS), line: z.string() })),
});
export type CourseChange = z.output<typeof courseChangeSchema>;

/** A course as it will stand, with how that differs from before. */
export type Revision = { outcomes: Outcome[]; change: CourseChange };

export function altersCourse({ added, changed, removed, reordered }: CourseChange): boolean {
  return added + changed + removed > 0 || reordered;
}

// From the surest sign that two rows are one outcome to the weakest. Codes repeat, and so do texts.
const LIKENESSES: ((outcome: OutcomeFields) => string)[] = [
  ({ code, text, unit, week }) => [code, unit, week, text].join('\n'),
  ({ code, text }) => `${code}\n${text}`,
  ({ text }) => text,
  ({ code }) => code,
];

/** For each incoming outcome, the stored one that it takes the place of. */
function predecessorsOf(incoming: readonly OutcomeFields[], stored: readonly Outcome[]) {
  const found = incoming.map((): Outcome | undefined => undefined);
  const unclaimed = new Set(stored);
  for (const likeness of LIKENESSES) {
    if (unclaimed.size === 0) break;
    const candidates = groupInto([...unclaimed].reverse(), likeness);
    candidates.delete('');
    incoming.forEach((outcome, at) => {
      const match = (found[at] ??= candidates.get(likeness(outcome))?.pop());
      if (match) unclaimed.delete(match);
    });
  }
  return { found, unclaimed };
}

/** Replaces a course's outcomes. One that stays, even reworded or in another week, keeps its id. */
export function reviseCourse(
  { subject, grade, outcomes: incoming }: OutcomeSet,
  stored: readonly Outcome[],
  newId: () => string,
): Revision {
  const { found, unclaimed } = predecessorsOf(incoming, stored);
  const outcomes = incoming.map((fields, at) => ({
    ...fields,
    id: found[at]?.id ?? newId(),
    subject,
    grade,
  }));
  const byKind = {
    added: outcomes.filter((_, at) => !found[at]),
    changed: outcomes.filter((outcome, at) => found[at] && !sameValue(found[at], outcome)),
    removed: [...unclaimed],
  };
  const oldOrder = stored.filter((outcome) => !unclaimed.has(outcome));

  const change = {
    subject,
    grade,
    added: byKind.added.length,
    changed: byKind.changed.length,
    removed: byKind.removed.length,
    unchanged: oldOrder.length - byKind.changed.length,
    reordered: found.filter(Boolean).some((outcome, at) => outcome !== oldOrder[at]),
    examples: CHANGE_KINDS.flatMap((kind) =>
      byKind[kind].slice(0, EXAMPLES_OF_A_KIND).map((one) => ({ kind, line: outcomeLine(one) })),
    ),
  };
  return { outcomes, change };
}
