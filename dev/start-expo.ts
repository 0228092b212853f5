import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Addresses, PORTS } from './addresses';
import { EXPO_OFFLINE } from './export-app';

export interface ExpoServer {
  /** False when the app does not compile. Expo prints why, and tries again on the next load. */
  bundled: Promise<boolean>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

const RETRY_MS = 100;

/** Asks for the page and its script as a browser would, so that the first real visit is instant. */
async function warmWebBundle(appUrl: string): Promise<boolean> {
  let page: Response | null;
  while (!(page = await fetch(appUrl, { headers: { accept: 'text/html' } }).catch(() => null)))
    await sleep(RETRY_MS);

  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!script) return false;
  const bundle = await fetch(new URL(script, appUrl));
  await bundle.arrayBuffer();
  return bundle.ok;
}

export function startExpo({ onLan, host, api, devServices, staffApp }: Addresses): ExpoServer {
  // Without --web, which would open a browser. The web app is served all the same.
  const args = ['start', '--port', String(PORTS.app), onLan ? '--lan' : '--localhost'];
  const expo = fork(new URL('expo-process.js', import.meta.url), args, {
    cwd: new URL('phone', import.meta.url),
    // Expo listens on "localhost", and the app's second origin needs that to be 127.0.0.1.
    execArgv: ['--dns-result-order=ipv4first'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...EXPO_OFFLINE,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      API_URL: api,
      DEV_SERVICES_URL: devServices,
    },
  });
  const exited = once(expo, 'exit');

  // Its start-up chatter is shown only if the app does not compile. What comes later is the app's log.
  const output = expo.stdout!;
  let chatter = '';
  const keep = (chunk: Buffer): void => void (chatter += chunk);
  output.on('data', keep);
  const bundled = warmWebBundle(staffApp)
    .catch(() => false)
    .then((compiles) => {
      if (!compiles) process.stdout.write(chatter);
      output.off('data', keep).pipe(process.stdout);
      return compiles;
    });

  return {
    bundled,
    exited,
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
