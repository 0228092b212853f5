import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { TABLE_QR } from './stand-ins/canned-records';
import { launchSignedIn } from './support/launch';
import { GRANTED, NOT_ASKED, REFUSED, REFUSED_FOR_GOOD } from './support/permissions';
import { camera, leaveAndReturn, letPass, openTab, scan, tap } from './support/steps';

const countMenus = () =>
  screen.queryAllByLabelText('Search the menu', { includeHiddenElements: true }).length;

test('one code seen five times in 100 ms opens one Menu, and going back scans again', async () => {
  const { api } = await launchSignedIn();
  await openTab('Scan');
  const { onBarcodeScanned } = camera();
  for (let sighting = 0; sighting < 5; sighting++) {
    await act(async () => {
      onBarcodeScanned({ data: TABLE_QR });
      await jest.advanceTimersByTimeAsync(20);
    });
  }
  await letPass();

  expect(api.requestsTo('POST /tables/resolve')).toHaveLength(1);
  expect(countMenus()).toBe(1);
  expect(screen.getByText('T4')).toBeOnTheScreen();
  expect(camera()).toBeUndefined();

  await tap('Back');
  expect(countMenus()).toBe(0);
  await scan(TABLE_QR);
  expect(api.requestsTo('POST /tables/resolve')).toHaveLength(2);
  expect(countMenus()).toBe(1);
});

test('after an unknown code, the right one still scans', async () => {
  await launchSignedIn();
  await openTab('Scan');
  await scan('https://example.com');
  expect(screen.getByText('Code not recognised')).toBeOnTheScreen();

  await scan(TABLE_QR);
  expect(countMenus()).toBe(1);
});

test('a camera refused for good offers Settings, and starts once it is allowed there', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(REFUSED_FOR_GOOD);
  await launchSignedIn();
  await openTab('Scan');
  expect(camera()).toBeUndefined();
  expect(screen.getByLabelText('Table code')).toBeOnTheScreen();

  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await leaveAndReturn();
  expect(camera()).toBeDefined();
});

test('the permission prompt pauses the app, which does not ask again on coming back', async () => {
  let answer;
  Camera.getCameraPermissionsAsync.mockResolvedValue(NOT_ASKED);
  Camera.requestCameraPermissionsAsync.mockReturnValue(new Promise((done) => (answer = done)));
  await launchSignedIn();
  await openTab('Scan');
  await leaveAndReturn();

  Camera.getCameraPermissionsAsync.mockResolvedValue(REFUSED);
  answer(REFUSED);
  await leaveAndReturn();

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Allow the camera' })).toBeOnTheScreen();
});
