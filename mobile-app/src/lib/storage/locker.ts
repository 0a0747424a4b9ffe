import type { KeyValueStore } from './stores';

// Android cannot read back a value near 2 MB. At three bytes a character this stays under 1 MB.
const PART_LENGTH = 300_000;
// Starts a value that only lists its parts' keys, and ends a name within those keys. JSON cannot start with it.
const PART_SIGN = '§';

function cutIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // Half a surrogate pair would not survive being stored.
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end += 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/** One teacher's JSON values for one server, of any size. Calls take effect in the order made. */
export class Locker {
  private turn: Promise<unknown> = Promise.resolve();
  private wiped = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly newId: () => string,
    private readonly partKeys: Set<string>,
  ) {}

  static async open(store: KeyValueStore, prefix: string, newId: () => string): Promise<Locker> {
    const own = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
    return new Locker(store, prefix, newId, new Set(own.filter((key) => key.includes(PART_SIGN))));
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }

  private keyOf(name: string): string {
    return this.prefix + encodeURI(name);
  }

  private async parse(stored: string | null): Promise<unknown> {
    const keys = stored?.startsWith(PART_SIGN) && stored.slice(1).split('\n');
    const text = keys
      ? (await this.store.multiGet(keys)).map(([, part]) => part ?? '\0').join('')
      : stored;
    try {
      return JSON.parse(text ?? '');
    } catch {
      return undefined;
    }
  }

  private partsOf(keys: readonly string[]): string[] {
    return [...this.partKeys].filter((part) =>
      keys.some((key) => part.startsWith(key + PART_SIGN)),
    );
  }

  private async drop(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.store.multiRemove(keys);
    for (const key of keys) this.partKeys.delete(key);
  }

  /** Gives undefined for a value that is missing or damaged. */
  read(name: string): Promise<unknown> {
    return this.inTurn(async () =>
      this.parse((await this.store.multiGet([this.keyOf(name)]))[0]?.[1] ?? null),
    );
  }

  /** Every value whose name starts with `folder`, by the rest of its name. A damaged one is undefined. */
  readFolder(folder: string): Promise<Map<string, unknown>> {
    return this.inTurn(async () => {
      const start = this.keyOf(folder);
      const keys = (await this.store.getAllKeys()).filter(
        (key) => key.startsWith(start) && !key.includes(PART_SIGN),
      );
      const values = new Map<string, unknown>();
      for (const [key, stored] of await this.store.multiGet(keys)) {
        values.set(decodeURI(key.slice(start.length)), await this.parse(stored));
      }
      return values;
    });
  }

  write(values: readonly (readonly [name: string, value: unknown])[]): Promise<void> {
    return this.inTurn(async () => {
      if (this.wiped || values.length === 0) return;
      const outdated = this.partsOf(values.map(([name]) => this.keyOf(name)));
      const pairs = values.flatMap(([name, value]): [string, string][] => {
        const [key, text] = [this.keyOf(name), JSON.stringify(value)];
        if (text.length <= PART_LENGTH) return [[key, text]];
        // Fresh keys, listed last, so that a write cut short leaves the old value whole.
        const stem = key + PART_SIGN + this.newId();
        const parts = cutIntoParts(text).map((part, at): [string, string] => [
          `${stem}.${at}`,
          part,
        ]);
        for (const [partKey] of parts) this.partKeys.add(partKey);
        return [...parts, [key, PART_SIGN + parts.map(([partKey]) => partKey).join('\n')]];
      });
      await this.store.multiSet(pairs);
      await this.drop(outdated);
    });
  }

  remove(names: readonly string[]): Promise<void> {
    const keys = names.map((name) => this.keyOf(name));
    return this.inTurn(() => this.drop([...keys, ...this.partsOf(keys)]));
  }

  /** Removes everything. Work that was still under way can write nothing afterwards. */
  wipe(): Promise<void> {
    this.wiped = true;
    return this.inTurn(async () =>
      this.drop((await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix))),
    );
  }
}
