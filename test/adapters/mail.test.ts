import { once } from 'node:events';
import { createServer } from 'node:net';
import { inspect } from 'node:util';
import { createSmtpMailer } from '@bluehour/server/adapters/mail/smtp-mailer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { standInsForTest } from './stand-ins';

const to = 'guest30@bluehour.test';

async function setUp(options) {
  const { settings, inbox } = await standInsForTest(options);
  return { inbox, mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }) };
}

test('a mail arrives with its text and calendar file', async () => {
  const onMail = vi.fn();
  const { inbox, mailer } = await setUp({ onMail });
  const calendar = {
    filename: 'booking.ics',
    content: 'BEGIN:VCALENDAR\r\nX-BAR:Café\r\nEND:VCALENDAR\r\n',
  };
  const arrival = inbox.nextMail(to);

  await mailer.send({ to, subject: 'Café Zürich', text: 'Table for 4 at 20:00 €', calendar });

  const mail = await arrival;
  expect(mail.subject).toBe('Café Zürich');
  expect(mail.text).toContain('Table for 4 at 20:00 €');
  expect(mail.attachments).toEqual([{ ...calendar, contentType: 'text/calendar' }]);
  expect(onMail).toHaveBeenCalledExactlyOnceWith(mail);
});

test('the inbox hands out each mail once, the oldest match first', async () => {
  const { inbox, mailer } = await setUp();
  for (const subject of ['Code 1', 'Receipt', 'Code 2'])
    await mailer.send({ to, subject, text: '-' });

  expect((await inbox.nextMail(to, { subject: /Receipt/ })).subject).toBe('Receipt');
  expect((await inbox.nextMail(to)).subject).toBe('Code 1');
  expect((await inbox.nextMail(to.toUpperCase())).subject).toBe('Code 2');
  await expect(inbox.nextMail(to, { timeoutMs: 20 })).rejects.toThrow('No mail');
});

test('a list of addresses does not become several recipients', async () => {
  const { inbox, mailer } = await setUp();
  await mailer
    .send({ to: `other@bluehour.test, ${to}`, subject: 'Code', text: '-' })
    .catch(() => {});
  expect(inbox.mails.map((mail) => mail.to)).not.toContain(to);
});

test('a refusal is reported without the address, and the next mail goes out', async () => {
  const { inbox, mailer } = await setUp();
  inbox.down = true;
  const error = await mailer.send({ to, subject: 'Lost', text: '-' }).catch((reason) => reason);
  expect(error.message).toContain('451');
  expect(inspect(error)).not.toContain('guest30');

  inbox.down = false;
  await mailer.send({ to, subject: 'Sent', text: '-' });
  expect(inbox.mails.map((mail) => mail.subject)).toEqual(['Sent']);
});

test('a mail server that never greets is given up on', { timeout: 15_000 }, async () => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => void silent.close());
  const mailer = createSmtpMailer({ url: `smtp://127.0.0.1:${silent.address().port}`, from: to });
  await expect(mailer.send({ to, subject: 'Code', text: '-' })).rejects.toThrow('ETIMEDOUT');
});
