import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { classWith, create, put, remove, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** A phone that holds Ali, whom the server has, and Can, whom it has not. */
async function phoneWithUnsent(options) {
  const [teacher, made] = [await server.teacher(), classWith(['Ali Kurgu'])];
  await teacher.save(made.edits);
  const phone = await headlessPhone(server, await teacher.anotherToken(), options);
  onTestFinished(phone.stop);
  phone.network = 'down';
  await phone.save(
    create('students', { classId: made.classId, number: 50, fullName: 'Can Örnek' }),
  );
  const reconnect = () => Object.assign(phone, { network: 'up' }).sync();
  return { ...made, teacher, phone, reconnect };
}

const proofFor = async ({ email }) => ({
  ...(await server.nobody.post('/auth/code', { email })),
  code: await server.inbox.nextCode(email),
});

function failReadsOf({ storage }, part) {
  const { multiGet } = storage;
  return vi.spyOn(storage, 'multiGet').mockImplementation(async (keys) => {
    if (keys.some((key) => key.includes(part))) throw new Error('disk I/O error');
    return multiGet(keys);
  });
}

test.each([
  ['her records', (services) => vi.spyOn(services.storage, 'getAllKeys')],
  ['her papers', (services) => vi.spyOn(services, 'clearFiles')],
  ['her token', (services) => vi.spyOn(services.vault, 'clear')],
])(
  'a sign-out that is killed while removing %s is finished at the next start',
  async (_, spyOnStep) => {
    const { phone } = await phoneWithUnsent();
    const step = spyOnStep(phone.services).mockReturnValueOnce(new Promise(() => undefined));
    void phone.session.signOut();
    await expect.poll(() => step).toHaveBeenCalled();

    const clearFiles = (phone.services.clearFiles = vi.fn(async () => undefined));
    await phone.restart();
    expect([phone.desk, await phone.services.vault.read()]).toEqual([null, null]);
    expect([...phone.storage.values.keys()]).toEqual([]);
    expect(clearFiles).toHaveBeenCalled();
  },
);

test('a plus counts once when the app is killed just after its sync', async () => {
  const { phone, studentIds, teacher, reconnect } = await phoneWithUnsent();
  await phone.save(put('participation', { studentId: studentIds[0], date: '2026-03-04', plus: 1 }));
  const clearing = vi.spyOn(phone.storage, 'multiRemove');
  clearing.mockReturnValueOnce(new Promise(() => undefined));
  void reconnect();
  await expect.poll(() => clearing).toHaveBeenCalled();

  await Object.assign(phone, { network: 'down' }).restart();
  expect(phone.records.all('participation')).toMatchObject([{ plus: 1 }]);
  expect([...phone.storage.values.keys()].join()).not.toContain('outbox');
  expect(await teacher.get('/participation')).toMatchObject([{ plus: 1 }]);
});

test('a full phone signs out, says why it cannot sign in, and leaves her code good', async () => {
  const { teacher, phone } = await phoneWithUnsent();
  phone.storage.full = true;
  await phone.session.signOut();
  expect([...phone.storage.values.keys()]).toEqual([]);

  phone.network = 'up';
  const proof = await proofFor(teacher);
  await expect(phone.session.signIn(proof)).rejects.toMatchObject({ code: 'storage_full' });
  phone.storage.full = false;
  await phone.session.signIn(proof);
  await phone.restart();
  expect(phone.desk.userId).toBe(teacher.id);
});

test('unsent edits outlast an ended session, a restart and a full phone', async () => {
  const { teacher, phone, reconnect } = await phoneWithUnsent();
  await server.query('delete from sessions where user_id = $1', [teacher.id]);
  phone.storage.full = true;
  await reconnect();
  await phone.restart();
  expect(phone.desk).toBeNull();

  await phone.session.signIn(await proofFor(teacher));
  await phone.sync();
  expect(await phone.desk.server.get('/students')).toHaveLength(2);
});

test('a build for another server is given neither her token nor her records', async () => {
  const { phone } = await phoneWithUnsent();
  phone.services.serverUrl = 'https://other.example.test';
  await phone.restart();
  expect([phone.desk, await phone.services.vault.read()]).toEqual([null, null]);
});

test('records that storage will not read are fetched again, and unsent edits still arrive', async () => {
  const { phone, reconnect } = await phoneWithUnsent();
  failReadsOf(phone, 'buckets/');
  await phone.restart();
  await reconnect();
  expect(phone.records.all('students')).toHaveLength(2);
});

test('unsent edits that storage will not read are left alone until it does', async () => {
  const { teacher, phone, reconnect } = await phoneWithUnsent();
  const failing = failReadsOf(phone, 'outbox/');
  await phone.restart();
  expect(phone.session.endedBy.get()).toMatchObject({ code: 'storage_unreadable' });

  failing.mockRestore();
  await phone.restart();
  await reconnect();
  expect(await teacher.get('/students')).toHaveLength(2);
});

test('a 200 answer that is not Divit’s takes nothing from the phone', async () => {
  let foreign;
  const watched = (send) => async (call) => foreign ?? send(call);
  const { teacher, phone, reconnect } = await phoneWithUnsent({ watched });
  const answerWith = (body) =>
    (foreign = { status: 200, headers: { 'content-type': 'text/html' }, body });

  const unjudged = { verdicts: [], buckets: {}, manifest: {}, checkpoint: null, restored: false };
  for (const body of [
    '<h1>Erişim engellendi</h1>',
    { data: {} },
    { data: unjudged },
    { ok: true },
  ]) {
    answerWith(body);
    await reconnect();
    expect(phone.desk.courier.fault.get()).toMatchObject({ code: 'unreachable' });
    expect(phone.records.all('students')).toHaveLength(2);
  }
  await expect(phone.desk.server.send('DELETE', '/me')).rejects.toMatchObject({
    code: 'unreachable',
  });
  answerWith(Buffer.from('<h1>Erişim engellendi</h1>'));
  await expect(phone.desk.server.download('/me/export')).rejects.toMatchObject({
    code: 'unreachable',
  });

  foreign = undefined;
  await phone.sync();
  expect(await teacher.get('/students')).toHaveLength(2);
});

test('an edit under Not saved counts among what a sign-out would lose', async () => {
  const { teacher, phone, reconnect, studentIds } = await phoneWithUnsent();
  await phone.save(update('students', { id: studentIds[0], notes: 'Velisi aranacak' }));
  await teacher.save([remove('students', { id: studentIds[0] })]);
  await reconnect();
  expect([phone.desk.ledger.waitingCount(), phone.desk.undecidedCount()]).toEqual([0, 1]);
});

test('where only WebSockets are blocked she is online, and hears from her other phone', async () => {
  const { teacher, phone, classId } = await phoneWithUnsent();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const opened = vi.spyOn(phone.services, 'openSocket');
  phone.network = 'up';
  await phone.restart();
  const states = [];
  phone.desk.online$.onChange(({ value }) => states.push(value));
  async function socketFailsAgain() {
    opened.mock.lastCall[0].onDown(false);
    vi.advanceTimersByTime(20_000);
    await phone.sync();
  }

  await socketFailsAgain();
  expect(states).toEqual([]);
  phone.network = 'down';
  await socketFailsAgain();
  phone.network = 'up';
  await socketFailsAgain();
  expect(states).toEqual([false, true]);

  await teacher.save([create('students', { classId, number: 51, fullName: 'Su Örnek' })]);
  vi.advanceTimersByTime(20_000);
  await expect.poll(() => phone.records.all('students')).toHaveLength(3);
});
