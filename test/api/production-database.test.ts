import { ANNOUNCEMENT_CHANNEL } from '@bluehour/server/live/announcer';
import { describe } from 'vitest';
import { it, until } from './production-fixture';

async function startBehindProxy(production) {
  const database = await production.proxyTo(production.settings.DATABASE_URL);
  const lines = [];
  const server = await production.startServer({
    // With one connection, a test knows which of them an outage has left dead.
    settings: { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '1' },
    onLine: (line) => lines.push(line),
  });
  return { database, server, lines };
}

// Side by side, since the silent database has to be waited for.
describe.concurrent('an outage of the database', () => {
  it.for([
    ['refuses', 'refuse'],
    ['is silent', 'silence'],
  ])(
    'answers 503 while it %s, and then recovers by itself',
    async ([, fault], { production, expect }) => {
      const { database } = await startBehindProxy(production);
      const venue = await production.venue();
      const guest = await production.guest({ balance: 3000 });
      const booking = await production.requestBooking();
      const { heard } = await production.watch(guest);
      const health = async () => (await production.nobody.get('/health')).status;
      const pay = async () => (await guest.post('/orders', venue.order())).status;

      database[fault]();
      expect(await Promise.all([health(), pay()])).toEqual([503, 503]);
      database.restore();

      await until(async () => (await health()) === 200);
      expect(await pay()).toBe(201);
      expect(await guest.balance()).toBe(1800);

      const announcement = JSON.stringify([{ topics: ['menu'], profileId: guest.id }]);
      await until(async () => {
        await production.sql('select pg_notify($1, $2)', [ANNOUNCEMENT_CHANNEL, announcement]);
        return heard.has('menu');
      });

      await booking.confirm();
      expect((await booking.mail()).attachments).toHaveLength(1);
    },
  );

  it('charges once for a payment whose connection is cut', async ({ production, expect }) => {
    const { database } = await startBehindProxy(production);
    const venue = await production.venue();
    const guest = await production.guest({ balance: 3000 });
    const key = crypto.randomUUID();
    const pay = () => guest.post('/orders', venue.order(), { key });

    const wallets = await production.lockTable('wallets');
    const interrupted = pay();
    await wallets.awaited();
    database.cut();
    expect((await interrupted).status).toBe(503);
    await wallets.release();

    expect((await pay()).status).toBe(201);
    expect(await guest.balance()).toBe(1800);
  });

  it('logs a failed query without its values', async ({ production, expect }) => {
    const { database, lines } = await startBehindProxy(production);
    const challenges = await production.lockTable('email_challenges');
    const asked = production.nobody.post('/auth/email/start', { email: 'private@bluehour.test' });
    await challenges.awaited();
    database.cut();

    expect((await asked).status).toBe(503);
    await until(() => lines.some((line) => line.includes('email_challenges')));
    expect(lines.join()).not.toContain('private@');
  });

  it('does not hold up a stop', async ({ production, expect }) => {
    const { database, server } = await startBehindProxy(production);
    await production.guest();
    database.refuse();
    expect(await server.stop()).toBe(0);
  });
});
