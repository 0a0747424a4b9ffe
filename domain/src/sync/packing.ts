import type { AnyRow } from '../records/definition';
import type { SealedRows } from '../records/sealedRows';

/**
 * Rows are stored column by column. A column that repeats itself lists each value once and
 * spends one character a row on picking it, which brings a homework mark down to three bytes.
 */
type Column =
  | unknown[]
  | { choices: unknown[]; picks: string }
  // A column of objects, such as a score's values.
  | { keys: Column; values: Column };

export type PackedRows = Record<string, Column>;

const FIRST_PICK = '#'.charCodeAt(0);
// Past this, a pick would be half a surrogate pair.
const MAX_CHOICES = 0xd800 - FIRST_PICK;

const isPlainObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function packColumn(cells: unknown[]): Column {
  if (cells.every(isPlainObject)) {
    return {
      keys: packColumn(cells.map((cell) => Object.keys(cell))),
      values: packColumn(cells.map((cell) => Object.values(cell))),
    };
  }
  const nested = cells.some((cell) => typeof cell === 'object' && cell !== null);
  const pickOf = new Map<unknown, string>();
  const choices: unknown[] = [];
  const picks = cells.map((cell) => {
    const identity = nested ? JSON.stringify(cell) : cell;
    let pick = pickOf.get(identity);
    if (pick === undefined) {
      pickOf.set(identity, (pick = String.fromCharCode(FIRST_PICK + choices.length)));
      choices.push(cell);
    }
    return pick;
  });
  const worthwhile = choices.length < cells.length && choices.length <= MAX_CHOICES;
  return worthwhile ? { choices, picks: picks.join('') } : cells;
}

function unpackColumn(column: Column): unknown[] {
  if (Array.isArray(column)) return column;
  if ('picks' in column) {
    return column.picks.split('').map((pick) => column.choices[pick.charCodeAt(0) - FIRST_PICK]);
  }
  const values = unpackColumn(column.values) as unknown[][];
  return (unpackColumn(column.keys) as string[][]).map((keys, row) =>
    Object.fromEntries(keys.map((key, at) => [key, values[row]?.[at]])),
  );
}

function lengthOf(column: Column): number {
  if (Array.isArray(column)) return column.length;
  return 'picks' in column ? column.picks.length : lengthOf(column.keys);
}

/** Describes packed rows without unpacking them. `idFields` hold the ids that they point at. */
export function sealRows(packed: PackedRows, idFields: readonly string[]): SealedRows {
  const [count = 0, ...others] = Object.values(packed).map(lengthOf);
  if (others.some((length) => length !== count)) throw new Error('Columns of unequal length');
  const ids = idFields.flatMap((field) => {
    const column = packed[field] as Column;
    return 'choices' in column ? column.choices : unpackColumn(column);
  });
  return { count, ids, unpack: () => unpackRows(packed) };
}

/** Packs rows that come as one list of values for each field. */
export function packColumns(columns: Record<string, unknown[]>): PackedRows {
  return Object.fromEntries(
    Object.entries(columns).map(([name, cells]) => [name, packColumn(cells)]),
  );
}

/** All rows must have the same fields. */
export function packRows(rows: readonly AnyRow[]): PackedRows {
  const fields = Object.keys(rows[0] ?? {});
  return Object.fromEntries(fields.map((name) => [name, packColumn(rows.map((row) => row[name]))]));
}

export function unpackRows(packed: PackedRows): AnyRow[] {
  const rows: Record<string, unknown>[] = [];
  for (const [name, column] of Object.entries(packed)) {
    unpackColumn(column).forEach((cell, at) => {
      (rows[at] ??= {})[name] = cell;
    });
  }
  return rows;
}
