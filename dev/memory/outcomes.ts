import { compareCourses, courseKey, courseQuerySchema } from '@divit/domain/outcomes/courses';
import type { Outcome } from '@divit/domain/outcomes/outcome';
import type { Course } from '@divit/domain/validation/fields';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { keptFor, type MemoryRoutes, type MemoryState } from './state';

const coursesOf = keptFor<MemoryState, Map<string, Outcome[]>>(() => new Map());

export function sharedOutcomesOf(state: MemoryState): (course: Course) => Outcome[] {
  return (course) => coursesOf(state).get(courseKey(course)) ?? [];
}

export function keepOutcomes(state: MemoryState, course: Course, outcomes: Outcome[]): void {
  coursesOf(state).set(courseKey(course), outcomes);
}

export const outcomeRoutes: MemoryRoutes = {
  'GET /outcomes': ({ state, query }) =>
    sharedOutcomesOf(state)(parseOrRefuse(courseQuerySchema, query)),
  'GET /outcomes/courses': ({ state }) =>
    [...coursesOf(state).values()]
      .flatMap((all) =>
        all.slice(0, 1).map(({ subject, grade }) => ({ subject, grade, outcomeCount: all.length })),
      )
      .sort(compareCourses),
};
