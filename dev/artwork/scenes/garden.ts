import {
  alpha,
  arch,
  black,
  cycle,
  darken,
  ellipse,
  glow,
  lighten,
  line,
  metal,
  mix,
  place,
  rect,
  shape,
  symmetric,
  times,
  vertical,
  type Art,
} from '../drawing';
import { bistroTable } from '../props/furniture';
import { bulb, festoon, paperLantern, votive } from '../props/lights';
import { eveningSky } from '../props/outdoors';
import { couple } from '../props/people';
import { blossoms, foliage, palmTree } from '../props/plants';
import { CENTRE, WIDTH, type Stage } from './stage';

const LAWN = 690;

function glasshouse({ mood, random }: Stage): Art {
  const wings = 'M-380 0V-170Q-360 -260 -170 -270H170Q360 -260 380 -170V0Z';
  const nave = 'M-170 0V-280C-170 -490 170 -490 170 -280V0Z';
  const lit = vertical(mix(mood.light, mood.sky[2], 0.5), mood.light, lighten(mood.light, 0.55));
  const iron = mix('#12382C', mood.shadow, 0.4);
  const palm = palmTree(mix('#4C8A42', mood.light, 0.35));
  return [
    glow(0, -180, 680, mood.light, 0.6, 0.65),
    shape(wings, lit),
    symmetric(place(-310, 0, 0.36, palm)),
    line(wings, iron, 7),
    shape(nave, lit),
    place(-50, -20, 0.6, palm),
    symmetric(
      line(
        'M-380 -170H-170M-380 -60H-170M-310 0V-170Q-300 -230 -250 -260M-240 0V-170Q-232 -230 -190 -268M-116 0V-280Q-110 -410 0 -438M-56 -200V-280Q-52 -400 0 -438V-220M-170 -280H0M-150 -356H0M-170 -170H-76',
        iron,
        4,
      ),
    ),
    shape(arch(0, -220, 76, 0), lighten(mood.light, 0.7)),
    line(`${nave}${arch(0, -220, 76, 0)}M0 -438v-44`, iron, 8),
    place(0, -80, 0.22, couple(random, mood, 'standing', 0.6, 150)),
  ];
}

function fountain({ mood }: Stage): Art {
  const stone = metal(mix(mood.light, '#C9C2B8', 0.5));
  const spray = alpha('#E4F6FF', 0.6);
  const basin = (y: number, radius: number): Art => [
    symmetric(
      [0.45, 0.8, 1].map((reach) =>
        line(`M${radius * reach} ${y}q${56 * reach} -6 ${66 * reach} 130`, spray, 3),
      ),
    ),
    shape(`M${-radius} ${y}Q0 ${y + radius * 0.7} ${radius} ${y}Z`, stone),
    ellipse(0, y, radius, radius * 0.08, '#DDF2F4'),
  ];
  return [
    glow(0, -170, 520, mood.light, 0.75, 0.75),
    rect(-270, -40, 540, 56, stone, 14),
    ellipse(0, -40, 270, 20, '#BFE4E8'),
    shape('M-46 -36Q-10 -90 -10 -330H10Q10 -90 46 -36Z', stone),
    basin(-170, 160),
    basin(-300, 84),
    symmetric(
      [30, 62].map((reach) =>
        line(`M0 -330Q${reach * 0.6} ${reach - 540} ${reach} -300`, spray, 4),
      ),
    ),
  ];
}

function gazebo({ mood, random }: Stage): Art {
  const paint = lighten(mood.light, 0.6);
  return [
    glow(0, -150, 460, mood.light, 0.85, 0.7),
    place(0, -20, 0.4, bistroTable(random, mood, 0.35)),
    symmetric(
      line(
        'M-250 -20V-270M-150 -20V-270M-250 -220Q-200 -290 -150 -220Q-130 -264 0 -266M-250 -100H-150M-217 -100v80M-183 -100v80',
        paint,
        9,
      ),
    ),
    shape('M-300 -268Q-90 -320 0 -420Q90 -320 300 -268Z', metal('#2C7A66')),
    rect(-280, -22, 560, 26, darken(paint, 0.2), 4),
  ];
}

export function garden(stage: Stage): Art {
  const { variant, mood, random } = stage;
  const deepGreen = mix('#0B3A28', mood.shadow, 0.5);
  const bush = (radius: number): Art =>
    foliage(random, radius, deepGreen, mix('#4C9A48', mood.light, 0.15), 40);
  const flowerBed = (x: number): Art =>
    place(x, 1010, 1, [
      bush(130),
      blossoms(random, 120, 22, random.pick(['#F58AB0', '#F7EBD8', '#B99AF5'])),
    ]);
  return [
    eveningSky(random, mood, LAWN),
    times(9, (index) =>
      place(
        index * 200,
        random.between(560, 640),
        1,
        foliage(
          random,
          160,
          mix(deepGreen, mood.sky[1], 0.35),
          mix('#2E7A50', mood.sky[1], 0.35),
          42,
        ),
      ),
    ),
    rect(0, LAWN, WIDTH, 310, vertical(mix('#2E6A38', mood.shadow, 0.25), deepGreen)),
    place(CENTRE, LAWN, 1.05, cycle([glasshouse, fountain, gazebo], variant)(stage)),
    shape(
      'M720 692H880L1040 1000H560Z',
      vertical(lighten(mood.light, 0.3), mix(mood.light, mood.shadow, 0.65)),
    ),
    times(6, (step) =>
      line(
        `M${716 - step ** 2 * 5.2} ${704 + step ** 2 * 10}H${884 + step ** 2 * 5.2}`,
        black(0.18),
        3,
      ),
    ),
    symmetric(
      [
        times(3, (step) => place(680 - step * 58, 740 + step * 100, 0.35 + step * 0.18, votive())),
        shape(
          'M20 900Q80 500 20 160H80Q100 280 112 330Q170 220 250 130L274 150Q170 300 140 440Q124 700 160 900Z',
          darken(deepGreen, 0.5),
        ),
      ],
      CENTRE,
    ),
    place(350, 900, 0.66, bistroTable(random, mood, 0.3)),
    place(1260, 930, 0.74, bistroTable(random, mood, 0.3)),
    [30, 260, 480, 1120, 1340, 1570].map((x) =>
      place(x, Math.abs(x - CENTRE) * 0.34 - 140, 1, bush(180)),
    ),
    festoon([100, 330], [1500, 330], 90, 17, () => place(0, 0, 0.7, bulb(mood.light))),
    festoon([120, 130], [1480, 110], 40, 8, (index) =>
      place(
        0,
        0,
        index % 2 ? 0.8 : 1.05,
        paperLantern(cycle(['#FFB23E', '#FF7A5A', '#FFD98A'], index)),
      ),
    ),
    [40, 230, 420, 1400, 1580].map(flowerBed),
  ];
}
