import { html } from '../html';
import { page } from '../page';
import type { Payment, PaymentStatus } from './payments';
import { TEST_CARDS } from './test-cards';

const STATUS_TITLES: Partial<Record<PaymentStatus, string>> = {
  requires_payment_method: 'This link has expired',
  expired: 'This link has expired',
  succeeded: 'Payment complete',
  failed: 'Payment failed',
  cancelled: 'Payment cancelled',
};

function amountOf({ amount, currency }: Payment): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.format(amount / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}

const testCardButtons = Object.values(TEST_CARDS).map(
  ({ number, does }) =>
    html`<button class="row" name="number" value="${number}">
      ${does} <small>${number.replace(/\d{4}\B/g, '$& ')}</small>
    </button>`,
);

export function cardFormPage(payment: Payment, mistake?: { typed: string; error: string }): string {
  return page(
    'Test checkout',
    html`
      <div class="muted">${payment.description ?? 'Amount due'}</div>
      <h1>${amountOf(payment)}</h1>
      <form method="post">
        <label for="number">Card number</label>
        <input
          id="number"
          name="number"
          value="${mistake?.typed}"
          inputmode="numeric"
          autocomplete="off"
          aria-invalid="${mistake ? 'true' : 'false'}"
          aria-describedby="error"
          required
        />
        <p id="error" class="error" role="alert">${mistake?.error}</p>
        <button class="primary">Pay ${amountOf(payment)}</button>
      </form>
      <h2>Test cards</h2>
      <p class="muted">This checkout moves no money. Tap a card to use it.</p>
      <form method="post">${testCardButtons}</form>
    `,
  );
}

export function challengePage(payment: Payment): string {
  return page(
    '3-D Secure',
    html`
      <div class="muted">Test bank</div>
      <h1>3-D Secure</h1>
      <p>Do you approve this charge of ${amountOf(payment)}?</p>
      <form method="post">
        <button class="primary" name="challenge" value="approve">Approve</button>
        <button name="challenge" value="refuse">Refuse</button>
      </form>
    `,
  );
}

export function statusPage(payment: Payment): string {
  const title = STATUS_TITLES[payment.status] ?? 'Payment in progress';
  return page(
    title,
    html`
      <div class="muted">${amountOf(payment)}</div>
      <h1>${title}</h1>
      ${payment.error_message && html`<p>${payment.error_message}.</p>`}
      <p>You can close this page and go back to the app.</p>
    `,
  );
}

export function unknownLinkPage(): string {
  return page(
    'Unknown link',
    html`
      <h1>Unknown link</h1>
      <p>Go back to the app and start a new top-up.</p>
    `,
  );
}
