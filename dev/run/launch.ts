import type { ChildProcess } from 'node:child_process';
import { TEST_LOGINS } from '../sample/logins';
import { appReady, runExpo } from './expo';
import { freePort, LOOPBACK } from './ports';

const STOP_WITHIN_MS = 5000;

export type Stack = { url: string; inboxUrl?: string; stop: () => Promise<void> };

/** Makes one Ctrl-C, or Expo's own end, stop everything. */
export function stopTogether(stack: Stack, expo: ChildProcess): void {
  let stopping: Promise<void> | undefined;
  function stop(exitCode: number) {
    expo.kill();
    setTimeout(() => process.exit(exitCode), STOP_WITHIN_MS);
    stopping ??= stack.stop().finally(() => process.exit(exitCode));
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
  expo.on('exit', (code) => stop(code ?? 0));
}

export function announce(appAddress: string, { url, inboxUrl }: Stack): void {
  const lines = [
    `App:     ${appAddress}`,
    `Server:  ${url}`,
    inboxUrl && `Inbox:   ${inboxUrl}`,
    `Logins:  ${Object.values(TEST_LOGINS)
      .map(({ email }) => email)
      .join(', ')}`,
    'Sign-in codes show here. Any other address starts empty. Ctrl-C stops everything.',
  ];
  console.log(`\nDivit is ready.\n  ${lines.filter(Boolean).join('\n  ')}\n`);
}

export async function launchInBrowser(
  startStack: (browserOrigins: string[]) => Promise<Stack>,
): Promise<void> {
  const port = await freePort('APP_PORT');
  const appUrl = `http://localhost:${port}`;
  const stack = await startStack([appUrl, `http://${LOOPBACK}:${port}`]);
  const args = ['start', '--localhost', '--port', String(port)];
  stopTogether(stack, runExpo('dev', args, { EXPO_PUBLIC_SERVER_URL: stack.url }));
  await appReady(appUrl);
  announce(appUrl, stack);
}
