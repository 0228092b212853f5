import type { StaffReservation } from '@bluehour/core/api/reservations';
import { countOf } from '@bluehour/core/count-of';
import { shiftDate, wallDay } from '@bluehour/core/wall-time';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Toolbar } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_PAUSE_MS } from '@/constants/timings';
import { useVenueBook } from '@/hooks/staff-reservations';
import { DoorCard } from './DoorCard';

/** One night's confirmed bookings, searchable by name. */
export function NightBook({
  onTurnAway,
}: {
  onTurnAway(booking: StaffReservation): void;
}): ReactNode {
  const [date, setDate] = useState<string>();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), SEARCH_PAUSE_MS);
  const book = useVenueBook({ show: 'night', date, q: search || undefined });
  const { tonight, items = [] } = book.data ?? {};
  const night = date ?? tonight;
  const guests = items.reduce((sum, { partySize }) => sum + partySize, 0);

  return (
    <>
      <Toolbar>
        <Row>
          <IconButton
            icon="chevron-back"
            ground="quiet"
            label="Previous night"
            onPress={() => setDate(night && shiftDate(night, -1))}
          />
          <Column fill centered aria-live="polite">
            <AppText variant="strong">
              {night && night !== tonight ? wallDay(night) : 'Tonight'}
            </AppText>
            {book.data && !book.isPlaceholderData && (
              <AppText variant="caption">
                {countOf(items.length, 'booking')} · {countOf(guests, 'guest')}
              </AppText>
            )}
          </Column>
          <IconButton
            icon="chevron-forward"
            ground="quiet"
            label="Next night"
            onPress={() => setDate(night && shiftDate(night, 1))}
          />
        </Row>
        <Row>
          <SearchField label="Search by name" value={typed} onChange={setTyped} />
        </Row>
      </Toolbar>
      <PagedList
        query={book}
        topWhen={`${night} ${search}`}
        renderItem={(booking, position) => (
          <DoorCard
            key={booking.id}
            booking={booking}
            position={position}
            isTonight={booking.night === tonight}
            onTurnAway={onTurnAway}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: search ? 'Nobody by that name' : 'No bookings that night',
          hint: 'Use the arrows to look at another night.',
        }}
      />
    </>
  );
}
