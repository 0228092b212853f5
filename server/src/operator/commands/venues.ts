import { countOf } from '@bluehour/core/count-of';
import type { Command } from 'commander';
import {
  bookingsOutsideHours,
  bookingsOverCapacity,
  listLiveBookings,
} from '../../audit/affected-bookings';
import { addVenuePhotos } from '../../venues/add-photos';
import { setCapacity, setVenueActive } from '../../venues/edit-venue';
import { importVenues } from '../../venues/import-venues';
import { listVenueRecords } from '../../venues/venue-records';
import { defineCommand, defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { gatherPictures, MAX_PICTURE_MEGABYTES, storePictures } from '../pictures';
import { openSheet } from '../sheets/open-sheet';
import { readVenueDrafts, VENUE_COLUMNS } from '../sheets/venue-sheet';
import { readWholeNumber } from '../values/simple-values';
import { inColumns } from '../wording';
import { describeAffectedBookings } from './booking-list';
import { describeVenueImport } from './import-reports';
import { importingSheet, type ImportOptions } from './sheet-options';

const MAX_SEATS = 100_000;
const STAY_MINUTES = [30, 1440] as const;

function addImport(venues: Command, desk: Desk): void {
  const summary = 'Add venues from a sheet, and update those with the same name and address';
  const command = defineCommand(venues, 'import', summary, 'venues.csv --dry-run');
  importingSheet(command, desk, VENUE_COLUMNS).action(
    async (path: string, options: ImportOptions) => {
      const sheet = await openSheet(path, VENUE_COLUMNS, options);
      desk.warn(sheet.notes);
      const context = await desk.open();
      const drafts = await readVenueDrafts(context, sheet);
      const imported = await importVenues(context, drafts, options);
      desk.say(describeVenueImport(imported));
      for (const { row, changes } of imported.changed) {
        if (!changes.some(({ field }) => field === 'openingHours' || field === 'timeZone'))
          continue;
        const { venue } = await desk.openVenue(row.id);
        const shutOut = await bookingsOutsideHours(context, { ...venue, ...row });
        if (shutOut.length > 0)
          desk.say(describeAffectedBookings(shutOut, `outside the new hours of ${row.name}`));
      }
    },
  );
}

function addList(venues: Command, desk: Desk): void {
  defineCommand(venues, 'list', 'List venues, with their ids and what each has so far', 'lumiere')
    .argument('[words...]', 'only those whose name holds these')
    .action(async (words: string[]) => {
      const overviews = await listVenueRecords(await desk.open(), words.join(' ').trim());
      if (overviews.length === 0) return desk.say('No venues found.');
      const rows = overviews.map(({ venue, photoCount, itemCount, tableCount }) => [
        ...[venue.id, venue.active ? 'active' : 'inactive'],
        ...[photoCount, itemCount, tableCount, venue.seats ?? '-'],
        `${venue.name}, ${venue.addressText}`,
      ]);
      desk.say(
        inColumns([['Id', 'State', 'Photos', 'Items', 'Tables', 'Seats', 'Venue'], ...rows]),
      );
    });
}

function addActivation(venues: Command, desk: Desk): void {
  defineVenueCommand(venues, 'activate', 'Show a venue to guests again').action(
    async (typedVenue: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      await setVenueActive(context, venue.id, true);
      desk.say(`${venue.name} is active.`);
    },
  );
  defineVenueCommand(venues, 'deactivate', 'Hide a venue, and stop its table codes').action(
    async (typedVenue: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      await setVenueActive(context, venue.id, false);
      desk.say(`${venue.name} is inactive: guests cannot find it, book it or order there.`);
      desk.say(describeAffectedBookings(await listLiveBookings(context, venue), 'at this venue'));
    },
  );
}

function addPhotos(venues: Command, desk: Desk): void {
  defineVenueCommand(
    venues,
    'photos',
    'Add photos to the gallery; its first is the cover',
    'photos',
  )
    .argument(
      '<paths...>',
      `folders, or JPEG, PNG or WebP files of at most ${MAX_PICTURE_MEGABYTES} MB`,
    )
    .option('--replace', 'make these the whole gallery, in this order')
    .action(async (typedVenue: string, paths: string[], options: { replace: boolean }) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      const keys = await storePictures(desk, await gatherPictures(desk, paths));
      const added = await addVenuePhotos(context, venue.id, keys, options);
      const repeats = keys.length > added ? ` (${keys.length - added} already there)` : '';
      desk.say(`${countOf(added, 'photo')} added to ${venue.name}${repeats}.`);
    });
}

function readSeats(text: string | undefined): number | null | undefined {
  if (text === undefined) return undefined;
  return text.toLowerCase() === 'none' ? null : readWholeNumber(text, 1, MAX_SEATS);
}

function addSeats(venues: Command, desk: Desk): void {
  const summary = 'Set or show how many guests can be booked at once, and how long they stay';
  defineVenueCommand(venues, 'seats', summary, '40 --stay 90')
    .argument('[seats]', 'a number, or "none" for no limit')
    .option(
      '--stay <minutes>',
      `how long a party holds its seats, ${STAY_MINUTES.join(' to ')}`,
      (text) => readWholeNumber(text, ...STAY_MINUTES),
    )
    .action(async (typedVenue: string, count: string | undefined, { stay }: { stay?: number }) => {
      const seats = readSeats(count);
      const { context, venue: before } = await desk.openVenue(typedVenue);
      const venue =
        count || stay
          ? await setCapacity(context, before.id, { seats, stayMinutes: stay })
          : before;
      const room = venue.seats === null ? 'no limit on seats' : countOf(venue.seats, 'seat');
      desk.say(`${venue.name} has ${room}, and a stay of ${venue.stayMinutes} minutes.`);
      if (venue.seats === null) return;
      const bookings = await bookingsOverCapacity(context, venue);
      desk.say(describeAffectedBookings(bookings, 'at times with more guests than seats'));
    });
}

export function addVenueCommands(program: Command, desk: Desk): void {
  const venues = defineCommand(program, 'venues', 'Venues, their photos and their seats', 'list');
  for (const add of [addImport, addList, addActivation, addPhotos, addSeats]) add(venues, desk);
}
