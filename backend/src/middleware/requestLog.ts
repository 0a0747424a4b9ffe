import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'x-request-id';

/** Logs the route's pattern, never the address: a query string can hold what was searched for. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const [requestId, started] = [randomUUID(), performance.now()];
    response.set(REQUEST_ID_HEADER, requestId);
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - started);
      log.info(
        { requestId, method: request.method, route, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
