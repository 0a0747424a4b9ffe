import type { Conversation } from '@divit/domain/messages/conversation';
import type { Message } from '@divit/domain/messages/message';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { usePagedQuery, useServerQuery } from '../../hooks/useServerQuery';
import { useDesk, useOnline } from '../../providers/session';
import { conversationPath, threadPath, trimThread } from './conversationReads';
import { useUnsentMessages } from './MessagingHost';
import { threadLines } from './threadLines';

const KEPT_BUT_AFRESH = { keep: true, staleTime: 0 };
const READ_RETRIES = 3;

/** Moves her read position to the last message shown, but only while she is looking at it. */
function useReadPosition(id: string, shownSeq: number, unread: number): void {
  const { server } = useDesk();
  const [isOnTop, online] = [useIsFocused(), useOnline()];
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate } = useMutation({
    mutationFn: (seq: number) => server.send('PUT', `${conversationPath(id)}/read`, { seq }),
    retry: READ_RETRIES,
  });

  const isReading = isOnTop && inForeground && online;
  useEffect(() => {
    if (isReading && unread > 0 && shownSeq > 0) mutate(shownSeq);
  }, [isReading, unread, shownSeq, mutate]);
}

export function useThread(id: string) {
  const { userId, reads } = useDesk();
  const conversation = useServerQuery<Conversation>(conversationPath(id), KEPT_BUT_AFRESH);
  const stored = usePagedQuery<Message>(threadPath(id), KEPT_BUT_AFRESH);
  const unsent = useUnsentMessages();

  const shownSeq = stored.data?.[0]?.seq ?? 0;
  useReadPosition(id, shownSeq, conversation.data?.unread[userId] ?? 0);

  // The conversation tells of a message whose own event never came.
  const lastSeq = conversation.data?.lastSeq ?? 0;
  const isBehind = !!stored.data && shownSeq < lastSeq;
  const { refetch } = stored;
  useEffect(() => {
    if (isBehind) void refetch();
  }, [isBehind, lastSeq, refetch]);

  useEffect(() => () => trimThread(reads, id), [reads, id]);

  const lines = useMemo(() => {
    const waiting = unsent.filter(({ conversationId }) => conversationId === id);
    return threadLines(stored.data ?? [], waiting, userId);
  }, [stored.data, unsent, id, userId]);
  return { conversation, stored, lines };
}

export type Thread = ReturnType<typeof useThread>;
