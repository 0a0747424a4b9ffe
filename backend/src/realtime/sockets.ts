import type { Server as HttpServer } from 'node:http';
import type { Backend } from '../backend';
import { refusalFor } from '../middleware/refusals';
import { listenForTopics } from './forum.socket';
import { listenForMessages } from './messages.socket';
import { openRelay } from './relay';
import { accountRoom, sessionRoom } from './rooms';
import { identifySocket } from './socketCaller';
import { closeSurplusSockets } from './socketLimit';

const MAX_EVENT_BYTES = 64 * 1024;

export function serveSockets(backend: Backend, http: HttpServer): void {
  const { sockets, settings, log } = backend;
  const relay = openRelay(backend);
  sockets.adapter(relay.adapter);
  http.once('close', () => void relay.close());
  sockets.attach(http, {
    cors: { origin: settings.BROWSER_ORIGINS },
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

  sockets.use((socket, next) => {
    identifySocket(backend, socket).then(
      ({ account, sessionId }) => {
        void socket.join([accountRoom(account.id), sessionRoom(sessionId)]);
        socket.data = { sessionId };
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
  sockets.on('connection', (socket) => {
    closeSurplusSockets(backend, socket.data.sessionId);
    listenForMessages(backend, socket);
    listenForTopics(socket);
  });
}
