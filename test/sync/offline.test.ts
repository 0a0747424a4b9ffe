import { countFrom } from '@divit/domain/lists';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { TEST_TODAY } from '../support/defaults';
import { classWith, create, remove, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function offlinePhone() {
  const [teacher, made] = [await server.teacher(), classWith(['Ali Kurgu', 'Ece Taslak'])];
  await teacher.save(made.edits);
  const phone = await headlessPhone(server, await teacher.anotherToken());
  onTestFinished(phone.stop);
  phone.network = 'down';
  const reconnect = () => Object.assign(phone, { network: 'up' }).sync();
  const newStudent = (fullName) =>
    create('students', { classId: made.classId, number: 50, fullName });
  return { ...made, teacher, phone, reconnect, newStudent };
}
const signIn = async (phone, { email }) =>
  phone.session.signIn({
    ...(await server.nobody.post('/auth/code', { email })),
    code: await server.inbox.nextCode(email),
  });
const names = (students) => students.map(({ fullName }) => fullName).sort();
const keyLike = (phone, part) => [...phone.storage.values.keys()].find((key) => key.includes(part));

test('a student added offline survives failed retries and a restart, and arrives once', async () => {
  const { teacher, phone, reconnect, newStudent } = await offlinePhone();
  await phone.save(newStudent('Can Örnek'));
  await phone.sync();
  await phone.restart();
  expect(names(phone.records.all('students'))).toContain('Can Örnek');

  await reconnect();
  await phone.save(newStudent('Su Örnek'));
  await phone.sync();
  expect(names(await teacher.get('/students'))).toEqual([
    'Ali Kurgu',
    'Can Örnek',
    'Ece Taslak',
    'Su Örnek',
  ]);
  expect(keyLike(phone, 'outbox')).toBeUndefined();
});

test('a student deleted on another phone stays deleted, and the edit to her is listed with its text', async () => {
  const {
    teacher,
    phone,
    reconnect,
    newStudent,
    studentIds: [ali, ece],
  } = await offlinePhone();
  await phone.save(update('students', { id: ece, notes: 'Önce' }));
  await phone.save(update('students', { id: ali, notes: 'Gözlük kullanıyor' }));
  await phone.save(newStudent('Can Örnek'));
  await teacher.save([remove('students', { id: ali })]);
  await reconnect();
  await phone.restart();

  expect(await teacher.get('/students')).toMatchObject([
    { notes: 'Önce' },
    { fullName: 'Can Örnek' },
  ]);
  expect(phone.records.get('students', ali)).toBeUndefined();
  expect(phone.desk.ledger.notSaved.items.get()).toMatchObject([
    {
      about: ['7/A', 'Ali Kurgu'],
      change: { data: { notes: 'Gözlük kullanıyor' } },
      problem: { code: 'not_found', message: expect.stringMatching(/deleted/) },
    },
  ]);
});

test('edits made together are refused together', async () => {
  const { phone, newStudent } = await offlinePhone();
  await expect(phone.save([newStudent('Can Örnek'), newStudent(' ')])).rejects.toMatchObject({
    code: 'invalid',
  });
  expect(phone.records.all('students')).toHaveLength(2);
  expect(phone.desk.ledger.waitingCount()).toBe(0);
});

test('3 MB of one class opens offline after a restart, and no stored value reaches 1 MB', async () => {
  const {
    phone,
    reconnect,
    studentIds: [studentId],
  } = await offlinePhone();
  const notes = countFrom(1, 180).map((number) => `${number} ${'ğ😀'.repeat(3000)}`);
  await phone.save(
    notes.map((text) =>
      create('interviews', { studentId, date: TEST_TODAY, topic: 'Konu', notes: text }),
    ),
  );
  await reconnect();
  phone.network = 'down';
  await phone.restart();

  const sizes = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(3_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect([...phone.storage.values.values()].every((value) => value.isWellFormed())).toBe(true);
  expect(new Set(phone.records.all('interviews').map((row) => row.notes))).toEqual(new Set(notes));
});

test('with the phone’s storage full, an edit is refused in plain words and earlier ones still arrive', async () => {
  const { teacher, phone, reconnect, newStudent } = await offlinePhone();
  await phone.save(newStudent('Can Örnek'));
  phone.storage.full = true;
  await expect(phone.save(newStudent('Su Örnek'))).rejects.toMatchObject({ code: 'storage_full' });
  await reconnect();
  await phone.restart();
  await phone.sync();

  const expected = ['Ali Kurgu', 'Can Örnek', 'Ece Taslak'];
  expect(names(await teacher.get('/students'))).toEqual(expected);
  expect(names(phone.records.all('students'))).toEqual(expected);
});

test('any one damaged key is fetched again', async () => {
  const { phone, reconnect } = await offlinePhone();
  await reconnect();
  for (const key of [...phone.storage.values.keys()].filter((name) =>
    name.includes(phone.desk.userId),
  )) {
    for (const damage of ['{"tag":', '[]', 'null']) {
      phone.storage.values.set(key, damage);
      await phone.restart();
      await phone.sync();
      expect(names(phone.records.all('students'))).toEqual(['Ali Kurgu', 'Ece Taslak']);
      expect(phone.desk.ledger.profile.get().province).toBe('İzmir');
    }
  }
});

test('a damaged waiting edit is reported, and those behind it arrive', async () => {
  const { teacher, phone, reconnect, newStudent } = await offlinePhone();
  await phone.save(newStudent('Can Örnek'));
  await phone.save(newStudent('Su Örnek'));
  phone.storage.values.set(keyLike(phone, 'outbox/1'), '{"chan');
  await phone.restart();
  await reconnect();
  expect(names(await teacher.get('/students'))).toContain('Su Örnek');
  expect(phone.desk.ledger.notSaved.items.get()).toMatchObject([{ problem: { code: 'damaged' } }]);
});

test('on a shared phone, nothing of the first teacher’s is shown to the second or sent as hers', async () => {
  const [{ teacher, phone, reconnect, newStudent }, second] = [
    await offlinePhone(),
    await server.teacher(),
  ];
  await phone.save(newStudent('Can Örnek'));
  await server.query('delete from sessions where user_id = $1', [teacher.id]);
  await reconnect();
  expect(phone.desk).toBeNull();

  await signIn(phone, second);
  await phone.sync();
  expect([
    phone.records.all('students'),
    await second.get('/students'),
    phone.desk.ledger.notSaved.items.get(),
  ]).toEqual([[], [], []]);

  await phone.session.signOut();
  expect(keyLike(phone, second.id)).toBeUndefined();
  await signIn(phone, teacher);
  await phone.sync();
  expect(names(await phone.desk.server.get('/students'))).toContain('Can Örnek');
});

test('after she signs out with an edit unsent, the next teacher neither sees nor sends anything of hers', async () => {
  const [{ phone, newStudent }, second] = [await offlinePhone(), await server.teacher()];
  await phone.save(newStudent('Can Örnek'));
  await phone.session.signOut();
  expect([...phone.storage.values.keys()]).toEqual([]);

  phone.network = 'up';
  await signIn(phone, second);
  await phone.sync();
  expect(phone.desk.ledger.profile.get().email).toBe(second.email);
  expect([
    phone.records.all('classes'),
    phone.records.all('students'),
    await second.get('/students'),
    phone.desk.ledger.notSaved.items.get(),
  ]).toEqual([[], [], [], []]);
});

test('a teacher who keeps using the app stays signed in past her first token’s life', async () => {
  const { teacher, phone, reconnect } = await offlinePhone();
  for (let term = 0; term < 3; term++) {
    server.clock.advance(100 * DAY_MS);
    await reconnect();
    await phone.restart();
  }
  expect((await phone.desk.server.get('/me')).id).toBe(teacher.id);
  expect((await teacher.call('GET', '/me')).status).toBe(401);
});
