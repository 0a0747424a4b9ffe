import { io } from 'socket.io-client';
import type { OpenSocket } from './liveSocket';

const ACKNOWLEDGEMENT_MS = 10_000;
const CONNECT_MS = 8000;
const LONGEST_RECONNECT_MS = 5000;

export function socketIoOpener(serverUrl: string, connectMs = CONNECT_MS): OpenSocket {
  return ({ handshake, onUp, onDown }) => {
    const socket = io(serverUrl, {
      // Polling is for school networks that block WebSockets.
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      timeout: connectMs,
      forceNew: true,
      reconnectionDelayMax: LONGEST_RECONNECT_MS,
      extraHeaders: { authorization: `Bearer ${handshake().token}` },
      auth: (give) => give(handshake()),
    });
    // A network that swallows the attempt gives no error to move on from, only a timeout.
    // Polling then stays first, since it upgrades by itself wherever it can.
    socket.io.on('error', ({ message }) => {
      if (message === 'timeout') socket.io.opts.transports = ['polling', 'websocket'];
    });
    let retry: ReturnType<typeof setTimeout> | undefined;

    function noteDown() {
      onDown(!socket.active);
      // Socket.IO gives up when it is turned away, though the server may only have lost its database.
      if (!socket.active) retry = setTimeout(() => socket.connect(), LONGEST_RECONNECT_MS);
    }
    socket.on('connect', onUp).on('disconnect', noteDown).on('connect_error', noteDown);

    return {
      on(event, listener) {
        socket.on(event, listener);
        return () => void socket.off(event, listener);
      },
      ask: (event, payload) => socket.timeout(ACKNOWLEDGEMENT_MS).emitWithAck(event, payload),
      close() {
        socket.off().disconnect();
        clearTimeout(retry);
      },
    };
  };
}
