import { TEST_LOGINS } from '../../logins';
import { html } from '../html';
import { page } from '../page';
import type { Choice } from './issuer';

type SignInForm = Record<string, string>;

const loginButtons = TEST_LOGINS.map(
  ({ email, name, about }) =>
    html`<button class="row" name="login" value="${email}">
      ${name} <small>${email} · ${about}</small>
    </button>`,
);

/** Its forms post back to the address at which it was served. */
export function signInPage(providerName: string): string {
  return page(
    'Test sign-in',
    html`
      <div class="muted">Test sign-in, in place of ${providerName}</div>
      <h1>Choose an account</h1>
      <form method="post">${loginButtons}</form>
      <h2>Or be someone else</h2>
      <form method="post">
        <label for="name">Name</label>
        <input id="name" name="name" autocomplete="off" />
        <label for="email">Email <small>(optional)</small></label>
        <input id="email" name="email" type="email" autocomplete="off" />
        <label class="check"
          ><input name="verified" type="checkbox" checked /> Verified address</label
        >
        <label for="subject">Subject <small>(the address, if left empty)</small></label>
        <input id="subject" name="subject" autocomplete="off" autocapitalize="none" />
        <button class="primary">Continue</button>
        <button name="cancel" value="yes" formnovalidate>Cancel</button>
      </form>
    `,
  );
}

export function refusalPage(reason: string): string {
  return page(
    'Sign-in refused',
    html`
      <h1>Sign-in refused</h1>
      <p>${reason}</p>
      <p>Go back to the app and start again.</p>
    `,
  );
}

export function readSignInForm(form: SignInForm = {}): Choice {
  if (form.cancel) return 'cancel';
  const { login, subject, email, name, verified } = form;
  const testLogin = TEST_LOGINS.find((candidate) => candidate.email === login);
  return testLogin ?? { subject, email, name, emailVerified: Boolean(verified) };
}

export function fillSignInForm(choice: Choice): SignInForm {
  if (choice === 'cancel') return { cancel: 'yes' };
  return {
    subject: choice.subject ?? '',
    email: choice.email ?? '',
    name: choice.name ?? '',
    verified: choice.emailVerified === false ? '' : 'on',
  };
}
