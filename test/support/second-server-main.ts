import { createLog } from '@bluehour/server/log';
import { readSettings, serverSettings } from '@bluehour/server/settings';
import { startServer } from '@bluehour/server/start-server';

// It must not outlive a test run that was cut short.
process.on('disconnect', () => process.exit());

await startServer(readSettings(serverSettings, process.env), {
  log: createLog('silent'),
  now: () => new Date(process.argv[2]),
});
process.send('listening');
