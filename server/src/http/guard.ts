import type { Endpoint } from '@bluehour/core/api/endpoint';
import type { Request } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Caller } from '../context';
import { Refusal, tooOften } from '../refusal';

export type Guard = (access: Endpoint['access'], request: Request) => Promise<Caller | undefined>;

export function createGuard(
  findCaller: (token: string) => Promise<Caller | undefined>,
  requestsPerMinute: number,
): Guard {
  // Counted per process: this limit sheds load, and a shared counter would add to it.
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return async (access, request) => {
    if (access === 'public') return undefined;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(token));
    if (!caller) throw new Refusal('not_signed_in', 'Sign in to continue');

    await limiter.consume(caller.id).catch((usage: RateLimiterRes) => {
      throw tooOften('requests', usage.msBeforeNext);
    });
    if (access === 'staff' && !caller.staffVenueId) {
      throw new Refusal('not_staff', 'Only venue staff can do this');
    }
    return caller;
  };
}
