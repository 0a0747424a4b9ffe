import { countFrom } from '@divit/domain/lists';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { freshAddress } from '../support/caller';
import { classWith } from '../support/edits';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());

/** Runs a statement and keeps its locks. Gives a function that commits once `count` calls wait for them. */
async function holding(statement, values) {
  const client = new pg.Client(server.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  const waiting = async () =>
    (
      await server.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).length;
  return async (count, meanwhile = async () => undefined) => {
    await expect.poll(waiting).toBe(count);
    await meanwhile();
    await client.query('commit');
  };
}

test('a call that her account’s deletion overtakes hears that the account is gone', async () => {
  const teacher = await server.teacher();
  const { challengeId } = await server.nobody.post('/auth/code', { email: teacher.email });
  const code = await server.inbox.nextCode(teacher.email);

  const commit = await holding('delete from users where id = $1', [teacher.id]);
  const calls = Promise.all([
    teacher.call('POST', '/me/doc-email', { email: freshAddress() }),
    teacher.call('PUT', '/me', { province: 'Van' }),
    teacher.call('POST', '/classes', classWith([]).edits[0].data),
    server.nobody.call('POST', '/auth/signin', { challengeId, code }),
  ]);
  await commit(4);
  expect((await calls).map(({ error }) => error.code)).toEqual([
    'account_deleted',
    'account_deleted',
    'account_deleted',
    'account_missing',
  ]);
});

test('two teachers who have blocked each other can leave at the same moment', async () => {
  const [ayse, bora] = [await server.teacher(), await server.teacher()];
  await ayse.put(`/me/blocked/${bora.id}`);
  await bora.put(`/me/blocked/${ayse.id}`);

  const commit = await holding('lock table forum_reports');
  const calls = Promise.all([ayse.call('DELETE', '/me'), bora.call('DELETE', '/me')]);
  await commit(2);
  expect((await calls).map(({ status }) => status)).toEqual([200, 200]);
});

test('one account’s flood of writes leaves the server to everyone else', async () => {
  const [busy, other] = [await server.teacher(), await server.teacher()];
  const commit = await holding('select from users where id = $1 for update', [busy.id]);
  const flood = Promise.all(countFrom(1, 30).map(() => busy.save(classWith([]).edits)));
  await commit(2, () => other.save(classWith([]).edits));
  await flood;
  expect(await busy.get('/classes')).toHaveLength(30);
});

test('one account’s flood of long reads leaves the server to everyone else', async () => {
  const [busy, other] = [await server.teacher(), await server.teacher()];
  const commit = await holding('lock table buckets');
  const flood = countFrom(1, 10).flatMap(() => [busy.get('/marks'), busy.sync([])]);
  await commit(2, async () => expect(await other.get('/me')).toMatchObject({ id: other.id }));
  await Promise.all(flood);
});
