import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { PushNotice } from './gateway';

const roomOf = (token: string) => `device:${token}`;

/** Takes the place of Apple's and Google's last hop, from the gateway to the dev app. */
export function attachRelay(server: HttpServer) {
  const io = new Server(server, { path: '/push/relay', cors: { origin: '*' }, serveClient: false });

  io.use((socket, next) => {
    const hasToken = typeof socket.handshake.auth.token === 'string';
    next(hasToken ? undefined : new Error('Connect with auth { token }'));
  });
  io.on('connection', (socket) => socket.join(roomOf(socket.handshake.auth.token)));

  return {
    deliver({ token, title, body, data }: PushNotice): void {
      io.to(roomOf(token)).emit('notice', { title, body, data });
    },
    /** Closes the HTTP server as well. */
    close: () => io.close(),
  };
}
