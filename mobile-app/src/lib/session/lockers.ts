import { ACCOUNTS_PER_QUESTION } from '@divit/domain/account/signIn';
import { distinct } from '@divit/domain/lists';
import type { ServerCalls } from '../api/serverCalls';
import type { CoreServices } from '../services';
import { Locker } from '../storage/locker';
import { storageFull } from '../storage/storageFull';
import { STORED_PROFILE, storedProfile } from '../sync/snapshot';

const folderOf = ({ serverUrl }: CoreServices) => `divit/${serverUrl}/`;

export const openLockerOf = (services: CoreServices, userId: string) =>
  Locker.open(services.storage, `${folderOf(services)}${userId}/`, services.newId);

/** The accounts of this server that have records on this phone. */
async function lockerOwners(services: CoreServices): Promise<string[]> {
  const folder = folderOf(services);
  const keys = (await services.storage.getAllKeys()).filter((key) => key.startsWith(folder));
  return distinct(
    keys.flatMap((key) => /^[\da-f-]{36}(?=\/)/.exec(key.slice(folder.length)) ?? []),
  );
}

/** Records that wait for a signed-out teacher must go too when she deletes her account. */
export async function wipeErasedLockers(
  services: CoreServices,
  server: ServerCalls,
  signedInId?: string,
) {
  const owners = (await lockerOwners(services)).filter((id) => id !== signedInId);
  while (owners.length > 0) {
    const ids = owners.splice(0, ACCOUNTS_PER_QUESTION);
    for (const id of await server.send<string[]>('POST', '/auth/erased', { ids })) {
      await (await openLockerOf(services, id)).wipe();
    }
  }
}

/** The profile says whose a locker is, so it goes last: a move that is cut short can be taken up again. */
async function moveContents(from: Locker, to: Locker): Promise<void> {
  const contents = await from.readFolder('');
  const others = [...contents.keys()].filter((name) => name !== STORED_PROFILE);
  for (const name of [...others, STORED_PROFILE]) {
    await to.write([[name, contents.get(name) ?? null]]).catch(() => {
      throw storageFull();
    });
    await from.remove([name]);
  }
  await from.wipe();
}

/**
 * Hands an account the records of an earlier one at the same proved address, which a restore lost.
 * Its first sync then finds the server behind, and offers to send them back.
 */
export async function inheritLocker(services: CoreServices, userId: string, email: string) {
  for (const owner of await lockerOwners(services)) {
    const locker = await openLockerOf(services, owner);
    if (owner !== userId && (await storedProfile(locker))?.email === email) {
      return moveContents(locker, await openLockerOf(services, userId));
    }
  }
}
