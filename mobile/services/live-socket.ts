import {
  LIVE_CHANGE_EVENT,
  type LiveChange,
  type LiveTopic,
  WATCH_MENU_EVENT,
} from '@bluehour/core/live-change';
import { io } from 'socket.io-client';
import type { LiveConnection } from './api';

export function openLiveSocket(
  apiUrl: string,
  token: string,
  onChange: (topics: LiveTopic[]) => void,
): LiveConnection {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let watchedVenueId: string | null = null;

  socket.on(LIVE_CHANGE_EVENT, ({ topics }: LiveChange) => onChange(topics));
  socket.on('connect', () => socket.emit(WATCH_MENU_EVENT, watchedVenueId));
  return {
    watchMenu(venueId) {
      watchedVenueId = venueId;
      if (socket.connected) socket.emit(WATCH_MENU_EVENT, venueId);
    },
    close: () => socket.close(),
  };
}
