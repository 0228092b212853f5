import type { BookableNight, Reservation } from '@bluehour/core/api/reservations';
import { LIMITS } from '@bluehour/core/limits';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Footer, ScrollBody } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { FormField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/toasts';
import { useOpenGuestTab } from '@/hooks/navigation';
import { useOnline } from '@/hooks/online';
import { useSaveReservation, useSlots } from '@/hooks/reservations';
import { buzzForSuccess } from '@/services/haptics';
import { describeBooking } from '@/utils/wording';
import { NightPicker } from './NightPicker';
import { SlotGrid } from './SlotGrid';

interface ReserveFormProps {
  venueId: string;
  nights: BookableNight[];
  firstNight: string;
  changing: Reservation | undefined;
}

export function ReserveForm({
  venueId,
  nights,
  firstNight,
  changing,
}: ReserveFormProps): ReactNode {
  const online = useOnline();
  const openTab = useOpenGuestTab();
  const showToast = useToast();
  const savedNote = changing?.note ?? '';
  const { control, setValue } = useForm({
    defaultValues: {
      night: firstNight,
      startsAt: changing?.startsAt ?? '',
      partySize: changing?.partySize ?? 2,
      note: savedNote,
    },
  });
  const [night, picked, partySize, note] = useWatch({
    control,
    name: ['night', 'startsAt', 'partySize', 'note'],
  });
  const slots = useSlots(venueId, night, partySize);
  const save = useSaveReservation(changing?.id);

  // A booking may keep its own time even once that is too near to be offered.
  const keepsOwnTime = picked === changing?.startsAt && night === changing.night;
  const startsAt =
    keepsOwnTime || slots.data?.some((slot) => slot.startsAt === picked && !slot.full)
      ? picked
      : undefined;
  const summary = startsAt ? describeBooking({ startsAt, partySize }) : 'Choose a time';

  // Only after this render, in which the guard on leaving has been lifted.
  const showBookings = useEffectEvent(({ answerBy }: Reservation) => {
    openTab('Bookings', { show: 'upcoming' });
    buzzForSuccess();
    showToast({ title: answerBy ? 'Request sent to the venue' : 'Booking updated', festive: true });
  });
  useEffect(() => {
    if (save.data) showBookings(save.data);
  }, [save.data]);

  return (
    <>
      <ScrollBody>
        {changing?.status === 'confirmed' && (
          <Banner
            tone="blue"
            title="You keep your table while you ask"
            body="A new time or a larger party needs the venue's yes. Until then, and if it says no, your booking stands."
          />
        )}
        <Row>
          <AppText variant="title" heading={2} fill>
            Party size
          </AppText>
          <Stepper
            noun="guest"
            value={partySize}
            min={1}
            max={LIMITS.partySize}
            onStep={(step) => setValue('partySize', partySize + step)}
          />
        </Row>
        <NightPicker nights={nights} value={night} onChange={(date) => setValue('night', date)} />
        <AppText variant="title" heading={2}>
          Time
        </AppText>
        {slots.data ? (
          <SlotGrid
            night={night}
            slots={slots.data}
            value={startsAt}
            onChange={(time) => setValue('startsAt', time)}
          />
        ) : (
          <NotLoaded query={slots} cards={1} />
        )}
        <FormField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="A birthday, a quiet corner, step-free access…"
          multiline
          maxLength={LIMITS.noteLength}
        />
      </ScrollBody>
      <Footer>
        <FailureBanner error={save.error} />
        <AppText
          variant="label"
          color={startsAt && online ? 'heading' : 'muted'}
          centered
          aria-live="polite"
        >
          {online ? summary : 'Reserving needs a connection'}
        </AppText>
        <Button
          label={changing ? 'Save change' : 'Confirm'}
          disabled={!startsAt || !online}
          busy={save.isPending}
          onPress={() => save.mutate({ venueId, startsAt: picked, partySize, note })}
        />
      </Footer>
      <LeaveGuard unsaved={note !== savedNote && !save.isSuccess} />
    </>
  );
}
