import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage } from '../db/faults';
import { languageOf } from './language';
import { REQUEST_ID_HEADER } from './requestLog';
import { httpStrings as strings } from './strings';

/** What a caller is told of an error. One that no rule raised is logged and stays on the server. */
export function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Express throws this for a path that is not valid percent-encoding.
  if (error instanceof URIError) return missingRecord();
  log.error({ error }, 'a call failed');
  return isDatabaseOutage(error)
    ? new Refusal(503, 'unavailable', strings.phrase('unavailable'))
    : new Refusal(500, 'server_error', strings.phrase('unexpected'));
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal(404, 'not_found', strings.phrase('noRoute'));
};

export function answerWithRefusal(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error, log.child({ requestId: response.get(REQUEST_ID_HEADER) }));
    response.status(refusal.status).json({ error: refusal.describe(languageOf(request)) });
  };
}
