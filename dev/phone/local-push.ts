import { io } from 'socket.io-client';
import type { NoticeHandler, PushNotice, PushService } from '@/services/push';

export interface LocalPush extends PushService {
  fire: NoticeHandler;
}

/** Logs notices and lets a test fire one. Given the dev gateway's address, it also gets the server's. */
export function createLocalPush(gatewayUrl?: string): LocalPush {
  const handlers = new Set<NoticeHandler>();
  const token = `dev-${Math.random().toString(36).slice(2)}`;

  const fire: NoticeHandler = (notice, how) => {
    console.info(`Notice ${how}: ${notice.title}. ${notice.body}`);
    handlers.forEach((handler) => handler(notice, how));
  };

  if (gatewayUrl) {
    io(gatewayUrl, { path: '/push/relay', transports: ['websocket'], auth: { token } }).on(
      'notice',
      ({ title, body, data }: { title: string; body: string; data: PushNotice['subject'] }) =>
        fire({ title, body, subject: data }, 'received'),
    );
  }

  return {
    fire,
    register: async () => (gatewayUrl ? token : null),
    onNotice(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
