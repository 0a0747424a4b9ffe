import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { INSPECTION_TARGETS } from '../inspection/targets';
import { bilingualField, idField, nameField, wholeField } from '../validation/fields';

const LAST_ITEM_POSITION = 10_000;

export const inspectionItemSchema = z.object({
  id: idField,
  label: bilingualField(nameField(200)),
  /** Empty for what is kept outside Divit. */
  targetScreen: z.enum(['', ...INSPECTION_TARGETS]).default(''),
  position: wholeField(0, LAST_ITEM_POSITION).default(LAST_ITEM_POSITION),
});
export type InspectionItem = Localized<z.output<typeof inspectionItemSchema>>;

export function inListOrder<Item extends { position: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.position - b.position);
}

export function positionAfter(items: readonly { position: number }[]): number {
  return Math.min(LAST_ITEM_POSITION, (inListOrder(items).at(-1)?.position ?? 0) + 1);
}

/** The items whose position changes when one moves from one place in the list to another. */
export function itemsAfterMove<Item extends { position: number }>(
  items: readonly Item[],
  from: number,
  to: number,
): Item[] {
  const order = inListOrder(items);
  order.splice(to, 0, ...order.splice(from, 1));
  return order.flatMap((item, at) =>
    item.position === at + 1 ? [] : [{ ...item, position: at + 1 }],
  );
}
