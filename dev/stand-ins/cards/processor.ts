import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { hangUpWhileDown } from '../outage';
import { apiRoutes } from './api-routes';
import { checkoutRoutes } from './checkout-routes';
import { createPayments, type Payment, type PaymentStatus } from './payments';
import { TEST_CARDS } from './test-cards';
import { createWebhooks, type WebhookAnswer, type WebhookControls } from './webhooks';

type Reported = Partial<Pick<Payment, 'amount' | 'amount_received' | 'currency' | 'connector'>>;

/** Each promise resolves once the first attempt at the webhook is answered. */
export interface Cards {
  down: boolean;
  /** While set, a good card leaves its payment `processing`, until `setStatus` ends it. */
  holdProcessing: boolean;
  /** This many of the next payments are created, but their callers are not told. */
  createRepliesToLose: number;
  webhooks: WebhookControls;
  referenceOf(checkoutUrl: string): string;
  payment(reference: string): Payment;
  /** Fills in the checkout, with a good card unless another is given. */
  pay(reference: string, cardNumber?: string): Promise<WebhookAnswer>;
  /** Any move, such as failed to succeeded, optionally with another amount or currency. */
  setStatus(reference: string, status: PaymentStatus, reported?: Reported): Promise<WebhookAnswer>;
  dispute(reference: string): Promise<WebhookAnswer>;
  expireSession(reference: string): void;
}

/** Hyperswitch, as far as a wallet top-up meets it. */
export function createCardProcessor(options: { url: string; webhookUrl: string; now: () => Date }) {
  const { url, webhookUrl, now } = options;
  const { controls, announce, stop } = createWebhooks(webhookUrl, now);
  const holdsProcessing = () => cards.holdProcessing;
  const payments = createPayments({ url, now, announce, holdsProcessing });

  const cards: Cards = {
    down: false,
    holdProcessing: false,
    createRepliesToLose: 0,
    webhooks: controls,
    referenceOf: (checkoutUrl) => new URL(checkoutUrl).pathname.replace(/.*\//, ''),
    payment(reference) {
      const payment = payments.find(reference);
      if (!payment) throw new Error(`The card processor has no payment ${reference}`);
      return payment;
    },
    async pay(reference, cardNumber = TEST_CARDS.succeeds.number) {
      const payment = cards.payment(reference);
      if (!payments.takesCards(payment)) throw new Error(`The checkout of ${reference} is closed`);
      return payments.charge(payment, cardNumber);
    },
    async setStatus(reference, status, reported) {
      return payments.move(cards.payment(reference), status, reported);
    },
    async dispute(reference) {
      const { amount, currency } = cards.payment(reference);
      const object = {
        dispute_id: `dp_${randomUUID()}`,
        payment_id: reference,
        dispute_status: 'dispute_opened',
        amount: String(amount),
        currency,
      };
      return announce(reference, 'dispute_opened', { type: 'dispute_details', object });
    },
    expireSession(reference) {
      // In the past by any clock that a test may have given the server.
      cards.payment(reference).expires_on = new Date(0);
    },
  };

  const router = Router().use(hangUpWhileDown(cards));
  router.use('/payments', apiRoutes(payments, cards));
  router.use('/payment_link', checkoutRoutes(payments));

  return { cards, router, stop };
}
