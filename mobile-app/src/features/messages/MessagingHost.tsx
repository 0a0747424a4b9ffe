import type { ReactNode } from 'react';

export function MessagingHost({ children }: { children: ReactNode }) {
  return children;
}
