import { expect, test } from 'vitest';
import { showMoment, showMomentBriefly } from './moments';

test.each([
  ['2026-03-01T00:05', 'Bugün 00:05', '00:05'],
  ['2026-02-28T23:59', 'Dün 23:59', 'Dün'],
  ['2026-01-05T09:30', '5 Ocak 09:30', '5 Ocak'],
  ['2025-12-31T14:00', '31.12.2025 14:00', '31.12.2025'],
])('on 1 March, a post from %s reads %s', (moment, full, brief) => {
  expect(showMoment(moment, '2026-03-01', 'tr')).toBe(full);
  expect(showMomentBriefly(moment, '2026-03-01', 'tr')).toBe(brief);
});
