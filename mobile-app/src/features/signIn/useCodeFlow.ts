import { useState } from 'react';
import type { ServerCalls } from '../../lib/api/serverCalls';

/** Proving an address by a mailed code. `challengeId` is empty until one has been sent. */
export function useCodeFlow(server: ServerCalls, path: string) {
  const [sent, setSent] = useState({ email: '', challengeId: '' });
  return {
    ...sent,
    async askForCode(email: string) {
      const { challengeId } = await server.send<{ challengeId: string }>('POST', path, { email });
      setSent({ email, challengeId });
    },
    startOver: () => setSent({ ...sent, challengeId: '' }),
  };
}

export type CodeFlow = ReturnType<typeof useCodeFlow>;
