import { memberName, type Member } from '@divit/domain/forum/member';
import type { PostReport } from '@divit/domain/forum/report';
import type { StoredPost } from '@divit/domain/forum/storedPost';
import type { Message } from '@divit/domain/messages/message';
import { PAGE_LENGTH, type Page } from '@divit/domain/paging';
import { compareText } from '@divit/domain/text/text';
import { missingRecord } from '@divit/domain/validation/refusal';
import { keptFor, type MemoryCall, type MemoryState } from './state';

export type MemoryThread = {
  id: string;
  startedAt: string;
  /** Each member's read position. */
  read: Map<string, number>;
  messages: Message[];
};

/** Each list is oldest first. */
export const communityOf = keptFor((_: MemoryState) => ({
  posts: [] as StoredPost[],
  reports: [] as PostReport[],
  threads: [] as MemoryThread[],
}));

export function profileAt(state: MemoryState, userId = '') {
  const account = state.accounts.get(userId);
  if (!account) throw missingRecord();
  return account.profile;
}

export const displayNameAt = (state: MemoryState, userId: string | null) =>
  state.accounts.get(userId ?? '')?.profile.displayName ?? null;

export const membersAt = ({ state, language }: MemoryCall, ids: string[]): Member[] =>
  ids
    .map((id) => ({ id, name: memberName(displayNameAt(state, id), language) }))
    .sort((a, b) => compareText(a.name, b.name));

/** The cursor is the id of the last item given. */
export function pageAfter<Item extends { id: string }>(
  { query }: MemoryCall,
  items: Item[],
): Page<Item> {
  const rest = items.slice(items.findIndex(({ id }) => id === query.cursor) + 1);
  const data = rest.slice(0, PAGE_LENGTH);
  return { data, nextCursor: (rest.length > PAGE_LENGTH && data.at(-1)?.id) || null };
}
