import type { KeyObject } from 'node:crypto';
import type { Clock, Day } from '@divit/domain/dates/days';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { RateLimits } from './services/rates.service';
import type { FileTasks } from './workers/file.worker';
import type { PaperTasks } from './workers/paper.worker';
import type { TaskPool } from './workers/taskPool';

/** What one running server gives its services. */
export type Backend = {
  settings: Settings;
  log: Logger;
  db: Database<pg.Pool>;
  clock: Clock;
  /** Today in `TIME_ZONE`. */
  today: () => Day;
  dayAt: (instant: Date) => Day;
  secret: KeyObject;
  rates: RateLimits;
  /** Codes have a lane of their own, so they never wait behind documents. */
  mail: { codes: Mailer; documents: Mailer };
  workers: { paper: TaskPool<PaperTasks>; file: TaskPool<FileTasks> };
  sockets: SocketServer;
};
