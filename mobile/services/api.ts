import type { ErrorCode } from '@bluehour/core/api/errors';
import type { Reply, Route, Sent } from '@bluehour/core/api/routes';
import type { LiveTopic } from '@bluehour/core/live-change';

export interface ApiRequest<R extends Route> {
  params?: Sent<R, 'params'>;
  query?: Sent<R, 'query'>;
  body?: Sent<R, 'body'> | FormData;
  idempotencyKey?: string;
}

export interface LiveConnection {
  watchMenu(venueId: string | null): void;
  close(): void;
}

export interface BluehourApi {
  /** Rejects with an `ApiFailure`. */
  call<R extends Route>(route: R, request?: ApiRequest<R>, token?: string): Promise<Reply<R>>;
  listen(token: string, onChange: (topics: LiveTopic[]) => void): LiveConnection;
  imageUrl(key: string, width: number): string;
}

export class ApiFailure extends Error {
  readonly code: ErrorCode | 'unreachable';
  readonly details: Record<string, unknown>;

  constructor(code: ApiFailure['code'], message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function failedWith(error: unknown, ...codes: ApiFailure['code'][]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

/** After these, the request may or may not have taken effect. Any other failure is a plain "no". */
export function leavesOutcomeUnknown(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'unavailable', 'internal');
}
