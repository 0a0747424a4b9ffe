import { classWith } from '../support/edits';
import { expect, test } from './support/fixtures';

test('acceptance check 12: deleting her data takes her classes, and her posts show Former member', async ({
  open,
  server,
}) => {
  const [teacher, colleague] = [
    await server.teacher({ displayName: 'Ayşe Giden' }),
    await server.teacher(),
  ];
  await teacher.save(classWith(['Ali Kurgu']).edits);
  await teacher.post('/forum/topics', {
    category: 'general',
    title: 'Ayrılmadan önce',
    body: 'Hoşça kalın',
  });
  const [phone, tablet] = [await open(teacher, { path: '/profile' }), await open(teacher)];
  await expect(tablet.text('7/A')).toBeVisible();

  await phone.tap(/^Delete my data/);
  await expect(phone.text('Keep a copy first')).toBeVisible();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export my data'),
  ]);
  expect(download.suggestedFilename()).toBe('divit-2026-03-04.zip');
  await phone.tap('Delete my data');
  await phone.tap('Delete for good');

  for (const device of [phone, tablet]) {
    await expect(device.text('This account has been deleted.')).toBeVisible();
    await expect.poll(() => device.page.evaluate('Object.keys(localStorage)')).toEqual([]);
  }
  expect(await server.query('select from classes where owner_id = $1', [teacher.id])).toEqual([]);
  const forum = await open(colleague, { path: '/forum' });
  await expect(forum.byRole('button', /Ayrılmadan önce/)).toContainText('Former member');
});

test('someone without the app deletes her account on the web page, by e-mailed code', async ({
  page,
  server,
}) => {
  const teacher = await server.teacher();
  await page.goto(`${server.url}/delete-account?lang=en`);
  await page.getByRole('textbox').fill(teacher.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await server.inbox.nextCode(teacher.email);

  await page.getByRole('textbox').fill('<b>');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('alert')).toHaveText('The code has 8 digits.');
  await page.getByRole('textbox').fill(code);
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('status')).toHaveText(
    'Your account and its records have been deleted.',
  );
  expect((await teacher.call('GET', '/me')).error.code).toBe('account_deleted');
});

test('she can sign her other devices out', async ({ open, server }) => {
  const teacher = await server.teacher();
  const [lost, phone] = [await open(teacher), await open(teacher, { path: '/devices' })];
  await expect(lost.byRole('tab', 'Classes')).toBeVisible();
  await phone.tap('Sign out the other devices');
  await phone.tap('Sign out');
  await expect(lost.text('Your session has ended. Sign in again.')).toBeVisible();
  await expect(phone.page.getByText(/^Signed in /)).toHaveCount(1);
});
