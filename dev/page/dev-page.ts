import { readFileSync } from 'node:fs';
import type { Addresses } from '../addresses';
import { marks } from '../artwork/brand/mark';
import { TEST_LOGINS } from '../logins';
import { DEMO_VENUE } from '../seed/content/venues';
import { RUSH_ORDERS } from '../seed/rush';
import { TEST_CARDS } from '../stand-ins/cards/test-cards';
import { Html, html } from '../stand-ins/html';
import { page } from '../stand-ins/page';
import { acceptanceChecks } from './acceptance-checks';
import { copyable } from './copyable';
import type { LiveParts } from './live-parts';
import type { VenueTables } from './read-tables';
import { tableCode, venueTables } from './table-codes';

interface DevPageContent {
  addresses: Addresses;
  live: LiveParts;
  venues: VenueTables[];
}

const read = (file: string): string => readFileSync(new URL(file, import.meta.url), 'utf8');
const STYLE = new Html(`<style>${read('layout.css')}${read('parts.css')}</style>`);
const SCRIPT = new Html(`<script type="module">${read('browser.js')}</script>`);
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(marks.favicon)}`;

function panel(title: string, hint: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    <p class="muted">${hint}</p>
    ${content}
  </section>`;
}

function appLink(title: string, url: string): Html {
  return html`<a href="${url}" target="_blank"
    ><b>${title}</b><small>${new URL(url).host}</small></a
  >`;
}

function hero({ guestApp, staffApp }: Addresses, firstVenue?: VenueTables): Html {
  return html`<header>
    <div>
      <h1><img src="${LOGO_URL}" alt="" /> Bluehour <span>dev</span></h1>
      <p>
        A whole night out on your machine. Mail, cards, push and sign-in are stand-ins, so nothing
        leaves it. Each link keeps its own sign-in: put the two side by side.
      </p>
      <nav aria-label="The app">
        ${appLink('Open as a guest', guestApp)} ${appLink('Open as staff', staffApp)}
      </nav>
    </div>
    ${firstVenue && html`<div class="table-card"><b>${firstVenue.name}</b>${firstVenue.tables.slice(0, 1).map(tableCode)}</div>`}
  </header>`;
}

const logins = TEST_LOGINS.map(
  ({ name, about, email }) =>
    html`<li>
      <div><b>${name}</b><small>${about}</small></div>
      ${copyable(email)}
    </li>`,
);

const cards = Object.values(TEST_CARDS).map(
  ({ does, number }) =>
    html`<li>
      <div>${does}</div>
      ${copyable(number.replace(/\d{4}\B/g, '$& '))}
    </li>`,
);

export function devPage({ addresses, live, venues }: DevPageContent): string {
  const rows = (items: Html[]): Html =>
    html`<ul class="rows">
      ${items}
    </ul>`;
  const feed = (id: keyof LiveParts): Html =>
    html`<div id="${id}" class="feed" tabindex="0">${live[id]}</div>`;
  const rushForm = html`<form method="post" action="/rush">
    <button class="primary">Start a rush</button><output id="queue">${live.queue}</output>
  </form>`;

  const happenings = [
    panel('Inbox', 'Codes and booking mail, as they arrive.', feed('mails')),
    panel('Push notices', 'What reached a signed-in app, newest first.', feed('notices')),
    panel(
      'Friday night',
      `Puts ${RUSH_ORDERS} orders in the queue at ${DEMO_VENUE.name}.`,
      rushForm,
    ),
  ];
  const props = [
    panel(
      'Test logins',
      'Tap “Continue with Google” and pick one, or sign in by email.',
      rows(logins),
    ),
    panel('Test cards', 'The checkout page offers these with one tap each.', rows(cards)),
  ];
  const reference = [
    panel(
      'Try the twelve acceptance checks',
      'The amounts hold on a freshly seeded database, taken in order.',
      acceptanceChecks,
    ),
    panel(
      'Every table',
      'A closed venue shows its menu but takes no orders.',
      rows(venues.map(venueTables)),
    ),
  ];

  return page(
    'Bluehour dev',
    html`${STYLE} ${hero(addresses, venues[0])}
      <div class="columns">
        <div>${happenings}</div>
        <div>${props}</div>
      </div>
      ${reference} ${SCRIPT}`,
  );
}
