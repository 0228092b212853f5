import { storePicture } from '@bluehour/server/media/store-picture';
import { bodyOf } from '../../support/client';
import { plainImage } from '../../support/images';
import { everyDay, lineOf } from '../../support/venues';
import { friday } from '../../support/times';

const LONG_VENUE = 'The Grand Metropolitan Kaffeehausgesellschaft & Rooftop Lounge';
export const LONG_ITEM = 'Passion fruit spritz with Wachau apricot and courtyard mint';
const LONG_NAME = 'A Guest Whose Name Goes On For Fifty Letters Or So';
const LONG_NOTE =
  'One of us uses a wheelchair and another has a birthday, so a table near the door with room for a cake would be lovely.';

const EXTRAS = {
  name: 'Extras',
  min: 0,
  max: 2,
  options: [
    { name: 'Lime', priceMinor: 0 },
    { name: 'A sprig of rosemary, lightly scorched', priceMinor: 50 },
  ],
};

export const STILL = { reducedMotion: 'reduce', timezoneId: 'Europe/Vienna' };

/** A Friday at 20:00 on which every name, note and amount is long enough to strain a layout. */
export async function wordyNight(stack) {
  stack.clock.set(friday('20:00'));
  const photo = await storePicture(stack.context.media, await plainImage(90, 60).png().toBuffer());
  const venue = await stack.venue({
    name: LONG_VENUE,
    address_text: 'Second courtyard, 128 Upper Augarten Embankment, 1020 Leopoldstadt',
    description: 'Three hundred bottles under a glass roof, and a trio that starts at nine.',
    opening_hours: everyDay('18:00', '02:00'),
    seats: 120,
    cover_key: photo,
  });
  await stack.sql(`update tables set label = 'Roof terrace 12' where label = 'T4'`);
  const spritz = await venue.addItem(LONG_ITEM, 10_950, {
    description: 'Sparkling wine, passion fruit, apricot liqueur and soda over plenty of ice.',
    image_key: photo,
    option_groups: [EXTRAS],
    sort_order: -1,
  });
  const guest = await stack.guest({
    balance: 50_000,
    name: LONG_NAME,
    email: 'a.guest.with.a.very.long.address@mail.bluehour.test',
  });
  const staff = await stack.staff(venue, { name: 'Bar Staff' });
  const asStaff = (path, body) => bodyOf(staff.post(`/staff/${path}`, body));

  /** Places an order and takes it through these statuses. */
  async function order(...statuses) {
    const lines = [lineOf(spritz), lineOf(venue.items.negroni, 2)];
    const placed = await bodyOf(
      guest.post('/orders', venue.order(lines, { note: LONG_NOTE, tipMinor: 500 })),
    );
    for (const status of statuses) await asStaff(`orders/${placed.id}/status`, { status });
    return placed;
  }
  const request = () =>
    bodyOf(guest.reserve(venue, '2027-01-16T00:30:00+01:00', { partySize: 20, note: LONG_NOTE }));

  return { venue, guest, staff, asStaff, order, request };
}
