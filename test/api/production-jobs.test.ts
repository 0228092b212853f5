import { migrateDatabase } from '@bluehour/server/db/migrate';
import { expect } from 'vitest';
import { bodyOf } from '../support/client';
import { it, until } from './production-fixture';

// Only the table itself can be aged, and no test should wait for minutes or days.
const JOBS = 'graphile_worker._private_jobs';

/** A server that is in the middle of sending a booking's mail. */
async function startStuckInMail(production) {
  const smtp = await production.proxyTo(production.settings.SMTP_URL);
  const database = await production.proxyTo(production.settings.DATABASE_URL);
  const lines = [];
  const server = await production.startServer({
    settings: { SMTP_URL: `${smtp.url}?greetingTimeout=60000`, DATABASE_URL: database.url },
    onLine: (line) => lines.push(line),
  });
  const booking = await production.requestBooking();
  smtp.cut();
  smtp.silence();
  await booking.confirm();
  await until(() => smtp.openConnections() > 0);
  return { server, smtp, database, booking, lines };
}

it('sends the mail of a worker that was killed a minute ago', async ({ production }) => {
  const { server, booking } = await startStuckInMail(production);
  await server.kill();
  await production.sql(`update ${JOBS} set locked_at = locked_at - interval '1 minute'`);
  await production.startServer();

  expect((await booking.mail()).attachments).toHaveLength(1);
});

it('retries a mail that failed', async ({ production }) => {
  const { smtp, booking } = await startStuckInMail(production);
  smtp.cut();
  smtp.restore();

  expect((await booking.mail()).attachments).toHaveLength(1);
});

it('outlives losing the database just as a job ends', async ({ production }) => {
  const { smtp, database, lines } = await startStuckInMail(production);
  database.refuse();
  smtp.cut();
  await until(() => lines.some((line) => line.includes('Background work failed')));
  database.restore();

  expect((await production.nobody.get('/health')).status).toBe(200);
});

it('takes jobs although its first look at the queue was cut', async ({ production }) => {
  const { DATABASE_URL } = production.settings;
  await migrateDatabase(DATABASE_URL);
  const database = await production.proxyTo(DATABASE_URL);
  const tasks = await production.lockTable('graphile_worker._private_tasks');
  await production.startServer({ settings: { DATABASE_URL: database.url } });
  await tasks.awaited();
  database.cut();
  await tasks.release();

  const booking = await production.requestBooking();
  await booking.confirm();
  expect((await booking.mail()).attachments).toHaveLength(1);
});

it('prunes at its next turn although the last was killed, and only what is old', async ({
  production,
}) => {
  const { sql, nobody } = production;
  const takeTurn = () =>
    sql(`select graphile_worker.add_job('prune', max_attempts => 1, job_key => 'prune')`);
  async function leaveOneOfEach() {
    const guest = await production.guest();
    await bodyOf(nobody.post('/auth/email/start', { email: guest.email }));
    await sql(
      `insert into notices (profile_id, kind, subject_id, title, body) values ($1, 'order', $1, 'Served', 'Enjoy')`,
      [guest.id],
    );
    await sql(
      `select graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('hopeless')).id])`,
    );
  }
  async function countRows() {
    const [counts] = await sql(`select
      (select count(*)::int from sessions) as sessions,
      (select count(*)::int from email_challenges) as codes,
      (select count(*)::int from notices) as notices,
      (select count(*)::int from graphile_worker.jobs where task_identifier = 'hopeless') as jobs`);
    return counts;
  }

  const server = await production.startServer();
  const grants = await production.lockTable('social_grants');
  await takeTurn();
  await grants.awaited();
  await server.kill();
  await grants.release();

  await production.startServer();
  await leaveOneOfEach();
  await sql(`update sessions set last_used_at = now() - interval '31 days';
    update email_challenges set expires_at = now() - interval '1 second';
    update notices set created_at = now() - interval '31 days';
    update ${JOBS} set run_at = now() - interval '8 days'`);
  await leaveOneOfEach();
  await takeTurn();

  await expect.poll(countRows).toEqual({ sessions: 1, codes: 1, notices: 1, jobs: 1 });
});
