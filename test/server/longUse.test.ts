import { clearOldRows } from '@divit/backend/jobs/housekeeping';
import { SESSIONS_PER_ACCOUNT } from '@divit/backend/services/sessions.service';
import { BATCH_RETENTION_DAYS } from '@divit/backend/services/sync/batchLog';
import { countFrom } from '@divit/domain/lists';
import { definitionOf, RECORD_KINDS } from '@divit/domain/records/catalogue';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { classWith, remove } from '../support/edits';
import { fullYear } from '../support/fullYear';
import { startTestServer } from '../support/server';

const [MINUTE_MS, DAY_MS] = [60_000, 86_400_000];

let server;
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());

test('every kind of record has a limit, but for those whose key allows only a few', () => {
  expect(RECORD_KINDS.filter((kind) => !definitionOf(kind).limit)).toEqual([
    'seating-plans',
    'lessons',
  ]);
});

test('a full account has room again for as many as she deletes, and no more', async () => {
  const teacher = await server.teacher();
  const classes = (count) => countFrom(1, count).flatMap(() => classWith([]).edits);
  const made = classes(499);
  await teacher.save(made);
  await teacher.post('/classes', classes(1)[0].data);
  await teacher.save(made.slice(0, 2).map(({ data }) => remove('classes', data)));
  const { verdicts } = await teacher.sync(classes(3));
  expect(verdicts.map(({ error }) => error?.code)).toEqual([undefined, undefined, 'account_full']);
});

test('a list of many thousand marks comes whole, also to a client that takes no gzip', async () => {
  const [teacher, edits] = [await server.teacher(), fullYear({ classes: 1, students: 41 })];
  await teacher.save(edits);
  const listed = (marks) =>
    marks.map((mark) => `${mark.homeworkId} ${mark.studentId} ${mark.status}`).sort();
  const saved = edits.filter(({ kind }) => kind === 'marks').map(({ data }) => data);
  expect(listed(await teacher.get('/marks'))).toEqual(listed(saved));
  const plain = await teacher.call('GET', '/marks', undefined, { 'accept-encoding': 'identity' });
  expect([plain.headers.get('content-encoding'), listed(plain.data)]).toEqual([
    null,
    listed(saved),
  ]);
});

test('shared content stops growing before it would be too large for a phone, and can still shrink', async () => {
  const admin = await server.admin();
  const [{ id, ...item }] = await admin.get('/admin/inspection-items');
  await server.query(
    `update content_items set item = item || jsonb_build_object('bulk', repeat('x', 1500000)) where id = $1`,
    [id],
  );
  const add = () => admin.call('POST', '/admin/inspection-items', item);
  expect(await add()).toMatchObject({ status: 429, error: { code: 'content_full' } });
  await admin.delete(`/admin/inspection-items/${id}`);
  expect((await add()).status).toBe(201);
});

test('one sign-in too many ends the session that has lain unused the longest', async () => {
  const teacher = await server.teacher();
  server.clock.advance(MINUTE_MS);
  await Promise.all(countFrom(2, SESSIONS_PER_ACCOUNT).map(teacher.anotherToken));
  const { challengeId } = await server.nobody.post('/auth/code', { email: teacher.email });
  const code = await server.inbox.nextCode(teacher.email);
  const { token } = await server.nobody.post('/auth/signin', { challengeId, code });

  expect(await callerAt(server.url, token).get('/me/sessions')).toHaveLength(SESSIONS_PER_ACCOUNT);
  expect((await teacher.call('GET', '/me')).status).toBe(401);
});

test('a phone whose last batch housekeeping has cleared is not told of a restore', async () => {
  const teacher = await server.teacher();
  const { checkpoint } = await teacher.sync(classWith([]).edits);
  await teacher.sync(classWith([]).edits);
  server.clock.advance(BATCH_RETENTION_DAYS * DAY_MS + MINUTE_MS);
  await clearOldRows(server.backend);
  expect(await server.query('select from batches')).toEqual([]);

  const returning = callerAt(server.url, await teacher.anotherToken());
  expect((await returning.sync([], { checkpoint })).restored).toBe(false);
  // The clock of the process that answers is behind that of the one that cleared.
  server.clock.advance(-10 * MINUTE_MS);
  expect((await returning.sync([], { checkpoint })).restored).toBe(false);
});
