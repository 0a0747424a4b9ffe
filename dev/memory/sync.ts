import { hash } from 'node:crypto';
import { profilePatchSchema } from '@divit/domain/account/profile';
import { heldContent } from '@divit/domain/content/sharedContent';
import { groupInto } from '@divit/domain/lists';
import { applyEdit, asRecordEdit, type EditContext } from '@divit/domain/records/applyEdit';
import { RECORD_KINDS } from '@divit/domain/records/catalogue';
import { newRequestSchema } from '@divit/domain/requests/request';
import {
  bucketOf,
  CONTENT_BUCKET,
  packBucket,
  PROFILE_BUCKET,
  type PackedBucket,
} from '@divit/domain/sync/buckets';
import {
  RECORDS_CHANGED,
  syncRequestSchema,
  type Change,
  type SyncAnswer,
  type Verdict,
} from '@divit/domain/sync/protocol';
import { badField, parseOrRefuse, Refusal } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import { editContext } from './records';
import { acceptRequest } from './requests';
import type { MemoryAccount, MemoryCall, MemoryRoutes } from './state';

function judge(call: MemoryCall, change: Change, context: EditContext): Verdict {
  const { seq, kind, data } = change;
  try {
    const edit = asRecordEdit(change);
    if (edit) applyEdit(call.account.records, edit, context);
    else if (kind === 'me')
      Object.assign(call.account.profile, parseOrRefuse(profilePatchSchema, data));
    else if (kind === 'requests') acceptRequest(call, parseOrRefuse(newRequestSchema, data));
    else throw badField('kind', validationStrings.phrase('wrongOperation'));
    return { seq, ok: true };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { seq, ok: false, error: error.describe(call.language) };
  }
}

export function recordBuckets({ records }: MemoryAccount) {
  const buckets: Record<string, PackedBucket> = {};
  for (const kind of RECORD_KINDS) {
    for (const [name, rows] of groupInto(records.all(kind), (row) =>
      bucketOf(records, kind, row),
    )) {
      buckets[name] = { ...buckets[name], ...packBucket({ [kind]: rows }) };
    }
  }
  return buckets;
}

function bucketsOf({ state, account }: MemoryCall, { content }: EditContext) {
  const buckets: Record<string, object> = {
    [PROFILE_BUCKET]: account.profile,
    [CONTENT_BUCKET]: heldContent(state.content, content),
    ...recordBuckets(account),
  };
  return Object.entries(buckets);
}

export const syncRoutes: MemoryRoutes = {
  'POST /sync'(call): SyncAnswer {
    const { verdicts: given, profile } = call.account;
    const { launchId, changes, known } = parseOrRefuse(syncRequestSchema, call.body);
    const context = editContext(call);

    const verdicts = changes.map((change) => {
      const key = `${launchId}.${change.seq}`;
      const verdict = given.get(key) ?? judge(call, change, context);
      given.set(key, verdict);
      return verdict;
    });
    if (changes.length > 0) call.state.emit(profile.id, RECORDS_CHANGED);

    const all = bucketsOf(call, context);
    const manifest = Object.fromEntries(
      all.map(([name, contents]) => [name, hash('sha1', JSON.stringify(contents))]),
    );
    const buckets = Object.fromEntries(all.filter(([name]) => known[name] !== manifest[name]));
    return { verdicts, buckets, manifest, checkpoint: null, restored: false };
  },
};
