import { CommonActions, type PartialRoute, type Route } from '@react-navigation/native';
import type { PushNotice } from '@/services/push';
import { useAppNavigation } from './navigation';
import { useOwnProfile } from './profile';

/** Opens what a notice is about, in the mode that it belongs to. */
export function useOpenNotice(): (subject: PushNotice['subject']) => void {
  const navigation = useAppNavigation();
  const isStaff = useOwnProfile().staffVenueId !== null;

  function openTab(mode: 'Guest' | 'Staff', screen: string, params: object): void {
    const route: PartialRoute<Route<string>> = { name: mode, params: { screen, params } };
    navigation.dispatch(({ routes }) =>
      routes[0]?.name === mode
        ? CommonActions.navigate(mode, route.params, { pop: true })
        : CommonActions.reset({ routes: [route] }),
    );
  }

  return ({ kind, id }) => {
    if (kind === 'order') navigation.navigate('Order', { orderId: id });
    if (kind === 'reservation') openTab('Guest', 'Bookings', { reservationId: id });
    if (kind === 'staff_order' && isStaff) openTab('Staff', 'Queue', { orderId: id });
    if (kind === 'staff_reservation' && isStaff) openTab('Staff', 'Door', { reservationId: id });
  };
}
