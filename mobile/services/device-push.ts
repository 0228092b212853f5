import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NoticeHandler, PushNotice, PushService } from './push';

const TOKEN_TIMEOUT_MS = 15_000;

async function requestDeviceToken(): Promise<string | null> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('updates', {
      name: 'Orders and bookings',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const current = await Notifications.getPermissionsAsync();
  const { granted } =
    current.canAskAgain && !current.granted
      ? await Notifications.requestPermissionsAsync()
      : current;
  if (!granted) return null;

  // The device's own token: Expo's would route every notice through a hosted service.
  const token = Notifications.getDevicePushTokenAsync().then(({ data }) => String(data));
  return Promise.race([
    token,
    new Promise<null>((resolve) => setTimeout(resolve, TOKEN_TIMEOUT_MS, null)),
  ]);
}

function forward(
  { request }: Notifications.Notification,
  how: 'received' | 'tapped',
  handler: NoticeHandler,
): void {
  const { title, body, data } = request.content;
  const { kind, id } = (data ?? {}) as Partial<PushNotice['subject']>;
  if (kind && id) handler({ title: title ?? '', body: body ?? '', subject: { kind, id } }, how);
}

/** No notification handler is set, so the system stays quiet while the open app shows its own banner. */
export function createDevicePush(): PushService {
  return {
    register: () => requestDeviceToken().catch(() => null),

    onNotice(handler) {
      function onTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        forward(response.notification, 'tapped', handler);
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          forward(notification, 'received', handler),
        ),
        Notifications.addNotificationResponseReceivedListener(onTap),
      ];
      // The tap that started the app came before anything was listening.
      onTap(Notifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
