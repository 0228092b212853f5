import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { openDatabase } from '../db/database';
import { QUEUED_TASKS, SCHEDULED_TASKS } from './tasks';

const CONCURRENCY = 4;
const RESTART_MS = 2_000;

function taskListFor(context: ServerContext): TaskList {
  const tasks: TaskList = {};
  for (const [name, task] of Object.entries(SCHEDULED_TASKS)) tasks[name] = () => task.run(context);
  for (const [name, task] of Object.entries(QUEUED_TASKS))
    tasks[name] = (payload) => task(context, payload as never);
  return tasks;
}

/** Every process runs this. The queue is in PostgreSQL, which hands each job to one of them. */
export async function startJobs(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const { log, settings } = context;
  // The queue keeps one connection to listen on, which must not come out of the requests' pool.
  const { $client: pgPool } = openDatabase({
    url: settings.DATABASE_URL,
    poolSize: 2,
    statementTimeoutMs: 10_000,
    log,
  });

  const startRunner = (): Promise<Runner> =>
    run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: taskListFor(context),
      // A scheduled job that fails is not retried: its next turn does the same work.
      parsedCronItems: parseCronItems(
        Object.entries(SCHEDULED_TASKS).map(([task, { cron }]) => ({
          task,
          match: cron,
          options: { maxAttempts: 1, jobKey: task },
        })),
      ),
      // Only the first line: the rest of a failed query's message is its values.
      logger: new WorkerLogger(
        () => (level, message) =>
          log[String(level) === 'error' ? 'error' : 'debug'](message.split('\n', 1)[0]),
      ),
    });

  let runner = await startRunner();
  let stopped = false;

  // A long database outage makes the runner give up, and nobody should have to restart us for that.
  async function supervise(): Promise<void> {
    while (!stopped) {
      await runner.promise.catch((err: unknown) => log.error({ err }, 'The job runner stopped'));
      await sleep(RESTART_MS, undefined, { ref: false });
      if (!stopped) runner = await startRunner().catch(() => runner);
    }
  }
  void supervise();

  return {
    async stop() {
      stopped = true;
      // It refuses only when it has stopped already.
      await runner.stop().catch(() => {});
      await pgPool.end();
    },
  };
}
