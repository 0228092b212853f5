import type { Endpoints, Received, Reply, Route } from '@bluehour/core/api/routes';
import type { Request, Response } from 'express';
import type { Caller, StaffCaller } from '../context';
import type { RequestStamp } from '../db/idempotency';

interface CallerByAccess {
  public: undefined;
  account: Caller;
  staff: StaffCaller;
}

/** A request that has passed its route's guard and validation. */
export interface Call<R extends Route> {
  caller: CallerByAccess[Endpoints[R]['access']];
  params: Received<R, 'params'>;
  query: Received<R, 'query'>;
  body: Endpoints[R] extends { encoding: 'signed-json' | 'multipart' }
    ? Buffer
    : Received<R, 'body'>;
  stamp: Endpoints[R] extends { idempotent: true } ? RequestStamp : undefined;
  request: Request;
  response: Response;
}

/** The reply, or the address to redirect to. A handler that writes the response itself returns that. */
type Outcome<R extends Route> = Endpoints[R] extends { status: 303 } ? string : Reply<R> | Response;

export type Handlers<Table> = {
  [R in keyof Table & Route]: (call: Call<R>) => Outcome<R> | Promise<Outcome<R>>;
};
