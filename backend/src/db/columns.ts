import {
  date,
  foreignKey,
  index,
  primaryKey,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { users } from './schema/accounts';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const day = () => date({ mode: 'string' });

/** Names an account; the row goes when the account does. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** What every table of own records starts with. */
export const cellColumns = () => ({ ownerId: uuid().notNull(), bucket: text().notNull() });
export const recordColumns = () => ({
  ...cellColumns(),
  id: uuid().notNull(),
  createdAt: instant().notNull(),
});

type Owned = { ownerId: ExtraConfigColumn; bucket: ExtraConfigColumn };

/** The owner leads every key, so one teacher's ids never meet another's. */
export function ownKey(name: string, table: Owned, ...key: ExtraConfigColumn[]) {
  return [
    primaryKey({ name: `${name}_key`, columns: [table.ownerId, ...key] }),
    index(`${name}_bucket`).on(table.bucket, table.ownerId),
  ];
}

export function underAccount(name: string, table: Owned) {
  return foreignKey({
    name: `${name}_owner`,
    columns: [table.ownerId],
    foreignColumns: [users.id],
  }).onDelete('cascade');
}

/** Hangs a row under a parent of the same owner. */
export function underRecord(
  name: string,
  table: Owned,
  column: ExtraConfigColumn,
  parent: { ownerId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({
    name,
    columns: [table.ownerId, column],
    foreignColumns: [parent.ownerId, parent.id],
  }).onDelete('cascade');
}
