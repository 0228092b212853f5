import {
  alpha,
  arch,
  BRASS,
  cycle,
  darken,
  glow,
  line,
  mirrored,
  mix,
  place,
  rect,
  shape,
  times,
  vertical,
  white,
  type Art,
} from '../drawing';
import { bottleRow } from '../props/bottles';
import { counter, servedDrink, stool } from '../props/furniture';
import { globeLamp, votive } from '../props/lights';
import { guest } from '../props/people';
import { shaker } from '../props/barware';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';

const ALCOVE_OUTLINES = [
  arch(0, 80, 190, 700),
  'M-190 700V150h40V110H150v40h40V700',
  'M-190 700V230Q-186 130 -60 120Q-10 112 0 84Q10 112 60 120Q186 130 190 230V700',
];

function alcove({ variant, mood, random }: Stage): Art {
  const outline = cycle(ALCOVE_OUTLINES, variant);
  const shelf = (y: number, count: number): Art => [
    rect(-190, y - 90, 380, 90, vertical(white(0), alpha('#FFF6DC', 0.6))),
    place(0, y, 0.54, bottleRow(random, count)),
    rect(-190, y, 380, 11, darken(BRASS, 0.55)),
  ];
  return [
    glow(0, 380, 400, mood.light, 0.45),
    line(outline, BRASS, 40),
    line(outline, mood.shadow, 32),
    shape(
      outline,
      vertical(
        mix(mood.wall, mood.light, 0.35),
        mix(mood.light, '#F08A2A', 0.35),
        mix(mood.wall, mood.light, 0.45),
      ),
    ),
    shelf(290, 7),
    shelf(450, 9),
    shelf(610, 9),
  ];
}

export function backBar(stage: Stage): Art {
  const { mood, random } = stage;
  const sitter = (dress: boolean): Art => [
    stool(mood.accent),
    guest(random, mood, 'stool', 0.45, { dress }),
  ];
  const bartender = guest(random, mood, 'standing', 0.12, {
    dress: false,
    clothes: '#2A2030',
    arms: 'shake',
    holding: place(-16, 34, 0.3, shaker(), 28),
  });
  return [
    rect(0, 0, WIDTH, HEIGHT, vertical(darken(mood.wall, 0.6), mood.wall, mood.shadow)),
    [330, CENTRE, 1270].map((x) => place(x, 0, 1, alcove(stage))),
    [95, 565, 1035, 1505].map((x) => place(x, 200, 0.9, globeLamp(mood))),
    place(770, 720, 1.12, bartender),
    counter(690, 50, '#B87A48', mood),
    times(40, (index) =>
      rect(
        index * 40 + 3,
        764,
        34,
        260,
        vertical(mix(mood.wall, mood.light, 0.35), darken(mood.wall, 0.4), mood.shadow),
        14,
      ),
    ),
    place(630, 720, 0.16, servedDrink('negroni')),
    place(920, 722, 0.2, servedDrink('blue-hour')),
    [110, 1030, 1490].map((x) => place(x, 720, 0.6, votive())),
    place(370, 810, 1.22, sitter(true)),
    place(1250, 810, 1.25, mirrored(sitter(false))),
  ];
}
