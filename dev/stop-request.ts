import { spawnSync } from 'node:child_process';

const WATCH_MS = 500;

function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** What npm started tsx with. 0 when npm did not start us, or where there is no `ps`. */
function findLauncher(): number {
  if (process.env.npm_lifecycle_event !== 'dev') return 0;
  return Number(
    spawnSync('ps', ['-o', 'ppid=', '-p', String(process.ppid)], { encoding: 'utf8' }).stdout ?? 0,
  );
}

export function waitForStopRequest(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay, since npm and tsx each pass the same Ctrl-C on once more.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);

    // npm hands a SIGTERM to its shell, and Debian's shell dies without passing it on.
    const launcher = findLauncher();
    if (launcher) setInterval(() => isAlive(launcher) || resolve(), WATCH_MS);
  });
}
