import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitTable } from './splitTable';

test.each([
  [
    'decimal commas among semicolons',
    '1;77,50\n2;80,25',
    [
      ['1', '77,50'],
      ['2', '80,25'],
    ],
  ],
  [
    'a semicolon in a sentence among commas',
    'a,b\n1,x; y\n2,z',
    [
      ['a', 'b'],
      ['1', 'x; y'],
      ['2', 'z'],
    ],
  ],
  ['Excel’s separator line', 'sep=,\r\na;b,c\r\n', [[''], ['a;b', 'c']]],
  ['a byte-order mark and old Mac line ends', '\ufeffa\tb\r\rc\t', [['a', 'b'], [''], ['c', '']]],
  [
    'a quote that is never closed',
    '1;"Ali\n2;Can',
    [
      ['1', '"Ali'],
      ['2', 'Can'],
    ],
  ],
  ['a nickname in quotes', '1;"Ali" Kurgu', [['1', '"Ali" Kurgu']]],
])('a table with %s is cut in the right places', (_, text, rows) => {
  expect(splitTable(text)).toEqual(rows);
});

test('quoted cells come back as they were, whatever they hold', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aİ1 ,;|\t\n"') }).map((text) => text.trim());
  const table = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
  fc.assert(
    fc.property(table, fc.constantFrom(...',;|\t'), (rows, separator) => {
      const lines = rows.map((row) =>
        row.map((text) => `"${text.replaceAll('"', '""')}"`).join(separator),
      );
      expect(splitTable(lines.join('\r\n'))).toEqual(rows);
    }),
    { seed: 3, numRuns: 300 },
  );
});
