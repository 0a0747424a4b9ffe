import { randomUUID } from 'node:crypto';
import {
  altersCourse,
  reviseCourse,
  type CourseChange,
  type OutcomeSet,
  type Revision,
} from '@divit/domain/outcomes/revision';
import type pg from 'pg';
import type { Database } from '../db/database';
import { storeCourses, writingOutcomes } from '../db/outcomeRows';
import { outcomesOfCourses } from './outcomes.service';

async function revisionsOf(db: Database, sets: readonly OutcomeSet[]): Promise<Revision[]> {
  const storedOf = await outcomesOfCourses(db, sets);
  return sets.map((set) => reviseCourse(set, storedOf(set), randomUUID));
}

export async function previewOutcomeSets(db: Database, sets: readonly OutcomeSet[]) {
  return (await revisionsOf(db, sets)).map(({ change }) => change);
}

/** Replaces the outcomes of each course given, all or none. A course that is the same is not written. */
export function importOutcomeSets(
  db: Database<pg.Pool>,
  sets: readonly OutcomeSet[],
): Promise<CourseChange[]> {
  return writingOutcomes(db, async (tx) => {
    const revisions = await revisionsOf(tx, sets);
    const altered = revisions.filter(({ change }) => altersCourse(change));
    await storeCourses(
      tx,
      altered.map(({ change, outcomes }) => ({ course: change, outcomes })),
    );
    return revisions.map(({ change }) => change);
  });
}
