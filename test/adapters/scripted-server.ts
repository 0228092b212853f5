import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const HANG = null;

/**
 * Records requests, and gives the `[status, body, headers]` replies in turn, repeating the last.
 * For what the stand-ins never do, and for receiving their webhooks.
 */
export async function startScriptedServer(...replies) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const reply = replies[Math.min(requests.length, replies.length - 1)];
    requests.push({ url: request.url, headers: request.headers, body });
    if (reply === HANG) return;
    const [status, content, headers] = reply;
    response.writeHead(status, headers);
    response.end(typeof content === 'string' ? content : JSON.stringify(content));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
