import type { ServerContext } from '@bluehour/server/context';
import { Refusal } from '@bluehour/server/refusal';
import { type ErrorRequestHandler, Router } from 'express';
import type { Addresses } from '../addresses';
import { html } from '../stand-ins/html';
import { page } from '../stand-ins/page';
import type { StandIns } from '../stand-ins/start-stand-ins';
import { seedRush } from '../seed/rush';
import { devPage } from './dev-page';
import { readLiveParts } from './live-parts';
import { readVenueTables } from './read-tables';

interface DevPageSources {
  context: ServerContext;
  standIns: StandIns;
  addresses: Addresses;
}

const explainRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof Refusal)) return next(error);
  const title = 'The server refused';
  response.status(409).send(
    page(
      title,
      html`<h1>${title}</h1>
        <p>${error.message}</p>
        <a href="/">Back to the dev page</a>`,
    ),
  );
};

export function devPageRoutes({ context, standIns, addresses }: DevPageSources): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    const [live, venues] = await Promise.all([
      readLiveParts(context.db, standIns),
      readVenueTables(context.db),
    ]);
    response.send(devPage({ addresses, live, venues }));
  });

  router.get('/live', async (_request, response) => {
    response.json(await readLiveParts(context.db, standIns));
  });

  router.post('/rush', async (_request, response) => {
    await seedRush(context);
    // No content keeps the browser where it is; the live count shows the result.
    response.status(204).end();
  });

  return router.use(explainRefusal);
}
