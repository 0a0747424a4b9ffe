import { countFrom } from '@divit/domain/lists';
import { renderHtml } from '@divit/domain/papers/html/renderHtml';
import { TEST_MONDAY } from '../support/defaults';
import { classWith, create, put } from '../support/edits';
import { paperPages, pdfPages } from '../support/paperText';
import { answering, MINUTES_REQUEST } from '../support/requests';
import {
  classSheet,
  everyBlock,
  paperOf,
  proseOf,
  pupilName,
  sheetOf,
} from '../support/samplePapers';
import { expect, test } from './support/fixtures';

const paperPath = (form, params) =>
  `/paper?${new URLSearchParams({ form, with: JSON.stringify(params) })}`;

async function printed(page, html) {
  await page.setContent(html);
  return pdfPages(await page.pdf({ preferCSSPageSize: true }));
}

async function teacherWithChecklist(server) {
  const teacher = await server.teacher();
  const { classId, studentIds, edits } = classWith(['<b>Ö&Ç</b>', 'Kâmil Işık Çağrı', 'Ali Kurgu']);
  const week = { classId, weekStart: TEST_MONDAY };
  const item = create('homework-items', { ...week, title: 'Kesirler' });
  const mark = put('marks', {
    homeworkId: item.data.id,
    studentId: studentIds[0],
    status: 'partial',
  });
  await teacher.save([...edits, item, mark]);
  return { teacher, classId, path: paperPath('checklist', week) };
}

test('offline, a paper is previewed filled or blank, printed on one A4 page and shared', async ({
  server,
  open,
  page,
}) => {
  const { teacher, classId, path } = await teacherWithChecklist(server);
  const phone = await open(teacher, { path });
  const firstRow = phone.page
    .frameLocator('iframe[title]')
    .getByRole('row', { name: '<b>Ö&Ç</b>' });
  await expect(firstRow).toContainText('±');
  await phone.goOffline();

  await phone.tap('Print');
  const pages = await printed(
    page,
    await phone.page.locator('#print-frame').getAttribute('srcdoc'),
  );
  expect(pages).toMatchObject([
    { width: 842, height: 595, text: expect.stringContaining('<b>Ö&Ç</b> ±') },
  ]);

  await phone.tap('Blank', 'radio');
  await expect(firstRow).not.toContainText('±');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  expect(download.suggestedFilename()).toMatch(/^7-A-.*Odev-Kontrol-Cizelgesi/);

  await teacher.delete(`/classes/${classId}`);
  await phone.goOnline();
  await expect(phone.text('Nothing here')).toBeVisible();
});

test('a browser prints the same pages as the PDF, with nothing run into the footer', async ({
  page,
}) => {
  const paper = paperOf(
    sheetOf(everyBlock(proseOf(3000))),
    classSheet(60, 20, 60),
    classSheet(35, 10),
    sheetOf(everyBlock('W'.repeat(300))),
  );
  const outline = (pages) =>
    pages.map(({ width, text }) => [width, text.match(/ADI SOYADI|Çağrı[\d ]+|Sayfa \S+/g)]);
  expect(outline(await printed(page, renderHtml(paper)))).toEqual(outline(await paperPages(paper)));

  const overruns = await page
    .locator('footer')
    .evaluateAll((footers) =>
      footers
        .filter(
          (footer) =>
            footer.previousElementSibling.getBoundingClientRect().bottom >
            footer.getBoundingClientRect().top,
        )
        .map((footer) => footer.textContent),
    );
  expect(overruns).toEqual([]);

  const fromPhone = await printed(page, renderHtml(paper, { oneFeed: true }));
  expect(new Set(fromPhone.map(({ width }) => width))).toEqual(new Set([595]));
  expect(fromPhone.map(({ text }) => text).join()).toContain(pupilName(60));
});

test('a request made offline with a double tap is queued once, fails with its reason and is sent again', async ({
  server,
  open,
}) => {
  const { teacher, path } = await teacherWithChecklist(server);
  const phone = await open(teacher, { path });
  await expect(phone.byRole('button', 'E-mail checklist')).toBeVisible();
  await phone.goOffline();
  await phone.byRole('button', 'E-mail checklist').dblclick();
  await expect(phone.text('Queued. It will be sent when you are back online.')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Documents', 'tab');
  await phone.text('Requests').click();
  await expect(phone.page.getByText('Homework checklist · 7/A')).toHaveCount(1);
  await expect(phone.text('Queued')).toBeVisible();

  const accept = server.inbox.beforeAccepting;
  server.inbox.beforeAccepting = answering(552);
  await phone.goOnline();
  await expect(phone.page.getByText('your mailbox is full'))
    .toBeVisible()
    .finally(() => (server.inbox.beforeAccepting = accept));

  await phone.tap('Send again');
  await expect(phone.text('Sent')).toBeVisible();
  await expect(phone.text('18 of 20 requests left today')).toBeVisible();
  expect((await teacher.get('/requests')).map(({ status }) => status)).toEqual(['sent', 'failed']);
});

test('the 20th request of the day is sent, and the 21st shows the server’s message where she sent it', async ({
  server,
  open,
}) => {
  const { teacher, path } = await teacherWithChecklist(server);
  await teacher.save(countFrom(1, 19).map(() => create('requests', MINUTES_REQUEST)));
  const phone = await open(teacher, { path });
  await phone.tap('E-mail checklist');
  await expect(phone.text(`Sent to ${teacher.email}`)).toBeVisible({ timeout: 45_000 });
  await phone.tap('E-mail checklist');
  await expect(phone.page.getByRole('alert')).toContainText('all 20 e-mail requests');
});
