import { asRecordEdit } from '@divit/domain/records/applyEdit';
import { definitionOf, keyOf } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import type { RecordReader } from '@divit/domain/records/recordSet';
import type { Change } from '@divit/domain/sync/protocol';
import type { Problem } from '@divit/domain/validation/refusal';
import type { Locker } from '../storage/locker';
import { Watched } from './watched';

const FOLDER = 'not-saved/';

export type RefusedChange = {
  id: string;
  at: string;
  /** Null when the edit itself could not be read. */
  change: Change | null;
  problem: Problem;
  /** The names of the records it concerned, which may be gone by now. */
  about: string[];
};

export function namesAround(records: RecordReader, change: Change): string[] {
  const edit = asRecordEdit(change);
  if (!edit) return [];
  const row: AnyRow | undefined = records.get(edit.kind, keyOf(edit.kind, edit.data));
  const referred = (definitionOf(edit.kind).references ?? []).map(
    ({ kind, field }): AnyRow | undefined =>
      records.get(kind, String(edit.data[field] ?? row?.[field])),
  );
  return [...referred, row]
    .map((named) => named?.fullName ?? named?.name ?? named?.title)
    .filter((name) => typeof name === 'string');
}

/** The changes that the server refused, kept until the teacher has dealt with them. */
export class NotSavedList {
  readonly items = new Watched<readonly RefusedChange[]>([]);

  constructor(private readonly locker: Locker) {}

  async load(): Promise<void> {
    const stored = [...(await this.locker.readFolder(FOLDER)).values()] as (
      RefusedChange | undefined
    )[];
    const whole = stored.filter((item): item is RefusedChange => !!item?.problem);
    this.items.set(whole.sort((a, b) => (a.at < b.at ? -1 : 1)));
  }

  add(refused: readonly RefusedChange[]): Promise<void> {
    const ids = new Set(refused.map(({ id }) => id));
    if (ids.size > 0)
      this.items.set([...this.items.get().filter(({ id }) => !ids.has(id)), ...refused]);
    return this.locker.write(refused.map((item) => [FOLDER + item.id, item]));
  }

  dismiss(ids: readonly string[]): Promise<void> {
    const dismissed = new Set(ids);
    this.items.set(this.items.get().filter(({ id }) => !dismissed.has(id)));
    return this.locker.remove(ids.map((id) => FOLDER + id));
  }
}
