import { App } from '@divit/mobile-app/src/App';
import { NoServerScreen } from '@divit/mobile-app/src/features/shell/NoServerScreen';
import { act, render, screen } from '@testing-library/react-native';
import { openApp, tap, visit } from '../support/openApp';

test('a build with no server address says so', () => {
  render(<NoServerScreen />);
  expect(screen.getByText(/EXPO_PUBLIC_SERVER_URL/)).toBeOnTheScreen();
});

test('signing out warns of what is under Not saved, and no question outlives the session', async () => {
  const { services, teacher } = await openApp();
  screen.unmount();
  services.storage.values.set(`divit/${services.serverUrl}/${teacher.id}/outbox/1`, '{"chan');
  const opened = jest.spyOn(services, 'openSocket');
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Classes' });
  await visit('/profile');
  await tap('Sign out');
  expect(await screen.findByText(/One entry under “Not saved”/)).toBeOnTheScreen();

  await teacher.send('POST', '/auth/signout');
  await act(async () => opened.mock.lastCall[0].onDown(true));
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a screen that fails to draw says so and can be tried again, and the app stays open', async () => {
  await openApp();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const sorting = jest.spyOn(jest.requireActual('@divit/domain/duty/dutyWeek'), 'latestWeekFirst');
  sorting.mockReturnValue(null);
  await visit('/duty-lists');
  expect(await screen.findByText('Your saved records are safe.')).toBeOnTheScreen();

  for (const spy of [logged, sorting]) spy.mockRestore();
  await tap('Retry');
  expect(await screen.findByText('No duty lists yet')).toBeOnTheScreen();
});
