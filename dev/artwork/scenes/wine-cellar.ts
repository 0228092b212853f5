import {
  alpha,
  arch,
  black,
  BRASS,
  circle,
  darken,
  diagonal,
  glow,
  lighten,
  line,
  mix,
  place,
  polar,
  rect,
  ring,
  shape,
  spherical,
  symmetric,
  times,
  type Art,
  type Mood,
} from '../drawing';
import { wineBottle } from '../props/bottles';
import { cheeseBoard } from '../props/cheese-board';
import { bistroTable, roundTable, servedDrink, tiledFloor } from '../props/furniture';
import { candlestick } from '../props/lights';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';

const EYE_LEVEL = 500;

function barrelEnd(oak: string): Art {
  return [
    circle(0, 0, 74, darken(oak, 0.7)),
    ring(0, 0, 67, 67, diagonal(lighten(oak, 0.3), darken(oak, 0.4)), 8),
    circle(0, 0, 58, spherical(lighten(oak, 0.1), darken(oak, 0.45))),
    line('M-36 -45V45M-12 -56V56M12 -56V56M36 -45V45', black(0.3), 1.5),
    ring(0, -12, 18, 14, black(0.35), 2),
    line('M0 26V44M-7 28H7', BRASS, 5),
  ];
}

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
  const { mood, random } = stage;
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
    place(1080, 920, 2.1, wineBottle('#26301C', '#A81C30')),
    place(930, 940, 0.62, servedDrink('red-wine')),
    place(1220, 930, 1.15, candlestick(130)),
    place(600, 960, 0.54, cheeseBoard(random)),
  ];
}
