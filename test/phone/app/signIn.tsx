import { screen } from '@testing-library/react-native';
import { fill, openApp, tap } from '../support/openApp';

test('a newcomer signs in by code, sets up her profile and keeps her token in the vault', async () => {
  const { mails, services } = await openApp({ signedIn: false });
  await tap('Sign in');
  await fill('E-mail address', 'new@example.test');
  await tap('Send code');
  await screen.findByLabelText('Code');
  await fill('Code', /\d{8}/.exec(mails[0].subject)[0]);
  await tap('Continue');
  await tap('Create account');
  await fill('Display name', 'Işıl Kurgu');
  await tap('Save');

  expect(await screen.findByRole('tab', { name: 'Classes', selected: true })).toBeOnTheScreen();
  const token = await services.vault.read();
  expect(token).toEqual(expect.any(String));
  expect([...services.storage.values.values()].join()).not.toContain(token);
});
