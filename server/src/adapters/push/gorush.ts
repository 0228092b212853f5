import { z } from 'zod';
import type { PushMessage, PushOutcome, PushSender } from './push-sender';

const TIMEOUT_MS = 4_000;
const ANDROID_CHANNEL = 'updates';

// gorush passes on Apple's and Google's error text, with no code of its own.
const TOKEN_GONE = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/;
// A mix-up of bundle ids, or of sandbox and production, causes these too, so the token stays.
const UNDELIVERABLE = /BadDeviceToken|DeviceTokenNotForTopic/;

const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string().catch('') })).nullish(),
});

export function createGorush(options: { url: string; iosBundleId: string }): PushSender {
  const endpoint = `${options.url.replace(/\/+$/, '')}/api/push`;

  return {
    async send(message) {
      const notification =
        message.platform === 'ios' ? forIos(message, options.iosBundleId) : forAndroid(message);
      try {
        const response = await fetch(endpoint, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          // One token per request, because the reply masks the tokens that failed.
          body: JSON.stringify({ notifications: [notification] }),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const text = await response.text();
        if (response.status === 400) return 'rejected';
        return response.ok ? outcomeOf(replySchema.parse(JSON.parse(text))) : 'retry';
      } catch {
        return 'retry';
      }
    },
  };
}

function outcomeOf({ counts, logs }: z.infer<typeof replySchema>): PushOutcome {
  const failure = logs?.[0];
  // A platform that is switched off at the gateway is dropped without a log entry.
  if (!failure) return counts === 0 ? 'rejected' : 'sent';
  if (TOKEN_GONE.test(failure.error)) return 'token_gone';
  return UNDELIVERABLE.test(failure.error) ? 'rejected' : 'retry';
}

function forAnyPlatform({ id, token, title, body }: PushMessage): object {
  return { notif_id: id, tokens: [token], priority: 'high', title, message: body };
}

/** A newer notice about the same order or booking replaces the older one on the phone. */
function collapseKey({ subject }: PushMessage): string {
  return `${subject.kind}-${subject.id}`;
}

function forIos(message: PushMessage, bundleId: string): object {
  return {
    ...forAnyPlatform(message),
    platform: 1,
    topic: bundleId,
    push_type: 'alert',
    sound: 'default',
    collapse_id: collapseKey(message),
    // expo-notifications hands the app only the key named `body`.
    data: { body: message.subject },
  };
}

/** Never add `topic` here: on Android it also broadcasts to the FCM topic of that name. */
function forAndroid(message: PushMessage): object {
  const tag = collapseKey(message);
  return {
    ...forAnyPlatform(message),
    platform: 2,
    android: { ttl: '3600s', notification: { channel_id: ANDROID_CHANNEL, tag } },
    // A notice tapped in the system tray is rebuilt from the data alone, so the text is repeated.
    data: {
      title: message.title,
      message: message.body,
      channelId: ANDROID_CHANNEL,
      tag,
      body: message.subject,
    },
  };
}
