import { languageSchema } from '@divit/domain/i18n/language';
import type { Socket } from 'socket.io';
import type { Backend } from '../backend';
import { bearerToken } from '../middleware/access';
import { identify, type Caller } from '../services/sessions.service';

/** Reads the socket's session and account afresh, as every event must. */
export function identifySocket(backend: Backend, { handshake }: Socket): Promise<Caller> {
  // A browser cannot set headers on a WebSocket.
  const { token } = handshake.auth as { token?: unknown };
  return identify(
    backend,
    typeof token === 'string' ? token : bearerToken(handshake.headers.authorization),
  );
}

const languageOrTurkish = languageSchema.catch('tr');

export const languageOfSocket = ({ handshake: { auth, headers } }: Socket) =>
  languageOrTurkish.parse(auth.language ?? headers['accept-language']?.slice(0, 2));
