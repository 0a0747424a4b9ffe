import { TEST_MONDAY, TEST_PROFILE, TEST_TODAY } from '../support/defaults';
import { classWith, create, put } from '../support/edits';
import { expect, test } from './support/fixtures';

const preview = ({ page }) => page.frameLocator('iframe[title]').locator('body');

test("she taps in her timetable, and Today gives the lesson's outcome, her duty and its homework grid", async ({
  server,
  open,
}) => {
  const teacher = await server.teacher();
  await teacher.save([
    ...classWith(['Ali Kurgu']).edits,
    ...classWith(['Can Eskiz'], { name: '7/B' }).edits,
    put('own-outcomes', {
      subject: 'Matematik',
      grade: 7,
      outcomes: [
        { week: 22, text: 'Oran kurar.' },
        { week: 23, text: 'Yüzde hesaplar.' },
      ],
    }),
    create('duty-lists', {
      weekStart: TEST_MONDAY,
      entries: [{ day: 3, location: 'Bahçe', teacher: TEST_PROFILE.displayName }],
    }),
    create('calendar-entries', { title: 'Zümre toplantısı', date: TEST_TODAY }),
  ]);
  const phone = await open(teacher);
  await phone.page.getByRole('button', { name: /Fill in your timetable/ }).click();
  for (const period of [1, 2, 3, 4]) await phone.tap(`Wednesday, lesson ${period}: Free`);
  await phone.tap('Wednesday, lesson 4: 7/A Matematik');
  await phone.tap('7/B · 0 h', 'radio');
  await phone.tap('Wednesday, lesson 3: 7/A Matematik');
  await expect(phone.text('7/B replaced 7/A')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Friday, lesson 1: Free');
  await expect(phone.labelled('Hours a week: 4')).toBeVisible();

  await phone.tap('Print timetable');
  await expect(preview(phone)).toContainText('7/A Matematik (3 saat), 7/B Matematik (1 saat)');
  await phone.tap('Back');
  await phone.tap('Back');

  await expect(phone.text('Yüzde hesaplar.')).toBeVisible();
  await expect(phone.text('Duty: Bahçe')).toBeVisible();
  await expect(phone.text(/Zümre toplantısı/)).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /^Homework of/ })).toHaveCount(1);
  await phone.tap('Homework of 7/A, lesson 1–3');
  await expect(phone.text('No assignments this week')).toBeVisible();
});

test('she seats a class, swaps two, and is told who loses a seat when the desks change', async ({
  server,
  open,
}) => {
  const teacher = await server.teacher();
  const { edits, classId } = classWith(['Ali Kurgu', 'Beren Misal', 'Can Eskiz']);
  await teacher.save([...edits, put('seating-plans', { classId, blocks: 2, rows: 1 })]);
  const phone = await open(teacher, { path: `/class/${classId}?section=seating` });
  for (const seat of [1, 2, 4]) await phone.tap(`Row 1, seat ${seat}: Empty`);
  await phone.tap('Row 1, seat 1: 11 Ali Kurgu');
  await phone.tap('Row 1, seat 4: 13 Can Eskiz');
  await expect(phone.labelled('Row 1, seat 1: 13 Can Eskiz')).toBeVisible();

  await phone.tap('Shuffle');
  await expect(phone.labelled('Row 1, seat 4: Empty')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Desks');
  await phone.tap('Decrease Desks side by side');
  await phone.tap('Save');
  await expect(phone.text('Will be without a seat: 11 Ali Kurgu')).toBeVisible();
  await phone.tap('Change desks');
  await expect(phone.text('Without a seat: 1')).toBeVisible();

  await phone.tap('Print seating plan');
  await expect(preview(phone)).toContainText(
    /Can Eskiz.*Beren Misal.*Yeri belirlenmeyen öğrenciler: Ali Kurgu/s,
  );
});

test('pluses take one tap and can be corrected, and the random pick remembers turns over a restart', async ({
  server,
  open,
}) => {
  const teacher = await server.teacher();
  const { edits, classId } = classWith(['Ali Kurgu', 'Beren Misal']);
  await teacher.save(edits);
  const phone = await open(teacher, { path: `/class/${classId}?section=participation` });
  await phone.byRole('button', /^Plus for 11 Ali Kurgu/).click({ clickCount: 3 });
  await phone.tap('Minus for 12 Beren Misal, 0 today');
  await expect(phone.labelled('Today: +3 / −1')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap(/^11 Ali Kurgu/);
  await phone.tap('Decrease Pluses');
  await phone.tap('Done');
  await expect(phone.labelled('Term 2: +2 / −0')).toBeVisible();

  const drawn = phone.page.getByRole('dialog').getByRole('status');
  await phone.tap('Pick at random');
  const first = await drawn.textContent();
  await phone.page.reload();
  await phone.tap('Pick at random');
  await expect(phone.text(/^Everyone has had a turn/)).toBeVisible();
  await expect(drawn).not.toHaveText(first);
});
