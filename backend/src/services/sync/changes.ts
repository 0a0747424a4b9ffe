import { profilePatchSchema, type ProfilePatch } from '@divit/domain/account/profile';
import { asRecordEdit, type RecordEdit } from '@divit/domain/records/applyEdit';
import { newRequestSchema } from '@divit/domain/requests/request';
import type { Change } from '@divit/domain/sync/protocol';
import { badField, parseOrRefuse, Refusal } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import type { Backend } from '../../backend';
import { inSavepoint, type Transaction } from '../../db/database';
import { refusalFor } from '../../middleware/refusals';
import { amendAccount, type Account } from '../accounts.service';
import { acceptRequest, REQUESTS_PER_SYNC, tooManyAtOnce } from '../requests.service';
import { runEdits } from './editRun';

/**
 * Applies changes in order. Gives the refusal of each that had one, by `seq`, and the account
 * afterwards. Only a request makes queries of its own, so any batch takes a bounded number.
 */
export async function applyChanges(
  backend: Backend,
  tx: Transaction,
  locked: Account,
  changes: readonly Change[],
) {
  const refusals = new Map<number, Refusal>();
  const run: (RecordEdit & { seq: number })[] = [];
  const patch: ProfilePatch = {};
  let [account, requestsTried] = [locked, 0];

  async function finishRun() {
    const edits = run.splice(0);
    if (edits.length === 0) return;
    const ran = await runEdits(backend, tx, account, edits);
    account = ran.account;
    edits.forEach(({ seq }, at) => {
      const result = ran.results[at];
      if (result instanceof Refusal) refusals.set(seq, result);
    });
  }

  async function applyCommand({ kind, op, data }: Change) {
    if (kind === 'me' && (op === 'update' || op === 'put')) {
      account = { ...account, ...Object.assign(patch, parseOrRefuse(profilePatchSchema, data)) };
    } else if (kind === 'requests' && op === 'create') {
      const request = parseOrRefuse(newRequestSchema, data);
      await inSavepoint(tx, () => acceptRequest(backend, tx, account, request));
    } else {
      throw badField('kind', validationStrings.phrase('wrongOperation'));
    }
  }

  for (const change of changes) {
    const [{ kind, seq }, edit] = [change, asRecordEdit(change)];
    if (edit) {
      run.push({ ...edit, seq });
    } else if (kind === 'requests' && ++requestsTried > REQUESTS_PER_SYNC) {
      refusals.set(seq, tooManyAtOnce());
    } else {
      // A request must see the taps made just before it.
      if (kind === 'requests') await finishRun();
      // Even a fault of ours gets a verdict, or it would block every edit behind it for good.
      await applyCommand(change).catch((error: unknown) =>
        refusals.set(seq, refusalFor(error, backend.log)),
      );
    }
  }
  await finishRun();

  if (Object.keys(patch).length === 0) return { account, refusals };
  return {
    account: { ...(await amendAccount(tx, account.id, patch)), tally: account.tally },
    refusals,
  };
}
