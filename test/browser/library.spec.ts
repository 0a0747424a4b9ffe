import { docxText } from '../support/paperText';
import { startTestServer } from '../support/server';
import { shelveMany } from '../support/shelveMany';
import { expect, test } from './support/fixtures';

const QUEUED = 'Queued. It will be sent when you are back online.';
const preview = (phone) => phone.page.frameLocator('iframe[title]').locator('body');
const listIsKept = (phone) =>
  phone.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('library-files')),
  );

test('acceptance check 9: two library files sent offline show as queued, then arrive in one mail', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher();
  const phone = await open(teacher);
  await listIsKept(phone);
  await phone.goOffline();
  await phone.page.goto('/library');

  await phone.byRole('searchbox', 'Search files').fill('IZIN');
  await phone.tap('Parental Consent Form', 'checkbox');
  await phone.tap('Clear');
  await phone.tap('Plans', 'radio');
  await phone.tap('Make-up Plan', 'checkbox');
  await phone.tap('Send selected');
  await expect(phone.text(QUEUED)).toBeVisible();
  expect(await teacher.get('/requests')).toEqual([]);

  await phone.goOnline();
  await expect(phone.text(`Sent to ${teacher.email}`)).toBeVisible({ timeout: 45_000 });
  const { attachments } = await server.inbox.next(teacher.email);
  expect(attachments.map(({ filename }) => filename)).toEqual([
    'Veli-Izin-Belgesi.docx',
    'Telafi-Plani.docx',
  ]);
  for (const { content } of attachments) expect(docxText(content)).toContain('BİLİM ORTAOKULU');
  expect(await teacher.get('/requests')).toHaveLength(1);
});

test('minutes edited offline survive a restart, and show in the preview and the mail', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher({ language: 'en', colleagues: ['Can Deneme'] });
  const phone = await open(teacher, { path: '/group-report?term=first' });
  await phone.tap(/^Meeting details/);
  await phone.goOffline();
  await phone.fill('Place', 'Staff room');
  await phone.tap('Save');
  await phone.tap('Remove Values education');
  await phone.tap('Add agenda item');
  await phone.fill('Title', 'Pi Day');
  await phone.fill('Discussion', 'A fair was proposed.');
  await phone.tap('Save');
  await phone.tap('Reorder');
  await phone.tap('Move up Pi Day');
  await expect(phone.byRole('button', /^15 Pi Day/)).toBeVisible();

  await phone.page.reload();
  await phone.tap('Preview');
  await expect(preview(phone)).toContainText('15. Pi Day');
  await phone.tap('Back');
  await phone.tap('Send sample by e-mail');
  await expect(phone.text(QUEUED)).toBeVisible();
  await phone.goOnline();

  const { attachments } = await server.inbox.next(teacher.email);
  const text = docxText(attachments.find(({ filename }) => filename.endsWith('.docx')).content);
  expect(text).toMatch(/Staff room.*Can Deneme.*15\. Pi Day A fair was proposed\./);
  expect(text).not.toContain('Values education');
});

test.describe('with shared content of its own', () => {
  let server;
  test.beforeAll(async () => void (server = await startTestServer()));
  test.afterAll(() => server.stop());

  test('an admin is told of an unknown placeholder, previews her wording, and a teacher sees it', async ({
    open,
  }) => {
    const desk = await open(await server.admin(), { server, path: '/admin/templates' });
    await desk.tap(/^(?!Remove).*Opening and roll call/);
    await desk.fill('Discussion (Turkish)', '{{okul}} salonunda açıldı.');
    await desk.tap('Save');
    await expect(desk.page.getByText('Unknown placeholder: {{okul}}.')).toBeVisible();
    await desk.fill('Discussion (Turkish)', '{{schoolName}} salonunda açıldı.');
    await desk.tap('Preview', 'tab');
    await expect(preview(desk)).toContainText('Bilim Ortaokulu salonunda açıldı.');
    await desk.tap('Save');
    await expect(desk.byRole('button', 'Add item')).toBeVisible();

    const teacher = await server.teacher({ schoolName: 'Deneme Lisesi' });
    const phone = await open(teacher, { server, path: '/group-report?term=first' });
    await expect(phone.text('Deneme Lisesi salonunda açıldı.')).toBeVisible();
  });

  test('an admin uploads a plan that teachers then find, retitles it and removes it', async ({
    open,
  }) => {
    const desk = await open(await server.admin(), { server, path: '/admin/library' });
    await desk.tap('Additional plans', 'radio');
    const chooser = desk.page.waitForEvent('filechooser');
    await desk.tap('Upload a file');
    await (
      await chooser
    ).setFiles({
      name: 'Aile_Katılım Planı.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF'),
    });
    await desk.fill('Tags (Turkish)', 'veli, okul öncesi');
    await desk.tap('Upload');
    await desk.tap(/^(?!Remove).*Aile Katılım Planı/);
    await desk.fill('Title (English)', 'A Plan for Families');
    await desk.tap('Save');
    await expect(desk.byRole('button', /^(?!Remove).*A Plan for Families/)).toBeVisible();

    const phone = await open(await server.teacher(), { server, path: '/additional-plans' });
    await phone.tap('Details of A Plan for Families');
    await expect(phone.text('okul öncesi')).toBeVisible();
    await expect(phone.text('Annual Plan Template')).toBeHidden();

    await desk.tap('Remove A Plan for Families');
    await desk.tap('Delete');
    await expect(desk.text('A Plan for Families')).toBeHidden();
  });

  test('a library too long to keep is searched on the server, and in part when offline', async ({
    open,
  }) => {
    await shelveMany(
      server,
      Array.from({ length: 520 }, (_, at) => `Zarf ${at}`),
    );
    const phone = await open(await server.teacher(), { server, path: '/library?q=zarf 519' });
    await expect(phone.byRole('checkbox', 'Zarf 519')).toBeVisible();
    await phone.goOffline();
    await phone.byRole('searchbox', 'Search files').fill('zarf 123');
    await expect(phone.byRole('checkbox', 'Zarf 123')).toBeVisible();
    await expect(
      phone.text('Without a connection, only the first 500 files can be searched.'),
    ).toBeVisible();
  });
});
