/** Every bound that a form and the server both enforce. */
export const LIMITS = {
  displayNameLength: 50,
  emailLength: 254,
  signInCodeDigits: 6,
  avatarPixels: 512,
  avatarBytes: 2 * 1024 * 1024,
  favourites: 200,
  searchLength: 100,
  noteLength: 200,
  reasonLength: 200,
  partySize: 20,
  lineQuantity: 20,
  cartLines: 50,
  optionsPerLine: 20,
  requestBytes: 64 * 1024,
  pageSize: 20,
  staffPageSize: 200,
  /** No price or total may pass this, which keeps every sum inside a 32-bit column. */
  amountMinor: 1_000_000_000,
} as const;

export const BOOKING_RULES = {
  slotMinutes: 30,
  leadMinutes: 30,
  horizonDays: 60,
  answerMinutes: 120,
  reminderMinutes: 120,
} as const;

export const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~.-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/i;
export const PHONE_PATTERN = /^\+?(?:[ ()./-]{0,3}\d){5,20}$/;
