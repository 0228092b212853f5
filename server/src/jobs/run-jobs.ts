import { addAbortListener, EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { QUEUED_TASKS, SCHEDULED_TASKS } from './tasks';

const CONCURRENCY = 4;

// A scheduled job that fails is not retried: its next turn does the same work.
const parsedCronItems = parseCronItems(
  Object.entries(SCHEDULED_TASKS).map(([task, { cron }]) => ({
    task,
    match: cron,
    options: { maxAttempts: 1, jobKey: task },
  })),
);

function taskListFor(context: ServerContext): TaskList {
  const tasks: TaskList = {};
  for (const [name, task] of Object.entries(SCHEDULED_TASKS)) tasks[name] = () => task.run(context);
  for (const [name, task] of Object.entries(QUEUED_TASKS))
    tasks[name] = (payload) => task(context, payload as never);
  return tasks;
}

function workerLoggerFor(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message, meta) => {
    // Only the first line: the rest of a failed query's message is its values.
    const [firstLine] = message.split('\n', 1);
    log[String(level) === 'error' ? 'error' : 'debug']({ err: meta?.error }, firstLine);
  });
}

/** Works through the queue until `signal` aborts or the runner gives up. */
export async function runJobs(
  context: ServerContext,
  pgPool: Pool,
  signal: AbortSignal,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const firstLookWorked = new Promise<boolean>((resolve) => {
    events.once('job:start', () => resolve(true));
    events.once('worker:getJob:empty', () => resolve(true));
    events.once('worker:getJob:error', () => resolve(false));
  });
  const runner = await run({
    pgPool,
    events,
    parsedCronItems,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: taskListFor(context),
    logger: workerLoggerFor(context.log),
  });

  // It refuses only when it has stopped already.
  const stop = (): void => void runner.stop().catch(() => {});
  const stopOnAbort = addAbortListener(signal, stop);
  // A runner remembers a failure of its first look at the queue, and would never take a job.
  if (!(await firstLookWorked)) stop();
  await runner.promise.finally(() => stopOnAbort[Symbol.dispose]());
}
