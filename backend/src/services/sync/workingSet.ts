import { groupInto } from '@divit/domain/lists';
import { keySchemas, type EditContext, type RecordEdit } from '@divit/domain/records/applyEdit';
import {
  definitionOf,
  dependantsOf,
  keyFieldsOf,
  keyOf,
  RECORD_KINDS,
  type RecordKind,
} from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import { RecordSet } from '@divit/domain/records/recordSet';
import type { Database } from '../../db/database';
import { countRows, selectRowsLike } from '../../db/recordRows';
import type { Account } from '../accounts.service';

/** The distinct, well-formed keys among `samples`. The rest get their refusal when applied. */
function keysAmong(kind: RecordKind, samples: readonly AnyRow[]): AnyRow[] {
  const keys = samples
    .map((sample) => keySchemas[kind].safeParse(sample).data)
    .filter((key) => !!key);
  return [...new Map(keys.map((key) => [keyOf(kind, key), key])).values()];
}

/** Loads what the rules need to judge these edits: their rows, and all that those refer to. */
export async function loadWorkingSet(
  db: Database,
  { id: ownerId, tally }: Account,
  edits: readonly RecordEdit[],
) {
  const records = new RecordSet();
  const unloaded: NonNullable<EditContext['unloaded']> = {};
  const editsByKind = groupInto(edits, (edit) => edit.kind);
  const referred = new Map(RECORD_KINDS.map((kind) => [kind, new Set<unknown>()]));

  for (const [kind, ofKind] of editsByKind) {
    const deleted = ofKind.filter(({ op }) => op === 'delete').map(({ data }) => data);
    for (const { kind: user, field } of dependantsOf(kind).filter(({ cascades }) => !cascades)) {
      const samples = keysAmong(kind, deleted).map(({ id }) => ({ [field]: id }));
      records.load(user, await selectRowsLike(db, ownerId, user, [field], samples));
    }
  }

  // Children first, since they tell which parents are needed.
  for (const kind of RECORD_KINDS.toReversed()) {
    const ofKind = editsByKind.get(kind) ?? [];
    const sent = ofKind.map(({ data }) => data);
    const keys = keysAmong(kind, [
      ...sent,
      ...Array.from(referred.get(kind) ?? [], (id) => ({ id })),
    ]);
    records.load(kind, await selectRowsLike(db, ownerId, kind, keyFieldsOf(kind), keys));

    const { references = [], tiedTo, limit } = definitionOf(kind);
    const rows: AnyRow[] = [...sent, ...records.all(kind)];
    for (const reference of references.concat(tiedTo ?? [])) {
      for (const row of rows) referred.get(reference.kind)?.add(row[reference.field]);
    }
    const mayAdd =
      ofKind.some(({ op }) => op === 'create' || op === 'put') &&
      keys.some((key) => !records.get(kind, keyOf(kind, key)));
    if (limit && mayAdd) {
      // Counting reads all her rows of the kind, so it waits until the tally nears the limit.
      const atMost = tally[kind] ?? Infinity;
      const held = atMost + keys.length <= limit ? atMost : await countRows(db, ownerId, kind);
      unloaded[kind] = held - records.count(kind);
    }
  }
  return { records, unloaded };
}
