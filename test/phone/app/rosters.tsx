import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { classWith, create } from '../../support/edits';
import { fill, openApp, tap, visit } from '../support/openApp';

test('acceptance check 1: after her profile, a new account has no classes and no sample data', async () => {
  const { mails, memory } = await openApp({ signedIn: false });
  await tap('Sign in');
  await fill('E-mail address', 'first@example.test');
  await tap('Send code');
  await waitFor(() => expect(mails).toHaveLength(1));
  await fill('Code', mails[0].subject.replace(/\D/g, ''));
  for (const button of ['Continue', 'Create account']) await tap(button);
  await fill('Display name', 'Işıl Kurgu');
  await tap('Save');

  expect(await screen.findByRole('button', { name: 'Add your first class' })).toBeOnTheScreen();
  const [{ records }] = memory.state.accounts.values();
  expect([...records.all('classes'), ...records.all('students')]).toEqual([]);
});

test('a student who shares a number is flagged, made inactive, brought back and renumbered', async () => {
  const { classId, edits } = classWith(['Ali Kurgu']);
  await openApp({
    edits: [...edits, create('students', { classId, number: 11, fullName: 'Can Taslak' })],
  });
  await visit(`/class/${classId}`);
  expect(await screen.findAllByText('Same number')).toHaveLength(2);

  await tap('Actions for 11 Can Taslak');
  await tap('Make inactive (left the class)');
  expect(await screen.findByText('Inactive students')).toBeOnTheScreen();
  await tap('Actions for 11 Can Taslak');
  await tap('Bring back to the class');
  await tap('Can Taslak');
  await fill('School number', '12');
  await tap('Save');
  expect(
    await screen.findByRole('button', { name: 'Actions for 12 Can Taslak' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Same number|Inactive students/)).toBeNull();
});

test('a roster copied from another class brings its parents, who are called with one tap', async () => {
  const [maths, elective] = [classWith([]), classWith([], { subject: 'Zekâ Oyunları' })];
  const ali = {
    classId: maths.classId,
    number: 12,
    fullName: 'Ali Kurgu',
    parentPhone: '5000000001',
  };
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp({ edits: [...maths.edits, ...elective.edits, create('students', ali)] });
  await visit(`/class/${elective.classId}`);
  await tap('Import a list');
  await tap('Another class', 'radio');
  await tap(/7\/A · Matematik/);
  await tap('Import 1 student');

  await tap('Parents', 'tab');
  await tap('Call the parent of 12 Ali Kurgu');
  expect(dial).toHaveBeenCalledWith('tel:05000000001');
});
