import type { Order } from '@bluehour/core/api/orders';
import type { ReactNode } from 'react';
import { useMoney } from '@/contexts/currency';
import { useCancelOrder } from '@/hooks/staff-orders';
import { ReasonSheet } from './ReasonSheet';

const PRESETS = [
  'Sold out',
  'Nobody at the table',
  'No valid ID',
  'The bar is closing',
  'Guest asked',
];

export function CancelOrderSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const money = useMoney();
  const cancel = useCancelOrder(order.id);
  return (
    <ReasonSheet
      title={`Cancel ${order.reference} at ${order.tableLabel}`}
      explanation={`${money(order.totalMinor - order.refundedMinor)} goes back to the guest's wallet.`}
      presets={PRESETS}
      confirmLabel="Cancel and refund"
      progress={cancel}
      onConfirm={cancel.mutate}
      onClose={onClose}
    />
  );
}
