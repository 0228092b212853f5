import type { MenuItem } from '@bluehour/core/api/menus';
import type { ItemPictureName } from '../../artwork/pictures';
import { BEER_SIZE, DIPS, MEASURE, MIXER, TONIC, TOPPINGS, WINE_SIZE } from './options';

type Details = Partial<
  Pick<MenuItem, 'available' | 'ageRestricted' | 'allergens' | 'dietLabels' | 'optionGroups'>
>;

export interface ItemContent extends Details {
  picture: ItemPictureName | null;
  name: string;
  priceMinor: number;
  description: string;
}

function kindOfItem(usual: Details) {
  return (
    picture: ItemPictureName | null,
    name: string,
    priceMinor: number,
    description: string,
    details?: Details,
  ): ItemContent => ({ picture, name, priceMinor, description, ...usual, ...details });
}

const VEGAN = { dietLabels: ['Vegan'] };
const SULPHITES = { allergens: ['Sulphites'] };

export const cocktail = kindOfItem({ ageRestricted: true });
export const beer = kindOfItem({
  ageRestricted: true,
  allergens: ['Gluten'],
  optionGroups: [BEER_SIZE],
});
export const wine = kindOfItem({ ageRestricted: true, ...SULPHITES, optionGroups: [WINE_SIZE] });
const spirit = kindOfItem({ ageRestricted: true, optionGroups: [MEASURE, MIXER] });
const softDrink = kindOfItem({ dietLabels: ['Alcohol-free', 'Vegan'] });
const snack = kindOfItem({ dietLabels: ['Vegetarian'] });

export const COCKTAILS = {
  negroni: cocktail(
    'negroni',
    'Negroni',
    1200,
    'Gin, red bitters and sweet vermouth, stirred over one big cube.',
    { ...SULPHITES, ...VEGAN },
  ),
  blueHour: cocktail(
    'blue-hour',
    'Blue Hour',
    1350,
    'Gin, blue curaçao and lemon, the colour of the sky just after sunset.',
    VEGAN,
  ),
  ginAndTonic: cocktail(
    'gin-and-tonic',
    'Gin & Tonic',
    950,
    'London dry gin, plenty of ice and the tonic of your choice.',
    { ...VEGAN, optionGroups: [MEASURE, TONIC] },
  ),
  espressoMartini: cocktail(
    'espresso-martini',
    'Espresso Martini',
    1300,
    'Vodka, coffee liqueur and a fresh shot, shaken hard.',
  ),
  oldFashioned: cocktail(
    'old-fashioned',
    'Old Fashioned',
    1300,
    'Bourbon, demerara and bitters with a twist of orange.',
    VEGAN,
  ),
  whiskySour: cocktail(
    'whisky-sour',
    'Whisky Sour',
    1250,
    'Bourbon, lemon and sugar under a silky foam.',
    { allergens: ['Eggs'] },
  ),
  martini: cocktail(
    'dry-martini',
    'Dry Martini',
    1300,
    'Gin from the freezer, a little vermouth and an olive.',
    SULPHITES,
  ),
  margarita: cocktail(
    'margarita',
    'Margarita',
    1150,
    'Blanco tequila, triple sec and lime with a salted rim.',
    VEGAN,
  ),
  mojito: cocktail('mojito', 'Mojito', 1100, 'White rum, a fistful of mint, lime and soda.', VEGAN),
  spritz: cocktail(
    'spritz',
    'Venetian Spritz',
    900,
    'Orange aperitivo, prosecco and a splash of soda.',
    SULPHITES,
  ),
  cosmopolitan: cocktail(
    'cosmopolitan',
    'Cosmopolitan',
    1150,
    'Citrus vodka, cranberry and lime, served very cold.',
    VEGAN,
  ),
  maiTai: cocktail(
    'mai-tai',
    'Mai Tai',
    1300,
    'Two rums, curaçao, lime and our own almond syrup.',
    { allergens: ['Nuts'] },
  ),
};

export const BEERS = {
  lager: beer(
    'lager',
    'House Lager',
    420,
    'Crisp, unfiltered and brewed across the river. 4.8%.',
    VEGAN,
  ),
  paleAle: beer(
    'pale-ale',
    'Towpath Pale Ale',
    480,
    'Grapefruit and pine with a dry finish. 5.2%.',
  ),
  stout: beer('stout', 'Milk Stout', 520, 'Coffee, cocoa and a thick, creamy head. 5.5%.', {
    allergens: ['Gluten', 'Milk'],
  }),
};

export const WINES = {
  red: wine('red-wine', 'Rioja Crianza', 650, 'Cherry, vanilla and a year in oak.'),
  white: wine(
    'white-wine',
    'Grüner Veltliner',
    580,
    'Green apple and white pepper, bone dry.',
    VEGAN,
  ),
  rose: wine('rose', 'Provence Rosé', 620, 'Pale and dry, with wild strawberry.'),
  champagne: wine(
    'champagne',
    'Champagne Brut',
    1450,
    'A flute of fine bubbles, brioche and lemon peel.',
    { optionGroups: [] },
  ),
};

export const SPIRITS = [
  spirit(null, 'London Dry Gin', 650, 'Juniper first, citrus after. 43%.'),
  spirit(null, 'Rye Vodka', 600, 'Clean, with a little spice. 40%.'),
  spirit(null, 'Jamaican Rum, 8 years', 800, 'Banana, molasses and oak. 43%.'),
  spirit(null, 'Tequila Reposado', 850, 'Pure agave, rested for six months. 40%.'),
  spirit(null, 'Kentucky Bourbon', 750, 'Caramel and toasted corn. 45%.'),
  spirit(null, 'Islay Single Malt, 10 years', 1100, 'Peat smoke and sea salt. 46%.'),
  spirit(null, 'Cognac VSOP', 1050, 'Dried apricot and warm spice. 40%.'),
];

export const SOFT_DRINKS = [
  softDrink('lemonade', 'Cloudy Lemonade', 480, 'Squeezed here every afternoon.'),
  softDrink('mojito', 'Virgin Mojito', 700, 'All of the mint and lime, none of the rum.'),
  softDrink('cola', 'Cola', 400, 'Over ice, with a slice.'),
  softDrink('espresso', 'Espresso', 300, 'A short, dark roast.'),
];

export const SNACKS = {
  olives: snack('olives', 'Marinated Olives', 450, 'With lemon peel, garlic and thyme.', {
    dietLabels: ['Vegan', 'Gluten-free'],
  }),
  fries: snack('fries', 'Skin-on Fries', 550, 'Fried twice and tossed in rosemary salt.', {
    ...VEGAN,
    optionGroups: [DIPS],
  }),
  nachos: snack(
    'nachos',
    'Loaded Nachos',
    950,
    'Melted cheese, salsa and sour cream. Enough for two.',
    { allergens: ['Milk'], optionGroups: [TOPPINGS] },
  ),
  cheese: snack(
    'cheese-board',
    'Cheese Board',
    1500,
    'Three cheeses, grapes, walnuts and crackers.',
    { allergens: ['Milk', 'Gluten', 'Nuts'] },
  ),
};
