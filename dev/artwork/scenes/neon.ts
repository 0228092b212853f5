import {
  alpha,
  cycle,
  darken,
  glow,
  line,
  mirrored,
  mix,
  place,
  WHITE,
  type Art,
} from '../drawing';
import { brickWall, counter, servedDrink } from '../props/furniture';
import { guest } from '../props/people';
import { CENTRE, type Stage } from './stage';

/** Each letter's width and its tube, 100 high. */
const LETTERS = {
  A: [68, 'M0 100L34 0L68 100M13 68H55'],
  B: [56, 'M0 48V0H22C58 0 58 48 22 48C66 48 66 100 24 100H0V48H22'],
  C: [58, 'M58 16C40 -12 0 0 0 50S40 112 58 84'],
  D: [54, 'M0 0V100H16C72 100 72 0 16 0Z'],
  E: [50, 'M50 0H0V100H50M0 50H40'],
  I: [6, 'M0 0V100'],
  K: [48, 'M0 0V100M52 0L2 58M20 40L56 100'],
  L: [44, 'M0 0V100H48'],
  N: [56, 'M0 100V0L56 100V0'],
  O: [64, 'M32 0C-10 0 -10 100 32 100S74 0 32 0'],
  R: [56, 'M0 100V0H22C62 0 62 52 22 52H0M24 52L56 100'],
  S: [56, 'M54 14C36 -12 -4 2 4 30C10 52 56 46 56 76C54 106 12 108 0 84'],
  T: [42, 'M0 0H62M31 0V100'],
} as const;
const TRACKING = 30;

const PINK = '#FF3DA0';
const CYAN = '#2EE6FF';
const GOLD = '#FFB52E';
const LIME = '#9BFF57';

/** Ever narrower strokes stand in for a blur. */
function tube(data: string, colour: string): Art {
  return [
    [64, 48, 36, 26, 19].map((width) => line(data, alpha(colour, 2.8 / width), width)),
    line(data, colour, 12),
    line(data, mix(colour, WHITE, 0.85), 5),
  ];
}

/** Centred on the origin. */
function word(letters: readonly (keyof typeof LETTERS)[], colour: string): Art {
  let pen = 0;
  const tubes = letters.map((letter) => {
    const [width, data] = LETTERS[letter];
    const placed = place(pen, 0, 1, tube(data, colour));
    pen += width + TRACKING;
    return placed;
  });
  return place((TRACKING - pen) / 2, 0, 1, tubes);
}

/** Each with the colours that it throws on the wall, high up and low down. */
const SIGNS = [
  {
    high: CYAN,
    low: PINK,
    tubes: [
      tube('M-150 -330H150L0 -166ZM0 -166V-60M-72 -56H72M-380 172Q0 146 380 166', CYAN),
      tube('M-92 -296Q-46 -312 0 -296T92 -296', PINK),
      tube('M-8 -228L-104 -388M-44 -258a19 19 0 1 0 38 0a19 19 0 1 0 -38 0', LIME),
      tube('M92 -350A60 60 0 1 1 132 -276M-250 -230v64m-32 -32h64M244 -190v48m-24 -24h48', GOLD),
      place(0, 0, 1.2, word(['C', 'O', 'C', 'K', 'T', 'A', 'I', 'L', 'S'], PINK)),
    ],
  },
  {
    high: GOLD,
    low: CYAN,
    tubes: [
      tube('M0 -370A118 118 0 1 0 112 -214A100 100 0 0 1 0 -370Z', GOLD),
      tube(
        'M120 -340v64m-32 -32h64M-220 -240v48m-24 -24h48M-300 160H300l-44 -30m44 30l-44 30',
        PINK,
      ),
      place(0, -84, 1.9, word(['B', 'A', 'R'], CYAN)),
    ],
  },
  {
    high: CYAN,
    low: GOLD,
    tubes: [
      tube('M-260 -200H260a150 150 0 0 1 0 300H-260a150 150 0 0 1 0 -300', CYAN),
      place(0, -124, 1.5, word(['D', 'A', 'N', 'C', 'E'], GOLD)),
    ],
  },
];

export function neon({ variant, mood, random, reversed }: Stage): Art {
  const { high, low, tubes } = cycle(SIGNS, variant);
  const hung = place(0, 0, 1, tubes, -4);
  const drinker = (dress: boolean, light: string): Art =>
    guest(random, { ...mood, light }, 'standing', 0.84, { dress, arms: 'hold' });
  return [
    brickWall(random, darken(mood.wall, 0.42), 860),
    glow(CENTRE, 560, 820, low, 0.5, 0.55),
    glow(CENTRE, 260, 460, high, 0.38),
    place(CENTRE, 490, 1, reversed ? mirrored(hung) : hung),
    place(20, 880, 1.25, drinker(false, high)),
    place(230, 910, 1.25, drinker(true, low)),
    place(1390, 900, 1.3, mirrored(drinker(false, low))),
    place(1570, 910, 1.2, mirrored(drinker(true, high))),
    counter(850, 130, darken(mood.wall, 0.55), { ...mood, light: low }),
    place(660, 915, 0.33, servedDrink('cosmopolitan')),
    place(840, 925, 0.36, servedDrink('blue-hour')),
    place(1000, 912, 0.3, servedDrink('mojito')),
  ];
}
