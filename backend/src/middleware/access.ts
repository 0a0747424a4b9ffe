import { accessRefusals, RENEWED_TOKEN_HEADER } from '@divit/domain/account/signIn';
import { DATA_FORMAT_HEADER, OLDEST_DATA_FORMAT } from '@divit/domain/sync/format';
import { Refusal } from '@divit/domain/validation/refusal';
import type { Request, Response } from 'express';
import type { Backend } from '../backend';
import type { Access } from '../routes/route';
import type { Rate } from '../services/rates.service';
import { identify, type Caller } from '../services/sessions.service';
import { httpStrings } from './strings';

const WRITES_PER_ACCOUNT: Rate = { name: 'writes', times: 12_000, seconds: 60, perProcess: true };
const WRITES_PER_STRANGER: Rate = {
  name: 'open-writes',
  times: 3000,
  seconds: 60,
  perProcess: true,
};

export function bearerToken(header: string | undefined): string {
  return /^bearer +(\S+)$/i.exec(header ?? '')?.[1] ?? '';
}

/** Refuses a caller who may not use the route. Gives no caller where anyone may. */
export async function admit(
  backend: Backend,
  access: Access,
  request: Request,
  response: Response,
): Promise<Caller | undefined> {
  if (Number(request.get(DATA_FORMAT_HEADER)) < OLDEST_DATA_FORMAT) {
    throw new Refusal(426, 'app_too_old', httpStrings.phrase('appTooOld'));
  }
  const writes = request.method !== 'GET' && request.method !== 'HEAD';
  if (access === 'anyone') {
    if (writes) await backend.rates.spend(WRITES_PER_STRANGER, request.ip ?? '');
    return undefined;
  }

  const { renewedToken, ...caller } = await identify(
    backend,
    bearerToken(request.get('authorization')),
  );
  if (access === 'admin' && !caller.account.isAdmin) throw accessRefusals.adminsOnly();
  if (writes) await backend.rates.spend(WRITES_PER_ACCOUNT, caller.account.id);
  if (renewedToken) response.set(RENEWED_TOKEN_HEADER, renewedToken);
  return caller;
}
