import { serveOverHttp } from '@divit/dev/memory/overHttp';
import { createMemoryServer } from '@divit/dev/memory/server';
import { afterAll, beforeAll, describe } from 'vitest';
import { accountsAt } from '../support/caller';
import { testClock } from '../support/defaults';
import { startInbox } from '../support/inbox';
import { startTestServer } from '../support/server';

async function startMemoryServer() {
  const [inbox, clock] = [await startInbox(), testClock()];
  const memory = createMemoryServer({
    clock,
    onMail: ({ to, subject }) => inbox.deliver({ recipient: to, subject }),
  });
  const { url, stop } = await serveOverHttp(memory, 0);
  return {
    ...accountsAt(url, memory.tokenFor),
    url,
    inbox,
    clock,
    stop: () => Promise.all([stop(), inbox.stop()]),
  };
}

/** Runs the same tests against the real server and the in-memory one. */
export function onBothServers(title, defineTests) {
  describe.each([
    ['the real server', startTestServer],
    ['the in-memory server', startMemoryServer],
  ])(`${title}, on %s`, (_, start) => {
    const server = {};
    beforeAll(async () => void Object.assign(server, await start()));
    afterAll(() => server.stop());
    defineTests(server);
  });
}
