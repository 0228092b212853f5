import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { CardProcessor, CheckoutRequest } from './card-processor';
import { createHyperswitchApi, hasCode, parseJson } from './hyperswitch-api';
import { CHECKOUT_SECONDS, paymentSchema, toCardPayment } from './hyperswitch-payment';

export interface HyperswitchOptions {
  apiUrl: string;
  apiKey: string;
  /** The profile's `payment_response_hash_key`. */
  webhookKey: string;
  profileId?: string;
  allowTestConnectors: boolean;
  now: () => Date;
}

// For a whole operation, retries included, so that the app hears of a failure before it gives up.
const PATIENCE_MS = 7_000;

const DUPLICATE_ID = 'HE_01';
const NOT_FOUND = 'HE_02';
const WRONG_STATE = 'IR_16';

const eventSchema = z.object({
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('payment_details'), object: paymentSchema }),
    z.object({ type: z.literal('dispute_details'), object: z.object({ payment_id: z.string() }) }),
  ]),
});

const newDeadline = () => performance.now() + PATIENCE_MS;
const pathOf = (reference: string) => `/payments/${encodeURIComponent(reference)}`;

/** Speaks version 1 of the API of a self-hosted Hyperswitch. */
export function createHyperswitch(options: HyperswitchOptions): CardProcessor {
  const send = createHyperswitchApi(options);

  const retrieve = (reference: string, deadline: number) =>
    send({ path: `${pathOf(reference)}?force_sync=true`, deadline });

  return {
    // The documented length is 30. Whoever knows a reference can open its checkout.
    newReference: () => `top_${randomBytes(13).toString('hex')}`,

    async openCheckout(request) {
      const deadline = newDeadline();
      const body = checkoutBody(request, options.profileId);
      const payment = await send({ path: '/payments', body, deadline }).catch((error: unknown) => {
        if (hasCode(error, DUPLICATE_ID)) return retrieve(request.reference, deadline);
        throw error;
      });
      if (payment.amount !== request.amountMinor || payment.currency !== request.currency) {
        throw new Error('The card processor holds another amount or currency for this reference');
      }
      return toCardPayment(payment, options);
    },

    async findPayment(reference) {
      try {
        return toCardPayment(await retrieve(reference, newDeadline()), options);
      } catch (error) {
        if (hasCode(error, NOT_FOUND)) return null;
        throw error;
      }
    },

    async cancelPayment(reference) {
      const deadline = newDeadline();
      const body = { cancellation_reason: 'abandoned' };
      try {
        await send({ path: `${pathOf(reference)}/cancel`, body, deadline });
      } catch (error) {
        if (!hasCode(error, WRONG_STATE)) throw error;
        // A second cancel is refused with the same code as the cancel of a paid payment.
        const { state } = toCardPayment(await retrieve(reference, deadline), options);
        if (state !== 'failed') throw error;
      }
    },

    // The timestamp is not checked: a retry, up to a day later, repeats the original bytes.
    readEvent(body, headers) {
      if (!isSigned(body, headers['x-webhook-signature-512'], options.webhookKey)) {
        return { kind: 'forged' };
      }
      const content = eventSchema.safeParse(parseJson(body.toString())).data?.content;
      if (!content) return { kind: 'other' };
      return content.type === 'payment_details'
        ? { kind: 'payment', payment: toCardPayment(content.object, options) }
        : { kind: 'dispute', reference: content.object.payment_id };
    },
  };
}

function checkoutBody(request: CheckoutRequest, profileId: string | undefined): object {
  return {
    payment_id: request.reference,
    amount: request.amountMinor,
    currency: request.currency,
    profile_id: profileId,
    payment_link: true,
    confirm: false,
    capture_method: 'automatic',
    authentication_type: 'three_ds',
    allowed_payment_method_types: ['credit', 'debit'],
    session_expiry: CHECKOUT_SECONDS,
    return_url: request.returnUrl,
    description: 'Wallet top-up',
    payment_link_config: {
      seller_name: 'Bluehour',
      display_sdk_only: true,
      skip_status_screen: true,
    },
  };
}

function isSigned(body: Buffer, signature: unknown, key: string): boolean {
  if (typeof signature !== 'string' || !/^[0-9a-f]{128}$/.test(signature)) return false;
  const expected = createHmac('sha512', key).update(body).digest();
  return timingSafeEqual(expected, Buffer.from(signature, 'hex'));
}
