/** Equality of JSON values. Key order does not count, since PostgreSQL reorders keys. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (a instanceof Map || a instanceof Set || a instanceof Date) return false;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => sameValue(value, (b as Record<string, unknown>)[key]))
  );
}

/** The fields that a form changed. An update sends only these, so that another phone's edit survives. */
export function changedFields<Values extends object>(
  opened: Partial<NoInfer<Values>>,
  values: Values,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([name, value]) => !sameValue(opened[name as keyof Values], value),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
