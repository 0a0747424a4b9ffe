import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { databaseUrl, dropDatabase } from '@divit/dev/server/postgres';
import { RECORD_KINDS } from '@divit/domain/records/catalogue';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { callerAt, freshAddress } from '../support/caller';
import { TEST_MONDAY, TEST_PROFILE } from '../support/defaults';
import { classWith, create, put, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { markedRecords } from '../support/markedAccount';
import { startTestServer } from '../support/server';

const CLI = fileURLToPath(new URL('../../backend/dist/cli.js', import.meta.url));

let server, live, backup, teacher, ownClass, leaver, leaversTopic;

async function copyDatabase(from, to) {
  await dropDatabase(to);
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  await client.query(`create database ${to} template ${from}`).finally(() => client.end());
}
const restore = () => server.restart(() => copyDatabase(backup, live));

beforeAll(async () => {
  server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } });
  [{ live }] = await server.query('select current_database() as live');
  backup = `${live}_backup`;
  [teacher, leaver, ownClass] = [
    await server.teacher(),
    await server.teacher(),
    classWith(['Ali Kurgu']),
  ];
  await teacher.save(ownClass.edits);
  leaversTopic = await leaver.post('/forum/topics', {
    category: 'general',
    title: 'Hoşça kalın',
    body: 'Gidiyorum',
  });
  await server.restart(() => copyDatabase(live, backup));
});
afterAll(() => Promise.all([server.stop(), dropDatabase(backup)]));

async function phoneOf(owner) {
  const phone = await headlessPhone(server, owner.token);
  onTestFinished(phone.stop);
  return phone;
}

async function register(phone, email) {
  const { challengeId } = await server.nobody.post('/auth/code', { email });
  const code = await server.inbox.nextCode(email);
  await phone.session.signIn({ challengeId, code, createAccount: true });
  await phone.sync();
  return callerAt(server.url, await phone.services.vault.read());
}

const storedOn = (phone) => [...phone.storage.values.values()].join();

test('after the database is restored, a phone keeps what it holds and offers to send it back', async () => {
  const [{ classId }, [studentId]] = [ownClass, ownClass.studentIds];
  const phone = await phoneOf(teacher);
  const item = create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Kesirler' });
  await phone.save([item, update('students', { id: studentId, notes: 'Yedekten sonra' })]);
  await phone.sync();
  phone.network = 'down';
  await phone.save(put('marks', { homeworkId: item.data.id, studentId, status: 'done' }));

  await restore();
  // Her other device moves the restored account on before this phone is back.
  await teacher.save([create('students', { classId, number: 99, fullName: 'Su Örnek' })]);
  phone.network = 'up';
  await phone.restart();
  await phone.sync();
  expect(phone.desk.courier.setback.get().changes).toHaveLength(2);
  expect(phone.records.all('homework-items')).toHaveLength(1);

  await phone.desk.courier.resolveSetback('sendBack');
  expect(await teacher.get('/students')).toMatchObject([
    { notes: 'Yedekten sonra' },
    { fullName: 'Su Örnek' },
  ]);
  expect(await teacher.get('/marks')).toMatchObject([{ status: 'done' }]);
  expect(phone.records.all('students')).toHaveLength(2);
  expect(phone.desk.ledger.notSaved.items.get()).toEqual([]);
});

test('a teacher whose account is newer than the backup gets every record back, and nobody else does', async () => {
  const [newcomer, edits] = [await server.teacher(), markedRecords('Yeni')];
  const phone = await phoneOf(newcomer);
  await phone.save(edits);
  await phone.sync();
  const allOf = (caller) =>
    Promise.all(
      RECORD_KINDS.map(async (kind) =>
        (await caller.get(`/${kind}`)).map(({ ownerId, userId, createdAt, ...row }) => row),
      ),
    );
  const before = await allOf(newcomer);
  phone.network = 'down';
  await phone.save({ kind: 'me', op: 'update', data: { district: 'Gönderilmemiş' } });

  await restore();
  expect(await newcomer.call('GET', '/me')).toMatchObject({
    status: 401,
    error: { code: 'account_deleted' },
  });
  await Object.assign(phone, { network: 'up' }).sync();
  expect(phone.desk).toBeNull();
  expect(phone.session.endedBy.get().describe('en').message).toMatch(/still on this phone/);

  await phone.restart();
  const colleague = await register(phone, freshAddress());
  expect([phone.records.all('classes'), await colleague.get('/classes')]).toEqual([[], []]);
  expect(await colleague.get('/me')).toMatchObject({ district: '' });
  await phone.session.signOut();

  // The first try stops with half of her records handed over.
  const { multiSet } = phone.storage;
  let room = 4;
  phone.storage.multiSet = (pairs) => multiSet.call({ full: room-- === 0 }, pairs);
  await expect(register(phone, newcomer.email)).rejects.toMatchObject({ code: 'storage_full' });

  const again = await register(phone, newcomer.email);
  await phone.desk.courier.resolveSetback('sendBack');
  expect(await allOf(again)).toEqual(before);
  expect(await again.get('/me')).toMatchObject({ ...TEST_PROFILE, district: 'Gönderilmemiş' });
  expect(phone.desk.ledger.notSaved.items.get()).toEqual([]);
  expect([...phone.storage.values.keys()].join()).not.toContain(newcomer.id);
});

test('accounts deleted since the backup are deleted again from the log, and their phones wipe themselves', async () => {
  const passing = await server.teacher();
  const phones = [await phoneOf(leaver), await phoneOf(passing)];
  for (const phone of phones)
    await Object.assign(phone, { network: 'down' }).save(classWith(['Can Taslak']).edits);
  await leaver.delete('/me', { eraseForumText: true });
  server.backend.log.level = 'silent';
  await passing.delete('/me');
  await restore();

  const folder = await mkdtemp(join(tmpdir(), 'divit-log-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const log = join(folder, 'divit.log');
  await writeFile(log, server.logLines.join(''));
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'repeat-deletions', log], {
    env: { ...process.env, ...server.environment },
  });
  expect(stdout).toContain('Deletions in the log: 2. Accounts deleted again: 1.');
  expect(JSON.stringify(await teacher.get(`/forum/topics/${leaversTopic.id}`))).not.toMatch(
    /Gidiyorum|Işıl/,
  );

  for (const phone of phones) {
    await Object.assign(phone, { network: 'up' }).sync();
    await expect.poll(() => storedOn(phone)).toBe('');
  }
});

test.each([
  ['it next starts', (phone) => phone.restart()],
  ['she registers on it again', register],
])(
  'a phone that was signed out before she deleted her account is wiped when %s',
  async (_, connect) => {
    const owner = await server.teacher();
    await owner.save(classWith(['Can Taslak']).edits);
    const phone = await phoneOf({ token: await owner.anotherToken() });
    await owner.delete('/me/sessions');
    await phone.sync();
    await owner.delete('/me');
    expect(storedOn(phone)).toContain('Can Taslak');

    await connect(phone, owner.email);
    await expect.poll(() => storedOn(phone)).not.toContain('Can Taslak');
  },
);
