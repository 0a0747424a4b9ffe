import { expect, test } from 'vitest';
import { typedText } from './typedText';

const duty = (teacher) => [{ day: 3, location: 'Bahçe', teacher }];

test.each([
  ['04.03.2026 · 150 cm · 45,5 kg', { date: '2026-03-04', heightCm: 150, weightKg: 45.5 }],
  ['+2 · −1', { plus: 2, minus: 1 }],
  [
    'Çarşamba · Bahçe · Ece',
    { shift: 'allDay', entries: duty('Ece'), seen: { entries: duty('Ali') } },
  ],
  ['35 · Girmedi', { values: { a: 35, b: null }, mark: 'absent' }],
])('a refused edit reads "%s", with no codes', (text, data) => {
  expect(typedText(data, 'tr').join(' · ')).toBe(text);
});
