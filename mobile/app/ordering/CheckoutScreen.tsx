import type { ReactNode } from 'react';
import { Checkout } from '@/components/ordering/Checkout';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/toasts';
import { useVisit } from '@/hooks/cart';
import { useBalance } from '@/hooks/wallet';
import type { Paid } from '@/services/pay-for-cart';
import type { RootScreenProps } from '@/types/navigation';

export function CheckoutScreen({ route, navigation }: RootScreenProps<'Checkout'>): ReactNode {
  const { venueId, leftOut = [] } = route.params;
  const visit = useVisit(venueId);
  const balance = useBalance();
  const showToast = useToast();

  function openTracking({ order, earlier }: Paid): void {
    if (earlier) {
      showToast({
        tone: 'blue',
        title: 'Your earlier order went through',
        body: 'You were charged once. Anything that you added since is still in your cart.',
      });
    }
    // Back to an earlier round's tracking if there is one, so that rounds do not pile up.
    if (navigation.isFocused()) navigation.popTo('Order', { orderId: order.id });
    else showToast({ title: `Order ${order.reference} is placed` });
  }

  return (
    <Screen
      title="Checkout"
      subtitle={visit?.venue.name}
      pushed
      freshness={balance}
      headerRight={visit && <Pill tag tone="blue" label={visit.table.label} />}
    >
      {visit && <Checkout visit={visit} leftOut={leftOut} onPaid={openTracking} />}
    </Screen>
  );
}
