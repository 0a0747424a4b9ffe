import { apiRoutes } from '@divit/backend/routes/index';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { startTestServer } from '../support/server';
import { makeCall, routeSamples } from './routeSamples';

const EXPECTED = {
  anyone: { nobody: 'ok', other: 'ok', admin: 'ok', owner: 'ok' },
  teachers: { nobody: 401, other: 'ok', admin: 'ok', owner: 'ok' },
  owner: { nobody: 401, other: 404, admin: 404, owner: 'ok' },
  admins: { nobody: 401, other: 403, admin: 'ok', owner: 403 },
};
const ROUTES = apiRoutes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

let server, world;
beforeAll(async () => {
  server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } });
  world = await routeSamples(server);
});
afterAll(() => server.stop());

test('no route is missing from the matrix or from the published API', async () => {
  expect([...new Set(world.samples.map(({ route }) => route))].sort()).toEqual(ROUTES.toSorted());

  const { paths } = await server.nobody.call('GET', '/openapi.json');
  const published = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(published.sort()).toEqual(ROUTES.toSorted());
});

test('each route admits only whom it should, and shows neither a colleague nor an admin what is hers', async () => {
  const accounts = {
    nobody: null,
    other: await server.teacher(),
    admin: world.admin,
    owner: world.owner,
  };
  for (const { route, allowed, callFor } of world.samples) {
    for (const [role, account] of Object.entries(accounts)) {
      const caller = callerAt(server.url, await account?.anotherToken());
      const { status, bytes, error } = await makeCall(caller, route, await callFor(caller));
      const what = `${route} as ${role}: ${JSON.stringify(error)}`;
      expect.soft(status < 300 ? 'ok' : status, what).toBe(EXPECTED[allowed][role]);
      if (role !== 'owner')
        expect
          .soft(String(bytes), what)
          .not.toMatch(new RegExp(`${world.secret}|${world.owner.email}`));
    }
  }
});
