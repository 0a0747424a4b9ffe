import type { Profile } from '@divit/domain/account/profile';
import type { BilingualContent } from '@divit/domain/content/sharedContent';
import type { Clock } from '@divit/domain/dates/days';
import type { Language } from '@divit/domain/i18n/language';
import type { RecordSet } from '@divit/domain/records/recordSet';
import type { Verdict } from '@divit/domain/sync/protocol';

export type MemoryAccount = {
  profile: Profile;
  records: RecordSet;
  verdicts: Map<string, Verdict>;
};
export type MemoryMail = { to: string; subject: string };

export type MemoryState = {
  clock: Clock;
  content: BilingualContent;
  accounts: Map<string, MemoryAccount>;
  /** The id of each open session, with its account's. */
  sessions: Map<string, string>;
  onMail: (mail: MemoryMail) => void;
  /** While set, requests fail with this reason instead of being sent. */
  mailFailure: string | null;
  /** Emits a socket event to all of an account's devices. */
  emit: (userId: string, event: string, payload?: unknown) => void;
};

export type MemoryCall = {
  state: MemoryState;
  language: Language;
  /** Reading either of these refuses a caller with no valid token. */
  readonly account: MemoryAccount;
  readonly sessionId: string;
  /** The values of the path's parameters, in order. */
  ids: string[];
  query: Record<string, string | undefined>;
  body: unknown;
  file?: { name: string; bytes: Uint8Array };
};

/** Handlers under keys such as `GET /forum/topics/:id`. Each gives the answer's `data`, or a whole page. */
export type MemoryRoutes = Record<string, (call: MemoryCall) => unknown>;

/** State that one feature keeps for each server or account, made on first use. */
export function keptFor<Owner extends object, Kept>(make: (owner: Owner) => Kept) {
  const all = new WeakMap<Owner, Kept>();
  return (owner: Owner): Kept => {
    const kept = all.get(owner) ?? make(owner);
    all.set(owner, kept);
    return kept;
  };
}
