import { Tappable } from '@divit/mobile-app/src/components/Tappable';
import { Words } from '@divit/mobile-app/src/components/Words';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { homeworkClass, manyNames } from '../support/homeworkClass';
import { openApp, untilGone, visit } from './support/openApp';

// Every control and every text is one of these two, so their calls are the app's renders.
jest.mock('@divit/mobile-app/src/components/Tappable', () => {
  const real = jest.requireActual('@divit/mobile-app/src/components/Tappable');
  return { ...real, Tappable: jest.fn(real.Tappable) };
});
jest.mock('@divit/mobile-app/src/components/Words', () => {
  const real = jest.requireActual('@divit/mobile-app/src/components/Words');
  return { ...real, Words: jest.fn(real.Words) };
});

test('a tap in a 40 × 8 grid, and the sync after it, redraw that cell and its totals only', async () => {
  const { edits, gridPath, classId } = homeworkClass(manyNames(40), [...'ABCDEFGH']);
  const { teacher } = await openApp({ edits });
  await visit(gridPath);
  const cell = await screen.findByLabelText('12 Ada102 Kurgu, C: Not checked');
  Tappable.mockClear();
  Words.mockClear();

  await act(async () => fireEvent.press(cell));
  expect(screen.getByLabelText(/waiting/)).toBeOnTheScreen();
  await untilGone(() => screen.queryAllByLabelText(/waiting/));
  expect(await teacher.get('/marks', { classId })).toMatchObject([{ status: 'done' }]);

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
