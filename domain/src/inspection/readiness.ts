import { z } from 'zod';
import { inListOrder, inspectionItemSchema, type InspectionItem } from '../content/inspectionItems';
import type { SchoolYear } from '../dates/schoolYear';
import { cellKey } from '../records/catalogue';
import type { RecordReader } from '../records/recordSet';

export const tickedItemSchema = inspectionItemSchema.extend({
  label: z.string(),
  done: z.boolean(),
  notApplicable: z.boolean(),
});
export type TickedItem = z.output<typeof tickedItemSchema>;

/** The checklist in order, with one year's ticks. */
export function tickedItems(
  items: readonly InspectionItem[],
  records: RecordReader,
  year: SchoolYear,
): TickedItem[] {
  return inListOrder(items).map((item) => {
    const { done = false, notApplicable = false } =
      records.get('inspection-ticks', cellKey(year, item.id)) ?? {};
    return { ...item, done: done && !notApplicable, notApplicable };
  });
}

/** What does not apply counts neither for her nor against her. */
export function readinessOf(items: readonly TickedItem[]) {
  const needed = items.filter(({ notApplicable }) => !notApplicable).length;
  const done = items.filter((item) => item.done).length;
  const share = needed > 0 ? done / needed : Number(items.length > 0);
  return { done, left: needed - done, notApplicable: items.length - needed, share };
}

export function yearsOnRecord(records: RecordReader): SchoolYear[] {
  return [...records.all('classes'), ...records.all('inspection-ticks')].map(
    ({ academicYear }) => academicYear,
  );
}
