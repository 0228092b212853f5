import {
  alpha,
  arch,
  BRASS,
  circle,
  cycle,
  darken,
  glow,
  line,
  mix,
  place,
  polar,
  rect,
  ring,
  shape,
  symmetric,
  times,
  type Art,
  type Mood,
} from '../drawing';
import { wineBottle } from '../props/bottles';
import { cheeseBoard } from '../props/cheese-board';
import { barrelEnd, bistroTable, roundTable, servedDrink, tiledFloor } from '../props/furniture';
import { candlestick } from '../props/lights';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';

const EYE_LEVEL = 500;
const WINES = [
  { name: 'red-wine', bottle: '#26301C' },
  { name: 'white-wine', bottle: '#8A9A34' },
  { name: 'rose', bottle: '#F2908C' },
] as const;

/** One rib of the vault and its barrels, centred on the vanishing point. */
function bay({ mood, random }: Stage, gloom: number): Art {
  const stone = mix(mix('#E8964E', mood.wall, 0.25 + gloom * 0.6), mood.shadow, gloom);
  const block = (): Art =>
    rect(0, -15, 44, 30, mix(stone, mood.light, random.between(0.08, 0.34) * (1 - gloom * 0.8)), 3);
  const oak = mix('#C27A38', mood.shadow, gloom * 0.45);
  return [
    shape(`${arch(0, -270, 270, 190)}H420V-400H-420V190Z`, darken(stone, 0.25)),
    [0, 1].map((course) =>
      times(26 + course * 4, (index) => {
        const degrees = 180 + (index * 180) / (25 + course * 4);
        return place(...polar(degrees, 268 + course * 48), 1, block(), degrees);
      }),
    ),
    line(arch(0, -270, 270, 190), alpha(mood.light, 0.7 - gloom * 0.5), 5),
    symmetric([
      times(5, (index) => place(268, 34 + index * 34, 1, block())),
      place(272, 140, 0.7, barrelEnd(oak)),
      place(286, 42, 0.66, barrelEnd(oak)),
    ]),
  ];
}

function bottleRack({ mood, random }: Stage): Art {
  return [
    rect(500, 200, 600, 500, mix('#A85A24', mood.light, 0.35)),
    times(12, (row) =>
      times(15, (column) =>
        place(520 + column * 40, 230 + row * 40, 1, [
          rect(-17, -17, 34, 34, '#4A2010'),
          random.chance(0.85) && [
            circle(0, 3, 13, '#16241A'),
            circle(0, 3, 6, random.pick([BRASS, '#C2263A'])),
          ],
        ]),
      ),
    ),
  ];
}

function candleWheel({ shadow, light }: Mood): Art {
  return [
    glow(0, -40, 340, light, 0.5),
    line('M0 -300V-160L-140 0M0 -160L140 0', shadow, 4),
    ring(0, 0, 150, 20, shadow, 11),
    [-146, -78, 0, 78, 146].map((x) => place(x, 18 - Math.abs(x) / 8, 0.5, candlestick(50))),
  ];
}

export function wineCellar(stage: Stage): Art {
  const { variant, mood, random } = stage;
  const wine = cycle(WINES, variant);
  return [
    rect(0, 0, WIDTH, HEIGHT, mood.shadow),
    bottleRack(stage),
    tiledFloor(EYE_LEVEL, 690, mix('#5A2C18', mood.shadow, 0.5), mix('#8A4C28', mood.shadow, 0.4)),
    glow(CENTRE, 520, 420, mood.light, 0.8),
    [1, 1.36, 1.85, 2.5].map((scale, index) =>
      place(CENTRE, EYE_LEVEL, scale, bay(stage, index * 0.28)),
    ),
    place(CENTRE, 240, 1, candleWheel(mood)),
    place(770, 730, 0.44, bistroTable(random, mood, 0.7)),
    place(860, 960, 1, roundTable(620, '#8E3A22', mood)),
    place(1080, 920, 2.1, wineBottle(wine.bottle, '#A81C30')),
    place(930, 940, 0.62, servedDrink(wine.name)),
    place(1220, 930, 1.15, candlestick(130)),
    variant === 2
      ? place(560, 930, 0.6, servedDrink(wine.name))
      : place(600, 950, 0.54, cheeseBoard(random)),
  ];
}
