import {
  alpha,
  arch,
  BRASS,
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

function alcove({ mood, random }: Stage): Art {
  const shelf = (y: number, count: number): Art => [
    rect(-190, y - 90, 380, 90, vertical(white(0), alpha('#FFF6DC', 0.6))),
    place(0, y, 0.54, bottleRow(random, count)),
    rect(-190, y, 380, 11, darken(BRASS, 0.55)),
  ];
  return [
    glow(0, 380, 400, mood.light, 0.45),
    shape(
      arch(0, 80, 190, 700),
      vertical(
        mix(mood.wall, mood.light, 0.35),
        mix(mood.light, '#F08A2A', 0.35),
        mix(mood.wall, mood.light, 0.45),
      ),
    ),
    shelf(290, 7),
    shelf(450, 9),
    shelf(610, 9),
    line(arch(0, 76, 194, 700), mood.shadow, 14),
    line(arch(0, 62, 208, 700), BRASS, 4),
  ];
}

export function backBar(stage: Stage): Art {
  const { mood, random } = stage;
  const sitter = (dress: boolean): Art => [
    stool(mood.accent),
    guest(random, mood, 'stool', 0.62, { dress }),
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
