import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { MERCHANT } from './cards/merchant';
import { createCardProcessor, type Cards } from './cards/processor';
import { startInbox, type Inbox, type ReceivedMail } from './inbox';
import { createAppleIssuer, type AppleIssuer } from './issuers/apple';
import { createGoogleIssuer } from './issuers/google';
import type { Issuer } from './issuers/issuer';
import { createPushGateway, type PushGateway } from './push/gateway';
import { attachRelay } from './push/relay';

export { TEST_CARDS } from './cards/test-cards';
export type { ReceivedMail };

export interface StandInOptions {
  /** 0 takes any free port. */
  port: number;
  /** Written in URLs and listened on. A phone needs this machine's address on the network. */
  host?: string;
  /** The Bluehour server's PUBLIC_URL, for webhooks and sign-in callbacks. */
  apiUrl: string;
  onMail?: (mail: ReceivedMail) => void;
  /** The card processor's clock. A test that sets the server's clock gives the same one here. */
  now?: () => Date;
}

export interface StandIns {
  url: string;
  /** Nothing is mounted at `/`, which is left for a dev page. */
  app: Express;
  /** The settings that point a Bluehour server at these stand-ins. */
  settings: Record<string, string>;
  inbox: Inbox;
  cards: Cards;
  push: PushGateway;
  issuers: { google: Issuer; apple: AppleIssuer };
  stop(): Promise<void>;
}

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const { host = '127.0.0.1', apiUrl, now = () => new Date() } = options;
  const app = express();
  const server = createServer(app);
  const relay = attachRelay(server);
  await once(server.listen(options.port, host === 'localhost' ? '127.0.0.1' : host), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

  const mail = await startInbox(options.onMail);
  const processor = createCardProcessor({
    url: `${url}/cards`,
    webhookUrl: `${apiUrl}/webhooks/card`,
    now,
  });
  const gateway = createPushGateway(relay.deliver);
  const google = createGoogleIssuer(`${url}/issuers/google`, `${apiUrl}/auth/oidc/google/callback`);
  const apple = createAppleIssuer(`${url}/issuers/apple`, `${apiUrl}/auth/oidc/apple/callback`);

  app.use('/cards', processor.router);
  app.use('/push', gateway.router);
  app.use('/issuers/google', google.router);
  app.use('/issuers/apple', apple.router);

  return {
    url,
    app,
    settings: {
      SMTP_URL: mail.url,
      MAIL_FROM: 'Bluehour <hello@bluehour.test>',
      CARD_API_URL: `${url}/cards`,
      CARD_API_KEY: MERCHANT.apiKey,
      CARD_WEBHOOK_KEY: MERCHANT.webhookKey,
      PUSH_GATEWAY_URL: `${url}/push`,
      OIDC_PROVIDERS: JSON.stringify([google.options, apple.options]),
    },
    inbox: mail.inbox,
    cards: processor.cards,
    push: gateway.push,
    issuers: { google: google.issuer, apple: apple.issuer },
    async stop() {
      processor.stop();
      const closed = Promise.all([relay.close(), mail.stop()]);
      server.closeAllConnections();
      await closed;
    },
  };
}
