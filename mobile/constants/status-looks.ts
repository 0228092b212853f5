import type { WalletTransaction } from '@bluehour/core/api/wallet';
import type { OrderStatus } from '@bluehour/core/order-status';
import type { ReservationStatus } from '@bluehour/core/reservation-status';
import type { ToneName } from './palette';

export type AnyStatus = OrderStatus | ReservationStatus | WalletTransaction['status'];

export const STATUS_LOOKS: Record<AnyStatus, { label: string; tone: ToneName }> = {
  pending: { label: 'Pending', tone: 'amber' },
  placed: { label: 'Placed', tone: 'amber' },
  accepted: { label: 'Accepted', tone: 'blue' },
  preparing: { label: 'Preparing', tone: 'violet' },
  served: { label: 'Served', tone: 'green' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  succeeded: { label: 'Succeeded', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  cancelled: { label: 'Cancelled', tone: 'red' },
  failed: { label: 'Failed', tone: 'red' },
  no_show: { label: 'No-show', tone: 'red' },
  completed: { label: 'Completed', tone: 'grey' },
};
