import pg from 'pg';
import { test, vi } from 'vitest';
import { buildServer } from '../../bench/support/build-server';
import { createDeployment } from '../../bench/support/deployment';
import { watchLiveChanges } from '../../bench/support/live-changes';
import { bodyOf } from '../support/client';
import { createPeople } from '../support/people';
import { insertVenue } from '../support/venues';

export const until = (condition) => vi.waitUntil(condition, { timeout: 40_000, interval: 50 });

function addShortcuts(deployment, cleanUps) {
  const { sql, url } = deployment;
  const people = createPeople(deployment);
  return {
    ...deployment,
    ...people,
    venue: () => insertVenue(sql),

    async watch(person) {
      const watcher = watchLiveChanges(url, person.token);
      cleanUps.push(() => watcher.socket.close());
      await until(() => watcher.socket.connected);
      return watcher;
    },

    /** Locks a table, so that a test decides how long a request or a job is in flight. */
    async lockTable(table) {
      const client = new pg.Client(deployment.settings.DATABASE_URL);
      cleanUps.push(() => client.end());
      await client.connect();
      await client.query(`begin; lock table ${table} in exclusive mode`);
      const waiting = `select from pg_locks where relation = '${table}'::regclass and not granted
        and database = (select oid from pg_database where datname = current_database())`;
      return {
        awaited: () => until(async () => (await sql(waiting)).length > 0),
        release: () => client.query('rollback'),
      };
    },

    /** Confirming it queues a mail. */
    async requestBooking() {
      const venue = await insertVenue(sql);
      const [guest, staff] = await Promise.all([people.guest(), people.staff(venue)]);
      const night = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
      const wish = { venueId: venue.id, startsAt: `${night}T20:00:00Z`, partySize: 2 };
      const { id } = await bodyOf(guest.post('/reservations', wish));
      return {
        confirm: () =>
          bodyOf(staff.post(`/staff/reservations/${id}/status`, { status: 'confirmed' })),
        mail: () => deployment.standIns.inbox.nextMail(guest.email, { timeoutMs: 40_000 }),
      };
    },
  };
}

/** `production` is an empty deployment of the built bundle, on which a test starts real processes. */
export const it = test.extend({
  build: [
    async ({}, provide) => {
      const build = await buildServer();
      await provide(build);
      await build.remove();
    },
    { scope: 'file' },
  ],
  async production({ build }, provide) {
    const deployment = await createDeployment(build);
    const cleanUps = [];
    await provide(addShortcuts(deployment, cleanUps));
    await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
    await deployment.remove();
  },
});
