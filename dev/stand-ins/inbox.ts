import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { pushBounded } from './bounded';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | null;
  attachments: { filename: string; contentType: string; content: string }[];
  receivedAt: Date;
}

export interface Inbox {
  /** Oldest first. */
  mails: ReceivedMail[];
  /** While set, every recipient is refused. */
  down: boolean;
  /** Takes the oldest unread match, or waits for one. */
  nextMail(to: string, options?: { subject?: RegExp; timeoutMs?: number }): Promise<ReceivedMail>;
}

const MAX_MAILS = 2_000;

export async function startInbox(onMail?: (mail: ReceivedMail) => void) {
  const read = new WeakSet<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  function takeUnread(to: string, subject: RegExp): ReceivedMail | undefined {
    const address = to.toLowerCase();
    const match = inbox.mails.find(
      (mail) => !read.has(mail) && mail.to.toLowerCase() === address && mail.subject.match(subject),
    );
    if (match) read.add(match);
    return match;
  }

  const inbox: Inbox = {
    mails: [],
    down: false,
    async nextMail(to, { subject = /.*/, timeoutMs = 10_000 } = {}) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        const mail = takeUnread(to, subject);
        if (mail) return mail;
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No mail matching ${subject} reached ${to} within ${timeoutMs} ms`);
        });
      }
    },
  };

  function receive(mail: ReceivedMail): void {
    pushBounded(inbox.mails, mail, MAX_MAILS);
    arrivals.emit('mail');
    onMail?.(mail);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    // Real servers quote the address in a refusal too.
    onRcptTo({ address }, _session, done) {
      if (!inbox.down) return done();
      done(Object.assign(new Error(`<${address}>: try again later`), { responseCode: 451 }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then((parsed) =>
          envelope.rcptTo.forEach(({ address }) => receive(toMail(address, parsed))),
        )
        .then(() => done(), done);
    },
  });
  // A sender that is killed in the middle of a mail must not take the inbox with it.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    inbox,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

function toMail(to: string, parsed: ParsedMail): ReceivedMail {
  return {
    to,
    subject: parsed.subject ?? '',
    text: parsed.text ?? '',
    html: parsed.html || null,
    attachments: parsed.attachments.map(({ filename = '', contentType, content }) => ({
      filename,
      contentType,
      content: content.toString(),
    })),
    receivedAt: new Date(),
  };
}
