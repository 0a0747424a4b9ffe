import { useUnsentMessages } from './MessagingHost';

/** How many messages signing out now would lose. */
export const useUnsentMessageCount = (): number =>
  useUnsentMessages().filter(({ status }) => status === 'pending').length;
