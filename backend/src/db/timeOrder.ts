import { asc, desc, sql, type AnyColumn } from 'drizzle-orm';
import { readCursor, timeCursorSchema } from './pages';

/** Orders a list by time. The id settles equal times, so no row is skipped or repeated between pages. */
export function timeOrder(time: AnyColumn, id: AnyColumn, first: 'newest' | 'oldest') {
  const [direction, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  return {
    by: [direction(time), direction(id)],
    after(cursor: string | undefined) {
      const place = readCursor(timeCursorSchema, cursor);
      return place && sql`(${time}, ${id}) ${beyond} (${place[0].toISOString()}, ${place[1]})`;
    },
  };
}
