import { profilePatchSchema } from '@divit/domain/account/profile';
import { asRecordEdit, type RecordEdit } from '@divit/domain/records/applyEdit';
import { newRequestSchema } from '@divit/domain/requests/request';
import type { Change } from '@divit/domain/sync/protocol';
import { badField, parseOrRefuse, Refusal } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import type { Backend } from '../../backend';
import { inSavepoint, type Transaction } from '../../db/database';
import { refusalFor } from '../../middleware/refusals';
import { amendAccount, type Account } from '../accounts.service';
import { acceptRequest } from '../requests.service';
import { runEdits } from './editRun';

/** Applies a change that is not to a record, and gives the account as it then stands. */
async function applyCommand(
  backend: Backend,
  tx: Transaction,
  account: Account,
  { kind, op, data }: Change,
) {
  if (kind === 'me' && op === 'update') {
    return amendAccount(tx, account.id, parseOrRefuse(profilePatchSchema, data));
  }
  if (kind === 'requests' && op === 'create') {
    await acceptRequest(backend, tx, account, parseOrRefuse(newRequestSchema, data));
    return account;
  }
  throw badField('kind', validationStrings.phrase('wrongOperation'));
}

/** Applies changes in order. Gives each one's refusal, if it had one, and the account afterwards. */
export async function applyChanges(
  backend: Backend,
  tx: Transaction,
  locked: Account,
  changes: readonly Change[],
) {
  const refusals: (Refusal | undefined)[] = [];
  let account = locked;
  const run: RecordEdit[] = [];

  async function finishRun() {
    if (run.length === 0) return;
    const { results } = await runEdits(backend, tx, account, run.splice(0));
    for (const result of results) refusals.push(result instanceof Refusal ? result : undefined);
  }

  for (const change of changes) {
    const edit = asRecordEdit(change);
    if (edit) {
      run.push(edit);
      continue;
    }
    // A request must see the taps made just before it.
    await finishRun();
    try {
      account = await inSavepoint(tx, () => applyCommand(backend, tx, account, change));
      refusals.push(undefined);
    } catch (error) {
      // Even a fault of ours gets a verdict, or it would block every edit behind it for good.
      refusals.push(refusalFor(error, backend.log));
    }
  }
  await finishRun();
  return { account, refusals };
}
