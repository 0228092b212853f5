import { z } from 'zod';
import { LIMITS } from '../limits';
import { RESERVATION_STATUSES } from '../reservation-status';
import type { EndpointTable } from './endpoint';
import { byId, id, instant, night, note, pageOf, pageQuery, text } from './fields';

const status = z.enum(RESERVATION_STATUSES);
const partySize = z
  .int()
  .min(1, 'A party has at least one guest')
  .max(LIMITS.partySize, `A party has at most ${LIMITS.partySize} guests`);
const wish = z.object({ startsAt: instant, partySize });

/** Its times carry the venue's offset. */
const reservation = wish.extend({
  id,
  venueId: id,
  venueName: z.string(),
  venueAddress: z.string(),
  venueCoverKey: z.string().nullable(),
  night,
  note: z.string().nullable(),
  status,
  /** Why the venue declined or cancelled it. */
  statusReason: z.string().nullable(),
  /** A new time or larger party that staff have yet to answer. The booking stands meanwhile. */
  change: wish.extend({ night }).nullable(),
  /** Why the latest change was not made. */
  changeRefusal: z.string().nullable(),
  /** When the request, or its change, lapses unanswered. */
  answerBy: instant.nullable(),
  /** Shown to the guest alone, while the booking is confirmed. */
  checkInCode: z.string().nullable(),
  arrivedAt: instant.nullable(),
  createdAt: instant,
});
export type Reservation = z.infer<typeof reservation>;

const staffReservation = reservation.extend({
  guestName: z.string().nullable(),
  guestPhone: z.string().nullable(),
  /** For a request: the most seats that other bookings hold during its stay. */
  load: z.object({ held: z.int(), seats: z.int() }).nullable(),
});
export type StaffReservation = z.infer<typeof staffReservation>;

const slot = z.object({ startsAt: instant, full: z.boolean() });
export type Slot = z.infer<typeof slot>;

const bookableNight = z.object({ date: night, hasSlots: z.boolean() });
export type BookableNight = z.infer<typeof bookableNight>;

export const reservationEndpoints = {
  'GET /venues/:id/nights': {
    summary: "The nights that can be booked, starting with the venue's tonight",
    access: 'account',
    params: byId,
    reply: pageOf(bookableNight),
  },
  'GET /venues/:id/slots': {
    summary: "One night's slots, and which of them cannot fit the party",
    access: 'account',
    params: byId,
    query: z.object({
      date: night,
      partySize: z.coerce.number<number>().pipe(partySize).default(1),
    }),
    reply: pageOf(slot),
  },
  'POST /reservations': {
    summary: 'Ask for a table',
    access: 'account',
    idempotent: true,
    body: wish.extend({ venueId: id, note }),
    reply: reservation,
    status: 201,
  },
  'GET /reservations': {
    summary: "The caller's bookings: upcoming ones soonest first, otherwise latest first",
    access: 'account',
    query: pageQuery.extend({ show: z.enum(['all', 'upcoming', 'past']).default('all') }),
    reply: pageOf(reservation),
  },
  'GET /reservations/:id': {
    summary: 'One booking',
    access: 'account',
    params: byId,
    reply: reservation,
  },
  'PATCH /reservations/:id': {
    summary: 'Change a booking. Once confirmed, a new time or larger party is a request to staff',
    access: 'account',
    params: byId,
    body: wish.partial().extend({ note }),
    reply: reservation,
  },
  'POST /reservations/:id/cancel': {
    summary: 'Cancel a booking, up to its start',
    access: 'account',
    params: byId,
    reply: reservation,
  },
  'GET /staff/reservations': {
    summary:
      'Live bookings, those awaiting an answer, or the book for one night (tonight by default)',
    access: 'staff',
    query: pageQuery.extend({
      show: z.enum(['live', 'requests', 'night']).default('live'),
      date: night.optional(),
      q: text(LIMITS.searchLength).optional(),
    }),
    reply: pageOf(staffReservation).extend({ tonight: night }),
  },
  'GET /staff/reservations/:id': {
    summary: "One of the venue's bookings",
    access: 'staff',
    params: byId,
    reply: staffReservation,
  },
  'POST /staff/reservations/:id/status': {
    summary: 'Answer a request or a change, cancel a booking, or record how it ended',
    access: 'staff',
    params: byId,
    body: z.object({
      status,
      reason: text(LIMITS.reasonLength).nullish(),
      /** The request as staff saw it. If the guest has changed it since, the answer is refused. */
      seen: wish.optional(),
    }),
    reply: staffReservation,
  },
  'POST /staff/reservations/:id/arrival': {
    summary: 'Record that a party has arrived',
    access: 'staff',
    params: byId,
    reply: staffReservation,
  },
  'POST /staff/check-ins': {
    summary: 'Record an arrival from a scanned `bkg:` code',
    access: 'staff',
    body: z.object({ code: z.string() }),
    reply: staffReservation,
  },
} as const satisfies EndpointTable;
