import { describe, expect, test } from 'vitest';
import { searchMenu, toMenuRows } from './menu-rows';

const item = (name, description = '', dietLabels = []) => ({
  id: name,
  name,
  description,
  dietLabels,
});

const [ROSE, VELTLINER, RIOJA] = [
  item('Rosé', 'Dry and pale'),
  item('Grüner Veltliner', 'Dry, with pepper'),
  item('Rioja'),
];
const OLIVES = item('Olives', 'Green (pitted)', ['Vegan']);
const CATEGORIES = [
  { id: 'wine', name: 'Wine', items: [ROSE, VELTLINER, RIOJA] },
  { id: 'snacks', name: 'Snacks', items: [OLIVES] },
];

describe('searching', () => {
  test.each([
    ['ROSE', [ROSE]],
    ['riója', [RIOJA]],
    ['dry', [ROSE, VELTLINER]],
    [' pepper  gruner ', [VELTLINER]],
    ['vegan', [OLIVES]],
    ['snacks', [OLIVES]],
    ['(pit', [OLIVES]],
    ['dry olives', []],
  ])('"%s"', (search, found) => {
    expect(searchMenu(CATEGORIES, search).flatMap(({ items }) => items)).toEqual(found);
  });

  test('a category with no match is left out', () => {
    expect(searchMenu(CATEGORIES, 'olives')).toEqual([CATEGORIES[1]]);
  });

  test('a blank search leaves the menu as it is', () => {
    expect(searchMenu(CATEGORIES, '  ')).toBe(CATEGORIES);
  });
});

test('under each heading, cards go two to a row and other items one', () => {
  expect(toMenuRows(CATEGORIES, ({ id }) => id === 'wine')).toEqual([
    { kind: 'heading', key: 'wine', categoryId: 'wine', name: 'Wine' },
    { kind: 'cards', key: ROSE.id, categoryId: 'wine', items: [ROSE, VELTLINER] },
    { kind: 'cards', key: RIOJA.id, categoryId: 'wine', items: [RIOJA] },
    { kind: 'heading', key: 'snacks', categoryId: 'snacks', name: 'Snacks' },
    { kind: 'compact', key: OLIVES.id, categoryId: 'snacks', item: OLIVES },
  ]);
});
