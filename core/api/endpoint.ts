import type { z } from 'zod';

/** One route's contract. Validation, guards, OpenAPI and the app's client all derive from it. */
export interface Endpoint {
  summary: string;
  access: 'public' | 'account' | 'staff';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** How the body is encoded, when it is not parsed JSON. */
  encoding?: 'signed-json' | 'form' | 'multipart';
  /** Needs an Idempotency-Key header. */
  idempotent?: true;
  /** Absent when the reply is empty or is not JSON. */
  reply?: z.ZodType;
  /** The status of a success, when it is not 200 with a reply or 204 without. */
  status?: 200 | 201 | 303;
}

export type EndpointTable = Record<`${Uppercase<Method>} /${string}`, Endpoint>;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function splitRoute(route: string): { method: Method; path: string } {
  const gap = route.indexOf(' ');
  return { method: route.slice(0, gap).toLowerCase() as Method, path: route.slice(gap + 1) };
}

export function successStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.reply ? 200 : 204);
}
