import { randomBytes } from 'node:crypto';
import { openLog } from '@divit/backend/config/log';
import { dropDatabase, ensureDatabase } from '@divit/dev/server/postgres';
import { startSourceServer } from '@divit/dev/server/sourceServer';
import pg from 'pg';
import { accountsAt } from './caller';
import { testClock } from './defaults';
import { startInbox } from './inbox';

// Threads start several times faster from the build than from source.
const launchWorker = (name) => ({
  filename: new URL(`../../backend/dist/workers/${name}.worker.js`, import.meta.url).href,
});

/** The real server in this process, with a throwaway database, an inbox and a clock that can be set. */
export async function startTestServer({ now, settings = {}, dump } = {}) {
  const database = `divit_test_${randomBytes(6).toString('hex')}`;
  const [inbox, clock, logLines] = [await startInbox(), testClock(now), []];
  const log = openLog('info', { write: (line) => logLines.push(line) });
  const environment = {
    DATABASE_URL: await ensureDatabase(database),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Divit <divit@example.test>',
    PUBLIC_URL: 'http://127.0.0.1',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    DATABASE_CONNECTIONS: '8',
    PORT: '0',
    ...settings,
  };

  if (dump) {
    const client = new pg.Client(environment.DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  }

  const parts = { clock, log, launchWorker };
  let running = await startSourceServer(environment, parts);
  const { port } = running;
  const url = `http://127.0.0.1:${port}`;
  const tokenFor = (email, isAdmin = false) => running.tokenFor(email, isAdmin);

  return {
    ...accountsAt(url, tokenFor),
    url,
    inbox,
    clock,
    logLines,
    environment,
    tokenFor,
    get backend() {
      return running.backend;
    },
    query: async (text, values = []) => (await running.backend.db.$client.query(text, values)).rows,
    /** Stops the server, runs `meanwhile`, and starts it again on the same port. */
    async restart(meanwhile = async () => undefined) {
      await running.stop();
      await meanwhile();
      running = await startSourceServer({ ...environment, PORT: String(port) }, parts);
    },
    async stop() {
      await running.stop();
      await Promise.all([inbox.stop(), dropDatabase(database)]);
    },
  };
}
