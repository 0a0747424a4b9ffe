import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@divit/domain/dates/days';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import type { Backend } from './backend';
import type { Settings } from './config/settings';
import { StartupError } from './config/startupError';
import { openDatabase } from './db/database';
import { prepareDatabase } from './db/migrate';
import { buildHttpApp } from './httpApp';
import { startJobs } from './jobs/runner';
import { openMailer } from './mail/mailer';
import { serveSockets } from './realtime/sockets';
import { openRateLimits } from './services/rates.service';
import { WORKER_LIMITS } from './workers/limits';
import { openTaskPool, type WorkerLaunch } from './workers/taskPool';

const CODE_MAIL_TIMEOUT_MS = 10_000;
const DOCUMENT_MAIL_TIMEOUT_MS = 60_000;
// Longer than nginx keeps a connection, so that it never reuses one that we are closing.
const KEEP_ALIVE_MS = 75_000;
const IDLE_SWEEP_MS = 50;

export type ServerParts = {
  settings: Settings;
  clock: Clock;
  log: Logger;
  launchWorker: WorkerLaunch;
};

type RunningServer = {
  backend: Backend;
  /** Null for a process that only works on jobs. */
  port: number | null;
  /** Finishes the work in hand, then lets go of everything. */
  stop: () => Promise<void>;
};

async function openBackend({ settings, clock, log, launchWorker }: ServerParts): Promise<Backend> {
  const db = await openDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, log);
  await prepareDatabase(db);
  const secret = createSecretKey(settings.TOKEN_SECRET, 'utf8');
  // Swedish dates are written YYYY-MM-DD.
  const days = new Intl.DateTimeFormat('sv-SE', { timeZone: settings.TIME_ZONE });
  return {
    settings,
    log,
    db,
    clock,
    today: () => days.format(clock()),
    dayAt: (instant) => days.format(instant),
    secret,
    rates: openRateLimits(db.$client, secret),
    mail: {
      codes: openMailer(settings, CODE_MAIL_TIMEOUT_MS),
      documents: openMailer(settings, DOCUMENT_MAIL_TIMEOUT_MS),
    },
    workers: {
      paper: openTaskPool(launchWorker('paper'), WORKER_LIMITS.paper, log),
      file: openTaskPool(launchWorker('file'), WORKER_LIMITS.file, log),
    },
    sockets: new SocketServer({ serveClient: false }),
  };
}

async function serveApi(backend: Backend) {
  const { HOST, PORT } = backend.settings;
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, buildHttpApp(backend));
  serveSockets(backend, http);
  await once(http.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
        : `The server cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
    );
  });

  async function stop() {
    // A connection that was busy when closing began would otherwise stay open until it timed out.
    const sweep = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
    await backend.sockets.close();
    clearInterval(sweep);
  }
  return { port: (http.address() as AddressInfo).port, stop };
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const backend = await openBackend(parts);
  const role = parts.settings.PROCESS_ROLE;
  const api = role === 'worker' ? undefined : await serveApi(backend);
  const jobs = role === 'api' ? undefined : await startJobs(backend);

  async function stop() {
    await Promise.all([api?.stop(), jobs?.stop()]);
    await Promise.all(Object.values(backend.workers).map((pool) => pool.close()));
    for (const mailer of Object.values(backend.mail)) mailer.close();
    await backend.db.$client.end();
  }
  return { backend, port: api?.port ?? null, stop };
}
