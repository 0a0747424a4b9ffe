import { screen, waitFor } from '@testing-library/react-native';
import { assessedClass } from '../../support/scoring';
import { fill, openApp, tap, visit } from '../support/openApp';

const NAMES = ['Ali Kurgu', 'Ece Taslak'];

async function press(...keys) {
  for (const key of keys) await tap(key);
}

test('acceptance check 4: a set of 40 + 40 is refused, and 40 + 60 is saved and chosen for her task', async () => {
  const work = assessedClass(NAMES);
  const { teacher } = await openApp(work);
  await visit(`/assessment/new?classId=${work.classId}`);
  await tap('New set');
  await fill('Set name', 'Afiş');
  await fill('Criterion 1', 'Düzen');
  await fill('Criterion 2', 'Doğruluk');
  await fill('Maximum score 1', '40');
  await fill('Maximum score 2', '40');
  await tap('Save');
  expect(await screen.findByText('The maximum scores must add up to 100.')).toBeOnTheScreen();

  await fill('Maximum score 2', '60');
  await press('Actions for Criterion 2', 'Move up', 'Save');
  expect(await screen.findByLabelText('Criteria set: Afiş')).toBeOnTheScreen();
  await waitFor(async () => {
    const saved = (await teacher.get('/criteria-sets')).find(({ name }) => name === 'Afiş');
    expect(saved?.criteria).toMatchObject([
      { label: 'Doğruluk', maxScore: 60 },
      { label: 'Düzen', maxScore: 40 },
    ]);
  });
});

test('acceptance check 5: 45 out of 40 shows an error, and 30 and 50 make 80', async () => {
  const work = assessedClass(NAMES);
  await openApp(work);
  await visit(work.path);
  await press('Start scoring', '4', '5');
  expect(screen.getByText('Enter a whole number from 0 to 40.')).toBeOnTheScreen();
  expect(screen.getByLabelText('11 Ali Kurgu, not scored')).toBeOnTheScreen();

  await press('Clear', '3', '0', 'Next', '5', '0');
  expect(screen.getByLabelText('Total: 80')).toBeOnTheScreen();
});

test('acceptance check 6: an old assessment keeps the label that its set has lost', async () => {
  const work = assessedClass(NAMES);
  const { teacher } = await openApp({ edits: [...work.edits, work.score(0, { a: 30, b: 50 })] });
  await visit(`/criteria-sets/${work.setId}`);
  await fill('Criterion 1', 'Özen');
  await tap('Save');
  await waitFor(async () =>
    expect((await teacher.get(`/criteria-sets/${work.setId}`)).criteria[0].label).toBe('Özen'),
  );
  await visit(work.path);
  expect(await screen.findByText('Düzen (40)')).toBeOnTheScreen();
});

test('acceptance check 7: Print hands the print sheet every student and total', async () => {
  const work = assessedClass(NAMES);
  const { services } = await openApp({
    edits: [...work.edits, work.score(0, { a: 30, b: 50 }), work.score(1, { a: 22, b: 41 })],
  });
  await visit(work.path);
  await tap('Print');
  await screen.findByTestId('paper');
  await tap('Print');

  const [[{ html }]] = services.printPaper.mock.calls;
  expect(html.replace(/(<[^>]*>|\s)+/g, ' ')).toContain(
    'Ali Kurgu 30 50 80 2 12 Ece Taslak 22 41 63',
  );
});
