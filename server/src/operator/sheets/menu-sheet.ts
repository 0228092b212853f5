import type { Currency } from '@bluehour/core/money';
import { categoryChooser } from '../../menus/choose-category';
import type { ItemDraft } from '../../menus/plan-import';
import type { StoredItem } from '../../menus/stored-menu';
import { nameKey } from '../../venues/typed-text';
import { refuse } from '../explain-failure';
import { isOwnMark, refuseForeignMark } from '../values/currency-marks';
import { readLabels } from '../values/label-lists';
import { readOptionGroups } from '../values/option-groups';
import { readPrice } from '../values/prices';
import { readName, readYesNo } from '../values/simple-values';
import { quoted } from '../wording';
import type { MenuField } from './menu-columns';
import type { MenuImages } from './menu-images';
import {
  type CellReader,
  cellsOf,
  distinctCells,
  filled,
  refuseIfProblems,
  type Sheet,
  type SheetRow,
  watchForRepeats,
} from './sheet';

const AVAILABLE = {
  yes: ['available', 'in stock'],
  no: ['sold out', 'out of stock', 'unavailable'],
};
const SOLD_OUT = { yes: ['x', ...AVAILABLE.no], no: AVAILABLE.yes };
const AGE_RESTRICTED = { yes: ['x', '16+', '18+', '21+'], no: ['', '-'] };
const TOTAL = /^((sub|grand )?totals?|sum|summe|gesamt):?$/i;

const NUMBER_HEADING =
  /\b(abv|age|amount|count|id|no|nr|order|position|qty|quantity|rank|size|sort|stock|tax|vat|volume)\b|%/i;

interface MenuSources {
  currency: Currency;
  storedItems: StoredItem[];
  images: MenuImages;
}

/** "Price (PLN)" and "Price in cents" change the meaning of every figure below them. */
function checkPriceHeading(heading: string, currency: Currency): void {
  const words = heading.match(/\p{L}{0,2}\p{Sc}|\p{L}{2,}/gu) ?? [];
  for (const word of words) {
    if (/^(cents?|pence|minor)$/i.test(word))
      refuse(`write prices as guests read them, not in ${word}`);
    refuseForeignMark('this column', word, currency);
    // "price_pln" names a currency, but "Price (cup)" is not in Cuban pesos.
    if (heading === heading.toLowerCase())
      refuseForeignMark('this column', word.toUpperCase(), currency);
  }
}

/** A blank cell says nothing, so the mark that staff have set stays. */
function readAvailable(cell: CellReader<MenuField>): boolean | undefined {
  const available = cell('available', (text) => (text ? readYesNo(text, AVAILABLE) : undefined));
  const soldOut = cell('soldOut', (text) => {
    if (!text) return undefined;
    const isSoldOut = readYesNo(text, SOLD_OUT);
    return isSoldOut === available ? refuse('this contradicts the "available" column') : isSoldOut;
  });
  return soldOut === undefined ? available : !soldOut;
}

/** In a comma file, an unquoted 3,80 reads as a price of 3, with 80 in the next column. */
function checkForSplitNumbers(
  sheet: Sheet<MenuField>,
  row: SheetRow<MenuField>,
  { digits }: Currency,
): void {
  const cell = cellsOf(sheet, row);
  const next = row.afterComma.priceMinor ?? '';
  const holdsNumbers = NUMBER_HEADING.test(
    (sheet.header.afterComma.priceMinor ?? '').replaceAll('_', ' '),
  );
  cell('priceMinor', (price) => {
    if (digits > 0 && !holdsNumbers && /^\D*\d+$/.test(price) && /^\d\d? ?\p{Sc}?$/u.test(next))
      refuse(`${quoted(next)} may be the end of the price. Write that with a decimal point.`);
  });
  cell('size', (size) => {
    if (size === '0') refuse('a size of 0 looks cut off at a comma. Put quotes around it.');
  });
}

function readDetails(
  cell: CellReader<MenuField>,
  { currency, images }: MenuSources,
): Partial<ItemDraft> {
  cell('currency', (mark) => {
    if (mark && !isOwnMark(mark, currency))
      refuse(`${quoted(mark)} is not ${currency.code}, the currency here`);
  });
  return {
    priceMinor: cell(
      'priceMinor',
      filled((text) => readPrice(text, currency)),
    ),
    available: readAvailable(cell),
    ageRestricted: cell('ageRestricted', (text) => readYesNo(text, AGE_RESTRICTED)),
    allergens: cell('allergens', readLabels),
    dietLabels: cell('dietLabels', readLabels),
    optionGroups: cell('optionGroups', (text) => readOptionGroups(text, currency)),
    imageKey: cell('imageKey', images.keyOf),
  };
}

export function readItemDrafts(sheet: Sheet<MenuField>, sources: MenuSources): ItemDraft[] {
  cellsOf(sheet, sheet.header)('priceMinor', (text) => checkPriceHeading(text, sources.currency));
  const hasCategories = distinctCells(sheet, 'category').length > 0;
  const chooseCategory = categoryChooser(sources.storedItems);
  // Among rows that have a category, a total gives itself away by lacking one.
  const categoryFor = (name: string): string =>
    TOTAL.test(name)
      ? refuse(`${quoted(name)} looks like a sum, not an item. Delete the row.`)
      : chooseCategory(name);
  const noteRepeat = watchForRepeats(sheet, 'Tell them apart by name, or in a "size" column.');

  const drafts = sheet.rows.map((row): Partial<ItemDraft> => {
    const cell = cellsOf(sheet, row);
    const { size } = row.cells;
    const name = cell(
      'name',
      filled((text) => readName(size ? `${text} (${size})` : text)),
    );
    const category = hasCategories
      ? cell('category', filled(readName))
      : name && cell('name', () => categoryFor(name));
    if (name && category) noteRepeat(row.line, nameKey(category, name), quoted(name));
    checkForSplitNumbers(sheet, row, sources.currency);
    const description = cell('description', String);
    return { category, name, description, ...readDetails(cell, sources) };
  });
  refuseIfProblems(sheet);
  // With no problem, every required cell was read.
  return drafts as ItemDraft[];
}
