import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { installStarterContent } from '../content/install';
import { inTransaction, overClient, type Database } from './database';

const packageFile = createRequire(import.meta.url).resolve('@divit/backend/package.json');
const MIGRATION_LOCK = "hashtext('divit migrations')";

/** Applies pending migrations and installs new starter content, one process at a time. */
export async function prepareDatabase(db: Database<pg.Pool>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(overClient(client), {
      migrationsFolder: join(dirname(packageFile), 'migrations'),
    });
    await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
    await inTransaction(db, installStarterContent);
  } finally {
    // Closing the connection frees the lock, whatever went wrong.
    client.release(true);
  }
}
