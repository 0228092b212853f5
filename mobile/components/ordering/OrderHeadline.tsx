import type { Order } from '@bluehour/core/api/orders';
import type { OrderStatus } from '@bluehour/core/order-status';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Medallion } from '@/components/ui/Medallion';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useMoney } from '@/contexts/currency';
import { useSpokenOnIos } from '@/hooks/announce';
import { useNow } from '@/hooks/now';

const ICONS: Record<OrderStatus, IconName> = {
  placed: 'paper-plane',
  accepted: 'thumbs-up',
  preparing: 'wine',
  served: 'checkmark-done',
  cancelled: 'close',
};

export function OrderHeadline({ order }: { order: Order }): ReactNode {
  const money = useMoney();
  const { label, tone } = STATUS_LOOKS[order.status];
  const now = useNow();
  const isNews = order.events.some(({ at }) => now - Date.parse(at) < MINUTE_MS);
  const explanation = {
    placed: 'Paid. Waiting for the bar to accept.',
    accepted: 'The bar has your order.',
    preparing: `It will be brought to ${order.tableLabel}.`,
    served: 'Cheers! Enjoy your round.',
    cancelled: `${money(order.refundedMinor)} is back in your wallet.`,
  }[order.status];
  useSpokenOnIos(`${label}. ${explanation}`);

  return (
    <Column
      centered
      gap={10}
      role="status"
      aria-live="polite"
      aria-label="Order status"
      style={{ paddingTop: 8 }}
    >
      <Medallion
        key={order.status}
        name={ICONS[order.status]}
        tone={tone}
        size={72}
        festive={isNews && (order.status === 'placed' || order.status === 'served')}
      />
      <Column gap={2}>
        <AppText variant="figure" heading={2} centered>
          {label}
        </AppText>
        <AppText variant="detail" centered>
          {explanation}
        </AppText>
        {order.cancelReason ? (
          <AppText variant="label" color="red" centered>
            Reason: {order.cancelReason}
          </AppText>
        ) : null}
      </Column>
    </Column>
  );
}
