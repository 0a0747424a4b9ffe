import { freshAddress } from '../support/caller';
import { classWith, create } from '../support/edits';
import { madeUpSchool, schoolReport } from '../support/rosterFiles';
import { expect, test } from './support/fixtures';

const stored = (teacher, path, show) =>
  expect.poll(async () => (await teacher.get(path)).map(show).sort());
const paperOn = (phone) => phone.page.frameLocator('iframe[title]').locator('body');

async function chooseFile(phone, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('acceptance check 1: a new account starts empty, and its first class is typed in', async ({
  open,
  server,
}) => {
  const [phone, email] = [await open(), freshAddress()];
  await phone.tap('Sign in');
  await phone.fill('E-mail address', email);
  await phone.tap('Send code');
  await phone.fill('Code', await server.inbox.nextCode(email));
  await phone.tap('Continue');
  await phone.tap('Create account');
  await phone.fill('Display name', 'Işıl Kurgu');
  await phone.fill('School name', 'Bilim Ortaokulu');
  await phone.tap('Save');
  await expect(phone.text('No classes yet')).toBeVisible();
  await expect(phone.text('2025-2026 academic year')).toBeVisible();

  await phone.tap('Add your first class');
  await phone.byRole('textbox', 'Class name').pressSequentially('10/B');
  await expect(phone.byRole('button', 'Grade: Grade 10')).toBeVisible();
  await phone.tap('Subject: Choose');
  await phone.tap('Biyoloji', 'radio');
  await phone.tap('Save');

  await phone.tap('Add student');
  for (const [number, name] of [
    ['12', 'Zeynep Kurgu'],
    ['31', 'Çağla Taslak'],
    ['12', 'Can Model'],
  ]) {
    await expect(phone.byRole('textbox', 'School number')).toBeFocused();
    await phone.page.keyboard.type(`${number}\n`);
    await expect(phone.byRole('textbox', 'Full name')).toBeFocused();
    await phone.page.keyboard.type(`${name}\n`);
  }
  await expect(phone.text('Zeynep Kurgu already has this number.')).toBeVisible();
  await phone.fill('School number', '40');
  await phone.tap('Save');

  const rows = phone.page.getByRole('button', { name: /^\d+ / });
  const fromTheTop = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.innerText.replace('\n', ' ')),
    );
  await phone.tap('Name', 'radio');
  await expect.poll(fromTheTop).toEqual(['40 Can Model', '31 Çağla Taslak', '12 Zeynep Kurgu']);
  await phone.byRole('searchbox', 'Search students').fill('cagla');
  await expect.poll(fromTheTop).toEqual(['31 Çağla Taslak']);
});

test('a whole-school file updates the class that she has and creates those that she ticks', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher();
  await teacher.save(classWith(['Ayrılan Öğrenci'], { name: '7-A' }).edits);
  const phone = await open(teacher);
  await phone.tap('Import a list');
  await chooseFile(phone, 'liste.csv', Buffer.from('7;Işıl Şablon', 'utf16le'));
  await expect(phone.page.getByRole('alert')).toContainText('Save it as UTF-8');

  await chooseFile(phone, 'okul.XLS', await schoolReport(madeUpSchool(4, 30), 'xls'));
  await expect(phone.byRole('checkbox', '7-A')).toBeChecked();
  await phone.tap('11 Ayrılan Öğrenci', 'checkbox');
  await phone.tap('7/İ', 'checkbox');
  await phone.tap('Import 2 classes');

  await stored(teacher, '/classes', ({ name, subject }) => `${name} ${subject}`).toEqual([
    '7-A Matematik',
    '7/İ Matematik',
  ]);
  await stored(teacher, '/students', ({ active }) => active).toEqual([
    false,
    ...Array(60).fill(true),
  ]);

  await phone.tap(/^7-A/);
  await phone.tap('Class actions');
  await phone.tap('Delete class');
  await expect(phone.page.getByText('• 31 students')).toBeVisible();
  await phone.tap('Delete class');
  await stored(teacher, '/classes', ({ name }) => name).toEqual(['7/İ']);
  await expect(phone.byRole('button', /^7\/İ/)).toBeVisible();
});

test('a list pasted offline shows its problems by row, can be mended, and syncs later', async ({
  open,
  server,
}) => {
  const [teacher, { classId, edits }] = [
    await server.teacher(),
    classWith(['Can Taslak', 'Ali Kurgu']),
  ];
  await teacher.save(edits);
  const phone = await open(teacher, { path: `/class/${classId}` });
  await phone.tap('Import a list');
  phone.goOffline();
  await phone.fill('Student list', '012;Ali Can Kurgu\nEce Model');
  await phone.tap('Preview');
  await expect(phone.page.getByText('Row 2 · Ece Model')).toBeVisible();
  await expect(phone.text('Was Ali Kurgu')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.byRole('textbox', 'Student list')).toHaveValue(/Ece Model/);
  await phone.fill('Student list', '012;Ali Can Kurgu\n40 Ece Model');
  await phone.tap('Preview');
  await phone.tap('Import 2 students');
  await expect(phone.text('3 students')).toBeVisible();

  phone.goOnline();
  await stored(teacher, '/students', ({ number, fullName }) => `${number} ${fullName}`).toEqual([
    '11 Can Taslak',
    '12 Ali Can Kurgu',
    '40 Ece Model',
  ]);
});

test('parents’ phones are typed in place, kept on leaving the section, and printed', async ({
  open,
  server,
}) => {
  const [teacher, { classId, edits }] = [
    await server.teacher(),
    classWith(['Ali Kurgu', 'Can Taslak', 'Ece Model']),
  ];
  await teacher.save(edits);
  const phone = await open(teacher, { path: `/class/${classId}?section=parents` });
  await phone.tap('No phone yet (3)', 'radio');
  await phone.tap(/^11 Ali Kurgu/);
  await phone.fill('Parent’s name', 'Ayşe Kurgu');
  await phone.fill('Parent’s phone', '0500');
  await phone.tap('Next student');
  await expect(phone.text('A phone number has 10 or 11 digits.')).toBeVisible();
  await phone.fill('Parent’s phone', '+90 (500) 000 00 01');
  await phone.tap('Next student');
  await expect(phone.byRole('textbox', 'Parent’s name')).toHaveValue('');
  await phone.fill('Parent’s phone', '0500 000 00 02');

  await phone.tap('Students', 'tab');
  await stored(
    teacher,
    '/students',
    ({ number, parentPhone }) => `${number}:${parentPhone}`,
  ).toEqual(['11:05000000001', '12:05000000002', '13:']);
  await phone.tap('Parents', 'tab');
  await phone.tap('Print or e-mail the list');
  await expect(paperOn(phone)).toContainText(/Ayşe Kurgu\s*05000000001.*Ece Model/s);
});

test('in a new year 7/A is carried up to 8/A, and still prints from the archive with its own year', async ({
  open,
  server,
}) => {
  const teacher = await server.teacher();
  const academicYear = '2024-2025';
  await teacher.save([
    ...classWith(['Ali Kurgu'], { academicYear }).edits,
    create('classes', { name: '8/B', grade: 8, subject: 'Matematik', academicYear }),
  ]);
  const phone = await open(teacher);
  await expect(phone.text('2025-2026 has begun')).toBeVisible();
  await phone.tap('Carry classes up');
  await phone.tap('Carry up 1 class');
  await phone.tap(/^8\/A/);
  await expect(phone.byRole('button', /^11 Ali Kurgu/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap(/^Archive/);
  await phone.tap(/^7\/A/);
  await phone.tap('Print');
  await phone.tap('Class list');
  await expect(paperOn(phone)).toContainText(/2024-2025.*7\/A SINIFI ÖĞRENCİ LİSTESİ.*Ali Kurgu/s);
});
