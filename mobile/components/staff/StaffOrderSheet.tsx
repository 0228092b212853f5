import type { Order, OrderLine } from '@bluehour/core/api/orders';
import { isRefundable } from '@bluehour/core/order-status';
import { type ReactNode, useState } from 'react';
import { Receipt } from '@/components/ordering/Receipt';
import { Timeline } from '@/components/ordering/Timeline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Pill, StatusPill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useMoney } from '@/contexts/currency';
import { useNow } from '@/hooks/now';
import { useRefundLine, useVenueOrder } from '@/hooks/staff-orders';
import { ReasonSheet } from './ReasonSheet';

const REFUND_PRESETS = ['Sold out', 'Made wrongly', 'Spilled', 'Took too long', 'No valid ID'];

/** An order's receipt and history, and the place to refund its lines. */
export function StaffOrderSheet({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose(): void;
}): ReactNode {
  const query = useVenueOrder(orderId);
  const now = useNow();
  const [refunding, setRefunding] = useState<OrderLine>();
  const order = query.data;

  if (!order)
    return (
      <Sheet title="Order" onClose={onClose}>
        <NotLoaded query={query} cards={2} />
      </Sheet>
    );
  if (refunding)
    return <RefundSheet order={order} line={refunding} onClose={() => setRefunding(undefined)} />;

  const renderRefund = (line: OrderLine): ReactNode => (
    <Button
      label="Refund"
      spokenLabel={`Refund ${line.nameSnapshot}`}
      variant="softDanger"
      compact
      disabled={line.refundedQty === line.qty || line.unitPriceMinor === 0}
      onPress={() => setRefunding(line)}
    />
  );
  return (
    <Sheet title={`Order ${order.reference}`} onClose={onClose}>
      <Column gap={8}>
        <AppText variant="strong">{order.guestName ?? 'Former guest'}</AppText>
        <Row>
          <Pill tag tone="blue" label={order.tableLabel} />
          <StatusPill status={order.status} />
        </Row>
      </Column>
      <Receipt
        order={order}
        renderLineAction={order.guestName && isRefundable(order, now) ? renderRefund : undefined}
      />
      <Hairline />
      <Timeline order={order} />
      {order.cancelReason ? (
        <AppText variant="label" color="red">
          Reason: {order.cancelReason}
        </AppText>
      ) : null}
    </Sheet>
  );
}

function RefundSheet({
  order,
  line,
  onClose,
}: {
  order: Order;
  line: OrderLine;
  onClose(): void;
}): ReactNode {
  const money = useMoney();
  const refund = useRefundLine(order.id, line);
  const [qty, setQty] = useState(1);
  return (
    <ReasonSheet
      title={`Refund ${line.nameSnapshot}`}
      explanation="The money goes straight back to the guest's wallet."
      presets={REFUND_PRESETS}
      confirmLabel={`Refund ${money(line.unitPriceMinor * qty)}`}
      progress={refund}
      onConfirm={(reason) => refund.mutate({ qty, reason })}
      onClose={onClose}
    >
      <Row>
        <AppText variant="strong" fill>
          How many
        </AppText>
        <Stepper
          noun={line.nameSnapshot}
          value={qty}
          min={1}
          max={line.qty - line.refundedQty}
          onStep={(step) => setQty(qty + step)}
        />
      </Row>
    </ReasonSheet>
  );
}
