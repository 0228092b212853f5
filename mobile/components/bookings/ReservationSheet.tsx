import type { Reservation } from '@bluehour/core/api/reservations';
import { canMoveReservation } from '@bluehour/core/reservation-status';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Sheet } from '@/components/ui/Sheet';
import { useAppNavigation } from '@/hooks/navigation';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { useCancelReservation, useReservation } from '@/hooks/reservations';
import { describeBooking } from '@/utils/wording';
import { CheckInPass } from './CheckInPass';
import { ReservationSummary } from './ReservationCard';

interface ReservationSheetProps {
  id: string;
  listed: Reservation | undefined;
  onClose(): void;
}

export function ReservationSheet({ id, listed, onClose }: ReservationSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const online = useOnline();
  const now = useNow();
  const query = useReservation(id, listed);
  const cancel = useCancelReservation(id);
  const [asking, setAsking] = useState(false);
  const booking = query.data;

  if (!booking) {
    return (
      <Sheet title="Your booking" onClose={onClose}>
        <NotLoaded query={query} cards={1} />
      </Sheet>
    );
  }

  const { venueId, venueName, checkInCode, arrivedAt } = booking;
  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };

  return (
    <Sheet title="Your booking" done={cancel.isSuccess} onClose={onClose}>
      <Column gap={12}>
        <ReservationSummary booking={booking} />
      </Column>
      {checkInCode && !arrivedAt && <CheckInPass code={checkInCode} />}
      <Column gap={4}>
        {canMoveReservation('guest', booking, 'cancelled', now) && (
          <Row gap={10}>
            <Button
              label="Change"
              variant="tinted"
              compact
              fill
              disabled={!online}
              onPress={leaveFor(() =>
                navigation.navigate('Reserve', {
                  venueId,
                  venueName,
                  changing: { ...booking, ...booking.change },
                }),
              )}
            />
            <Button
              label="Cancel booking"
              variant="softDanger"
              compact
              fill
              disabled={!online}
              onPress={() => setAsking(true)}
            />
          </Row>
        )}
        <Button
          label="View venue"
          variant="link"
          compact
          onPress={leaveFor(() => navigation.navigate('Venue', { venueId }))}
        />
      </Column>
      {asking && !cancel.isSuccess && (
        <ConfirmDialog
          title="Cancel this booking?"
          body={`${venueName}\n${describeBooking(booking)}`}
          progress={cancel}
          keep={{ label: 'Keep it', onPress: () => setAsking(false) }}
          confirm={{ label: 'Yes, cancel', onPress: cancel.mutate }}
        />
      )}
    </Sheet>
  );
}
