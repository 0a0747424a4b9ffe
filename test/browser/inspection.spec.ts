import { filedYear } from '../support/filedYear';
import { importOutcomes, TEST_COURSE } from '../support/outcomes';
import { pdfText } from '../support/paperText';
import { settledRequest } from '../support/requests';
import { expect, test } from './support/fixtures';

const DESTINATIONS = {
  annualPlan: ['heading', 'Annual plan'],
  groupReport: ['radio', 'Subject group', { checked: true }],
  students: ['tab', 'Students', { selected: true }],
  homework: ['tab', 'Homework', { selected: true }],
  performance: ['tab', 'Assessments', { selected: true }],
  project: ['tab', 'Assessments', { selected: true }],
  parents: ['tab', 'Parents', { selected: true }],
  interviews: ['tab', 'Interviews', { selected: true }],
  health: ['tab', 'Health', { selected: true }],
  dutyLists: ['heading', 'Duty lists'],
  guidancePlan: ['checkbox', /Class guidance/i],
  clubPlan: ['checkbox', /Club .*work plan/i],
  individualPlan: ['checkbox', /BEP|IEP/],
  lessonPlan: ['heading', 'Weekly lesson plan'],
  examAnalysis: ['tab', 'Assessments', { selected: true }],
  seating: ['tab', 'Seating', { selected: true }],
  classBoard: ['radio', 'Class teachers’ board', { checked: true }],
  parentsMeeting: ['radio', 'Parents’ meeting', { checked: true }],
  timetable: ['heading', 'Timetable'],
};

test('every inspection link opens the screen that makes its item', async ({ server, open }) => {
  const teacher = await server.teacher({ language: 'en' });
  await teacher.save(filedYear().edits);
  // Tall enough for the whole checklist to be drawn at once.
  const phone = await open(teacher, { path: '/inspection', height: 3600 });

  const linked = (await teacher.get('/inspection-items')).filter(
    ({ targetScreen }) => targetScreen,
  );
  expect(linked.map(({ targetScreen }) => targetScreen)).toEqual(Object.keys(DESTINATIONS));
  for (const { label, targetScreen } of linked) {
    const [role, name, state] = DESTINATIONS[targetScreen];
    await phone.tap(`Open: ${label}`);
    if (role === 'tab') await phone.tap('7/B Matematik', 'radio');
    await expect(phone.page.getByRole(role, { name, exact: true, ...state }).first()).toBeVisible();
    await phone.tap('Back');
  }
});

test('she ticks items, sees what is missing and has the file sent with what she picked', async ({
  server,
  open,
}) => {
  const course = { ...TEST_COURSE, subject: 'Zekâ Oyunları' };
  const teacher = await server.teacher({ subjects: [course] });
  await Promise.all([importOutcomes(server, 6, course), teacher.save(filedYear().edits)]);
  await settledRequest(
    teacher,
    (await teacher.post('/requests', { type: 'annualPlan', params: course })).id,
  );
  await server.inbox.next(teacher.email);

  const phone = await open(teacher, { path: '/inspection', height: 1400 });
  await expect(phone.text('Zekâ Oyunları 7: plan sent 04.03.2026')).toBeVisible();
  await expect(phone.text('No assessment yet in 7/B')).toBeVisible();
  await phone.tap('Annual plans', 'checkbox');
  await phone.tap('Class lists', 'checkbox');
  await expect(phone.text('9%')).toBeVisible();
  await phone.tap('Does not apply: Subject group minutes');
  await expect(phone.text('10%')).toBeVisible();

  await phone.tap('Make the teacher’s file');
  await phone.tap('7/B', 'checkbox');
  await expect(phone.text('No assessment yet in 7/B')).toBeHidden();
  await phone.tap('Interview forms', 'checkbox');
  await phone.tap('Preview');
  await expect(phone.page.frameLocator('iframe[title]').getByText('İÇİNDEKİLER')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Send by e-mail');

  const text = await pdfText((await server.inbox.next(teacher.email)).attachments[0].content);
  expect(text).toContain('Aile içi durum');
  expect(text).not.toMatch(/Ece Taslak|BOY-KİLO/);
  await expect(phone.text(`Sent to ${teacher.email}`)).toBeVisible();
});
