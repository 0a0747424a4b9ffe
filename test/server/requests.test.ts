import { inTransaction } from '@divit/backend/db/database';
import { clearOldRequests, forgetRequests } from '@divit/backend/services/requestUpkeep.service';
import { countFrom } from '@divit/domain/lists';
import { startSourceServer } from '@divit/dev/server/sourceServer';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { TEST_MONDAY, TEST_NOW } from '../support/defaults';
import { classWith, create, remove } from '../support/edits';
import { importOutcomes, TEST_COURSE } from '../support/outcomes';
import { docxText, pdfText } from '../support/paperText';
import { MINUTES_REQUEST, settledRequest } from '../support/requests';
import { startTestServer } from '../support/server';

// No job runs until a test starts a worker.
let server;
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());
afterEach(async () => {
  server.clock.set(TEST_NOW);
  await server.query('select graphile_worker.remove_job(key) from graphile_worker.jobs');
});

const jobCount = async () => (await server.query('select from graphile_worker.jobs')).length;
const manyRequests = (count, request = MINUTES_REQUEST) =>
  countFrom(1, count).map(() => create('requests', request));

async function sendQueued(teacher, requests) {
  const worker = await startSourceServer(
    { ...server.environment, PROCESS_ROLE: 'worker' },
    { clock: server.clock },
  );
  await Promise.all(requests.map(({ data }) => settledRequest(teacher, data.id)));
  await worker.stop();
}

test('each mail holds what stood when it was asked for, under whole ASCII names, and the server then keeps none of it', async () => {
  const teacher = await server.teacher();
  const { classId, edits } = classWith(['Kâmil Işık Çağrı']);
  const [checklist, file] = [
    create('requests', { type: 'checklist', params: { classId, weekStart: TEST_MONDAY } }),
    create('requests', { type: 'teacherFile', params: {} }),
  ];
  await teacher.save([...edits, checklist, file, remove('classes', { id: classId })]);
  await teacher.put('/me', { principalName: 'Yeni Müdür' });
  await server.query(`update users set doc_email = 'later@example.test' where id = $1`, [
    teacher.id,
  ]);

  await sendQueued(teacher, [checklist, file]);

  const mails = [await server.inbox.next(teacher.email), await server.inbox.next(teacher.email)];
  const [bound, grid] = mails.sort((a, b) => a.attachments.length - b.attachments.length);
  expect(bound.attachments.map(({ contentType }) => contentType)).toEqual(['application/pdf']);
  expect(await pdfText(bound.attachments[0].content)).toContain('Kâmil Işık Çağrı');

  const [docx, pdf] = grid.attachments;
  expect(docx.filename).toMatch(/^7-A-[\w-]*Odev-Kontrol-Cizelgesi[\w-]*\.docx$/);
  expect(pdf.filename).toBe(docx.filename.replace('docx', 'pdf'));
  expect(docxText(docx.content)).toContain('Kâmil Işık Çağrı');
  expect(await pdfText(pdf.content)).toContain('Kâmil Işık Çağrı');
  expect(grid.text).toContain(
    'Okul: Bilim Ortaokulu\nOkul müdürü: İlker Şablon\nEğitim-öğretim yılı: 2025-2026',
  );
  expect(await server.query('select distinct letter, contents from doc_requests')).toEqual([
    { letter: null, contents: null },
  ]);
});

test('the limit starts afresh at midnight in Istanbul, and the history comes in pages, newest first', async () => {
  const teacher = await server.teacher();
  for (const time of ['04T23:50', '05T00:10', '06T00:10']) {
    server.clock.set(`2026-03-${time}:00+03:00`);
    await teacher.save(manyRequests(20));
  }
  const first = await teacher.call('GET', '/requests');
  const second = await teacher.call('GET', `/requests?cursor=${first.nextCursor}`);
  expect([first.data.length, second.data.length, second.nextCursor]).toEqual([50, 10, null]);

  const all = [...first.data, ...second.data];
  const times = all.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
  expect(new Set(all.map(({ id }) => id)).size).toBe(60);
  expect(await jobCount()).toBe(60);
});

test('a sync full of requests that cannot be built stops trying them, and leaves no job', async () => {
  const teacher = await server.teacher();
  const { verdicts } = await teacher.sync(
    manyRequests(42, { type: 'annualPlan', params: { subject: 'Yok', grade: 7 } }),
  );
  expect(verdicts.slice(39).map(({ error }) => error.code)).toEqual([
    'no_outcomes',
    'rate_limited',
    'rate_limited',
  ]);
  expect(await jobCount()).toBe(0);
});

test('a leaving teacher’s mail is taken out of the queue, and nobody else’s', async () => {
  const teachers = [await server.teacher(), await server.teacher()];
  for (const teacher of teachers) await teacher.post('/requests', MINUTES_REQUEST);
  await inTransaction(server.backend.db, (tx) => forgetRequests(tx, teachers[0].id));
  expect(await jobCount()).toBe(1);
});

test('a request that lost its job ends as failed, and leaves the history after two years', async () => {
  const teacher = await server.teacher();
  await teacher.post('/requests', MINUTES_REQUEST);
  await clearOldRequests({ ...server.backend, today: () => '2027-09-01' });
  expect(await teacher.get('/requests')).toMatchObject([
    { status: 'failed', error: expect.stringContaining('Send it again') },
  ]);
  await clearOldRequests({ ...server.backend, today: () => '2028-04-01' });
  expect(await teacher.get('/requests')).toEqual([]);
});

test('a plan request that arrives twice at once, and again after it was sent, is one mail and counts once', async () => {
  await importOutcomes(server, 3);
  const teacher = await server.teacher();
  const tap = create('requests', { type: 'annualPlan', params: TEST_COURSE });
  await Promise.all([teacher.save([tap]), teacher.post('/requests', tap.data)]);
  expect(await jobCount()).toBe(1);
  await sendQueued(teacher, [tap]);

  expect((await teacher.post('/requests', tap.data)).status).toBe('sent');
  expect(await jobCount()).toBe(0);
  expect(server.inbox.mails.filter(({ recipient }) => recipient === teacher.email)).toHaveLength(1);
  expect(await teacher.get('/requests/allowance')).toEqual({ limit: 20, left: 19 });
});
