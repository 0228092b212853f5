import { writeFile } from 'node:fs/promises';
import { type Currency, toDecimalText } from '@bluehour/core/money';
import { writeCsv } from './csv';

export type SavedCell = string | number | { amountMinor: number };

export interface SaveOptions {
  semicolons?: boolean;
}

export async function saveSheet(
  path: string,
  rows: SavedCell[][],
  currency: Currency,
  { semicolons }: SaveOptions,
): Promise<void> {
  const separator = semicolons ? ';' : ',';
  // With three decimals, "1,250" would come back as ambiguous.
  const decimalMark = semicolons && currency.digits < 3 ? ',' : '.';
  const toText = (cell: SavedCell): string =>
    typeof cell === 'object'
      ? toDecimalText(cell.amountMinor, currency).replace('.', decimalMark)
      : String(cell);
  const texts = rows.map((row) => row.map(toText));
  await writeFile(path, writeCsv(texts, separator));
}
