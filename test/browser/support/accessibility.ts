import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page, on the topmost dialog or else the screen in front, with any toast. */
async function violationsInFront() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
    );
  const front = shown('[aria-modal]').at(-1) ?? shown('[role=main]').at(-1);
  const { violations } = await globalThis.axe.run(
    [front, ...shown('[role=alert]').map((alert) => alert.parentElement)],
    { resultTypes: ['violations'], iframes: false, preload: false },
  );
  return violations.map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`);
}

/** For what no screen shows as it opens: a dialog, a toast or a form's errors. */
export async function expectAccessible({ page }) {
  if (!(await page.evaluate('!!globalThis.axe'))) await page.addScriptTag({ content: axe.source });
  expect(await page.evaluate(violationsInFront)).toEqual([]);
}
