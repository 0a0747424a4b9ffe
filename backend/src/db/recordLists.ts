import { once } from 'node:events';
import { parentOf, type RecordKind } from '@divit/domain/records/catalogue';
import { listFiltersOf, ownerStamp } from '@divit/domain/records/publishing';
import pg from 'pg';
import type { Database } from './database';
import { column, each, IS_HERS, sqlOf } from './recordSql';

export type RecordFilter = Partial<Record<string, string>>;
/** Only the buckets whose names begin with `root` are read. */
type ListOrder = { ownerId: string; kind: RecordKind; root: string; filter: RecordFilter };

const ORDER_FIELDS = ['number', 'weekStart', 'position', 'date', 'createdAt'];
const FIRST_FILTER_PARAMETER = 4;

function narrowing(kind: RecordKind, field: string, at: number): string {
  const [wanted, parent] = [`$${FIRST_FILTER_PARAMETER + at}::uuid`, parentOf(kind)];
  const matches = `${column(field)} = ${wanted}`;
  const test =
    !parent || sqlOf[kind].fields.includes(field)
      ? matches
      : `${column(parent.field)} in (select id from ${sqlOf[parent.kind].table} where ${IS_HERS} and ${matches})`;
  // `is true` keeps the planner on the bucket's index, whatever it guesses of the sizes.
  return ` and (${wanted} is null or ${test}) is true`;
}

function listStatement(kind: RecordKind): string {
  const { table, fields, asJson } = sqlOf[kind];
  const order = each(
    ORDER_FIELDS.filter((field) => fields.includes(field)),
    column,
  );
  const narrowed = listFiltersOf(kind).map((field, at) => narrowing(kind, field, at));
  return `select found.* from
    (select name as wanted from buckets where ${IS_HERS} and starts_with(name, $2) order by name) names,
    lateral (
      select string_agg(${asJson('$3::text')}, ','${order && ` order by ${order}`}) as items from ${table}
      where ${IS_HERS} and bucket = wanted${narrowed.join('')} having count(*) > 0
    ) found`;
}

/** Hands over each bucket's rows as it arrives, as the items of a JSON list. Nothing is kept here. */
export async function streamRowsAsJson(
  db: Database<pg.Pool>,
  { ownerId, kind, root, filter }: ListOrder,
  take: (items: string) => void,
): Promise<void> {
  const stamp = JSON.stringify(ownerStamp(kind, ownerId)).slice(1, -1);
  const query = new pg.Query<{ items: string }>({
    name: `list ${kind}`,
    text: listStatement(kind),
    values: [
      ownerId,
      root,
      stamp && `,${stamp}`,
      ...listFiltersOf(kind).map((field) => filter[field]),
    ],
  });
  query.on('row', ({ items }) => take(items));
  const client = await db.$client.connect();
  await once(client.query(query), 'end').then(
    () => client.release(),
    (error: Error) => {
      client.release(error);
      throw error;
    },
  );
}
