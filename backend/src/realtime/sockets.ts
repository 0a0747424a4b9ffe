import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Backend } from '../backend';
import { refusalFor } from '../middleware/refusals';
import { listenForMessages } from './messages.socket';
import { accountRoom, sessionRoom } from './rooms';
import { identifySocket } from './socketCaller';

const MAX_EVENT_BYTES = 64 * 1024;
// NOTIFY takes under 8,000 bytes, the adapter's own envelope included.
const NOTIFY_BYTES = 7000;

export function serveSockets(backend: Backend, http: HttpServer): void {
  const { sockets, db, settings, log } = backend;
  sockets.adapter(
    createAdapter(db.$client, {
      payloadThreshold: NOTIFY_BYTES,
      errorHandler: (error) => log.warn({ error }, 'the socket adapter failed'),
    }),
  );
  sockets.attach(http, {
    cors: { origin: settings.BROWSER_ORIGINS },
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

  sockets.use((socket, next) => {
    identifySocket(backend, socket).then(
      ({ account, sessionId }) => {
        void socket.join([accountRoom(account.id), sessionRoom(sessionId)]);
        next();
      },
      (error: unknown) => {
        const refusal = refusalFor(error, log);
        next(
          Object.assign(new Error(refusal.code), {
            data: { status: refusal.status, code: refusal.code },
          }),
        );
      },
    );
  });
  sockets.on('connection', (socket) => listenForMessages(backend, socket));
}
