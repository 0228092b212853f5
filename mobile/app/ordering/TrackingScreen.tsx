import type { Order } from '@bluehour/core/api/orders';
import { ORDER_FLOW } from '@bluehour/core/order-status';
import { wallDay } from '@bluehour/core/wall-time';
import { type ReactNode, useState } from 'react';
import { OrderHeadline } from '@/components/ordering/OrderHeadline';
import { Receipt } from '@/components/ordering/Receipt';
import { Timeline } from '@/components/ordering/Timeline';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Hairline, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Pill } from '@/components/ui/Pill';
import { Footer, Screen, ScrollBody } from '@/components/ui/Screen';
import { SLOW_ORDER_MS } from '@/constants/timings';
import { useMoney } from '@/contexts/currency';
import { useTableLabelAt } from '@/hooks/cart';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { useCancelOwnOrder, useOrder } from '@/hooks/orders';
import { useSameAgain } from '@/hooks/same-again';
import type { RootScreenProps } from '@/types/navigation';

export function TrackingScreen({ route, navigation }: RootScreenProps<'Order'>): ReactNode {
  const query = useOrder(route.params.orderId);
  const order = query.data;
  const online = useOnline();
  const sameAgain = useSameAgain();
  const stillThere = useTableLabelAt(order?.venueId ?? '') !== undefined;

  if (!order) {
    return (
      <Screen title="Order" pushed>
        <ScrollBody>
          <NotLoaded query={query} cards={2} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={`Order ${order.reference}`}
      subtitle={order.venueName}
      pushed
      freshness={query}
      headerRight={<Pill tag tone="blue" label={order.tableLabel} />}
    >
      <ScrollBody key={order.id}>
        <Card gap={16}>
          <OrderHeadline order={order} />
          <Hairline />
          <Timeline order={order} />
          <GuestCancellation order={order} />
        </Card>
        <Card title={`Receipt, ${wallDay(order.createdAt)}`} label="Receipt">
          <Receipt order={order} />
        </Card>
      </ScrollBody>
      {stillThere && (
        <Footer>
          <Row gap={10}>
            <Button
              label="Menu"
              variant="secondary"
              onPress={() => navigation.popTo('Menu', { venueId: order.venueId })}
            />
            <Button
              label="Same again"
              icon="repeat"
              fill
              disabled={!online}
              busy={sameAgain.isPending}
              onPress={() => sameAgain.mutate(order)}
            />
          </Row>
        </Footer>
      )}
    </Screen>
  );
}

function GuestCancellation({ order }: { order: Order }): ReactNode {
  const money = useMoney();
  const online = useOnline();
  const waitedMs = useNow() - Date.parse(order.createdAt);
  const cancel = useCancelOwnOrder(order.id);
  const [asking, setAsking] = useState(false);
  const cancellable = ORDER_FLOW[order.status].cancellableBy.includes('guest');

  return (
    <>
      {cancellable && waitedMs >= SLOW_ORDER_MS && (
        <Banner
          tone="amber"
          icon="hourglass"
          title="The bar has not accepted this yet"
          body="You can keep waiting, or cancel for a full refund."
        />
      )}
      {cancellable && (
        <Button
          label="Cancel order"
          variant="softDanger"
          compact
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && order.status !== 'cancelled' && (
        <ConfirmDialog
          title="Cancel this order?"
          body={`${money(order.totalMinor - order.refundedMinor)} goes straight back to your wallet.`}
          progress={cancel}
          keep={{ label: 'Keep it', onPress: () => setAsking(false) }}
          confirm={{ label: 'Yes, cancel', onPress: cancel.mutate }}
        />
      )}
    </>
  );
}
