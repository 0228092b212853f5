import type { ErrorReply } from '@bluehour/core/api/errors';
import type { Reply, Route } from '@bluehour/core/api/routes';
import axios from 'axios';
import { READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from '@/constants/timings';
import { ApiFailure, type ApiRequest, type BluehourApi } from './api';
import { openLiveSocket } from './live-socket';
import { retryOnce } from './retry-once';
import { noteServerTime } from './server-clock';

// These use up a code, so after a lost reply a retry would report a success as a wrong code.
const NEVER_RETRIED: Route[] = [
  'POST /auth/oidc/exchange',
  'POST /auth/email/verify',
  'POST /me/email/verify',
];

function toFailure(error: unknown): ApiFailure {
  const reply = axios.isAxiosError<Partial<ErrorReply> | undefined>(error)
    ? error.response?.data
    : undefined;
  // Anything but our own error shape came from a proxy or a Wi-Fi portal, not from the server.
  return reply?.code && reply.message
    ? new ApiFailure(reply.code, reply.message, reply.details)
    : new ApiFailure(
        'unreachable',
        'Bluehour cannot be reached. Check your connection and try again.',
      );
}

export function createHttpApi(apiUrl: string): BluehourApi {
  // XHR, because Expo's fetch cannot upload a file by its address.
  const client = axios.create({ baseURL: apiUrl, adapter: 'xhr' });

  async function send<R extends Route>(
    route: R,
    request: ApiRequest<R> = {},
    token?: string,
  ): Promise<Reply<R>> {
    const [method, path = ''] = route.split(' ');
    const params = request.params as Record<string, string>;
    try {
      const { data, headers } = await client.request<Reply<R>>({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!)),
        params: request.query,
        data: request.body,
        timeout: method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': request.idempotencyKey,
          'Content-Type':
            request.body instanceof FormData ? 'multipart/form-data' : 'application/json',
        },
      });
      if (data && typeof data !== 'object') throw new Error('The reply is not JSON');
      noteServerTime(Date.parse(String(headers.date)));
      return data;
    } catch (error) {
      throw toFailure(error);
    }
  }

  return {
    call(route, request, token) {
      const attempt = () => send(route, request, token);
      return NEVER_RETRIED.includes(route) ? attempt() : retryOnce(attempt, WRITE_TIMEOUT_MS);
    },
    listen: (token, onChange) => openLiveSocket(apiUrl, token, onChange),
    imageUrl: (key, width) => `${apiUrl}/media/${encodeURIComponent(key)}?w=${width}`,
  };
}
