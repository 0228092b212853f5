import { randomUUID } from 'node:crypto';

export const TONIGHT = '2027-01-15';
export const NOW = `${TONIGHT}T19:00:00+01:00`;

export const VENUE = {
  id: randomUUID(),
  name: 'The Lantern',
  description: 'Cocktails by candlelight.',
  addressText: '1 Canal Street',
  lat: 48.2,
  lng: 16.37,
  rating: 4.5,
  coverKey: 'cover',
  distanceMetres: 240,
  timeZone: 'Europe/Vienna',
  openingHours: { fri: ['18:00', '02:00'] },
  openNow: true,
  hoursListed: true,
  closesAt: '2027-01-16T02:00:00+01:00',
  opensAt: null,
  photos: [{ id: randomUUID(), imageKey: 'terrace' }],
};

export const TABLE = { id: randomUUID(), venueId: VENUE.id, label: 'T4' };
export const TABLE_QR = 'tbl:LANTERN4';

export const NEGRONI = {
  id: randomUUID(),
  categoryId: randomUUID(),
  name: 'Negroni',
  description: 'Gin, vermouth and bitters.',
  priceMinor: 1200,
  imageKey: 'negroni',
  available: true,
  ageRestricted: true,
  allergens: [],
  dietLabels: [],
  optionGroups: [],
};

export const MENU = {
  venue: VENUE,
  ordering: { paused: false, message: null },
  categories: [{ id: NEGRONI.categoryId, name: 'Cocktails', items: [NEGRONI] }],
};

export const GUEST = {
  id: randomUUID(),
  displayName: 'Fixed Guest',
  phone: null,
  email: 'fixed@bluehour.test',
  avatarKey: null,
  role: 'guest',
  staffVenueId: null,
  staffVenueName: null,
  createdAt: NOW,
};

export const STAFF = {
  ...GUEST,
  displayName: 'Fixed Staff',
  role: 'staff',
  staffVenueId: VENUE.id,
  staffVenueName: VENUE.name,
};

export const ORDER = {
  id: randomUUID(),
  reference: 'K7',
  venueId: VENUE.id,
  venueName: VENUE.name,
  tableId: TABLE.id,
  tableLabel: TABLE.label,
  guestName: GUEST.displayName,
  status: 'placed',
  totalMinor: NEGRONI.priceMinor,
  tipMinor: 0,
  refundedMinor: 0,
  note: null,
  cancelReason: null,
  createdAt: NOW,
  updatedAt: NOW,
  lines: [
    {
      id: randomUUID(),
      menuItemId: NEGRONI.id,
      nameSnapshot: NEGRONI.name,
      unitPriceMinor: NEGRONI.priceMinor,
      qty: 1,
      options: [],
      ageRestricted: true,
      refundedQty: 0,
    },
  ],
  events: [{ status: 'placed', at: NOW, by: 'guest', byName: null }],
  refunds: [],
};

export const BOOKING = {
  id: randomUUID(),
  venueId: VENUE.id,
  venueName: VENUE.name,
  venueAddress: VENUE.addressText,
  venueCoverKey: VENUE.coverKey,
  night: TONIGHT,
  startsAt: `${TONIGHT}T21:00:00+01:00`,
  partySize: 4,
  note: null,
  status: 'confirmed',
  statusReason: null,
  change: null,
  changeRefusal: null,
  answerBy: null,
  checkInCode: 'ABCDE23456',
  arrivedAt: null,
  createdAt: NOW,
  guestName: GUEST.displayName,
  guestPhone: null,
  load: null,
};

export const BOOKING_REQUEST = {
  ...BOOKING,
  id: randomUUID(),
  status: 'pending',
  answerBy: BOOKING.startsAt,
  checkInCode: null,
};

export const NOTICE = {
  id: randomUUID(),
  kind: 'reservation',
  subjectId: BOOKING.id,
  title: 'Booking confirmed',
  body: 'See you at 21:00.',
  read: true,
  createdAt: NOW,
};

export const TAKINGS = {
  nights: [
    { night: TONIGHT, orders: 3, salesMinor: 3600, tipsMinor: 0, refundsMinor: 0, netMinor: 3600 },
  ],
  bestSellers: { tonight: [{ name: NEGRONI.name, qty: 3, salesMinor: 3600 }], week: [] },
};
