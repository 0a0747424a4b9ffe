import type { Allowance, DocRequest } from '@divit/domain/requests/request';
import { useEffect, useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { usePagedQuery, useServerQuery } from '../../hooks/useServerQuery';
import { useLanguage } from '../../lib/i18n/useStrings';
import { useDesk, useOnline } from '../../providers/session';
import { heldRequests, type HeldRequest } from './heldRequests';
import { provisionalTitle } from './requestTitle';

const POLL_MS = 2000;

export type ListedRequest = HeldRequest &
  Pick<DocRequest, 'title' | 'status' | 'error'> & { toEmail?: string };

/** The server's requests, with those that only the phone knows, newest first. */
export function useRequestHistory() {
  const { ledger } = useDesk();
  const language = useLanguage();
  const online = useOnline();
  const history = usePagedQuery<DocRequest>('/requests', { keep: true });
  const allowance = useServerQuery<Allowance>('/requests/allowance');

  const held = useRecords((records) =>
    heldRequests(ledger).map((request): ListedRequest => ({
      ...request,
      title: provisionalTitle(request, records, language),
      status: request.refusal ? 'failed' : 'queued',
      error: request.refusal?.message ?? null,
    })),
  );

  // A request that has just left the outbox stays in view until the server's list has been read again.
  const [lastHeld, setLastHeld] = useState(held);
  const [readHistory, readAllowance] = [history.refetch, allowance.refetch];
  useEffect(() => {
    void readAllowance();
    void readHistory().then(() => setLastHeld(held));
  }, [held, readHistory, readAllowance]);

  const unsettled = online && !!history.data?.some(({ status }) => status === 'queued');
  useEffect(() => {
    const timer = unsettled
      ? setInterval(() => void readHistory({ cancelRefetch: false }), POLL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [unsettled, readHistory]);

  const isWaiting = ({ refusal }: ListedRequest) => !refusal;
  const known = [...lastHeld.filter(isWaiting), ...held, ...(history.data ?? [])];
  const requests: ListedRequest[] = [
    ...new Map(known.map((request) => [request.id, request])).values(),
  ];

  return {
    history,
    requests: requests.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    allowance: allowance.data && {
      ...allowance.data,
      left: Math.max(0, allowance.data.left - held.filter(isWaiting).length),
    },
  };
}
