import {
  alpha,
  BLACK,
  black,
  BRASS,
  circle,
  cycle,
  darken,
  diagonal,
  ellipse,
  glow,
  lighten,
  line,
  metal,
  mix,
  place,
  radial,
  rect,
  ring,
  shape,
  spherical,
  stretched,
  times,
  vertical,
  white,
  type Art,
  type Mood,
  type Random,
} from '../drawing';
import { counter, servedDrink } from '../props/furniture';
import { globeLamp } from '../props/lights';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';

const WALNUT = '#8A4A22';
const BRIGHT_INKS = ['#F0B429', '#F2E2C0', '#F2703A', '#F08FA0'];
const DEEP_INKS = ['#B8302A', '#14736C', '#22408F', '#241A2A'];
const CUBBY = 220;

/** A record sleeve, 170 square, centred on the origin. */
function sleeve(random: Random, design: number): Art {
  const [ground, ink] = [random.pick(DEEP_INKS), random.pick(BRIGHT_INKS)];
  const designs: Art[] = [
    [18, 40, 62].map((radius) => ring(0, 0, radius, radius, ink, 11)),
    [circle(0, 0, 60, ink), line('M-64 14H64M-64 32H64M-64 48H64', ground, 7)],
    times(7, (bar) => line(`M${bar * 20 - 60} 60V${random.between(-64, 20)}`, ink, 12)),
    [shape('M-70 64L-14 -44L20 20L38 -6L72 64Z', ink), circle(44, -46, 18, ink)],
    times(4, (wave) => line(`M-64 ${wave * 32 - 48}q32 -30 64 0t64 0`, ink, 11)),
  ];
  return [rect(-85, -85, 170, 170, ground, 2), cycle(designs, design)];
}

function recordWall({ mood, random }: Stage): Art {
  const spines = (): Art =>
    times(17, (index) =>
      rect(
        index * 12 - 102,
        random.between(-72, -60),
        10,
        176,
        darken(random.pick([...BRIGHT_INKS, ...DEEP_INKS]), random.between(0.1, 0.5)),
      ),
    );
  return times(4, (row) =>
    times(9, (column) =>
      place(CENTRE + (column - 4) * CUBBY, 130 + row * CUBBY, 1, [
        rect(
          -103,
          -103,
          206,
          206,
          vertical(mix(mood.wall, mood.light, 0.75), mood.wall, darken(mood.wall, 0.4)),
        ),
        (row + column) % 2 ? spines() : place(0, 18, 1, sleeve(random, row * 2 + column)),
        rect(-110, 103, CUBBY, 14, darken(WALNUT, 0.4)),
      ]),
    ),
  );
}

function loudspeaker(): Art {
  const driver = (y: number, radius: number): Art => [
    circle(
      0,
      y,
      radius,
      radial([0.3, '#0C0A0E'], [0.78, '#D9CDB6'], [0.82, '#17131A'], [1, '#3A343E']),
    ),
    circle(0, y, radius * 0.28, spherical('#6A6470', '#0C0A0E')),
    ring(0, y, radius, radius, BRASS, 4),
  ];
  return [
    glow(0, -230, 300, BLACK, 0.8, 1.3),
    rect(-140, -480, 280, 480, diagonal(lighten(WALNUT, 0.15), darken(WALNUT, 0.4)), 10),
    rect(-124, -464, 248, 448, '#1A151C', 4),
    driver(-150, 104),
    driver(-360, 56),
  ];
}

function turntable({ light, accent }: Mood, deck: string): Art {
  const record = [
    circle(0, 0, 290, '#0E0B10'),
    [20, 200].map((degrees) =>
      place(
        0,
        0,
        1,
        shape(
          'M0 0L278 -74A288 288 0 0 1 278 74Z',
          vertical(alpha(light, 0), alpha(light, 0.6), alpha(light, 0)),
        ),
        degrees + 25,
      ),
    ),
    times(9, (groove) => ring(0, 0, 120 + groove * 20, 120 + groove * 20, white(0.13), 2)),
    circle(0, 0, 96, accent),
    shape('M-96 0A96 96 0 0 1 96 0Z', '#F7E6C0'),
  ];
  return [
    glow(0, 200, 600, BLACK, 0.9, 0.12),
    shape('M-350 -150H350L430 140H-430Z', vertical(darken(deck, 0.3), deck)),
    rect(-430, 138, 860, 62, vertical(lighten(WALNUT, 0.1), darken(WALNUT, 0.45)), 6),
    ellipse(-50, 14, 304, 118, black(0.35)),
    ellipse(-50, 0, 296, 118, metal('#C4C8D0')),
    place(-50, -20, 1, stretched(1, 0.4, record)),
    line('M-50 -20v-18', '#E8EAF0', 7),
    rect(272, -140, 56, 64, metal('#4A4650'), 12),
    line('M316 -160L276 -30Q262 4 170 20', '#3A3640', 14),
    line('M316 -163L276 -33Q262 1 170 17', '#F0F2F6', 8),
    place(156, 22, 1, rect(-30, -12, 60, 24, '#D2432F', 4), -12),
    [300, 358].map((x) => ellipse(x, 102, 22, 11, metal('#6A6670'))),
    glow(-380, 170, 40, '#FF7A3A', 0.9),
    circle(-380, 170, 6, '#FFE2B0'),
  ];
}

export function vinyl(stage: Stage): Art {
  const { variant, mood } = stage;
  return [
    rect(0, 0, WIDTH, HEIGHT, darken(WALNUT, 0.6)),
    recordWall(stage),
    rect(0, 260, WIDTH, 520, vertical(alpha(mood.shadow, 0), alpha(mood.shadow, 0.75))),
    [470, 1130].map((x) => place(x, 240, 1.1, globeLamp(mood))),
    counter(760, 200, mix(WALNUT, mood.wall, 0.4), mood),
    [190, 1410].map((x) => place(x, 810, 1, loudspeaker())),
    place(780, 700, 1, turntable(mood, cycle(['#F0E2C8', '#4CC2B4', '#E8573A'], variant))),
    place(
      1320,
      925,
      0.42,
      servedDrink(cycle(['old-fashioned', 'lager', 'negroni'] as const, variant)),
    ),
  ];
}
