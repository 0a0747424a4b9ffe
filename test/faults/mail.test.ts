import { inTransaction } from '@divit/backend/db/database';
import { DELIVERY_TRIES } from '@divit/backend/jobs/deliverRequest';
import { freeAbandonedJobs, recordPulse } from '@divit/backend/jobs/pulse';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startInbox } from '../support/inbox';
import { answering, holdDocuments, MINUTES_REQUEST, settledRequest } from '../support/requests';
import { startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

let server, worker;
const startWorker = async (settings = {}) => {
  worker = await startServerProcess({
    ...server.environment,
    PROCESS_ROLE: 'worker',
    PGAPPNAME: 'worker',
    ...settings,
  });
};

beforeAll(async () => {
  server = await startTestServer({
    now: new Date().toISOString(),
    settings: { PROCESS_ROLE: 'api' },
  });
  await startWorker({ PROCESS_ROLE: 'all' });
});
afterEach(() => {
  server.inbox.beforeAccepting = server.inbox.beforeRecipient = async () => undefined;
});
afterAll(async () => {
  await worker.stop('SIGKILL');
  await server.stop();
});

async function ask() {
  const teacher = await server.teacher();
  const { id } = await teacher.post('/requests', MINUTES_REQUEST);
  return {
    teacher,
    now: () => teacher.get(`/requests/${id}`),
    settled: () => settledRequest(teacher, id),
    copies: () => server.inbox.mails.filter(({ recipient }) => recipient === teacher.email).length,
  };
}

/** Waits until a try has failed, and gives the seconds that the job will then wait. */
async function nextTryIn() {
  const waits = () =>
    server.query(
      `select extract(epoch from run_at - now()) as wait from graphile_worker.jobs where last_error is not null and locked_at is null`,
    );
  await expect.poll(waits).toHaveLength(1);
  return Number((await waits())[0].wait);
}

async function tryNow(triesMade = null) {
  await server.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now(), attempts => $1) from graphile_worker.jobs`,
    [triesMade],
  );
  await server.query(`select pg_notify('jobs:insert', '{"count":1}')`);
}

const letTimePass = (seconds) =>
  server.query(
    `with pulses as (update runner_pulses set seen_at = seen_at - $1::interval)
     update graphile_worker._private_jobs set locked_at = locked_at - $1::interval`,
    [`${seconds} seconds`],
  );

test('while the mail server is slow, documents stay queued and a sign-in code still arrives', async () => {
  const held = holdDocuments(server.inbox);
  const asked = await Promise.all(Array.from({ length: 6 }, ask));
  await expect.poll(() => held.mails.length).toBeGreaterThanOrEqual(4);

  const body = JSON.stringify({ email: 'hurry@example.test' });
  await fetch(`${worker.url}/api/auth/code`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect(await server.inbox.nextCode('hurry@example.test')).toHaveLength(8);
  expect((await asked[0].now()).status).toBe('queued');

  held.release();
  for (const { settled, copies } of asked)
    expect([(await settled()).status, copies()]).toEqual(['sent', 1]);
});

test('a 4xx is tried again within a minute, under the same Message-ID', async () => {
  const seen = [];
  server.inbox.beforeAccepting = async ({ messageId }) =>
    seen.push(messageId) === 1 && answering(451)();
  const { settled, copies } = await ask();
  expect(await nextTryIn()).toBeLessThan(60);

  await tryNow();
  expect([(await settled()).status, copies()]).toEqual(['sent', 1]);
  expect(seen).toEqual([seen[0], seen[0]]);
});

test.each([
  ['an unknown address', 'beforeRecipient', 550, 'does not accept your address'],
  ['a full mailbox', 'beforeAccepting', 552, 'mailbox is full'],
  ['any other 5xx', 'beforeAccepting', 554, 'refused this e-mail (code 554)'],
])('%s fails at once, with a reason in her language', async (_, stage, code, reason) => {
  server.inbox[stage] = answering(code);
  const { teacher, settled } = await ask();
  expect(await settled()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining(reason),
  });
  const { data } = await teacher.call('GET', '/requests', undefined, { 'accept-language': 'tr' });
  expect(data[0].error).toContain('yeniden gönderin');
});

test('a request that is put off to its last try ends as failed', async () => {
  server.inbox.beforeAccepting = answering(451);
  const { settled } = await ask();
  await nextTryIn();
  await tryNow(DELIVERY_TRIES - 1);
  expect(await settled()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('many tries'),
  });
  await expect.poll(() => server.query('select from graphile_worker.jobs')).toEqual([]);
});

test('a worker killed in mid-send loses its job after a silent minute, while a live slow one keeps it', async () => {
  const held = holdDocuments(server.inbox);
  const { teacher, settled, copies } = await ask();
  await expect.poll(() => held.mails).toHaveLength(1);
  async function holderAfterSweep() {
    await freeAbandonedJobs(server.backend.db);
    return (await server.query('select locked_by from graphile_worker.jobs'))[0].locked_by;
  }

  const runnerId = await holderAfterSweep();
  await letTimePass(600);
  await recordPulse(server.backend.db, runnerId);
  expect(await holderAfterSweep()).toBe(runnerId);

  await worker.stop('SIGKILL');
  server.inbox.beforeAccepting = async () => undefined;
  await letTimePass(61);
  await startWorker();
  expect([(await settled()).status, copies()]).toEqual(['sent', 1]);
  expect((await server.inbox.next(teacher.email)).messageId).toBe(held.mails[0].messageId);
});

test('housekeeping is on the worker’s schedule, and clears old codes and sessions but not fresh ones', async () => {
  const [idle, active] = [await server.teacher(), await server.teacher()];
  await server.nobody.post('/auth/code', { email: idle.email });
  await server.query(`update challenges set expires_at = now() - interval '1 minute'`);
  await server.query(
    `update sessions set last_used_at = now() - interval '181 days' where user_id = $1`,
    [idle.id],
  );
  await server.nobody.post('/auth/code', { email: active.email });

  await server.query(
    'select graphile_worker.add_job(identifier) from graphile_worker._private_known_crontabs',
  );
  await expect
    .poll(() => server.query('select from sessions where user_id = $1', [idle.id]))
    .toEqual([]);
  expect(await server.query('select email from challenges')).toEqual([{ email: active.email }]);
  expect((await active.call('GET', '/me')).status).toBe(200);
});

test('a worker whose database connections are cut as it closes a job goes on to take the next', async () => {
  const held = holdDocuments(server.inbox);
  const first = await ask();
  await expect.poll(() => held.mails).toHaveLength(1);

  const itsOwn = `pg_stat_activity where application_name = 'worker' and datname = current_database()`;
  await inTransaction(server.backend.db, async ({ $client }) => {
    await $client.query('select from graphile_worker._private_jobs for update');
    held.release();
    await expect
      .poll(() => server.query(`select from ${itsOwn} and wait_event_type = 'Lock'`))
      .not.toEqual([]);
    await server.query(`select pg_terminate_backend(pid, 5000) from ${itsOwn}`);
  });

  const next = await ask();
  expect((await next.settled()).status).toBe('sent');
  expect([(await first.now()).status, first.copies()]).toEqual(['sent', 1]);
});

test('a worker that is asked to stop finishes the mail in hand', async () => {
  const held = holdDocuments(server.inbox);
  const { now, copies } = await ask();
  await expect.poll(() => held.mails).toHaveLength(1);
  const exit = worker.stop();
  held.release();
  expect([await exit, (await now()).status, copies()]).toEqual([0, 'sent', 1]);
});

test('with the mail server down a request waits, and goes out when it is back', async () => {
  const away = await startInbox();
  await Promise.all([worker.stop(), away.stop()]);
  await startWorker({ SMTP_URL: away.url });
  const { now, settled } = await ask();
  await nextTryIn();
  expect((await now()).status).toBe('queued');

  const back = await startInbox(away.port);
  await tryNow();
  expect([(await settled()).status, back.mails.length]).toEqual(['sent', 1]);
  await back.stop();
});
