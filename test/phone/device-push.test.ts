import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDevicePush } from '@/services/device-push';
import { asNotification } from './support/notifications';
import { GRANTED, NOT_ASKED, REFUSED, REFUSED_FOR_GOOD } from './support/permissions';

const NOTICE = { title: 'Served', body: 'Enjoy!', subject: { kind: 'order', id: '17' } };

describe('registering', () => {
  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  });

  test('asks, with a channel made first on Android, and gives the token', async () => {
    let channels;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return GRANTED;
    });
    expect(await createDevicePush().register()).toBe('device-token');
    expect(channels).toEqual(Platform.OS === 'android' ? ['updates'] : []);
  });

  test('gives null when refused', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(REFUSED);
    expect(await createDevicePush().register()).toBeNull();
  });

  test('does not ask after a refusal for good', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REFUSED_FOR_GOOD);
    expect(await createDevicePush().register()).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('gives null on a phone with no push service', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    expect(await createDevicePush().register()).toBeNull();
  });

  test('gives null when the token never comes', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const token = createDevicePush().register();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await token).toBeNull();
  });
});

describe('listening', () => {
  const received = Notifications.addNotificationReceivedListener;
  const tapped = Notifications.addNotificationResponseReceivedListener;
  const emit = (source, event) => source.mock.lastCall[0](event);

  test('tells a received notice from a tapped one, and drops one with no subject', () => {
    const handler = jest.fn();
    createDevicePush().onNotice(handler);
    emit(received, asNotification(NOTICE));
    emit(received, asNotification({ ...NOTICE, subject: null }));
    emit(tapped, { notification: asNotification(NOTICE) });

    expect(handler.mock.calls).toEqual([
      [NOTICE, 'received'],
      [NOTICE, 'tapped'],
    ]);
  });

  test('uses up the tap that started the app, so that the next account does not get it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: asNotification(NOTICE),
    });
    const handler = jest.fn();
    createDevicePush().onNotice(handler);

    expect(handler.mock.calls).toEqual([[NOTICE, 'tapped']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('can be stopped', () => {
    createDevicePush().onNotice(jest.fn())();
    for (const source of [received, tapped])
      expect(source.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});
