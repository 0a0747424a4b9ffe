import { canRequest, type NewRequest } from '@divit/domain/requests/request';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useServices } from '../../providers/session';
import { requestIn } from './heldRequests';
import { requestStrings } from './strings';

const contentOf = ({ type, params }: NewRequest) => JSON.stringify([type, params]);

/** Asks for a document by e-mail. The request rides the outbox, behind the edits made before it. */
export function useSendRequest() {
  const t = useStrings(requestStrings);
  const { ledger, save } = useDesk();
  const { newId } = useServices();
  const { confirm } = useOverlays();
  const profile = useOwnProfile();
  const [requestId, setRequestId] = useState<string | null>(null);

  async function offerProfile() {
    const question = {
      title: t('profileTitle'),
      message: t('profileMessage'),
      action: t('openProfile'),
    };
    if (await confirm(question)) router.push('/profile');
  }

  async function enqueue(request: NewRequest) {
    // The same request, still waiting with no edit after it, is a second tap.
    const last = requestIn(ledger.outbox.get().at(-1)?.changes.at(-1));
    if (last && contentOf(last) === contentOf(request)) return setRequestId(last.id);
    const id = request.id ?? newId();
    await save({ kind: 'requests', op: 'create', data: { ...request, id } });
    setRequestId(id);
  }

  const { run, busy } = useAction((task: () => Promise<unknown>) => task());

  /** Tells whether the request is now queued. It shows why when it is not. */
  async function send(request: NewRequest): Promise<boolean> {
    let queued = false;
    if (canRequest(profile)) await run(() => enqueue(request).then(() => (queued = true)));
    else await offerProfile();
    return queued;
  }

  return { send, busy, requestId };
}
