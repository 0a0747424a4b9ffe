import { randomUUID } from 'node:crypto';
import { outcomeTasks } from '@divit/backend/workers/outcomeTasks';
import { compareCourses, courseKey, courseQuerySchema } from '@divit/domain/outcomes/courses';
import {
  addingOutcome,
  amendingOutcome,
  newOutcomeSchema,
  removingOutcome,
  type CourseEdit,
} from '@divit/domain/outcomes/editing';
import { setsOrRefuse } from '@divit/domain/outcomes/importing';
import type { Outcome } from '@divit/domain/outcomes/outcome';
import { listedProblems } from '@divit/domain/outcomes/reading/problems';
import { reviseCourse, type OutcomeSet } from '@divit/domain/outcomes/revision';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import { courseSchema, type Course } from '@divit/domain/validation/fields';
import { missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import { keptFor, type MemoryCall, type MemoryRoutes, type MemoryState } from './state';

const coursesOf = keptFor<MemoryState, Map<string, Outcome[]>>(() => new Map());

export function sharedOutcomesOf(state: MemoryState): (course: Course) => Outcome[] {
  return (course) => coursesOf(state).get(courseKey(course)) ?? [];
}

export function keepOutcomes(state: MemoryState, course: Course, outcomes: Outcome[]): void {
  coursesOf(state).set(courseKey(course), outcomes);
  for (const { profile } of state.accounts.values()) state.emit(profile.id, CONTENT_CHANGED);
}

function editCourseOf(state: MemoryState, id: string, edit: CourseEdit, courseIfNew?: Course) {
  const course = [...coursesOf(state).values()].flat().find((one) => one.id === id) ?? courseIfNew;
  if (!course) throw missingRecord();
  const { outcomes, outcome } = edit(sharedOutcomesOf(state)(course));
  keepOutcomes(state, course, outcomes);
  return outcome;
}

const revisionsOf = (state: MemoryState, sets: OutcomeSet[]) =>
  sets.map((set) => reviseCourse(set, sharedOutcomesOf(state)(set), randomUUID));

const { readOutcomeFile, readOwnOutcomeFile } = outcomeTasks;
const NO_FILE = { name: '', bytes: new Uint8Array() };
const taskOf = ({ file = NO_FILE, language }: MemoryCall) => ({ file, language });

export const outcomeRoutes: MemoryRoutes = {
  'GET /outcomes': ({ state, query }) =>
    sharedOutcomesOf(state)(parseOrRefuse(courseQuerySchema, query)),
  'GET /outcomes/courses': ({ state }) =>
    [...coursesOf(state).values()]
      .flatMap((all) =>
        all.slice(0, 1).map(({ subject, grade }) => ({ subject, grade, outcomeCount: all.length })),
      )
      .sort(compareCourses),
  'POST /outcomes/preview': (call) =>
    readOwnOutcomeFile({ ...taskOf(call), course: parseOrRefuse(courseQuerySchema, call.body) }),
  'POST /admin/outcomes'({ state, body }) {
    const { id = randomUUID(), ...outcome } = parseOrRefuse(newOutcomeSchema, body);
    return editCourseOf(state, id, addingOutcome({ ...outcome, id }), outcome);
  },
  'PATCH /admin/outcomes/:id': ({ state, ids: [id = ''], body }) =>
    editCourseOf(state, id, amendingOutcome(id, body as object)),
  'DELETE /admin/outcomes/:id': ({ state, ids: [id = ''] }) =>
    editCourseOf(state, id, removingOutcome(id)),
  'DELETE /admin/outcomes'({ state, body }) {
    const course = parseOrRefuse(courseSchema, body);
    const outcomeCount = sharedOutcomesOf(state)(course).length;
    if (outcomeCount === 0) throw missingRecord();
    keepOutcomes(state, course, []);
    return { ...course, outcomeCount };
  },
  async 'POST /admin/outcomes/preview'(call) {
    const { sets, problems } = await readOutcomeFile(taskOf(call));
    const courses = revisionsOf(call.state, sets).map(({ change }) => change);
    return { courses, ...listedProblems(problems) };
  },
  async 'POST /admin/outcomes/import'(call) {
    const sets = setsOrRefuse(await readOutcomeFile(taskOf(call)));
    const revisions = revisionsOf(call.state, sets);
    for (const { change, outcomes } of revisions) keepOutcomes(call.state, change, outcomes);
    return { courses: revisions.map(({ change }) => change) };
  },
};
