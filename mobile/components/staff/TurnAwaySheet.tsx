import type { StaffReservation } from '@bluehour/core/api/reservations';
import type { ReactNode } from 'react';
import { useAnswerReservation } from '@/hooks/staff-reservations';
import { describeBooking } from '@/utils/wording';
import { ReasonSheet } from './ReasonSheet';

const PRESETS = ['Fully booked', 'Private event', 'Party too large', 'Closed that night'];

/** Declines what is being asked or, where nothing is, cancels the confirmed booking. */
export function TurnAwaySheet({
  booking,
  onClose,
}: {
  booking: StaffReservation;
  onClose(): void;
}): ReactNode {
  const answer = useAnswerReservation(booking);
  const declining = booking.answerBy !== null;
  const title = declining
    ? `Decline this ${booking.change ? 'change' : 'request'}`
    : 'Cancel this booking';
  return (
    <ReasonSheet
      title={title}
      explanation={`${booking.guestName}\n${describeBooking(booking.change ?? booking)}`}
      presets={PRESETS}
      optional={declining}
      confirmLabel={title}
      progress={answer}
      onConfirm={(reason) =>
        answer.mutate({ status: declining ? 'declined' : 'cancelled', reason })
      }
      onClose={onClose}
    />
  );
}
