import { z } from 'zod';
import type { CardPayment, CardPaymentState } from './card-processor';

export const CHECKOUT_SECONDS = 900;

/** An odd value in a field that we can do without must not hide the payment. */
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const paymentSchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
  amount_received: orNull(z.int()),
  connector: orNull(z.string()),
  created: orNull(instant),
  expires_on: orNull(instant),
  payment_link: orNull(z.object({ link: z.url({ protocol: /^https?$/ }) })),
});

export type HyperswitchPayment = z.infer<typeof paymentSchema>;

interface Policy {
  allowTestConnectors: boolean;
  now: () => Date;
}

// These accept test cards and move no money, yet ordinary builds of Hyperswitch include them.
const TEST_CONNECTOR = /^(phonypay|fauxpay|pretendpay|.*_test)$/;

export function toCardPayment(payment: HyperswitchPayment, policy: Policy): CardPayment {
  return {
    reference: payment.payment_id,
    state: stateOf(payment, policy),
    amountMinor: payment.amount,
    receivedMinor: payment.amount_received,
    currency: payment.currency,
    checkoutUrl: payment.payment_link?.link ?? null,
  };
}

function stateOf(payment: HyperswitchPayment, policy: Policy): CardPaymentState {
  switch (payment.status) {
    case 'requires_payment_method':
    case 'requires_confirmation':
      return hasExpired(payment, policy.now()) ? 'abandoned' : 'unpaid';
    case 'requires_customer_action':
    case 'requires_merchant_action':
    case 'processing':
      return 'in_progress';
    case 'succeeded':
      return TEST_CONNECTOR.test(payment.connector ?? '') && !policy.allowTestConnectors
        ? 'needs_review'
        : 'paid';
    case 'failed':
    case 'cancelled':
    case 'expired':
      return 'failed';
    case 'cancelled_post_capture':
      return 'reversed';
    default:
      // Uncaptured, partly captured, conflicted, under review, or newer than this adapter.
      return 'needs_review';
  }
}

function hasExpired({ created, expires_on }: HyperswitchPayment, now: Date): boolean {
  const expiresAt = expires_on ?? (created === null ? null : created + CHECKOUT_SECONDS * 1000);
  return expiresAt !== null && expiresAt <= now.getTime();
}
