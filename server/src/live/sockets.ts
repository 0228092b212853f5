import type { Server as HttpServer } from 'node:http';
import { id } from '@bluehour/core/api/fields';
import { LIVE_CHANGE_EVENT, type LiveChange, WATCH_MENU_EVENT } from '@bluehour/core/live-change';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Announcement, Caller } from '../context';

interface SocketOptions {
  log: Logger;
  findCaller(token: string): Promise<Caller | undefined>;
}

export interface Sockets {
  deliver(announcements: Announcement[]): void;
  closeWithServer(): Promise<void>;
}

const profileRoom = (profileId: unknown): string => `profile:${profileId}`;
const staffRoom = (venueId: unknown): string => `staff:${venueId}`;
const menuRoom = (venueId: unknown): string => `menu:${venueId}`;

function mayHear(caller: Caller, { profileId, staffVenueId, menuVenueId }: Announcement): boolean {
  return (
    menuVenueId !== undefined || profileId === caller.id || staffVenueId === caller.staffVenueId
  );
}

export function attachSockets(http: HttpServer, { log, findCaller }: SocketOptions): Sockets {
  // WebSocket alone needs no sticky sessions; an app that cannot open one still polls.
  const io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 2048,
    connectTimeout: 10_000,
  });

  // Each socket would otherwise keep the HTTP request that opened it, for as long as it is open.
  io.engine.on('connection', (connection: { request: unknown }) => (connection.request = null));

  async function callerOf({ handshake }: Socket): Promise<Caller | undefined> {
    const token: unknown = handshake.auth.token;
    return typeof token === 'string' ? findCaller(token) : undefined;
  }

  io.use((socket, next) => {
    callerOf(socket).then(
      (caller) => {
        socket.data = caller;
        next(caller ? undefined : new Error('not_signed_in'));
      },
      // Closing the transport, unlike refusing, makes the app try again.
      () => socket.conn.close(),
    );
  });

  io.on('connection', (socket) => {
    const caller = socket.data as Caller;
    void socket.join(profileRoom(caller.id));
    if (caller.staffVenueId) void socket.join(staffRoom(caller.staffVenueId));

    let watchedVenueId: string | undefined;
    socket.on(WATCH_MENU_EVENT, (venueId: unknown) => {
      void socket.leave(menuRoom(watchedVenueId));
      watchedVenueId = id.safeParse(venueId).data;
      if (watchedVenueId) void socket.join(menuRoom(watchedVenueId));
    });
  });

  // Rooms only narrow the search. The session is read again for each delivery, so a sign-out or a
  // staff flag revoked by plain SQL silences a socket at once.
  async function tell(socket: Socket, announcements: Announcement[]): Promise<void> {
    const caller = await callerOf(socket);
    if (!caller) return void socket.disconnect(true);
    const topics = new Set(
      announcements.flatMap((each) => (mayHear(caller, each) ? each.topics : [])),
    );
    if (topics.size > 0)
      socket.emit(LIVE_CHANGE_EVENT, { topics: [...topics] } satisfies LiveChange);
  }

  return {
    deliver(announcements) {
      const bySocket = new Map<string, Announcement[]>();
      for (const each of announcements) {
        for (const room of [
          profileRoom(each.profileId),
          staffRoom(each.staffVenueId),
          menuRoom(each.menuVenueId),
        ]) {
          for (const socketId of io.sockets.adapter.rooms.get(room) ?? []) {
            bySocket.set(socketId, [...(bySocket.get(socketId) ?? []), each]);
          }
        }
      }
      for (const [socketId, heard] of bySocket) {
        const socket = io.sockets.sockets.get(socketId);
        if (socket)
          tell(socket, heard).catch((err: unknown) =>
            log.warn({ err }, 'Could not deliver a change'),
          );
      }
    },
    closeWithServer: () => io.close(),
  };
}
