import type { Language } from '@divit/domain/i18n/language';
import { CONTENT_CHANGED, RECORDS_CHANGED, type Edit } from '@divit/domain/sync/protocol';
import { observablePrimitive } from '@legendapp/state';
import { openKeptReads } from '../api/keptReads';
import { serverCalls, type Credentials } from '../api/serverCalls';
import type { CoreServices } from '../services';
import { Locker } from '../storage/locker';
import { upgradeLocker } from '../storage/upgrade';
import { Courier } from '../sync/courier';
import { Ledger } from '../sync/ledger';

// Every phone hears of an administrator's edit at once, so they spread their syncs over this long.
const CONTENT_SPREAD_MS = 3000;

/** Opens all that belongs to one signed-in teacher. Nothing in it outlives her session. */
export async function openDesk(
  services: CoreServices,
  userId: string,
  language: () => Language,
  credentials: Credentials,
) {
  const { storage, serverUrl, newId, clock } = services;
  const locker = await Locker.open(storage, `divit/${serverUrl}/${userId}/`, newId);
  await upgradeLocker(locker);

  const ledger = new Ledger(locker, { clock, newId, language });
  const [reads] = await Promise.all([openKeptReads(locker), ledger.load()]);
  const server = serverCalls(services.transport, language, credentials);
  const courier = new Courier(ledger, server, services);

  // Hopeful at first, so that no offline strip flashes while the socket connects.
  const online$ = observablePrimitive(true);
  /** Counts the socket's connections. What follows it can catch up on what it missed. */
  const connections$ = observablePrimitive(0);
  const socket = services.openSocket({
    handshake: () => ({ token: credentials.token(), language: language() }),
    onUp() {
      if (!online$.peek()) void reads.invalidateQueries();
      online$.set(true);
      connections$.set((count) => count + 1);
      void courier.syncNow();
    },
    onDown(turnedAway) {
      online$.set(false);
      // The sync's answer tells whether the session or the account has ended.
      if (turnedAway) void courier.syncNow();
    },
  });
  socket.on(RECORDS_CHANGED, () => void courier.syncNow());
  socket.on(CONTENT_CHANGED, () => {
    courier.syncSoon(Math.random() * CONTENT_SPREAD_MS);
    void reads.invalidateQueries({ refetchType: 'none' });
  });
  void courier.syncNow();

  return {
    userId,
    locker,
    ledger,
    courier,
    server,
    reads,
    socket,
    online$,
    connections$,
    /** The one way to change a teacher's records. Resolves when the edits are safe on the phone. */
    async save(edits: Edit | readonly Edit[]): Promise<void> {
      await ledger.edit('kind' in edits ? [edits] : edits);
      courier.syncSoon();
    },
    close(): void {
      courier.stop();
      socket.close();
      void reads.cancelQueries();
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
