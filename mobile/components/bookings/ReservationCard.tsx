import type { Reservation } from '@bluehour/core/api/reservations';
import { countOf } from '@bluehour/core/count-of';
import { canMoveReservation } from '@bluehour/core/reservation-status';
import { wallClock, wallDateOf, wallDay } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Thumbnail } from '@/components/ui/Picture';
import { StatusPill } from '@/components/ui/Pill';
import type { ToneName } from '@/constants/palette';
import { useNow } from '@/hooks/now';
import { describeBooking } from '@/utils/wording';

/** What the guest most needs to know beyond the status. */
function remarkOn(booking: Reservation): { text: string; tone: ToneName } | null {
  const { status, statusReason, change, changeRefusal, answerBy, arrivedAt } = booking;
  if (statusReason) return { tone: 'red', text: statusReason };
  if (change) return { tone: 'amber', text: `Change requested: ${describeBooking(change)}` };
  if (answerBy) return { tone: 'amber', text: `The venue will answer by ${wallClock(answerBy)}` };
  if (status !== 'confirmed') return null;
  if (arrivedAt) return { tone: 'green', text: `Checked in at ${wallClock(arrivedAt)}` };
  return changeRefusal ? { tone: 'red', text: `Your change was not made: ${changeRefusal}` } : null;
}

function Particular({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap={6}>
      <Icon name={icon} size={16} color="accent" />
      <AppText variant="label">{text}</AppText>
    </Row>
  );
}

/** When, how many and the note, as both guest and staff see them. */
export function ReservationParticulars({ booking }: { booking: Reservation }): ReactNode {
  const { startsAt, night, partySize, note } = booking;
  const afterMidnight = startsAt.startsWith(night) ? '' : ` (${wallDateOf(night).weekday} night)`;
  return (
    <>
      <Row wrap style={{ columnGap: 16 }}>
        <Particular icon="calendar-outline" text={wallDay(startsAt)} />
        <Particular icon="time-outline" text={wallClock(startsAt) + afterMidnight} />
        <Particular icon="people-outline" text={countOf(partySize, 'guest')} />
      </Row>
      {note ? (
        <AppText variant="detail" color="violet">
          “{note}”
        </AppText>
      ) : null}
    </>
  );
}

export function ReservationSummary({ booking }: { booking: Reservation }): ReactNode {
  const remark = remarkOn(booking);
  return (
    <>
      <Row gap={12}>
        <Thumbnail imageKey={booking.venueCoverKey} size={48} round />
        <Column fill>
          <AppText variant="strong" numberOfLines={2}>
            {booking.venueName}
          </AppText>
          <Row>
            <AppText variant="detail" fill numberOfLines={2}>
              {booking.venueAddress}
            </AppText>
            <StatusPill status={booking.status} />
          </Row>
        </Column>
      </Row>
      <Hairline />
      <ReservationParticulars booking={booking} />
      {remark && (
        <AppText variant="detail" color={remark.tone}>
          {remark.text}
        </AppText>
      )}
    </>
  );
}

export function ReservationCard({
  booking,
  onPress,
}: {
  booking: Reservation;
  onPress(): void;
}): ReactNode {
  const changeable = canMoveReservation('guest', booking, 'cancelled', useNow());
  const hasCode = booking.checkInCode !== null && !booking.arrivedAt;
  return (
    <Card onPress={onPress}>
      <ReservationSummary booking={booking} />
      {(changeable || hasCode) && (
        <Row>
          <AppText variant="label" color="accent" fill>
            {[hasCode && 'Check-in code', changeable && 'Change or cancel']
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <Icon name="chevron-forward" size={18} color="accent" />
        </Row>
      )}
    </Card>
  );
}
