import { expect, test } from 'vitest';
import { callerAt, freshAddress } from '../support/caller';
import { onBothServers } from './bothServers';

onBothServers('signing in', (server) => {
  async function askForCode(email = freshAddress()) {
    const { challengeId } = await server.nobody.post('/auth/code', { email });
    return {
      challengeId,
      code: await server.inbox.nextCode(email.trim().toLowerCase()),
      createAccount: true,
    };
  }
  const signIn = (attempt) => server.nobody.call('POST', '/auth/signin', attempt);
  const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

  test('an unknown address is told so, and its code can then create the account, once', async () => {
    const attempt = await askForCode();
    expect(await signIn({ ...attempt, createAccount: false })).toMatchObject({
      status: 404,
      error: { code: 'account_missing' },
    });

    const me = await callerAt(server.url, (await signIn(attempt)).data.token).get('/me');
    expect(me).toMatchObject({
      docEmail: me.email,
      displayName: '',
      isAdmin: false,
      language: 'en',
    });
    expect((await signIn(attempt)).error.code).toBe('code_expired');
  });

  test('an address typed with capitals and a space reaches the same account', async () => {
    const teacher = await server.teacher();
    const { data } = await signIn(await askForCode(` ${teacher.email.toUpperCase()}`));
    expect((await callerAt(server.url, data.token).get('/me')).id).toBe(teacher.id);
  });

  test('only five guesses count, even when twenty come at once', async () => {
    const attempt = await askForCode();
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => signIn({ ...attempt, code: otherThan(attempt.code) })),
    );
    expect(guesses.filter(({ error }) => error.code === 'code_wrong')).toHaveLength(5);
    expect((await signIn(attempt)).error.code).toBe('code_expired');
  });

  test('a code is no good after ten minutes', async () => {
    const attempt = await askForCode();
    server.clock.advance(10 * 60_000);
    expect((await signIn(attempt)).error.code).toBe('code_expired');
  });

  test('signing out ends that session and no other', async () => {
    const teacher = await server.teacher();
    const otherPhone = callerAt(server.url, await teacher.anotherToken());
    await teacher.post('/auth/signout');
    expect((await teacher.call('GET', '/me')).status).toBe(401);
    expect((await otherPhone.call('GET', '/me')).status).toBe(200);
  });

  test('saving the profile cannot make her an admin or redirect her documents', async () => {
    const teacher = await server.teacher();
    const saved = await teacher.put('/me', {
      schoolName: ' Yeni  Okul ',
      isAdmin: true,
      docEmail: freshAddress(),
    });
    expect(saved).toMatchObject({
      schoolName: 'Yeni Okul',
      province: 'İzmir',
      isAdmin: false,
      docEmail: teacher.email,
    });
  });

  test('a new address for documents counts once its own code is entered, by her', async () => {
    const [teacher, stranger, email] = [
      await server.teacher(),
      await server.teacher(),
      freshAddress(),
    ];
    const proof = {
      ...(await teacher.post('/me/doc-email', { email })),
      code: await server.inbox.nextCode(email),
    };
    expect((await teacher.get('/me')).docEmail).toBe(teacher.email);
    expect((await stranger.call('PUT', '/me/doc-email', proof)).status).toBe(400);
    expect((await signIn({ ...proof, createAccount: true })).status).toBe(400);
    expect((await teacher.put('/me/doc-email', proof)).docEmail).toBe(email);
  });

  test('a refusal names the field, in the language asked for', async () => {
    const answer = await server.nobody.call(
      'POST',
      '/auth/code',
      { email: 'x' },
      { 'accept-language': 'tr' },
    );
    expect(answer).toMatchObject({
      status: 400,
      error: { fields: { email: 'Geçerli bir e-posta adresi girin.' } },
    });
  });
});
