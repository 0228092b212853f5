import {
  alpha,
  black,
  circle,
  cycle,
  darken,
  glow,
  horizontal,
  lighten,
  line,
  metal,
  mix,
  place,
  rect,
  ring,
  shape,
  spherical,
  times,
  vertical,
  type Art,
  type Box,
} from '../drawing';
import { roundTable, servedDrink } from '../props/furniture';
import { bulb, festoon, votive } from '../props/lights';
import { crescentMoon, eveningSky, windowGrid } from '../props/outdoors';
import { couple } from '../props/people';
import { frond } from '../props/plants';
import { CENTRE, WIDTH, type Stage } from './stage';

const ROOF = 860;

/** `nearness` runs from 0, lost in haze, to 1. */
function towers({ mood, random }: Stage, nearness: number, highest: number, lowest: number): Art {
  const colour = mix(mix(mood.sky[1], mood.sky[2], 0.5), darken(mood.sky[0], 0.25), nearness);
  const step = 62 + nearness * 66;
  return times(WIDTH / step + 1, (index) => {
    const top = random.between(highest, lowest);
    const [x, width] = [index * step - 30, step * random.between(0.7, 1)];
    const front: Box = [x, top, width, ROOF - top];
    return [
      random.chance(0.5) && rect(x + width * 0.2, top - 20, width * 0.6, 22, colour),
      random.chance(0.25) && [
        line(`M${x + width / 2} ${top}v-64`, colour, 3),
        circle(x + width / 2, top - 64, 3, '#FF6A5A'),
      ],
      rect(...front, vertical(colour, mix(colour, mood.sky[2], 0.25))),
      rect(x, top, width * 0.16, ROOF - top, alpha(mood.sky[3], 0.1)),
      shape(
        windowGrid(random, front, 11 + nearness * 7, random.between(0.15, 0.55)),
        alpha(random.pick([mood.light, mood.light, '#CFE6FF']), 0.4 + nearness * 0.55),
      ),
    ];
  });
}

function steppedTower({ mood, random }: Stage): Art {
  const tiers: Box[] = [
    [-18, 190, 36, 50],
    [-38, 232, 76, 60],
    [-58, 286, 116, 70],
  ];
  const shaft: Box = [-78, 350, 156, 500];
  return [
    glow(0, 250, 230, mood.light, 0.5),
    shape('M-8 192L0 70L8 192Z', lighten(mood.light, 0.5)),
    tiers.map((tier) => [
      rect(...tier, vertical(mix(mood.light, mood.accent, 0.4), lighten(mood.light, 0.5))),
      shape(windowGrid(random, tier, 17, 1), alpha(mood.sky[0], 0.6)),
    ]),
    rect(...shaft, horizontal(mix(mood.sky[0], mood.sky[1], 0.6), mood.sky[0])),
    shape(windowGrid(random, shaft, 16, 0.65), mood.light),
  ];
}

function radioTower({ mood }: Stage): Art {
  return [
    glow(0, 300, 240, mood.light, 0.5),
    shape('M-34 860L-9 230L0 70L9 230L34 860Z', metal(mix(mood.light, mood.sky[1], 0.4))),
    circle(0, 300, 66, spherical(lighten(mood.light, 0.5), mood.sky[1], mood.sky[0])),
    rect(-68, 292, 136, 24, mood.sky[0], 8),
    times(8, (index) => rect(index * 16 - 61, 298, 10, 12, mood.light)),
  ];
}

function bigWheel({ mood }: Stage): Art {
  const spoke = [
    line('M0 0H210', alpha(mood.light, 0.6), 2),
    glow(214, 0, 44, mood.accent, 0.7),
    circle(214, 0, 11, lighten(mood.light, 0.6)),
  ];
  return place(70, 450, 1, [
    glow(0, 0, 340, mood.accent, 0.35),
    [180, 210].map((radius) => ring(0, 0, radius, radius, mood.light, 4)),
    times(20, (index) => place(0, 0, 1, spoke, index * 18)),
    line('M-120 400L0 0L120 400', mood.sky[3], 9),
    circle(0, 0, 18, mood.accent),
  ]);
}

export function skyline(stage: Stage): Art {
  const { variant, mood, random } = stage;
  return [
    rect(0, 0, WIDTH, ROOF, mood.sky[3]),
    eveningSky(random, mood, 640),
    place(1200, 270, 1, crescentMoon()),
    towers(stage, 0.1, 430, 580),
    towers(stage, 0.5, 400, 660),
    place(840, 0, 1, cycle([steppedTower, radioTower, bigWheel], variant)(stage)),
    towers(stage, 0.9, 620, 760),
    rect(0, 690, WIDTH, 170, vertical(alpha(mood.sky[2], 0.3), alpha(mood.sky[1], 0.25))),
    line(times(8, (index) => `M${index * 220 + 30} 690V${ROOF}`).join(''), mood.shadow, 8),
    rect(0, 682, WIDTH, 13, vertical(mood.light, mood.shadow)),
    rect(0, ROOF, WIDTH, 140, vertical(mix('#7A4426', mood.shadow, 0.35), mood.shadow)),
    line(
      times(
        25,
        (index) => `M${CENTRE + (index - 12) * 70} ${ROOF}L${CENTRE + (index - 12) * 120} 1000`,
      ).join(''),
      black(0.35),
      3,
    ),
    line(`M0 ${ROOF}H${WIDTH}`, mood.light, 4),
    place(470, 640, 0.88, couple(random, mood, 'standing', 0.25, 160)),
    place(1160, 950, 1, roundTable(400, '#D9B08A', mood)),
    place(
      1030,
      930,
      0.62,
      servedDrink(cycle(['cosmopolitan', 'margarita', 'spritz'] as const, variant)),
    ),
    place(1270, 920, 0.62, servedDrink('champagne')),
    place(1400, 940, 1, votive()),
    [-88, -60, -30].map((degrees) =>
      place(-70, 1020, 0.8, frond(mix('#0C3A2C', mood.shadow, 0.6)), degrees),
    ),
    festoon([0, 170], [720, -20], 70, 7, () => bulb(mood.light)),
  ];
}
