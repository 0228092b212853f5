import { bodyOf } from './client';
import { friday } from './times';
import { EVENINGS } from './venues';

/** A venue open 18:00-02:00, with a guest and a staff member, and what the two do to a booking. */
export async function openDoor(stack, columns = {}) {
  const bar = await stack.venue({ ...EVENINGS, ...columns });
  const [guest, staff] = await Promise.all([stack.guest(), stack.staff(bar)]);

  const request = (startsAt = friday('20:00'), more = {}) =>
    bodyOf(guest.reserve(bar, startsAt, more));
  const answer = ({ id }, status, more = {}) =>
    staff.post(`/staff/reservations/${id}/status`, { status, ...more });
  const reread = ({ id }) => bodyOf(guest.get(`/reservations/${id}`));

  return {
    bar,
    guest,
    staff,
    request,
    answer,
    reread,
    change: ({ id }, edit) => guest.patch(`/reservations/${id}`, edit),
    cancel: ({ id }) => guest.post(`/reservations/${id}/cancel`),
    confirmed: async (startsAt?, more?) =>
      reread(await bodyOf(answer(await request(startsAt, more), 'confirmed'))),
  };
}
