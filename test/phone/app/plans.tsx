import { keepOutcomes } from '@divit/dev/memory/outcomes';
import { screen } from '@testing-library/react-native';
import { makeOutcomes, TEST_COURSE } from '../../support/outcomes';
import { fill, openApp, tap, visit } from '../support/openApp';

test('acceptance check 2: a plan is blocked until the principal is named, then is sent', async () => {
  const { memory, teacher, mails } = await openApp({ profile: { principalName: '' } });
  keepOutcomes(memory.state, TEST_COURSE, makeOutcomes(3));
  await visit('/annual-plan');
  await tap('Send plan by e-mail');
  await tap('Open Profile');
  expect(await teacher.get('/requests')).toEqual([]);

  await fill('Principal name', 'İlker Şablon');
  await tap('Save');
  await tap('Send plan by e-mail');
  expect(await screen.findByText(/Sent to teacher@example.test/)).toBeOnTheScreen();
  for (const fact of ['Bilim Ortaokulu', 'İlker Şablon', '2025-2026']) {
    expect(mails[0].subject).toContain(fact);
  }
});

test('in July, with no signal, she pastes her outcomes and previews the coming year', async () => {
  const { services, goOffline } = await openApp();
  await goOffline();
  services.clock.set('2026-07-10T10:00:00+03:00');
  await visit('/annual-plan');
  await tap('Bring my own outcomes');
  await fill('Paste outcomes', 'Kesirleri sıralar.\nKesirleri toplar.');
  await screen.findByText('2 outcomes found');
  await tap('Use these outcomes');
  await tap('2026-2027', 'radio');
  await tap('Preview');

  const { html } = (await screen.findByTestId('paper')).props;
  expect(html).toMatch(/14\.09\.2026[^]*Kesirleri sıralar\.[^]*Kesirleri toplar\./);
});
