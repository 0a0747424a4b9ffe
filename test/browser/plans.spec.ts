import { importOutcomes, makeOutcomes, outcomesCsv } from '../support/outcomes';
import { docxText, pdfText } from '../support/paperText';
import { expect, test } from './support/fixtures';

// Tests share a server, so each has a course of its own.
async function teacherOf(server, course, { count = 36, ...profile } = {}) {
  const outcomes = count > 0 ? await importOutcomes(server, count, course) : [];
  return { outcomes, teacher: await server.teacher({ subjects: [course], ...profile }) };
}

async function chooseFile(device, button, contents) {
  const chooser = device.page.waitForEvent('filechooser');
  await device.tap(button);
  await (
    await chooser
  ).setFiles({ name: 'k.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

const preview = (device) => device.page.frameLocator('iframe[title]').locator('body');

test('acceptance check 2: a plan is blocked until the principal is named, then arrives by e-mail', async ({
  server,
  open,
}) => {
  const { teacher, outcomes } = await teacherOf(
    server,
    { subject: 'Geometri', grade: 8 },
    { principalName: '' },
  );
  const device = await open(teacher);
  await device.tap('Documents', 'tab');
  await device.text('Annual plan').click();
  await device.tap('Send plan by e-mail');
  await expect(device.text('Complete your profile first')).toBeVisible();
  expect(await teacher.get('/requests')).toEqual([]);

  await device.tap('Open Profile');
  await device.fill('Principal name', 'İlker Şablon');
  await device.tap('Save');
  await device.tap('Send plan by e-mail');
  await expect(device.page.getByText(`Sent to ${teacher.email}`)).toBeVisible();
  expect(await teacher.get('/requests')).toMatchObject([{ type: 'annualPlan', status: 'sent' }]);

  const { subject, text, attachments } = await server.inbox.next(teacher.email);
  const attached = (ending) =>
    attachments.find(({ filename }) => filename.endsWith(ending)).content;
  const files = [await docxText(attached('.docx')), await pdfText(attached('.pdf'))];
  for (const fact of ['Bilim Ortaokulu', 'İlker Şablon', '2025-2026']) {
    for (const part of [subject, text, ...files]) expect(part).toContain(fact);
  }
  for (const file of files) expect(outcomes.filter((one) => !file.includes(one.text))).toEqual([]);
});

test('with no signal she finds an outcome, moves it, undoes a slip, and the lesson plan follows', async ({
  server,
  open,
}) => {
  const { teacher } = await teacherOf(server, { subject: 'Cebir', grade: 7 });
  const device = await open(teacher, { path: '/annual-plan' });
  await device.text('This week · Week 23 · 2–6 March').click();
  await expect(device.text('This week')).toBeInViewport();
  await device.goOffline();
  await device.page.reload();

  await device.byRole('searchbox', 'Search outcomes').fill('k.7.1.2 cozum');
  for (const week of [23, 9]) {
    await device.tap('Move K.7.1.2');
    await device.byRole('searchbox', 'Search').fill(`week ${week}`);
    await device.page.getByRole('radio', { name: `Week ${week}` }).click();
    await expect(device.text(`Moved to week ${week}.`)).toBeVisible();
  }
  await device.tap('Undo');
  await expect(device.byRole('heading', 'Week 23')).toBeVisible();

  await device.tap('More actions');
  await device.tap('Weekly lesson plan');
  await device.text('Materials and resources').click();
  await device.fill('Materials and resources', 'Cebir karoları');
  await device.tap('Save');
  await device.tap('Preview');
  await expect(preview(device)).toContainText(/23\. Hafta[^]*K\.7\.1\.2 [^]*Cebir karoları/);

  await device.goOnline();
  await expect
    .poll(() => teacher.get('/course-plans'))
    .toMatchObject([{ materials: 'Cebir karoları' }]);
});

test('she brings her own outcomes from a file for a subject that the server lacks', async ({
  server,
  open,
}) => {
  const { teacher } = await teacherOf(server, { subject: 'Satranç', grade: 5 }, { count: 0 });
  const device = await open(teacher, { path: '/annual-plan' });
  await device.tap('Bring my own outcomes');
  await device.fill('Paste outcomes', 'Week 50: Rok yapar.');
  await expect(device.page.getByText('Row 1: The week “Week 50” cannot be used.')).toBeVisible();
  await expect(device.byRole('button', 'Use these outcomes')).toBeDisabled();

  await chooseFile(
    device,
    'Choose an Excel or CSV file',
    'Kod;Kazanım\nS.1;Taşları dizer.\nS.2;Rok yapar.',
  );
  await device.tap('Use these outcomes');
  await device.tap('Edit S.1');
  await device.fill('Outcome', 'Tahtayı kurar.');
  await device.tap('Save');
  await device.tap('Increase Weekly hours');
  await device.tap('Preview');
  await expect(preview(device)).toContainText(/toplam 37 saat[^]*Tahtayı kurar\.[^]*Rok yapar\./);
});

test('an administrator previews a file, imports it and mends an outcome, and a teacher sees it', async ({
  server,
  open,
}) => {
  const course = { subject: 'Astronomi', grade: 10 };
  const admin = await open(await server.admin(), { path: '/admin/outcomes' });
  await admin.tap('Import a file');
  await chooseFile(admin, 'Choose a file', outcomesCsv(makeOutcomes(3, course)));
  await expect(admin.text('New: 3')).toBeVisible();
  await admin.tap('Import');
  await expect(admin.text('The outcomes of 1 course were replaced.')).toBeVisible();
  await admin.page.getByRole('button', { name: 'Astronomi · Grade 10' }).click();
  await admin.tap('Edit K.10.1.1');
  await admin.fill('Outcome', 'Takımyıldızları tanır.');
  await admin.tap('Save');
  await expect(admin.byRole('button', 'Save')).toBeHidden();

  const device = await open(await server.teacher(), { path: '/annual-plan' });
  await device.tap('Subject and grade: Matematik · Grade 7');
  const choices = device.page.getByRole('dialog').getByRole('radio');
  await expect(choices.first()).toContainText('Matematik · Grade 7');
  await choices.filter({ hasText: 'Astronomi' }).click();
  await expect(device.text('Takımyıldızları tanır.')).toBeVisible();
});

test('a plan that she has never opened is there with no signal', async ({ server, open }) => {
  const course = { subject: 'Müzik', grade: 5 };
  const [first] = await importOutcomes(server, 3, course);
  const device = await open(await server.teacher({ subjects: [course] }), { path: '/documents' });
  await device.page.waitForFunction(
    (code) => Object.values(localStorage).some((kept) => kept.includes(code)),
    first.code,
  );
  await device.goOffline();

  await device.tap(/Annual plan/);
  await expect(device.text(first.code)).toBeVisible();
});
