import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, tap, untilGone, visit } from '../support/openApp';

test('acceptance check 9: two library files sent offline show as queued, then as sent', async () => {
  const { teacher, services, goOffline, goOnline } = await openApp();
  await waitFor(() =>
    expect([...services.storage.values.keys()].join()).toContain('library-files'),
  );
  await goOffline();
  await visit('/library');
  await fill('Search files', 'izin');
  await tap('Parental Consent Form', 'checkbox');
  await tap('Petition for Excused Leave', 'checkbox');
  expect(screen.getByText('2 of 10 selected · 32 KB')).toBeOnTheScreen();
  await tap('Send selected');
  expect(
    await screen.findByText('Queued. It will be sent when you are back online.'),
  ).toBeOnTheScreen();

  await goOnline();
  expect(await screen.findByText('Sent to teacher@example.test')).toBeOnTheScreen();
  const requests = await teacher.get('/requests');
  expect(requests.map(({ params }) => params.fileIds.length)).toEqual([2]);
});

test('a file that would make the mail too large is not selected, and she is told why', async () => {
  const { teacher } = await openApp({ isAdmin: true });
  const bytes = new ArrayBuffer(9 * 1024 * 1024);
  for (const name of ['Atlas 1.pdf', 'Atlas 2.pdf']) {
    await teacher.upload('/admin/library-files', {
      name,
      part: { arrayBuffer: async () => bytes },
    });
  }
  await visit('/library?q=atlas');
  await tap('Atlas 1', 'checkbox');
  await tap('Atlas 2', 'checkbox');
  expect(await screen.findByText(/too large for one e-mail/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Atlas 2' })).not.toBeChecked();
});

test('a dropped agenda item comes back with Undo, and her wording goes with the sample', async () => {
  await openApp({ profile: { language: 'en' } });
  await visit('/group-report?meetingType=parents&term=first');
  await tap('Remove Attendance');
  expect(screen.queryByText('Attendance')).toBeNull();
  await tap('Undo');
  await tap('Attendance');
  await fill('Discussion', 'The bus times were explained.');
  await tap('Save');
  expect(await screen.findByText('The bus times were explained.')).toBeOnTheScreen();

  await tap('Go back to the sample');
  await tap('Go back to the sample');
  await untilGone(() => screen.queryAllByText('The bus times were explained.'));
});
