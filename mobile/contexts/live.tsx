import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { LiveConnection } from '@/services/api';
import { createRequiredContext } from './required-context';
import { useServices } from './services';
import { useSession } from './session';

/** Follows a venue's menu until the returned function is called. */
type WatchMenu = (venueId: string) => () => void;

const [WatchMenuContext, useWatchMenu] = createRequiredContext<WatchMenu>('live connection');
export { useWatchMenu };

/** Refetches what the server says has changed. */
export function LiveProvider({
  staffVenueId,
  children,
}: {
  staffVenueId: string | null;
  children: ReactNode;
}): ReactNode {
  const { api } = useServices();
  const { token, refresh } = useSession();
  const connection = useRef<LiveConnection>(null);
  const watched = useRef<string[]>([]);

  // The server reads the staff flag as a socket connects, so a new flag needs a new socket.
  useEffect(() => {
    const opened = api.listen(token, refresh);
    opened.watchMenu(watched.current.at(-1) ?? null);
    connection.current = opened;
    return () => opened.close();
  }, [api, token, refresh, staffVenueId]);

  const [watchMenu] = useState<WatchMenu>(() => (venueId: string) => {
    watched.current.push(venueId);
    connection.current?.watchMenu(venueId);
    return () => {
      watched.current.splice(watched.current.lastIndexOf(venueId), 1);
      connection.current?.watchMenu(watched.current.at(-1) ?? null);
    };
  });

  return <WatchMenuContext value={watchMenu}>{children}</WatchMenuContext>;
}
