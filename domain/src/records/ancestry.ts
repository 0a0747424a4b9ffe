import { parentOf, type RecordKind } from './catalogue';
import type { AnyRow } from './definition';
import type { RecordReader } from './recordSet';

/** The class that a row hangs under, however deep; none for the account's own rows. */
export function classIdOf(records: RecordReader, kind: RecordKind, row: AnyRow): string | null {
  const parent = parentOf(kind);
  if (!parent) return null;
  const parentId = String(row[parent.field]);
  if (parent.kind === 'classes') return parentId;
  return classIdOf(records, parent.kind, records.need(parent.kind, parentId));
}
