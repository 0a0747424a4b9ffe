import { checkCanRequest, type NewRequest } from '@divit/domain/requests/request';
import type { MemoryCall, MemoryRoutes } from './state';

export function acceptRequest({ account }: MemoryCall, _request: NewRequest) {
  checkCanRequest(account.profile);
}

export const requestRoutes: MemoryRoutes = {};
