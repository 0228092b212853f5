import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Alert } from 'react-native';
import { LIVE_POLL_MS } from '@/constants/timings';
import { CHECKOUT_URL, RETURN_URL } from './stand-ins/canned-api';
import { NEGRONI, TABLE_QR } from './stand-ins/canned-records';
import { launchSignedIn } from './support/launch';
import { cardPage, heading, letPass, openTab, scan, tap } from './support/steps';

async function openCardPage() {
  const { api } = await launchSignedIn();
  await openTab('Wallet');
  await tap('Top up');
  await tap('Top up €20.00 by card');
  expect(cardPage().source).toEqual({ uri: CHECKOUT_URL });
  return api;
}

async function mayLoad(url: string) {
  let allowed;
  await act(async () => (allowed = cardPage().onShouldStartLoadWithRequest({ url })));
  return allowed;
}

async function settle(api, status) {
  api.settleTopUp(status);
  await letPass(LIVE_POLL_MS);
  await letPass();
}

test('a guest tops up, scans, pays with one buzz, and follows the order', async () => {
  const api = await openCardPage();
  expect(await mayLoad(`${RETURN_URL}?status=succeeded`)).toBe(false);
  expect(cardPage()).toBeUndefined();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
  await settle(api, 'succeeded');
  expect(screen.getByText('€20.00')).toBeOnTheScreen();

  await openTab('Scan');
  await scan(TABLE_QR);
  await tap('Add Negroni');
  await tap(/View cart/);
  expect(notificationAsync).not.toHaveBeenCalled();
  await tap('Pay €12.00');

  expect(heading('Placed')).toBeOnTheScreen();
  expect(notificationAsync.mock.calls).toEqual([['success']]);
  const lines = [{ menuItemId: NEGRONI.id, qty: 1, unitPriceMinor: 1200 }];
  expect(api.requestsTo('POST /orders')).toMatchObject([{ body: { tableCode: TABLE_QR, lines } }]);

  await tap('Back');
  await tap('Back');
  await openTab('Wallet');
  expect(screen.getByText('€8.00')).toBeOnTheScreen();
});

test('a declined card leaves the balance alone and shows a failed entry', async () => {
  const api = await openCardPage();
  await mayLoad(RETURN_URL);
  await settle(api, 'failed');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
});

test('the card page may visit a bank, and closes on a redirect that it was not asked about', async () => {
  await openCardPage();
  expect(await mayLoad(`https://bank.example.com/3ds?then=${RETURN_URL}`)).toBe(true);

  await act(async () => cardPage().onNavigationStateChange({ url: RETURN_URL }));
  expect(cardPage()).toBeUndefined();
});

test('closing the card page asks first', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  await openCardPage();
  await tap('Close the card page');
  expect(cardPage()).toBeDefined();

  const [, , buttons] = alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === 'Leave').onPress());
  expect(cardPage()).toBeUndefined();
});

test('the card page loads again after the system has ended its process', async () => {
  await openCardPage();
  for (const event of ['onContentProcessDidTerminate', 'onRenderProcessGone']) {
    const dead = screen.UNSAFE_getByType('WebView');
    await act(async () => cardPage()[event]());
    expect(screen.UNSAFE_getByType('WebView') === dead).toBe(false);
  }
});
