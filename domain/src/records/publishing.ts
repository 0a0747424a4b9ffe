import { distinct } from '../lists';
import { definitionOf, parentOf, type RecordKind } from './catalogue';

/** How the API names a record's owner. One that hangs under another record is its parent's owner's. */
export function ownerStamp<Owner>(kind: RecordKind, owner: Owner): Record<string, Owner> {
  if (parentOf(kind)) return {};
  return kind === 'inspection-ticks' ? { userId: owner } : { ownerId: owner };
}

/** The ids by which a kind's list can be narrowed. */
export function listFiltersOf(kind: RecordKind): string[] {
  const fields = (definitionOf(kind).references ?? []).map(({ field }) => field);
  return fields.length > 0 ? distinct(['classId', ...fields]) : [];
}
