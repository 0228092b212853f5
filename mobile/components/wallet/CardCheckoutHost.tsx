import type { WalletTransaction } from '@bluehour/core/api/wallet';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { CardCheckoutContext, type OpenCardCheckout } from '@/contexts/card-checkout';
import { useMoney } from '@/contexts/currency';
import { useToast } from '@/contexts/toasts';
import { useRefresh } from '@/hooks/queries';
import { useTopUpProgress } from '@/hooks/wallet';
import { useCardPage } from './CardPage';

/** Shows the processor's card page, and follows the top-up to its end on whatever screen the guest is. */
export function CardCheckoutHost({ children }: { children: ReactNode }): ReactNode {
  const money = useMoney();
  const showToast = useToast();
  const refreshWallet = useRefresh('wallet');
  const cardPage = useCardPage();
  const [topUpId, setTopUpId] = useState<string>();
  const topUp = useTopUpProgress(topUpId);

  const report = useEffectEvent(({ status, amountMinor }: WalletTransaction) => {
    refreshWallet();
    showToast(
      status === 'succeeded'
        ? { title: `${money(amountMinor)} added to your wallet`, festive: true }
        : {
            tone: 'red',
            title: 'The top-up failed',
            body: 'Nothing was added. Try again, or use another card.',
          },
    );
  });
  useEffect(() => {
    if (topUp && topUp.status !== 'pending') report(topUp);
  }, [topUp]);

  const open: OpenCardCheckout = (starting) => {
    // Whoever started it shows why it failed.
    const started = starting.catch(() => null);
    void started.then((transaction) => transaction && setTopUpId(transaction.id));
    cardPage.open(started.then((transaction) => transaction?.checkoutUrl ?? null));
  };

  return (
    <CardCheckoutContext value={open}>
      {children}
      {cardPage.view}
    </CardCheckoutContext>
  );
}
