import { setTimeout as sleep } from 'node:timers/promises';
import { SettingsError } from '@bluehour/server/settings';
import { chooseAddresses } from './addresses';
import { assertCanListen } from './check-ports';
import { ensureDevDatabase } from './postgres';
import { SetupError } from './setup-error';
import { startExpo } from './start-expo';
import { waitForStopRequest } from './stop-request';
import { printWelcome } from './welcome';

const STOP_DEADLINE_MS = 5_000;
const running: { stop(): Promise<void> }[] = [];

/** Ends only by failing. */
async function develop(): Promise<never> {
  const addresses = chooseAddresses(process.argv.slice(2));
  await assertCanListen(addresses.listenOn);
  const databaseUrl = await ensureDevDatabase();
  console.log('Starting Bluehour. The first start also seeds the database and bundles the app.');

  // Bundling takes longest, so it begins before the server's code is even loaded.
  const expo = startExpo(addresses);
  running.push(expo);
  const { startBackend } = await import('./start-backend');
  const { seedDatabase } = await import('./seed/seed-database');

  const backend = await startBackend(addresses, databaseUrl);
  running.push(backend);
  await seedDatabase(backend.context);

  void expo.bundled.then((appCompiles) => printWelcome(addresses, appCompiles));
  await expo.exited;
  throw new SetupError('Expo’s dev server stopped. Its reason is above.');
}

try {
  await Promise.race([waitForStopRequest(), develop()]);
} catch (error) {
  console.error(
    error instanceof SetupError || error instanceof SettingsError ? error.message : error,
  );
  process.exitCode = 1;
}
await Promise.race([
  Promise.allSettled(running.map((part) => part.stop())),
  sleep(STOP_DEADLINE_MS),
]);
process.exit();
