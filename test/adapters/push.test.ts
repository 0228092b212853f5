import { createGorush } from '@bluehour/server/adapters/push/gorush';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { HANG, startScriptedServer } from './scripted-server';
import { standInsForTest } from './stand-ins';

const subject = { kind: 'order', id: '17' };
const text = { title: 'Order update', body: 'Your order is being prepared' };
const message = { id: '41', token: 'device-a', platform: 'ios', ...text, subject };

const gorushAt = (url) => createGorush({ url, iosBundleId: 'test.bluehour' });

async function setUp() {
  const { url, settings, push } = await standInsForTest();
  return { url, push, sender: gorushAt(settings.PUSH_GATEWAY_URL) };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('the app is handed the text and the subject', async () => {
    const { push, sender } = await setUp();
    expect(await sender.send({ ...message, platform })).toBe('sent');
    expect(push.notices).toEqual([{ token: 'device-a', platform, ...text, data: subject }]);
  });

  test('the token of a removed app is gone', async () => {
    const { push, sender } = await setUp();
    push.unregistered.add('device-a');
    expect(await sender.send({ ...message, platform })).toBe('token_gone');
    expect(push.notices).toEqual([]);
  });
});

test('an Android notice has its channel and its text in the data, and no topic', async () => {
  const { url, requests } = await startScriptedServer([200, { counts: 1, logs: [] }]);
  await gorushAt(url).send({ ...message, platform: 'android' });
  const [notification] = JSON.parse(requests[0].body).notifications;
  expect(notification).not.toHaveProperty('topic');
  expect(notification.android.notification.channel_id).toBe('updates');
  expect(notification.data).toMatchObject({ title: text.title, message: text.body });
});

test('a dead gateway means retry', async () => {
  const { push, sender } = await setUp();
  push.down = true;
  expect(await sender.send(message)).toBe('retry');
});

test.each([
  [[200, { counts: 2, logs: null }], 'sent'],
  [[200, { counts: 0, logs: [] }], 'rejected'],
  [[200, { counts: 2, logs: [{ error: 'BadDeviceToken' }] }], 'rejected'],
  [[200, { counts: 2, logs: [{ error: 'ServiceUnavailable' }] }], 'retry'],
  [[400, { code: 400 }], 'rejected'],
  [[502, 'Bad gateway'], 'retry'],
  [[200, '<html>'], 'retry'],
  [HANG, 'retry'],
])('the reply %j means %s', { timeout: 10_000 }, async (reply, outcome) => {
  const { url } = await startScriptedServer(reply);
  expect(await gorushAt(url).send(message)).toBe(outcome);
});

test('the relay gives each device its own notices only', async () => {
  const { url, sender } = await setUp();
  const device = io(url, { path: '/push/relay', auth: { token: 'device-a' } });
  onTestFinished(() => void device.close());
  await new Promise((resolve) => device.once('connect', resolve));
  const first = new Promise((resolve) => device.once('notice', resolve));

  await sender.send({ ...message, token: 'device-b', title: 'For another device' });
  await sender.send(message);

  expect(await first).toEqual({ ...text, data: subject });
});
