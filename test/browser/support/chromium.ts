import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium in `CHROMIUM_PATH` or on PATH. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
