import { parseOrRefuse } from '../validation/refusal';
import type { AnyRow, KindDefinition } from './definition';
import { sameValue } from './sameValue';

/** Carries a phone's change, from what it had `seen` to what it `wanted`, over to what is `stored` by now. */
export type Merger<Value> = (seen: Value, wanted: Value, stored: Value) => Value;

/** Merges a list item by item. Where both phones changed one item, or the order, the later wins. */
export function byItem<Item>(keyOf: (item: Item) => unknown): Merger<Item[]> {
  const keyed = (items: Item[]) => new Map(items.map((item) => [keyOf(item), item]));

  return (...versions) => {
    const [seen, wanted, stored] = [keyed(versions[0]), keyed(versions[1]), keyed(versions[2])];
    const reordered = !sameValue(
      [...seen.keys()].filter((key) => wanted.has(key)),
      [...wanted.keys()].filter((key) => seen.has(key)),
    );
    const [leading, following] = reordered ? [wanted, stored] : [stored, wanted];

    // What only one list has goes in before the item that it stood before.
    const order = [...leading.keys()];
    let place = order.length;
    for (const key of [...following.keys()].reverse()) {
      if (leading.has(key)) place = order.indexOf(key);
      else order.splice(place, 0, key);
    }
    return order
      .map((key) => (sameValue(seen.get(key), wanted.get(key)) ? stored : wanted).get(key))
      .filter((item) => item !== undefined);
  };
}

/** An edit's data with `seen`: how its merging fields stood on the phone that made it. */
export function withSeen({ merge = {} }: KindDefinition, data: AnyRow, held?: AnyRow): AnyRow {
  const merging = Object.keys(merge).filter((field) => field in data);
  if (merging.length === 0) return data;
  // A form says what it opened with, since a sync may have changed the record behind it.
  const source = (data.seen ?? held) as AnyRow | undefined;
  return { ...data, seen: Object.fromEntries(merging.map((field) => [field, source?.[field]])) };
}

/** The fields of a row once an edit is laid over it. With nothing `seen`, each is replaced whole. */
export function mergedDraft(definition: KindDefinition, data: AnyRow, previous?: AnyRow) {
  const { fields, merge, empty } = definition;
  const wanted = parseOrRefuse(fields, previous ? { ...previous, ...data } : data);
  const stored = previous ?? empty;
  if (!stored || !merge || !data.seen || typeof data.seen !== 'object') return wanted;

  const merged = Object.entries(merge).flatMap(([field, merger]) => {
    if (!(field in data)) return [];
    const given = fields.shape[field].safeParse((data.seen as AnyRow)[field]);
    const seen = given.success ? given.data : empty?.[field];
    if (seen === undefined || sameValue(seen, stored[field])) return [];
    return [[field, merger?.(seen, wanted[field], stored[field])]];
  });
  if (merged.length === 0) return wanted;
  return parseOrRefuse(fields, { ...wanted, ...Object.fromEntries(merged) });
}
