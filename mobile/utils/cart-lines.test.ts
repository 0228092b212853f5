import { LIMITS } from '@bluehour/core/limits';
import { describe, expect, test } from 'vitest';
import {
  itemCountOf,
  repeatRound,
  tipOf,
  toCartLine,
  withLineAdded,
  withLineTaken,
} from './cart-lines';

const LARGE = { group: 'Size', name: 'Large' };
const LIME = { group: 'Extras', name: 'Lime' };

const item = (name, more = {}) => ({
  id: name,
  name,
  priceMinor: 500,
  available: true,
  optionGroups: [],
  ...more,
});
const line = (name, qty, options = []) => ({
  menuItemId: name,
  name,
  options,
  unitPriceMinor: 500,
  qty,
});

const PILS = item('Pils', {
  optionGroups: [{ name: 'Size', min: 1, max: 1, options: [{ name: 'Large', priceMinor: 150 }] }],
});

describe('making a line', () => {
  test('its price includes its options', () => {
    expect(toCartLine(PILS, [LARGE], 2)).toEqual({
      ...line('Pils', 2, [LARGE]),
      unitPriceMinor: 650,
    });
  });

  test('a missing or unknown choice gives none', () => {
    expect(toCartLine(PILS, [], 1)).toBeNull();
    expect(toCartLine(PILS, [LARGE, LIME], 1)).toBeNull();
  });
});

describe('adding', () => {
  test('the same options in any order join one line', () => {
    const cart = [line('Pils', 1, [LARGE, LIME])];
    expect(withLineAdded(cart, line('Pils', 2, [LIME, LARGE]))).toEqual([
      line('Pils', 3, [LARGE, LIME]),
    ]);
    expect(cart).toEqual([line('Pils', 1, [LARGE, LIME])]);
  });

  test('other options make another line', () => {
    const cart = withLineAdded([line('Pils', 1)], line('Pils', 2, [LIME]));
    expect(cart).toHaveLength(2);
    expect(itemCountOf(cart)).toBe(3);
  });

  test('a line keeps the price first seen, so that a rise still has to be reviewed', () => {
    const dearer = { ...line('Pils', 1), unitPriceMinor: 900 };
    expect(withLineAdded([line('Pils', 1)], dearer)).toEqual([line('Pils', 2)]);
  });

  test('a line fills up to its limit and no further', () => {
    const cart = [line('Pils', LIMITS.lineQuantity - 1)];
    expect(withLineAdded(cart, line('Pils', 1))).toEqual([line('Pils', LIMITS.lineQuantity)]);
    expect(withLineAdded(cart, line('Pils', 2))).toBeNull();
  });

  test('a full cart takes more of what it holds, but nothing new', () => {
    const cart = Array.from({ length: LIMITS.cartLines }, (_, at) => line(`Drink ${at}`, 1));
    expect(withLineAdded(cart.slice(1), line('Pils', 1))).toHaveLength(LIMITS.cartLines);
    expect(withLineAdded(cart, line('Drink 0', 1))).toHaveLength(LIMITS.cartLines);
    expect(withLineAdded(cart, line('Pils', 1))).toBeNull();
  });
});

describe('taking', () => {
  const cart = [line('Pils', 3), line('Pils', 1, [LIME])];

  test('lowers only the line with those options', () => {
    expect(withLineTaken(cart, line('Pils', 1))).toEqual([line('Pils', 2), cart[1]]);
  });

  test.each([3, 4])('%i of 3 removes the line', (qty) => {
    expect(withLineTaken(cart, line('Pils', qty))).toEqual([cart[1]]);
  });
});

test("a repeated round has today's prices, and names what can no longer be had", () => {
  const round = ['Negroni', 'Spritz', 'Pils', 'Olives'].map((name) => ({
    ...line(name, 2),
    nameSnapshot: name,
  }));
  const categories = [
    { items: [item('Spritz', { available: false }), PILS] },
    { items: [item('Negroni', { priceMinor: 1300 })] },
  ];
  expect(repeatRound(round, { categories })).toEqual({
    lines: [{ ...line('Negroni', 2), unitPriceMinor: 1300 }],
    // Sold out, now needing a choice, and off the menu.
    gone: ['Spritz', 'Pils', 'Olives'],
  });
});

test.each([
  [0, 0],
  [5, 53],
  [10, 107],
  [15, 160],
])('a tip of %i percent on 10.65 is %i minor units', (tipPercent, tipMinor) => {
  const lines = [{ ...line('Pils', 3), unitPriceMinor: 355 }];
  expect(tipOf({ lines, tipPercent })).toBe(tipMinor);
});
