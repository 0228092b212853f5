import { once } from 'node:events';
import { createServer } from 'node:net';
import { PORTS } from './addresses';
import { SetupError } from './setup-error';

/** Before anything starts, so that the developer gets one message and not three crashes. */
export async function assertCanListen(address: string): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, address);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'EADDRNOTAVAIL')
        throw new SetupError(`${address} is not an address of this machine.`);
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupError(
        `Port ${port} is in use. Stop what holds it, perhaps another "npm run dev", and try again.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
