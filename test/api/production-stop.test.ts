import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import { watchLiveChanges } from '../../bench/support/live-changes';
import { isPortFree } from '../../dev/free-port';
import { it, until } from './production-fixture';

it('hears a SIGTERM sent to npm start', async ({ production }) => {
  const lines = [];
  const server = await production.startServer({
    throughNpm: true,
    onLine: (line) => lines.push(line),
  });

  expect(await server.stop()).toBe(0);
  expect(lines.at(-1)).toContain('Stopping');
});

it('finishes a payment in flight, and lets sockets know to reconnect', async ({ production }) => {
  const server = await production.startServer();
  const venue = await production.venue();
  const guest = await production.guest({ balance: 3000 });
  const { socket } = await production.watch(guest);
  const wallets = await production.lockTable('wallets');
  const payment = guest.post('/orders', venue.order());
  await wallets.awaited();

  const exit = server.stop();
  await until(() => isPortFree(Number(production.settings.PORT)));
  await until(() => socket.disconnected);
  await wallets.release();

  const { status, headers } = await payment;
  expect([status, headers.get('connection')]).toEqual([201, 'close']);
  expect(await exit).toBe(0);
  expect(socket.active).toBe(true);
  expect(await production.sql('select balance_minor from wallets')).toEqual([
    { balance_minor: 1800 },
  ]);
});

it('waits neither for a phone without signal nor for an unused connection', async ({
  production,
}) => {
  const server = await production.startServer();
  const unused = connect(Number(production.settings.PORT), '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');
  const network = await production.proxyTo(server.url);
  const { socket } = watchLiveChanges(network.url, (await production.guest()).token);
  onTestFinished(() => void socket.close());
  await until(() => socket.connected);
  network.silence();

  expect(await server.stop()).toBe(0);
});

it('leaves no job locked, so that nobody sends its mail again', async ({ production }) => {
  const server = await production.startServer();
  const booking = await production.requestBooking();
  await booking.confirm();
  await booking.mail();

  expect(await server.stop()).toBe(0);
  expect(
    await production.sql(
      'select task_identifier from graphile_worker.jobs where locked_at is not null',
    ),
  ).toEqual([]);
});
