export const RESERVATION_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** These hold seats, and count toward the one booking a night. */
export const LIVE_RESERVATION_STATUSES: readonly ReservationStatus[] = ['pending', 'confirmed'];

interface ReservationMove {
  by: 'guest' | 'staff';
  from: ReservationStatus;
  to: ReservationStatus;
  only?: 'before' | 'after';
}

/** The server's checks and the app's buttons both derive from this table. `only` is about the start. */
const RESERVATION_MOVES: readonly ReservationMove[] = [
  { by: 'guest', from: 'pending', to: 'cancelled', only: 'before' },
  { by: 'guest', from: 'confirmed', to: 'cancelled', only: 'before' },
  { by: 'staff', from: 'pending', to: 'confirmed' },
  { by: 'staff', from: 'pending', to: 'declined' },
  { by: 'staff', from: 'confirmed', to: 'cancelled' },
  { by: 'staff', from: 'confirmed', to: 'completed', only: 'after' },
  { by: 'staff', from: 'confirmed', to: 'no_show', only: 'after' },
];

export function findReservationMove(
  by: ReservationMove['by'],
  from: ReservationStatus,
  to: ReservationStatus,
): ReservationMove | undefined {
  return RESERVATION_MOVES.find((move) => move.by === by && move.from === from && move.to === to);
}

export function canMoveReservation(
  by: ReservationMove['by'],
  booking: { status: ReservationStatus; startsAt: Date | string },
  to: ReservationStatus,
  nowMs: number,
): boolean {
  const move = findReservationMove(by, booking.status, to);
  const moment = nowMs < new Date(booking.startsAt).getTime() ? 'before' : 'after';
  return move !== undefined && (move.only ?? moment) === moment;
}
