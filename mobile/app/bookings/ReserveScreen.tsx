import { BOOKING_RULES } from '@bluehour/core/limits';
import type { ReactNode } from 'react';
import { ReserveForm } from '@/components/bookings/ReserveForm';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useNights } from '@/hooks/reservations';
import type { RootScreenProps } from '@/types/navigation';

export function ReserveScreen({ route }: RootScreenProps<'Reserve'>): ReactNode {
  const { venueId, venueName, changing } = route.params;
  const nights = useNights(venueId);
  const firstNight = changing?.night ?? nights.data?.find(({ hasSlots }) => hasSlots)?.date;

  return (
    <Screen title={changing ? 'Change booking' : 'Reserve a table'} subtitle={venueName} pushed>
      {nights.data && firstNight ? (
        <ReserveForm
          venueId={venueId}
          nights={nights.data}
          firstNight={firstNight}
          changing={changing}
        />
      ) : (
        <ScrollBody>
          {nights.data ? (
            <StateMessage
              icon="calendar-outline"
              title="No tables to book"
              hint={`${venueName} lists no opening hours in the next ${BOOKING_RULES.horizonDays} days.`}
            />
          ) : (
            <NotLoaded query={nights} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
