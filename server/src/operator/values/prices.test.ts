import { describeCurrency } from '@bluehour/core/money';
import { expect, test } from 'vitest';
import { readPrice } from './prices';

test.each([
  ['3,80', 'EUR', 380],
  ['€ 3.80', 'EUR', 380],
  ['3.8 euros', 'EUR', 380],
  ['4,- €', 'EUR', 400],
  ['3.80000E+00', 'EUR', 380],
  ['.5', 'EUR', 50],
  ['0,500', 'EUR', 50],
  ['1,250.50', 'EUR', 125_050],
  ['1.250,50 eur', 'EUR', 125_050],
  ['1\u202f250', 'EUR', 125_000],
  ['14 zł', 'PLN', 1400],
  ["CHF 1'250.–", 'CHF', 125_000],
  ['¥1,800', 'JPY', 1800],
  ['1.800', 'KWD', 1800],
])('%s in %s is %i', (text, code, amountMinor) => {
  expect(readPrice(text, describeCurrency(code))).toBe(amountMinor);
});

test.each([
  ['1,800', 'could be 1800 or 1.80'],
  ['1.800', 'ambiguous'],
  ['$4', 'is in $'],
  ['4 CHF', 'is in CHF'],
  ['-3', 'below zero'],
  ['3.8051', 'more decimals'],
  ['99999999999', 'too large'],
  ...['3 80', '3/5', '1,25,00', 'from 4', '(4)', '4-', '5%', '1e3'].map((text) => [
    text,
    'not an amount',
  ]),
])('%s is refused', (text, cause) => {
  expect(() => readPrice(text, describeCurrency('EUR'))).toThrow(cause);
});
