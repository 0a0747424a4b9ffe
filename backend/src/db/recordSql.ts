import { RECORD_KINDS, type RecordKind } from '@divit/domain/records/catalogue';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { recordTables } from './recordTables';

/**
 * The subquery hides the owner from the planner. Of a teacher newer than its statistics it would expect
 * no rows at all, and so read all of her marks once for each bucket.
 */
export const IS_HERS = 'owner_id = (select $1::uuid)';

export const column = (field: string) => `"${toSnakeCase(field)}"`;
export const each = (fields: readonly string[], write: (field: string) => string) =>
  fields.map(write).join(', ');

function describe(kind: RecordKind) {
  const { ownerId, ...columns } = getTableColumns(recordTables[kind]);
  const fields = Object.keys(columns);
  // As text, since the driver would turn a calendar date into an instant in the server's own zone.
  function read(field: string): string {
    if (field === 'createdAt')
      return `to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    return columns[field]?.getSQLType() === 'date'
      ? `to_char(${column(field)}, 'YYYY-MM-DD')`
      : column(field);
  }
  // `to_json` looks its argument's type up on every call, so it is kept for what needs escaping.
  function member(field: string): string {
    const [name, type] = [`"${field}":`, columns[field]?.notNull && columns[field].getSQLType()];
    if (type === 'uuid' || type === 'date' || field === 'createdAt')
      return `${name}"', ${read(field)}, '"`;
    if (type === 'jsonb' || type === 'integer') return `${name}', ${read(field)}, '`;
    return `${name}', coalesce(to_json(${read(field)}), 'null'), '`;
  }
  const published = fields.filter((field) => field !== 'bucket');
  const table = `"${getTableName(recordTables[kind])}"`;
  return {
    table,
    fields,
    selectOwn: `select ${each(fields, (field) => `${read(field)} as "${field}"`)} from ${table} where ${IS_HERS}`,
    /** One bucket's rows of this kind as a list for each field, or no answer row if it has none. */
    selectColumns: (bucket: string) =>
      `select '${kind}', json_build_object(${each(
        published,
        (field) => `'${field}', json_agg(${read(field)})`,
      )}) from ${table} where ${IS_HERS} and bucket = ${bucket} having count(*) > 0`,
    /** A row as JSON text, with `more` before its closing brace. */
    asJson: (more: string) => `concat('{${published.map(member).join()}', ${more}, '}')`,
    given: (some: readonly string[]) =>
      `json_to_recordset($2) as given(${each(some, (field) => `"${field}" ${columns[field]?.getSQLType()}`)})`,
  };
}

/** The pieces of SQL that follow from each kind's table. */
export const sqlOf = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, describe(kind)]),
) as Record<RecordKind, ReturnType<typeof describe>>;
