import {
  alpha,
  BRASS,
  circle,
  darken,
  diagonal,
  ellipse,
  glow,
  horizontal,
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
  white,
  type Art,
} from '../drawing';
import { bistroTable } from '../props/furniture';
import { bokeh, bulb } from '../props/lights';
import { guest } from '../props/people';
import { CENTRE, WIDTH, type Stage } from './stage';

const LACQUER = '#0D0910';

function grandPiano(light: string): Art {
  return [
    shape(
      'M70 -270L440 -500Q560 -500 580 -420Q520 -330 440 -270Z',
      diagonal(mix(LACQUER, light, 0.4), LACQUER),
    ),
    line('M70 -270L440 -500Q560 -500 580 -420', light, 4),
    shape('M80 -268Q330 -312 560 -268Z', BRASS),
    line('M400 -272L450 -470', darken(BRASS, 0.2), 6),
    line('M50 -272L72 -350', LACQUER, 9),
    shape('M14 -274L34 -356L66 -350L46 -272Z', '#FFF4DC'),
    shape(
      'M0 -272H540Q584 -272 584 -236V-176H-66V-212H0ZM10 -178h50l-14 166h-20ZM490 -178h50l-14 166h-20ZM130 -178h16v138h-50v-10h34Z',
      LACQUER,
    ),
    shape('M-68 -212L-52 -232H2V-212Z', '#FFF8E8'),
    line('M-30 -228H0M-36 -221H0', LACQUER, 3),
    line('M4 -270H540Q580 -270 582 -238', light, 3),
    rect(30, -250, 520, 16, horizontal(white(0), white(0.28), white(0)), 8),
    [36, 516].map((x) => circle(x, -8, 10, BRASS)),
  ];
}

function curtain({ mood, random }: Stage): Art {
  const velvet = horizontal(
    darken(mood.wall, 0.65),
    mood.wall,
    mix(mood.wall, mood.light, 0.12),
    darken(mood.wall, 0.5),
  );
  return times(23, (index) => rect(index * 72 - random.between(10, 34), -30, 100, 780, velvet, 24));
}

function singer({ mood, random }: Stage): Art {
  return [
    guest(random, mood, 'standing', 0, {
      dress: true,
      clothes: mood.accent,
      arms: 'toast',
      holding: false,
    }),
    shape(
      'M-44 0C-50 120 -16 200 -96 366H74C30 230 62 120 37 0Z',
      vertical(mood.accent, darken(mood.accent, 0.35)),
    ),
    line('M140 362V-220L86 -262M100 364H180', '#D8D2CE', 6),
    ellipse(76, -270, 14, 20, metal('#D8D2CE')),
  ];
}

function bassist({ mood, random }: Stage): Art {
  const doubleBass = [
    symmetric([
      shape(
        'M-1 -420C30 -400 92 -390 78 -300Q42 -262 84 -216C140 -110 90 -24 -1 -24Z',
        horizontal('#C9702A', '#6E2C10'),
      ),
      line('M38 -246q-14 20 -2 44t0 40', LACQUER, 5),
    ]),
    shape('M-7 -660H7L15 -250H-15ZM-18 -150H18L3 -40V0H-3V-40Z', LACQUER),
    circle(0, -672, 17, '#8A4018'),
    line('M-3 -650L-9 -150M3 -650L9 -150M-22 -190H22', mood.light, 2),
  ];
  return [
    place(170, 364, 1, doubleBass, -5),
    guest(random, mood, 'standing', 0.05, {
      dress: false,
      arms: 'toast',
      clothes: mood.accent,
      holding: false,
    }),
  ];
}

export function piano(stage: Stage): Art {
  const { variant, mood, random } = stage;
  const beam = vertical(alpha(mood.light, 0.3), alpha(mood.light, 0.05));
  return [
    rect(0, 0, WIDTH, 1000, mood.shadow),
    ellipse(CENTRE, 760, 1100, 110, '#4E2616'),
    curtain(stage),
    glow(CENTRE, 450, 640, mood.light, 0.55, 0.75),
    circle(CENTRE, 440, 320, radial([0.9, alpha(mood.light, 0.36)], [1, alpha(mood.light, 0)])),
    glow(CENTRE, 800, 680, mood.light, 0.95, 0.11),
    symmetric(shape('M250 0H310L1080 800H480Z', beam), CENTRE),
    bokeh(random, [420, 100, 760, 500], [mood.light], 60, 6),
    times(6, (index) => [
      ellipse(
        index * 320,
        0,
        190,
        104,
        radial(mood.shadow, mood.wall, darken(mood.wall, 0.6), mood.wall, darken(mood.wall, 0.5)),
      ),
      ring(index * 320, 0, 190, 104, darken(BRASS, 0.2), 5),
    ]),
    shape('M340 664h150v26h-12v110h-14V690h-98v110h-14V690h-12Z', LACQUER),
    place(
      420,
      636,
      0.88,
      guest(random, mood, 'chair', 0.08, {
        dress: false,
        clothes: '#F2E6D0',
        arms: 'reach',
        holding: false,
      }),
      5,
    ),
    place(612, 800, 0.96, grandPiano(mood.light)),
    variant === 1
      ? place(1370, 520, 0.82, mirrored(bassist(stage)))
      : place(1290, 520, 0.82, mirrored(singer(stage))),
    times(13, (index) =>
      place(80 + index * 120, 846 - (index - 6) ** 2 * 0.8, 0.8, bulb(mood.light)),
    ),
    [330, 1270].map((x) => place(x, 1450, 1.25, bistroTable(random, mood, 0.9))),
  ];
}
