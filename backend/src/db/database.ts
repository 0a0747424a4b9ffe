import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config/startupError';
import { isDeadlock } from './faults';

const CONNECT_TIMEOUT_MS = 10_000;
const DEADLOCK_TRIES = 3;

/** The pool, or one transaction. Inside a transaction use only its own, or the pool can run dry. */
export type Database<Client = pg.Pool | pg.PoolClient> = Omit<NodePgDatabase, 'transaction'> & {
  $client: Client;
};
export type Transaction = Database<pg.PoolClient>;

export const overClient = <Client extends pg.Pool | pg.PoolClient>(client: Client) =>
  drizzle({ client, casing: 'snake_case' });

export async function openDatabase(
  url: string,
  max: number,
  log: Logger,
): Promise<Database<pg.Pool>> {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling a query takes PostgreSQL far longer than running any of ours.
    options: '-c jit=off',
  });
  // Without these a cut connection ends the process. Whoever was using it still gets the error.
  const noteLoss = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `PostgreSQL cannot be reached (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  }
  return overClient(pool);
}

type TransactionMode = 'write' | 'snapshot';

async function tryTransaction<Result>(
  db: Database<pg.Pool>,
  work: (tx: Transaction) => Promise<Result>,
  mode: TransactionMode,
): Promise<Result> {
  const client = await db.$client.connect();
  let broken = false;
  try {
    await client.query(
      mode === 'write' ? 'begin' : 'begin isolation level repeatable read read only',
    );
    const result = await work(overClient(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** The loser of a deadlock is run again, so `work` must change nothing outside the database. */
export async function inTransaction<Result>(
  db: Database<pg.Pool>,
  work: (tx: Transaction) => Promise<Result>,
  mode: TransactionMode = 'write',
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await tryTransaction(db, work, mode);
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
    }
  }
}

/** Undoes `work` alone when it throws, and leaves the transaction usable. */
export async function inSavepoint<Result>(tx: Transaction, work: () => Promise<Result>) {
  await tx.$client.query('savepoint step');
  try {
    const result = await work();
    await tx.$client.query('release savepoint step');
    return result;
  } catch (error) {
    await tx.$client.query('rollback to savepoint step; release savepoint step');
    throw error;
  }
}
