import {
  alpha,
  BRASS,
  circle,
  clipped,
  cycle,
  darken,
  ellipse,
  glow,
  horizontal,
  lighten,
  line,
  metal,
  mirrored,
  mix,
  place,
  radial,
  rect,
  ring,
  shape,
  symmetric,
  times,
  vertical,
  type Art,
  type Mood,
} from '../drawing';
import { peanuts } from '../props/barware';
import { tiledFloor } from '../props/furniture';
import { guest } from '../props/people';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';

function sunburst({ wall, light }: Mood): Art {
  return [
    circle(
      0,
      0,
      440,
      radial(lighten(light, 0.5), mix(light, '#E8902E', 0.5), mix(wall, BRASS, 0.35)),
    ),
    times(18, (index) =>
      place(
        0,
        0,
        1,
        shape('M130 -3L440 -16V16L130 3Z', alpha(darken(wall, 0.5), 0.6)),
        185 + index * 10,
      ),
    ),
    [130, 440, 464].map((radius) => ring(0, 0, radius, radius, BRASS, 6)),
  ];
}

function fanScreen({ wall, light }: Mood): Art {
  const scale = [
    circle(0, 0, 55, vertical(light, mix(wall, BRASS, 0.3), wall)),
    ring(0, 0, 55, 55, darken(wall, 0.5), 4),
  ];
  const outline = 'M-440 200V-300h70v-70H370v70h70V200Z';
  return [
    clipped(
      outline,
      times(11, (row) =>
        times(10, (column) => place(column * 110 - 495 + (row % 2) * 55, row * 50 - 390, 1, scale)),
      ),
    ),
    glow(0, -80, 420, light, 0.6),
    line(outline, BRASS, 8),
  ];
}

function wallPanel({ shadow, light }: Mood): Art {
  const outline = 'M-90 760V170h24v-36h28v-36h76v36h28v36h24V760Z';
  return [
    shape(outline, alpha(shadow, 0.55)),
    line(
      `${outline}M0 400V760M-22 430V760M22 430V760M0 140l24 40l-24 40l-24 -40Z`,
      alpha(BRASS, 0.8),
      3,
    ),
    glow(0, 320, 230, light, 0.65),
    [-48, 48, -24, 24, 0].map((degrees) =>
      place(
        0,
        390,
        1,
        shape('M0 0L-20 -90Q0 -122 20 -90Z', vertical('#FFF8E0', light, darken(BRASS, 0.2))),
        degrees,
      ),
    ),
    circle(0, 390, 15, metal(BRASS)),
  ];
}

function chandelier({ light }: Mood): Art {
  const tier = (count: number, y: number): Art => [
    times(count, (index) =>
      shape(
        `M${(index - count / 2) * 18 + 2} ${y}h14v44l-7 12l-7 -12Z`,
        vertical(index % 2 ? light : BRASS, '#FFFCF0'),
      ),
    ),
    rect(-count * 9 - 3, y - 5, count * 18 + 6, 9, metal(BRASS), 3),
  ];
  return [
    glow(0, 130, 330, light, 0.6),
    line('M-150 70L0 -40L150 70', BRASS, 3),
    tier(5, 190),
    tier(11, 150),
    tier(16, 110),
    tier(21, 70),
  ];
}

function booth(velvet: string): Art {
  return [
    times(14, (index) =>
      rect(
        index * 70 - 490,
        560 + (index - 6.5) ** 2 * 1.6,
        72,
        260,
        horizontal(darken(velvet, 0.6), velvet, darken(velvet, 0.5)),
        36,
      ),
    ),
    rect(-510, 790, 1020, 110, vertical(velvet, darken(velvet, 0.6), darken(velvet, 0.85)), 34),
  ];
}

function lampTable({ light }: Mood): Art {
  return [
    shape(
      'M-170 0L-186 250Q0 290 186 250L170 0Z',
      horizontal('#6E5648', '#D9C09A', '#A88C70', '#E5CDA6', '#9A7E66', '#C9AE8A', '#5E483E'),
    ),
    ellipse(0, 0, 170, 28, radial('#FFF8E0', '#EBCF9E')),
    glow(0, -110, 200, light, 0.8),
    shape('M-26 0L-4 -16V-90H4V-16L26 0Z', darken(BRASS, 0.4)),
    shape('M-50 -84L-26 -150H26L50 -84Z', vertical('#F7A23E', '#FFF4CE')),
    place(-96, 8, 0.3, peanuts()),
  ];
}

export function speakeasy({ variant, mood, random }: Stage): Art {
  return [
    rect(
      0,
      0,
      WIDTH,
      HEIGHT,
      vertical(darken(mood.wall, 0.65), darken(mood.wall, 0.15), mood.shadow),
    ),
    place(CENTRE, 620, 1, cycle([sunburst, fanScreen], variant)(mood)),
    symmetric(place(210, 0, 1, wallPanel(mood)), CENTRE),
    tiledFloor(520, 790, mood.shadow, mix(mood.light, mood.shadow, 0.55)),
    glow(CENTRE, 910, 760, mood.shadow, 0.95, 0.16),
    place(CENTRE, 0, 1, [chandelier(mood), booth(darken(mood.accent, 0.25))]),
    place(
      540,
      760,
      1.12,
      guest(random, mood, 'chair', 0.25, { dress: false, hair: 'fedora', clothes: '#2C2A44' }),
    ),
    place(
      1060,
      764,
      1.08,
      mirrored(
        guest(random, mood, 'chair', 0.06, {
          dress: true,
          hair: 'bob',
          arms: 'toast',
          clothes: '#F0D08A',
        }),
      ),
    ),
    place(CENTRE, 700, 1, lampTable(mood)),
  ];
}
