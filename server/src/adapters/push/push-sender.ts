export interface PushMessage {
  id: string;
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  /** What the notice is about, so that a tap can open it. */
  subject: { kind: string; id: string };
}

export type PushOutcome =
  /** The gateway took it and reported no failure, which is no proof of delivery. */
  | 'sent'
  /** The device no longer has the app: forget the token. */
  | 'token_gone'
  /** Sending it again cannot help, but the token may still be good. */
  | 'rejected'
  | 'retry';

export interface PushSender {
  /** Never rejects: a dead or hanging gateway is 'retry' within five seconds. */
  send(message: PushMessage): Promise<PushOutcome>;
}
