import { randomUUID } from 'node:crypto';
import { countFrom } from '@divit/domain/lists';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { callerAt, freshAddress } from '../support/caller';
import { classWith } from '../support/edits';
import { startTestServer } from '../support/server';

let server, teacher;
beforeAll(async () => {
  server = await startTestServer({
    now: '2026-03-02T00:30:00+03:00',
    settings: { PROCESS_ROLE: 'api' },
  });
  teacher = await server.teacher();
});
afterAll(() => server.stop());

const askForCode = (email) => server.nobody.call('POST', '/auth/code', { email });

test('at 00:30 in Istanbul, today is Istanbul’s day though UTC is still on the day before', async () => {
  const {
    studentIds: [studentId],
    edits,
  } = classWith(['Ali Kurgu']);
  await teacher.save(edits);
  const measure = (date) =>
    teacher.call('POST', '/measurements', { studentId, date, heightCm: 150, weightKg: 45 });
  expect((await measure('2026-03-02')).data.date).toBe('2026-03-02');
  expect((await measure('2026-03-03')).error.fields).toEqual({
    date: 'A measurement cannot be dated in the future.',
  });
});

test('one address gets five codes, while sixty teachers behind one router all get theirs', async () => {
  const email = freshAddress();
  const repeated = await Promise.all(countFrom(1, 12).map(() => askForCode(email)));
  expect(repeated.filter(({ status }) => status === 200)).toHaveLength(5);

  const staffRoom = await Promise.all(countFrom(1, 60).map(() => askForCode(freshAddress())));
  expect(new Set(staffRoom.map(({ status }) => status))).toEqual(new Set([200]));
});

test('no code is stored, and neither it nor the address is logged', async () => {
  const email = freshAddress();
  await askForCode(email);
  const code = await server.inbox.nextCode(email);
  expect(JSON.stringify(await server.query('select * from challenges'))).not.toContain(code);
  expect(server.logLines.join()).not.toMatch(new RegExp(`"${code}"|${email}`));
});

test('a token that was tampered with is refused', async () => {
  const [header, claims, signature] = teacher.token.split('.');
  const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const promoted = encoded({ ...JSON.parse(Buffer.from(claims, 'base64url')), isAdmin: true });
  for (const token of [
    `${header}.${promoted}.${signature}`,
    `${encoded({ alg: 'none' })}.${claims}.`,
  ]) {
    expect((await callerAt(server.url, token).call('GET', '/me')).status).toBe(401);
  }
});

test('a body that is too large or too deep is refused with its limit', async () => {
  const large = await teacher.call('PUT', '/me', { schoolName: 'a'.repeat(2_100_000) });
  expect(large).toMatchObject({
    status: 413,
    error: { message: 'The request is larger than 2 MB.' },
  });
  const deep = await teacher.call('PUT', '/me', {
    subjects: JSON.parse('['.repeat(500) + ']'.repeat(500)),
  });
  expect(deep).toMatchObject({
    status: 400,
    error: { message: 'The request is nested more than 16 levels deep.' },
  });
});

test('an account’s limit of classes holds when two batches come at once', async () => {
  const busy = await server.teacher();
  const batch = () => busy.sync(countFrom(1, 300).flatMap(() => classWith([]).edits));
  const verdicts = (await Promise.all([batch(), batch()])).flatMap((answer) => answer.verdicts);
  expect(verdicts.filter(({ error }) => error?.code === 'account_full')).toHaveLength(100);
  expect(await busy.get('/classes')).toHaveLength(500);
});

test('an app that is too old is told to update', async () => {
  const answer = await teacher.call(
    'POST',
    '/sync',
    { launchId: randomUUID() },
    { 'x-divit-format': '0' },
  );
  expect(answer).toMatchObject({ status: 426, error: { code: 'app_too_old' } });
});

test('answers demand https, are never cached, and carry the id that the log has', async () => {
  const { headers } = await teacher.call('GET', '/me');
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
  expect(headers.get('cache-control')).toBe('no-store');
  await expect.poll(() => server.logLines.join()).toContain(headers.get('x-request-id'));
});

test('a change takes the body and the verb of its route', async () => {
  await teacher.save([
    { kind: 'classes', op: 'create', data: { name: '8/B', grade: 8, subject: 'Müzik' } },
    { kind: 'me', op: 'put', data: { province: 'Van' } },
    { kind: 'me', op: 'update', data: { district: 'Erciş' } },
  ]);
  expect(await teacher.get('/classes')).toContainEqual(expect.objectContaining({ name: '8/B' }));
  expect(await teacher.get('/me')).toMatchObject({ province: 'Van', district: 'Erciş' });
});

test('a socket takes its token and its language from the handshake’s headers', async () => {
  const socket = io(server.url, {
    forceNew: true,
    extraHeaders: { authorization: `Bearer ${teacher.token}`, 'accept-language': 'en-GB,en;q=0.9' },
  });
  onTestFinished(() => void socket.close());
  const { error } = await socket.emitWithAck('message:send', {});
  expect(error).toMatchObject({ code: 'invalid', message: 'This is required.' });
});

test('a file keeps its Turkish name, whether or not the phone percent-encodes it', async () => {
  const [admin, title] = [await server.admin(), '%100 Sınıf Listesi'];
  for (const name of [`${title}.txt`, encodeURIComponent(`${title}.txt`)]) {
    expect((await admin.upload('/admin/library-files', name, 'Liste')).data).toMatchObject({
      title,
    });
  }
});
