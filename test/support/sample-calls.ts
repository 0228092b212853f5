import { checkInQrText } from '@bluehour/core/check-in-code';
import { storePicture } from '@bluehour/server/media/store-picture';
import { sign } from '../../dev/stand-ins/cards/merchant';
import { bodyOf } from './client';
import { avatarForm, plainImage } from './images';
import { uniqueEmail } from './people';
import { approveAtProvider, startQuery, visitProvider } from './social';
import { saturday } from './times';

const plain = () => ({});
const withBody = (body) => () => ({ body });
const about =
  (record, more = {}) =>
  (scene) => ({ params: { id: scene[record].id }, ...more });
const aboutVenue = ({ bar }) => ({ params: { venueId: bar.id } });
const withNewEmail = () => ({ body: { email: uniqueEmail() } });
const photo = () => plainImage(8, 8).jpeg().toBuffer();

const answeringCodeFrom =
  (path) =>
  async ({ stack, guest }) => {
    const email = uniqueEmail();
    const { challengeId } = await bodyOf(guest.post(path, { email }));
    return { body: { challengeId, code: await stack.codeSentTo(email) } };
  };

const callbackFrom =
  (provider) =>
  async ({ stack }) => {
    const { url, form } = await approveAtProvider(
      stack,
      provider,
      { email: uniqueEmail() },
      'verifier',
    );
    return {
      params: { provider },
      query: Object.fromEntries(new URL(url).searchParams),
      body: form,
    };
  };

/** For every route, the parts of a request that succeeds for the scene's guest or staff member. */
export const SAMPLE_CALLS = {
  'GET /orders/:id': about('order'),
  'POST /orders': ({ bar }) => ({ body: bar.order() }),
  'GET /orders': plain,
  'POST /orders/:id/cancel': about('order'),
  'GET /staff/orders': plain,
  'GET /staff/orders/:id': about('order'),
  'POST /staff/orders/:id/status': about('order', { body: { status: 'accepted' } }),
  'POST /staff/orders/:id/cancel': about('order', { body: { reason: 'Out of gin' } }),
  'POST /staff/orders/:id/refunds': ({ order: { id, lines } }) => ({
    params: { id },
    body: { orderLineId: lines[0].id, qty: 1, reason: 'Spilt' },
  }),
  'GET /staff/takings': plain,
  'GET /menu/:venueId': aboutVenue,
  'POST /tables/resolve': ({ bar }) => ({ body: { code: bar.tables.t4.code } }),
  'PUT /staff/menu-items/:id/availability': ({ bar }) => ({
    params: { id: bar.items.cola.id },
    body: { available: false },
  }),
  'PUT /staff/ordering': withBody({ paused: true, message: 'Back soon' }),
  'GET /wallet': plain,
  'GET /wallet/transactions': plain,
  'GET /wallet/transactions/:id': about('payment'),
  'POST /wallet/topups': withBody({ amountMinor: 2000 }),
  'GET /wallet/topups/return': plain,
  'POST /webhooks/card': () => ({ body: {}, headers: { 'X-Webhook-Signature-512': sign('{}') } }),
  'GET /media/:key': async ({ stack }) => ({
    params: { key: await storePicture(stack.context.media, await photo()) },
  }),
  'GET /venues': () => ({ query: { lat: 48, lng: 16 } }),
  'GET /venues/trending': plain,
  'GET /venues/:id': about('bar', { query: { lat: 89.9999, lng: 16 } }),
  'GET /favourites': plain,
  'PUT /favourites/:venueId': aboutVenue,
  'DELETE /favourites/:venueId': aboutVenue,
  'GET /venues/:id/nights': about('bar'),
  'GET /venues/:id/slots': about('bar', { query: { date: '2027-01-15' } }),
  'POST /reservations': ({ bar }) => ({
    body: { venueId: bar.id, startsAt: saturday('20:00'), partySize: 2 },
  }),
  'GET /reservations': plain,
  'GET /reservations/:id': about('booking'),
  'PATCH /reservations/:id': about('booking', { body: { partySize: 1 } }),
  'POST /reservations/:id/cancel': about('booking'),
  'GET /staff/reservations': plain,
  'GET /staff/reservations/:id': about('booking'),
  'POST /staff/reservations/:id/status': about('booking', { body: { status: 'confirmed' } }),
  'POST /staff/reservations/:id/arrival': about('booking'),
  'POST /staff/check-ins': ({ booking }) => ({
    body: { code: checkInQrText(booking.checkInCode) },
  }),
  'GET /notices': plain,
  'POST /notices/read': withBody({}),
  'POST /auth/email/start': withNewEmail,
  'POST /auth/email/verify': answeringCodeFrom('/auth/email/start'),
  'GET /auth/oidc/:provider/start': () => ({
    params: { provider: 'apple' },
    query: startQuery('verifier'),
  }),
  'GET /auth/oidc/:provider/callback': callbackFrom('google'),
  'POST /auth/oidc/:provider/callback': callbackFrom('apple'),
  'POST /auth/oidc/exchange': async ({ stack }) => ({
    body: (await visitProvider(stack, 'apple', { email: uniqueEmail() })).grant,
  }),
  'POST /auth/sign-out': plain,
  'GET /me': plain,
  'PATCH /me': withBody({ displayName: 'Night Owl' }),
  'POST /me/email/start': withNewEmail,
  'POST /me/email/verify': answeringCodeFrom('/me/email/start'),
  'DELETE /me': plain,
  'POST /me/avatar': async () => ({ body: avatarForm(await photo()) }),
  'PUT /me/push-token': withBody({ token: 'a-device', platform: 'ios' }),
  'GET /health': plain,
  'GET /config': plain,
  'GET /openapi.json': plain,
};

export function sendCall(client, { method, path, encoding }, { params, query, body, ...options }) {
  const address = `${path.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
  const isForm = encoding === 'form' && !Buffer.isBuffer(body);
  return client.send(method, address, isForm ? new URLSearchParams(body) : body, options);
}
