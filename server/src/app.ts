import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { deleteAccount } from './account-deletion/delete-account';
import { accountRoutes } from './accounts/routes';
import { findCaller } from './accounts/sessions';
import type { ServerContext } from './context';
import { answerErrors, answerUnknownRoute } from './http/errors';
import { createGuard } from './http/guard';
import { mountRoutes } from './http/mount-routes';
import { logRequests } from './http/request-log';
import { mediaRoutes } from './media/routes';
import { menuRoutes } from './menus/routes';
import { noticeRoutes } from './notices/routes';
import { orderRoutes } from './orders/routes';
import { reservationRoutes } from './reservations/routes';
import { systemRoutes } from './system/routes';
import { venueRoutes } from './venues/routes';
import { walletRoutes } from './wallet/routes';

export function createApp(context: ServerContext): Express {
  const { settings, log } = context;
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.TRUST_PROXY);

  app.use(
    logRequests(log),
    // The web app is on another origin. It shows our images, and its sign-in and card windows pass
    // through here and must keep their opener.
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      crossOriginOpenerPolicy: false,
    }),
    cors({ origin: settings.CORS_ORIGINS, maxAge: 7200, exposedHeaders: ['Date'] }),
    // A smaller reply fits in a packet or two, and takes longer to compress than to send.
    compression({ threshold: '2kb' }),
  );

  const guard = createGuard((token) => findCaller(context, token), settings.REQUESTS_PER_MINUTE);
  mountRoutes(
    app,
    { guard, now: context.now },
    {
      ...orderRoutes(context),
      ...menuRoutes(context),
      ...walletRoutes(context),
      ...mediaRoutes(context),
      ...venueRoutes(context),
      ...reservationRoutes(context),
      ...noticeRoutes(context),
      ...accountRoutes(context),
      ...systemRoutes(context),
      'DELETE /me': ({ caller }) => deleteAccount(context, caller.id),
    },
  );

  app.use(answerUnknownRoute, answerErrors(log));
  return app;
}
