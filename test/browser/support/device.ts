import { startGateway } from './gateway';

// What Chromium itself logs for a refusal or a cut line.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

/** Runs before the app: sets the page's clock to the server's and leaves its timers alone. */
const shiftClock = (offset) => `{
  const RealDate = Date;
  globalThis.Date = class extends RealDate {
    constructor(...parts) { super(...(parts.length > 0 ? parts : [Date.now()])); }
    static now() { return RealDate.now() + ${offset}; }
  };
}`;

/** One phone-sized browser with the app open, signed in as `user` when one is given. */
export async function openDevice(
  browser,
  server,
  user,
  { path = '/', language = 'en', width = 390, height = 844, dark = false } = {},
) {
  const gateway = await startGateway(server.url);
  const signedIn = user && [
    { name: 'divit.token', value: await user.anotherToken() },
    { name: 'divit/token-server', value: gateway.url },
  ];
  const context = await browser.newContext({
    baseURL: gateway.url,
    viewport: { width, height },
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    timezoneId: 'Europe/Istanbul',
    colorScheme: dark ? 'dark' : 'light',
    storageState: { cookies: [], origins: [{ origin: gateway.url, localStorage: signedIn || [] }] },
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript(shiftClock(server.clock().getTime() - Date.now()));

  const page = await context.newPage();
  const consoleFaults = [];
  page.on('pageerror', (error) => consoleFaults.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text())) {
      consoleFaults.push(message.text());
    }
  });
  await page.goto(path);

  // Screens lower in the stack stay in the page, and dialogs come last in it.
  const topmost = (locator) => locator.filter({ visible: true }).last();
  const byRole = (role, name) => topmost(page.getByRole(role, { name, exact: true }));

  return {
    page,
    consoleFaults,
    byRole,
    text: (text) => topmost(page.getByText(text, { exact: true })),
    labelled: (label) => topmost(page.getByLabel(label, { exact: true })),
    tap: (name, role = 'button') => byRole(role, name).click(),
    fill: (label, text) => byRole('textbox', label).fill(text),
    async type(text) {
      // In a browser, a field selects its text a tick after it gains focus. No finger is that quick.
      await page.evaluate('new Promise((resolve) => setTimeout(resolve))');
      await page.keyboard.type(text);
    },
    goOffline: () => gateway.setConnected(false),
    goOnline: () => gateway.setConnected(true),
    async close() {
      await context.close();
      gateway.stop();
    },
  };
}
