import {
  alpha,
  black,
  boxes,
  BRASS,
  circle,
  darken,
  diagonal,
  ellipse,
  horizontal,
  lighten,
  line,
  mix,
  place,
  polar,
  rect,
  seededRandom,
  shape,
  spherical,
  times,
  vertical,
  white,
  type Art,
  type Box,
} from '../drawing';

export const CITRUS = {
  orange: { rind: '#F97A0B', flesh: '#FFA928' },
  lemon: { rind: '#F7C40E', flesh: '#FFE55E' },
  lime: { rind: '#3C961F', flesh: '#B2DC4C' },
};
export type Citrus = keyof typeof CITRUS;

export function wheel(fruit: Citrus): Art {
  const { rind, flesh } = CITRUS[fruit];
  const segment = [
    shape(
      'M9 0L62 -18Q70 0 62 18Z',
      horizontal(lighten(flesh, 0.35), flesh, mix(flesh, rind, 0.4)),
    ),
    line('M32 -3L54 -8M38 4L57 7', white(0.45), 2),
  ];
  return [
    circle(4, 3, 80, darken(rind, 0.25)),
    circle(0, 0, 80, rind),
    circle(0, 0, 72, lighten(flesh, 0.8)),
    times(10, (index) => place(0, 0, 1, segment, index * 36)),
  ];
}

export function twist(fruit: Citrus): Art {
  const { rind, flesh } = CITRUS[fruit];
  return [
    times(3, (turn) =>
      line(
        `M26 ${turn * 46 + 26}Q0 ${turn * 46 + 24} -26 ${turn * 46 + 46}`,
        lighten(flesh, 0.65),
        15,
      ),
    ),
    times(4, (turn) => line(`M-26 ${turn * 46}q14 30 52 26`, horizontal(rind, flesh, rind), 18)),
  ];
}

export function cherry(): Art {
  return [
    line('M0 -26Q4 -70 34 -92', '#7C4A1E', 5),
    circle(0, 0, 33, spherical('#FF5560', '#B80F2A', '#560416')),
    ellipse(-11, -13, 8, 6, white(0.8)),
  ];
}

export function olive(colour = '#8FA42C', stuffed = true): Art {
  return [
    ellipse(0, 0, 42, 31, spherical(lighten(colour, 0.35), colour, darken(colour, 0.55))),
    stuffed && [ellipse(30, 0, 10, 14, darken(colour, 0.4)), ellipse(31, 0, 7, 11, '#E53D22')],
    line('M-24 -12Q-14 -22 2 -21', white(0.7), 5),
  ];
}

/** A cocktail pick lying along the x axis, with its knob to the right. */
export function skewer(speared: Art): Art {
  return [
    line('M-90 0H210', '#EBD7A8', 6),
    circle(214, 0, 12, spherical('#FFF3CF', BRASS, '#8A5A1C')),
    speared,
  ];
}

export function leaf(colour = '#3FA843'): Art {
  return [
    shape(
      'M0 0C-44 -16 -40 -72 0 -104C40 -72 44 -16 0 0Z',
      horizontal(
        [0, lighten(colour, 0.25)],
        [0.5, colour],
        [0.5, darken(colour, 0.15)],
        [1, darken(colour, 0.3)],
      ),
    ),
    line(
      'M0 0V-90M-20 -40L0 -20L20 -40M-18 -62L0 -44L18 -62',
      alpha(lighten(colour, 0.6), 0.55),
      2,
    ),
  ];
}

export function mint(): Art {
  return [
    line('M0 60V-30', '#4C9A3A', 6),
    [-78, 74, -36, 38].map((degrees) => place(0, 0, 0.9, leaf(), degrees)),
    [-42, 44, 0].map((degrees) => place(0, -34, 0.64, leaf('#6CCB52'), degrees)),
  ];
}

export function rosemary(): Art {
  return [
    line('M0 0V-280', '#6A5A2C', 5),
    times(13, (index) => [
      line(`M0 ${-40 - index * 19}q-20 -10 ${index - 32} -32`, '#5A9A5C', 7),
      line(`M0 ${-48 - index * 19}q20 -10 ${32 - index} -32`, '#336F45', 7),
    ]),
  ];
}

export function coffeeBean(): Art {
  return [
    ellipse(0, 0, 23, 12, spherical('#8A5230', '#2C130A')),
    line('M-19 0Q-6 -5 2 -1T19 -1', '#170803', 2.5),
  ];
}

export function straw(colour: string): Art {
  return [
    rect(-9, -450, 18, 450, '#FFF8EC', 4),
    times(11, (index) => shape(`M-9 ${-index * 40 - 8}l18 -12v-18l-18 12Z`, colour)),
    rect(3, -450, 6, 450, black(0.14)),
  ];
}

export function parasol(colour: string): Art {
  return [
    line('M0 -62V170', '#EBD7A8', 5),
    times(6, (index) =>
      shape(`M0 -52L${index * 40 - 120} 8q20 12 40 0Z`, index % 2 ? lighten(colour, 0.65) : colour),
    ),
  ];
}

export function pineappleWedge(): Art {
  return [
    shape('M0 50L-72 -62Q0 -106 72 -62Z', vertical('#FFC928', '#FFF09A')),
    line('M0 30L-40 -64M0 30L-12 -74M0 30L16 -72M0 30L44 -62', alpha('#D9930D', 0.5), 3),
    line('M-72 -62Q0 -106 72 -62', '#8A6A1C', 13),
  ];
}

export function saltRim(radius: number): Art {
  const random = seededRandom('salt');
  const grains = times(620, (): Box => {
    const [x, y] = polar(random.between(0, 360), radius);
    const size = random.between(2, 5.5);
    return [x - 2, y * 0.15 + random.between(-6, 13), size, size];
  });
  return shape(boxes(grains), white(0.9));
}

export function iceCube(): Art {
  return [
    rect(-52, -52, 104, 104, diagonal(white(0.55), white(0.1), white(0.3)), 16),
    shape('M-46 -46Q0 -56 46 -48L26 -26H-44Z', white(0.35)),
    shape('M28 -24L50 -44V38L28 50Z', black(0.09)),
    line('M-50 26V-36Q-50 -51 -34 -51H30M-38 -25H26V36', white(0.6), 2.5),
    line('M-32 8L-14 -10M-30 24L0 -6', white(0.35), 4),
  ];
}

/** Cubes tumbled in two columns, from the origin upwards. */
export function iceStack(rows: number, spread: number): Art {
  const random = seededRandom(`ice ${rows} ${spread}`);
  return times(rows * 2, (index) =>
    place(index % 2 ? spread : -spread, -index * 50, 0.9, iceCube(), random.between(-28, 28)),
  );
}
