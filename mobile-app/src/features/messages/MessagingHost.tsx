import { useSelector } from '@legendapp/state/react';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useDesk, useServices } from '../../providers/session';
import type { MessageQueue, UnsentMessage } from './messageQueue';
import { startMessaging } from './startMessaging';

const QueueContext = createContext<MessageQueue | null>(null);

/** Sits above every screen, so that messages come and go whichever is open. */
export function MessagingHost({ children }: { children: ReactNode }) {
  const desk = useDesk();
  const { clock } = useServices();
  const [queue, setQueue] = useState<MessageQueue | null>(null);

  useLayoutEffect(() => {
    const messaging = startMessaging(desk, clock);
    setQueue(messaging.queue);
    return messaging.stop;
  }, [desk, clock]);

  return queue && <QueueContext value={queue}>{children}</QueueContext>;
}

export function useMessageQueue(): MessageQueue {
  const queue = use(QueueContext);
  if (!queue) throw new Error('useMessageQueue needs MessagingHost above it');
  return queue;
}

export function useUnsentMessages(): readonly UnsentMessage[] {
  const { unsent } = useMessageQueue();
  return useSelector(() => unsent.get());
}
