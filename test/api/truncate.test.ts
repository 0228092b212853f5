import { expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();

test('TRUNCATE leaves no stale menu or search words, and cannot empty the ledger', async () => {
  const [venue, guest] = [await stack.venue(), await stack.guest()];
  const categories = async () => (await bodyOf(guest.get(`/menu/${venue.id}`))).categories;
  expect(await categories()).toHaveLength(1);
  await stack.sql('truncate menu_items cascade');
  expect(await categories()).toEqual([]);

  await stack.sql('truncate venues cascade');
  expect(await stack.sql('select from venue_words where uses > 0')).toEqual([]);

  await stack.guest({ balance: 2000 });
  await expect(stack.sql('truncate wallet_transactions')).rejects.toThrow('cannot be emptied');
});
