import { randomUUID } from 'node:crypto';
import { BoundedMap } from '../bounded';
import type { CreateRequest } from './create-request';
import { MERCHANT } from './merchant';
import { findTestCard } from './test-cards';
import type { Announce, WebhookAnswer } from './webhooks';

const EVENT_OF_STATUS = {
  requires_payment_method: null,
  requires_confirmation: null,
  requires_customer_action: 'action_required',
  requires_merchant_action: 'action_required',
  processing: 'payment_processing',
  succeeded: 'payment_succeeded',
  failed: 'payment_failed',
  cancelled: 'payment_cancelled',
  expired: 'payment_expired',
  cancelled_post_capture: 'payment_cancelled_post_capture',
  requires_capture: 'payment_authorized',
  partially_captured: 'payment_captured',
  partially_captured_and_capturable: 'payment_captured',
  partially_captured_and_processing: 'payment_processing',
  partially_authorized_and_requires_capture: 'payment_partially_authorized',
  conflicted: 'action_required',
  review: 'action_required',
};

export type PaymentStatus = keyof typeof EVENT_OF_STATUS;

/** Kept in the shape in which it is sent. */
export interface Payment {
  payment_id: string;
  merchant_id: string;
  profile_id: string;
  status: PaymentStatus;
  amount: number;
  amount_received: number | null;
  currency: string;
  connector: string | null;
  client_secret: string;
  description: string | null;
  return_url: string | null;
  error_code: string | null;
  error_message: string | null;
  created: Date;
  updated: Date;
  expires_on: Date;
  payment_link: { link: string; secure_link: null; payment_link_id: string } | null;
}

export type Payments = ReturnType<typeof createPayments>;

interface PaymentsOptions {
  url: string;
  now: () => Date;
  announce: Announce;
  holdsProcessing: () => boolean;
}

export function createPayments({ url, now, announce, holdsProcessing }: PaymentsOptions) {
  const byId = new BoundedMap<Payment>(50_000);

  function create(request: CreateRequest): Payment {
    const id = request.payment_id;
    const link = `${url}/payment_link/${MERCHANT.id}/${id}?locale=en`;
    const payment: Payment = {
      payment_id: id,
      merchant_id: MERCHANT.id,
      profile_id: MERCHANT.profileId,
      status: 'requires_payment_method',
      amount: request.amount,
      amount_received: null,
      currency: request.currency,
      connector: null,
      client_secret: `${id}_secret_${randomUUID()}`,
      description: request.description ?? null,
      return_url: request.return_url ?? null,
      error_code: null,
      error_message: null,
      created: now(),
      updated: now(),
      expires_on: new Date(now().getTime() + request.session_expiry * 1000),
      payment_link: request.payment_link
        ? { link, secure_link: null, payment_link_id: `plink_${randomUUID()}` }
        : null,
    };
    byId.set(id, payment);
    return payment;
  }

  /** The payment changes at once; the promise is for its webhook. */
  async function move(
    payment: Payment,
    status: PaymentStatus,
    changes: Partial<Payment> = {},
  ): Promise<WebhookAnswer> {
    if (status === 'succeeded') {
      payment.amount_received = changes.amount ?? payment.amount;
      payment.connector ??= MERCHANT.connector;
    }
    Object.assign(
      payment,
      { status, updated: now(), error_code: null, error_message: null },
      changes,
    );
    const type = EVENT_OF_STATUS[status];
    if (!type) return null;
    const object = { ...payment, payment_link: null };
    return announce(payment.payment_id, type, { type: 'payment_details', object });
  }

  function approve(payment: Payment): Promise<WebhookAnswer> {
    return move(payment, holdsProcessing() ? 'processing' : 'succeeded');
  }

  function decline(payment: Payment, reason: string, code = 'DC_08'): Promise<WebhookAnswer> {
    return move(payment, 'failed', { error_code: code, error_message: reason });
  }

  function charge(payment: Payment, cardNumber: string): Promise<WebhookAnswer> {
    payment.connector = MERCHANT.connector;
    const card = findTestCard(cardNumber);
    if (!card) return decline(payment, 'Card not supported', 'DC_04');
    if (card.status === 'failed') return decline(payment, card.does);
    return card.status === 'succeeded' ? approve(payment) : move(payment, card.status);
  }

  /** Expiry only disables the page: the status stays as it is, and no event is sent. */
  function takesCards(payment: Payment): boolean {
    return payment.status === 'requires_payment_method' && now() < payment.expires_on;
  }

  return { find: (id: string) => byId.get(id), create, move, approve, decline, charge, takesCards };
}
