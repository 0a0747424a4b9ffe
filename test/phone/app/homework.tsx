import { act, fireEvent, screen } from '@testing-library/react-native';
import { classWith } from '../../support/edits';
import { homeworkClass } from '../../support/homeworkClass';
import { fill, openApp, tap, untilGone, visit } from '../support/openApp';

test('acceptance check 3: two taps, even within one frame, give 1 partial and 5 not checked', async () => {
  const names = ['Ali Kurgu', 'Beren Misal', 'Can Eskiz'];
  const { edits, gridPath } = homeworkClass(names, ['Sayfa 12', 'Okuma']);
  await openApp({ edits });
  await visit(gridPath);
  const cell = await screen.findByLabelText('12 Beren Misal, Okuma: Not checked');
  await act(async () => {
    fireEvent.press(cell);
    fireEvent.press(cell);
  });
  for (const label of ['12 Beren Misal, Okuma: Partial', 'Partial: 1', 'Not checked: 5', 'Done: 0'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();

  await act(async () => fireEvent(cell, 'longPress'));
  expect(screen.getByLabelText('Missing: 1')).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByLabelText('12 Beren Misal, Okuma: Partial')).toBeOnTheScreen();
});

test('an assignment typed once goes to the parallel class that she ticks, and to no other', async () => {
  const { edits, gridPath, classId } = homeworkClass(['Ali Kurgu'], []);
  const [b, c] = ['7/B', '7/C'].map((name) => classWith([], { name }));
  const { teacher } = await openApp({ edits: [...edits, ...b.edits, ...c.edits] });
  await visit(gridPath);
  await tap('Add assignment');
  await fill('Title', 'Sayfa 12');
  await tap('Also add to 7/B', 'checkbox');
  await tap('Save');

  await untilGone(() => screen.queryAllByLabelText(/waiting/));
  const given = (await teacher.get('/homework-items')).map((item) => item.classId);
  expect(given.sort()).toEqual([classId, b.classId].sort());
});
