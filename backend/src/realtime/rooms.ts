import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import type { Backend } from '../backend';

export const accountRoom = (userId: string): string => `account:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Tells a teacher's devices to sync, but for one that already has the result. Call it after the commit. */
export function announceChange(
  { sockets }: Backend,
  userId: string,
  knowingSessionId?: string,
): void {
  sockets
    .to(accountRoom(userId))
    .except(knowingSessionId ? sessionRoom(knowingSessionId) : [])
    .emit(RECORDS_CHANGED);
}
