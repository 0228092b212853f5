import type { StaffReservation } from '@bluehour/core/api/reservations';
import { canMoveReservation } from '@bluehour/core/reservation-status';
import { MINUTE_MS, wallClock } from '@bluehour/core/wall-time';
import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { ReservationParticulars } from '@/components/bookings/ReservationCard';
import { AppText } from '@/components/ui/AppText';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Pill, StatusPill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { useAnswerReservation, useRecordArrival } from '@/hooks/staff-reservations';
import { useHasSettled } from '@/hooks/steady-queue';
import { describeBooking, describeDuration } from '@/utils/wording';

interface DoorCardProps {
  booking: StaffReservation;
  position: number;
  isTonight?: boolean;
  /** Declines a request, or cancels a confirmed booking. Both ask for a reason first. */
  onTurnAway(booking: StaffReservation): void;
}

const URGENT_MS = 20 * MINUTE_MS;

export function DoorCard({ booking, position, isTonight, onTurnAway }: DoorCardProps): ReactNode {
  const now = useNow();
  const online = useOnline();
  const answer = useAnswerReservation(booking);
  const arrival = useRecordArrival();
  const [askingNoShow, setAskingNoShow] = useState(false);
  const resting = !useHasSettled(`${position} ${booking.status}`) || answer.isPending;
  const { guestPhone, status, change, answerBy, arrivedAt, load } = booking;
  const guestName = booking.guestName ?? 'Former guest';
  const expected = isTonight && status === 'confirmed' && !arrivedAt;
  const leftMs = answerBy ? Date.parse(answerBy) - now : 0;

  function listActions(): ButtonProps[] {
    const turnAway = { variant: 'softDanger', onPress: () => onTurnAway(booking) } as const;
    const moveTo = (to: StaffReservation['status']) => ({
      busy: answer.isPending && answer.variables.status === to,
      onPress: () => answer.mutate({ status: to }),
    });
    if (answerBy)
      return [
        { label: 'Decline', ...turnAway },
        { label: 'Confirm', variant: 'money', ...moveTo('confirmed') },
      ];
    if (!canMoveReservation('staff', booking, 'completed', now))
      return status === 'confirmed' ? [{ label: 'Cancel booking', ...turnAway }] : [];
    const completed = { label: 'Completed', variant: 'tinted', ...moveTo('completed') } as const;
    return arrivedAt
      ? [completed]
      : [
          { label: 'No-show', variant: 'softDanger', onPress: () => setAskingNoShow(true) },
          completed,
        ];
  }

  const actions = listActions();
  const who = (
    <Row gap={12}>
      <IconCircle
        name={arrivedAt ? 'checkmark' : 'person'}
        tone={arrivedAt ? 'green' : 'blue'}
        size={44}
      />
      <Column fill>
        <AppText variant="title" numberOfLines={2}>
          {guestName}
        </AppText>
        {expected && (
          <AppText variant="label" color="accent">
            Tap when they arrive
          </AppText>
        )}
        {arrivedAt && (
          <AppText variant="detail" color="green">
            Arrived at {wallClock(arrivedAt)}
          </AppText>
        )}
      </Column>
      <StatusPill status={status} />
    </Row>
  );

  return (
    <Card label={`Booking for ${guestName}`}>
      {expected ? (
        <Touchable
          disabled={arrival.isPending || resting}
          onPress={() => arrival.mutate(booking.id)}
        >
          {who}
        </Touchable>
      ) : (
        who
      )}
      <Hairline />
      <ReservationParticulars booking={booking} />
      {change && (
        <Banner
          tone="blue"
          icon="swap-horizontal"
          title={`Asks for ${describeBooking(change)}`}
          body="If you decline, the booking above stands."
        />
      )}
      {answerBy && (
        <Row wrap>
          <Pill
            icon="hourglass-outline"
            tone={leftMs < URGENT_MS ? 'red' : 'amber'}
            label={`${describeDuration(leftMs)} left to answer`}
          />
          {load && (
            <Pill
              icon="people-outline"
              tone="grey"
              label={`${load.held} of ${load.seats} seats held by others`}
            />
          )}
        </Row>
      )}
      {guestPhone ? (
        <Row>
          <Button
            label={guestPhone}
            spokenLabel={`Call ${guestPhone}`}
            icon="call-outline"
            variant="link"
            compact
            onPress={() => openURL(`tel:${guestPhone.replace(/[^\d+]/g, '')}`).catch(() => {})}
          />
        </Row>
      ) : null}
      <FailureBanner error={answer.error ?? arrival.error} />
      {actions.length > 0 && (
        <Row gap={10}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              compact
              fill
              disabled={!online}
              resting={resting}
            />
          ))}
        </Row>
      )}
      {askingNoShow && status === 'confirmed' && (
        <ConfirmDialog
          title="Mark as a no-show?"
          body={`${guestName} is told, and it cannot be undone.`}
          progress={answer}
          keep={{ label: 'Keep waiting', onPress: () => setAskingNoShow(false) }}
          confirm={{ label: 'Yes, mark it', onPress: () => answer.mutate({ status: 'no_show' }) }}
        />
      )}
    </Card>
  );
}
