import { PAGE_LENGTH, type Page } from '@divit/domain/paging';
import { badField } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import { z } from 'zod';

/** Ask for one row more than a page holds, to learn whether another page follows. */
export const PAGE_PROBE = PAGE_LENGTH + 1;

export const cursorQuerySchema = z.object({ cursor: z.string().max(2000).optional() });

/** The place in a list that is ordered by time, then id. */
export const timeCursorSchema = z.tuple([
  z.iso.datetime().startsWith('2').pipe(z.coerce.date()),
  z.guid(),
]);

export function pageFrom<Row, Item>(
  rows: readonly Row[],
  placeOf: (row: Row) => unknown,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_LENGTH ? rows[PAGE_LENGTH - 1] : undefined;
  return {
    data: rows.slice(0, PAGE_LENGTH).map(itemOf),
    nextCursor: last ? Buffer.from(JSON.stringify(placeOf(last))).toString('base64url') : null,
  };
}

export function readCursor<Schema extends z.ZodType>(schema: Schema, cursor: string | undefined) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badField('cursor', validationStrings.phrase('invalid'));
  }
}
