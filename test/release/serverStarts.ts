import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@divit/dev/server/postgres';
import { callerAt, freshAddress } from '../support/caller';
import { TEST_PROFILE } from '../support/defaults';
import { startInbox } from '../support/inbox';
import { startServerProcess } from '../support/serverProcess';

// Starts the built server on an empty database with only the required settings, and uses both workers.

const database = `divit_test_${randomBytes(6).toString('hex')}`;
const inbox = await startInbox();
const server = await startServerProcess({
  DATABASE_URL: await ensureDatabase(database),
  SMTP_URL: inbox.url,
  MAIL_FROM: 'divit@example.test',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  PUBLIC_URL: 'https://divit.example.test',
  PORT: '0',
});

try {
  const [nobody, email] = [callerAt(server.url), freshAddress()];
  const { challengeId } = await nobody.post('/auth/code', { email });
  const { token } = await nobody.post('/auth/signin', {
    challengeId,
    code: await inbox.nextCode(email),
    createAccount: true,
  });
  const teacher = callerAt(server.url, token);
  assert.deepEqual(await teacher.get('/forum/topics'), []);

  const preview = await teacher.upload('/rosters/preview', 'list.txt', '12;Ali Kurgu');
  assert.equal(preview.data.classes[0].students[0].number, 12);

  await teacher.put('/me', TEST_PROFILE);
  await teacher.post('/requests', {
    type: 'groupReport',
    params: { meetingType: 'subjectGroup', term: 'first' },
  });
  assert.equal((await inbox.next(email)).attachments.length, 2);
  console.log('The built server signs a teacher in, reads a roster and mails a paper.');
} finally {
  const exitCode = await server.stop();
  await Promise.all([inbox.stop(), dropDatabase(database)]);
  assert.equal(exitCode, 0);
}
