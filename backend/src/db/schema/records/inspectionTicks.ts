import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underAccount } from '../../columns';

export const inspectionTicks = pgTable(
  'inspection_ticks',
  {
    ...cellColumns(),
    academicYear: text().notNull(),
    itemId: uuid().notNull(),
    done: boolean().notNull(),
    notApplicable: boolean().notNull(),
  },
  (table) => [
    ...ownKey('inspection_ticks', table, table.academicYear, table.itemId),
    underAccount('inspection_ticks', table),
  ],
);
