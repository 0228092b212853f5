import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { dumpTables } from '../support/dump';
import { uniqueEmail } from '../support/people';
import { atOnce, outcomeOf, tally } from '../support/races';
import { stackForFile } from '../support/stack-for-file';

// Behind one proxy, so that a test can say which address a request came from.
const stack = stackForFile({ TRUST_PROXY: '1' });
const DAY_MINUTES = 24 * 60;
let email;

beforeEach(() => void (email = uniqueEmail()));

const from = (ip = '192.0.2.1') => ({ headers: { 'X-Forwarded-For': ip } });
const start = (ip?) => stack.nobody.post('/auth/email/start', { email }, from(ip));

async function askForCode(ip?) {
  const { challengeId } = await bodyOf(start(ip));
  const code = await stack.codeSentTo(email);
  const enter = (typed) =>
    stack.nobody.post('/auth/email/verify', { challengeId, code: typed }, from(ip));
  return {
    code,
    enterRight: () => enter(code),
    enterWrong: () => enter(code === '000000' ? '000001' : '000000'),
  };
}

test('an address is one account, whatever its case and outer spaces', async () => {
  const first = await stack.signIn('night.owl+bar@bluehour.test');
  const { challengeId } = await bodyOf(
    stack.nobody.post('/auth/email/start', { email: ' Night.Owl+bar@Bluehour.TEST ' }),
  );
  const code = await stack.codeSentTo(first.email);
  const { profile } = await bodyOf(stack.nobody.post('/auth/email/verify', { challengeId, code }));

  expect(profile).toMatchObject({ id: first.id, displayName: 'Night Owl', role: 'guest' });
});

test('two first sign-ins at once make one profile', async () => {
  const codes = [await askForCode(), await askForCode()];
  const [one, two] = await Promise.all(codes.map(({ enterRight }) => bodyOf(enterRight())));
  expect(one.profile.id).toBe(two.profile.id);
});

describe('a code', () => {
  test('works once, even when sent five times at once', async () => {
    const { enterRight } = await askForCode();
    expect(tally(await atOnce(5, enterRight))).toEqual({ 200: 1, wrong_code: 4 });
  });

  test.each([
    [9, 200],
    [11, 'wrong_code'],
  ])('after %i minutes gives %s', async (minutes, outcome) => {
    const { enterRight } = await askForCode();
    stack.clock.advanceMinutes(minutes);
    expect(outcomeOf(await enterRight())).toBe(outcome);
  });

  test.each([
    [4, 200],
    [5, 'wrong_code'],
  ])('after %i wrong tries gives %s', async (tries, outcome) => {
    const { enterRight, enterWrong } = await askForCode();
    await atOnce(tries, enterWrong);
    expect(outcomeOf(await enterRight())).toBe(outcome);
  });

  test('is neither stored nor logged, and nor is the token', async () => {
    const { code, enterRight } = await askForCode();
    expect(JSON.stringify(await dumpTables(stack))).not.toMatch(new RegExp(`[(,]${code}[,)]`));

    const { token } = await bodyOf(enterRight());
    await bodyOf(stack.clientFor(token).get('/me'));
    expect(JSON.stringify(await dumpTables(stack))).not.toContain(token);
    for (const secret of [`"${code}`, token, email])
      expect(JSON.stringify(stack.logLines)).not.toContain(secret);
  });
});

describe('limits', () => {
  test('five codes an hour for an address and IP, starting afresh after a success', async () => {
    const { enterRight } = await askForCode();
    const replies = await atOnce(7, () => start());
    expect(tally(replies)).toEqual({ 200: 4, too_often: 3 });
    expect((await start()).headers.get('retry-after')).toMatch(/^\d+$/);

    await bodyOf(enterRight());
    expect(outcomeOf(await start())).toBe(200);
  });

  test('ten wrong tries survive a resend', async () => {
    for (const { enterWrong } of [await askForCode(), await askForCode()])
      await atOnce(5, enterWrong);
    expect(outcomeOf(await (await askForCode()).enterRight())).toBe('too_often');
  });

  test('twenty codes an hour for an address, from anywhere', async () => {
    const replies = await atOnce(25, (index) => start(`198.51.100.${index}`));
    expect(tally(replies)).toEqual({ 200: 20, too_often: 5 });
  });

  test.each([
    ['one address', () => '203.0.113.9'],
    ['forged hops before one address', (index) => `198.51.100.${index}, 203.0.113.9`],
    ['one IPv6 network', (index) => `2001:db8::${index}:0:0:1`],
  ])('a stranger on %s cannot lock a bartender out', async (_, ipFor) => {
    expect(tally(await atOnce(30, (index) => start(ipFor(index))))).toEqual({
      200: 5,
      too_often: 25,
    });
    expect(outcomeOf(await start())).toBe(200);
  });

  test('codes that could not be mailed do not count', async () => {
    stack.standIns.inbox.down = true;
    expect(tally(await atOnce(5, () => start()))).toEqual({ unavailable: 5 });
    stack.standIns.inbox.down = false;
    expect(outcomeOf(await start())).toBe(200);
  });
});

describe('a token', () => {
  test('ends at sign-out, on that device alone', async () => {
    const [phone, tablet] = [await stack.signIn(email), await stack.signIn(email)];
    await phone.post('/auth/sign-out');
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
  });

  test('lives while it is used, and expires after 30 days unused', async () => {
    const guest = await stack.signIn(email);
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      stack.clock.advanceMinutes(days * DAY_MINUTES);
      expect((await guest.get('/me')).status).toBe(status);
    }
  });
});
