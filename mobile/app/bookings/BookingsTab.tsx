import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ReservationCard } from '@/components/bookings/ReservationCard';
import { ReservationSheet } from '@/components/bookings/ReservationSheet';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useOwnReservations } from '@/hooks/reservations';
import type { GuestTabParams } from '@/types/navigation';

export function BookingsTab({
  route,
  navigation,
}: BottomTabScreenProps<GuestTabParams, 'Bookings'>): ReactNode {
  const { show = 'upcoming', reservationId } = route.params ?? {};
  const bookings = useOwnReservations(show, show === 'upcoming' ? LIVE_POLL_MS : undefined);

  return (
    <Screen title="My bookings" freshness={bookings}>
      <UnderlineTabs
        labels={{ upcoming: 'Upcoming', past: 'Past' }}
        value={show}
        onChange={(next) => navigation.setParams({ show: next })}
      />
      <PagedList
        key={show}
        query={bookings}
        renderItem={(booking) => (
          <ReservationCard
            booking={booking}
            onPress={() => navigation.setParams({ reservationId: booking.id })}
          />
        )}
        empty={{
          icon: 'calendar-outline',
          title: `No ${show} bookings`,
          hint:
            show === 'upcoming'
              ? 'Find a place that you like and reserve a table.'
              : 'Finished, declined and cancelled bookings appear here.',
          action: { label: 'Find a venue', onPress: () => navigation.navigate('Discover') },
        }}
      />
      {reservationId && (
        <ReservationSheet
          key={reservationId}
          id={reservationId}
          listed={bookings.data?.items.find(({ id }) => id === reservationId)}
          onClose={() => navigation.setParams({ reservationId: undefined })}
        />
      )}
    </Screen>
  );
}
