import {
  alpha,
  BLACK,
  black,
  darken,
  glow,
  horizontal,
  lighten,
  line,
  mix,
  place,
  rect,
  reflection,
  svgDocument,
  times,
  vertical,
  type Art,
  type Mood,
  type Random,
} from '../drawing';
import { bottleRow } from '../props/bottles';
import { bokeh } from '../props/lights';

const WIDTH = 1000;
const HEIGHT = 800;
const BACK_EDGE = 540;
/** Keeps a 540-high subject inside the widest crop that the app makes. */
const BASELINE = 660;

interface Arrangement {
  subject: Art;
  /** Props set a little behind the subject. */
  left?: Art;
  right?: Art;
}

function standing(art: Art, shadowRadius: number): Art {
  if (!art) return false;
  return [reflection(6, 0.2, art), glow(0, 6, shadowRadius, BLACK, 0.6, 0.15), art];
}

/** Stands a subject on a polished counter, in a pool of light, with the back bar dim behind it. */
export function onBarTop(
  { subject, left, right }: Arrangement,
  { shadow, wall, light, accent }: Mood,
  random: Random,
): string {
  const wood = mix('#7A3C1A', wall, 0.2);

  const grain = times(
    16,
    () => `M0 ${random.between(BACK_EDGE + 10, HEIGHT)}q300 ${random.between(-9, 9)} 520 0t520 0`,
  ).join('');
  return svgDocument(WIDTH, HEIGHT, [
    rect(0, 0, WIDTH, BACK_EDGE, mix(wall, light, 0.3)),
    [40, 960].map((x) => place(x, BACK_EDGE, 1.7, bottleRow(random, 4))),
    rect(
      0,
      0,
      WIDTH,
      BACK_EDGE,
      vertical(
        mix(shadow, wall, 0.25),
        alpha(mix(shadow, wall, 0.5), 0.88),
        alpha(mix(shadow, wall, 0.45), 0.84),
      ),
    ),
    glow(500, 360, 520, mix(lighten(wall, 0.12), light, 0.12), 1),
    bokeh(random, [0, 40, WIDTH, 300], [light, light, lighten(accent, 0.2)], 24, 50),
    rect(
      0,
      BACK_EDGE,
      WIDTH,
      HEIGHT - BACK_EDGE,
      vertical(darken(wood, 0.35), darken(wood, 0.2), darken(wood, 0.6)),
    ),
    line(grain, black(0.12), 2),
    rect(
      0,
      BACK_EDGE,
      WIDTH,
      4,
      horizontal(alpha(light, 0.15), alpha(light, 0.8), alpha(light, 0.15)),
    ),
    glow(500, 650, 560, light, 0.6, 0.2),
    place(200, BASELINE - 44, 1, standing(left, 130)),
    place(800, BASELINE - 44, 1, standing(right, 130)),
    place(WIDTH / 2, BASELINE, 1, standing(subject, 260)),
    rect(0, 690, WIDTH, 110, vertical(alpha(shadow, 0), alpha(shadow, 0.8))),
  ]);
}
