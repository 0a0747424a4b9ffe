import { freshAddress } from '../support/caller';
import { importOutcomes } from '../support/outcomes';
import { pdfPages } from '../support/paperText';
import { madeUpSchool, schoolReport } from '../support/rosterFiles';
import { startTestServer } from '../support/server';
import { expect, test } from './support/fixtures';

const EMAIL = freshAddress();
const PROFILE = {
  'Display name': 'Nesrin Kurgu',
  'School name': 'Bilim Ortaokulu',
  'Principal name': 'Tahsin Şablon',
  District: 'Çiğli',
};
const [COLLEAGUE, PARENT] = ['Orhan Deneme', 'Sevil Taslak'];
const SCHOOL = madeUpSchool(6, 4);
const PUPILS = SCHOOL[0].students;
const [FIRST, SECOND] = PUPILS;

const LETTERHEAD = 'T.C. ÇİĞLİ KAYMAKAMLIĞI BİLİM ORTAOKULU MÜDÜRLÜĞÜ 2025-2026';
const SIGNERS = /Nesrin KURGU.*Orhan DENEME.*Tahsin ŞABLON/;

const labelOf = ({ number, fullName }) => `${number} ${fullName}`;

let server, phone, outcomes;
test.beforeAll(async () => {
  server = await startTestServer({ now: '2025-09-08T08:00:00+03:00' });
  outcomes = await importOutcomes(server);
});
test.afterAll(() => server.stop());

const preview = () => phone.page.frameLocator('iframe[title]').locator('body');

async function press(...buttons) {
  for (const button of buttons) await phone.tap(button);
}

/** Moves both clocks on and wakes the app, which she never closes. */
async function wakeOn(day) {
  const elapsed = Date.parse(`${day}T08:00:00+03:00`) - server.clock().getTime();
  server.clock.advance(elapsed);
  const synced = phone.page.waitForResponse('**/api/sync');
  await phone.page.evaluate(`{
    const before = Date.now;
    Date.now = () => before() + ${elapsed};
    document.dispatchEvent(new Event('visibilitychange'));
  }`);
  await synced;
}

/** The pages of the PDF in her next mail, as text. */
async function mailedPages() {
  const { attachments } = await server.inbox.next(EMAIL);
  const { content } = attachments.find(({ filename }) => filename.endsWith('.pdf'));
  return (await pdfPages(content)).map(({ text }) => text);
}

async function signUp() {
  await phone.tap('Sign in');
  await phone.fill('E-mail address', EMAIL);
  await phone.tap('Send code');
  await phone.fill('Code', await server.inbox.nextCode(EMAIL));
  await press('Continue', 'Create account');
  for (const [label, text] of Object.entries(PROFILE)) await phone.fill(label, text);
  await phone.tap('Türkçe', 'radio');
  await press('Add subject', 'Subject: Choose');
  await phone.byRole('searchbox', 'Search or type your own').fill('matem');
  await phone.tap('Matematik', 'radio');
  await phone.tap('Grade 7', 'checkbox');
  await press('Add', 'Add colleague');
  await phone.fill('Colleague’s name', COLLEAGUE);
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Save');
}

async function importSchoolFile() {
  const buffer = await schoolReport(SCHOOL, 'xls');
  await phone.tap('Import a list');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'okul.XLS', mimeType: 'application/vnd.ms-excel', buffer });
  for (const name of ['7/A', '7/B']) await phone.tap(name, 'checkbox');
  await phone.tap('Import 2 classes');
}

async function fillInTimetable() {
  await phone.tap(/Fill in your timetable/);
  await press('Monday, lesson 1: Free', 'Monday, lesson 2: Free', 'Thursday, lesson 3: Free');
  await phone.tap('7/B · 0 h', 'radio');
  await press('Tuesday, lesson 1: Free', 'Tuesday, lesson 2: Free', 'Friday, lesson 1: Free');
  await phone.tap('Back');
}

async function sendPlanAndMinutes() {
  await phone.tap('Documents', 'tab');
  await press(/^Annual plan/, 'Send plan by e-mail');
  const plan = (await mailedPages()).join(' ');
  expect(plan).toContain(LETTERHEAD);
  expect(plan).toContain(`toplam ${3 * 37} saat`);
  expect(plan).toMatch(SIGNERS);

  await press('Back', /^Group report/, 'Send sample by e-mail');
  const minutes = (await mailedPages()).join(' ');
  expect(minutes).toContain(LETTERHEAD);
  expect(minutes).toMatch(/MATEMATİK.*SENE BAŞI ZÜMRE/);
  expect(minutes).toMatch(SIGNERS);
  await phone.tap('Back');
  await phone.tap('Classes', 'tab');
}

async function teachALesson() {
  const { code, text } = outcomes.find(({ week }) => week === 5);
  await expect(phone.text(`${code} ${text}`)).toBeVisible();
  await press('Homework of 7/A, lesson 1–2', 'Add assignment');
  await phone.fill('Title', 'Kesirler');
  await press('Save', /^Mark the rest done: Kesirler/);
  await phone.byRole('button', new RegExp(`${FIRST.fullName}, Kesirler:`)).dblclick();
  await expect(phone.labelled('Missing: 1')).toBeVisible();

  await phone.tap('Participation', 'tab');
  await phone.byRole('button', new RegExp(`^Plus for ${labelOf(FIRST)}`)).dblclick();
  await phone.tap('Seating', 'tab');
  await phone.tap('Shuffle');
}

async function scoreATaskAndAnExam() {
  await phone.tap('Assessments', 'tab');
  await press('New assessment', /^Performance/, 'Criteria set: Choose');
  await phone.page.getByRole('dialog').getByRole('radio').first().click();
  await press('Save', `${labelOf(FIRST)}, not scored, Participation +2 −0`, 'Full marks');
  await press('Back', 'New assessment', /^Exam/);

  await phone.byRole('button', 'Decrease Number of questions').click({ clickCount: 8 });
  for (const [at, { code, text }] of outcomes.slice(0, 2).entries()) {
    await phone.tap(`Pick the outcome of question ${at + 1}`);
    await phone.tap(`${code} ${text}`, 'radio');
  }
  await press('Save', 'Start scoring');
  await phone.page.keyboard.type('50\n24\n30\n6\n40\n30\n45\n15\n');
  await phone.tap('Exam analysis');
  await expect(phone.labelled('Median: 65')).toBeVisible();
  await press('Back', 'Back');
}

async function meetAParent() {
  await phone.tap('Interviews', 'tab');
  await press('New interview', 'Student: Choose');
  await phone.tap(labelOf(FIRST), 'radio');
  await phone.fill('Parent', PARENT);
  await phone.fill('Topic', 'Ödev düzeni');
  await phone.tap('Save');

  await phone.tap('Students', 'tab');
  await press(new RegExp(`^Actions for .*${FIRST.fullName}`), 'Student summary', 'Print');
  await expect(preview()).toContainText(
    new RegExp(`${FIRST.fullName}.*${PARENT}.*Kesirler.*12.01.2026.*74.*${PARENT}`, 's'),
  );
  await expect(preview()).not.toContainText(SECOND.fullName);
  await press('Back', 'Back', 'Back');
}

async function sendTeachersFile() {
  await phone.tap('More', 'tab');
  await press(/^Inspection prep/, 'Make the teacher’s file');
  await expect(phone.text('No assessment yet in 7/B')).toBeVisible();
  await phone.tap('Send by e-mail');

  const [cover, contents, ...pages] = await mailedPages();
  expect(cover).toMatch(/ÖĞRETMEN DOSYASI.*Nesrin KURGU.*7\/A, 7\/B.*22\.06\.2026/);
  expect(contents).toMatch(/^İÇİNDEKİLER.*Yıllık Plan.* 3 /);
  const papers = {
    'YILLIK PLANI': outcomes[0].text,
    'SENE BAŞI ZÜMRE': COLLEAGUE,
    '7/B SINIFI ÖĞRENCİ LİSTESİ': labelOf(SCHOOL[3].students[0]),
    '7/A SINIFI MATEMATİK DERSİ ÖDEV': `${labelOf(FIRST)} 0 0 1`,
    'KATILIM DEĞERLENDİRME ÖLÇEĞİ': `100 2 ${labelOf(SECOND)}`,
    'SINAV ANALİZ': `${labelOf(FIRST)} 50 24 74`,
    'HAFTALIK DERS PROGRAMI': '7/A Matematik (3 saat)',
  };
  for (const [title, entered] of Object.entries(papers)) {
    const page = pages.find((text) => text.includes(title));
    expect(page, title).toContain(LETTERHEAD);
    expect(page, title).toContain(entered);
  }
  expect(pages.join(' ')).not.toContain(PARENT);
  await press('Back', 'Back');
  await phone.tap('Classes', 'tab');
}

async function beginTheNewYear() {
  await expect(phone.text('2026-2027 has begun')).toBeVisible();
  await press('Carry classes up', 'Carry up 2 classes', /^8\/A/);
  for (const pupil of PUPILS) await expect(phone.text(pupil.fullName)).toBeVisible();
  await phone.tap('Assessments', 'tab');
  await expect(phone.text('No assessments yet')).toBeVisible();

  await press('Back', /^Archive/, /^7\/A/, 'Print', 'Class list');
  await expect(preview()).toContainText(
    new RegExp(`2025-2026.*7/A SINIFI ÖĞRENCİ LİSTESİ.*${FIRST.fullName}`, 's'),
  );
}

test('a teacher lives a whole year, and types no name, school or date twice', async ({ open }) => {
  test.slow();
  phone = await open(undefined, { server });
  await phone.page.evaluate(`
    globalThis.typed = [];
    addEventListener('input', ({ target }) => target.files || typed.push(target.value), true);
  `);

  for (const [day, ...tasks] of [
    [null, signUp, importSchoolFile, fillInTimetable, sendPlanAndMinutes],
    ['2025-10-06', teachALesson],
    ['2026-01-12', scoreATaskAndAnExam],
    ['2026-04-06', meetAParent],
    ['2026-06-22', sendTeachersFile],
    ['2026-09-01', beginTheNewYear],
  ]) {
    if (day) await wakeOn(day);
    for (const task of tasks) await test.step(task.name, task);
  }

  const isCodeOrScore = (text) => /^\d*$/.test(text);
  expect((await phone.page.evaluate('typed')).filter((text) => !isCodeOrScore(text))).toEqual([
    EMAIL,
    ...Object.values(PROFILE),
    'matem',
    COLLEAGUE,
    'Kesirler',
    PARENT,
    'Ödev düzeni',
  ]);
});
