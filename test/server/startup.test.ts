import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { starterContent } from '@divit/backend/content/starterContent';
import { openMailer } from '@divit/backend/mail/mailer';
import { dropDatabase, ensureDatabase } from '@divit/dev/server/postgres';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInbox } from '../support/inbox';
import { SERVER_MAIN, startServerProcess } from '../support/serverProcess';

const database = `divit_test_${randomBytes(6).toString('hex')}`;
let inbox, environment;
beforeAll(async () => {
  inbox = await startInbox();
  environment = {
    DATABASE_URL: await ensureDatabase(database),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'divit@example.test',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://divit.example.test',
    OPERATOR_NAME: 'Bilim & <Eğitim> Derneği',
    PROCESS_ROLE: 'api',
    PORT: '0',
  };
});
afterAll(() => Promise.all([inbox.stop(), dropDatabase(database)]));

test('two processes that start together on an empty database install everything once, and no account', async () => {
  const both = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  const page = await (await fetch(`${both[1].url}/privacy?lang=en`)).text();
  expect(page).toContain('Bilim &amp; &lt;Eğitim&gt; Derneği runs this Divit server.');
  expect(await Promise.all(both.map((running) => running.stop()))).toEqual([0, 0]);

  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  const counts = ['users', 'outcomes', 'content_items'].map(
    (table) => `(select count(*)::int from ${table}) as ${table}`,
  );
  const { rows } = await client.query(`select ${counts}`).finally(() => client.end());
  expect(rows).toEqual([
    { users: 0, outcomes: 0, content_items: Object.values(starterContent()).flat().length },
  ]);
});

test('a port in use stops the server with one plain line', async () => {
  const env = { ...process.env, ...environment, PORT: String(inbox.port) };
  await expect(
    promisify(execFile)(process.execPath, [SERVER_MAIN], { env, cwd: tmpdir() }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: `Port ${inbox.port} is in use. Stop the program that has it, or set PORT to another.\n`,
  });
});

test('mail to a server off loopback is not sent without TLS', async () => {
  // The inbox itself, under a spelling that the settings do not count as loopback.
  const mailer = openMailer(
    { ...environment, SMTP_URL: `smtp://[::ffff:127.0.0.1]:${inbox.port}` },
    5000,
  );
  const sending = mailer.send({ to: 'teacher@example.test', subject: 'Plan', text: 'Plan' });
  await expect(sending.finally(mailer.close)).rejects.toMatchObject({ code: 'ETLS' });
  expect(inbox.mails).toEqual([]);
});
