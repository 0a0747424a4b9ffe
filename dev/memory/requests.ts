import { randomUUID } from 'node:crypto';
import { dayOf } from '@divit/domain/dates/days';
import { orderOfRequest, requestForOrder } from '@divit/domain/papers/catalogue';
import { libraryLetter, paperLetter } from '@divit/domain/requests/letter';
import {
  allowanceAfter,
  checkCanRequest,
  checkDailyLimit,
  libraryParamsSchema,
  newRequestSchema,
  type DocRequest,
  type NewRequest,
} from '@divit/domain/requests/request';
import { missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import { pageAfter } from './communityState';
import { libraryTitles } from './library';
import { sharedOutcomesOf } from './outcomes';
import { editContext } from './records';
import {
  keptFor,
  type MemoryAccount,
  type MemoryCall,
  type MemoryRoutes,
  type MemoryState,
} from './state';

const MAIL_DELAY_MS = 300;

/** Newest first. */
export const requestsOf = keptFor<MemoryAccount, DocRequest[]>(() => []);

function madeToday({ state, account }: MemoryCall): number {
  const today = dayOf(state.clock());
  return requestsOf(account).filter(({ createdAt }) => dayOf(new Date(createdAt)) === today).length;
}

function pack(call: MemoryCall, request: NewRequest) {
  const { profile, records } = call.account;
  const { today, content } = editContext(call);
  const source = {
    profile,
    records,
    today,
    content,
    language: profile.language,
    sharedOutcomes: sharedOutcomesOf(call.state),
  };
  if (request.type === 'libraryFiles') {
    const params = parseOrRefuse(libraryParamsSchema, request.params);
    return { ...request, params, ...libraryLetter(source, libraryTitles(call, params.fileIds)) };
  }
  const order = orderOfRequest(request);
  const paper = order.form.build(source, order.params);
  return { ...requestForOrder(order), ...paperLetter(source, request.type, paper) };
}

/** The mail stand-in: sent after a moment, or failed while `mailFailure` is set. */
function mailSoon(
  { mailFailure: error, onMail }: MemoryState,
  request: DocRequest,
  subject: string,
) {
  setTimeout(() => {
    Object.assign(request, { status: error ? 'failed' : 'sent', error });
    if (!error) onMail({ to: request.toEmail, subject });
  }, MAIL_DELAY_MS);
}

export function acceptRequest(call: MemoryCall, request: NewRequest): DocRequest {
  const { state, account } = call;
  const earlier = requestsOf(account).find(({ id }) => id === request.id);
  if (earlier) return earlier;
  checkCanRequest(account.profile);
  checkDailyLimit(madeToday(call));

  const { type, params, title, subject } = pack(call, request);
  const made: DocRequest = {
    id: request.id ?? randomUUID(),
    userId: account.profile.id,
    type,
    params,
    title,
    toEmail: account.profile.docEmail,
    status: 'queued',
    error: null,
    createdAt: state.clock().toISOString(),
  };
  requestsOf(account).unshift(made);
  mailSoon(state, made, subject);
  return made;
}

export const requestRoutes: MemoryRoutes = {
  'POST /requests': (call) => acceptRequest(call, parseOrRefuse(newRequestSchema, call.body)),
  'GET /requests': (call) => pageAfter(call, requestsOf(call.account)),
  'GET /requests/allowance': (call) => allowanceAfter(madeToday(call)),
  'GET /requests/:id'({ account, ids }) {
    const found = requestsOf(account).find(({ id }) => id === ids[0]);
    if (!found) throw missingRecord();
    return found;
  },
};
