import { expect, test } from 'vitest';
import { indexWords, searchTerms } from './search';

const stemsOf = (query) => searchTerms(query).flatMap(({ stems }) => stems);

test('a text is indexed under its folded words, each once, with no punctuation', () => {
  expect(indexWords("IŞIK, ışık; 7-A'nın ölçme:* & 'x'")).toEqual([
    'isik',
    '7',
    'a',
    'nin',
    'olcme',
    'x',
  ]);
});

test.each([
  ['ödevler', ['odev']],
  ['ödevlerimizden', ['odev']],
  ['sınavda', ['sinav']],
  ['ışığı', ['isik', 'isig']],
  ['kitap', ['kitap', 'kitab']],
  ['İzmir’deki', ['izmir']],
])('%s is searched for without its suffixes', (word, stems) => {
  expect(stemsOf(word)).toEqual(stems);
});

test('a short word that only looks suffixed stays whole', () => {
  expect(stemsOf('izin veli not')).toEqual(['izin', 'veli', 'not']);
});

test('a pasted paragraph is searched for by its first eight words', () => {
  expect(stemsOf('1 2 3 4 5 6 7 8 9 10')).toHaveLength(8);
});
