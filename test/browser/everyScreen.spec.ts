import { commonStrings } from '@divit/mobile-app/src/lib/i18n/commonStrings';
import axe from 'axe-core';
import { SIGNED_OUT_SCREENS } from '../support/everyScreen';
import { sampleTeacher } from '../support/sampleTeacher';
import { startTestServer } from '../support/server';
import { expect, test } from './support/fixtures';
import { closeScreen, openScreen } from './support/navigation';

const LOOKS = {
  'in light English': { language: 'en', width: 390 },
  'in dark Turkish on a small phone': { language: 'tr', width: 320, height: 640, dark: true },
};

/** Runs in the page, on the screen that is in front. */
async function faultsInView(unwantedTexts) {
  const screen = [...document.querySelectorAll('[role=main]')].findLast(
    (main) => main.checkVisibility() && !main.closest('[aria-hidden=true]'),
  );
  const { violations } = await globalThis.axe.run(
    [screen, ...document.querySelectorAll('[role=navigation]')],
    { resultTypes: ['violations'], iframes: false, preload: false },
  );
  const scrollsSideways = (element) =>
    element !== screen &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const overflowing = [...screen.querySelectorAll('[dir=auto], button, input')].filter(
    (part) => part.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(part),
  );

  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`),
    ...overflowing.map((part) => `runs off the side: ${part.textContent}`),
    ...unwantedTexts
      .filter((text) => screen.innerText.includes(text))
      .map((text) => `shows ${text}`),
  ];
}

async function faultsOf({ page }, screens, language) {
  const t = commonStrings.in(language);
  const faults = [];
  await page.addScriptTag({ content: axe.source });
  for (const { name, route, path } of screens) {
    // An administrator edits templates with their placeholders in them.
    const braces = route.startsWith('/admin/template') ? [] : ['{{'];
    const unwanted = [t('goneTitle'), t('couldNotLoad'), 'undefined', 'NaN', ...braces];
    await openScreen(page, path);
    await expect(page).toHaveURL(({ pathname }) => pathname === path.split('?')[0]);
    for (const fault of await page.evaluate(faultsInView, unwanted))
      faults.push(`${name}: ${fault}`);
    await closeScreen(page);
  }
  return faults;
}

// The sample brings outcomes and forum topics, which other tests' server must not hold.
let server;
test.beforeAll(async () => void (server = await startTestServer()));
test.afterAll(() => server.stop());

for (const [title, look] of Object.entries(LOOKS)) {
  test(`every screen opens, fits and is accessible ${title}`, async ({ open }) => {
    test.slow();
    const visitor = await open(null, { ...look, server });
    await visitor.page.getByRole('main').waitFor();
    const faults = await faultsOf(visitor, SIGNED_OUT_SCREENS, look.language);

    const { teacher, screens } = await sampleTeacher(server, look);
    const device = await open(teacher, { ...look, server });
    await device.page.getByRole('tablist').waitFor();
    faults.push(...(await faultsOf(device, screens, look.language)));

    expect(faults).toEqual([]);
  });
}
