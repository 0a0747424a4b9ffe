import { observablePrimitive } from '@legendapp/state';

/**
 * A value that selectors follow as a whole. Legend State would otherwise proxy and compare
 * every field inside it, which a year of records cannot afford.
 */
export class Watched<Value> {
  private readonly version$ = observablePrimitive(0);

  constructor(private value: Value) {}

  get(): Value {
    this.version$.get();
    return this.value;
  }

  set(value: Value): void {
    this.value = value;
    this.version$.set((version) => version + 1);
  }
}
