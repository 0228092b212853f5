import { readdir } from 'node:fs/promises';
import { MIGRATIONS_FOLDER } from '@bluehour/server/paths';
import { expect } from 'vitest';
import { findFreePort } from '../../dev/free-port';
import { bodyOf } from '../support/client';
import { it } from './production-fixture';

async function settingsRefusedBy(production, settings) {
  const { message } = await production.startServer({ settings }).catch((error) => error);
  expect(message).toContain('ended (1)');
  return { message, names: [...message.matchAll(/^ {2}([A-Z\d_]+)/gm)].map(([, name]) => name) };
}

it('lists every missing setting at once', async ({ production }) => {
  const unset = Object.fromEntries(Object.keys(production.settings).map((name) => [name, '']));
  expect((await settingsRefusedBy(production, unset)).names).toEqual([
    'DATABASE_URL',
    'CURRENCY',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SUPPORT_EMAIL',
    'SMTP_URL',
    'MAIL_FROM',
    'CARD_API_URL',
    'CARD_API_KEY',
    'CARD_WEBHOOK_KEY',
    'MEDIA_DIR',
  ]);
});

it('lists every malformed setting at once, and quotes none', async ({ production }) => {
  const apple = JSON.parse(production.settings.OIDC_PROVIDERS).find((provider) => provider.apple);
  apple.apple.privateKey = 'hunter2';
  const settings = {
    DATABASE_URL: 'postgres://bluehour:hunter2#@localhost/bluehour',
    CURRENCY: 'EURO',
    SECRET_KEY: 'hunter2',
    SMTP_URL: 'user:hunter2@localhost',
    APP_ID: 'My App',
    OIDC_PROVIDERS: JSON.stringify([apple]),
    CORS_ORIGINS: '*',
    PORT: 'http',
    TRUST_PROXY: 'true',
    S3_ENDPOINT: 'localhost',
  };
  const { names, message } = await settingsRefusedBy(production, settings);
  expect(names).toEqual(Object.keys(settings));
  expect(message).not.toContain('hunter2');
});

it('migrates once when several processes start on an empty database', async ({ production }) => {
  const start = async () =>
    production.startServer({ settings: { PORT: String(await findFreePort()) } });
  for (const { url } of await Promise.all([start(), start(), start()]))
    expect((await fetch(`${url}/health`)).status).toBe(200);

  const files = (await readdir(MIGRATIONS_FOLDER)).filter((name) => name.endsWith('.sql'));
  expect(await production.sql('select from drizzle.__drizzle_migrations')).toHaveLength(
    files.length,
  );
});

it('exits, saying why, when its port is taken or its database is away', async ({ production }) => {
  await production.startServer();
  await expect(production.startServer()).rejects.toThrow(/ended \(1\).*EADDRINUSE/s);

  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/bluehour`;
  await expect(
    production.startServer({ settings: { DATABASE_URL, LOG_LEVEL: 'silent' } }),
  ).rejects.toThrow(/ended \(1\).*ECONNREFUSED/s);
});

it('lets in a web origin however it was typed, and no other', async ({ production }) => {
  await production.startServer({ settings: { CORS_ORIGINS: 'https://App.Bluehour.test:443/,' } });
  const allowed = async (Origin) =>
    (await production.nobody.get('/config', { headers: { Origin } })).headers.get(
      'access-control-allow-origin',
    );

  expect(await allowed('https://app.bluehour.test')).toBe('https://app.bluehour.test');
  expect(await allowed('https://other.test')).toBeNull();
});

it('keeps sessions and money under a new SECRET_KEY, and voids unused codes', async ({
  production,
}) => {
  const { nobody } = production;
  const server = await production.startServer();
  const guest = await production.guest({ balance: 2000 });
  const { challengeId } = await bodyOf(nobody.post('/auth/email/start', { email: guest.email }));
  const code = await production.codeSentTo(guest.email);

  await server.stop();
  await production.startServer({ settings: { SECRET_KEY: 'another-key-of-thirty-two-letters' } });

  expect(await guest.balance()).toBe(2000);
  expect((await nobody.post('/auth/email/verify', { challengeId, code })).body.code).toBe(
    'wrong_code',
  );
  expect((await production.signIn(guest.email)).id).toBe(guest.id);
});

it('refuses another currency once there are wallets', async ({ production }) => {
  await production.startServer();
  await production.guest();
  await expect(production.startServer({ settings: { CURRENCY: 'USD' } })).rejects.toThrow(
    'CURRENCY is USD, but this database holds EUR',
  );
});
