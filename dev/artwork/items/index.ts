import {
  BRASS,
  moods,
  place,
  seededRandom,
  type Art,
  type MoodName,
  type Random,
} from '../drawing';
import { wineBottle } from '../props/bottles';
import { cheeseBoard } from '../props/cheese-board';
import { drink } from '../props/drink';
import { recipes, type DrinkName } from '../props/recipes';
import { onBarTop } from './bar-top';
import { espresso } from './espresso';
import { candle, cutFruit, jigger, peanuts, shaker } from '../props/barware';
import { fries, nachos, olives } from './snacks';

interface StillLife {
  mood: MoodName;
  draw: (random: Random) => Art;
  left?: Art;
  right?: Art;
}

function served(name: DrinkName, mood: MoodName, left?: Art, right?: Art): StillLife {
  return { mood, left, right, draw: () => drink(recipes[name]) };
}

function wine(colour: string, foil: string): Art {
  return place(0, 0, 2.4, wineBottle(colour, foil));
}

const stillLifes = {
  negroni: served('negroni', 'teal', cutFruit('orange'), jigger()),
  'old-fashioned': served('old-fashioned', 'emerald', jigger(), candle()),
  'dry-martini': served('dry-martini', 'sapphire', shaker()),
  'espresso-martini': served('espresso-martini', 'teal', candle(), jigger()),
  margarita: served('margarita', 'ruby', cutFruit('lime')),
  mojito: served('mojito', 'teal', undefined, cutFruit('lime')),
  spritz: served('spritz', 'sapphire', cutFruit('orange')),
  'gin-and-tonic': served('gin-and-tonic', 'emerald', jigger(), cutFruit('lime')),
  'whisky-sour': served('whisky-sour', 'ruby', candle(), cutFruit('lemon')),
  cosmopolitan: served('cosmopolitan', 'violet', shaker(), candle()),
  'mai-tai': served('mai-tai', 'emerald', cutFruit('lime')),
  'blue-hour': served('blue-hour', 'amber', candle(), cutFruit('lemon')),
  lager: served('lager', 'sapphire', undefined, peanuts()),
  'pale-ale': served('pale-ale', 'emerald', peanuts()),
  stout: served('stout', 'amber', candle(), peanuts()),
  'red-wine': served('red-wine', 'amber', wine('#24121A', '#9E1B2B'), candle()),
  'white-wine': served('white-wine', 'teal', candle(), wine('#8A9A34', BRASS)),
  rose: served('rose', 'violet', wine('#F2908C', '#E8E2DA'), candle()),
  champagne: served(
    'champagne',
    'ruby',
    wine('#16402A', BRASS),
    place(-70, 0, 0.88, drink(recipes.champagne)),
  ),
  cola: served('cola', 'teal', cutFruit('lemon')),
  lemonade: served('lemonade', 'sapphire', undefined, cutFruit('lemon')),
  espresso: { mood: 'amber', draw: espresso },
  olives: { mood: 'teal', draw: olives },
  fries: { mood: 'sapphire', draw: fries },
  nachos: { mood: 'ruby', draw: nachos },
  'cheese-board': { mood: 'emerald', draw: cheeseBoard },
} satisfies Record<string, StillLife>;

export type ItemPictureName = keyof typeof stillLifes;

export function itemSvg(name: ItemPictureName): string {
  const { mood, draw, left, right }: StillLife = stillLifes[name];
  const random = seededRandom(name);
  return onBarTop({ subject: draw(random), left, right }, moods[mood], random);
}
