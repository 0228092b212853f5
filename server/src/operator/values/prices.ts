import { LIMITS } from '@bluehour/core/limits';
import { type Currency, parseMoney, toDecimalText } from '@bluehour/core/money';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';
import { isOwnMark, refuseForeignMark } from './currency-marks';

const MARKED_FIGURES = /^([^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–—]{1,2})?(\D*)$/;
const UNGROUPED = /^(?<whole>\d*)(?:[.,](?<fraction>\d+))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,'’ ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC = /^\d([.,]\d+)?E[+-]\d\d$/;

function inPlainFigures(text: string): string {
  return SCIENTIFIC.test(text) ? String(Number(text.replace(',', '.'))) : text.normalize('NFKC');
}

function shapesFor(figures: string, text: string, currency: Currency): RegExp[] {
  if (!THOUSANDS_OR_DECIMALS.test(figures)) return [UNGROUPED, GROUPED];
  if (currency.digits === 0) return [GROUPED];
  if (currency.digits === 3 && figures.includes('.')) return [UNGROUPED];
  const [large, small] = [figures.replace(/\D/, ''), figures.replace(',', '.').replace(/0$/, '')];
  refuse(`${quoted(text)} is ambiguous: it could be ${large} or ${small}. Write the one you mean.`);
}

/** "3,80", "€ 3.80", "4,-" or "1.250,00 EUR", in minor units. */
export function readPrice(text: string, currency: Currency): number {
  const notAnAmount = (): never =>
    refuse(`${quoted(text)} is not an amount such as ${toDecimalText(380, currency)}`);

  const [, before, figures, after] = MARKED_FIGURES.exec(inPlainFigures(text)) ?? notAnAmount();
  if (/[-−]/.test(before!)) refuse(`${quoted(text)} is below zero`);
  for (const mark of [before!.trim(), after!.trim()]) {
    if (!mark || isOwnMark(mark, currency)) continue;
    refuseForeignMark(quoted(text), mark, currency);
    notAnAmount();
  }

  const { whole = '', fraction = '' } =
    shapesFor(figures!, text, currency)
      .map((shape) => shape.exec(figures!)?.groups)
      .find(Boolean) ?? notAnAmount();
  if (/[1-9]/.test(fraction.slice(currency.digits)))
    refuse(`${quoted(text)} has more decimals than ${currency.code} has`);
  const plain = `${whole.replace(/\D/g, '') || 0}.${fraction.slice(0, currency.digits)}`;
  const amountMinor = parseMoney(plain, currency) ?? Infinity;
  if (amountMinor > LIMITS.amountMinor) refuse(`${quoted(text)} is too large`);
  return amountMinor;
}
