import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useQueueBell, useScreenKeptAwake } from '@/hooks/shift-alerts';
import { useOrderQueue } from '@/hooks/staff-orders';
import { useVenueBook } from '@/hooks/staff-reservations';
import type { StaffTabParams } from '@/types/navigation';
import { ProfileTab } from './profile/ProfileTab';
import { DoorTab } from './staff/DoorTab';
import { QueueTab } from './staff/QueueTab';
import { StockTab } from './staff/StockTab';
import { TakingsTab } from './staff/TakingsTab';
import { renderTabScene, tabOptions, useTabBarLook } from './tab-options';

const Tab = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs(): ReactNode {
  const queue = useOrderQueue();
  const requests = useVenueBook({ show: 'requests' }).data?.items.length;
  const newOrders = queue.data?.filter(({ status }) => status === 'placed').length;
  const look = useTabBarLook();
  useQueueBell(queue);
  useScreenKeptAwake();

  return (
    <Tab.Navigator screenOptions={look} screenLayout={renderTabScene}>
      <Tab.Screen
        name="Queue"
        component={QueueTab}
        options={tabOptions('Orders', 'receipt', newOrders)}
      />
      <Tab.Screen
        name="Door"
        component={DoorTab}
        options={tabOptions('Bookings', 'calendar', requests)}
      />
      <Tab.Screen name="Stock" component={StockTab} options={tabOptions('Menu', 'wine')} />
      <Tab.Screen
        name="Takings"
        component={TakingsTab}
        options={tabOptions('Takings', 'stats-chart')}
      />
      <Tab.Screen name="Profile" options={tabOptions('Profile', 'person')}>
        {() => <ProfileTab mode="Staff" />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
