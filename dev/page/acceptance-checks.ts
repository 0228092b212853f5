import { DEMO_TABLE, DEMO_VENUE, EVENING_VENUE, TINY_VENUE } from '../seed/content/venues';
import { testLogin } from '../seed/people';
import { html, type Html } from '../stand-ins/html';

interface Check {
  title: string;
  /** Words in [brackets] are tabs and buttons. */
  steps: string;
  outcome: string;
}

const staff = testLogin('staff').name;

const CHECKS: Check[] = [
  {
    title: 'New account',
    steps:
      'Enter any new address, tap [Email me a code] and type the code from the inbox above. Open [Wallet].',
    outcome: 'It shows 0.00 and “No transactions yet”.',
  },
  {
    title: 'Top up',
    steps:
      'With that empty wallet, tap [Top up], then [Top up €20.00 by card], and pick the card marked [Succeeds].',
    outcome: 'The balance is 20.00, with one succeeded top-up.',
  },
  {
    title: 'Declined card',
    steps: 'With another new account, top up the same way, but pick the card marked [Declined].',
    outcome: 'The balance stays at 0.00, with a failed entry.',
  },
  {
    title: 'Favourite',
    steps: 'In [Discover], open a venue and tap its heart. Reload the page and open [Profile].',
    outcome: 'The venue is among your favourites.',
  },
  {
    title: 'Reserve',
    steps: `Open ${EVENING_VENUE.name} (18:00–02:00) and tap [Reserve]. Pick tomorrow at 20:00 for 4, then [Confirm]. To see a full slot, try ${TINY_VENUE.name} next Friday at 20:00.`,
    outcome: '17:00 is not offered, and Bookings lists yours as pending.',
  },
  {
    title: 'Booking answer',
    steps: `[Reserve] at ${DEMO_VENUE.name}. In the staff window, as ${staff}, open [Bookings] and tap [Confirm].`,
    outcome: 'The guest gets a push notice, and the booking reads confirmed.',
  },
  {
    title: 'Scan',
    steps: `In [Scan], show the camera the QR code above, or enter ${DEMO_TABLE.qrCode} as the table code (with the camera on, tap [Type the code] first) and tap [Continue]. Go back and try a made-up code.`,
    outcome: `The menu opens at ${DEMO_TABLE.label}. The other gives “Code not recognised”.`,
  },
  {
    title: 'Low balance',
    steps: `As ${testLogin('guest10').name}, open table ${DEMO_TABLE.qrCode}, add the 12.00 Negroni and tap [View cart].`,
    outcome: 'Pay is disabled, and Top up is offered beside the balance.',
  },
  {
    title: 'Pay',
    steps: `As ${testLogin('guest30').name}, add the same Negroni, tap [View cart], then [Pay].`,
    outcome: 'Tracking shows placed, and the balance is 18.00.',
  },
  {
    title: 'Tracking',
    steps: `Keep tracking open. As ${staff}, in [Orders], tap [Accept], then [Start preparing]. [Mark served] ends the story.`,
    outcome: 'The guest sees preparing within 5 seconds.',
  },
  {
    title: 'Staff cancel',
    steps: `Order another Negroni with [Same again] and [Pay]. As ${staff}, tap [Accept], then [Cancel], pick a reason and tap [Cancel and refund].`,
    outcome: 'The guest’s balance rises by 12.00, with a refund entry.',
  },
  {
    title: 'Offline',
    steps: 'Open [Wallet]. In the browser’s developer tools, set Network to Offline.',
    outcome: 'The balance stays under an “Offline” banner, and Top up is disabled.',
  },
];

function showCheck({ title, steps, outcome }: Check): Html {
  const marked = steps
    .split(/[[\]]/)
    .map((words, index) => (index % 2 ? html`<b>${words}</b>` : words));
  return html`<li>
    <h3>${title}</h3>
    <p>${marked}</p>
    <p class="outcome">${outcome}</p>
  </li>`;
}

export const acceptanceChecks = html`<ol class="checks">
  ${CHECKS.map(showCheck)}
</ol>`;
