import { freshAddress } from '../support/caller';
import { expect, test } from './support/fixtures';

async function enterCode(phone, server, email) {
  await phone.tap('Sign in');
  await phone.fill('E-mail address', email);
  await phone.tap('Send code');
  await phone.fill('Code', await server.inbox.nextCode(email));
  await phone.tap('Continue');
}

test('a newcomer creates an account, fills in her profile and reaches Home', async ({
  open,
  server,
}) => {
  const [phone, email] = [await open(), freshAddress()];
  await enterCode(phone, server, email);
  await expect(phone.text(`There is no account for ${email} yet.`)).toBeVisible();
  // Her code runs out while she reads the terms.
  await server.query(`update challenges set expires_at = '2020-01-01' where email = $1`, [email]);
  await phone.tap('Create account');
  await phone.tap('Send a new code');
  await expect(phone.text('A new code is on its way.')).toBeVisible();
  await phone.fill('Code', await server.inbox.nextCode(email));
  await phone.tap('Continue');
  await phone.tap('Create account');

  await phone.tap('Sign out');
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.tap('Cancel');
  await phone.tap('Save');
  await expect(phone.text('This is required.')).toBeVisible();
  await phone.fill('Display name', 'Işıl Kurgu');
  await phone.tap('Province: Choose');
  await phone.byRole('searchbox', 'Search or type your own').fill('igdir');
  await phone.tap('Iğdır', 'radio');
  await phone.tap('Add subject');
  await phone.tap('Subject: Choose');
  await phone.tap('Biyoloji', 'radio');
  await phone.tap('Grade 9', 'checkbox');
  await phone.tap('Add');
  await phone.tap('Save');

  await expect(phone.byRole('tab', 'Classes')).toHaveAttribute('aria-selected', 'true');
  await expect
    .poll(() => server.query('select province, subjects from users where email = $1', [email]))
    .toEqual([{ province: 'Iğdır', subjects: [{ subject: 'Biyoloji', grade: 9 }] }]);
});

test('cancelling stays on Sign-in with a message, and a known address goes straight Home', async ({
  open,
  server,
}) => {
  const [phone, teacher] = [await open(), await server.teacher()];
  await phone.tap('Sign in');
  await phone.tap('Cancel');
  await expect(phone.text('Sign-in was cancelled.')).toBeVisible();
  await enterCode(phone, server, teacher.email);
  await expect(phone.byRole('tab', 'Classes')).toBeVisible();
});

test('a sixth code in a row shows the server’s refusal', async ({ open, server }) => {
  const [phone, email] = [await open(), freshAddress()];
  for (let asked = 0; asked < 5; asked++) await server.nobody.post('/auth/code', { email });
  await phone.tap('Sign in');
  await phone.fill('E-mail address', email);
  await phone.tap('Send code');
  await expect(phone.text('That was too many attempts. Try again in 15 minutes.')).toBeVisible();
});

test('a session that the server has ended returns to Sign-in', async ({ open, server }) => {
  const teacher = await server.teacher();
  const phone = await open(teacher);
  await expect(phone.byRole('tab', 'Classes')).toBeVisible();
  // Closed first, or a call still under way could hear it before the restart does.
  await phone.page.goto('about:blank');
  await server.query('delete from sessions where user_id = $1', [teacher.id]);
  await phone.page.goto('/');
  await expect(phone.text('Your session has ended. Sign in again.')).toBeVisible();
});

test('leaving a half-filled profile asks first, and signing out leaves nothing of hers', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher();
  const phone = await open(teacher, { path: '/more' });
  await phone.tap(/^Profile/);
  await phone.fill('School name', 'Başka Okul');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.byRole('textbox', 'School name')).toHaveValue('Başka Okul');

  await phone.tap('Sign out');
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.byRole('button', 'Sign in')).toBeVisible();
  await expect.poll(() => phone.page.evaluate('Object.keys(localStorage)')).toEqual([]);
});

test('a new address for documents is confirmed by its code', async ({ open, server }) => {
  const [teacher, email] = [await server.teacher(), freshAddress()];
  const phone = await open(teacher, { path: '/profile' });
  await phone.tap(/E-mail for documents/);
  await phone.fill('E-mail address', email);
  await phone.tap('Send code');
  await phone.fill('Code', await server.inbox.nextCode(email));
  await phone.tap('Continue');
  await expect(phone.text(email)).toBeVisible();
  expect((await teacher.get('/me')).docEmail).toBe(email);
});

test('the language switch changes the screens and the papers, and is remembered', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher({ language: 'en' });
  const phone = await open(teacher, { path: '/more' });
  await phone.tap('Türkçe', 'radio');
  await expect.poll(async () => (await teacher.get('/me')).language).toBe('tr');
  await phone.page.reload();
  await expect(phone.byRole('tab', 'Sınıflar')).toBeVisible();
});
