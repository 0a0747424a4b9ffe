import type pg from 'pg';
import { openLog } from '../config/log';
import { readSettings, settingsSchema } from '../config/settings';
import { openDatabase, type Database } from '../db/database';
import { prepareDatabase } from '../db/migrate';

const CONNECTIONS = 3;

/** Opens and migrates the database for one command. No setting but DATABASE_URL is needed. */
export async function withDatabase<Result>(
  work: (db: Database<pg.Pool>) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const db = await openDatabase(DATABASE_URL, CONNECTIONS, openLog('silent'));
  try {
    await prepareDatabase(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
}
