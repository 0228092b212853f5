import { beforeAll } from 'vitest';
import { bodyOf } from './client';
import { ROUTES } from './contract';
import { openDoor } from './door';
import { SAMPLE_CALLS } from './sample-calls';
import { friday } from './times';

export const SCENE_TIME = friday('19:00');

/** An open venue, where a guest has money, a favourite, an order, and a booking with a change. */
export async function setScene(stack) {
  stack.clock.set(SCENE_TIME);
  const door = await openDoor(stack);
  const { bar, guest, staff } = door;
  await guest.topUp(5000);
  await guest.put(`/favourites/${bar.id}`);
  const order = await bodyOf(guest.post('/orders', bar.order()));
  const booking = await door.confirmed();
  await door.change(booking, { partySize: 3 });
  const [payment] = await guest.list('/wallet/transactions');
  return { stack, bar, guest, staff, order, booking, payment };
}

/** These end their caller's token, so tests call them as someone who is not needed again. */
export const isFarewell = ({ route }) => ['POST /auth/sign-out', 'DELETE /me'].includes(route);

/** Gives a route a request that succeeds and the caller for it, untouched by other routes' tests. */
export function prepareGoodCalls(stack) {
  const scenes = new Map();
  beforeAll(async () => {
    const shared = await setScene(stack);
    await Promise.all(
      ROUTES.map(async ({ route, method, access }) =>
        scenes.set(route, method === 'GET' || access === 'public' ? shared : await setScene(stack)),
      ),
    );
  });

  return async (declared) => {
    stack.clock.set(SCENE_TIME);
    const scene = scenes.get(declared.route);
    const owner = { public: stack.nobody, account: scene.guest, staff: scene.staff }[
      declared.access
    ];
    return {
      caller: isFarewell(declared) ? await stack.guest() : owner,
      good: await SAMPLE_CALLS[declared.route](scene),
    };
  };
}
