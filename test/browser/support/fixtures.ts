import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server';
import { openDevice } from './device';

export { expect };

export const test = base.extend({
  /** Shared by a worker's tests. One that moves the clock or edits shared content starts its own. */
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `open(user, options)` gives a device. The test fails if any device's console was not clean. */
  async open({ browser, server }, use) {
    const devices = [];
    await use(async (user, options = {}) => {
      devices.push(await openDevice(browser, options.server ?? server, user, options));
      return devices.at(-1);
    });
    const faults = devices.flatMap((device) => device.consoleFaults);
    await Promise.all(devices.map((device) => device.close()));
    expect(faults).toEqual([]);
  },
});
