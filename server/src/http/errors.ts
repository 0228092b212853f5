import { ERROR_STATUS, type ErrorReply } from '@bluehour/core/api/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { databaseUnavailable } from '../db/database';
import { isPassingFailure, lostItsParentRow } from '../db/failures';
import { Refusal } from '../refusal';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return new Refusal('invalid_input', 'The address is malformed');
  if (lostItsParentRow(error)) return new Refusal('not_found', 'That no longer exists');
  if (isPassingFailure(error)) return databaseUnavailable(error);
  return new Refusal('internal', 'Something went wrong on our side. Try again.');
}

export const answerUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found', 'No such route');
};

/** Gives every failure the one error shape. */
export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (err: unknown, _request, response, _next) => {
    const { code, message, details } = toRefusal(err);
    const status = ERROR_STATUS[code];
    if (status >= 500)
      log.error({ err, requestId: response.getHeader('X-Request-Id') }, 'A request failed');
    if (response.headersSent) return void response.destroy();
    if (details?.retryAfterSeconds)
      response.setHeader('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ code, message, details } satisfies ErrorReply);
  };
}
