import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. It names the route, not the URL, which may hold codes or a position. */
export function logRequests(log: Logger): RequestHandler {
  return (_request, response, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      const ms = Math.round(performance.now() - startedAt);
      const status = response.writableEnded ? response.statusCode : 'abandoned';
      log.info({ requestId, route: response.locals.route, status, ms }, 'Request');
    });
    next();
  };
}
