import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from '@divit/backend/config/startupError';

export const LOOPBACK = '127.0.0.1';

const USUAL_PORTS = { PORT: 4000, APP_PORT: 8081, INBOX_PORT: 1080, SMTP_PORT: 1025 };

/** The port in a setting, or the usual one, once it is known to be free. */
export async function freePort(setting: keyof typeof USUAL_PORTS): Promise<number> {
  const port = Number(process.env[setting] || USUAL_PORTS[setting]);
  const probe = createServer();
  try {
    await once(probe.listen(port, LOOPBACK), 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} is in use. Stop the program that has it, or set ${setting} to another port.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}
