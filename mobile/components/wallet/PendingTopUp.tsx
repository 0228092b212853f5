import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useMoney } from '@/contexts/currency';
import { useTransactions } from '@/hooks/wallet';

/** Keeps a guest whose card payment is slow to be confirmed from paying a second time. */
export function PendingTopUp(): ReactNode {
  const money = useMoney();
  const pending = useTransactions().data?.items.find(({ status }) => status === 'pending');
  return (
    pending && (
      <Banner
        tone="blue"
        icon="hourglass"
        title={`A top-up of ${money(pending.amountMinor)} is pending`}
        body="If you have paid it, it will arrive by itself."
      />
    )
  );
}
