import type { PushService } from './push';

/** The gateway has no platform for browsers. There, notices come by the socket and by polling. */
export function createDevicePush(): PushService {
  return { register: async () => null, onNotice: () => () => {} };
}
