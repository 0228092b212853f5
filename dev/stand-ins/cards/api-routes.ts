import express, { Router } from 'express';
import { readCreateRequest } from './create-request';
import { MERCHANT } from './merchant';
import type { Payment, Payments, PaymentStatus } from './payments';
import { answerRefusal, Refusal } from './refusal';

const TOO_LATE_TO_CANCEL: PaymentStatus[] = [
  'failed',
  'succeeded',
  'cancelled',
  'processing',
  'requires_merchant_action',
  'review',
];

export function apiRoutes(payments: Payments, faults: { createRepliesToLose: number }): Router {
  function existing(id: string): Payment {
    const payment = payments.find(id);
    if (!payment) throw new Refusal(404, 'HE_02', 'Payment does not exist in our records');
    return payment;
  }

  const router = Router();

  router.use((request, _response, next) => {
    if (request.get('api-key') === MERCHANT.apiKey) return next();
    throw new Refusal(401, 'IR_01', 'API key not provided or invalid API key used');
  });
  router.use(express.json());

  router.post('/', (request, response) => {
    const wanted = readCreateRequest(request.body);
    if (payments.find(wanted.payment_id)) {
      throw new Refusal(400, 'HE_01', `The payment ${wanted.payment_id} already exists`);
    }
    const payment = payments.create(wanted);
    if (faults.createRepliesToLose > 0) {
      faults.createRepliesToLose--;
      request.socket.destroy();
    } else {
      response.json(payment);
    }
  });

  router.get('/:id', (request, response) => {
    response.json(existing(request.params.id));
  });

  router.post('/:id/cancel', (request, response) => {
    if (!request.body) throw new Refusal(400, 'IR_06', 'A JSON body is required');
    const payment = existing(request.params.id);
    if (TOO_LATE_TO_CANCEL.includes(payment.status)) {
      throw new Refusal(400, 'IR_16', `You cannot cancel a payment with status ${payment.status}`);
    }
    void payments.move(payment, 'cancelled');
    response.json({ ...payment, payment_link: null });
  });

  return router.use(answerRefusal);
}
