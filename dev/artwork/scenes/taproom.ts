import {
  BLACK,
  black,
  BRASS,
  circle,
  cycle,
  darken,
  diagonal,
  ellipse,
  glow,
  horizontal,
  lighten,
  line,
  metal,
  mix,
  place,
  rect,
  shape,
  symmetric,
  times,
  vertical,
  white,
  type Art,
  type Random,
} from '../drawing';
import { peanuts } from '../props/barware';
import { barrelEnd, brickWall, counter, servedDrink } from '../props/furniture';
import { domeLamp } from '../props/lights';
import { CENTRE, type Stage } from './stage';

const COPPER = '#D2723A';
const STEEL = '#B9C0CC';
const HANDLE_COLOURS = ['#D2432F', '#F0B429', '#1F8A80', '#F2E6D0', '#2F62D0'];

function kettle(): Art {
  return [
    rect(-26, 0, 52, 260, metal(COPPER)),
    shape('M-190 420C-186 300 -50 290 -26 200H26C50 290 186 300 190 420Z', metal(COPPER)),
    rect(-190, 420, 380, 400, metal(COPPER)),
    [412, 680].map((y) => [
      rect(-196, y, 392, 22, metal(BRASS), 6),
      times(12, (index) => circle(index * 32 - 176, y + 11, 3.5, black(0.45))),
    ]),
    circle(0, 540, 50, metal(BRASS)),
    circle(0, 540, 40, '#FBF0D8'),
    times(7, (tick) => place(0, 540, 1, line('M28 0h7', '#3A2418', 2), 150 + tick * 40)),
    line('M0 540l18 -22', '#C2261E', 4),
  ];
}

function caskStack(): Art {
  return times(3, (row) =>
    (row === 0 ? [0] : [-92, 92]).map((x) =>
      place(x, row === 0 ? 362 : 340 + row * 182, 1.24, barrelEnd('#C27A38')),
    ),
  );
}

function chalkboard(random: Random): Art {
  const entry = (index: number): Art =>
    place(index % 2 ? 24 : -256, 50 + Math.floor(index / 2) * 50, 1, [
      circle(8, 0, 9, cycle(HANDLE_COLOURS, index)),
      line(
        `M32 6${times(random.between(8, 13), () => `q8 ${random.pick([-16, -16, -36])} 5 -4t6 4`).join('')}`,
        white(0.75),
        2.5,
      ),
      line('M204 0h24', '#F7CE6A', 5),
    ]);
  return [
    rect(-300, 0, 600, 250, '#9A6232', 8),
    rect(-286, 14, 572, 222, diagonal('#26332F', '#121A19')),
    times(8, entry),
  ];
}

function tap(random: Random, colour: string): Art {
  const handle = random.pick([
    'M-8 -40L-21 -170Q0 -190 21 -170L8 -40Z',
    'M-7 -40V-84H-22V-176H22V-84H7V-40Z',
    'M-7 -40V-112A33 33 0 1 1 7 -112V-40Z',
  ]);
  return [
    shape(handle, horizontal(lighten(colour, 0.2), colour, darken(colour, 0.4))),
    circle(0, -144, 13, darken(colour, 0.6)),
    circle(0, -144, 6, '#FFF4DC'),
    circle(0, 0, 23, metal(STEEL)),
    rect(-9, -46, 18, 116, metal(STEEL), 7),
  ];
}

export function taproom({ variant, mood, random }: Stage): Art {
  const firstColour = Math.floor(random.between(0, HANDLE_COLOURS.length));
  return [
    brickWall(random, mix(mood.wall, '#6A2E1C', 0.2), 820),
    glow(CENTRE, 520, 760, mood.light, 0.55, 0.6),
    [170, 1430].map((x) => [
      glow(x, 560, 340, BLACK, 0.7, 1.3),
      place(x, 0, 1, cycle([kettle, caskStack], variant)()),
    ]),
    place(CENTRE, 70, 1, chalkboard(random)),
    [390, 1210].map((x) => place(x, 190, 0.95, domeLamp(mood, darken(mood.accent, 0.3)))),
    counter(790, 160, '#8E4E22', mood),
    symmetric(
      [rect(404, 530, 52, 290, metal(BRASS)), ellipse(430, 820, 52, 12, metal(BRASS))],
      CENTRE,
    ),
    rect(
      384,
      500,
      832,
      68,
      vertical(darken(BRASS, 0.3), lighten(BRASS, 0.6), BRASS, darken(BRASS, 0.65)),
      34,
    ),
    times(8, (index) =>
      place(471 + index * 94, 534, 1, tap(random, cycle(HANDLE_COLOURS, firstColour + index))),
    ),
    times(3, (index) =>
      place(
        610 + index * 190,
        895 + (index % 2) * 18,
        0.56,
        servedDrink(cycle(['stout', 'lager', 'pale-ale'] as const, firstColour + index)),
      ),
    ),
    place(1290, 900, 0.9, peanuts()),
  ];
}
