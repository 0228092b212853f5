import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { NoticeBell } from '@/components/notices/NoticeBell';
import { OrderRow } from '@/components/ordering/OrderRow';
import { LostServerAlarm } from '@/components/staff/LostServerAlarm';
import { OrderQueue } from '@/components/staff/OrderQueue';
import { StaffOrderSheet } from '@/components/staff/StaffOrderSheet';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useOwnProfile } from '@/hooks/profile';
import { useSoundAllowed } from '@/hooks/shift-alerts';
import { useFinishedOrders, useOrderQueue } from '@/hooks/staff-orders';
import type { StaffTabParams } from '@/types/navigation';

export function QueueTab({
  route,
  navigation,
}: BottomTabScreenProps<StaffTabParams, 'Queue'>): ReactNode {
  const { staffVenueName } = useOwnProfile();
  const queue = useOrderQueue();
  const soundAllowed = useSoundAllowed();
  const [view, setView] = useState<'open' | 'finished'>('open');
  const orderId = route.params?.orderId;
  const showOrder = (id?: string): void => navigation.setParams({ orderId: id });

  return (
    <Screen
      title="Order queue"
      subtitle={soundAllowed ? staffVenueName : 'Tap anywhere to turn sound on'}
      headerRight={<NoticeBell />}
      banner={<LostServerAlarm queue={queue} />}
    >
      <UnderlineTabs
        labels={{ open: 'Open', finished: 'Finished' }}
        value={view}
        onChange={setView}
      />
      {view === 'finished' && <FinishedOrders onOpen={showOrder} />}
      {view === 'open' &&
        (queue.data ? (
          <OrderQueue orders={queue.data} onOpen={showOrder} />
        ) : (
          <ScrollBody>
            <NotLoaded query={queue} />
          </ScrollBody>
        ))}
      {orderId && <StaffOrderSheet key={orderId} orderId={orderId} onClose={() => showOrder()} />}
    </Screen>
  );
}

function FinishedOrders({ onOpen }: { onOpen(orderId: string): void }): ReactNode {
  const orders = useFinishedOrders();
  return (
    <PagedList
      query={orders}
      renderItem={(order) => (
        <OrderRow
          order={order}
          title={`${order.tableLabel} · ${order.guestName ?? 'Former guest'}`}
          onPress={() => onOpen(order.id)}
        />
      )}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing finished yet',
        hint: 'Served and cancelled orders stay here for 24 hours, in case of a refund.',
      }}
    />
  );
}
