import type { ErrorReply } from '@bluehour/core/api/errors';
import type { Reply, Route } from '@bluehour/core/api/routes';
import axios from 'axios';
import { READ_TIMEOUT_MS, RETRY_PAUSE_MS, WRITE_TIMEOUT_MS } from '@/constants/timings';
import { ApiFailure, type ApiRequest, type BluehourApi, leavesOutcomeUnknown } from './api';
import { openLiveSocket } from './live-socket';
import { noteServerTime } from './server-clock';

// The server takes a second use of this code for a theft, and ends the session.
const NEVER_RETRIED: Route = 'POST /auth/oidc/exchange';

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
    call: (route, request, token) =>
      send(route, request, token).catch(async (error: unknown) => {
        if (!leavesOutcomeUnknown(error) || route === NEVER_RETRIED) throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
        return send(route, request, token);
      }),
    listen: (token, onChange) => openLiveSocket(apiUrl, token, onChange),
    imageUrl: (key, width) => `${apiUrl}/media/${encodeURIComponent(key)}?w=${width}`,
  };
}
