import { randomUUID } from 'node:crypto';
import { bodyOf, createClient } from './client';

export const uniqueEmail = () => `guest-${randomUUID().slice(0, 8)}@bluehour.test`;

/** Makes accounts the way real ones come to be: a mailed code, and card top-ups. */
export function createPeople({ url, standIns, sql, onReply = undefined }) {
  const clientFor = (token?, serverUrl = url) => createClient(serverUrl, token, onReply);
  const nobody = clientFor();

  async function codeSentTo(email) {
    const mail = await standIns.inbox.nextMail(email, { subject: /\d{6}/ });
    return /\d{6}/.exec(mail.subject)[0];
  }

  async function signIn(email) {
    const { challengeId } = await bodyOf(nobody.post('/auth/email/start', { email }));
    const code = await codeSentTo(email);
    const { token, profile } = await bodyOf(
      nobody.post('/auth/email/verify', { challengeId, code }),
    );
    const client = clientFor(token);

    /** Leaves a top-up pending, and returns the processor's reference for it. */
    async function startTopUp(amountMinor) {
      const { checkoutUrl } = await bodyOf(client.post('/wallet/topups', { amountMinor }));
      return standIns.cards.referenceOf(checkoutUrl);
    }

    return {
      ...client,
      token,
      email,
      id: profile.id,
      balance: async () => (await bodyOf(client.get('/wallet'))).balanceMinor,
      startTopUp,
      topUp: async (amountMinor) => standIns.cards.pay(await startTopUp(amountMinor)),
      reserve: (venue, startsAt, more = {}, options?) =>
        client.post(
          '/reservations',
          { venueId: venue.id, startsAt, partySize: 2, ...more },
          options,
        ),
    };
  }

  async function guest({ balance = 0, email = uniqueEmail(), name = '' } = {}) {
    const person = await signIn(email);
    if (balance) await person.topUp(balance);
    if (name) await bodyOf(person.patch('/me', { displayName: name }));
    return person;
  }

  async function staff(venue, options?) {
    const person = await guest(options);
    await sql(`update profiles set role = 'staff', staff_venue_id = $1 where id = $2`, [
      venue.id,
      person.id,
    ]);
    return person;
  }

  return { clientFor, nobody, codeSentTo, signIn, guest, staff };
}
