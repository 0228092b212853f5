import { type Currency, formatMoney, toMinor } from './money';

export function topUpRange(currency: Currency): { minMinor: number; maxMinor: number } {
  return { minMinor: toMinor(5, currency), maxMinor: toMinor(500, currency) };
}

/** Why this amount cannot be topped up, or null when it can. */
export function topUpProblem(amountMinor: number, currency: Currency): string | null {
  const { minMinor, maxMinor } = topUpRange(currency);
  if (amountMinor >= minMinor && amountMinor <= maxMinor) return null;
  return `Top up between ${formatMoney(minMinor, currency)} and ${formatMoney(maxMinor, currency)}`;
}
