import { expect, test } from 'vitest';
import { priceItem } from './pricing';

const group = (name, min, max, prices) => ({
  name,
  min,
  max,
  options: Object.entries(prices).map(([option, priceMinor]) => ({ name: option, priceMinor })),
});
const GIN = {
  priceMinor: 800,
  optionGroups: [
    group('Size', 1, 1, { Single: 0, Double: 300 }),
    group('Ice', 0, 2, { Double: 10, Crushed: 20, Clear: 50 }),
  ],
};

test.each([
  ['Size:Single', 800],
  ['Size:Single Ice:Double', 810],
  ['Ice:Clear Size:Double Ice:Crushed', 1170],
  ['Ice:Clear', undefined],
  ['Size:Single Ice:Clear Ice:Clear', undefined],
  ['Size:Single Ice:Double Ice:Crushed Ice:Clear', undefined],
  ['Size:Single Mixer:Tonic', undefined],
])('%s costs %s', (chosen, price) => {
  const choices = chosen.split(' ').map((choice) => /(?<group>.+):(?<name>.+)/.exec(choice).groups);
  expect(priceItem(GIN, choices)?.unitPriceMinor).toBe(price);
});
