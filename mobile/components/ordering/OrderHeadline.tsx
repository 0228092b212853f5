import type { Order } from '@bluehour/core/api/orders';
import type { OrderStatus } from '@bluehour/core/order-status';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useMoney } from '@/contexts/currency';
import { useSpokenOnIos } from '@/hooks/announce';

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
  const explanation = {
    placed: 'Paid, and waiting for the bar to accept it.',
    accepted: 'The bar has your order.',
    preparing: `It will be brought to ${order.tableLabel}.`,
    served: 'Enjoy!',
    cancelled: `${money(order.refundedMinor)} is back in your wallet.`,
  }[order.status];
  useSpokenOnIos(`${label}. ${explanation}`);

  return (
    <Row gap={14} role="status" aria-live="polite" aria-label="Order status">
      <IconCircle name={ICONS[order.status]} tone={tone} size={56} />
      <Column fill>
        <AppText variant="figure" heading={2}>
          {label}
        </AppText>
        <AppText variant="detail">{explanation}</AppText>
        {order.cancelReason ? (
          <AppText variant="label" color="red">
            Reason: {order.cancelReason}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}
