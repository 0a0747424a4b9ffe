import { MESSAGES_MISSED } from '@divit/domain/messages/message';
import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import { Refusal } from '@divit/domain/validation/refusal';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Backend } from '../backend';
import { openPublisher } from './publisher';
import { identifySocket } from './socketCaller';

// NOTIFY takes under 8,000 bytes, the adapter's own envelope included.
const NOTIFY_BYTES = 7000;
const RETRY_MS = 2000;

/** Makes up for whatever did not pass between processes: messages, changes and sign-outs. */
async function catchUp(backend: Backend): Promise<void> {
  const { sockets } = backend;
  sockets.emit(MESSAGES_MISSED);
  sockets.emit(RECORDS_CHANGED);
  for (const socket of sockets.of('/').sockets.values()) {
    await identifySocket(backend, socket).catch((error: unknown) => {
      if (error instanceof Refusal) socket.disconnect(true);
    });
  }
}

/** Carries socket events between server processes, through PostgreSQL. */
export function openRelay(backend: Backend) {
  const { db, log } = backend;
  const publisher = openPublisher(backend);
  let retry: NodeJS.Timeout | undefined;
  let wasCut = false;

  /** The adapter reconnects by itself, but it neither says so nor gives a dead connection back. */
  async function connectListener(): Promise<pg.PoolClient> {
    const client = await db.$client.connect();
    client.once('end', () => {
      wasCut = true;
      client.release(true);
    });
    // The connection drains once the adapter's LISTEN is through.
    if (wasCut) client.once('drain', () => void catchUp(backend));
    return client;
  }

  function noteFailure(error: Error): void {
    log.warn({ error }, 'the socket relay failed');
    if (retry || publisher.isClosed()) return;
    retry = setTimeout(() => {
      retry = undefined;
      void catchUp(backend);
    }, RETRY_MS);
  }

  const connections = { connect: connectListener, query: publisher.query };
  return {
    adapter: createAdapter(connections as pg.Pool, {
      payloadThreshold: NOTIFY_BYTES,
      errorHandler: noteFailure,
    }),
    close(): Promise<void> {
      clearTimeout(retry);
      return publisher.close();
    },
  };
}
