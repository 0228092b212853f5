import type { ReactNode } from 'react';
import { Checkout } from '@/components/ordering/Checkout';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useVisit } from '@/hooks/cart';
import { useBalance } from '@/hooks/wallet';
import type { RootScreenProps } from '@/types/navigation';

export function CheckoutScreen({ route }: RootScreenProps<'Checkout'>): ReactNode {
  const { venueId, leftOut = [] } = route.params;
  const visit = useVisit(venueId);
  const balance = useBalance();

  return (
    <Screen
      title="Checkout"
      subtitle={visit?.venue.name}
      pushed
      freshness={balance}
      headerRight={visit && <Pill tag tone="blue" label={visit.table.label} />}
    >
      {visit && <Checkout visit={visit} leftOut={leftOut} />}
    </Screen>
  );
}
