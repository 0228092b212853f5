import { destination } from 'pino';
import { createLog } from './log';
import { readSettings, serverSettings, SettingsError } from './settings';
import { startServer } from './start-server';

const STOP_DEADLINE_MS = 25_000;

try {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog(settings.LOG_LEVEL, destination({ sync: true }));
  const server = await startServer(settings, { log });

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('Stopping');
  setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
  await server.stop();
  process.exit(0);
} catch (err) {
  if (err instanceof SettingsError) console.error(err.message);
  else createLog('fatal').fatal({ err }, 'Bluehour could not run');
  process.exit(1);
}
