// These run in the page. They are text because tsx adds helpers to functions that a page lacks.
const NEXT_PAINT = `new Promise((resolve) => {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = resolve;
  requestAnimationFrame(() => port2.postMessage(null));
})`;

const SKELETON_SHOWS = `[...document.querySelectorAll('[role=progressbar]:not([aria-valuenow], [aria-hidden])')]
  .some((bar) => bar.checkVisibility() && !bar.closest('[aria-hidden=true]'))`;

const untilStill = (action) => `(async () => {
  let changed = true;
  const observer = new MutationObserver(() => (changed = true));
  observer.observe(document.body, { childList: true, characterData: true, subtree: true });
  const started = performance.now();
  ${action};

  let painted;
  for (let stillFrames = 0; stillFrames < 3; stillFrames++) {
    await ${NEXT_PAINT};
    if (changed || ${SKELETON_SHOWS}) [painted, changed, stillFrames] = [performance.now(), false, -1];
  }
  observer.disconnect();
  return painted - started;
})()`;

/** Opens a screen with no reload, and gives the milliseconds until the last of it was painted. */
export const openScreen = (page, path) =>
  page.evaluate(untilStill(`router.navigate(${JSON.stringify(path)})`));

export const closeScreen = (page) =>
  page.evaluate(untilStill('if (router.canGoBack()) router.back()'));
