import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { uniqueEmail } from '../support/people';
import { outcomeOf } from '../support/races';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let guest;

beforeEach(async () => void (guest = await stack.guest()));

test('name and phone are changed one at a time, and the phone can be removed', async () => {
  await guest.patch('/me', { phone: '+43 (1) 000-000' });
  expect(await bodyOf(guest.patch('/me', { displayName: ' Night Owl ' }))).toMatchObject({
    displayName: 'Night Owl',
    phone: '+43 (1) 000-000',
  });
  expect((await guest.patch('/me', { phone: null })).body.phone).toBeNull();
  for (const edit of [{ displayName: ' ' }, { phone: 'call me' }])
    expect(outcomeOf(await guest.patch('/me', edit))).toBe('invalid_input');
});

test('a guest cannot give themselves a staff flag or an unproven address', async () => {
  const before = await bodyOf(guest.get('/me'));
  const wishes = { role: 'staff', staffVenueId: (await stack.venue()).id, email: uniqueEmail() };
  expect(await bodyOf(guest.patch('/me', wishes))).toEqual(before);
});

describe('a new email', () => {
  async function askToMoveTo(email) {
    const { challengeId } = await bodyOf(guest.post('/me/email/start', { email }));
    return { challengeId, code: await stack.codeSentTo(email) };
  }

  test('takes effect after its code, and frees the old address', async () => {
    const email = uniqueEmail();
    const answer = await askToMoveTo(email);
    expect((await guest.get('/me')).body.email).toBe(guest.email);

    expect((await guest.post('/me/email/verify', answer)).body.email).toBe(email);
    expect((await stack.signIn(email)).id).toBe(guest.id);
    expect((await stack.signIn(guest.email)).id).not.toBe(guest.id);
  });

  test('is refused when another account has it', async () => {
    const answer = await askToMoveTo((await stack.guest()).email);
    expect(outcomeOf(await guest.post('/me/email/verify', answer))).toBe('email_taken');
  });

  test('has a code that neither signs in nor works for another account', async () => {
    const [answer, stranger] = await Promise.all([askToMoveTo(uniqueEmail()), stack.guest()]);
    expect(outcomeOf(await stack.nobody.post('/auth/email/verify', answer))).toBe('wrong_code');
    expect(outcomeOf(await stranger.post('/me/email/verify', answer))).toBe('wrong_code');
  });
});
