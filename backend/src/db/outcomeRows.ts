import { courseKey } from '@divit/domain/outcomes/courses';
import type { Outcome } from '@divit/domain/outcomes/outcome';
import type { Course } from '@divit/domain/validation/fields';
import { getTableColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type pg from 'pg';
import { inTransaction, type Database, type Transaction } from './database';
import { outcomes } from './schema/outcomes';

const COLUMNS = Object.entries(getTableColumns(outcomes));
// All rows travel as one JSON parameter: a placeholder for each value would pass PostgreSQL's limit.
const INSERT_ALL = `insert into outcomes (${COLUMNS.map(([field]) => `"${toSnakeCase(field)}"`).join()})
  select * from json_to_recordset($1)
  as given(${COLUMNS.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join()})`;

/** A transaction in which writers of outcomes take turns. Readers are not held up. */
export function writingOutcomes<Result>(
  db: Database<pg.Pool>,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    await tx.$client.query("select pg_advisory_xact_lock(hashtext('divit outcomes'))");
    return work(tx);
  });
}

/** Puts each course's outcomes, in their order, in place of those that it had. */
export async function storeCourses(
  tx: Transaction,
  courses: readonly { course: Course; outcomes: readonly Outcome[] }[],
): Promise<void> {
  const keys = courses.map(({ course }) => courseKey(course));
  const rows = courses.flatMap((stored, at) =>
    stored.outcomes.map((outcome, position) => ({ ...outcome, position, course: keys[at] })),
  );
  await tx.$client.query('delete from outcomes where course = any($1)', [keys]);
  await tx.$client.query(INSERT_ALL, [JSON.stringify(rows)]);
}
