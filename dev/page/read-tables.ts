import { tableQrText } from '@bluehour/core/table-code';
import { staffVenueId } from '@bluehour/server/accounts/profiles';
import type { Executor } from '@bluehour/server/db/database';
import { profiles, tables, venues } from '@bluehour/server/db/schema/index';
import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import QRCode from 'qrcode';
import { DEMO_VENUE } from '../seed/content/venues';
import { Html } from '../stand-ins/html';

export interface TableCode {
  label: string;
  text: string;
  svg: Html;
}

export interface VenueTables {
  name: string;
  staffEmail?: string;
  tables: TableCode[];
}

// Room for a developer's own venues, but not for a whole imported city.
const MAX_TABLES = 200;

/** The demo venue first. */
export async function readVenueTables(db: Executor): Promise<VenueTables[]> {
  const staff = await db
    .select({ email: profiles.email, venueId: staffVenueId })
    .from(profiles)
    .where(isNotNull(staffVenueId));
  const rows = await db
    .select({ venueId: venues.id, name: venues.name, label: tables.label, qrCode: tables.qrCode })
    .from(tables)
    .innerJoin(venues, eq(venues.id, tables.venueId))
    .where(sql`${tables.active} and ${venues.active}`)
    .orderBy(
      desc(eq(venues.name, DEMO_VENUE.name)),
      venues.name,
      sql`length(${tables.label})`,
      tables.label,
    )
    .limit(MAX_TABLES);

  const byVenue = new Map<string, VenueTables>();
  for (const { venueId, name, label, qrCode } of rows) {
    const staffEmail = staff.find((member) => member.venueId === venueId)?.email;
    const venue = byVenue.get(venueId) ?? { name, staffEmail, tables: [] };
    const text = tableQrText(qrCode);
    venue.tables.push({
      label,
      text,
      svg: new Html(await QRCode.toString(text, { type: 'svg', margin: 3 })),
    });
    byVenue.set(venueId, venue);
  }
  return [...byVenue.values()];
}
