import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './mailer';

// nodemailer waits for minutes by default, and a guest is waiting for a sign-in code.
const TIMEOUTS_MS = {
  dnsTimeout: 4_000,
  connectionTimeout: 4_000,
  greetingTimeout: 4_000,
  socketTimeout: 8_000,
};

const failureSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

export function createSmtpMailer(options: { url: string; from: string }): Mailer {
  const transport = createTransport(withTimeouts(options.url));

  return {
    async send({ to, subject, text, calendar }) {
      try {
        await transport.sendMail({
          from: options.from,
          // As plain text, an address with a comma in it would be read as several recipients.
          to: { name: '', address: to },
          subject,
          text,
          attachments: calendar && [{ ...calendar, contentType: 'text/calendar; charset=utf-8' }],
        });
      } catch (error) {
        throw withoutAddresses(error);
      }
    },
  };
}

/** Options in the operator's own URL win. */
function withTimeouts(smtpUrl: string): string {
  // The URL parser's own error would quote the password.
  if (!URL.canParse(smtpUrl)) throw new Error('The SMTP address is not a URL');
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** A mail server's reply often quotes the recipient, so only its codes are passed on. */
function withoutAddresses(error: unknown): Error {
  const failure = failureSchema.safeParse(error).data;
  const codes = [failure?.code ?? 'unknown error', failure?.responseCode].filter(Boolean);
  return new Error(`The mail was not sent (${codes.join(' ')})`);
}
