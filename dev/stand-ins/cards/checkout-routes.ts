import express, { Router, type Response } from 'express';
import { cardFormPage, challengePage, statusPage, unknownLinkPage } from './checkout-pages';
import { MERCHANT, sign } from './merchant';
import type { Payment, Payments } from './payments';

type Form = Record<string, unknown>;

/** The pages behind a payment link. Their forms post back to the link itself. */
export function checkoutRoutes(payments: Payments): Router {
  async function takeCard(payment: Payment, form: Form, response: Response) {
    const typed = String(form.number ?? '');
    const number = typed.replace(/[\s-]/g, '');
    if (!/^\d{12,19}$/.test(number)) {
      return response.send(cardFormPage(payment, { typed, error: 'Enter 12 to 19 digits.' }));
    }
    await payments.charge(payment, number);
    if (payment.status === 'requires_customer_action') return response.send(challengePage(payment));
    response.redirect(303, returnUrl(payment).href);
  }

  async function takeChallenge(payment: Payment, form: Form, response: Response) {
    if (form.challenge === 'approve') await payments.approve(payment);
    else await payments.decline(payment, '3-D Secure was refused');
    response.redirect(303, signedReturnUrl(payment).href);
  }

  return Router().all(`/${MERCHANT.id}/:id`, express.urlencoded(), (request, response) => {
    const payment = payments.find(String(request.params.id));
    if (!payment?.payment_link) return response.status(404).send(unknownLinkPage());

    response.set('cache-control', 'no-store');
    const form: Form | undefined = request.body;
    if (form?.challenge && payment.status === 'requires_customer_action') {
      return takeChallenge(payment, form, response);
    }
    if (!payments.takesCards(payment)) return response.send(statusPage(payment));
    return form ? takeCard(payment, form, response) : response.send(cardFormPage(payment));
  });
}

function returnUrl({ return_url, payment_id, status }: Payment): URL {
  const url = new URL(return_url ?? '');
  url.searchParams.set('payment_id', payment_id);
  url.searchParams.set('status', status);
  return url;
}

/** After 3-D Secure it is the router that redirects, and it says more than the page does. */
function signedReturnUrl(payment: Payment): URL {
  const url = returnUrl(payment);
  const query = url.searchParams;
  query.set('payment_intent_client_secret', payment.client_secret);
  query.set('amount', String(payment.amount));
  query.set('manual_retry_allowed', 'false');
  query.sort();
  query.set('signature', sign([...query].map((pair) => pair.join('=')).join('&')));
  query.set('signature_algorithm', 'HMAC-SHA512');
  return url;
}
