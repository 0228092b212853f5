import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { OpenOrderBar } from '@/components/ordering/OpenOrderBar';
import { useSession } from '@/contexts/session';
import { useFavourites } from '@/hooks/favourites';
import { useOrderHistory } from '@/hooks/orders';
import { useOwnReservations } from '@/hooks/reservations';
import { useBalance, useTransactions } from '@/hooks/wallet';
import type { GuestTabParams, RootScreenProps } from '@/types/navigation';
import { BookingsTab } from './bookings/BookingsTab';
import { DiscoverTab } from './discover/DiscoverTab';
import { ScanTab } from './ordering/ScanTab';
import { ProfileTab } from './profile/ProfileTab';
import { renderTabScene, tabOptions, useTabBarLook } from './tab-options';
import { WalletTab } from './wallet/WalletTab';

const Tab = createBottomTabNavigator<GuestTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <OpenOrderBar />
      <BottomTabBar {...props} />
    </>
  );
}

/** Loads what the other tabs show, so that it is there offline even if they were never opened. */
function OfflineStock(): null {
  useBalance();
  useTransactions();
  useOwnReservations('upcoming');
  useOwnReservations('past');
  useFavourites();
  useOrderHistory();
  return null;
}

export function GuestTabs({ navigation }: RootScreenProps<'Guest'>): ReactNode {
  const { visits } = useSession();
  const look = useTabBarLook();

  // If the app was killed in the middle of a payment, finding out what became of it comes first.
  useEffect(() => {
    const unsettled = Object.values(visits.read()).find(
      (visit) => visit.payment?.outcome === 'unknown',
    );
    if (unsettled) navigation.navigate('Checkout', { venueId: unsettled.venue.id });
  }, [visits, navigation]);

  return (
    <>
      <Tab.Navigator screenOptions={look} screenLayout={renderTabScene} tabBar={renderTabBar}>
        <Tab.Screen
          name="Discover"
          component={DiscoverTab}
          options={tabOptions('Discover', 'compass')}
        />
        <Tab.Screen
          name="Bookings"
          component={BookingsTab}
          options={tabOptions('Bookings', 'calendar')}
        />
        <Tab.Screen name="Scan" component={ScanTab} options={tabOptions('Scan', 'qr-code')} />
        <Tab.Screen name="Wallet" component={WalletTab} options={tabOptions('Wallet', 'wallet')} />
        <Tab.Screen name="Profile" options={tabOptions('Profile', 'person')}>
          {() => <ProfileTab mode="Guest" />}
        </Tab.Screen>
      </Tab.Navigator>
      <OfflineStock />
    </>
  );
}
