import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeCurrency, formatMoney, parseMoney, toDecimalText } from './money';

const [EUR, JPY, KWD] = ['EUR', 'JPY', 'KWD'].map(describeCurrency);

test.each([
  ['20', 2000],
  ['19.99', 1999],
  ['19,99', 1999],
  [' 5.5 ', 550],
  ['0.29', 29],
])('reads %j as %i', (text, minor) => {
  expect(parseMoney(text, EUR)).toBe(minor);
});

test.each(['', '5.005', '1,800', '1,000.00', '-5', '1e3', '€5', '5 5'])('refuses %j', (text) => {
  expect(parseMoney(text, EUR)).toBeNull();
});

test('reads back every amount that it writes, whatever the digits of the currency', () => {
  const roundTrip = fc.property(fc.nat(1e9), fc.constantFrom(EUR, JPY, KWD), (minor, currency) => {
    expect(parseMoney(toDecimalText(minor, currency), currency)).toBe(minor);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test.each([
  ['€0.00', 0, EUR],
  ['−€0.05', -5, EUR],
  ['€1,234,567.80', 123_456_780, EUR],
  ['¥1,200', 1200, JPY],
  ['KWD\u00a01.200', 1200, KWD],
])('shows %s', (text, minor, currency) => expect(formatMoney(minor, currency)).toBe(text));

test("minor units are the card processor's, even where people use none", () => {
  const digitsOf = (code) => describeCurrency(code).digits;
  expect(['HUF', 'IDR', 'ISK', 'JPY', 'IQD'].map(digitsOf)).toEqual([2, 2, 2, 0, 3]);
});
