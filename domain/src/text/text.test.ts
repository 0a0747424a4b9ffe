import { expect, test } from 'vitest';
import { capitals, cleanLine, cleanText, compareText, searchFor } from './text';

test('Turkish names keep their dotted İ in capitals, on an English paper too', () => {
  expect(capitals('Bilim İlkokulu')).toBe('BİLİM İLKOKULU');
  expect(capitals('Bilim İlkokulu', 'en')).toBe('BİLİM İLKOKULU');
  expect(capitals('Gazi Ortaokulu', 'en')).toBe('GAZİ ORTAOKULU');
  expect(capitals('Science', 'en')).toBe('SCIENCE');
});

test('names sort by the Turkish alphabet, and classes by their number', () => {
  expect(['Zeynep', 'İpek', 'Çağla', 'Irmak', 'Can'].sort(compareText)).toEqual([
    'Can',
    'Çağla',
    'Irmak',
    'İpek',
    'Zeynep',
  ]);
  expect(['10/İ', '9/B', '10/I'].sort(compareText)).toEqual(['9/B', '10/I', '10/İ']);
});

test.each([
  ['izin', 'İZİN'],
  ['ışık', 'IŞIK'],
  ['isik', 'Işık'],
  ['ölçme', 'ÖLÇME'],
  ['sınıflandırır', 'sını\ufb02andırır'],
  ['kurgu  kamil', 'Kâmil Kurgu'],
])('searching for %s finds %s', (query, text) => {
  expect(searchFor(query)(text)).toBe(true);
  expect(searchFor(query)('Başka')).toBe(false);
});

test('NUL, half an emoji and invisible marks are cleaned away, and whole emoji stay', () => {
  expect(cleanText('A\0l\ud83di\u200b 👩‍🏫\r\nO\u0308z')).toBe('Ali 👩‍🏫\nÖz');
  expect(cleanLine(' Ali\u00a0\t Kurgu\n')).toBe('Ali Kurgu');
});
