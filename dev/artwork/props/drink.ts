import {
  alpha,
  black,
  circle,
  clipped,
  darken,
  ellipse,
  glow,
  horizontal,
  lighten,
  line,
  mix,
  place,
  ring,
  seededRandom,
  shape,
  through,
  times,
  vertical,
  white,
  type Art,
} from '../drawing';
import { bowlSlice, glassShapes, meridian, radiusAt, TILT, type GlassShape } from './glass-shapes';

export interface Recipe {
  glass: keyof typeof glassShapes;
  /** The liquid at its surface and at its bottom. */
  colours: readonly [string, string];
  /** Distance from the rim down to the surface. */
  headroom: number;
  foam?: { colour: string; depth: number };
  fizzy?: boolean;
  frosted?: boolean;
  /** Ice and fruit, seen through the liquid. */
  inside?: Art;
  garnish?: Art;
}

const WALL = 7;
const CRYSTAL = horizontal(
  [0, white(0.42)],
  [0.1, white(0.12)],
  [0.55, white(0.04)],
  [0.9, white(0.12)],
  [1, white(0.36)],
);

function stem(height: number, tint: string): Art {
  const top = -height - 4;
  return [
    ellipse(0, 0, 112, 19, CRYSTAL),
    ring(0, 0, 112, 19, white(0.5), 2.5),
    line('M-104 11Q0 36 104 11', white(0.55), 4),
    shape(
      `M-24 ${top}Q-8 ${top + 12} -7 ${top + 50}V-50Q-8 -10 -52 -2Q0 10 52 -2Q8 -10 7 -50V${top + 50}Q8 ${top + 12} 24 ${top}Z`,
      vertical(alpha(lighten(tint, 0.4), 0.7), white(0.3), white(0.36)),
    ),
    line(`M-3 ${top + 30}V-34`, white(0.8), 3),
  ];
}

function heavyBase(glass: GlassShape, floor: number, tint: string): Art {
  const radius = radiusAt(glass, 0);
  return [
    shape(
      bowlSlice(glass, 0, floor),
      horizontal(white(0.4), alpha(tint, 0.3), alpha(tint, 0.75), alpha(tint, 0.2), white(0.35)),
    ),
    line(
      `M${-radius * 0.75} 2Q0 ${radius * 0.16} ${radius * 0.75} 2`,
      alpha(lighten(tint, 0.6), 0.85),
      6,
    ),
  ];
}

function speckle(glass: GlassShape, low: number, high: number, count: number, speck: Art): Art {
  const random = seededRandom(`specks ${low} ${high}`);
  return times(count, () => {
    const height = random.between(low, high);
    return place(
      radiusAt(glass, height) * random.between(-0.85, 0.85),
      -height,
      random.between(0.35, 1),
      speck,
    );
  });
}

function liquid(glass: GlassShape, recipe: Recipe, floor: number): Art {
  const [top, bottom] = recipe.colours;
  const level = glass.rim - recipe.headroom;
  const radius = radiusAt(glass, level) - WALL;
  const body = bowlSlice(glass, floor, level, WALL);
  const edge = alpha(darken(bottom, 0.45), 0.6);
  const bubble = [circle(0, 0, 5, white(0.25)), ring(0, 0, 5, 5, white(0.7), 1.5)];
  return [
    shape(body, vertical(top, bottom)),
    clipped(
      body,
      glow(
        radius * 0.15,
        -floor - (level - floor) * 0.3,
        radius * 1.1,
        lighten(top, 0.2),
        0.75,
        1.2,
      ),
    ),
    ellipse(0, -level, radius, radius * TILT, horizontal(lighten(top, 0.45), lighten(top, 0.12))),
    recipe.inside,
    shape(
      body,
      horizontal([0, edge], [0.25, alpha(bottom, 0.28)], [0.65, alpha(top, 0.26)], [1, edge]),
    ),
    line(
      `M${-radius} ${-level}a${radius} ${radius * TILT} 0 0 0 ${radius * 2} 0`,
      alpha(lighten(top, 0.6), 0.8),
      3,
    ),
    recipe.fizzy && speckle(glass, floor + 10, level - 20, 80, bubble),
  ];
}

function head(glass: GlassShape, level: number, colour: string, depth: number): Art {
  const radius = radiusAt(glass, level) - 4;
  const brimming = level >= glass.rim;
  return [
    shape(
      bowlSlice(glass, level - depth, level, 4),
      horizontal(mix(colour, '#8A5A2B', 0.25), colour, colour, mix(colour, '#8A5A2B', 0.4)),
    ),
    ellipse(0, -level, radius, radius * TILT, lighten(colour, 0.5)),
    brimming &&
      shape(
        `M${-radius} ${-level}c0 -52 ${radius * 2} -52 ${radius * 2} 0Z`,
        vertical(lighten(colour, 0.9), lighten(colour, 0.5)),
      ),
    speckle(glass, level - depth - 6, level - 22, 44, circle(0, 0, 3.5, alpha('#A8763A', 0.25))),
  ];
}

function highlights(glass: GlassShape): Art {
  const radius = radiusAt(glass, glass.rim);
  const [low, high] = [glass.bottom + 34, glass.rim - 42];
  const streak = (from: number, to: number, strength: number): Art =>
    shape(
      through([
        ...meridian(glass, low, high, from),
        ...meridian(glass, low, high - 3, to).reverse(),
      ]),
      vertical(white(strength), white(strength * 0.5), white(0)),
    );
  return [
    streak(-0.84, -0.7, 0.6),
    streak(-0.64, -0.61, 0.35),
    streak(0.87, 0.81, 0.45),
    line(
      bowlSlice(glass, glass.bottom, glass.rim),
      horizontal(white(0.8), white(0.3), white(0.65)),
      3,
    ),
    ring(
      0,
      -glass.rim,
      radius,
      radius * TILT,
      horizontal(white(0.95), white(0.4), white(0.85)),
      3.5,
    ),
  ];
}

/** A filled glass standing on the origin, about 500 high. */
export function drink(recipe: Recipe): Art {
  const glass = glassShapes[recipe.glass];
  const stemmed = glass.bottom > 0;
  const floor = glass.bottom + (stemmed ? 10 : 44);
  const [tint] = recipe.colours;
  const droplet = [
    ellipse(0, 2, 6, 9, black(0.13)),
    ellipse(0, 0, 5, 8, white(0.28)),
    circle(-1.5, -3, 2, white(0.9)),
  ];
  return [
    stemmed ? stem(glass.bottom, tint) : heavyBase(glass, floor, tint),
    shape(bowlSlice(glass, glass.bottom, glass.rim), CRYSTAL),
    liquid(glass, recipe, floor),
    recipe.foam && head(glass, glass.rim - recipe.headroom, recipe.foam.colour, recipe.foam.depth),
    recipe.frosted && speckle(glass, floor + 14, glass.rim - 90, 30, droplet),
    highlights(glass),
    recipe.garnish,
  ];
}
