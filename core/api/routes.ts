import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { mediaEndpoints } from './media';
import { menuEndpoints } from './menus';
import { noticeEndpoints } from './notices';
import { orderEndpoints } from './orders';
import { reservationEndpoints } from './reservations';
import { systemEndpoints } from './system';
import { venueEndpoints } from './venues';
import { walletEndpoints } from './wallet';

/** The whole HTTP API. Routes are matched in this order, so the busiest come first. */
export const ENDPOINTS = {
  ...orderEndpoints,
  ...menuEndpoints,
  ...walletEndpoints,
  ...mediaEndpoints,
  ...venueEndpoints,
  ...reservationEndpoints,
  ...noticeEndpoints,
  ...accountEndpoints,
  ...systemEndpoints,
};

export type Endpoints = typeof ENDPOINTS;

/** A method and path, such as "GET /orders/:id". */
export type Route = keyof Endpoints;

type RequestPart = 'params' | 'query' | 'body';

/** One part of a request, as a client writes it. */
export type Sent<R extends Route, Part extends RequestPart> =
  Endpoints[R] extends Record<Part, infer Schema> ? z.input<Schema> : undefined;

/** One part of a request, after validation. */
export type Received<R extends Route, Part extends RequestPart> =
  Endpoints[R] extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export type Reply<R extends Route> = Endpoints[R] extends { reply: infer Schema }
  ? z.output<Schema>
  : void;
