import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PHONE_WIDTH } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import type { RootStackParams } from '@/types/navigation';
import { ReserveScreen } from './bookings/ReserveScreen';
import { VenueScreen } from './discover/VenueScreen';
import { GuestTabs } from './GuestTabs';
import { NoticesScreen } from './notices/NoticesScreen';
import { CheckoutScreen } from './ordering/CheckoutScreen';
import { MenuScreen } from './ordering/MenuScreen';
import { OrderListScreen } from './ordering/OrderListScreen';
import { TrackingScreen } from './ordering/TrackingScreen';
import { CheckInScreen } from './staff/CheckInScreen';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Staff land in staff mode. When their flag is revoked, its screens go and the guest tabs take over. */
export function RootNavigator({ staffVenueId }: { staffVenueId: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {staffVenueId !== null && (
        <Stack.Group navigationKey={staffVenueId}>
          <Stack.Screen name="Staff" component={StaffTabs} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
        </Stack.Group>
      )}
      <Stack.Group screenOptions={{ contentStyle: styles.phoneColumn }}>
        <Stack.Screen name="Guest" component={GuestTabs} />
        {/* From iOS 26 a swipe anywhere goes back, which would compete with the gallery's. */}
        <Stack.Screen
          name="Venue"
          component={VenueScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Reserve" component={ReserveScreen} />
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Order" component={TrackingScreen} />
        <Stack.Screen name="Orders" component={OrderListScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  phoneColumn: {
    width: '100%',
    maxWidth: PHONE_WIDTH,
    alignSelf: 'center',
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
}));
