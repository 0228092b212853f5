import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@bluehour/core/api/routes';
import { ApiFailure } from '@/services/api';
import * as canned from './canned-records';
import { FIXED_TOKEN } from './fixed-sign-in';

export const CHECKOUT_URL = 'https://cards.example.com/pay/1';
export const RETURN_URL = 'https://api.example.com/wallet/topups/return';

const pageOf = (items) => ({ items, nextCursor: null });

function pendingTopUp(amountMinor: number) {
  return {
    id: randomUUID(),
    type: 'topup',
    status: 'pending',
    amountMinor,
    orderId: null,
    orderReference: null,
    venueName: null,
    providerRef: null,
    reason: null,
    checkoutUrl: CHECKOUT_URL,
    createdAt: canned.NOW,
  };
}

function repliesFrom(records) {
  return {
    'GET /health': () => ({ status: 'ok' }),
    'GET /config': () => ({
      currency: 'EUR',
      currencySymbol: '€',
      currencyDigits: 2,
      supportEmail: 'support@example.com',
      socialProviders: [{ id: 'apple', name: 'Apple' }],
    }),
    'GET /me': () => records.profile,
    'POST /me/avatar': () => (records.profile = { ...records.profile, avatarKey: 'avatar' }),
    'PUT /me/push-token': () => {},
    'POST /auth/sign-out': () => {},
    'GET /notices': () => ({ ...pageOf([canned.NOTICE]), unread: 0 }),

    'GET /venues': () => pageOf([canned.VENUE]),
    'GET /venues/trending': () => pageOf([canned.VENUE]),
    'GET /venues/:id': () => canned.VENUE,
    'GET /favourites': () => pageOf([]),
    'GET /venues/:id/nights': () => pageOf([{ date: canned.TONIGHT, hasSlots: true }]),
    'GET /venues/:id/slots': () => pageOf([{ startsAt: canned.BOOKING.startsAt, full: false }]),
    'GET /reservations': ({ query }) => pageOf(query.show === 'past' ? [] : [canned.BOOKING]),
    'GET /reservations/:id': () => canned.BOOKING,

    'POST /tables/resolve': ({ body }) => {
      if (body.code !== canned.TABLE_QR) throw new ApiFailure('not_found', 'Code not recognised');
      return { table: canned.TABLE, venue: canned.VENUE };
    },
    'GET /menu/:venueId': () => canned.MENU,
    'GET /orders': () => pageOf(records.orders),
    'GET /orders/:id': () => canned.ORDER,
    'POST /orders': () => {
      records.balanceMinor -= canned.ORDER.totalMinor;
      records.orders.push(canned.ORDER);
      return canned.ORDER;
    },

    'GET /wallet': () => ({ balanceMinor: records.balanceMinor, currency: 'EUR' }),
    'GET /wallet/transactions': () => pageOf(records.topUps),
    'GET /wallet/transactions/:id': ({ params }) =>
      records.topUps.find(({ id }) => id === params.id),
    'POST /wallet/topups': ({ body }) => {
      records.topUps.unshift(pendingTopUp(body.amountMinor));
      return { transaction: records.topUps[0], checkoutUrl: CHECKOUT_URL };
    },

    'GET /staff/orders': ({ query }) =>
      pageOf(query.show === 'finished' ? [{ ...canned.ORDER, status: 'served' }] : records.orders),
    'GET /staff/orders/:id': () => canned.ORDER,
    'GET /staff/reservations': ({ query }) => ({
      ...pageOf([query.show === 'requests' ? canned.BOOKING_REQUEST : canned.BOOKING]),
      tonight: canned.TONIGHT,
    }),
    'GET /staff/reservations/:id': () => canned.BOOKING_REQUEST,
    'GET /staff/takings': () => canned.TAKINGS,
  };
}

/** Holds both the app's request and the canned reply to the real API's contract. */
function answerByContract(endpoint, reply, request, token) {
  if (endpoint.access !== 'public' && token !== FIXED_TOKEN)
    throw new ApiFailure('not_signed_in', 'Sign in first');
  if (endpoint.idempotent && !request.idempotencyKey) throw new Error('No idempotency key');
  for (const part of ['params', 'query', 'body']) endpoint[part]?.parse(request[part] ?? {});
  const answer = reply(request);
  return endpoint.reply?.parse(answer);
}

export function createCannedApi({ profile = canned.GUEST, balanceMinor = 0, orders = [] } = {}) {
  const records = { profile, balanceMinor, orders: [...orders], topUps: [] };
  const replies = repliesFrom(records);
  const calls = [];

  return {
    async call(route, request = {}, token) {
      calls.push({ route, request });
      try {
        return answerByContract(ENDPOINTS[route], replies[route], request, token);
      } catch (error) {
        // The app would show a broken contract as one more failed load. This fails the test.
        if (!(error instanceof ApiFailure)) console.error(`${route}: ${error}`);
        throw error;
      }
    },
    // A silent socket, so whatever the tests see has come by polling.
    listen: () => ({ watchMenu() {}, close() {} }),
    imageUrl: (key, width) => `https://api.example.com/media/${key}?w=${width}`,

    records,
    requestsTo: (route) =>
      calls.filter((call) => call.route === route).map(({ request }) => request),
    /** Does what the card processor's webhook would to the latest top-up. */
    settleTopUp(status: 'succeeded' | 'failed') {
      const topUp = Object.assign(records.topUps[0], { status, checkoutUrl: null });
      if (status === 'succeeded') records.balanceMinor += topUp.amountMinor;
    },
  };
}
