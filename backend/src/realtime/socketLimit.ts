import { defineStrings } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';
import type { Backend } from '../backend';
import { sessionRoom } from './rooms';
import { languageOfSocket } from './socketCaller';

/** A phone uses one. The rest is room for those that a lost signal left open. */
const SOCKETS_PER_SESSION = 4;
const CONNECTION_REFUSED = 'connection:refused';

const strings = defineStrings('socketLimit', {
  en: {
    tooMany: 'A device may keep {{limit}} connections open. This was its oldest, and is closed.',
  },
  tr: {
    tooMany: 'Bir cihaz en çok {{limit}} bağlantı açabilir. En eskisi olan bu bağlantı kapatıldı.',
  },
});

/** Counted by session, and the oldest goes, so that no device can lock out another, or itself. */
export function closeSurplusSockets({ sockets }: Backend, sessionId: string): void {
  const { adapter, sockets: connected } = sockets.of('/');
  const open = [...(adapter.rooms.get(sessionRoom(sessionId)) ?? [])].flatMap(
    (id) => connected.get(id) ?? [],
  );
  for (const socket of open.slice(0, -SOCKETS_PER_SESSION)) {
    const why = strings.phrase('tooMany', { limit: SOCKETS_PER_SESSION });
    const error = new Refusal(429, 'too_many_sockets', why).describe(languageOfSocket(socket));
    socket.emit(CONNECTION_REFUSED, { error });
    socket.disconnect(true);
  }
}
