export interface Currency {
  code: string;
  symbol: string;
  /** Digits after the decimal mark: 2 for EUR, 0 for JPY. */
  digits: number;
}

// As the card processor counts them. Intl gives the digits in everyday use instead, which for the
// forint or rupiah are none: a card would be charged a hundredth of what the wallet gained.
const NO_DIGITS = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGITS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Runs on the server, which hands the result to the app: phones differ in their Intl data. */
export function describeCurrency(code: string): Currency {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: code,
    currencyDisplay: 'narrowSymbol',
  });
  const symbol = format.formatToParts(0).find((part) => part.type === 'currency')?.value ?? code;
  const digits = NO_DIGITS.includes(code) ? 0 : THREE_DIGITS.includes(code) ? 3 : 2;
  return { code, symbol, digits };
}

export function toMinor(wholeUnits: number, currency: Currency): number {
  return wholeUnits * 10 ** currency.digits;
}

/** "1234.50": the form for input fields and spreadsheets. */
export function toDecimalText(amountMinor: number, { digits }: Currency): string {
  const figures = String(Math.abs(amountMinor)).padStart(digits + 1, '0');
  const unsigned =
    digits === 0 ? figures : `${figures.slice(0, -digits)}.${figures.slice(-digits)}`;
  return amountMinor < 0 ? `-${unsigned}` : unsigned;
}

/** "€1,234.50": the form for people. */
export function formatMoney(amountMinor: number, currency: Currency): string {
  const figures = toDecimalText(Math.abs(amountMinor), currency).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  const gap = /\p{L}$/u.test(currency.symbol) ? '\u00a0' : '';
  return `${amountMinor < 0 ? '−' : ''}${currency.symbol}${gap}${figures}`;
}

/** Reads "20", "19.99" or "19,99" without floating point. Anything else is null. */
export function parseMoney(text: string, { digits }: Currency): number | null {
  const [, whole, fraction = ''] = /^(\d{1,10})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole === undefined || fraction.length > digits) return null;
  return Number(whole + fraction.padEnd(digits, '0'));
}
