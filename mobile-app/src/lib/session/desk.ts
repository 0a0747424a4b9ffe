import type { Language } from '@divit/domain/i18n/language';
import { CONTENT_CHANGED, RECORDS_CHANGED, type Edit } from '@divit/domain/sync/protocol';
import { openKeptReads } from '../api/keptReads';
import { serverCalls, type Credentials } from '../api/serverCalls';
import type { CoreServices } from '../services';
import { upgradeLocker } from '../storage/upgrade';
import { Courier } from '../sync/courier';
import { Ledger } from '../sync/ledger';
import { openLockerOf } from './lockers';
import { followReach } from './reach';

// Every phone hears of an administrator's edit at once, so they spread their syncs over this long.
const CONTENT_SPREAD_MS = 3000;

/** Opens all that belongs to one signed-in teacher. Nothing in it outlives her session. */
export async function openDesk(
  services: CoreServices,
  userId: string,
  language: () => Language,
  credentials: Credentials,
) {
  const { newId, clock } = services;
  const locker = await openLockerOf(services, userId);
  await upgradeLocker(locker);

  const ledger = new Ledger(locker, { clock, newId, language });
  const [reads] = await Promise.all([openKeptReads(locker), ledger.load()]);
  const server = serverCalls(services.transport, language, credentials);
  const courier = new Courier(ledger, server, services);

  const { online$, connections$, onUp, onDown, stopPolling } = followReach(courier);
  online$.onChange(({ value: isBack }) => {
    if (isBack) void reads.invalidateQueries();
  });
  const socket = services.openSocket({
    handshake: () => ({ token: credentials.token(), language: language() }),
    onUp,
    onDown,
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
    /** How many entries wait for her word under "Not saved". This phone has the only copy. */
    undecidedCount: (): number =>
      ledger.notSaved.items.get().length + (courier.setback.get()?.changes.length ?? 0),
    close(): void {
      courier.stop();
      stopPolling();
      socket.close();
      void reads.cancelQueries();
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
