import { type Endpoint, splitRoute, successStatus } from '@bluehour/core/api/endpoint';
import { idempotencyKey } from '@bluehour/core/api/fields';
import { ENDPOINTS, type Endpoints, type Route } from '@bluehour/core/api/routes';
import type { Express } from 'express';
import { stampRequest } from '../db/idempotency';
import type { Guard } from './guard';
import type { Call, Handlers } from './handlers';
import { readBody } from './read-body';
import { validate } from './validate';

type AnyHandler = (call: Record<keyof Call<Route>, unknown>) => unknown;

/** The only way that a route is added, so none can miss its guard or its validation. */
export function mountRoutes(
  app: Express,
  { guard, now }: { guard: Guard; now(): Date },
  handlers: Handlers<Endpoints>,
): void {
  for (const [route, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const { method, path } = splitRoute(route);
    const handle = handlers[route as Route] as AnyHandler;
    const takesBody = Boolean(endpoint.body ?? endpoint.encoding);

    app[method](path, async (request, response) => {
      response.locals.route = route;
      // The app counts minutes by this clock, not the phone's.
      response.setHeader('Date', now().toUTCString()).setHeader('Cache-Control', 'no-store');

      const caller = await guard(endpoint.access, request);
      const params = endpoint.params && validate(endpoint.params, request.params);
      const query = endpoint.query && validate(endpoint.query, request.query);
      const sent = takesBody ? await readBody(endpoint, request, response) : undefined;
      const body = endpoint.body ? validate(endpoint.body, sent) : sent;
      const stamp =
        endpoint.idempotent &&
        stampRequest(
          validate(idempotencyKey, request.headers['idempotency-key'] ?? '', 'Idempotency-Key'),
          [params, body],
        );

      const reply = await handle({ caller, params, query, body, stamp, request, response });
      if (reply === response) return;
      response.status(successStatus(endpoint));
      if (endpoint.status === 303) response.location(reply as string);
      if (endpoint.reply) response.json(reply);
      else response.end();
    });
  }
}
