import {
  beer,
  BEERS,
  cocktail,
  COCKTAILS,
  type ItemContent,
  SNACKS,
  SOFT_DRINKS,
  SPIRITS,
  wine,
  WINES,
} from './items';

/** Items by category, both in the order shown. */
export type MenuContent = Record<string, ItemContent[]>;

const { negroni, blueHour, ginAndTonic, espressoMartini, oldFashioned, whiskySour } = COCKTAILS;
const { martini, margarita, mojito, spritz, cosmopolitan, maiTai } = COCKTAILS;
const { olives, fries, nachos, cheese } = SNACKS;

export const LOUNGE_MENU: MenuContent = {
  Cocktails: [
    negroni,
    blueHour,
    ginAndTonic,
    { ...maiTai, available: false },
    espressoMartini,
    oldFashioned,
    margarita,
    whiskySour,
    spritz,
  ],
  Beer: Object.values(BEERS),
  Wine: Object.values(WINES),
  Spirits: SPIRITS,
  'Alcohol-free': SOFT_DRINKS,
  Snacks: Object.values(SNACKS),
};

export const CLASSICS_MENU: MenuContent = {
  Stirred: [
    martini,
    oldFashioned,
    negroni,
    cocktail('old-fashioned', 'Sazerac', 1400, 'Rye, bitters and a rinse of absinthe.'),
  ],
  Shaken: [whiskySour, espressoMartini, cosmopolitan],
  'By the glass': [WINES.champagne, WINES.red],
  'Alcohol-free': SOFT_DRINKS,
  'To share': [olives, cheese],
};

export const OPEN_AIR_MENU: MenuContent = {
  Aperitivo: [spritz, ginAndTonic, mojito, negroni],
  Wine: [WINES.rose, WINES.white, WINES.champagne],
  Beer: [BEERS.lager, BEERS.paleAle],
  'Alcohol-free': SOFT_DRINKS,
  'Small plates': [olives, fries, cheese],
};

export const LATE_MENU: MenuContent = {
  Cocktails: [cosmopolitan, espressoMartini, blueHour, margarita],
  Highballs: [
    ginAndTonic,
    mojito,
    cocktail('cola', 'Cuba Libre', 950, 'Golden rum, cola and a squeeze of lime.'),
  ],
  'Beer and bubbles': [BEERS.lager, WINES.champagne],
  'Alcohol-free': SOFT_DRINKS,
  'Late bites': [fries, nachos],
};

export const CELLAR_MENU: MenuContent = {
  Red: [
    WINES.red,
    wine('red-wine', 'Blaufränkisch', 720, 'Blackberry, pepper and bright acidity.'),
    wine('red-wine', 'Barolo', 1400, 'Roses, tar and firm tannins.'),
  ],
  'White and rosé': [
    WINES.white,
    wine('white-wine', 'Chablis', 950, 'Flint and lemon, with no oak.'),
    WINES.rose,
    WINES.champagne,
  ],
  'Alcohol-free': SOFT_DRINKS,
  'From the larder': [cheese, olives],
};

export const TAPROOM_MENU: MenuContent = {
  'On tap': [
    BEERS.paleAle,
    BEERS.lager,
    BEERS.stout,
    beer('pale-ale', 'Foundry IPA', 560, 'Mango, resin and a proper bitterness. 6.5%.'),
    beer('lager', 'Wheat Beer', 460, 'Cloudy, with banana and clove. 5.1%.'),
  ],
  'Not beer': [ginAndTonic, WINES.white],
  'Alcohol-free': SOFT_DRINKS,
  Kitchen: [fries, nachos, cheese],
};

export const TIKI_MENU: MenuContent = {
  'Rum and friends': [
    maiTai,
    cocktail('blue-hour', 'Blue Lagoon', 1100, 'Vodka, blue curaçao and lemonade.'),
    cocktail('spritz', 'Jungle Bird', 1250, 'Dark rum, red bitters and pineapple.'),
    mojito,
    margarita,
  ],
  Beer: [BEERS.lager, BEERS.paleAle],
  'Alcohol-free': SOFT_DRINKS,
  Snacks: [nachos, fries],
};
