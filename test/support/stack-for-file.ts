import { afterAll, beforeAll, beforeEach } from 'vitest';
import { expectDeclaredReply } from './contract';
import { startStack } from './stack';
import { friday } from './times';

/**
 * One stack for the calling test file. Every test starts on Friday at noon with all services up,
 * and every reply is held to its route's declaration.
 */
export function stackForFile(settings = {}) {
  const stack = {} as Awaited<ReturnType<typeof startStack>>;

  function reset() {
    const { cards, inbox, push, issuers } = stack.standIns;
    stack.clock.set(friday('12:00'));
    for (const service of [cards, inbox, push, issuers.google, issuers.apple]) service.down = false;
    cards.webhooks.drop();
    issuers.apple.fault = null;
  }

  beforeAll(async () => {
    Object.assign(stack, await startStack(settings, { onReply: expectDeclaredReply }));
    reset();
  });
  beforeEach(reset);
  afterAll(() => stack.stop?.());
  return stack;
}
