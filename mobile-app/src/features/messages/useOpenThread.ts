import type { Conversation } from '@divit/domain/messages/conversation';
import type { QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAction } from '../../hooks/useAction';
import { useDesk } from '../../providers/session';
import { conversationPath } from './conversationReads';

/** Hands the thread its conversation, so that she can write at once, with no connection too. */
export function showThread(reads: QueryClient, conversation: Conversation): void {
  reads.setQueryData([conversationPath(conversation.id), {}], conversation);
  router.push(`/messages/${conversation.id}`);
}

/** Gives a function that opens the conversation with a teacher, starting it if need be. */
export function useOpenThread(): (userId: string) => Promise<void> {
  const { server, reads } = useDesk();
  return useAction(async (userId: string) =>
    showThread(reads, await server.send<Conversation>('POST', '/conversations', { userId })),
  ).run;
}
