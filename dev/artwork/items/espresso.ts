import {
  alpha,
  darken,
  ellipse,
  line,
  metal,
  place,
  radial,
  shape,
  times,
  vertical,
  white,
  type Art,
} from '../drawing';
import { coffeeBean } from '../props/garnishes';
import { bowl, plate } from '../props/crockery';

const PORCELAIN = '#F6EFE2';

export function espresso(): Art {
  const crema = [
    ellipse(0, 8, 152, 31, radial('#E9B66E', '#C9853C', '#6A3212')),
    line('M-70 8C-50 -12 70 -8 62 10S-30 24 -22 8', alpha('#FBE2B0', 0.7), 5),
  ];
  const steam = shape(
    'M0 0C-56 -60 36 -110 -10 -210C70 -116 -16 -66 0 0Z',
    vertical(white(0.05), white(0.45), white(0.05)),
  );
  const spoon = [line('M0 0L170 -34', '#C9CDD6', 10), ellipse(-20, 3, 42, 14, metal('#C9CDD6'))];
  return [
    plate(300, PORCELAIN),
    line('M156 -222C270 -246 262 -104 122 -102', darken(PORCELAIN, 0.18), 26),
    place(0, -30, 1, bowl(170, 235, PORCELAIN, crema)),
    place(120, 0, 1, spoon),
    [-62, 4, 66].map((x) => place(x, -290, 1.15 - Math.abs(x) / 240, steam)),
    times(4, (index) =>
      place(
        -410 + index * 34,
        (index % 2) * 24 + index * 5 - 28,
        1.2,
        coffeeBean(),
        index * 22 - 30,
      ),
    ),
  ];
}
