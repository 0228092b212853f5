import { sign } from '../../dev/stand-ins/cards/merchant';

/** A new guest who has opened a checkout for 20.00. */
export async function leaveTopUpPending(stack) {
  const guest = await stack.guest();
  return { guest, cards: stack.standIns.cards, reference: await guest.startTopUp(2000) };
}

/** A top-up's status, and the alert that it holds for the operator. */
export async function topUpState(stack, reference) {
  const [row] = await stack.sql(
    'select status, alert from wallet_transactions where provider_ref = $1',
    [reference],
  );
  return row;
}

/** The least that the processor says in an event. */
export function cardEvent(reference, status, amount) {
  const object = {
    payment_id: reference,
    status,
    amount,
    amount_received: amount,
    currency: 'EUR',
  };
  return JSON.stringify({ content: { type: 'payment_details', object } });
}

export const postEvent = (stack, event, signature = sign(event)) =>
  stack.nobody.post('/webhooks/card', Buffer.from(event), {
    headers: { 'Content-Type': 'application/json', 'X-Webhook-Signature-512': signature },
  });
