import { keepOutcomes } from '@divit/dev/memory/outcomes';
import { sampleEdits } from '@divit/dev/sample/index';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_TODAY } from '../../support/defaults';
import { everyScreen, idsToShow, SIGNED_OUT_SCREENS } from '../../support/everyScreen';
import { makeOutcomes } from '../../support/outcomes';
import { openApp, untilGone } from '../support/openApp';

/** Text outside a `Text`, which a browser shows and a phone refuses. */
const looseTexts = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) =>
        typeof child === 'string' ? [child] : looseTexts(child),
      );

async function expectToRender(screens) {
  for (const { name, path } of screens) {
    await act(async () => router.navigate(path));
    await untilGone(() => screen.queryAllByLabelText('Loading'));

    expect({
      name,
      titled: screen.queryAllByRole('heading').length > 0,
      standIns: screen.queryAllByText(/^(Nothing here|This could not be loaded)$/).length,
      looseTexts: [screen.toJSON()].flat().flatMap(looseTexts),
      errors: console.error.mock.calls,
    }).toEqual({ name, titled: true, standIns: 0, looseTexts: [], errors: [] });
    if (router.canGoBack()) await act(async () => router.back());
  }
}

beforeEach(() => jest.spyOn(console, 'error'));
afterEach(() => console.error.mockRestore());

test('the screens before sign-in render', async () => {
  await openApp({ signedIn: false });
  await expectToRender(SIGNED_OUT_SCREENS);
});

test('every screen renders the sample teacher’s records', async () => {
  const edits = sampleEdits(TEST_TODAY);
  const { teacher, account, memory } = await openApp({ isAdmin: true, edits });
  const ids = await act(async () => {
    const colleague = await account('colleague@example.test');
    const topic = { category: 'general', title: 'Kar tatili', body: 'Planı nasıl kaydırdınız?' };
    await colleague.send('POST', '/forum/topics', topic);
    await teacher.send('POST', '/conversations', { userId: colleague.id });
    return idsToShow(edits, teacher);
  });
  await act(async () => keepOutcomes(memory.state, ids.course, makeOutcomes(36, ids.course)));

  await expectToRender(everyScreen(ids));
});
