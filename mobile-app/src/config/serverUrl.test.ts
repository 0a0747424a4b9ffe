import { expect, test } from 'vitest';
import { checkServerUrl } from './serverUrl';

test('a release build takes only an https server', () => {
  expect(checkServerUrl('https://divit.example.test/', true)).toBe('https://divit.example.test');
  expect(checkServerUrl('http://localhost:4000', false)).toBe('http://localhost:4000');
  for (const url of ['http://localhost:4000', 'divit.example.test', '', undefined]) {
    expect(() => checkServerUrl(url, true)).toThrow('EXPO_PUBLIC_SERVER_URL');
  }
});
