import { hash } from 'node:crypto';
import { heldContent } from '@divit/domain/content/sharedContent';
import type { Language } from '@divit/domain/i18n/language';
import { groupInto } from '@divit/domain/lists';
import { CONTENT_BUCKET, PROFILE_BUCKET } from '@divit/domain/sync/buckets';
import type { SyncAnswer, SyncRequest, Verdict } from '@divit/domain/sync/protocol';
import type { Backend } from '../backend';
import { inTransaction, type Transaction } from '../db/database';
import { selectBuckets } from '../db/recordRows';
import { announceChange } from '../realtime/rooms';
import { profileOf, readAccount, withAccountLocked, type Account } from './accounts.service';
import { readContent } from './content.service';
import { inReadersTurn } from './readersTurn';
import { inRequestsTurn } from './requests.service';
import type { Caller } from './sessions.service';
import { earlierVerdicts, isBehind, logBatch } from './sync/batchLog';
import { applyChanges } from './sync/changes';
import { readBucketTags } from './sync/manifest';

/** Applies the changes that have no verdict yet. The others keep the one they were given. */
async function judge(
  backend: Backend,
  tx: Transaction,
  locked: Account,
  request: SyncRequest,
  language: Language,
) {
  const { launchId, changes } = request;
  if (changes.length === 0) return { account: locked, verdicts: [] };

  const bySeq = groupInto(changes, ({ seq }) => seq);
  const given = await earlierVerdicts(tx, locked.id, launchId, Math.min(...bySeq.keys()));
  const fresh = [...bySeq].flatMap(([seq, same]) => (given.has(seq) ? [] : same.slice(0, 1)));

  const { account, refusals } = await applyChanges(backend, tx, locked, fresh);
  const verdicts = fresh.map(({ seq }): Verdict => {
    const error = refusals.get(seq)?.describe(language);
    return { seq, ok: !error, error };
  });
  for (const verdict of verdicts) given.set(verdict.seq, verdict);

  const checkpoint =
    fresh.length > 0
      ? await logBatch(backend, tx, account, launchId, verdicts)
      : account.checkpoint;
  return {
    account: { ...account, checkpoint },
    verdicts: changes.flatMap(({ seq }) => given.get(seq) ?? []),
  };
}

async function bucketsFor(tx: Transaction, account: Account, known: SyncRequest['known']) {
  const manifest = await readBucketTags(tx, account.id);
  const differing = Object.keys(manifest).filter((name) => known[name] !== manifest[name]);
  const buckets: SyncAnswer['buckets'] = await selectBuckets(tx, account.id, differing);

  const offer = (name: string, tag: string, contents: unknown) => {
    manifest[name] = tag;
    if (known[name] !== tag) buckets[name] = contents;
  };
  const [profile, edition] = [profileOf(account), await readContent(tx)];
  offer(PROFILE_BUCKET, hash('sha1', JSON.stringify(profile), 'base64url'), profile);
  offer(
    CONTENT_BUCKET,
    edition.tag + account.language,
    heldContent(edition.bilingual, edition[account.language]),
  );
  return { buckets, manifest };
}

export async function exchangeChanges(
  backend: Backend,
  caller: Caller,
  request: SyncRequest,
  language: Language,
): Promise<SyncAnswer> {
  const [{ db }, { id }, { changes, checkpoint, known }] = [backend, caller.account, request];
  async function exchange(tx: Transaction, found: Account): Promise<SyncAnswer> {
    const restored = !!checkpoint && (await isBehind(backend, tx, found, checkpoint));
    const accepted = restored ? { ...request, changes: [] } : request;
    const { account, verdicts } = await judge(backend, tx, found, accepted, language);
    const held = await bucketsFor(tx, account, known);
    return { verdicts, ...held, checkpoint: account.checkpoint, restored };
  }

  if (changes.length === 0) {
    const read = async (tx: Transaction) => exchange(tx, await readAccount(tx, id));
    return inReadersTurn(() => inTransaction(db, read, 'snapshot'), id);
  }
  const write = () => withAccountLocked(db, id, exchange);
  const requests = changes.filter(({ kind }) => kind === 'requests').map(({ data }) => data);
  const answer = await (requests.length > 0 ? inRequestsTurn(requests, write) : write());
  announceChange(backend, id, caller.sessionId);
  return answer;
}
