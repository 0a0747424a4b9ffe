import type { TokenClaims } from '@divit/domain/account/signIn';
import { jwtDecode } from 'jwt-decode';
import type { CoreServices } from '../services';
import type { Locker } from '../storage/locker';
import { storageFull } from '../storage/storageFull';
import { openLockerOf } from './lockers';

// The server that gave the token. A token without it was left by a sign-out that was cut short,
// or by an earlier install on iOS.
const TOKEN_SERVER_KEY = 'divit/token-server';

export const ownerOfToken = (token: string): string => jwtDecode<TokenClaims>(token).sub;

/** The token on this phone. Its steps are ordered so that the app may be killed between any two. */
export class HeldToken {
  constructor(private readonly services: CoreServices) {}

  private async givenBy(): Promise<string | null> {
    return (await this.services.storage.multiGet([TOKEN_SERVER_KEY]))[0]?.[1] ?? null;
  }

  /** Gives the token for this server, if there is one, and finishes a sign-out that was cut short. */
  async recall(): Promise<string | null> {
    const { vault, serverUrl } = this.services;
    const [server, token] = await Promise.all([this.givenBy(), vault.read()]);
    if (!token || server === serverUrl) return token;
    if (server) await vault.clear();
    else await this.forgetWith(await openLockerOf(this.services, ownerOfToken(token)));
    return null;
  }

  /** Comes before asking for a token, so that a full phone does not use up her code. */
  async makeRoom(): Promise<void> {
    const { storage, serverUrl } = this.services;
    if ((await this.givenBy()) === serverUrl) return;
    await this.recall();
    await storage.multiSet([[TOKEN_SERVER_KEY, serverUrl]]).catch(() => {
      throw storageFull();
    });
  }

  /** Removes the token and its owner's records. It only deletes, so a full phone can do it too. */
  async forgetWith(locker: Locker): Promise<void> {
    const { storage, vault, clearFiles } = this.services;
    await storage.multiRemove([TOKEN_SERVER_KEY]);
    await Promise.all([locker.wipe(), clearFiles()]);
    await vault.clear();
  }
}
