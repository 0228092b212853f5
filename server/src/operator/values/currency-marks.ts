import { type Currency, describeCurrency } from '@bluehour/core/money';
import { refuse } from '../explain-failure';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
let everyMark: Set<string> | undefined;

function isCurrencyMark(mark: string): boolean {
  everyMark ??= new Set(
    Intl.supportedValuesOf('currency').flatMap((code) => [code, describeCurrency(code).symbol]),
  );
  return /^\p{L}{0,3}\p{Sc}$/u.test(mark) || everyMark.has(mark);
}

/** "€", "EUR" or "euros". "US$" counts too, for USD. */
export function isOwnMark(mark: string, { code, symbol }: Currency): boolean {
  const name = currencyNames.of(code);
  return [code, symbol, code.slice(0, 2) + symbol, `${name}`, `${name}s`].some(
    (own) => own.toLowerCase() === mark.toLowerCase(),
  );
}

/** `subject` is the price or heading in which the mark stands. */
export function refuseForeignMark(subject: string, mark: string, currency: Currency): void {
  if (!isOwnMark(mark, currency) && isCurrencyMark(mark))
    refuse(`${subject} is in ${mark}, but the currency here is ${currency.code}`);
}
