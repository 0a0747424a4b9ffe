import { expect, test } from 'vitest';
import { asciiFileName } from './fileName';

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
