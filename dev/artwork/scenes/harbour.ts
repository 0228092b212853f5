import {
  alpha,
  black,
  darken,
  glow,
  horizontal,
  lighten,
  line,
  metal,
  mix,
  place,
  rect,
  shape,
  times,
  vertical,
  type Art,
  type Mood,
} from '../drawing';
import { bistroTable } from '../props/furniture';
import { bulb, festoon } from '../props/lights';
import { eveningSky, house, shimmer, water } from '../props/outdoors';
import { WIDTH, type Stage } from './stage';

const HORIZON = 540;

function lighthouse({ light, shadow }: Mood): Art {
  return [
    shape('M0 -270L-760 -380V-210Z', horizontal(alpha(light, 0), alpha(lighten(light, 0.5), 0.6))),
    shape('M-46 0L-26 -240H26L46 0Z', horizontal('#FFEBD0', '#8A88A8')),
    shape(
      'M-42 -48L-38 -96H38L42 -48ZM-34 -144L-30 -192H30L34 -144Z',
      horizontal('#E8483A', '#7A1E30'),
    ),
    glow(0, -268, 170, light, 0.95),
    rect(-19, -290, 38, 46, '#FFFBE6'),
    shape(
      'M-30 -288L0 -322L30 -288ZM-38 -250h76v12h-76ZM-190 26L-120 -4L-60 -16H70L130 0L420 6V26Z',
      shadow,
    ),
  ];
}

function sailingBoat({ mood, random }: Stage): Art {
  const canvas = horizontal(lighten(mood.light, 0.6), mix(mood.light, mood.sky[1], 0.5));
  return [
    place(0, 16, 1, shimmer(random, 90, 130, mix(mood.light, mood.sky[2], 0.4))),
    shape('M-8 -340Q-50 -170 -130 -56H-8Z', canvas),
    shape('M8 -310Q110 -170 132 -46L14 -58Q36 -180 8 -310Z', canvas),
    line('M0 -20V-360M0 -50H-134', mood.shadow, 5),
    shape('M0 -362l-40 10l40 10Z', mood.accent),
    shape('M-146 -26L156 -36Q130 10 96 16H-120Z', darken(mood.sky[0], 0.4)),
    line('M-50 -8h0M-10 -8h0M30 -9h0', mood.light, 10),
  ];
}

function jetty({ shadow, light }: Mood): Art {
  const timber = mix('#8A5230', shadow, 0.45);
  return [
    times(6, (index) =>
      place(index * 310 + 20, 0, 1, [
        line('M0 790q155 80 310 0', mix(light, shadow, 0.45), 7),
        rect(-17, 760, 34, 140, metal(timber), 8),
      ]),
    ),
    rect(0, 880, WIDTH, 120, vertical(timber, darken(timber, 0.5))),
    line([892, 910, 934, 966].map((y) => `M0 ${y}H${WIDTH}`).join(''), black(0.35), 3),
    glow(1080, 930, 520, light, 0.5, 0.12),
  ];
}

export function harbour(stage: Stage): Art {
  const { mood, random } = stage;
  return [
    eveningSky(random, mood, HORIZON),
    shape('M500 542Q760 470 960 520T1300 542Z', mix(mood.sky[1], mood.sky[2], 0.5)),
    water(random, mood, HORIZON),
    times(7, (index) =>
      place(index * 98 - 10, HORIZON + 10, 1, [
        house(random, mood, 98, random.between(190, 270) - index * 10, 58),
        place(48, 24, 1, shimmer(random, 36, 200, mood.light)),
      ]),
    ),
    rect(0, HORIZON + 8, 700, 24, mood.shadow),
    times(9, (index) => place(index * 80 + 30, HORIZON - 22, 0.7, bulb(mood.light))),
    place(1330, HORIZON, 1.05, [
      place(0, 26, 1, shimmer(random, 44, 220, mood.light)),
      lighthouse(mood),
    ]),
    place(1130, 570, 0.36, sailingBoat(stage)),
    place(random.between(660, 700), 690, 1.05, sailingBoat(stage)),
    jetty(mood),
    place(1130, 950, 0.78, bistroTable(random, mood, 0.15)),
    festoon([0, 30], [WIDTH, 10], 100, 14, () => bulb(mood.light)),
  ];
}
