import { z } from 'zod';

export const notificationSchema = z.object({
  notif_id: z.string().optional(),
  platform: z.int(),
  tokens: z.array(z.string()).default([]),
  topic: z.string().optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  data: z.record(z.string(), z.unknown()).default({}),
});

export type GorushNotification = z.infer<typeof notificationSchema>;

/** What expo-notifications hands to the app's listeners. */
export interface NoticeContent {
  title: string | null;
  body: string | null;
  data: object | null;
}

type Translation = { content: NoticeContent } | { error: string };

const MAX_PAYLOAD_BYTES = 4096;

const isTooLarge = (payload: object) =>
  Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES;

/** gorush puts each data key at the top of the payload, and the app is shown only `body`. */
export function throughApns({ topic, title, message, data }: GorushNotification): Translation {
  if (!topic) return { error: 'MissingTopic' };
  const alert = { title: title ?? null, body: message ?? null };
  if (isTooLarge({ ...data, aps: { alert } })) return { error: 'PayloadTooLarge' };
  return { content: { ...alert, data: objectOrNull(data.body) } };
}

/** FCM carries only strings. The app is shown `body` decoded, or else the whole flat map. */
export function throughFcm({ title, message, data }: GorushNotification): Translation {
  const flat = Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  if (isTooLarge({ title, message, flat })) return { error: 'Message is too big' };
  return {
    content: {
      title: title ?? flat.title ?? null,
      body: message ?? flat.message ?? null,
      data: decodeObject(flat.body) ?? flat,
    },
  };
}

function objectOrNull(value: unknown): object | null {
  return typeof value === 'object' && !Array.isArray(value) ? value : null;
}

function decodeObject(text = ''): object | null {
  try {
    return objectOrNull(JSON.parse(text));
  } catch {
    return null;
  }
}
