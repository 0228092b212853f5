import { WEEKDAYS } from '@bluehour/core/opening-hours';
import type { Context } from '../../context';
import { type DraftWeek, usableTimeZones, type VenueDraft } from '../../venues/import-venues';
import { nameKey, tidyLine } from '../../venues/typed-text';
import { refuse } from '../explain-failure';
import { readHours } from '../values/hours';
import { readDecimal, readName } from '../values/simple-values';
import { quoted } from '../wording';
import type { Columns } from './match-columns';
import {
  cellsOf,
  distinctCells,
  filled,
  refuseIfProblems,
  type Sheet,
  type SheetRow,
  watchForRepeats,
} from './sheet';

export const VENUE_COLUMNS = {
  name: { headings: ['name', 'venue', 'venue name', 'title', 'bar'], required: true },
  addressText: {
    headings: ['address', 'address text', 'street address', 'adresse'],
    required: true,
  },
  lat: { headings: ['lat', 'latitude'], required: true },
  lng: { headings: ['lng', 'lon', 'long', 'longitude'], required: true },
  timeZone: { headings: ['time zone', 'tz', 'zone'], required: true },
  description: { headings: ['description', 'about', 'details'] },
  rating: { headings: ['rating', 'stars'] },
  mon: { headings: ['mon', 'monday'] },
  tue: { headings: ['tue', 'tues', 'tuesday'] },
  wed: { headings: ['wed', 'weds', 'wednesday'] },
  thu: { headings: ['thu', 'thur', 'thurs', 'thursday'] },
  fri: { headings: ['fri', 'friday'] },
  sat: { headings: ['sat', 'saturday'] },
  sun: { headings: ['sun', 'sunday'] },
} satisfies Columns<string>;

type VenueField = keyof typeof VENUE_COLUMNS;

async function timeZoneReader(
  context: Context,
  sheet: Sheet<VenueField>,
): Promise<(text: string) => string> {
  const zones = ['UTC', ...Intl.supportedValuesOf('timeZone')];
  const spellings = new Map(zones.map((zone) => [nameKey(zone), zone]));
  const respell = (text: string): string => spellings.get(nameKey(text).replace(/ /g, '_')) ?? text;
  const usable = await usableTimeZones(context, distinctCells(sheet, 'timeZone').map(respell));
  return (text) =>
    usable.has(respell(text))
      ? respell(text)
      : refuse(`${quoted(text)} is not a time zone such as Europe/Vienna`);
}

function readRating(text: string): number | null {
  // Rounded as the database would, so that a repeat finds nothing to change.
  return text ? Math.round(readDecimal(text.replace(/ ?\/ ?5$/, ''), 0, 5) * 100) / 100 : null;
}

function readWeek(sheet: Sheet<VenueField>, row: SheetRow<VenueField>): DraftWeek {
  const cell = cellsOf(sheet, row);
  const week: DraftWeek = {};
  for (const day of WEEKDAYS) week[day] = cell(day, (text) => (text ? readHours(text) : null));

  const typedDays = WEEKDAYS.filter((day) => row.cells[day]);
  const neverOpens = typedDays.length > 0 && typedDays.every((day) => week[day]?.length === 0);
  if (neverOpens && Object.values(week).includes(null)) {
    sheet.problems.push({
      line: row.line,
      cause:
        'some days are closed and the rest are blank. Give their hours, or leave every day blank if they are not known.',
    });
  }
  return week;
}

export async function readVenueDrafts(
  context: Context,
  sheet: Sheet<VenueField>,
): Promise<VenueDraft[]> {
  const readTimeZone = await timeZoneReader(context, sheet);
  const noteRepeat = watchForRepeats(sheet, 'Keep one of the two.');

  const drafts = sheet.rows.map((row): Partial<VenueDraft> => {
    const cell = cellsOf(sheet, row);
    const name = cell('name', filled(readName));
    const addressText = cell('addressText', filled(tidyLine));
    if (name && addressText)
      noteRepeat(row.line, nameKey(name, addressText), `${quoted(name)} at this address`);
    return {
      name,
      addressText,
      lat: cell(
        'lat',
        filled((text) => readDecimal(text, -90, 90)),
      ),
      lng: cell(
        'lng',
        filled((text) => readDecimal(text, -180, 180)),
      ),
      timeZone: cell('timeZone', filled(readTimeZone)),
      description: row.cells.description,
      rating: cell('rating', readRating),
      week: readWeek(sheet, row),
    };
  });
  refuseIfProblems(sheet);
  // With no problem, every required cell was read.
  return drafts as VenueDraft[];
}
