import { expect, test } from 'vitest';
import { usableServerUrl } from './serverUrl';

test('a release build takes only an https server', () => {
  expect(usableServerUrl('https://divit.example.test/', true)).toBe('https://divit.example.test');
  expect(usableServerUrl('http://localhost:4000', false)).toBe('http://localhost:4000');
  for (const url of ['http://localhost:4000', 'divit.example.test', '', undefined]) {
    expect(usableServerUrl(url, true)).toBeNull();
  }
});
