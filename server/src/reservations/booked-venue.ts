import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { type Placeholders, prepared } from '../db/prepared';
import { venues } from '../db/schema';
import { found } from '../refusal';
import { type Schedule, scheduleColumns } from '../venues/schedule';

/** What booking needs to know of a venue. */
export interface BookedVenue extends Schedule {
  id: string;
  active: boolean;
  seats: number | null;
  stayMinutes: number;
}

type Which = Placeholders<{ venueId: string }>;

function selectVenue(db: Executor, { venueId }: Which) {
  const { id, active, seats, stayMinutes } = venues;
  return db
    .select({ id, active, seats, stayMinutes, ...scheduleColumns })
    .from(venues)
    .where(eq(id, venueId));
}

const findVenue = prepared('booked-venue', selectVenue);
const findAndLockVenue = prepared('lock-venue', (db, which: Which) =>
  selectVenue(db, which).for('no key update'),
);

export async function readVenue(db: Executor, venueId: string): Promise<BookedVenue> {
  const [venue] = await findVenue(db, { venueId });
  return found(venue, 'Venue');
}

/** Whoever takes seats holds this lock, so two parties cannot both get the last ones. It never holds up an order. */
export async function lockVenue(tx: Executor, venueId: string): Promise<BookedVenue> {
  const [venue] = await findAndLockVenue(tx, { venueId });
  return found(venue, 'Venue');
}
