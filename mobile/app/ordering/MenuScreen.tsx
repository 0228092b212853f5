import type { MenuItem } from '@bluehour/core/api/menus';
import { countOf } from '@bluehour/core/count-of';
import { subtotalOf } from '@bluehour/core/pricing';
import { type ReactNode, useState } from 'react';
import { ItemSheet } from '@/components/ordering/ItemSheet';
import { LastRound } from '@/components/ordering/LastRound';
import { MenuList } from '@/components/ordering/MenuList';
import { MenuTile } from '@/components/ordering/MenuTile';
import { OrderingHalt, StillHereQuestion } from '@/components/ordering/TableBanners';
import { Banner } from '@/components/ui/Banner';
import { FloatingAction } from '@/components/ui/FloatingAction';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useMoney } from '@/contexts/currency';
import { useTableLabelAt, useVisit } from '@/hooks/cart';
import { useMenu } from '@/hooks/menus';
import { useAppNavigation, useOpenGuestTab } from '@/hooks/navigation';
import type { RootScreenProps } from '@/types/navigation';
import { itemCountOf } from '@/utils/cart-lines';

/** At a scanned table it takes orders. From anywhere else it is only for reading. */
export function MenuScreen({ route }: RootScreenProps<'Menu'>): ReactNode {
  const { venueId } = route.params;
  const menu = useMenu(venueId);
  const openTab = useOpenGuestTab();
  const tableLabel = useTableLabelAt(venueId);
  const [openItem, setOpenItem] = useState<MenuItem>();
  const atTable = tableLabel !== undefined;

  return (
    <Screen
      title={menu.data?.venue.name ?? 'Menu'}
      pushed
      freshness={menu}
      headerRight={atTable && <Pill tag tone="blue" label={tableLabel} />}
    >
      <MenuList
        query={menu}
        withCards
        renderItem={(item, layout) => (
          <MenuTile
            item={item}
            layout={layout}
            venueId={venueId}
            atTable={atTable}
            onOpen={setOpenItem}
          />
        )}
        header={
          <>
            <OrderingHalt menu={menu.data} />
            {atTable && <StillHereQuestion venueId={venueId} />}
            {atTable ? (
              <LastRound venueId={venueId} />
            ) : (
              <Banner
                tone="blue"
                icon="qr-code"
                title="To order, scan the code on your table"
                link={{ label: 'Scan', onPress: () => openTab('Scan') }}
              />
            )}
          </>
        }
      />
      {atTable && <CartButton venueId={venueId} />}
      {openItem && (
        <ItemSheet
          item={openItem}
          venueId={venueId}
          atTable={atTable}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </Screen>
  );
}

function CartButton({ venueId }: { venueId: string }): ReactNode {
  const navigation = useAppNavigation();
  const money = useMoney();
  const lines = useVisit(venueId)?.lines;
  if (!lines?.length) return null;
  return (
    <FloatingAction
      icon="bag-handle"
      label="View cart"
      detail={`${countOf(itemCountOf(lines), 'item')} · ${money(subtotalOf(lines))}`}
      onPress={() => navigation.navigate('Checkout', { venueId })}
    />
  );
}
