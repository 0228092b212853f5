import { PHONE, SMALL_PHONE, TABLET, test, UPRIGHT_TABLET } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { button, closeSheet, dialog, field, group, radio, tab, text } from './support/steps';
import { STILL, wordyNight } from './support/wordy-night';

const SIZES = [TABLET, UPRIGHT_TABLET, SMALL_PHONE, PHONE];
const inspectStaff = (sign, name) => inspectAt(sign, `staff ${name}`, SIZES);

test('the order queue', async ({ stack, openApp }) => {
  const { staff, order } = await wordyNight(stack);
  await order('accepted');
  await order();
  await order('accepted', 'preparing', 'served');
  const page = await openApp(staff, STILL);
  await inspectStaff(button(page, 'Accept'), 'queue');
  await button(page, 'Cancel').first().click();
  await inspectStaff(dialog(page), 'queue, cancel');
  await closeSheet(page);

  await tab(page, 'Finished').click();
  await inspectStaff(button(page, /Served/), 'queue, finished');
  await button(page, /Served/).click();
  await inspectStaff(button(page, 'Refund Negroni'), 'queue, order');
  await button(page, 'Refund Negroni').click();
  await inspectStaff(radio(page, 'Spilled'), 'queue, refund');
});

test('the door', async ({ stack, openApp }) => {
  const { staff, guest, request } = await wordyNight(stack);
  await guest.patch('/me', { phone: '+44 7700 900123' });
  await request();
  const page = await openApp(staff, STILL);
  await tab(page, 'Bookings').click();
  await inspectStaff(button(page, 'Confirm'), 'door');
  await button(page, 'Decline').click();
  await inspectStaff(dialog(page), 'door, decline');
  await closeSheet(page);
  await button(page, 'Confirm').click();
  await inspectStaff(text(page, 'No requests waiting'), 'door, empty');
  await tab(page, 'By night').click();
  await inspectStaff(button(page, 'Cancel booking'), 'door, night');

  await button(page, 'Check in').click();
  const [{ check_in_code: code }] = await stack.sql('select check_in_code from reservations');
  await field(page, 'Check-in code').fill(code);
  await button(page, 'Continue').click();
  await inspectStaff(text(page, /checked in at/), 'door, check in');
});

test('the menu, takings and profile', async ({ stack, openApp }) => {
  const { staff, order } = await wordyNight(stack);
  await order('accepted', 'preparing', 'served');
  const page = await openApp(staff, STILL);
  await inspectStaff(text(page, 'No open orders'), 'queue, empty');
  await tab(page, 'Menu').click();
  await inspectStaff(button(page, 'Pause'), 'menu');
  await button(page, 'Pause').click();
  await inspectStaff(dialog(page), 'menu, pause');
  await closeSheet(page);
  await tab(page, 'Takings').click();
  await inspectStaff(group(page, 'Totals'), 'takings');
  await tab(page, 'Profile').click();
  await inspectStaff(button(page, 'Switch to guest mode'), 'profile');

  await tab(page, 'Orders').click();
  await page.context().setOffline(true);
  await inspectStaff(page.getByRole('alert'), 'queue, offline');
});
