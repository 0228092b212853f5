import { type Currency, formatMoney } from '@bluehour/core/money';
import { createRequiredContext } from './required-context';

export const [CurrencyContext, useCurrency] = createRequiredContext<Currency>('currency');

export function useMoney(): (amountMinor: number) => string {
  const currency = useCurrency();
  return (amountMinor) => formatMoney(amountMinor, currency);
}
