import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SCHEDULED_TASKS } from '@bluehour/server/jobs/tasks';
import { createLog } from '@bluehour/server/log';
import { readSettings, serverSettings } from '@bluehour/server/settings';
import { startServer } from '@bluehour/server/start-server';
import { findFreePort } from '../../dev/free-port';
import { createThrowawayDatabase } from '../../dev/postgres';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { createClock } from './clock';
import { createPeople } from './people';
import { insertVenue } from './venues';

/** The real server on a database of its own, with the stand-ins as its outside services. */
export async function startStack(moreSettings = {}, { onReply = undefined } = {}) {
  const database = await createThrowawayDatabase('test');
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = createClock();
  const standIns = await startStandIns({ port: 0, apiUrl: url, now: clock.now });
  const environment = {
    ...standIns.settings,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    SECRET_KEY: 'a-secret-key-that-only-tests-use',
    CURRENCY: 'EUR',
    SUPPORT_EMAIL: 'support@bluehour.test',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'bluehour-media-')),
    ...moreSettings,
  };

  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(JSON.parse(line)) });
  const server = await startServer(readSettings(serverSettings, environment), {
    log,
    now: clock.now,
  });
  const sql = async (text, values?) => (await server.context.db.$client.query(text, values)).rows;

  return {
    url,
    environment,
    clock,
    standIns,
    logLines,
    sql,
    context: server.context,
    ...createPeople({ url, standIns, sql, onReply }),
    venue: (columns?) => insertVenue(sql, columns),
    runTask: (name) => SCHEDULED_TASKS[name].run(server.context),
    async stop() {
      await server.stop();
      await standIns.stop();
      await database.drop();
      await rm(environment.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
