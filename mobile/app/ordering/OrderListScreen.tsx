import type { ReactNode } from 'react';
import { OrderRow } from '@/components/ordering/OrderRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useOpenGuestTab } from '@/hooks/navigation';
import { useOrderHistory } from '@/hooks/orders';
import type { RootScreenProps } from '@/types/navigation';

export function OrderListScreen({ navigation }: RootScreenProps<'Orders'>): ReactNode {
  const orders = useOrderHistory();
  const openTab = useOpenGuestTab();
  return (
    <Screen title="My orders" pushed freshness={orders}>
      <PagedList
        query={orders}
        renderItem={(order) => (
          <OrderRow
            order={order}
            title={order.venueName}
            onPress={() => navigation.navigate('Order', { orderId: order.id })}
          />
        )}
        empty={{
          icon: 'receipt-outline',
          title: 'No orders yet',
          hint: 'Scan the code on your table to order your first round.',
          action: { label: 'Scan my table', onPress: () => openTab('Scan') },
        }}
      />
    </Screen>
  );
}
