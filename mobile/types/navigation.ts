import type { Reservation } from '@bluehour/core/api/reservations';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GuestTabParams = {
  Discover: undefined;
  Bookings: { show?: 'upcoming' | 'past'; reservationId?: string } | undefined;
  Scan: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type StaffTabParams = {
  Queue: { orderId?: string } | undefined;
  Door: { reservationId?: string } | undefined;
  Stock: undefined;
  Takings: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Guest: NavigatorScreenParams<GuestTabParams> | undefined;
  Staff: NavigatorScreenParams<StaffTabParams> | undefined;
  Venue: { venueId: string };
  Reserve: { venueId: string; venueName: string; changing?: Reservation };
  Menu: { venueId: string };
  /** `leftOut` names what "Same again" could not add. */
  Checkout: { venueId: string; leftOut?: string[] };
  Order: { orderId: string };
  Orders: undefined;
  Notices: undefined;
  CheckIn: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
