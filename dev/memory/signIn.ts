import { randomInt, randomUUID } from 'node:crypto';
import { blankProfile, profilePatchSchema } from '@divit/domain/account/profile';
import {
  accessRefusals,
  accountIdsSchema,
  addressSchema,
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_TRIES,
  codeProofSchema,
  signInSchema,
  type CodeProof,
} from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import { RecordSet } from '@divit/domain/records/recordSet';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { jwtDecode } from 'jwt-decode';
import {
  keptFor,
  type MemoryAccount,
  type MemoryCall,
  type MemoryRoutes,
  type MemoryState,
} from './state';

type Challenge = { email: string; code: string; asker: string; tries: number; expiresAt: number };
const challengesOf = keptFor((_: MemoryState) => new Map<string, Challenge>());

const accountAt = (state: MemoryState, email: string) =>
  [...state.accounts.values()].find(({ profile }) => profile.email === email);

export function accountFor(state: MemoryState, email: string, language: Language): MemoryAccount {
  const profile = blankProfile({
    id: randomUUID(),
    email,
    language,
    createdAt: state.clock().toISOString(),
  });
  const account = accountAt(state, email) ?? {
    profile: { ...profile, deletionRequestedAt: null },
    records: new RecordSet(),
    verdicts: new Map(),
  };
  state.accounts.set(account.profile.id, account);
  return account;
}

/** Shaped like a JWT for the app to decode, but unsigned: only its session makes it good. */
export function openSession(state: MemoryState, { profile }: MemoryAccount): string {
  const claims = { sub: profile.id, sid: randomUUID(), isAdmin: profile.isAdmin };
  state.sessions.set(claims.sid, profile.id);
  return `memory.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.unsigned`;
}

export function callerOf(state: MemoryState, token: string) {
  if (!token.startsWith('memory.')) throw accessRefusals.signedOut();
  const { sub, sid } = jwtDecode<{ sub: string; sid: string }>(token);
  const account = state.accounts.get(sub);
  if (!account) throw accessRefusals.accountDeleted();
  if (state.sessions.get(sid) !== sub) throw accessRefusals.signedOut();
  return { account, sessionId: sid };
}

function sendCode({ state, body }: MemoryCall, asker = '') {
  const { email } = parseOrRefuse(addressSchema, body);
  const [challengeId, code] = [
    randomUUID(),
    String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'),
  ];
  const expiresAt = state.clock().getTime() + CODE_MINUTES * 60_000;
  challengesOf(state).set(challengeId, { email, code, asker, tries: 0, expiresAt });
  state.onMail({ to: email, subject: `Divit: ${code}` });
  return { challengeId };
}

function provedAddress(state: MemoryState, { challengeId, code }: CodeProof, asker = ''): string {
  const challenge = challengesOf(state).get(challengeId);
  if (
    challenge?.asker !== asker ||
    challenge.tries >= CODE_TRIES ||
    challenge.expiresAt <= state.clock().getTime()
  ) {
    throw accessRefusals.spentCode();
  }
  if (challenge.code === code) return challenge.email;
  challenge.tries += 1;
  throw accessRefusals.wrongCode();
}

export const signInRoutes: MemoryRoutes = {
  'POST /auth/code': (call) => sendCode(call),
  'POST /auth/signin'({ state, body, language }) {
    const attempt = parseOrRefuse(signInSchema, body);
    const email = provedAddress(state, attempt);
    if (!attempt.createAccount && !accountAt(state, email)) throw accessRefusals.accountMissing();
    challengesOf(state).delete(attempt.challengeId);
    return { token: openSession(state, accountFor(state, email, language)), email };
  },
  'POST /auth/erased': ({ state, body }) =>
    parseOrRefuse(accountIdsSchema, body).ids.filter((id) => !state.accounts.has(id)),
  'POST /auth/signout'({ state, sessionId }) {
    state.sessions.delete(sessionId);
    return null;
  },
  'GET /me': ({ account }) => account.profile,
  'PUT /me': ({ account, body }) =>
    Object.assign(account.profile, parseOrRefuse(profilePatchSchema, body)),
  'POST /me/doc-email': (call) => sendCode(call, call.account.profile.id),
  'PUT /me/doc-email'({ state, account: { profile }, body }) {
    const proof = parseOrRefuse(codeProofSchema, body);
    profile.docEmail = provedAddress(state, proof, profile.id);
    challengesOf(state).delete(proof.challengeId);
    return profile;
  },
};
