import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDevicePush } from '@/services/device-push';
import { BOOKING, BOOKING_REQUEST, ORDER, STAFF } from './stand-ins/canned-records';
import { launch, launchSignedIn } from './support/launch';
import { asNotification } from './support/notifications';
import { GRANTED } from './support/permissions';
import { heading, letPass, tap } from './support/steps';

const about = (kind, { id }) => ({ title: 'News', body: 'From the bar', subject: { kind, id } });

const SUBJECTS = [
  { notice: about('order', ORDER), opens: 'Order K7' },
  { notice: about('reservation', BOOKING), opens: 'Your booking' },
  { notice: about('staff_order', ORDER), opens: 'Order K7', profile: STAFF },
  { notice: about('staff_reservation', BOOKING_REQUEST), opens: 'Booking', profile: STAFF },
];

test('a notice shows as a banner in the open app, and the banner opens its order', async () => {
  const { push } = await launchSignedIn();
  await act(async () => push.fire(about('order', ORDER), 'received'));
  expect(heading('Discover')).toBeOnTheScreen();

  await tap(/From the bar/);
  expect(heading('Order K7')).toBeOnTheScreen();
});

test('a tapped notice about their own booking takes staff to guest mode', async () => {
  const { push } = await launchSignedIn({ profile: STAFF });
  await act(async () => push.fire(about('reservation', BOOKING), 'tapped'));
  await letPass();

  expect(heading('Your booking')).toBeOnTheScreen();
});

test.each(SUBJECTS)(
  'a tapped $notice.subject.kind notice starts the app on its subject',
  async ({ notice, opens, profile }) => {
    await launchSignedIn({ profile });
    screen.unmount();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: asNotification(notice),
    });
    await launch({ profile, push: createDevicePush() });

    expect(heading(opens)).toBeOnTheScreen();
  },
);

test("the server gets the device's token with its platform", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  const { api } = await launchSignedIn({ push: createDevicePush() });

  expect(api.requestsTo('PUT /me/push-token')).toEqual([
    { body: { token: 'device-token', platform: Platform.OS } },
  ]);
});
