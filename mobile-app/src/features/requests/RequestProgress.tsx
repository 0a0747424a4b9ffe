import type { DocRequest } from '@divit/domain/requests/request';
import { useQuery } from '@tanstack/react-query';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useOnline } from '../../providers/session';
import { heldRequests } from './heldRequests';
import { requestStrings } from './strings';

const FIRST_POLL_MS = 400;
const SLOWEST_POLL_MS = 10_000;

function Progress({ id }: { id: string }) {
  const t = useStrings(requestStrings);
  const { ledger, server } = useDesk();
  const online = useOnline();
  const held = useRecords(() => heldRequests(ledger).find((request) => request.id === id));
  const path = `/requests/${id}`;

  const { data: request } = useQuery({
    queryKey: [path],
    queryFn: () => server.get<DocRequest>(path),
    enabled: !held,
    gcTime: 0,
    refetchInterval({ state: { data, dataUpdateCount, errorUpdateCount } }) {
      const wait = FIRST_POLL_MS * Math.max(1, dataUpdateCount + errorUpdateCount);
      return (data?.status ?? 'queued') === 'queued' && Math.min(wait, SLOWEST_POLL_MS);
    },
  });

  if (held?.refusal) return <Notice tone="danger" text={held.refusal.message} />;
  if (request?.status === 'sent')
    return <Notice tone="success" text={t('progressSent', { address: request.toEmail })} />;
  if (request?.status === 'failed')
    return <Notice tone="danger" text={t('progressFailed', { reason: request.error ?? '' })} />;
  return <Notice icon="clock" text={t(held && !online ? 'progressOffline' : 'progressQueued')} />;
}

/** Follows a request from queued to sent or failed. Nothing shows until there is one. */
export function RequestProgress({ requestId }: { requestId: string | null | undefined }) {
  return requestId ? <Progress id={requestId} /> : null;
}
