import pg from 'pg';
import type { Backend } from '../backend';

const TIMEOUT_MS = 10_000;

/**
 * One connection for all that a process tells the others. A pool would let events overtake each
 * other; a pipeline keeps their order without making each wait for the answer to the last.
 */
export function openPublisher({ settings, log }: Backend) {
  let connection: Promise<pg.Client> | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      pipeline: true,
    });
    client.on('error', (error) => log.warn({ error }, 'the socket relay lost its connection'));
    // An attempt that fails ends too, so the next event always tries anew.
    client.once('end', () => (connection = undefined));
    await client.connect();
    return client;
  }

  return {
    async query(text: string, values?: unknown[]): Promise<pg.QueryResult> {
      if (closed) throw new Error('The server has stopped');
      return (await (connection ??= connect())).query(text, values);
    },
    isClosed: () => closed,
    /** Lets the events already emitted through. */
    async close(): Promise<void> {
      closed = true;
      await connection?.then((client) => client.end()).catch(() => undefined);
    },
  };
}
