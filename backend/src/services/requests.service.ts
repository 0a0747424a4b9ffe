import { checkCanRequest, type NewRequest } from '@divit/domain/requests/request';
import type { Backend } from '../backend';
import type { Transaction } from '../db/database';
import { profileOf, type Account } from './accounts.service';

export async function acceptRequest(
  _backend: Backend,
  _tx: Transaction,
  locked: Account,
  _request: NewRequest,
) {
  checkCanRequest(profileOf(locked));
}
