import type { Profile, ProfilePatch } from '@divit/domain/account/profile';
import type { CodeProof } from '@divit/domain/account/signIn';
import type { Backend } from '../backend';
import { announceChange } from '../realtime/rooms';
import { amendAccount, profileOf } from './accounts.service';
import { redeemCode } from './codes.service';

export async function amendProfile(
  backend: Backend,
  userId: string,
  patch: ProfilePatch,
): Promise<Profile> {
  const account = await amendAccount(backend.db, userId, patch);
  announceChange(backend, userId);
  return profileOf(account);
}

export async function confirmDocEmail(
  backend: Backend,
  userId: string,
  proof: CodeProof,
): Promise<Profile> {
  const account = await redeemCode(
    backend,
    { ...proof, purpose: 'docEmail', userId },
    (tx, docEmail) => amendAccount(tx, userId, { docEmail }),
  );
  announceChange(backend, userId);
  return profileOf(account);
}
