import { expect, test } from 'vitest';
import { describeOpenState, takesOrders } from './open-state';

const FRIDAY_EVENING = Date.parse('2027-01-15T20:00:00+01:00');
const CLOSED = { openNow: false, hoursListed: true, closesAt: null, opensAt: null };

test.each([
  ['Open until 02:00', true, { openNow: true, closesAt: '2027-01-16T02:00:00+01:00' }],
  ['Open until Monday 00:00', true, { openNow: true, closesAt: '2027-01-18T00:00:00+01:00' }],
  ['Open 24 hours', true, { openNow: true }],
  ['Hours not listed', true, { hoursListed: false }],
  ['Opens 22:00', false, { opensAt: '2027-01-15T22:00:00+01:00' }],
  ['Opens Saturday 18:00', false, { opensAt: '2027-01-16T18:00:00+01:00' }],
  ['Opens Fri 22 Jan 12:00', false, { opensAt: '2027-01-22T12:00:00+01:00' }],
  ['Closed for now', false, {}],
])('"%s" takes orders: %s', (text, ordering, fields) => {
  const state = { ...CLOSED, ...fields };
  expect([describeOpenState(state, FRIDAY_EVENING), takesOrders(state)]).toEqual([text, ordering]);
});
