import { type HoursPair, WEEKDAYS } from '@bluehour/core/opening-hours';
import { wallDateOf } from '@bluehour/core/wall-time';
import type { Command } from 'commander';
import { bookingsOutsideHours } from '../../audit/affected-bookings';
import { clearSpecialHours, setSpecialHours } from '../../venues/edit-venue';
import { nightOf } from '../../venues/schedule';
import type { VenueRecord } from '../../venues/venue-records';
import { defineCommand, defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { readHours, writeHours } from '../values/hours';
import { readNights } from '../values/nights';
import { inColumns } from '../wording';
import { describeAffectedBookings } from './booking-list';

const DATES_HELP = 'the date on which the night starts, or FIRST..LAST';

function usualHours({ openingHours }: VenueRecord, weekdayIndex: number): string {
  if (Object.keys(openingHours).length === 0) return 'not listed';
  return writeHours(openingHours[WEEKDAYS[weekdayIndex]!]);
}

async function reportNights(desk: Desk, venue: VenueRecord, nights: string[]): Promise<void> {
  const rows = nights.map((night) => {
    const { weekday, weekdayIndex } = wallDateOf(night);
    const special = venue.specialHours[night];
    const hours = special ? writeHours(special) : `${usualHours(venue, weekdayIndex)}, as usual`;
    return [night, weekday, hours];
  });
  desk.say(inColumns(rows));
  const bookings = await bookingsOutsideHours(await desk.open(), venue, nights);
  desk.say(describeAffectedBookings(bookings, 'outside these hours'));
}

export function addHoursCommands(program: Command, desk: Desk): void {
  const hours = defineCommand(
    program,
    'hours',
    'Closed dates and special hours',
    'list "Café Lumière"',
  );

  async function set(typedVenue: string, nights: string[], pairs: HoursPair[]): Promise<void> {
    const { context, venue } = await desk.openVenue(typedVenue);
    await reportNights(desk, await setSpecialHours(context, venue, nights, pairs), nights);
  }

  defineVenueCommand(hours, 'set', 'Give some nights hours of their own', '2030-12-31 20:00-06:00')
    .argument('<dates>', DATES_HELP, readNights)
    .argument('<hours>', 'such as 20:00-06:00, "12:00-15:00, 6pm-2am" or closed', readHours)
    .action(set);

  defineVenueCommand(hours, 'close', 'Close on some nights', '2030-12-24..2030-12-26')
    .argument('<dates>', DATES_HELP, readNights)
    .action((typedVenue: string, nights: string[]) => set(typedVenue, nights, []));

  defineVenueCommand(hours, 'clear', 'Go back to the weekly hours on some nights', '2030-12-26')
    .argument('<dates>', DATES_HELP, readNights)
    .action(async (typedVenue: string, nights: string[]) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      await reportNights(desk, await clearSpecialHours(context, venue.id, nights), nights);
    });

  defineVenueCommand(hours, 'list', 'Show the weekly hours and the coming exceptions').action(
    async (typedVenue: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      desk.say(inColumns(WEEKDAYS.map((day, index) => [day, usualHours(venue, index)])));
      const tonight = nightOf(venue, context.now().getTime());
      const coming = Object.keys(venue.specialHours).filter((night) => night >= tonight);
      if (coming.length > 0) await reportNights(desk, venue, coming.sort());
      else desk.say('No closed dates or special hours are coming.');
    },
  );
}
