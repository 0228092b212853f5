import { alpha, darken, glow, line, mirrored, mix, place, WHITE, type Art } from '../drawing';
import { brickWall, counter, servedDrink } from '../props/furniture';
import { guest } from '../props/people';
import { CENTRE, type Stage } from './stage';

const LETTER_C = 'M58 16C40 -12 0 0 0 50S40 112 58 84';
/** The word COCKTAILS: each letter's left edge and its tube. */
const LETTERING = [
  [0, LETTER_C],
  [86, 'M32 0C-10 0 -10 100 32 100S74 0 32 0'],
  [180, LETTER_C],
  [270, 'M0 0V100M52 0L2 58M20 40L56 100'],
  [348, 'M0 0H62M31 0V100'],
  [418, 'M0 100L34 0L68 100M13 68H55'],
  [518, 'M0 0V100'],
  [556, 'M0 0V100H48'],
  [630, 'M54 14C36 -12 -4 2 4 30C10 52 56 46 56 76C54 106 12 108 0 84'],
] as const;

/** Ever narrower strokes stand in for a blur. */
function tube(data: string, colour: string): Art {
  return [
    [64, 48, 36, 26, 19].map((width) => line(data, alpha(colour, 2.8 / width), width)),
    line(data, colour, 12),
    line(data, mix(colour, WHITE, 0.85), 5),
  ];
}

function sign(lettering: string, glass: string): Art {
  return [
    tube('M-150 -330H150L0 -166ZM0 -166V-60M-72 -56H72', glass),
    tube('M-92 -296Q-46 -312 0 -296T92 -296', lettering),
    tube('M-8 -228L-104 -388M-44 -258a19 19 0 1 0 38 0a19 19 0 1 0 -38 0', '#9BFF57'),
    tube('M92 -350A60 60 0 1 1 132 -276M-250 -230v64m-32 -32h64M244 -190v48m-24 -24h48', '#FFC93A'),
    LETTERING.map(([x, data]) => place(x * 1.2 - 412, 0, 1.2, tube(data, lettering))),
    tube('M-380 172Q0 146 380 166', glass),
  ];
}

export function neon({ mood, random, reversed }: Stage): Art {
  const [lettering, glass] = reversed ? ['#2EE6FF', '#FF7A3A'] : ['#FF3DA0', '#2EE6FF'];
  const hung = place(0, 0, 1, sign(lettering, glass), -4);
  const drinker = (dress: boolean, light: string): Art =>
    guest(random, { ...mood, light }, 'standing', 0.84, { dress, arms: 'hold' });
  return [
    brickWall(random, darken(mood.wall, 0.42), 860),
    glow(CENTRE, 560, 820, lettering, 0.5, 0.55),
    glow(CENTRE, 260, 460, glass, 0.38),
    place(CENTRE, 490, 1, reversed ? mirrored(hung) : hung),
    place(20, 880, 1.25, drinker(false, glass)),
    place(230, 910, 1.25, drinker(true, lettering)),
    place(1390, 900, 1.3, mirrored(drinker(false, lettering))),
    place(1570, 910, 1.2, mirrored(drinker(true, glass))),
    counter(850, 130, darken(mood.wall, 0.55), { ...mood, light: lettering }),
    place(660, 915, 0.33, servedDrink('cosmopolitan')),
    place(840, 925, 0.36, servedDrink('blue-hour')),
    place(1000, 912, 0.3, servedDrink('mojito')),
  ];
}
