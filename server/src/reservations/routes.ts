import type { reservationEndpoints } from '@bluehour/core/api/reservations';
import type { Caller, Context, StaffCaller } from '../context';
import { onlyPage } from '../db/paging';
import type { Handlers } from '../http/handlers';
import { listNights, listSlots } from './availability';
import { changeReservation } from './change-reservation';
import { checkInByCode, recordArrival } from './check-in';
import { declineUnanswered } from './decline-unanswered';
import {
  atVenue,
  listOwnReservations,
  ofGuest,
  presentToGuest,
  readBooking,
  withId,
} from './read-reservations';
import { requestTable } from './request-table';
import { cancelOwnReservation, setReservationStatus } from './reservation-status';
import { listVenueReservations, readVenueReservation } from './venue-book';

export function reservationRoutes(context: Context): Handlers<typeof reservationEndpoints> {
  // A lapsed request is declined before anyone sees or touches it, whether or not the job has run.
  const forGuest = <Result>(guest: Caller, work: () => Promise<Result>): Promise<Result> =>
    declineUnanswered(context, ofGuest(guest.id)).then(work);
  const forStaff = <Result>(staff: StaffCaller, work: () => Promise<Result>): Promise<Result> =>
    declineUnanswered(context, atVenue(staff.staffVenueId)).then(work);

  return {
    'GET /venues/:id/nights': ({ params }) => listNights(context, params.id).then(onlyPage),
    'GET /venues/:id/slots': ({ caller, params, query }) =>
      listSlots(context, caller.id, params.id, query).then(onlyPage),

    'POST /reservations': ({ caller, body, stamp }) =>
      forGuest(caller, () => requestTable(context, caller.id, body, stamp)),
    'GET /reservations': ({ caller, query }) =>
      forGuest(caller, () => listOwnReservations(context, caller.id, query)),
    'GET /reservations/:id': ({ caller, params }) =>
      forGuest(caller, () =>
        readBooking(context.db, withId(params.id, ofGuest(caller.id))).then(presentToGuest),
      ),
    'PATCH /reservations/:id': ({ caller, params, body }) =>
      forGuest(caller, () => changeReservation(context, caller.id, params.id, body)),
    'POST /reservations/:id/cancel': ({ caller, params }) =>
      forGuest(caller, () => cancelOwnReservation(context, caller.id, params.id)),

    'GET /staff/reservations': ({ caller, query }) =>
      forStaff(caller, () => listVenueReservations(context, caller.staffVenueId, query)),
    'GET /staff/reservations/:id': ({ caller, params }) =>
      forStaff(caller, () => readVenueReservation(context, caller.staffVenueId, params.id)),
    'POST /staff/reservations/:id/status': ({ caller, params, body }) =>
      forStaff(caller, () => setReservationStatus(context, caller.staffVenueId, params.id, body)),
    'POST /staff/reservations/:id/arrival': ({ caller, params }) =>
      recordArrival(context, caller.staffVenueId, params.id),
    'POST /staff/check-ins': ({ caller, body }) =>
      checkInByCode(context, caller.staffVenueId, body.code),
  };
}
