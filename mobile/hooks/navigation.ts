import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { GuestTabParams, RootStackParams } from '@/types/navigation';

export function useAppNavigation(): NavigationProp<RootStackParams> {
  return useNavigation<NavigationProp<RootStackParams>>();
}

/** Goes back to the guest's tabs from anywhere, rather than stacking a second set on top. */
export function useOpenGuestTab(): (
  screen: keyof GuestTabParams,
  params?: GuestTabParams['Bookings'],
) => void {
  const navigation = useAppNavigation();
  return (screen, params) =>
    navigation.navigate('Guest', screen === 'Bookings' ? { screen, params } : { screen }, {
      pop: true,
    });
}
