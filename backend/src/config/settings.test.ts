import { expect, test } from 'vitest';
import { readSettings, settingsSchema } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/divit',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'divit@example.test',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://divit.example.test',
};
const read = (changes) => readSettings(settingsSchema, { ...REQUIRED, ...changes });

test('the defaults listen on loopback, keep Istanbul’s days and trust only a local proxy', () => {
  expect(read({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    TIME_ZONE: 'Europe/Istanbul',
    TRUSTED_PROXIES: ['loopback'],
    BROWSER_ORIGINS: [],
  });
});

test.each(Object.keys(REQUIRED))('%s has no default', (name) => {
  expect(() => read({ [name]: '' })).toThrow(`The setting ${name} is missing.`);
});

test.each([
  ['TOKEN_SECRET', 'short'],
  ['PUBLIC_URL', 'http://divit.example.test'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.test'],
  ['DATABASE_URL', 'divit'],
  ['SMTP_URL', 'localhost:25'],
  ['PORT', 'eighty'],
  ['TIME_ZONE', 'Ankara'],
  ['TRUSTED_PROXIES', 'all'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`The setting ${name} must`);
});
