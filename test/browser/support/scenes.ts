import { bodyOf } from '../../support/client';
import { friday } from '../../support/times';
import { everyDay } from '../../support/venues';
import { button, radio } from './steps';

/** A venue that never closes, with a guest and a member of staff. */
export async function atTheBar(stack, { balance = 3000, ...columns } = {}) {
  const venue = await stack.venue(columns);
  const guest = await stack.guest({ balance, name: 'Table Guest' });
  const staff = await stack.staff(venue, { name: 'Bar Staff' });
  const order = (...request) => bodyOf(guest.post('/orders', venue.order(...request)));
  return { venue, guest, staff, order };
}

/** The same on a Friday at noon, at a venue in Vienna that is open 18:00-02:00. */
export async function beforeTheEvening(stack, columns = {}) {
  stack.clock.set(friday('12:00'));
  const scene = await atTheBar(stack, { opening_hours: everyDay('18:00', '02:00'), ...columns });
  const request = (more?, guest = scene.guest) =>
    bodyOf(guest.reserve(scene.venue, friday('20:00'), more));
  async function confirmed(more?, guest = scene.guest) {
    const { id } = await request(more, guest);
    await bodyOf(scene.staff.post(`/staff/reservations/${id}/status`, { status: 'confirmed' }));
    return bodyOf(guest.get(`/reservations/${id}`));
  }
  return { ...scene, request, confirmed };
}

export async function openReserveForm(page) {
  await button(page, /The Lantern/).click();
  await button(page, 'Reserve').click();
  await radio(page, '18:00').waitFor();
}

/** Leaves the app with polling alone: no live socket and no push. */
export const withoutSockets = {
  beforeLoad: (page) => page.routeWebSocket(/./, (socket) => socket.close()),
};
