import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { classWith } from '../../support/edits';
import { fill, openApp, tap, visit } from '../support/openApp';

test('acceptance check 8: 150 cm and 45 kg give a BMI of 20.0, and 300 cm is rejected', async () => {
  const { studentIds, edits } = classWith(['Ali Kurgu']);
  await openApp({ edits });
  await visit(`/growth?studentId=${studentIds[0]}`);
  await tap('Add measurement');
  await fill('Height (cm)', '300');
  await fill('Weight (kg)', '45');
  await tap('Save');
  expect(await screen.findByText('Enter 220 or less.')).toBeOnTheScreen();

  await tap(/^Date: /);
  await act(async () =>
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      new Date(2026, 1, 27, 0, 30),
    ),
  );
  if (Platform.OS === 'ios') await tap('Done');
  await fill('Height (cm)', '150');
  await tap('Save');
  expect(await screen.findByRole('button', { name: 'Actions for 27.02.2026' })).toBeOnTheScreen();
  expect(screen.getByText('20.0')).toBeOnTheScreen();
});

test('last year’s class takes no plus today, since its totals would never show it', async () => {
  const { classId, edits } = classWith(['Ali Kurgu'], { academicYear: '2024-2025' });
  await openApp({ edits });
  await visit(`/class/${classId}?section=participation`);
  expect(await screen.findByText('Ali Kurgu')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^Plus for/).length).toBe(0);
});
