import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import { LIVE_POLL_MS } from '@/constants/timings';
import { ORDER, STAFF } from './stand-ins/canned-records';
import { launchSignedIn } from './support/launch';
import { camera, heading, letPass, openTab, tap } from './support/steps';

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

test('Discover leads to a venue, its photos, its menu and Reserve', async () => {
  await launchSignedIn();
  expect(heading('Trending')).toBeOnTheScreen();
  expect(heading('Near you')).toBeOnTheScreen();
  await tap(/1 Canal Street/);
  expectText('Cocktails by candlelight.');

  await tap('Open photo 1 of 2');
  expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
  await tap('Close');

  await tap('See the menu');
  await tap(/Gin, vermouth/);
  expectText('Age-restricted');
  await tap('Close');
  await tap('Back');

  await tap(/Reserve/);
  await tap('21:00', 'radio');
  expectText('Fri 15 Jan, 21:00 · 2 guests');
  await tap('Calendar');
  expectText('January 2027');
});

test("a guest's notices, bookings, profile and orders render", async () => {
  await launchSignedIn({ orders: [ORDER] });
  await tap('Notices');
  await tap(/Booking confirmed/);
  expectText('ABCDE 23456');
  await tap('Close');
  expect(heading('My bookings')).toBeOnTheScreen();
  expectText('4 guests');

  await openTab('Profile');
  await tap(/fixed@bluehour.test/);
  expect(screen.getByLabelText('New email')).toBeOnTheScreen();
  await tap('Close');
  await tap(/My orders/);
  await tap(/K7 · The Lantern/);
  expect(heading('Placed')).toBeOnTheScreen();
});

test('every staff screen renders', async () => {
  await launchSignedIn({ profile: STAFF, orders: [ORDER] });
  expectText('Negroni');
  await letPass();
  await tap('Cancel');
  expect(heading('Cancel K7 at T4')).toBeOnTheScreen();
  await tap('Close');
  await tap('Finished', 'tab');
  expectText('Served');

  await openTab('Bookings');
  expectText(/left to answer/);
  await tap('By night', 'tab');
  expectText('Tap when they arrive');
  await tap('Check in');
  expect(camera()).toBeDefined();
  await tap('Back');

  await openTab('Menu');
  expectText('Mark sold out');
  await openTab('Takings');
  expectText('3 sold');
  await openTab('Profile');
  expectText('Staff at The Lantern');
});

test('staff mode buzzes once for a new order, and keeps the screen on until it is left', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const { api } = await launchSignedIn({ profile: STAFF });
  api.records.orders.push(ORDER);
  await letPass(3 * LIVE_POLL_MS);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await openTab('Profile');
  await tap('Switch to guest mode');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
