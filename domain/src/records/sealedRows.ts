import type { AnyRow } from './definition';

/** Rows of one kind that are still packed, with the ids of all the records that they point at. */
export type SealedRows = { count: number; ids: readonly unknown[]; unpack: () => AnyRow[] };

/** Hands each lot of sealed rows out once, when a record that it points at is first asked about. */
export class SealedLots {
  rowCount = 0;
  private readonly sealed = new Set<SealedRows>();
  private readonly byId = new Map<unknown, SealedRows[]>();

  add(lot: SealedRows): void {
    this.sealed.add(lot);
    this.rowCount += lot.count;
    for (const id of lot.ids) {
      const lots = this.byId.get(id);
      if (lots) lots.push(lot);
      else this.byId.set(id, [lot]);
    }
  }

  /** The rows of the lots that point at `id`, or of all lots. */
  take(id?: string): AnyRow[] {
    const lots = id === undefined ? [...this.sealed] : (this.byId.get(id) ?? []);
    this.byId.delete(id);
    return lots.flatMap((lot) => {
      if (!this.sealed.delete(lot)) return [];
      this.rowCount -= lot.count;
      return lot.unpack();
    });
  }
}
