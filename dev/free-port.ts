import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

export async function isPortFree(port: number): Promise<boolean> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** Below the range that the system hands out, so that nothing takes it before our server does. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  return (await isPortFree(port)) ? port : findFreePort();
}
