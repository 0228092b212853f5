import { type Currency, formatMoney } from '@bluehour/core/money';
import { type OpeningHours, WEEKDAYS } from '@bluehour/core/opening-hours';
import type { MenuImport } from '../../menus/plan-import';
import type { StoredItem } from '../../menus/stored-menu';
import type { FieldChange } from '../../venues/bulk-edits';
import type { ImportedVenue, VenueImport } from '../../venues/import-venues';
import type { Columns } from '../sheets/match-columns';
import { MENU_COLUMNS } from '../sheets/menu-columns';
import { VENUE_COLUMNS } from '../sheets/venue-sheet';
import { writeHours } from '../values/hours';
import { writeLabels } from '../values/label-lists';
import { writeOptionGroups } from '../values/option-groups';
import { quoted } from '../wording';

const writePlain = (value: unknown): string =>
  value && typeof value === 'string' ? quoted(value) : String(value ?? '');

function fromTo<Value>(
  columns: Columns<string>,
  { field, from, to }: { field: string; from: Value; to: Value },
  write: (value: Value) => string = writePlain,
): string {
  const heading = columns[field]?.headings[0] ?? field;
  return `${heading} ${write(from) || 'none'} → ${write(to) || 'none'}`;
}

function describeItemChange(change: FieldChange<StoredItem>, currency: Currency): string {
  switch (change.field) {
    case 'priceMinor':
      return fromTo(MENU_COLUMNS, change, (price) => formatMoney(price, currency));
    case 'optionGroups':
      return fromTo(MENU_COLUMNS, change, (groups) => writeOptionGroups(groups, currency));
    case 'allergens':
    case 'dietLabels':
      return fromTo(MENU_COLUMNS, change, writeLabels);
    case 'available':
      return change.to ? 'back on sale' : 'sold out';
    case 'ageRestricted':
      return change.to ? 'now age restricted' : 'no longer age restricted';
    case 'imageKey':
      return change.to ? 'new photo' : 'photo removed';
    default:
      return fromTo<unknown>(MENU_COLUMNS, change);
  }
}

export function describeMenuImport(result: MenuImport, currency: Currency): string[] {
  const { added, changed, retired, unchanged, reordered } = result;
  const title = ({ category, name }: StoredItem): string => `${category} / ${name}`;
  return [
    ...added.map((item) => `Add     ${title(item)}, ${formatMoney(item.priceMinor, currency)}`),
    ...changed.flatMap(({ row, changes }) =>
      changes.map((change) => `Change  ${title(row)}: ${describeItemChange(change, currency)}`),
    ),
    ...retired.map((item) => `Retire  ${title(item)}`),
    ...(reordered ? ["Reorder the menu to follow the sheet's order"] : []),
    `${added.length} added, ${changed.length} changed, ${retired.length} retired, ${unchanged} unchanged.`,
  ];
}

function describeNewHours(from: OpeningHours, to: OpeningHours): string {
  if (Object.keys(to).length === 0) return 'hours no longer listed';
  const days = WEEKDAYS.filter((day) => writeHours(from[day]) !== writeHours(to[day])).map((day) =>
    fromTo(VENUE_COLUMNS, { field: day, from: from[day], to: to[day] }, writeHours),
  );
  return days.join('; ') || 'closed days';
}

function describeVenueChange(change: FieldChange<ImportedVenue>): string {
  return change.field === 'openingHours'
    ? describeNewHours(change.from, change.to)
    : fromTo<unknown>(VENUE_COLUMNS, change);
}

export function describeVenueImport({ added, changed, unchanged }: VenueImport): string[] {
  const title = ({ name, addressText }: ImportedVenue): string => `${name}, ${addressText}`;
  return [
    ...added.map((venue) => `Add     ${title(venue)}`),
    ...changed.flatMap(({ row, changes }) =>
      changes.map((change) => `Change  ${title(row)}: ${describeVenueChange(change)}`),
    ),
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged.`,
  ];
}
