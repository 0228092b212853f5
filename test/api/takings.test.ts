import { expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { cancelAsStaff, refundLine } from '../support/service';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { EVENINGS, lineOf } from '../support/venues';

const stack = stackForFile();

test("takings go by the venue's night, and their net is what guests are out of pocket", async () => {
  const bar = await stack.venue(EVENINGS);
  const { negroni, cola } = bar.items;
  const [guest, staff] = await Promise.all([stack.guest({ balance: 20_000 }), stack.staff(bar)]);

  function orderAt(time, line, tipMinor = 0) {
    stack.clock.set(time);
    return bodyOf(guest.post('/orders', bar.order([line], { tipMinor })));
  }
  function takingsAt(time) {
    stack.clock.set(time);
    return bodyOf(staff.get('/staff/takings'));
  }

  const onThursday = await orderAt(friday('01:30'), lineOf(cola, 6));
  await refundLine(staff, await orderAt(friday('20:00'), lineOf(negroni, 3), 300));
  await cancelAsStaff(staff, await orderAt(friday('23:00'), lineOf(negroni), 100));
  await orderAt(saturday('00:30'), lineOf(cola));
  await refundLine(staff, onThursday);

  const { nights, bestSellers } = await takingsAt(saturday('03:00'));
  expect(nights).toHaveLength(7);
  expect(nights.slice(-2)).toEqual([
    {
      night: '2027-01-14',
      orders: 1,
      salesMinor: 2400,
      tipsMinor: 0,
      refundsMinor: 400,
      netMinor: 2000,
    },
    {
      night: '2027-01-15',
      orders: 2,
      salesMinor: 5200,
      tipsMinor: 300,
      refundsMinor: 2400,
      netMinor: 3100,
    },
  ]);
  expect(await guest.balance()).toBe(20_000 - 2000 - 3100);
  expect(bestSellers).toMatchObject({
    tonight: [
      { name: 'Negroni', qty: 2, salesMinor: 2400 },
      { name: 'Cola', qty: 1 },
    ],
    week: [
      { name: 'Cola', qty: 6 },
      { name: 'Negroni', qty: 2 },
    ],
  });

  const nextEvening = await takingsAt(saturday('18:00'));
  expect(nextEvening.nights.at(-1)).toMatchObject({ night: '2027-01-16', netMinor: 0 });
});
