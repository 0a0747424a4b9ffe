import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { MailDev } from 'maildev';
import { addSampleData } from '../sample/index';
import { ensureDatabase } from '../server/postgres';
import { startSourceServer } from '../server/sourceServer';
import type { Stack } from './launch';
import { freePort, LOOPBACK } from './ports';

const SECRET_FILE = new URL('../../.cache/dev-token-secret', import.meta.url);

/** Random for each checkout, and kept, so that a restart signs nobody out. */
async function tokenSecret(): Promise<string> {
  await mkdir(new URL('.', SECRET_FILE), { recursive: true });
  await writeFile(SECRET_FILE, randomBytes(32).toString('hex'), { flag: 'wx', mode: 0o600 }).catch(
    () => undefined,
  );
  return readFile(SECRET_FILE, 'utf8');
}

/** A local inbox and the real server, on the dev database with its sample data. */
export async function startRealStack(host: string, browserOrigins: string[]): Promise<Stack> {
  const [port, smtp, web] = [
    await freePort('PORT'),
    await freePort('SMTP_PORT'),
    await freePort('INBOX_PORT'),
  ];
  const database = await ensureDatabase(process.env.DEV_DATABASE || 'divit_dev');

  const inbox = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true });
  (await inbox.start()).smtp.on('new', ({ to, subject }) =>
    console.log(`Mail to ${to[0]?.address}: ${subject}`),
  );

  const server = await startSourceServer({
    DATABASE_URL: database,
    SMTP_URL: `smtp://${LOOPBACK}:${smtp}`,
    TOKEN_SECRET: await tokenSecret(),
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    HOST: host,
    PORT: String(port),
    BROWSER_ORIGINS: browserOrigins.join(),
  });
  const url = `http://${host}:${port}`;
  await addSampleData(url, server.backend.today(), server.tokenFor);

  return {
    url,
    inboxUrl: `http://${LOOPBACK}:${web}`,
    async stop() {
      await server.stop();
      await inbox.stop();
    },
  };
}
