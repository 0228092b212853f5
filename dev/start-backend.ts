import { createLog } from '@bluehour/server/log';
import { readSettings, serverSettings } from '@bluehour/server/settings';
import { type RunningServer, startServer } from '@bluehour/server/start-server';
import { type Addresses, PORTS } from './addresses';
import { devPageRoutes } from './page/routes';
import { signInCodeOf } from './sign-in-code';
import { type ReceivedMail, startStandIns } from './stand-ins/start-stand-ins';

function printSignInCode(mail: ReceivedMail): void {
  const code = signInCodeOf(mail);
  if (code) console.log(`Code for ${mail.to}: ${code}`);
}

/** The production server, handed the stand-ins' addresses as its settings, and the dev page. */
export async function startBackend(
  addresses: Addresses,
  databaseUrl: string,
): Promise<RunningServer> {
  const standIns = await startStandIns({
    port: PORTS.devServices,
    host: addresses.host,
    apiUrl: addresses.api,
    onMail: printSignInCode,
  });
  const settings = readSettings(serverSettings, {
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    HOST: addresses.listenOn,
    PORT: String(PORTS.api),
    PUBLIC_URL: addresses.api,
    CORS_ORIGINS: [addresses.guestApp, addresses.staffApp].join(),
    SECRET_KEY: 'a-secret-key-for-development-only',
    CURRENCY: 'EUR',
    SUPPORT_EMAIL: 'support@bluehour.test',
    MEDIA_DIR: '.data/media',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const { context, stop } = await startServer(settings, { log: createLog(settings.LOG_LEVEL) });
  standIns.app.use(devPageRoutes({ context, standIns, addresses }));

  return {
    context,
    async stop() {
      await stop();
      await standIns.stop();
    },
  };
}
