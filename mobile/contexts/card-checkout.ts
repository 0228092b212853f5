import type { WalletTransaction } from '@bluehour/core/api/wallet';
import { createRequiredContext } from './required-context';

/** Call it straight from the tap, with the top-up still to come: browsers block a window opened later. */
export type OpenCardCheckout = (topUp: Promise<WalletTransaction>) => void;

export const [CardCheckoutContext, useCardCheckout] =
  createRequiredContext<OpenCardCheckout>('card checkout');
