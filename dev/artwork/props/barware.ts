import {
  black,
  BRASS,
  darken,
  ellipse,
  lighten,
  line,
  metal,
  place,
  rect,
  ring,
  shape,
  spherical,
  stretched,
  times,
  white,
  type Art,
} from '../drawing';
import { CITRUS, wheel, type Citrus } from './garnishes';
import { votive } from './lights';
import { bowl } from './crockery';

export function candle(): Art {
  return place(0, 0, 1.25, votive());
}

export function cutFruit(fruit: Citrus): Art {
  const { rind, flesh } = CITRUS[fruit];
  return [
    ellipse(-22, -66, 72, 64, spherical(flesh, rind, darken(rind, 0.55))),
    ellipse(-46, -96, 15, 8, white(0.35)),
    place(34, -42, 0.68, stretched(0.9, 1, wheel(fruit)), 14),
  ];
}

export function jigger(): Art {
  return [
    shape('M-44 -150H44L10 -64L36 0Q0 10 -36 0L-10 -64Z', metal(BRASS)),
    ellipse(0, -150, 44, 7, darken(BRASS, 0.5)),
    ring(0, -150, 44, 7, lighten(BRASS, 0.5), 2),
    rect(-13, -69, 26, 9, lighten(BRASS, 0.3), 3),
  ];
}

export function shaker(): Art {
  const steel = metal('#AEB6C6');
  return [
    rect(-30, -340, 60, 56, steel, 10),
    shape('M-72 -226Q-68 -280 -32 -292H32Q68 -280 72 -226Z', steel),
    shape('M-74 -228H74L54 -2Q0 12 -54 -2Z', steel),
    line('M-73 -226Q0 -214 73 -226M-31 -292Q0 -287 31 -292', black(0.4), 3),
  ];
}

export function peanuts(): Art {
  const nut = ellipse(0, 0, 17, 11, spherical('#FBDDA0', '#B9772E'));
  return bowl(
    104,
    76,
    '#B8502C',
    [3, 5, 7, 6].map((count, row) =>
      times(count, (index) =>
        place((index - (count - 1) / 2) * 26, row * 15 - 32, 1, nut, (index + row * 3) * 47),
      ),
    ),
  );
}
