export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** An iCalendar file to attach. */
  calendar?: { filename: string; content: string };
}

export interface Mailer {
  /** Rejects with an Error whose message holds no address, so that it is safe to log. */
  send(mail: Mail): Promise<void>;
}
