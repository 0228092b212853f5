import {
  alpha,
  BLACK,
  black,
  boxes,
  BRASS,
  circle,
  darken,
  diagonal,
  ellipse,
  glow,
  lighten,
  line,
  mix,
  place,
  radial,
  rect,
  ring,
  shape,
  spherical,
  symmetric,
  through,
  times,
  vertical,
  white,
  type Art,
  type Box,
  type Mood,
  type Point,
  type Random,
} from '../drawing';
import { drink } from './drink';
import { votive } from './lights';
import { couple } from './people';
import { recipes, type DrinkName } from './recipes';

/** Sits under a figure whose hip is on the origin. */
export function stool(leather: string): Art {
  return [
    line('M-40 60L-66 420M50 60L76 420M-50 194H60', darken(BRASS, 0.4), 9),
    rect(-68, 38, 146, 34, vertical(leather, darken(leather, 0.6)), 16),
  ];
}

/** A candlelit table for two, standing on the origin. */
export function bistroTable(random: Random, mood: Mood, shade: number): Art {
  const chair = line(
    'M-284 0L-266 -142C-296 -220 -290 -290 -288 -320M-266 -142H-140L-128 0M-272 -60Q-200 -150 -134 -60',
    mood.shadow,
    11,
  );
  return [
    glow(0, 0, 430, mood.shadow, 0.85, 0.12),
    glow(0, -300, 330, mood.light, 0.4),
    symmetric(chair),
    place(0, -190, 1, couple(random, mood, 'chair', shade, 218)),
    shape('M-8 -250V-26L-70 0H70L8 -26V-250Z', mood.shadow),
    ellipse(0, -250, 140, 18, darken(mood.light, 0.65)),
    ellipse(0, -258, 140, 17, radial(lighten(mood.light, 0.6), darken(mood.light, 0.15))),
    place(0, -256, 0.55, votive()),
  ];
}

/** A polished counter from `top` to the foot of the picture. */
export function counter(top: number, depth: number, colour: string, { light, shadow }: Mood): Art {
  return [
    rect(0, top, 1600, depth, vertical(darken(colour, 0.35), colour)),
    glow(800, top + depth / 2, 900, light, 0.5, depth / 1800),
    line(`M0 ${top}H1600M0 ${top + depth}H1600`, alpha(light, 0.6), 3),
    rect(0, top + depth, 1600, 1000 - top - depth, vertical(darken(colour, 0.6), shadow)),
  ];
}

export function roundTable(radius: number, colour: string, { light }: Mood): Art {
  return [
    ellipse(0, 24, radius, radius * 0.22, darken(colour, 0.75)),
    ellipse(
      0,
      0,
      radius,
      radius * 0.22,
      radial(mix(colour, light, 0.45), colour, darken(colour, 0.4)),
    ),
    ring(0, 0, radius, radius * 0.22, alpha(light, 0.45), 3),
  ];
}

export function servedDrink(name: DrinkName): Art {
  const recipe = recipes[name];
  return [
    glow(0, -280, 400, recipe.colours[0], 0.25),
    glow(0, 12, 250, BLACK, 0.6, 0.18),
    glow(0, 64, 160, recipe.colours[0], 0.4, 0.4),
    drink(recipe),
  ];
}

export function brickWall(random: Random, colour: string, height: number): Art {
  const bricks = times(height / 42, (row) =>
    times(16, (column): Box => [column * 110 - (row % 2) * 55, row * 42, 104, 36]),
  ).flat();
  const some = (share: number): string => boxes(bricks.filter(() => random.chance(share)));
  return [
    rect(0, 0, 1600, height, darken(colour, 0.5)),
    shape(boxes(bricks), colour),
    shape(some(0.3), black(0.18)),
    shape(some(0.2), white(0.05)),
  ];
}

/** Chequered tiles from `top` to the foot of the picture, converging on the horizon's middle. */
export function tiledFloor(horizon: number, top: number, dark: string, pale: string): Art {
  const corner = (column: number, row: number): Point => {
    const nearness = 1 / (1 - row * 0.085);
    return [800 + column * 80 * nearness, horizon + (top - horizon) * nearness];
  };
  const tiles = times(10, (row) =>
    times(12, (index) => {
      const column = index * 2 - 12 + (row % 2);
      return through([
        corner(column, row),
        corner(column + 1, row),
        corner(column + 1, row + 1),
        corner(column, row + 1),
      ]);
    }),
  );
  return [rect(0, top, 1600, 1000 - top, dark), shape(tiles.flat().join(''), pale)];
}

export function barrelEnd(oak: string): Art {
  return [
    circle(0, 0, 74, darken(oak, 0.7)),
    ring(0, 0, 67, 67, diagonal(lighten(oak, 0.3), darken(oak, 0.4)), 8),
    circle(0, 0, 58, spherical(lighten(oak, 0.1), darken(oak, 0.45))),
    line('M-36 -45V45M-12 -56V56M12 -56V56M36 -45V45', black(0.3), 1.5),
    ring(0, -12, 18, 14, black(0.35), 2),
    line('M0 26V44M-7 28H7', BRASS, 5),
  ];
}
