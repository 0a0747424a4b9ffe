import { observablePrimitive } from '@legendapp/state';
import type { Courier } from '../sync/courier';

const POLL_MS = 20_000;

/**
 * Follows whether the server can be reached. The socket tells at once. A school's filter may block
 * only the socket, so while it is down a sync is tried at intervals, and that has the last word.
 */
export function followReach(courier: Pick<Courier, 'syncNow' | 'fault'>) {
  // Hopeful at first, so that no offline strip flashes while the socket connects.
  const online$ = observablePrimitive(true);
  /** Counts the socket's connections. What follows it can catch up on what it missed. */
  const connections$ = observablePrimitive(0);
  let polling: ReturnType<typeof setInterval> | undefined;

  async function poll(): Promise<void> {
    await courier.syncNow();
    if (polling) online$.set(!courier.fault.get());
  }

  function stopPolling(): void {
    clearInterval(polling);
    polling = undefined;
  }

  function onUp(): void {
    stopPolling();
    online$.set(true);
    connections$.set((count) => count + 1);
    void courier.syncNow();
  }

  function onDown(turnedAway: boolean): void {
    // The sync's answer tells whether the session or the account has ended.
    if (turnedAway) void courier.syncNow();
    if (polling) return;
    polling = setInterval(() => void poll(), POLL_MS);
    if (connections$.peek() > 0) online$.set(false);
    else void poll();
  }

  return { online$, connections$, onUp, onDown, stopPolling };
}
