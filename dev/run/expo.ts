import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_MS = 300;

/** Runs Expo's command line in one of the two app projects. It ends when this process does. */
export function runExpo(
  project: 'dev' | 'mobile-app',
  args: string[],
  environment: Record<string, string>,
) {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL(`../../${project}`, import.meta.url),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  return expo;
}

/** Waits for the app's page and has its bundle built, so that the first visit is quick. */
export async function appReady(url: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(url).catch(() => undefined))) await pause(POLL_MS);
  const bundle = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundle) await (await fetch(url + bundle)).arrayBuffer();
}
