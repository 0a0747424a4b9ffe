import { newRequestSchema, type NewRequest } from '@divit/domain/requests/request';
import type { Change } from '@divit/domain/sync/protocol';
import type { Ledger } from '../../lib/sync/ledger';

/** A request that only the phone knows: it waits in the outbox, or the server has refused it. */
export type HeldRequest = Required<NewRequest> & {
  createdAt: string;
  refusal?: { noteId: string; message: string };
};

const heldSchema = newRequestSchema.required({ id: true });

export function requestIn(change: Change | null | undefined): Required<NewRequest> | undefined {
  return change?.kind === 'requests' ? heldSchema.safeParse(change.data).data : undefined;
}

export function heldRequests({ outbox, notSaved }: Ledger): HeldRequest[] {
  const refused = notSaved.items.get().flatMap(({ id, at, change, problem }) => {
    const request = requestIn(change);
    const refusal = { noteId: id, message: problem.message };
    return request ? [{ ...request, createdAt: at, refusal }] : [];
  });
  const waiting = outbox
    .get()
    .flatMap(({ changes, at }) =>
      changes
        .flatMap((change) => requestIn(change) ?? [])
        .map((request) => ({ ...request, createdAt: at })),
    );
  return [...refused, ...waiting];
}
