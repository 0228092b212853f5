import type { Menu } from '@bluehour/core/api/menus';
import { describeOpenState, takesOrders } from '@bluehour/core/open-state';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/session';
import { useTableNeedsConfirming, useTableLabelAt } from '@/hooks/cart';
import { useOpenGuestTab } from '@/hooks/navigation';
import { useNow } from '@/hooks/now';
import { serverNow } from '@/services/server-clock';

/** Why this venue takes no orders right now, if it does not. */
export function OrderingHalt({ menu }: { menu: Menu | undefined }): ReactNode {
  const now = useNow();
  if (menu && !takesOrders(menu.venue)) {
    return (
      <Banner
        tone="amber"
        icon="moon"
        title="Closed, so not taking orders"
        body={describeOpenState(menu.venue, now)}
      />
    );
  }
  return (
    menu?.ordering.paused && (
      <Banner
        tone="amber"
        icon="pause-circle"
        title="Ordering is paused"
        body={menu.ordering.message ?? 'The bar will be back shortly.'}
      />
    )
  );
}

export function StillHereQuestion({ venueId }: { venueId: string }): ReactNode {
  const { visits } = useSession();
  const openTab = useOpenGuestTab();
  const tableLabel = useTableLabelAt(venueId);
  const needsConfirming = useTableNeedsConfirming(venueId);
  const scan = { label: 'Scan my table', onPress: () => openTab('Scan') };

  if (!tableLabel) {
    return (
      <Banner
        tone="amber"
        icon="qr-code"
        title="Scan your table to order"
        body="Your cart will be waiting."
        actions={[scan]}
      />
    );
  }
  const confirm = {
    label: 'Yes, still here',
    onPress: () => visits.update(venueId, { confirmedAt: serverNow() }),
  };
  return (
    needsConfirming && (
      <Banner
        tone="amber"
        icon="location"
        title={`Still at ${tableLabel}?`}
        actions={[confirm, scan]}
      />
    )
  );
}
