import { TEST_MONDAY, TEST_TODAY } from '../support/defaults';
import { classWith, create, put, update } from '../support/edits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function classOfThree(server) {
  const [teacher, made] = [
    await server.teacher(),
    classWith(['Ali Kurgu', 'Ece Taslak', 'Ece Taslak']),
  ];
  await teacher.save([
    ...made.edits,
    update('students', {
      id: made.studentIds[1],
      parentName: 'Derya Taslak',
      parentRelation: 'Annesi',
    }),
  ]);
  return { teacher, ...made };
}
const paperOf = (phone) => phone.page.frameLocator('iframe[title]').locator('body');

test('acceptance check 8: 150 cm and 45 kg give a BMI of 20.0, and 300 cm is rejected', async ({
  open,
  server,
}) => {
  const { teacher, classId } = await classOfThree(server);
  const phone = await open(teacher, { path: `/class/${classId}?section=health` });
  await phone.tap(/Ali Kurgu/);
  await phone.tap('Add measurement');
  await phone.fill('Height (cm)', '300');
  await phone.fill('Weight (kg)', '45');
  await phone.tap('Save');
  await expect(phone.text('Enter 220 or less.')).toBeVisible();
  await expectAccessible(phone);

  await phone.fill('Height (cm)', '150');
  await phone.tap('Save');
  await expect(phone.text('150 cm · 45 kg')).toBeVisible();
  await expect(phone.text('20.0')).toBeVisible();
  await expect
    .poll(() => teacher.get('/measurements'))
    .toMatchObject([{ date: TEST_TODAY, heightCm: 150, weightKg: 45 }]);
});

test('a class is measured in one pass with no signal, and 45,5 is 45.5', async ({
  open,
  server,
}) => {
  const { teacher, classId } = await classOfThree(server);
  const phone = await open(teacher, { path: `/class/${classId}?section=health` });
  await phone.tap('Measure class');
  phone.goOffline();
  for (const [at, weight] of ['45,5', '45.5'].entries()) {
    await expect(phone.byRole('textbox', 'Height (cm)')).toBeFocused();
    await expect(phone.byRole('textbox', 'Height (cm)')).toHaveValue('');
    await phone.type('150\n');
    await expect(phone.byRole('textbox', 'Weight (kg)')).toBeFocused();
    await phone.type(weight);
    await expect(phone.text('20.2')).toBeVisible();
    await phone.tap('Save and next');
    await expect(phone.text(`${at + 1} of 3 measured`)).toBeVisible();
  }
  await phone.tap('Back');
  await phone.tap('Print');
  await expect(paperOf(phone)).toContainText(/Ece Taslak\s*04.03.2026\s*150\s*45,5\s*20,2/);

  phone.goOnline();
  await expect
    .poll(() => teacher.get('/measurements'))
    .toMatchObject([{ weightKg: 45.5 }, { weightKg: 45.5 }]);
});

test('an interview takes the parent from the roster, outlives a restart unsaved, and can be edited, printed and deleted', async ({
  open,
  server,
}) => {
  const { teacher, classId } = await classOfThree(server);
  const phone = await open(teacher, { path: `/class/${classId}?section=interviews`, height: 568 });
  await phone.tap('New interview');
  await phone.fill('Agreed actions', 'Aranacak');
  await phone.tap('Save');
  await expect(phone.byRole('button', 'Student: Choose')).toBeInViewport();
  await phone.tap('Student: Choose');
  await expect(phone.byRole('radio', '13 Ece Taslak')).toBeVisible();
  await expectAccessible(phone);
  await phone.tap('12 Ece Taslak', 'radio');
  await expect(phone.byRole('textbox', 'Parent')).toHaveValue('Derya Taslak');
  await phone.fill('Topic', 'Devamsızlık');

  await phone.page.goto(`/class/${classId}?section=interviews`);
  await phone.tap('New interview');
  await expect(phone.text(/^The app closed before you saved/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.tap('New interview');
  await expect(phone.byRole('textbox', 'Topic')).toHaveValue('');
  expect(await phone.page.evaluate('Object.keys(localStorage).join()')).not.toContain('drafts/');
  await phone.tap('Back');

  await phone.tap(/^12 Ece Taslak/);
  await phone.fill('Agreed actions', '<b>Ö&Ç</b>');
  await phone.tap('Save');
  await phone.tap(/^Print interview/);
  await expect(paperOf(phone)).toContainText(/Annesi.*Devamsızlık.*<b>Ö&Ç<\/b>.*Derya TASLAK/s);

  await phone.tap('Back');
  await phone.tap(/^12 Ece Taslak/);
  await phone.tap('Delete');
  await expect(phone.text('Delete this interview?')).toBeVisible();
  await expectAccessible(phone);
  await phone.tap('Delete');
  await expect(phone.text('No interviews yet')).toBeVisible();

  await phone.tap('New interview');
  await phone.fill('Topic', 'Yarım kalan');
  await teacher.delete('/me/sessions');
  await expect(phone.text('Your session has ended. Sign in again.')).toBeVisible();
  expect(await phone.page.evaluate('Object.values(localStorage).join()')).toContain('Yarım kalan');
});

test('a student’s summary shows her homework, and no other student on screen or on paper', async ({
  open,
  server,
}) => {
  const {
    teacher,
    classId,
    studentIds: [studentId],
  } = await classOfThree(server);
  const item = create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Kesirler' });
  await teacher.save([
    item,
    put('marks', { homeworkId: item.data.id, studentId, status: 'missing' }),
  ]);
  const phone = await open(teacher, { path: `/student-summary?studentId=${studentId}` });
  await expect(phone.labelled('Missing: 1')).toBeVisible();
  await expect(phone.page.locator('body')).not.toContainText('Ece');
  await phone.tap('Print');
  await expect(paperOf(phone)).toContainText(/Ali Kurgu.*Kesirler/s);
  await expect(paperOf(phone)).not.toContainText('Ece');
});
