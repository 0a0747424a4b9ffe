import { useSelector } from '@legendapp/state/react';
import { createContext, use } from 'react';
import type { Services } from '../lib/services';
import type { Desk } from '../lib/session/desk';
import type { Session } from '../lib/session/session';

export const SessionContext = createContext<Session<Services> | null>(null);
export const DeskContext = createContext<Desk | null>(null);

export function useSession(): Session<Services> {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs App above it');
  return session;
}

export const useServices = (): Services => useSession().services;

/** The signed-in teacher's records, server and socket. Only for screens in the (app) group. */
export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('useDesk needs a signed-in teacher');
  return desk;
}

export const useOnline = (): boolean => useSelector(useDesk().online$);
