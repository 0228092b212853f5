import { z } from 'zod';

/** Every error code, with its HTTP status. Clients branch on the code, never on the message. */
export const ERROR_STATUS = {
  invalid_input: 400,
  not_signed_in: 401,
  not_staff: 403,
  not_found: 404,
  too_large: 413,
  wrong_type: 415,
  key_reused: 422,
  too_often: 429,
  internal: 500,
  unavailable: 503,

  // Accounts
  wrong_code: 400,
  email_taken: 409,
  deletion_blocked: 409,
  favourites_full: 409,

  // Orders and money
  bad_signature: 401,
  menu_changed: 409,
  low_balance: 409,
  venue_closed: 409,
  ordering_paused: 409,
  status_conflict: 409,
  refund_refused: 409,

  // Reservations
  slot_unavailable: 409,
  slot_full: 409,
  already_booked: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
