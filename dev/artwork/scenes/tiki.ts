import {
  black,
  circle,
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
  rect,
  shape,
  symmetric,
  times,
  vertical,
  type Art,
  type Random,
} from '../drawing';
import { counter, servedDrink } from '../props/furniture';
import { festoon, flame, paperLantern } from '../props/lights';
import { eveningSky, shimmer, water } from '../props/outdoors';
import { blossoms, frond, palmTree } from '../props/plants';
import { CENTRE, type Stage } from './stage';

const HORIZON = 600;

/** A carved face standing on the origin, 200 wide and 300 high. */
function carving(colour: string, inlay: string): Art {
  const groove = darken(colour, 0.72);
  return [
    rect(
      -100,
      -300,
      200,
      300,
      horizontal(darken(colour, 0.45), lighten(colour, 0.12), colour, darken(colour, 0.55)),
      22,
    ),
    line(`M-90 -262${'l15 -22l15 22'.repeat(6)}`, inlay, 7),
    symmetric([
      shape('M-12 -196Q-40 -252 -90 -220Q-76 -160 -12 -196Z', groove),
      ellipse(-52, -206, 19, 13, inlay),
      circle(-50, -206, 7, groove),
      line('M-86 -160l30 10', groove, 5),
    ]),
    shape(
      'M-9 -216H9L36 -144Q0 -126 -36 -144Z',
      horizontal(lighten(colour, 0.3), darken(colour, 0.45)),
    ),
    rect(-82, -120, 164, 92, lighten(colour, 0.2), 44),
    rect(-70, -108, 140, 68, groove, 34),
    times(5, (tooth) => [-106, -62].map((y) => rect(tooth * 21 - 51, y, 18, 20, '#F7E6BC', 4))),
  ];
}

function torch(): Art {
  return [
    rect(-8, 0, 16, 420, metal('#B98A3E')),
    shape('M-32 0H32L12 96H-12Z', metal('#A8702E')),
    line('M-28 14L18 66M28 14L-18 66M-30 6H30', black(0.45), 4),
    place(0, 0, 2.2, flame()),
  ];
}

function thatch(random: Random): Art {
  return ['#B9803A', '#7A4A20', '#43240F'].map((colour, layer) =>
    shape(
      times(
        135,
        (index) =>
          `M${index * 12 - 24} -10l${random.between(4, 34)} ${random.between(130, 190) - layer * 44}L${index * 12 + 22} -10Z`,
      ).join(''),
      colour,
    ),
  );
}

export function tiki({ variant, mood, random }: Stage): Art {
  const { sky, shadow } = mood;
  const island = mix(sky[0], sky[1], 0.4);
  const jungle = [-74, -42, -10].map((degrees, index) =>
    place(-60, 960, 0.85, frond(mix(index % 2 ? '#2A8A4E' : '#14583A', shadow, 0.3)), degrees),
  );
  return [
    eveningSky(random, mood, HORIZON),
    glow(690, 500, 440, sky[3], 0.9),
    circle(690, 490, 140, vertical('#FFF8D8', sky[3])),
    variant === 1
      ? place(1180, 760, 0.8, [
          ellipse(60, 10, 200, 30, darken(island, 0.4)),
          mirrored(palmTree(darken(island, 0.4))),
        ])
      : shape(
          'M760 602Q960 540 1050 390L1084 400L1116 386Q1220 540 1500 602Z',
          vertical(island, mix(island, sky[2], 0.35)),
        ),
    water(random, mood, HORIZON),
    place(690, HORIZON, 1, shimmer(random, 140, 220, '#FFF0C0')),
    shape('M0 690V620Q300 590 560 690Z', darken(island, 0.4)),
    place(420, 680, 0.62, palmTree(darken(island, 0.4))),
    symmetric(
      [
        place(345, 490, 1, torch()),
        place(170, 520, 1.05, carving('#A85A26', '#35C2B0')),
        place(170, 835, 1.08, carving('#8E4620', '#F7B733')),
        rect(140, 0, 60, 208, metal('#8E5A26')),
      ],
      CENTRE,
    ),
    thatch(random),
    festoon([230, 120], [1370, 120], 60, 7, (index) =>
      place(0, 0, 0.85, paperLantern(cycle(['#FF5A5A', '#FFB52E', '#2ED0B8'], index))),
    ),
    counter(820, 110, '#9A5A26', mood),
    times(37, (index) => rect(index * 44, 940, 41, 80, metal('#6A451C'), 8)),
    symmetric(jungle, CENTRE),
    place(860, 885, 0.72, servedDrink(cycle(['mai-tai', 'margarita', 'mojito'] as const, variant))),
    place(1140, 892, 0.68, [
      place(0, -280, 0.45, symmetric([place(0, 0, 1, frond('#3FA85A'), -66)])),
      carving('#1FA396', '#F7E6BC'),
    ]),
    [560, 650].map((x, index) =>
      place(x, 850 + index * 16, 3, blossoms(random, 1, 1, index ? '#FF4F7E' : '#FFF0DC')),
    ),
  ];
}
