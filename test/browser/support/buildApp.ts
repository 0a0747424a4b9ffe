import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@divit/dev/run/expo';

export const APP_FOLDER = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Exports dev/'s browser entry. Set `REUSE_APP_BUILD=1` when only tests have changed. */
export default async function buildApp() {
  if (process.env.REUSE_APP_BUILD) return;
  const expo = runExpo('dev', ['export', '--platform', 'web', '--no-minify'], {
    EXPO_PUBLIC_SERVER_URL: '',
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The browser build failed');
}
