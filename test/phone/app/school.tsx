import { screen, waitFor } from '@testing-library/react-native';
import { dutyListOf } from '../../support/duties';
import { fill, openApp, tap, visit } from '../support/openApp';

test('with no signal she notes a meeting and shares the year', async () => {
  const { services, goOffline } = await openApp();
  await goOffline();
  await tap('Calendar', 'tab');
  await tap('Add entry');
  await fill('Title', 'Veli toplantısı');
  await tap('Save');
  expect(await screen.findByLabelText('4 March, Today, Veli toplantısı')).toBeOnTheScreen();

  await tap('Share the year as a calendar file');
  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'school-calendar-2025-2026.ics',
    mimeType: 'text/calendar',
    contents: expect.stringContaining('SUMMARY:Veli toplantısı'),
  });
});

test('she rotates a duty list, and a tick reaches the server', async () => {
  const list = dutyListOf([
    [1, 'Bahçe', 'Ali'],
    [1, 'Kantin', 'Ece'],
  ]);
  const { teacher } = await openApp({ edits: [list] });
  await visit(`/duty-list?id=${list.data.id}`);
  await tap('Next week');
  expect(await screen.findByLabelText('Monday, Kantin: Ali')).toBeOnTheScreen();

  await visit('/inspection');
  await tap('Annual plans', 'checkbox');
  expect(await screen.findByText('5%')).toBeOnTheScreen();
  await waitFor(async () => expect(await teacher.get('/inspection-ticks')).toHaveLength(1));
});
