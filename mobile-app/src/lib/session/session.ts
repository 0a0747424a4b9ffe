import { LOST_IN_RESTORE, type Admission, type CodeProof } from '@divit/domain/account/signIn';
import { languageSchema, type Language } from '@divit/domain/i18n/language';
import { i18n } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';
import { observablePrimitive } from '@legendapp/state';
import { serverCalls, type ServerCalls } from '../api/serverCalls';
import type { CoreServices } from '../services';
import { Watched } from '../sync/watched';
import { openDesk, type Desk } from './desk';
import { HeldToken, ownerOfToken } from './heldToken';
import { inheritLocker, wipeErasedLockers } from './lockers';
import { sessionStrings } from './strings';

const LANGUAGE_KEY = 'divit/language';

/** Who is signed in on this phone, and in which language. */
export class Session<Given extends CoreServices = CoreServices> {
  readonly started$ = observablePrimitive(false);
  readonly desk = new Watched<Desk | null>(null);
  /** Why she is signed out, when she did not ask to be. */
  readonly endedBy = new Watched<unknown>(null);
  /** For the routes that need no token. */
  readonly server: ServerCalls;

  private readonly held: HeldToken;
  private language: Language;

  constructor(readonly services: Given) {
    this.held = new HeldToken(services);
    this.language = services.deviceLanguage;
    this.server = serverCalls(services.transport, () => this.language);
  }

  /** Needs no connection: a teacher who starts offline stays signed in. */
  async start(): Promise<void> {
    try {
      const stored = Object.fromEntries(await this.services.storage.multiGet([LANGUAGE_KEY]));
      this.language = languageSchema.safeParse(stored[LANGUAGE_KEY]).data ?? this.language;
      const token = await this.held.recall();
      if (token) await this.enter(token);
    } catch {
      this.endedBy.set(new Refusal(0, 'storage_unreadable', sessionStrings.phrase('unreadable')));
    }
    await i18n.changeLanguage(this.language);
    this.started$.set(true);
    // With no connection, the next start or sign-in asks again.
    wipeErasedLockers(this.services, this.server, this.desk.get()?.userId).catch(() => undefined);
  }

  stop(): void {
    this.desk.get()?.close();
  }

  async chooseLanguage(language: Language): Promise<void> {
    this.language = language;
    await i18n.changeLanguage(language);
    // On a full phone the choice holds until the app is closed.
    await this.services.storage.multiSet([[LANGUAGE_KEY, language]]).catch(() => undefined);
  }

  async signIn(proof: CodeProof & { createAccount?: boolean }): Promise<void> {
    const { vault, deviceName } = this.services;
    await this.held.makeRoom();
    // Before the code is spent, so that an account made after a deletion inherits nothing.
    await wipeErasedLockers(this.services, this.server);
    const { token, email } = await this.server.send<Admission>('POST', '/auth/signin', {
      ...proof,
      deviceName,
    });
    await inheritLocker(this.services, ownerOfToken(token), email);
    await vault.write(token);
    await this.enter(token);
  }

  private async enter(firstToken: string): Promise<void> {
    let token = firstToken;
    const desk = await openDesk(this.services, ownerOfToken(token), () => this.language, {
      token: () => token,
      // A late answer to one teacher must not touch the session of the next.
      onRenewed: (renewed) => {
        token = renewed;
        if (this.desk.get() === desk) this.services.vault.write(renewed).catch(() => undefined);
      },
      onRejected: (refusal) => {
        if (this.desk.get() !== desk) return;
        this.endedBy.set(refusal);
        const wasErased = refusal.code === 'account_deleted' && refusal.detail !== LOST_IN_RESTORE;
        void this.leave(wasErased ? 'wipe' : 'keep');
      },
    });
    this.endedBy.set(null);
    this.desk.set(desk);
  }

  /** Ends the session on this phone alone. Kept records wait for the same teacher to return. */
  async leave(records: 'keep' | 'wipe'): Promise<void> {
    const desk = this.desk.get();
    if (!desk) return;
    desk.close();
    this.desk.set(null);
    if (records === 'wipe') await this.held.forgetWith(desk.locker);
    else await Promise.all([this.services.vault.clear(), this.services.clearFiles()]);
  }

  signOut(): Promise<void> {
    // She can sign out with no connection too; the server then lets the session expire.
    this.desk
      .get()
      ?.server.send('POST', '/auth/signout')
      .catch(() => undefined);
    return this.leave('wipe');
  }
}
