import { missingRecord } from '../validation/refusal';
import { firstOfKey, keyOf, parentOf, type RecordKind, type RowOf } from './catalogue';
import type { AnyRow } from './definition';
import { SealedLots, type SealedRows } from './sealedRows';

/** Lists come in no set order, and stay the same array until one of their rows changes. */
export type RecordReader = {
  /** By id, or by `cellKey(…)` for a cell. */
  get<Kind extends RecordKind>(kind: Kind, key: string): RowOf<Kind> | undefined;
  /** As `get`, but refuses when the record is not there. */
  need<Kind extends RecordKind>(kind: Kind, key: string): RowOf<Kind>;
  all<Kind extends RecordKind>(kind: Kind): readonly RowOf<Kind>[];
  /** The rows under one parent: a class's students, an assignment's marks. */
  under<Kind extends RecordKind>(kind: Kind, parentId: string): readonly RowOf<Kind>[];
};

/** One row's change, with enough to undo it. */
export type RowWrite = { kind: RecordKind; key: string; before?: AnyRow; after?: AnyRow };

class Rows {
  readonly byKey = new Map<string, AnyRow>();
  private listed: AnyRow[] | undefined;

  list(): readonly AnyRow[] {
    return (this.listed ??= [...this.byKey.values()]);
  }

  write(key: string, row: AnyRow | undefined): void {
    if (row) this.byKey.set(key, row);
    else this.byKey.delete(key);
    this.listed = undefined;
  }
}

/** Rows sorted by the value of one field. */
class RowsByField {
  private readonly groups = new Map<unknown, Rows>();

  constructor(private readonly field: string) {}

  having(value: unknown): Rows {
    let rows = this.groups.get(value);
    if (!rows) this.groups.set(value, (rows = new Rows()));
    return rows;
  }

  follow(key: string, before: AnyRow | undefined, after: AnyRow | undefined): void {
    const { field } = this;
    if (before && before[field] !== after?.[field])
      this.having(before[field]).write(key, undefined);
    if (after) this.having(after[field]).write(key, after);
  }
}

class KindRows extends Rows {
  readonly lots = new SealedLots();
  private readonly indexes = new Map<string, RowsByField>();

  /** Gives the row that was there. */
  replace(key: string, after: AnyRow | undefined): AnyRow | undefined {
    const before = this.byKey.get(key);
    this.write(key, after);
    this.indexes.forEach((index) => index.follow(key, before, after));
    return before;
  }

  /** Built when it is first asked for, and kept up to date from then on. */
  indexBy(field: string): RowsByField {
    let index = this.indexes.get(field);
    if (index) return index;
    this.indexes.set(field, (index = new RowsByField(field)));
    for (const [key, row] of this.byKey) index.follow(key, undefined, row);
    return index;
  }
}

/** One teacher's records in memory: all of them on a phone, those a job needs on the server. */
export class RecordSet implements RecordReader {
  private readonly kinds: Partial<Record<RecordKind, KindRows>> = {};

  private rowsOf(kind: RecordKind): KindRows {
    let rows = this.kinds[kind];
    if (rows) return rows;
    this.kinds[kind] = rows = new KindRows();
    const parent = parentOf(kind);
    // From the start, so that no screen waits for it.
    if (parent) rows.indexBy(parent.field);
    return rows;
  }

  /** A kind's rows, with those unpacked that `key`, an id or a cell's key, may concern; or all. */
  private opened(kind: RecordKind, key?: string): KindRows {
    const rows = this.rowsOf(kind);
    if (rows.lots.rowCount === 0) return rows;
    for (const row of rows.lots.take(key && firstOfKey(key))) rows.replace(keyOf(kind, row), row);
    return rows;
  }

  get<Kind extends RecordKind>(kind: Kind, key: string) {
    return this.opened(kind, key).byKey.get(key) as RowOf<Kind> | undefined;
  }

  need<Kind extends RecordKind>(kind: Kind, key: string): RowOf<Kind> {
    const row = this.get(kind, key);
    if (!row) throw missingRecord();
    return row;
  }

  all<Kind extends RecordKind>(kind: Kind) {
    return this.opened(kind).list() as readonly RowOf<Kind>[];
  }

  under<Kind extends RecordKind>(kind: Kind, parentId: string) {
    return this.pointingAt(kind, parentOf(kind)?.field ?? '', parentId) as readonly RowOf<Kind>[];
  }

  /** The rows whose `field` names the given record. */
  pointingAt(kind: RecordKind, field: string, id: string): readonly AnyRow[] {
    return this.opened(kind, id).indexBy(field).having(id).list();
  }

  count(kind: RecordKind): number {
    const { byKey, lots } = this.rowsOf(kind);
    return byKey.size + lots.rowCount;
  }

  /** Stores or removes one row and checks no rule. */
  write(kind: RecordKind, key: string, after: AnyRow | undefined): RowWrite {
    return { kind, key, before: this.opened(kind, key).replace(key, after), after };
  }

  load(kind: RecordKind, rows: readonly AnyRow[]): void {
    for (const row of rows) this.write(kind, keyOf(kind, row), row);
  }

  /** As `load`, but unpacks the rows when they are first needed. Their keys must begin with one of `ids`. */
  loadLater(kind: RecordKind, lot: SealedRows): void {
    this.rowsOf(kind).lots.add(lot);
  }

  undo(writes: readonly RowWrite[]): void {
    for (const { kind, key, before } of [...writes].reverse()) this.write(kind, key, before);
  }
}
