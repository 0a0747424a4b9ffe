import { expect, test } from 'vitest';
import { asciiFileName, fileNamer } from './fileNames';

test.each([
  [
    '2025-2026 Türkçe Zümre Öğretmenler Kurulu - Dönem Başı',
    '2025-2026-Turkce-Zumre-Ogretmenler-Kurulu-Donem-Basi.docx',
  ],
  ['7/A İngilizce\r\n"Işık’ın" ../ödevi', '7-A-Ingilizce-Isikin-odevi.docx'],
  ['العربية', 'Divit.docx'],
  ['ç'.repeat(500), `${'c'.repeat(120)}.docx`],
])('a file’s name stays readable and keeps its extension (%#)', (name, expected) => {
  expect(asciiFileName(name, 'docx')).toBe(expected);
});

test('files with one title get different names, with no folders and one extension', () => {
  const nameOf = fileNamer();
  expect([nameOf('7/A Planı', 'pdf'), nameOf('7/A PLANI.pdf', 'pdf'), nameOf('Not', '')]).toEqual([
    '7-A Planı.pdf',
    '7-A PLANI (2).pdf',
    'Not',
  ]);
});

test('the longest title still gives a name that a disk can hold', () => {
  expect(Buffer.byteLength(fileNamer()('ğ'.repeat(200), 'docx'))).toBeLessThanOrEqual(255);
});
