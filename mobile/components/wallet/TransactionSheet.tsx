import type { WalletTransaction } from '@bluehour/core/api/wallet';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconFact } from '@/components/ui/Facts';
import { Column } from '@/components/ui/Layout';
import { StatusPill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { useCardCheckout } from '@/contexts/card-checkout';
import { useAppNavigation } from '@/hooks/navigation';
import { useOnline } from '@/hooks/online';
import { describeOwnTime } from '@/utils/wording';
import { SignedAmount, TRANSACTION_NAMES } from './TransactionRow';

export function TransactionSheet({
  transaction,
  onClose,
}: {
  transaction: WalletTransaction;
  onClose(): void;
}): ReactNode {
  const navigation = useAppNavigation();
  const openCheckout = useCardCheckout();
  const online = useOnline();
  const {
    id,
    type,
    status,
    venueName,
    orderId,
    orderReference,
    providerRef,
    reason,
    checkoutUrl,
    createdAt,
  } = transaction;

  function viewOrder(): void {
    onClose();
    if (orderId) navigation.navigate('Order', { orderId });
  }

  return (
    <Sheet title={TRANSACTION_NAMES[type]} onClose={onClose}>
      <Column centered gap={8}>
        <SignedAmount transaction={transaction} variant="display" />
        <StatusPill status={status} />
        {status === 'pending' && (
          <AppText variant="detail" centered>
            It reaches your balance once the card payment is confirmed.
          </AppText>
        )}
      </Column>
      <IconFact icon="time-outline" label="When" value={describeOwnTime(createdAt)} />
      {venueName && <IconFact icon="location-outline" label="Where" value={venueName} />}
      {reason ? <IconFact icon="chatbubble-outline" label="Reason" value={reason} /> : null}
      {orderId && (
        <Button label={`View order ${orderReference}`} variant="tinted" onPress={viewOrder} />
      )}
      {checkoutUrl && (
        <Button
          label="Continue paying"
          variant="money"
          icon="card"
          disabled={!online}
          onPress={() => openCheckout(Promise.resolve(transaction))}
        />
      )}
      <AppText variant="caption" centered selectable>
        Reference {providerRef ?? id}
      </AppText>
    </Sheet>
  );
}
