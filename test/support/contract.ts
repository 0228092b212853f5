import { splitRoute, successStatus } from '@bluehour/core/api/endpoint';
import { ERROR_STATUS, errorReply } from '@bluehour/core/api/errors';
import { ENDPOINTS } from '@bluehour/core/api/routes';
import { expect } from 'vitest';

export const ROUTES = Object.entries(ENDPOINTS).map(([route, endpoint]) => {
  const { method, path } = splitRoute(route);
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}/?$`);
  return { ...endpoint, route, method: method.toUpperCase(), path, pattern };
});

/** Rows for `test.each`. */
export const byName = (routes) => routes.map((declared) => [declared.route, declared]);

/** Fails on a reply that its route does not declare. Parsing drops undeclared fields, so they show. */
export function expectDeclaredReply(method, address, { status, body }) {
  const { pathname } = new URL(address, 'http://127.0.0.1');
  const declared = ROUTES.find((each) => each.method === method && each.pattern.test(pathname));
  const call = `${method} ${address.slice(0, 200)}`;

  expect(status, call).not.toBe(500);
  if (status >= 400) {
    expect(body, call).toEqual(errorReply.parse(body));
    expect(status, call).toBe(ERROR_STATUS[body.code]);
  } else if (declared && status !== 304) {
    expect(status, call).toBe(successStatus(declared));
    if (declared.reply && declared.route !== 'GET /openapi.json')
      expect(body, call).toEqual(declared.reply.parse(body));
  }
}
