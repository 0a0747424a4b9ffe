import { homeworkClass, manyNames } from '../support/homeworkClass';
import { pdfText } from '../support/paperText';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const THREE = ['Ali Kurgu', 'Beren Misal', 'Can Eskiz'];

async function teacherOf(server, names, titles) {
  const [teacher, made] = [await server.teacher(), homeworkClass(names, titles)];
  await teacher.save(made.edits);
  return {
    teacher,
    path: made.gridPath,
    storedMarks: () => teacher.get(`/marks?classId=${made.classId}`),
  };
}

const cellOf = ({ page }, name) => page.getByRole('button', { name: `${name}:` });

async function expectTotals(device, totals) {
  for (const [status, count] of Object.entries(totals))
    await expect(device.labelled(`${status}: ${count}`)).toBeVisible();
}

/** Scrolls the rows until one that was not drawn yet is. */
async function scrollDownTo({ page }, target) {
  // Past it and back to the top would bring the week's bar out between two taps.
  if ((await target.count()) === 1) return;
  await page.mouse.move(60, 420);
  await expect
    .poll(() => page.mouse.wheel(0, 250).then(() => target.count()), { intervals: [100] })
    .toBe(1);
}

test('acceptance check 3: two taps make a cell Partial, and its assignment can be renamed and deleted', async ({
  server,
  open,
}) => {
  const { teacher, path, storedMarks } = await teacherOf(server, THREE, []);
  const phone = await open(teacher, { path });
  for (const title of ['Sayfa 12', 'Okuma']) {
    await phone.tap('Add assignment');
    await phone.fill('Title', title);
    await phone.tap('Save');
  }
  await cellOf(phone, 'Beren Misal, Okuma').dblclick();
  await expect(cellOf(phone, 'Beren Misal, Okuma')).toContainText('Partial');
  await expectTotals(phone, { Partial: 1, 'Not checked': 5, Done: 0, Missing: 0 });

  await phone.tap('Next week');
  await expect(phone.text('No assignments this week')).toBeVisible();
  await phone.tap('Previous week');
  await phone.tap('Edit Okuma');
  await expectAccessible(phone);
  await phone.tap('Rename');
  await phone.fill('Title', 'Şiir');
  await phone.tap('Save');
  await expect(cellOf(phone, 'Beren Misal, Şiir')).toContainText('Partial');
  await expect.poll(storedMarks).toMatchObject([{ status: 'partial' }]);

  await phone.tap('Edit Şiir');
  await phone.tap('Delete');
  await expect(phone.text('“Şiir” will be deleted with all its marks.')).toBeVisible();
  await phone.tap('Delete');
  await expectTotals(phone, { Partial: 0, 'Not checked': 3 });
  await expect.poll(storedMarks).toEqual([]);
});

test('35 students with three missing are checked in 7 taps on a small phone, under pinned names and headings', async ({
  server,
  open,
}) => {
  const { teacher, path } = await teacherOf(server, manyNames(35), [...'ABCDEFGH']);
  const phone = await open(teacher, { path, width: 320, height: 568 });
  const { page } = phone;
  await phone.tap(/^Mark the rest done: B,/);
  await phone.tap('Undo');
  await expectTotals(phone, { Done: 0 });

  await page.evaluate("globalThis.taps = 0; addEventListener('pointerup', () => taps++, true)");
  await phone.tap(/^Mark the rest done: A,/);
  for (const name of ['Ada103', 'Ada118', 'Ada135']) {
    const cell = cellOf(phone, `${name} Kurgu, A`);
    await scrollDownTo(phone, cell);
    await cell.dblclick();
  }
  await expectTotals(phone, { Done: 32, Missing: 3, Partial: 0 });
  expect(await page.evaluate('taps')).toBe(7);

  await page.mouse.wheel(2000, 0);
  await expect(phone.byRole('button', 'Edit H')).toBeInViewport({ ratio: 0.9 });
  await expect(phone.byRole('button', 'Edit A')).not.toBeInViewport();
  await expect(phone.text('Ada135 Kurgu')).toBeInViewport({ ratio: 0.9 });

  await phone.tap('Term totals');
  const missedMost = page.getByRole('group', { name: 'Missed most' });
  await expect(missedMost.getByText(/Kurgu/)).toHaveText([/Ada103/, /Ada118/, /Ada135/]);
});

test('taps made with no signal outlive a restart, reach her other device and are in the e-mailed checklist', async ({
  server,
  open,
}) => {
  const { teacher, path } = await teacherOf(server, THREE, ['Okuma']);
  const [phone, tablet] = [
    await open(teacher, { path }),
    await open(teacher, { path, width: 820 }),
  ];
  await expectTotals(phone, { 'Not checked': 3 });

  const place = await cellOf(phone, 'Beren Misal, Okuma').boundingBox();
  phone.goOffline();
  await expect(phone.text(/^Offline/)).toBeVisible();
  expect(await cellOf(phone, 'Beren Misal, Okuma').boundingBox()).toEqual(place);
  await cellOf(phone, 'Beren Misal, Okuma').dblclick();
  await phone.tap(/^Mark the rest done: Okuma,/);
  await expectAccessible(phone);
  await phone.tap('E-mail checklist');
  await expect(phone.byRole('button', 'Undo')).toBeHidden();
  await phone.tap('Send');
  await expect(phone.page.getByRole('dialog').getByRole('status')).toContainText(/queued/i);

  await phone.page.reload();
  await expectTotals(phone, { Done: 2, Partial: 1 });
  await expectTotals(tablet, { 'Not checked': 3 });

  phone.goOnline();
  await expectTotals(tablet, { Done: 2, Partial: 1 });
  const { attachments } = await server.inbox.next(teacher.email);
  const text = await pdfText(attachments.find(({ filename }) => filename.endsWith('.pdf')).content);
  expect(text).toMatch(
    /BİLİM ORTAOKULU.*7\/A SINIFI.*Ali Kurgu \+.*Beren Misal ±.*Can Eskiz \+.*Işıl KURGU/,
  );
});
