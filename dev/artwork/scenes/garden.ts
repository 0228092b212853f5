import {
  arch,
  black,
  cycle,
  darken,
  glow,
  lighten,
  line,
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

export function garden(stage: Stage): Art {
  const { mood, random } = stage;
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
    place(CENTRE, LAWN, 1.05, glasshouse(stage)),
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
