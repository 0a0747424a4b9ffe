import { openLog } from '@divit/backend/config/log';
import { readSettings, settingsSchema } from '@divit/backend/config/settings';
import { startServer, type ServerParts } from '@divit/backend/server';
import { amendAccount, openAccount } from '@divit/backend/services/accounts.service';
import { startSession } from '@divit/backend/services/sessions.service';
import { launchSourceWorker } from './sourceWorkers';

/** The real server, run from source, with a way in that needs no code. */
export async function startSourceServer(
  environment: Record<string, string>,
  parts: Partial<ServerParts> = {},
) {
  const settings = readSettings(settingsSchema, {
    MAIL_FROM: 'Divit <divit@divit.test>',
    PUBLIC_URL: 'http://127.0.0.1',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await startServer({
    settings,
    clock: () => new Date(),
    log: openLog(settings.LOG_LEVEL),
    launchWorker: launchSourceWorker,
    ...parts,
  });

  async function tokenFor(email: string, isAdmin: boolean): Promise<string> {
    const { db, clock } = server.backend;
    const { id } = await openAccount(db, email, 'tr', clock());
    return startSession(server.backend, db, await amendAccount(db, id, { isAdmin }), '');
  }
  return { ...server, tokenFor };
}
