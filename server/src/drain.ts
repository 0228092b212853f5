import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

// Longer than any one query or outside call may take.
const GRACE_MS = 15_000;
const CHECK_EVERY_MS = 25;

/**
 * Returns a function that waits for the requests under way and then hangs up on everyone. Closing
 * the server alone would also wait for unused connections, and for the WebSocket of every phone
 * that has lost its signal.
 */
export function prepareToDrain(http: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  const responses = new Set<ServerResponse>();
  http.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  http.prependListener('request', (_request, response) => {
    responses.add(response.once('close', () => responses.delete(response)));
  });

  function makeLastOnItsConnection(response: ServerResponse): void {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  }

  return async () => {
    responses.forEach(makeLastOnItsConnection);
    http.prependListener('request', (_request, response) => makeLastOnItsConnection(response));
    const deadline = performance.now() + GRACE_MS;
    do await sleep(CHECK_EVERY_MS);
    while (responses.size > 0 && performance.now() < deadline);
    for (const socket of sockets) socket.destroy();
  };
}
