import express, { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { pushBounded } from '../bounded';
import { hangUpWhileDown } from '../outage';
import {
  notificationSchema,
  throughApns,
  throughFcm,
  type GorushNotification,
  type NoticeContent,
} from './translation';

export interface PushNotice extends NoticeContent {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  /** What reached a device, oldest first. */
  notices: PushNotice[];
  deliveredCount: number;
  /** Tokens of devices that no longer have the app. */
  unregistered: Set<string>;
  down: boolean;
}

const MAX_NOTICES = 2_000;

const PLATFORMS = [
  { code: 1, name: 'ios', translate: throughApns, gone: 'Unregistered' },
  { code: 2, name: 'android', translate: throughFcm, gone: 'Requested entity was not found.' },
] as const;

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

const refuseRequest: ErrorRequestHandler = (_error, _request, response, _next) => {
  response.status(400).json({ code: 400, message: 'Missing or invalid notifications field.' });
};

/** gorush with `core.sync` on, so that the reply lists the deliveries that failed. */
export function createPushGateway(onNotice: (notice: PushNotice) => void) {
  const push: PushGateway = {
    notices: [],
    deliveredCount: 0,
    unregistered: new Set(),
    down: false,
  };

  function send(notification: GorushNotification): { counts: number; logs: object[] } {
    const platform = PLATFORMS.find(({ code }) => code === notification.platform);
    if (!platform) return { counts: 0, logs: [] };

    const { notif_id, tokens, topic, message } = notification;
    const failure = { notif_id, type: 'failed-push', platform: platform.name, message };
    const logs = [];
    for (const token of tokens) {
      const result = push.unregistered.has(token)
        ? { error: platform.gone }
        : platform.translate(notification);
      if ('error' in result) {
        logs.push({ ...failure, token: mask(token), error: result.error });
      } else {
        const notice = { token, platform: platform.name, ...result.content };
        pushBounded(push.notices, notice, MAX_NOTICES);
        push.deliveredCount++;
        onNotice(notice);
      }
    }
    return { counts: tokens.length + (topic ? 1 : 0), logs };
  }

  const router = Router().use(hangUpWhileDown(push));
  router.post('/api/push', express.json(), (request, response) => {
    const results = requestSchema.parse(request.body).notifications.map(send);
    response.json({
      success: 'ok',
      counts: results.reduce((sum, { counts }) => sum + counts, 0),
      logs: results.flatMap(({ logs }) => logs),
    });
  });
  router.use(refuseRequest);

  return { push, router };
}

function mask(token: string): string {
  return `**********${token.slice(10, -10)}**********`;
}
