import type { Database } from './database';

/** Builds prepared statements once for each connection, on a path too busy to build them each time. */
export function perConnection<Statements>(prepare: (db: Database) => Statements) {
  const prepared = new WeakMap<object, Statements>();
  return (db: Database): Statements => {
    const statements = prepared.get(db.$client) ?? prepare(db);
    prepared.set(db.$client, statements);
    return statements;
  };
}
