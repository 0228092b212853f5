import { DAY_MS } from '@bluehour/core/wall-time';
import { expect, test } from 'vitest';
import { trimForStorage } from './cache-trimming';

const saved = (queryKey, daysOld, meta = {}, data = {}) => ({
  queryKey,
  meta,
  state: { data, dataUpdatedAt: -daysOld * DAY_MS },
});

test('only the latest menus and orders are kept, and never at the cost of the balance', () => {
  const menus = [7, 1, 6, 2, 5, 3, 4].map((daysOld) =>
    saved(['menu', daysOld], daysOld, { onlyRecent: true }),
  );
  const others = [
    saved(['wallet', 'balance'], 9),
    saved(['orders', 'old'], 15, { onlyRecent: true }),
  ];
  expect(trimForStorage([...menus, ...others], 0).map(({ queryKey }) => queryKey[1])).toEqual([
    1,
    2,
    3,
    4,
    5,
    'balance',
  ]);
});

test('a long list keeps its first pages', () => {
  const [list] = trimForStorage(
    [saved(['wallet', 'history'], 0, {}, { pages: [...'abcde'], pageParams: [0, 1, 2, 3, 4] })],
    0,
  );
  expect(list.state.data).toEqual({ pages: [...'abc'], pageParams: [0, 1, 2] });
});
