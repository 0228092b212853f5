import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { byName, ROUTES } from '../support/contract';
import { outcomeOf } from '../support/races';
import { SAMPLE_CALLS, sendCall } from '../support/sample-calls';
import { isFarewell, SCENE_TIME, setScene } from '../support/scenes';
import { serve } from '../support/service';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();

// Written out, so that opening a route to the world takes a change here too.
const PUBLIC =
  /^\/(health|config|openapi\.json|media\/:key|auth\/(email|oidc)\/.+|wallet\/topups\/return|webhooks\/card)$/;
const OPEN_TO_EVERY_GUEST = /^\/(venues|menu|favourites)\//;
const NAMED_IN_THE_BODY = {
  'POST /staff/check-ins': 'not_found',
  'POST /me/email/verify': 'wrong_code',
};

let scene, outsiders;

beforeAll(async () => {
  scene = await setScene(stack);
  await serve(scene.staff, await bodyOf(scene.guest.post('/orders', scene.bar.order())));
  const [otherGuest, otherStaff, revoked, deleted] = await Promise.all([
    stack.guest({ balance: 1200 }),
    stack.staff(await stack.venue(), { balance: 1200 }),
    stack.staff(scene.bar, { balance: 1200 }),
    stack.staff(scene.bar),
  ]);
  await bodyOf(revoked.get('/staff/orders'));
  await stack.sql(`update profiles set role = 'guest' where id = $1`, [revoked.id]);
  await bodyOf(deleted.delete('/me'));
  outsiders = {
    nobody: stack.nobody,
    'a deleted account': deleted,
    'another guest': otherGuest,
    'revoked staff': revoked,
    "another venue's staff": otherStaff,
  };
});

beforeEach(() => stack.clock.set(SCENE_TIME));

/** The refusal that is due, if any. */
function refusalFor(who, { route, path }) {
  if (who === 'nobody' || who === 'a deleted account') return 'not_signed_in';
  if (path.startsWith('/staff/') && who !== "another venue's staff") return 'not_staff';
  if (path.includes('/:') && !OPEN_TO_EVERY_GUEST.test(path)) return 'not_found';
  return NAMED_IN_THE_BODY[route];
}

function recordsOfScene() {
  const own = ['wallets', 'wallet_transactions', 'orders', 'reservations', 'favourites', 'notices'];
  return stack.sql(
    `${own.map((table) => `select t::text from ${table} t where profile_id = $1`).join(' union ')}
     union select t::text from profiles t where id = $1
     union select t::text from menu_states t where venue_id = $2 order by 1`,
    [scene.guest.id, scene.bar.id],
  );
}

test('every route has a sample call, so that none escapes these tests', () => {
  expect(Object.keys(SAMPLE_CALLS).sort()).toEqual(ROUTES.map(({ route }) => route).sort());
});

describe.each(byName(ROUTES.filter(({ path }) => !PUBLIC.test(path))))('%s', (_, declared) => {
  test.each([
    'nobody',
    'a deleted account',
    'another guest',
    'revoked staff',
    "another venue's staff",
  ])('lets %s neither see nor change what is not theirs', async (who) => {
    const refusal = refusalFor(who, declared);
    const caller = isFarewell(declared) && !refusal ? await stack.guest() : outsiders[who];
    const sample = await SAMPLE_CALLS[declared.route](scene);
    const views = declared.query?.shape.show?.unwrap().options.map((show) => ({ show })) ?? [
      sample.query,
    ];
    const before = await recordsOfScene();

    for (const query of views) {
      const reply = await sendCall(caller, declared, { ...sample, query });
      expect(outcomeOf(reply)).toEqual(refusal ?? expect.any(Number));
      const { guest, order, booking, payment } = scene;
      for (const secret of [guest.id, guest.email, order.id, booking.id, payment.id])
        expect(JSON.stringify(reply.body)).not.toContain(secret);
      // Takings hold no ids, but would name the scene's drink and the 24.00 paid for two.
      if (declared.access === 'staff')
        expect(JSON.stringify(reply.body)).not.toMatch(/Negroni|2400/);
    }
    expect(await recordsOfScene()).toEqual(before);
  });
});

test("staff reach their venue's records through the staff routes alone", async () => {
  const { staff, order, booking, payment } = scene;
  for (const path of [
    `/orders/${order.id}`,
    `/reservations/${booking.id}`,
    `/wallet/transactions/${payment.id}`,
  ])
    expect(outcomeOf(await staff.get(path))).toBe('not_found');
});
