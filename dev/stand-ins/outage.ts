import type { RequestHandler } from 'express';

/** A dead service sends no error page: the connection just ends. */
export function hangUpWhileDown(service: { down: boolean }): RequestHandler {
  return (request, _response, next) => {
    if (service.down) request.socket.destroy();
    else next();
  };
}
