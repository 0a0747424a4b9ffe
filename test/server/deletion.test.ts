import { definitionOf, RECORD_KINDS } from '@divit/domain/records/catalogue';
import { read as readWorkbook, utils } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { create, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { markedAccount, markedRecords } from '../support/markedAccount';
import { importOutcomes, TEST_COURSE } from '../support/outcomes';
import { startTestServer } from '../support/server';

let server;
// With no worker, her request is still waiting to be mailed when she leaves.
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());

/** The tables of any schema that hold the text, as text or as bytes. */
async function tablesHolding(text) {
  const tables = await server.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const probes = tables.map(
    ({ name }) => `(select '${name}' as name from ${name} r where r::text ~* $1 limit 1)`,
  );
  const found = await server.query(probes.join(' union all '), [
    `${text}|${Buffer.from(text).toString('hex')}`,
  ]);
  return found.map(({ name }) => name);
}

test('the marked account fills every field of every kind of record', () => {
  const filled = markedRecords('x').map(({ kind, data }) => [kind, Object.keys(data).sort()]);
  expect(filled).toEqual(
    RECORD_KINDS.map((kind) => [kind, Object.keys(definitionOf(kind).fields.shape).sort()]),
  );
});

test('after deletion no table, log or phone holds anything of hers but the forum text she left', async () => {
  const { owner, partner, secret, name, posted, rows, topic, request } =
    await markedAccount(server);
  await importOutcomes(server, 3);
  await owner.post('/requests', { type: 'annualPlan', params: TEST_COURSE });
  await partner.put(`/me/blocked/${owner.id}`);
  await server.nobody.post('/auth/code', { email: owner.email });
  await owner.post('/me/doc-email', { email: `${secret}@example.test` });
  const otherPhone = await headlessPhone(server, await owner.anotherToken());
  otherPhone.network = 'down';
  await otherPhone.save(
    create('students', { classId: rows.classes.id, number: 1, fullName: secret }),
  );

  const traces = [
    secret,
    name,
    owner.email,
    owner.id,
    rows.students.id,
    rows.students.parentPhone,
    request.id,
  ];
  for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);
  await owner.delete('/me');
  await Object.assign(otherPhone, { network: 'up' }).sync();

  for (const trace of traces) expect(await tablesHolding(trace), trace).toEqual([]);
  expect(server.logLines.join()).not.toMatch(
    new RegExp([secret, name, posted, owner.email].join('|'), 'i'),
  );
  await expect.poll(() => [...otherPhone.storage.values.keys()]).toEqual([]);
  expect([otherPhone.desk, await otherPhone.services.vault.read()]).toEqual([null, null]);

  const returning = callerAt(server.url, await owner.anotherToken());
  expect(await returning.get('/me')).toMatchObject({
    displayName: '',
    schoolName: '',
    subjects: [],
  });
  expect(Object.keys((await returning.sync([])).manifest).sort()).toEqual(['content', 'profile']);
  expect([await returning.get('/requests'), await returning.get('/conversations')]).toEqual([
    [],
    [],
  ]);
  await returning.put('/me', { displayName: name });
  expect(await returning.get(`/forum/topics/${topic.id}`)).toMatchObject({
    authorId: null,
    authorName: 'Former member',
    body: posted,
  });
  expect((await owner.call('GET', '/me')).error.code).toBe('account_deleted');
});

test('she may have her forum text erased too', async () => {
  const { owner, posted } = await markedAccount(server);
  await owner.delete('/me', { eraseForumText: true });
  expect(await tablesHolding(posted)).toEqual([]);
});

test('the export holds every record, and a name that begins with = stays text', async () => {
  const { owner, rows, secret, posted } = await markedAccount(server);
  const fullName = '=HYPERLINK("x")';
  await owner.save([update('students', { id: rows.students.id, fullName })]);
  Object.assign(rows.students, { fullName });

  const { 'divit.json': json, ...workbooks } = unzipSync(
    (await owner.call('GET', '/me/export')).bytes,
  );
  expect(JSON.parse(strFromU8(json))).toMatchObject({
    profile: { email: owner.email, schoolName: secret },
    records: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [rows[kind]]])),
    requests: [{ type: 'checklist' }],
    writings: {
      topics: [{ body: posted }],
      replies: [{ body: posted }],
      messages: [{ text: secret }],
    },
  });

  expect(Object.keys(workbooks)).toEqual([`2025-2026 ${secret} name ${secret} subject.xlsx`]);
  const { Sheets } = readWorkbook(Object.values(workbooks)[0]);
  expect(Sheets['Öğrenciler'].B2).toMatchObject({ t: 's', v: fullName });
  expect(Sheets['Öğrenciler'].B2.f).toBeUndefined();
  expect(Sheets['Öğrenciler'].E2.v).toBe('05000009876');
  expect(utils.sheet_to_json(Sheets['Ödevler'], { header: 1 })[1]).toEqual([
    12,
    fullName,
    'Kısmen',
  ]);
  expect(utils.sheet_to_json(Sheets['Puanlar'], { header: 1 })[2]).toEqual([12, fullName, 85, 85]);
});
