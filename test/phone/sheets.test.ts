import BottomSheet from '@gorhom/bottom-sheet';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { ORDER, STAFF } from './stand-ins/canned-records';
import { launchSignedIn } from './support/launch';
import { heading, letPass, openTab, pressAndroidBack, tap, typeInto } from './support/steps';

async function openTopUpSheet() {
  const services = await launchSignedIn();
  await openTab('Wallet');
  await tap('Top up');
  expect(heading('Top up')).toBeOnTheScreen();
  return services;
}

test('a sheet steps aside for the screen that a notice opens, and keeps what was typed', async () => {
  const { push } = await openTopUpSheet();
  await typeInto('Amount in EUR', '35');
  const notice = { title: 'Served', body: 'Enjoy!', subject: { kind: 'order', id: ORDER.id } };
  await act(async () => push.fire(notice, 'tapped'));
  await letPass();
  expect(heading('Top up')).not.toBeOnTheScreen();
  expect(heading('Order K7')).toBeOnTheScreen();

  await (Platform.OS === 'android' ? pressAndroidBack() : tap('Back'));
  expect(screen.getByLabelText('Amount in EUR')).toHaveDisplayValue('35');
});

test('a sheet that follows a closed one opens afresh', async () => {
  const sheet = () => screen.UNSAFE_getByType(BottomSheet.type);
  await launchSignedIn({ profile: STAFF, orders: [ORDER] });
  await tap('Receipt and refunds');
  await tap('Refund Negroni');
  const refundSheet = sheet();
  await tap('Close');

  expect(heading('Order K7')).toBeOnTheScreen();
  // The library slides a sheet in only as it mounts, so a reused one would stay off the screen.
  expect(sheet() === refundSheet).toBe(false);
});

test('opening a sheet puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openTopUpSheet();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('VoiceOver cannot reach the screen behind a sheet', async () => {
    await openTopUpSheet();
    expect(heading('Wallet')).not.toBeOnTheScreen();
    await tap('Close');
    expect(heading('Wallet')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('the back button closes a sheet, and only then leaves its tab', async () => {
    await openTopUpSheet();
    await pressAndroidBack();
    expect(heading('Top up')).not.toBeOnTheScreen();
    expect(heading('Wallet')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(heading('Discover')).toBeOnTheScreen();
  });

  test('the back button asks before typed text is lost', async () => {
    await launchSignedIn();
    await openTab('Profile');
    await tap(/Add a number/);
    await typeInto('Name', 'Another name');
    await pressAndroidBack();
    await tap('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Another name');
  });
}
