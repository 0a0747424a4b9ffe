import { termsOf } from '@divit/backend/content/terms/index';
import { deletionSchema, type SignedInDevice } from '@divit/domain/account/ownership';
import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { forgetMember } from './forum';
import type { MemoryCall, MemoryRoutes } from './state';
import { recordBuckets } from './sync';

const OPERATOR = { PUBLIC_URL: 'http://localhost', MAIL_FROM: 'divit@divit.test' };

function devicesOf({ state, account: { profile }, sessionId }: MemoryCall): SignedInDevice[] {
  const times = { createdAt: profile.createdAt, lastUsedAt: state.clock().toISOString() };
  return [...state.sessions]
    .filter(([, userId]) => userId === profile.id)
    .map(([id]) => ({ id, deviceName: '', current: id === sessionId, ...times }));
}

export const accountRoutes: MemoryRoutes = {
  'GET /terms': ({ language }) => termsOf(OPERATOR, language),
  'GET /me/sessions': devicesOf,
  'DELETE /me/sessions'(call) {
    const others = devicesOf(call).filter(({ current }) => !current);
    for (const { id } of others) call.state.sessions.delete(id);
    return others;
  },
  async 'GET /me/export'({ state, account }) {
    // Loaded on use, since the spreadsheet library is slow to load.
    const { zipAccount } = await import('@divit/backend/exports/accountArchive');
    return zipAccount({
      exportedAt: state.clock().toISOString(),
      profile: account.profile,
      buckets: recordBuckets(account),
    });
  },
  'DELETE /me'({ state, account: { profile }, body }) {
    forgetMember(state, profile.id, parseOrRefuse(deletionSchema, body).eraseForumText);
    state.accounts.delete(profile.id);
    state.emit(profile.id, RECORDS_CHANGED);
    return null;
  },
};
