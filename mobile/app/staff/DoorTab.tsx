import type { StaffReservation } from '@bluehour/core/api/reservations';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { DoorCard } from '@/components/staff/DoorCard';
import { NightBook } from '@/components/staff/NightBook';
import { TurnAwaySheet } from '@/components/staff/TurnAwaySheet';
import { Button } from '@/components/ui/Button';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnProfile } from '@/hooks/profile';
import { useVenueBook, useVenueReservation } from '@/hooks/staff-reservations';
import type { StaffTabParams } from '@/types/navigation';

export function DoorTab({
  route,
  navigation,
}: BottomTabScreenProps<StaffTabParams, 'Door'>): ReactNode {
  const { navigate } = useAppNavigation();
  const { staffVenueName } = useOwnProfile();
  const requests = useVenueBook({ show: 'requests' });
  const [view, setView] = useState<'requests' | 'night'>('requests');
  const [turningAway, setTurningAway] = useState<StaffReservation>();
  const noticedId = route.params?.reservationId;
  const waiting = requests.data?.items.length;

  return (
    <Screen
      title="Bookings"
      subtitle={staffVenueName}
      freshness={requests}
      headerRight={
        <Button
          label="Check in"
          icon="qr-code"
          variant="tinted"
          compact
          onPress={() => navigate('CheckIn')}
        />
      }
    >
      <UnderlineTabs
        labels={{ requests: waiting ? `Requests (${waiting})` : 'Requests', night: 'By night' }}
        value={view}
        onChange={setView}
      />
      {view === 'night' ? (
        <NightBook onTurnAway={setTurningAway} />
      ) : (
        <PagedList
          query={requests}
          renderItem={(booking, position) => (
            <DoorCard
              key={booking.id}
              booking={booking}
              position={position}
              onTurnAway={setTurningAway}
            />
          )}
          empty={{
            icon: 'calendar-outline',
            title: 'No requests waiting',
            hint: 'A new request appears here as soon as a guest sends it.',
          }}
        />
      )}
      {turningAway ? (
        <TurnAwaySheet booking={turningAway} onClose={() => setTurningAway(undefined)} />
      ) : (
        noticedId && (
          <NoticedBooking
            key={noticedId}
            id={noticedId}
            onTurnAway={setTurningAway}
            onClose={() => navigation.setParams({ reservationId: undefined })}
          />
        )
      )}
    </Screen>
  );
}

/** The booking that a tapped notice is about. */
function NoticedBooking({
  id,
  onTurnAway,
  onClose,
}: {
  id: string;
  onTurnAway(booking: StaffReservation): void;
  onClose(): void;
}): ReactNode {
  const query = useVenueReservation(id);
  return (
    <Sheet title="Booking" onClose={onClose}>
      {query.data ? (
        <DoorCard booking={query.data} position={0} onTurnAway={onTurnAway} />
      ) : (
        <NotLoaded query={query} cards={1} />
      )}
    </Sheet>
  );
}
