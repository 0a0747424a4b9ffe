import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packRows, unpackRows } from './packing';

const stored = (value) => JSON.parse(JSON.stringify(value));

test('packed rows come back from storage exactly as they were', () => {
  const row = fc.record({
    status: fc.constantFrom('done', 'missing', '1', 1, null),
    values: fc.dictionary(fc.constantFrom('a', 'b', 'picks', 'keys'), fc.nat(3)),
    anything: fc.jsonValue({ maxDepth: 2 }),
  });
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(unpackRows(stored(packRows(rows)))).toEqual(stored(rows));
    }),
    { seed: 1, numRuns: 300 },
  );
});
