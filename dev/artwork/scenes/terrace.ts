import {
  alpha,
  arch,
  boxes,
  cycle,
  glow,
  horizontal,
  line,
  mix,
  place,
  rect,
  shape,
  times,
  vertical,
  type Art,
  type Box,
  type Mood,
} from '../drawing';
import { bistroTable, tiledFloor } from '../props/furniture';
import { bulb, festoon } from '../props/lights';
import { crescentMoon, eveningSky, house } from '../props/outdoors';
import { blossoms, cypress, foliage } from '../props/plants';
import { CENTRE, WIDTH, type Stage } from './stage';

function cathedral({ sky, light }: Mood): Art {
  const stone = horizontal(mix(light, sky[1], 0.15), mix(light, sky[0], 0.6));
  const tiles = horizontal(mix('#E8683A', sky[1], 0.15), mix('#9A3420', sky[0], 0.5));
  return [
    glow(0, -150, 330, light, 0.45),
    rect(-14, -346, 28, 56, stone),
    shape('M-112 -160Q-108 -274 0 -304Q108 -274 112 -160ZM-20 -344L0 -382L20 -344Z', tiles),
    line('M-48 -162Q-46 -260 0 -302Q46 -260 48 -162', alpha(light, 0.7), 4),
    rect(-120, -162, 240, 170, stone),
    rect(180, -290, 62, 300, stone),
    shape('M172 -290L211 -350L250 -290Z', tiles),
    shape(
      [-80, -27, 27, 80].map((x) => arch(x, -140, 11, -96)).join('') +
        arch(211, -270, 13, -220) +
        arch(211, -190, 9, -150),
      alpha(sky[0], 0.75),
    ),
  ];
}

function castle({ sky, light }: Mood): Art {
  const stone = horizontal(mix(light, sky[1], 0.1), mix(light, sky[0], 0.55));
  const keep = (x: number, merlons: number, height: number): Art => {
    const width = merlons * 32 - 14;
    const left = x - width / 2;
    const battlements = times(merlons, (index): Box => [left + index * 32, -height - 16, 18, 17]);
    return [
      shape(boxes([[left, -height, width, height], ...battlements]), stone),
      shape(arch(x, 30 - height, 10, 72 - height), alpha(sky[0], 0.75)),
    ];
  };
  return [
    glow(0, -200, 360, light, 0.45),
    keep(0, 14, 200),
    keep(-30, 4, 330),
    keep(-210, 3, 260),
    keep(190, 3, 280),
    shape(
      'M-520 20Q-330 -110 -240 -116Q0 -140 250 -112Q380 -80 540 20Z',
      mix(sky[0], '#0C3A34', 0.45),
    ),
  ];
}

function viaduct({ sky, light }: Mood): Art {
  const spans = times(13, (index) => `${arch(index * 124 - 744, -150, 44, 40)}`.replace('M', 'L'));
  return [
    glow(0, -100, 700, light, 0.4, 0.3),
    shape(
      `M800 40V-184H-800V40${spans.join('')}Z`,
      vertical(mix(light, sky[0], 0.85), mix(light, sky[0], 0.3)),
    ),
    rect(-800, -194, 1600, 12, mix(light, sky[1], 0.2)),
  ];
}

function balustrade({ sky, light, shadow }: Mood): Art {
  const stone = mix(mix(sky[0], shadow, 0.4), light, 0.16);
  const baluster = shape('M-12 0C0 30 -32 62 -9 96H9C32 62 0 30 12 0Z', stone);
  return [
    times(31, (index) => place(index * 54, 684, 1, baluster)),
    rect(0, 664, WIDTH, 24, vertical(mix(stone, light, 0.55), stone)),
    rect(0, 774, WIDTH, 20, stone),
  ];
}

export function terrace({ variant, mood, random }: Stage): Art {
  const { sky, shadow, light } = mood;
  const vine = (radius: number): Art => [
    foliage(random, radius, mix('#0C3324', shadow, 0.5), '#4C8A42'),
    blossoms(random, radius, radius / 4, '#F0508E'),
  ];
  return [
    eveningSky(random, mood, 560),
    place(470, 290, 0.8, crescentMoon()),
    shape('M0 470Q200 400 420 490T900 520T1300 470T1600 450V800H0Z', mix(sky[1], sky[2], 0.45)),
    shape('M0 560Q300 500 600 570T1200 550T1600 540V800H0Z', mix(sky[0], sky[1], 0.6)),
    place(CENTRE, 610, 1, cycle([cathedral, castle, viaduct], variant)(mood)),
    [660, 790].map((y, row) =>
      times(22 - row * 6, (index) =>
        place(
          index * (74 + row * 28),
          y,
          0.6 + row * 0.22,
          house(random, mood, 120, random.between(90, 170), 30),
        ),
      ),
    ),
    [90, 150, 1130, 1480].map((x) =>
      place(x, 690, random.between(0.9, 1.3), cypress(mix(sky[0], '#06241C', 0.6))),
    ),
    balustrade(mood),
    tiledFloor(560, 792, mix('#7A3420', shadow, 0.55), mix('#C9784A', shadow, 0.5)),
    glow(CENTRE, 890, 700, light, 0.45, 0.2),
    place(230, 850, 0.6, bistroTable(random, mood, 0.6)),
    place(1380, 856, 0.62, bistroTable(random, mood, 0.6)),
    place(CENTRE, 955, 0.92, bistroTable(random, mood, 0.22)),
    festoon([0, 60], [WIDTH, 110], 110, 15, () => bulb(light)),
    festoon([0, 250], [1100, -20], 50, 10, () => bulb(light)),
    place(20, 210, 1, vine(120)),
    place(110, 30, 1, vine(170)),
    place(350, -20, 1, vine(120)),
    place(1560, 30, 1, vine(160)),
  ];
}
