import type { UnreadTotal } from '@divit/domain/messages/conversation';
import { useServerQuery } from '../../hooks/useServerQuery';

export const useUnreadTotal = (): number =>
  useServerQuery<UnreadTotal>('/conversations/unread', { keep: true }).data?.total ?? 0;
