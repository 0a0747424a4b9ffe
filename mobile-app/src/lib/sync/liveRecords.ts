import { RECORD_KINDS, type RecordKind } from '@divit/domain/records/catalogue';
import type { RecordReader, RowWrite } from '@divit/domain/records/recordSet';
import { Watched } from './watched';

/** A reader that makes a selector run again when a kind that it read has changed, and only then. */
export function liveRecords(records: RecordReader) {
  const kinds = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, new Watched(records)]),
  ) as Record<RecordKind, Watched<RecordReader>>;
  const reader: RecordReader = {
    get: (kind, key) => kinds[kind].get().get(kind, key),
    need: (kind, key) => kinds[kind].get().need(kind, key),
    all: (kind) => kinds[kind].get().all(kind),
    under: (kind, parentId) => kinds[kind].get().under(kind, parentId),
  };

  function announce(writes: readonly RowWrite[]): void {
    for (const kind of new Set(writes.map((write) => write.kind))) kinds[kind].set(records);
  }
  return { reader, announce };
}
