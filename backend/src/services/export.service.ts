import type { Backend } from '../backend';
import { inTransaction, type Transaction } from '../db/database';
import { profileOf, type Account } from './accounts.service';
import { writingsOf } from './membership.service';
import type { Rate } from './rates.service';
import { inReadersTurn } from './readersTurn';
import { bucketsOf } from './records.service';
import { allRequestsOf } from './requestUpkeep.service';

const EXPORTS_PER_ACCOUNT: Rate = { name: 'exports', times: 30, seconds: 60 * 60 };

async function belongingsOf(tx: Transaction, userId: string) {
  return {
    buckets: await bucketsOf(tx, userId, 'all'),
    requests: await allRequestsOf(tx, userId),
    writings: await writingsOf(tx, userId),
  };
}

export async function archiveAccount(backend: Backend, account: Account): Promise<Uint8Array> {
  await backend.rates.spend(EXPORTS_PER_ACCOUNT, account.id);
  const belongings = await inReadersTurn(
    () => inTransaction(backend.db, (tx) => belongingsOf(tx, account.id), 'snapshot'),
    account.id,
  );
  const exportedAt = backend.clock().toISOString();
  return backend.workers.file.run('zipAccount', {
    exportedAt,
    profile: profileOf(account),
    ...belongings,
  });
}
