import { expect, test } from 'vitest';
import { showSpan } from './dayNames';
import { mondayOf } from './days';
import { schoolYearOf } from './schoolYear';

test('New Year’s Eve and the Sunday after it are one week', () => {
  expect(['2025-12-31', '2026-01-04'].map(mondayOf)).toEqual(['2025-12-29', '2025-12-29']);
});

test('the academic year turns on 1 September', () => {
  expect(['2026-01-01', '2026-08-31', '2026-09-01'].map(schoolYearOf)).toEqual([
    '2025-2026',
    '2025-2026',
    '2026-2027',
  ]);
});

test('a week names its month once, unless it has two', () => {
  expect(showSpan({ from: '2026-09-14', to: '2026-09-18' }, 'tr')).toBe('14–18 Eylül');
  expect(showSpan({ from: '2026-09-28', to: '2026-10-02' }, 'en', 'short')).toBe('28 Sep – 2 Oct');
});
