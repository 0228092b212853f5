import { fork } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../../dev/free-port';

/** Another server on the stack's database, in a process of its own, with its clock at the stack's now. */
export async function startServerProcess({ environment, clock }) {
  const port = await findFreePort();
  const child = fork(
    new URL('second-server-main.ts', import.meta.url),
    [clock.now().toISOString()],
    {
      execArgv: ['--import', 'tsx'],
      env: { ...environment, PORT: String(port) },
    },
  );
  const exited = once(child, 'exit');
  const failed = exited.then(() => Promise.reject(new Error('The second server did not start')));
  await Promise.race([once(child, 'message'), failed]);

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
