import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { everyScreen, SIGNED_OUT_SCREENS } from './everyScreen';

const FRAMES_AND_REDIRECTS = /(^index|_layout|\+not-found)\.tsx$/;

test('the list of screens that the tests walk leaves none out', () => {
  const routes = readdirSync(new URL('../../mobile-app/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !FRAMES_AND_REDIRECTS.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/index)?\.tsx$/g, '')}`);
  const listed = [...SIGNED_OUT_SCREENS, ...everyScreen({})].map(({ route }) => route);

  expect(new Set(listed)).toEqual(new Set(routes));
});
