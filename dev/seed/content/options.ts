import type { OptionGroup } from '@bluehour/core/api/menus';

type Surcharges = Record<string, number>;

function oneOf(name: string, surcharges: Surcharges): OptionGroup {
  const options = Object.entries(surcharges).map(([name, priceMinor]) => ({ name, priceMinor }));
  return { name, min: 1, max: 1, options };
}

function upTo(max: number, name: string, surcharges: Surcharges): OptionGroup {
  return { ...oneOf(name, surcharges), min: 0, max };
}

export const MEASURE = oneOf('Size', { Single: 0, Double: 350 });
export const BEER_SIZE = oneOf('Size', { '0.3 l': 0, '0.5 l': 170 });
export const WINE_SIZE = oneOf('Size', { '125 ml': 0, '175 ml': 250, '250 ml': 550 });
export const TONIC = oneOf('Mixer', {
  'Indian tonic': 0,
  'Light tonic': 0,
  'Elderflower tonic': 50,
});
export const MIXER = upTo(1, 'Mixer', { Soda: 0, Tonic: 200, Cola: 200, 'Ginger beer': 250 });
export const DIPS = upTo(2, 'Extras', {
  'Smoked ketchup': 80,
  'Green chilli sauce': 80,
  'Truffle salt': 150,
});
export const TOPPINGS = upTo(3, 'Extras', { Guacamole: 200, Jalapeños: 80, 'Black beans': 150 });
