import { destination } from 'pino';
import { createLog } from './log';
import { readSettings, serverSettings, SettingsError } from './settings';
import { startServer } from './start-server';

// Within the 30 s that process managers commonly allow before they kill.
const STOP_DEADLINE_MS = 25_000;

const log = createLog('info', destination({ sync: true }));

function fail(err: unknown): never {
  if (err instanceof SettingsError) console.error(err.message);
  else log.child({}, { level: 'fatal' }).fatal({ err }, 'Bluehour could not run');
  process.exit(1);
}

// Node's own report would print a failed query's values.
process.on('uncaughtException', fail);
// graphile-worker does not await the statement that records a job's outcome, so by default a
// database connection lost at that moment would take down every request in the process.
process.on('unhandledRejection', (err) => log.error({ err }, 'Background work failed'));

const stopRequested = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
).then(() => {
  log.info('Stopping');
  setTimeout(fail, STOP_DEADLINE_MS, new Error('Stopping took too long'));
});

try {
  const settings = readSettings(serverSettings, process.env);
  log.level = settings.LOG_LEVEL;
  const server = await startServer(settings, { log });
  await stopRequested;
  await server.stop();
  process.exit(0);
} catch (err) {
  fail(err);
}
