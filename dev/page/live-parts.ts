import { countOf } from '@bluehour/core/count-of';
import type { Executor } from '@bluehour/server/db/database';
import { orderIsOpen, orders, venues } from '@bluehour/server/db/schema/index';
import { and, eq, inArray } from 'drizzle-orm';
import { DEMO_VENUE } from '../seed/content/venues';
import { isCrowdAddress } from '../seed/people';
import { signInCodeOf } from '../sign-in-code';
import { html, type Html } from '../stand-ins/html';
import type { PushNotice } from '../stand-ins/push/gateway';
import type { ReceivedMail, StandIns } from '../stand-ins/start-stand-ins';
import { copyable } from './copyable';

/** The parts that browser.js keeps fresh, by the id of the element that holds each. */
export type LiveParts = Record<'mails' | 'notices' | 'queue', Html>;

const MAX_SHOWN = 20;

function feed<Entry>(entries: Entry[], show: (entry: Entry) => Html, whenEmpty: string): Html {
  if (entries.length === 0) return html`<p class="empty">${whenEmpty}</p>`;
  const newestFirst = entries.slice(-MAX_SHOWN).reverse();
  return html`<ul class="rows">
    ${newestFirst.map(show)}
  </ul>`;
}

function download({ filename, contentType, content }: ReceivedMail['attachments'][number]): Html {
  const url = `data:${contentType};base64,${Buffer.from(content).toString('base64')}`;
  return html`<a download="${filename}" href="${url}">${filename}</a>`;
}

function showMail(mail: ReceivedMail): Html {
  const code = signInCodeOf(mail);
  return html`<li>
    <details>
      <summary>
        <b>${mail.subject}</b
        ><small>${mail.to} · ${mail.receivedAt.toLocaleTimeString('en-GB')}</small>
      </summary>
      <pre>${mail.text}</pre>
    </details>
    ${code && html`<span class="code">${copyable(code)}</span>`} ${mail.attachments.map(download)}
  </li>`;
}

function showNotice({ title, body }: PushNotice): Html {
  return html`<li>
    <div><b>${title}</b><small>${body}</small></div>
  </li>`;
}

export async function readLiveParts(db: Executor, { inbox, push }: StandIns): Promise<LiveParts> {
  const demoVenue = db
    .select({ id: venues.id })
    .from(venues)
    .where(eq(venues.name, DEMO_VENUE.name));
  const open = await db.$count(orders, and(orderIsOpen, inArray(orders.venueId, demoVenue)));
  const mails = inbox.mails.filter(({ to }) => !isCrowdAddress(to));
  return {
    mails: feed(mails, showMail, 'No mail yet. Tap “Email me a code” in the app.'),
    notices: feed(push.notices, showNotice, 'None yet. Place an order or answer a booking.'),
    queue: html`<b>${countOf(open, 'open order')}</b>`,
  };
}
