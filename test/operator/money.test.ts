import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { everyDay, lineOf } from '../support/venues';
import { startBackOffice } from './back-office';

let office, guest;
beforeAll(async () => {
  office = await startBackOffice();
  office.clock.set('2027-01-15T12:00:00+01:00');
});
beforeEach(async () => (guest = await office.guest({ balance: 3000 })));
afterAll(() => office.stop());

const withdrawal = ({ email }, amount, reference) =>
  `wallet withdraw ${email} ${amount} --reference ${reference}`.split(' ');
const history = async () => (await bodyOf(guest.get('/wallet/transactions'))).items;

test('a withdrawal is recorded once, however it is repeated', async () => {
  const references = ['SEPA-1', 'SEPA-1', 'sepa-1'];
  await Promise.all(references.map((each) => office.run(...withdrawal(guest, '12,50', each))));
  expect(await guest.balance()).toBe(1750);
  expect(await office.run('wallet', 'show', guest.email.toUpperCase())).toMatch(
    /has €17.50.*withdrawal +succeeded +−€12.50 +SEPA-1/is,
  );
});

test('a reused reference, an overdraft and an unclear amount move nothing', async () => {
  const other = await office.guest({ balance: 3000 });
  await office.run(...withdrawal(guest, '10', 'SEPA-2'));
  for (const [words, cause] of [
    [withdrawal(guest, '11', 'SEPA-2'), "this guest's withdrawal of −€10.00"],
    [withdrawal(other, '10', 'SEPA-2'), "another guest's withdrawal"],
    [withdrawal(guest, '20.01', 'SEPA-3'), 'holds only €20.00'],
    [withdrawal(guest, '1,800', 'SEPA-3'), 'ambiguous'],
    [withdrawal(guest, '0', 'SEPA-3'), 'more than zero'],
  ])
    expect(await office.refused(...words)).toContain(cause);
  expect([await guest.balance(), await other.balance()]).toEqual([2000, 3000]);
});

test('an adjustment goes either way, and the guest sees its reason', async () => {
  const adjust = (options) =>
    `wallet adjust ${guest.email} --reason Goodwill ${options}`.split(' ');
  await office.run(...adjust('--add 5 --reference A'));
  await office.run(...adjust('--take 1.20 --reference B'));
  await office.refused(...adjust('--add 1 --take 1 --reference C'));
  expect(await guest.balance()).toBe(3380);
  expect((await history())[0]).toMatchObject({ amountMinor: -120, reason: 'Goodwill' });
});

test('the audit fails on a balance changed by hand', async () => {
  const setBalance = (minor) =>
    office.sql('update wallets set balance_minor = $1 where profile_id = $2', [minor, guest.id]);
  await setBalance(9000);
  expect(await office.refused('audit')).toContain(`${guest.email} holds €90.00`);
  await setBalance(3000);
  await office.run('audit');
});

test('a stuck top-up fails the audit until it is marked failed', async () => {
  const { transaction } = await bodyOf(guest.post('/wallet/topups', { amountMinor: 2000 }));
  // A state that the server's own sweep leaves pending.
  await office.standIns.cards.setStatus(transaction.providerRef, 'processing');
  await office.run('audit');
  office.clock.advanceMinutes(61);
  expect(await office.refused('audit')).toContain(transaction.providerRef);

  await office.run('top-ups', 'fail', transaction.providerRef);
  expect(await office.run('top-ups', 'fail', transaction.providerRef)).toContain('already failed');
  expect((await history())[0].status).toBe('failed');
  await office.run('audit');
});

test('a dispute fails the audit until its alert is cleared', async () => {
  const [{ providerRef }] = await history();
  await office.standIns.cards.dispute(providerRef);
  expect(await office.refused('audit')).toContain('disputed');
  expect(await office.refused('top-ups', 'fail', providerRef)).toContain('has been credited');
  await office.run('top-ups', 'clear-alert', providerRef);
  await office.run('audit');
});

test("a statement goes by the venue's night, and its text cannot become a formula", async () => {
  const venue = await office.venue({ name: '=1+1', opening_hours: everyDay('18:00', '02:00') });
  const staff = await office.staff(venue);
  office.clock.set('2027-01-16T00:30:00+01:00');
  const round = venue.order([lineOf(venue.items.cola, 3)], { tipMinor: 150 });
  const { id, lines } = await bodyOf(guest.post('/orders', round));
  const refund = { orderLineId: lines[0].id, qty: 1, reason: 'Flat' };
  await bodyOf(staff.post(`/staff/orders/${id}/refunds`, refund));

  const span = ['--from', '2027-01-15', '--to', '2027-01-16'];
  expect(await office.run('statement', venue.id, 'owed.csv', ...span)).toContain('is owed €9.50');
  expect((await office.read('owed.csv')).toString().trim().split('\r\n')).toEqual([
    'venue,night,orders,sales,tips,refunds,net owed,currency',
    `"'=1+1",2027-01-15,1,12.00,1.50,4.00,9.50,EUR`,
    `"'=1+1",2027-01-16,0,0.00,0.00,0.00,0.00,EUR`,
  ]);
});
