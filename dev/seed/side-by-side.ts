import { Readable } from 'node:stream';

// One fewer than Node's worker threads, which new database connections need as much as pictures do.
const AT_ONCE = 3;

export function sideBySide<Task>(
  tasks: Iterable<Task>,
  work: (task: Task) => Promise<unknown>,
): Promise<void> {
  return Readable.from(tasks).forEach(async (task: Task) => void (await work(task)), {
    concurrency: AT_ONCE,
  });
}
