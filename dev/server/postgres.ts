import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { StartupError } from '@divit/backend/config/startupError';
import { config as readEnvFile } from 'dotenv';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

const ADVICE = `Start it:     sudo service postgresql start   (Homebrew: brew services start postgresql@15)
Give yourself a role:   sudo -u postgres createuser --createdb "$USER"
Or name another server: DATABASE_URL=postgres://user:password@host/postgres, also in .env`;

/** `DATABASE_URL` from the environment or .env, or else the server that `psql` would reach. */
function serverUrl(): string {
  const {
    DATABASE_URL,
    PGHOST,
    PGPORT = '5432',
    PGUSER = userInfo().username,
  } = {
    ...readEnvFile({ quiet: true, processEnv: {} }).parsed,
    ...process.env,
  } as Record<string, string | undefined>;
  if (DATABASE_URL) return DATABASE_URL;
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  return `postgres:///postgres?${new URLSearchParams({ host: host ?? 'localhost', port: PGPORT, user: PGUSER })}`;
}

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  return serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

async function administer(statement: string) {
  try {
    return await runOn(serverUrl(), statement).catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOn(databaseUrl('postgres'), statement);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`PostgreSQL cannot be used: ${message || code}\n\n${ADVICE}`);
  }
}

/** Creates a database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await administer(
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (found.rowCount === 0) {
    await administer(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  const drop = `drop database if exists ${pg.escapeIdentifier(name)}`;
  // An ordinary role may not force autovacuum out, but a plain drop stops it.
  await administer(`${drop} with (force)`).catch(() => administer(drop));
}
