import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { classWith } from '../support/edits';
import { startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

let server;
beforeAll(async () => {
  server = await startTestServer({
    now: new Date().toISOString(),
    settings: { PROCESS_ROLE: 'api' },
  });
});
afterAll(() => server.stop());

/** Starts a sync on a real process and holds it with its rows written but not committed. */
async function syncHeldMidway() {
  const name = randomUUID();
  const running = await startServerProcess({ ...server.environment, PGAPPNAME: name });
  const teacher = await server.teacher();
  const batch = [classWith(['Ali Kurgu', 'Ece Taslak']).edits, { launchId: randomUUID() }];
  const send = () => callerAt(running.url, teacher.token).sync(...batch);

  const holder = await server.backend.db.$client.connect();
  await holder.query('begin; lock table batches in share mode');
  const answer = send().catch((error) => error);
  const waiting = `select from pg_stat_activity where application_name = $1 and wait_event_type = 'Lock'`;
  await expect.poll(() => server.query(waiting, [name])).toHaveLength(1);

  const release = () => holder.query('rollback').finally(() => holder.release());
  return { name, running, teacher, batch, send, answer, release };
}

test('a server killed in mid-sync keeps none of the batch, and takes all of it once when it is sent again', async () => {
  const { running, teacher, batch, answer, release } = await syncHeldMidway();
  await running.stop('SIGKILL');
  await release();
  expect(await answer).toBeInstanceOf(Error);
  expect(await teacher.get('/classes')).toEqual([]);

  await Promise.all([teacher.sync(...batch), teacher.sync(...batch)]);
  expect(await teacher.get('/students')).toHaveLength(2);
  expect(await server.query('select from batches where owner_id = $1', [teacher.id])).toHaveLength(
    1,
  );
});

test('with its database connections cut in mid-sync, the server says so, lives, and takes the retry', async () => {
  const { name, running, teacher, send, answer, release } = await syncHeldMidway();
  await server.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = $1',
    [name],
  );
  await release();
  expect((await answer).message).toContain('503 {"code":"unavailable"');

  expect((await send()).verdicts.every(({ ok }) => ok)).toBe(true);
  expect(await teacher.get('/students')).toHaveLength(2);
  expect(await running.stop()).toBe(0);
});

test('a server told to stop takes no new call, and finishes the sync in hand', async () => {
  const { running, teacher, answer, release } = await syncHeldMidway();
  const stopped = running.stop();
  await expect
    .poll(() =>
      fetch(`${running.url}/api/health`).then(
        () => 'open',
        () => 'closed',
      ),
    )
    .toBe('closed');
  await release();
  expect((await answer).verdicts).toHaveLength(3);
  expect(await stopped).toBe(0);
  expect(await teacher.get('/students')).toHaveLength(2);
});
