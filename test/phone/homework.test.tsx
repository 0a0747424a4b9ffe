import { Tappable } from '@divit/mobile-app/src/components/Tappable';
import { Words } from '@divit/mobile-app/src/components/Words';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { classWith } from '../support/edits';
import { homeworkClass, manyNames } from '../support/homeworkClass';
import { fill, openApp, tap, visit } from './support/openApp';

// Every control and every text is one of these two, so their calls are the app's renders.
jest.mock('@divit/mobile-app/src/components/Tappable', () => {
  const real = jest.requireActual('@divit/mobile-app/src/components/Tappable');
  return { ...real, Tappable: jest.fn(real.Tappable) };
});
jest.mock('@divit/mobile-app/src/components/Words', () => {
  const real = jest.requireActual('@divit/mobile-app/src/components/Words');
  return { ...real, Words: jest.fn(real.Words) };
});

async function openGrid(names, titles) {
  const { edits, gridPath, classId } = homeworkClass(names, titles);
  const { teacher } = await openApp({ edits });
  await visit(gridPath);
  return { storedMarks: () => teacher.get('/marks', { classId }) };
}

test('acceptance check 3: two taps, even within one frame, give 1 partial and 5 not checked', async () => {
  await openGrid(['Ali Kurgu', 'Beren Misal', 'Can Eskiz'], ['Sayfa 12', 'Okuma']);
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

test('a tap in a 40 × 8 grid, and the sync after it, redraw that cell and its totals only', async () => {
  const { storedMarks } = await openGrid(manyNames(40), [...'ABCDEFGH']);
  const cell = await screen.findByLabelText('12 Ada102 Kurgu, C: Not checked');
  Tappable.mockClear();
  Words.mockClear();

  await act(async () => fireEvent.press(cell));
  const waitingSign = screen.getByLabelText(/waiting/);
  await waitFor(() => expect(waitingSign).not.toBeOnTheScreen());
  expect(await storedMarks()).toMatchObject([{ status: 'done' }]);

  // The button under the column carries that column's count of unchecked students.
  expect(Tappable.mock.calls.map(([{ label }]) => label)).toEqual([
    '12 Ada102 Kurgu, C: Done',
    'Mark the rest done: C, 39 left',
  ]);
  const words = Words.mock.calls
    .map(([{ children }]) => children)
    .filter((text) => typeof text === 'string');
  expect(words).toEqual(['Done', 'Not checked', 'Done']);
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

  await waitFor(() => expect(screen.queryByLabelText(/waiting/)).toBeNull());
  const given = (await teacher.get('/homework-items')).map((item) => item.classId);
  expect(given.sort()).toEqual([classId, b.classId].sort());
});
