import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { languageOf } from './language';
import { REQUEST_ID_HEADER } from './requestLog';
import { httpStrings as strings } from './strings';

// The system's codes for a lost connection, then PostgreSQL's: connection, shutdown, too many.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300)/;
// The driver gives its own such errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message, cause } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(message) ||
    isDatabaseOutage(cause)
  );
}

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
