import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { dutiesIn } from '../support/duties';
import { startTestServer } from '../support/server';
import { expect, test } from './support/fixtures';

async function pickDay({ page, tap }, field, day) {
  await tap(new RegExp(`^${field}: `));
  await page.locator('input[type=date]').fill(day);
  await tap('Done');
}

test('an entry made offline shows on each of its days, reaches the server and is shared with the year', async ({
  server,
  open,
}) => {
  const teacher = await server.teacher();
  const phone = await open(teacher, { path: '/calendar' });
  await expect(phone.text('16 March · 8 school days left')).toBeVisible();
  await expect(phone.byRole('img', 'Week 23')).toBeVisible();

  await phone.goOffline();
  await phone.tap('5 March', 'radio');
  await phone.tap('Add entry');
  await phone.fill('Title', 'Gezi; Efes, Şirince');
  await pickDay(phone, 'Last day', '2026-03-03');
  await phone.tap('Save');
  await expect(phone.text('The end cannot be before the start.')).toBeVisible();
  await pickDay(phone, 'Last day', '2026-03-07');
  await phone.tap('Save');
  const itsDays = phone.page.getByRole('radio', { name: /Gezi/ });
  await expect(itsDays).toHaveCount(3);

  await phone.tap(/Gezi/);
  await phone.tap('Meeting', 'radio');
  await phone.tap('Save');
  await phone.tap(/Gezi.*Meeting/);
  await phone.tap('Delete');
  await expect(itsDays).toHaveCount(0);
  await phone.tap('Undo');
  await phone.goOnline();
  await expect
    .poll(() => teacher.get('/calendar-entries'))
    .toMatchObject([{ kind: 'meeting', date: '2026-03-05', endDate: '2026-03-07' }]);

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share the year as a calendar file');
  const shared = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
  const titles = shared
    .getAllSubcomponents('vevent')
    .map((one) => one.getFirstPropertyValue('summary'));
  expect(titles).toEqual(expect.arrayContaining(['Gezi; Efes, Şirince', 'Mid-year holiday']));
});

test('she fills in a duty week, is told of a clash, rotates it and prints the month', async ({
  server,
  open,
}) => {
  const teacher = await server.teacher({ colleagues: ['Murat Kurgu'] });
  const phone = await open(teacher, { path: '/duty-lists' });
  await phone.tap('New duty list');
  await phone.tap('Save');

  await phone.tap('Add a name: Monday, Bahçe');
  await phone.labelled('Search or type your own').fill('Çağla Taslak');
  await phone.tap('Use “Çağla Taslak”');
  await phone.tap('Add a name: Monday, 1. kat');
  await phone.tap('Çağla Taslak', 'radio');
  await expect(
    phone.text('Çağla Taslak is in more than one place on Monday: Bahçe, 1. kat.'),
  ).toBeVisible();
  await phone.tap('Monday, 1. kat: Çağla Taslak, In two places');
  await phone.tap('Murat Kurgu', 'radio');

  await phone.tap('By location', 'tab');
  await phone.tap('Change Bahçe');
  await phone.tap('Rename');
  await phone.fill('Location', 'Bahçe');
  await phone.tap('Save');
  await phone.tap('Next week');
  await expect(phone.byRole('button', 'Monday, Bahçe: Murat Kurgu')).toBeVisible();
  await expect
    .poll(async () => (await teacher.get('/duty-lists')).map(dutiesIn))
    .toEqual([
      [
        [1, 'Bahçe', 'Çağla Taslak'],
        [1, '1. kat', 'Murat Kurgu'],
      ],
      [
        [1, '1. kat', 'Çağla Taslak'],
        [1, 'Bahçe', 'Murat Kurgu'],
      ],
    ]);

  await phone.tap('Print');
  await phone.tap('All of March 2026');
  await expect(phone.page.frameLocator('iframe[title]').getByText('Murat Kurgu')).toHaveCount(2);
  await phone.tap('Back');
  await phone.tap('More actions');
  await phone.tap('Delete');
  await expect(phone.text('The names of 9–13 March 2026 are deleted with it.')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.page.getByRole('button', { name: /March 2026/ })).toHaveCount(1);
});

test('an administrator’s holiday, new year and checklist item reach a teacher’s open screen', async ({
  open,
}) => {
  const server = await startTestServer();
  const [teacher, admin] = [
    await open(await server.teacher(), { server, path: '/calendar', language: 'tr' }),
    await open(await server.admin(), { server, path: '/admin' }),
  ];
  try {
    await admin.tap(/^Official calendar/);
    await admin.tap('Add entry');
    await admin.fill('Title (Turkish)', 'Kar tatili');
    await admin.fill('Title (English)', 'Snow day');
    await admin.tap('Save');
    await admin.tap('Set up a year');
    await admin.tap('Add the year');
    await expect(admin.byRole('radio', '2027-2028')).toBeChecked();
    await expect(admin.labelled('Teaching weeks: 37')).toBeVisible();

    await expect(teacher.byRole('radio', '4 Mart, Bugün, Kar tatili')).toBeVisible();
    await teacher.tap('Diğer', 'tab');
    await teacher.tap(/^Denetime hazırlık/);
    await admin.page.goBack();
    await admin.tap(/^Inspection checklist/);
    await admin.tap('Move up: Subject group minutes');
    await expect(admin.text('2. Annual plans')).toBeVisible();
    await admin.tap(/^1. Subject group minutes/);
    await admin.fill('Item (Turkish)', 'İmzalı zümre tutanakları');
    await admin.tap('Save');

    // A list recycles its rows, so only their places tell their order.
    const topOf = async (name) => (await teacher.byRole('checkbox', name).boundingBox()).y;
    await expect(teacher.byRole('checkbox', 'İmzalı zümre tutanakları')).toBeInViewport();
    await expect
      .poll(async () => (await topOf('Yıllık planlar')) - (await topOf('İmzalı zümre tutanakları')))
      .toBeGreaterThan(0);
  } finally {
    await server.stop();
  }
});
