import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Chromium builds its address bar as a web page for each device, at over a second each time.
const ADDRESS_BAR = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,InitialWebUI';
// Our list replaces Playwright's, so it repeats those that keep Chromium off the network.
const BACKGROUND_CALLS =
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled,LensOverlay,HttpsUpgrades,Translate,AutofillServerCommunication';

/** Launches the Chromium in `CHROMIUM_PATH` or on PATH. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${ADDRESS_BAR},${BACKGROUND_CALLS},PaintHolding`,
    ],
  };
}
