import { randomUUID } from 'node:crypto';

const SENT_AS_THEY_ARE = [FormData, URLSearchParams, Buffer];

/** Calls the API over HTTP. Every request gets a fresh Idempotency-Key unless `key` names one. */
export function createClient(baseUrl, token?, onReply?) {
  async function send(method, path, body?, { key = randomUUID(), headers = {} } = {}) {
    const isJson = body !== undefined && !SENT_AS_THEY_ARE.some((kind) => body instanceof kind);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(key && { 'Idempotency-Key': key }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const sentJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const reply = {
      status: response.status,
      headers: response.headers,
      body: sentJson ? JSON.parse(bytes.toString()) : bytes,
    };
    onReply?.(method, path, reply);
    return reply;
  }
  return {
    send,
    get: (path, options?) => send('GET', path, undefined, options),
    post: (path, body?, options?) => send('POST', path, body, options),
    put: (path, body?) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    /** Every item of a list, from all of its pages. */
    async list(path) {
      const items = [];
      let page = await bodyOf(send('GET', path));
      for (;;) {
        items.push(...page.items);
        if (!page.nextCursor) return items;
        const next = `${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`;
        page = await bodyOf(send('GET', next));
      }
    },
  };
}

/** The body of a call that a test needs to succeed in order to go on. */
export async function bodyOf(call) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
