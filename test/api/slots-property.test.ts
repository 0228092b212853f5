import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDate } from '@bluehour/core/wall-time';
import { slotProblem, slotsOfNight } from '@bluehour/server/reservations/slots';
import { openStateOf } from '@bluehour/server/venues/schedule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/races';
import { awkwardNights, quartersAround, setSchedule } from '../support/schedules';
import { NEARBY_NIGHTS, watchTheClock } from '../support/slot-oracle';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();

// The night itself, or 60 days before, so that both limits cut through it. The server's clock
// ticks on, so it starts a minute past the hour, well clear of the next slot's limit.
const situations = fc
  .tuple(awkwardNights, fc.integer({ min: -24, max: 30 }), fc.constantFrom(0, 2, 2, 59))
  .map(([schedule, hours, daysBefore]) => ({
    schedule,
    now: Date.parse(schedule.night) + hours * HOUR_MS - daysBefore * DAY_MS + MINUTE_MS,
  }));

test('slots, their check and "open now" agree with an independent oracle', () => {
  const agrees = fc.property(situations, ({ schedule, now }) => {
    const oracle = watchTheClock(schedule);
    const moments = quartersAround(schedule.night, 0, 2);
    const slots = NEARBY_NIGHTS.map((days) => oracle.slots(days, now));
    const offered = new Set(slots.flat());

    expect(
      NEARBY_NIGHTS.map((days) =>
        slotsOfNight(schedule, shiftDate(schedule.night, days), new Date(now)),
      ),
    ).toEqual(slots);
    expect(moments.filter((at) => !slotProblem(schedule, at, new Date(now)))).toEqual(
      moments.filter((at) => offered.has(at)),
    );

    const states = moments.map((at) => openStateOf(schedule, new Date(at)));
    const announced = (field) => [...new Set(states.flatMap((state) => state[field] ?? []))];
    expect(states.map(({ openNow }) => openNow)).toEqual(moments.map(oracle.isOpen));
    for (const [field, open] of [
      ['opensAt', true],
      ['closesAt', false],
    ])
      for (const time of announced(field).filter((each) => moments.includes(Date.parse(each))))
        expect(oracle.isOpen(Date.parse(time)), `${field} ${time}`).toBe(open);
  });
  fc.assert(agrees, { seed: 1, numRuns: 300 });
});

test('the server accepts exactly the slots that it offers', async () => {
  const bar = await stack.venue();

  const acceptsWhatItOffers = fc.asyncProperty(situations, async ({ schedule, now }) => {
    stack.clock.set(now);
    const [guest] = await Promise.all([stack.guest(), setSchedule(stack, bar, schedule)]);
    const oracle = watchTheClock(schedule);

    const nightOfSlot = new Map();
    for (const days of NEARBY_NIGHTS) {
      const date = shiftDate(schedule.night, days);
      const slots = await guest.list(`/venues/${bar.id}/slots?date=${date}`);
      const starts = slots.map(({ startsAt }) => Date.parse(startsAt));
      expect(starts).toEqual(oracle.slots(days, now));
      for (const start of starts) nightOfSlot.set(start, date);
    }

    // Where a run of slots starts or ends, and a spread of the times between.
    const isAtAnEdge = (at) =>
      [-30, 30].some(
        (minutes) => nightOfSlot.get(at) !== nightOfSlot.get(at + minutes * MINUTE_MS),
      );
    const tried = quartersAround(schedule.night, 0, 2).filter(
      (at, index) => isAtAnEdge(at) || index % 23 === 0,
    );
    for (const at of tried) {
      const startsAt = new Date(at).toISOString();
      const reply = await guest.reserve(bar, startsAt);
      expect(reply.body.night ?? outcomeOf(reply), startsAt).toBe(
        nightOfSlot.get(at) ?? 'slot_unavailable',
      );
      await stack.sql('delete from reservations');
    }
  });
  await fc.assert(acceptsWhatItOffers, { seed: 2, numRuns: 25, endOnFailure: true });
});
