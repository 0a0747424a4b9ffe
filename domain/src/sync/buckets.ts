import { classIdOf } from '../records/ancestry';
import { definitionOf, RECORD_KINDS, type RecordKind } from '../records/catalogue';
import type { AnyRow } from '../records/definition';
import { RecordSet, type RecordReader } from '../records/recordSet';
import { packRows, sealRows, unpackRows, type PackedRows } from './packing';

/** The two buckets that hold no records. */
export const PROFILE_BUCKET = 'profile';
export const CONTENT_BUCKET = 'content';

export const ACCOUNT_BUCKET = 'account';

type RowsByKind = Partial<Record<RecordKind, readonly AnyRow[]>>;
export type PackedBucket = Partial<Record<RecordKind, PackedRows>>;

/**
 * How the names of a class's buckets begin. Short, since every sync carries all names;
 * two classes that happen to share a name merely sync together.
 */
export const classBucket = (classId: string): string => classId.slice(-8);

export function bucketOf(records: RecordReader, kind: RecordKind, row: AnyRow): string {
  if (definitionOf(kind).besideClasses) return ACCOUNT_BUCKET;
  const classId = classIdOf(records, kind, row);
  const root = classId ? classBucket(classId) : ACCOUNT_BUCKET;
  const shelf = definitionOf(kind).shelf?.(row, records);
  return shelf ? `${root}/${shelf}` : root;
}

export const rootOfBucket = (bucket: string): string => bucket.replace(/\/.*/, '');

export function packBucket(rowsByKind: RowsByKind): PackedBucket {
  const packed: PackedBucket = {};
  for (const kind of RECORD_KINDS) {
    const rows = rowsByKind[kind];
    if (rows?.length) packed[kind] = packRows(rows);
  }
  return packed;
}

/** Each kind with its rows, parents first. */
export function unpackBucket(packed: PackedBucket): [RecordKind, AnyRow[]][] {
  return RECORD_KINDS.flatMap((kind) => {
    const rows = packed[kind];
    return rows ? [[kind, unpackRows(rows)]] : [];
  });
}

/** Cells such as marks are nearly all of an account, and most are never looked at again, so they wait. */
export function loadBucket(records: RecordSet, packed: PackedBucket): void {
  for (const kind of RECORD_KINDS) {
    const [rows, { cellKey, references = [] }] = [packed[kind], definitionOf(kind)];
    if (!rows) continue;
    const idFields = references.map(({ field }) => field);
    if (cellKey && cellKey[0] === idFields[0]) records.loadLater(kind, sealRows(rows, idFields));
    else records.load(kind, unpackRows(rows));
  }
}

export function recordsIn(buckets: Record<string, PackedBucket>): RecordSet {
  const records = new RecordSet();
  for (const packed of Object.values(buckets)) loadBucket(records, packed);
  return records;
}
