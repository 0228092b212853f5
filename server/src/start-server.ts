import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { findCaller } from './accounts/sessions';
import { createHyperswitch } from './adapters/card/hyperswitch';
import { createOidcProvider } from './adapters/identity/oidc-provider';
import { createSmtpMailer } from './adapters/mail/smtp-mailer';
import { openMediaStore } from './adapters/media/drive-store';
import { createGorush } from './adapters/push/gorush';
import { createApp } from './app';
import type { Context, ServerContext } from './context';
import { STATEMENT_TIMEOUT_MS } from './db/database';
import { prepareToDrain } from './drain';
import { createHttpServer } from './http/http-server';
import { startJobs } from './jobs/start-jobs';
import { listenForAnnouncements } from './live/listener';
import { attachSockets } from './live/sockets';
import { startPushLoop } from './notices/push-loop';
import { openContext } from './open-context';
import type { ServerSettings } from './settings';

export interface RunningServer {
  context: ServerContext;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop(): Promise<void>;
}

async function addAdapters(context: Context, settings: ServerSettings): Promise<ServerContext> {
  return {
    ...context,
    settings,
    media: await openMediaStore(settings),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    cards: createHyperswitch({
      apiUrl: settings.CARD_API_URL,
      apiKey: settings.CARD_API_KEY,
      webhookKey: settings.CARD_WEBHOOK_KEY,
      profileId: settings.CARD_PROFILE_ID,
      allowTestConnectors: settings.CARD_ALLOW_TEST_CONNECTORS,
      now: context.now,
    }),
    identityProviders: settings.OIDC_PROVIDERS.map((provider) =>
      createOidcProvider(provider, `${settings.PUBLIC_URL}/auth/oidc/${provider.id}/callback`),
    ),
  };
}

/** Runs the API, the sockets, the push outbox and the jobs. */
export async function startServer(
  settings: ServerSettings,
  { log, now }: { log: Logger; now?: () => Date },
): Promise<RunningServer> {
  const opened = await openContext(settings, {
    log,
    now,
    poolSize: settings.DATABASE_POOL_SIZE,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });
  const context = await addAdapters(opened, settings);

  const http = createHttpServer(createApp(context));
  const drain = prepareToDrain(http);
  const sockets = attachSockets(http, { log, findCaller: (token) => findCaller(context, token) });
  const pushLoop = settings.PUSH_GATEWAY_URL
    ? startPushLoop(
        context,
        createGorush({ url: settings.PUSH_GATEWAY_URL, iosBundleId: settings.APP_ID }),
      )
    : undefined;
  const listener = await listenForAnnouncements(settings.DATABASE_URL, log, (announcements) => {
    sockets.deliver(announcements);
    pushLoop?.wake();
  });

  await once(http.listen(settings.PORT, settings.HOST), 'listening');
  log.info({ port: (http.address() as AddressInfo).port }, 'Bluehour is listening');
  // Only now, so that a process whose port is taken does not exit with a job in its hands.
  const jobs = startJobs(context);

  return {
    context,
    async stop() {
      await Promise.all([
        sockets.closeWithServer(),
        drain(),
        listener.stop(),
        pushLoop?.stop(),
        jobs.stop(),
      ]);
      await opened.close();
    },
  };
}
